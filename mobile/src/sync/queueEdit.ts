import type { QueueEdit } from '../stores/operations';
import type { RecordState, RecordStore } from '../stores/recordStore';

/** Resolves once the edit that `planEdit` returns is in storage. */
export type EditQueue = (planEdit: (state: RecordState) => QueueEdit) => Promise<void>;

export function createQueueEditor(store: RecordStore, onEdited: () => void): EditQueue {
  return async planEdit => {
    const previousOperations = store.getState().operations;
    await store.updateRecords(async (writer, state) => {
      const { changes = [], obsoleteOperations = [] } = planEdit(state);
      if (changes.length > 0 || obsoleteOperations.length > 0) {
        await writer.commitEdit({ changes, obsoleteOperations });
      }
    });
    if (store.getState().operations !== previousOperations) {
      onEdited();
    }
  };
}

/** Returns every failed operation to the queue, in its original position. */
export function clearFailures(store: RecordStore): Promise<void> {
  return store.updateRecords((writer, { operations }) =>
    writer.replaceOperations(
      operations
        .filter(({ failure }) => failure)
        .map(operation => ({ ...operation, failure: undefined })),
    ),
  );
}
