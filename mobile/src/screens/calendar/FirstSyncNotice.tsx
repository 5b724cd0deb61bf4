import type { ReactElement } from 'react';
import { LoadError } from '../../components/LoadError';
import { Skeleton } from '../../components/Skeleton';
import { useFirstSyncStatus } from '../../hooks/useFirstSyncStatus';
import { useTraveler } from '../../hooks/useTraveler';

export function FirstSyncNotice(): ReactElement {
  const { syncWorker } = useTraveler();
  return useFirstSyncStatus() === 'loading' ? (
    <Skeleton accessibilityLabel="Loading your days" rowCount={2} />
  ) : (
    <LoadError subject="all your days" onRetry={syncWorker.syncNow} />
  );
}
