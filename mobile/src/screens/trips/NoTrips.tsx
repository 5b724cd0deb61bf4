import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { LoadError } from '../../components/LoadError';
import { Skeleton } from '../../components/Skeleton';
import { useFirstSyncStatus } from '../../hooks/useFirstSyncStatus';
import { useTraveler } from '../../hooks/useTraveler';

export function NoTrips({ onAddTrip }: { onAddTrip(): void }): ReactElement {
  const { syncWorker } = useTraveler();
  const firstSyncStatus = useFirstSyncStatus();

  if (firstSyncStatus === 'completed') {
    return (
      <EmptyState
        icon={Route}
        title="Your history is empty"
        message="Each trip you log appears here, newest first, and counts toward its state."
        action={{ label: 'Add a trip', icon: Plus, onPress: onAddTrip }}
      />
    );
  }
  return firstSyncStatus === 'failed' ? (
    <LoadError subject="your trips" onRetry={syncWorker.syncNow} />
  ) : (
    <Skeleton accessibilityLabel="Loading your trips" rowCount={6} />
  );
}
