import { MAX_BATCH_SIZE } from '../api/trips';
import type { ServerTrip } from '../api/types';
import { indexItems } from '../domain/collections';
import {
  type Change,
  getRecordKeys,
  omitOperations,
  type Operation,
  type QueueEdit,
} from '../stores/operations';

// Bounds the requests that are sent again when the app is closed in the middle of a group.
const MAX_GROUP_SIZE = 50;

export type CreateTripOperation = Extract<Operation, { type: 'createTrip' }>;

/** Omits failed operations, and later operations on the same records. */
export function listSendableOperations(operations: readonly Operation[]): Operation[] {
  const blockedKeys = new Set<string>();
  const sendableOperations: Operation[] = [];
  for (const operation of operations) {
    const recordKeys = getRecordKeys(operation);
    if (operation.failure || recordKeys.some(key => blockedKeys.has(key))) {
      recordKeys.forEach(key => blockedKeys.add(key));
    } else {
      sendableOperations.push(operation);
    }
  }
  return sendableOperations;
}

/** Returns the failed and held-back operations. Any other may be in flight, and must stay queued. */
export function listBlockedOperations(operations: readonly Operation[]): Operation[] {
  return omitOperations(operations, listSendableOperations(operations));
}

/** Appends `changes`, and removes each blocked operation whose records they all write again. */
export function planChanges(
  operations: readonly Operation[],
  changes: readonly Change[],
): QueueEdit {
  const recordKeys = new Set(changes.flatMap(getRecordKeys));
  const obsoleteOperations = listBlockedOperations(operations).filter(operation =>
    getRecordKeys(operation).every(key => recordKeys.has(key)),
  );
  return { changes, obsoleteOperations };
}

/** Returns the consecutive creates at the start of `operations` that fit in one request. */
export function takeCreateBatch(operations: readonly Operation[]): CreateTripOperation[] {
  const batch: CreateTripOperation[] = [];
  for (const operation of operations.slice(0, MAX_BATCH_SIZE)) {
    if (operation.type !== 'createTrip') {
      break;
    }
    batch.push(operation);
  }
  return batch;
}

/** Returns the operations of one type at the start of `operations` that share no record. */
export function takeIndependentGroup(operations: readonly Operation[]): Operation[] {
  const groupKeys = new Set<string>();
  const group: Operation[] = [];
  for (const operation of operations.slice(0, MAX_GROUP_SIZE)) {
    const recordKeys = getRecordKeys(operation);
    if (operation.type !== operations[0].type || recordKeys.some(key => groupKeys.has(key))) {
      break;
    }
    recordKeys.forEach(key => groupKeys.add(key));
    group.push(operation);
  }
  return group;
}

/** Returns the edits and deletes of `storedTrips`, each based on its trip's new revision. */
export function rebaseOperations(
  operations: readonly Operation[],
  storedTrips: readonly ServerTrip[],
): Operation[] {
  const storedTripsById = indexItems(storedTrips, ({ id }) => id);
  return operations
    .filter(operation => 'baseRevision' in operation)
    .flatMap(operation => {
      const storedTrip = storedTripsById.get(operation.tripId);
      return storedTrip ? [{ ...operation, baseRevision: storedTrip.revision }] : [];
    });
}
