import type { ServerTrip } from '../api/types';
import type { Trip } from '../domain/trip';
import { isTripOperation, type Operation, type TripOperation } from './operations';

/** The revision of a trip that the server has not stored yet. */
export const UNSTORED_REVISION = 0;

export type TripSyncState =
  | { status: 'pending' }
  | { status: 'failed'; message: string }
  | { status: 'conflict'; serverTrip: ServerTrip };

/** A server trip with its queued operations applied. */
export interface LocalTrip extends Trip {
  /** The server revision that these fields are based on. */
  revision: number;
  deleted: boolean;
  /** Absent when the trip has no queued operation. */
  sync?: TripSyncState;
}

export function hasSyncFailure(trip: LocalTrip): boolean {
  return trip.sync !== undefined && trip.sync.status !== 'pending';
}

/** A trip whose deletion the server refused stays listed and counted until the user decides. */
export function isVisibleTrip(trip: LocalTrip): boolean {
  return !trip.deleted || hasSyncFailure(trip);
}

function getSyncState({ failure }: TripOperation, serverTrip?: ServerTrip): TripSyncState {
  if (!failure) {
    return { status: 'pending' };
  }
  return failure.code === 'trip_conflict' && serverTrip
    ? { status: 'conflict', serverTrip }
    : { status: 'failed', message: failure.message };
}

/** Returns every trip by id, deleted ones included. */
export function applyTripOperations(
  serverTrips: ReadonlyMap<string, ServerTrip>,
  operations: readonly Operation[],
): Map<string, LocalTrip> {
  const trips = new Map<string, LocalTrip>(serverTrips);
  for (const operation of operations.filter(isTripOperation)) {
    const id = operation.tripId;
    const trip = trips.get(id);
    const sync =
      trip && hasSyncFailure(trip) ? trip.sync : getSyncState(operation, serverTrips.get(id));
    const revision = operation.type === 'createTrip' ? UNSTORED_REVISION : operation.baseRevision;
    if (operation.type !== 'deleteTrip') {
      trips.set(id, { ...operation.fields, id, revision, deleted: false, sync });
    } else if (trip) {
      trips.set(id, { ...trip, revision, deleted: true, sync });
    }
  }
  return trips;
}
