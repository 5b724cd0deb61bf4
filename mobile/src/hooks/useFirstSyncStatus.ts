import { useIsOnline } from './useRuntime';
import { useRecords, useSyncStatus } from './useTraveler';

/** Until the first sync has completed, an empty device does not mean an empty account. */
export function useFirstSyncStatus(): 'loading' | 'failed' | 'completed' {
  const { hasCompletedFirstSync } = useRecords();
  const { failedAttemptCount } = useSyncStatus();
  const isOnline = useIsOnline();
  if (hasCompletedFirstSync) {
    return 'completed';
  }
  return isOnline && failedAttemptCount === 0 ? 'loading' : 'failed';
}
