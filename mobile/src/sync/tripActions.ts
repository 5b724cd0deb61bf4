import { nanoid } from 'nanoid';
import type { ServerTrip } from '../api/types';
import { hasSameFields, pickTripFields, type TripFields } from '../domain/trip';
import { type LocalTrip, UNSTORED_REVISION } from '../stores/localTrips';
import { listTripOperations, type TripChange } from '../stores/operations';
import type { RecordState } from '../stores/recordStore';
import type { EditQueue, QueueEdit } from './queueEdit';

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

/** Only these can be removed safely: any other operation may be in flight. */
function listBlockedOperations(state: RecordState, tripId: string): RecordState['operations'] {
  const operations = listTripOperations(state.operations, tripId);
  return operations.some(operation => operation.failure) ? operations : [];
}

/** The trip's own earlier save can advance its revision while the user is looking at it. */
function findBaseRevision(state: RecordState, seenTrip: LocalTrip): number {
  const currentTrip = state.local.tripsById.get(seenTrip.id);
  const isUnchanged =
    currentTrip?.deleted === seenTrip.deleted && hasSameFields(currentTrip, seenTrip);
  return isUnchanged ? currentTrip.revision : seenTrip.revision;
}

function planTripWrite(
  state: RecordState,
  seenTrip: LocalTrip,
  newTrip: LocalTrip,
): Required<QueueEdit> {
  const { id } = seenTrip;
  const obsoleteOperations = listBlockedOperations(state, id);
  const isQueued = state.local.tripsById.get(id)?.sync?.status === 'pending';
  if (isQueued || state.server.trips.has(id)) {
    return {
      changes: [buildOverwriteChange(newTrip, findBaseRevision(state, seenTrip))],
      obsoleteOperations,
    };
  }
  return { changes: newTrip.deleted ? [] : [buildCreateChange(newTrip)], obsoleteOperations };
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
    updateTrip: (seenTrip, fields) =>
      editQueue(state =>
        planTripWrite(state, seenTrip, { ...seenTrip, ...pickTripFields(fields), deleted: false }),
      ),
    deleteTrips: seenTrips =>
      editQueue(state => {
        const edits = seenTrips.map(trip => planTripWrite(state, trip, { ...trip, deleted: true }));
        return {
          changes: edits.flatMap(edit => edit.changes),
          obsoleteOperations: edits.flatMap(edit => edit.obsoleteOperations),
        };
      }),
    restoreTrip: seenTrip =>
      editQueue(state =>
        planTripWrite(state, { ...seenTrip, deleted: true }, { ...seenTrip, deleted: false }),
      ),
    keepLocalVersion: (seenTrip, seenServerTrip) =>
      editQueue(state => ({
        changes: [buildOverwriteChange(seenTrip, seenServerTrip.revision)],
        obsoleteOperations: listBlockedOperations(state, seenTrip.id),
      })),
    discardTripChanges: tripId =>
      editQueue(state => ({ obsoleteOperations: listBlockedOperations(state, tripId) })),
  };
}
