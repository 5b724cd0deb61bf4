import { formatCount } from './text';

export interface SyncState {
  isOnline: boolean;
  hasCompletedFirstSync: boolean;
  /** Consecutive sync attempts that ended in a transient error. */
  failedAttemptCount: number;
  /** Includes the rejected changes. */
  unsyncedChangeCount: number;
  rejectedChangeCount: number;
}

export function describeSyncState(state: SyncState): string {
  const isServerReachable = state.isOnline && state.failedAttemptCount === 0;
  if (state.rejectedChangeCount > 0) {
    return `${formatCount(state.rejectedChangeCount, 'change')} didn't sync`;
  }
  if (isServerReachable) {
    const isSynced = state.hasCompletedFirstSync && state.unsyncedChangeCount === 0;
    return isSynced ? 'All changes synced' : 'Syncing…';
  }
  if (state.unsyncedChangeCount > 0) {
    return `${formatCount(state.unsyncedChangeCount, 'change')} not synced`;
  }
  return state.isOnline ? "Can't reach Stayline" : 'No changes waiting to sync';
}
