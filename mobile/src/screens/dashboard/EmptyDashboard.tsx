import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { LoadError } from '../../components/LoadError';
import { TileMap } from '../../components/TileMap';
import { useRecords, useTraveler } from '../../hooks/useTraveler';
import { TrackingPromptRow } from '../tracking/TrackingPromptRow';

interface EmptyDashboardProps {
  year: number;
  onAddTrip(): void;
  onImport(): void;
}

export function EmptyDashboard({ year, onAddTrip, onImport }: EmptyDashboardProps): ReactElement {
  const { syncWorker } = useTraveler();
  const { trips, hasCompletedFirstSync } = useRecords();
  if (!hasCompletedFirstSync) {
    return <LoadError subject="your trips" onRetry={syncWorker.syncNow} />;
  }
  const hasTrips = trips.length > 0;

  return (
    <>
      <EmptyState
        illustration={<TileMap />}
        title={hasTrips ? `No trips in ${year}` : 'No trips yet'}
        message={
          hasTrips
            ? 'Each year has its own count. Add a trip, or choose another year above.'
            : 'Add where you have been this year to see your day count for each state.'
        }
        action={{ label: 'Add a trip', onPress: onAddTrip }}
      />
      <List>
        <TrackingPromptRow />
        <ListRow
          icon={FileUp}
          title="Import a spreadsheet"
          description="Bring the trips you already keep"
          onPress={onImport}
        />
      </List>
    </>
  );
}
