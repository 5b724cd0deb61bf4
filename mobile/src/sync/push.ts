import type { AuthorizedApi } from '../api/apiClient';
import { type ApiError, isRejection } from '../api/apiError';
import { getTimeZone } from '../domain/clock';
import { omitOperations, type Operation } from '../stores/operations';
import type { RecordStore } from '../stores/recordStore';
import { combineUpdates, type ServerUpdate } from '../stores/serverRecords';
import {
  type CreateTripOperation,
  listSendableOperations,
  rebaseOperations,
  takeCreateBatch,
  takeIndependentGroup,
} from './operationQueue';
import { sendOperation } from './sendOperation';

function completeOperations(
  store: RecordStore,
  sentOperations: readonly Operation[],
  update: ServerUpdate,
): Promise<void> {
  return store.updateRecords(async (writer, { operations }) => {
    const unsentOperations = omitOperations(operations, sentOperations);
    await writer.saveServerUpdate(update);
    await writer.replaceOperations(rebaseOperations(unsentOperations, update.trips ?? []));
    await writer.removeOperations(sentOperations);
  });
}

function markOperationFailed(
  store: RecordStore,
  operation: Operation,
  { code, message, currentTrip }: ApiError,
): Promise<void> {
  return store.updateRecords(async writer => {
    if (currentTrip) {
      await writer.saveServerUpdate({ trips: [currentTrip] });
    }
    await writer.replaceOperations([{ ...operation, failure: { code, message } }]);
  });
}

/**
 * Sends one request for each of `group`, whose operations share no record. It saves the responses
 * together, because each store update recounts every trip.
 */
async function pushGroup(
  api: AuthorizedApi,
  store: RecordStore,
  group: readonly Operation[],
): Promise<void> {
  const updates = new Map<Operation, ServerUpdate>();
  try {
    for (const operation of group) {
      try {
        updates.set(operation, await sendOperation(api, operation));
      } catch (error) {
        if (!isRejection(error)) {
          throw error;
        }
        await markOperationFailed(store, operation, error);
      }
    }
  } finally {
    if (updates.size > 0) {
      await completeOperations(store, [...updates.keys()], combineUpdates([...updates.values()]));
    }
  }
}

async function pushCreateBatch(
  api: AuthorizedApi,
  store: RecordStore,
  batch: readonly CreateTripOperation[],
): Promise<void> {
  try {
    const trips = batch.map(({ tripId, fields }) => ({ ...fields, id: tripId }));
    await completeOperations(store, batch, await api.trips.createTrips({ trips }));
  } catch (error) {
    if (!isRejection(error)) {
      throw error;
    }
    // The server stores a batch whole or not at all. Single requests isolate the rejected trip.
    await pushGroup(api, store, batch);
  }
}

/** Sends the queue in order. Rejects at the first transient error and keeps that operation. */
export async function pushOperations(api: AuthorizedApi, store: RecordStore): Promise<void> {
  let operations = listSendableOperations(store.getState().operations);
  while (operations.length > 0) {
    const batch = takeCreateBatch(operations);
    if (batch.length > 1) {
      await pushCreateBatch(api, store, batch);
    } else {
      await pushGroup(api, store, takeIndependentGroup(operations));
    }
    operations = listSendableOperations(store.getState().operations);
  }
}

/** Bypasses the queue, because a zone that the server rejects is nothing the user can correct. */
export async function pushTimeZone(api: AuthorizedApi, store: RecordStore): Promise<void> {
  const timeZone = getTimeZone();
  if (timeZone !== store.getState().server.settings.timeZone) {
    await api.settings.updateSettings({ timeZone });
  }
}
