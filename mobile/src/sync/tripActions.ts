import { nanoid } from 'nanoid';
import type { ServerTrip } from '../api/types';
import { hasSameFields, pickTripFields, type TripFields } from '../domain/trip';
import { type LocalTrip, UNSTORED_REVISION } from '../stores/localTrips';
import { listTripOperations, type QueueEdit, type TripChange } from '../stores/operations';
import type { RecordState } from '../stores/recordStore';
import { listBlockedOperations, planChanges } from './operationQueue';
import type { EditQueue } from './queueEdit';

/** `seenTrip` is the version that the user had on screen, which may no longer be the latest. */
export interface TripActions {
  createTrips(tripFields: readonly TripFields[]): Promise<LocalTrip[]>;
  /** For a trip whose sync failed, this replaces its queued operations. */
  updateTrip(seenTrip: LocalTrip, fields: TripFields): Promise<void>;
  deleteTrips(seenTrips: readonly LocalTrip[]): Promise<void>;
  /** Undoes `deleteTrips([seenTrip])`. */
  restoreTrip(seenTrip: LocalTrip): Promise<void>;
  /** Resolves a conflict by overwriting `seenServerTrip`. */
  keepLocalVersion(seenTrip: LocalTrip, seenServerTrip: ServerTrip): Promise<void>;
  /** Drops the trip's failed operations, which leaves the server's version. */
  discardTripChanges(tripId: string): Promise<void>;
}

function buildCreateChange(trip: LocalTrip): TripChange {
  return { type: 'createTrip', tripId: trip.id, fields: pickTripFields(trip) };
}

function buildOverwriteChange(trip: LocalTrip, baseRevision: number): TripChange {
  return trip.deleted
    ? { type: 'deleteTrip', tripId: trip.id, baseRevision }
    : { type: 'updateTrip', tripId: trip.id, fields: pickTripFields(trip), baseRevision };
}

function isSameVersion(first: LocalTrip, second: LocalTrip): boolean {
  return first.deleted === second.deleted && (first.deleted || hasSameFields(first, second));
}

/** The trip's own earlier save can advance its revision while the user is looking at it. */
function findBaseRevision(state: RecordState, seenTrip: LocalTrip): number {
  const currentTrip = state.local.tripsById.get(seenTrip.id);
  return currentTrip && isSameVersion(currentTrip, seenTrip)
    ? currentTrip.revision
    : seenTrip.revision;
}

/** False for a trip whose creation the server rejected. */
function isStoredOrPending({ local, server }: RecordState, tripId: string): boolean {
  return server.trips.has(tripId) || local.tripsById.get(tripId)?.sync?.status === 'pending';
}

function planTripSave(state: RecordState, seenTrip: LocalTrip, fields: TripFields): QueueEdit {
  const newTrip = { ...seenTrip, ...pickTripFields(fields), deleted: false };
  const change = isStoredOrPending(state, seenTrip.id)
    ? buildOverwriteChange(newTrip, findBaseRevision(state, seenTrip))
    : buildCreateChange(newTrip);
  return planChanges(state.operations, [change]);
}

function planTripDeletion(state: RecordState, seenTrips: readonly LocalTrip[]): QueueEdit {
  const changes = seenTrips.map(trip =>
    buildOverwriteChange({ ...trip, deleted: true }, findBaseRevision(state, trip)),
  );
  return {
    ...planChanges(state.operations, changes),
    changes: changes.filter(({ tripId }) => isStoredOrPending(state, tripId)),
  };
}

export function createTripActions(editQueue: EditQueue): TripActions {
  return {
    async createTrips(tripFields) {
      const trips = tripFields.map(fields => ({
        ...fields,
        id: nanoid(),
        revision: UNSTORED_REVISION,
        deleted: false,
      }));
      await editQueue(() => ({ changes: trips.map(buildCreateChange) }));
      return trips;
    },
    updateTrip: (seenTrip, fields) => editQueue(state => planTripSave(state, seenTrip, fields)),
    deleteTrips: seenTrips => editQueue(state => planTripDeletion(state, seenTrips)),
    restoreTrip: seenTrip =>
      editQueue(state => planTripSave(state, { ...seenTrip, deleted: true }, seenTrip)),
    keepLocalVersion: (seenTrip, seenServerTrip) =>
      editQueue(({ operations }) =>
        planChanges(operations, [buildOverwriteChange(seenTrip, seenServerTrip.revision)]),
      ),
    discardTripChanges: tripId =>
      editQueue(({ operations }) => ({
        obsoleteOperations: listTripOperations(listBlockedOperations(operations), tripId),
      })),
  };
}
