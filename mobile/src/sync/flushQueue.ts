import { countUnsyncedChanges } from '../stores/operations';
import type { RecordStore } from '../stores/recordStore';
import { ignoreError } from '../stores/taskQueue';
import type { SyncWorker } from './syncWorker';

export class UnsyncedChangesError extends Error {
  readonly changeCount: number;

  constructor(changeCount: number) {
    super(`Expected an empty queue after the sync, got changeCount ${changeCount}`);
    this.changeCount = changeCount;
  }
}

/** Syncs, and rejects with UnsyncedChangesError if a pending or failed change remains. */
export async function flushQueue(syncWorker: SyncWorker, recordStore: RecordStore): Promise<void> {
  await syncWorker.syncNow().catch(ignoreError);
  const changeCount = countUnsyncedChanges(recordStore.getState().operations);
  if (changeCount > 0) {
    throw new UnsyncedChangesError(changeCount);
  }
}
