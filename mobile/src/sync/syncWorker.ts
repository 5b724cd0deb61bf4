import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AuthorizedApi } from '../api/apiClient';
import type { RecordStore } from '../stores/recordStore';
import { coalesceCalls, ignoreError } from '../stores/taskQueue';
import { pullRecords } from './pull';
import { pushOperations, pushTimeZone } from './push';

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export interface SyncStatus {
  isSyncing: boolean;
  /** The number of consecutive attempts that ended in a transient error. */
  failedAttemptCount: number;
}

export interface SyncWorker {
  store: StoreApi<SyncStatus>;
  /** Pushes the queue and then pulls. On a transient error it schedules a retry and rejects. */
  syncNow(): Promise<void>;
  /** Starts a sync without waiting for its result. */
  requestSync(): void;
  stop(): void;
}

function getRetryDelayMs(failedAttemptCount: number): number {
  const delayMs = Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** (failedAttemptCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}

export function createSyncWorker(api: AuthorizedApi, recordStore: RecordStore): SyncWorker {
  const store = createStore<SyncStatus>(() => ({ isSyncing: false, failedAttemptCount: 0 }));
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  const syncNow = coalesceCalls(async () => {
    clearTimeout(retryTimer);
    store.setState({ isSyncing: true });
    try {
      await pushOperations(api, recordStore);
      await pullRecords(api, recordStore);
      await pushTimeZone(api, recordStore).catch(ignoreError);
      store.setState({ isSyncing: false, failedAttemptCount: 0 });
    } catch (error) {
      const failedAttemptCount = store.getState().failedAttemptCount + 1;
      store.setState({ isSyncing: false, failedAttemptCount });
      if (!isStopped) {
        retryTimer = setTimeout(requestSync, getRetryDelayMs(failedAttemptCount));
      }
      throw error;
    }
  });

  function requestSync(): void {
    syncNow().catch(ignoreError);
  }

  return {
    store,
    syncNow,
    requestSync,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
