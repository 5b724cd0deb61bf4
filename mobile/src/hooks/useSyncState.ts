import { useStore } from 'zustand';
import type { SyncState } from '../domain/syncSummary';
import { useIsOnline } from './useRuntime';
import { useRecords, useSyncStatus, useTraveler, useUnsyncedChangeCount } from './useTraveler';

export function useSyncState(): SyncState {
  return {
    isOnline: useIsOnline(),
    hasCompletedFirstSync: useRecords().hasCompletedFirstSync,
    failedAttemptCount: useSyncStatus().failedAttemptCount,
    unsyncedChangeCount: useUnsyncedChangeCount(),
    rejectedChangeCount: useStore(
      useTraveler().recordStore,
      ({ operations }) => operations.filter(operation => operation.failure).length,
    ),
  };
}
