import type { ReactElement } from 'react';
import { LoadError } from '../../components/LoadError';
import { Skeleton } from '../../components/Skeleton';
import { useIsOnline } from '../../hooks/useRuntime';
import { useSyncStatus, useTraveler } from '../../hooks/useTraveler';

export function FirstSyncNotice(): ReactElement {
  const { syncWorker } = useTraveler();
  const { failedAttemptCount } = useSyncStatus();
  return useIsOnline() && failedAttemptCount === 0 ? (
    <Skeleton accessibilityLabel="Loading your days" rowCount={2} />
  ) : (
    <LoadError subject="all your days" onRetry={syncWorker.syncNow} />
  );
}
