import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TripList } from '../../components/TripList';
import type { TripFilters } from '../../domain/tripHistory';
import { useDeleteTrip } from '../../hooks/useDeleteTrip';
import { useToday } from '../../hooks/useToday';
import { useRecords, useTraveler } from '../../hooks/useTraveler';
import type { LocalTrip } from '../../stores/localTrips';
import type { Operation } from '../../stores/operations';
import { spacing } from '../../theme';
import type { StackNavigation } from '../routes';
import type { FailedChange } from './failedChanges';
import { FailureNotice } from './FailureNotice';
import { FailureSheet } from './FailureSheet';
import { NoTrips } from './NoTrips';
import { useFailedChanges } from './useFailedChanges';

interface TripHistoryProps {
  header: ReactNode;
  filters: TripFilters;
  onFiltersChange(filters: TripFilters): void;
  scrollTarget?: { tripId: string };
}

/** The traveler's own TripList, with editing and the resolution of failed changes. */
export function TripHistory(listProps: TripHistoryProps): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { syncWorker } = useTraveler();
  const records = useRecords();
  const today = useToday();
  const deleteTrip = useDeleteTrip();
  const failedChanges = useFailedChanges();
  const [sheetOperation, setSheetOperation] = useState<Operation | null>(null);

  function findFailedChange(trip: LocalTrip): FailedChange | undefined {
    return failedChanges.find(change => change.trip?.id === trip.id);
  }

  function openTrip(trip: LocalTrip): void {
    const change = findFailedChange(trip);
    if (change && trip.sync?.status === 'conflict') {
      setSheetOperation(change.operation);
    } else {
      navigation.navigate('TripEditor', { tripId: trip.id });
    }
  }

  function renderFailure(trip: LocalTrip): ReactNode {
    const change = findFailedChange(trip);
    return (
      change && (
        <View style={styles.failure}>
          <FailureNotice change={change} onOpenSheet={() => setSheetOperation(change.operation)} />
        </View>
      )
    );
  }

  return (
    <>
      <TripList
        {...listProps}
        travelLog={records}
        today={today}
        emptyState={<NoTrips onAddTrip={() => navigation.navigate('TripEditor')} />}
        onRefresh={syncWorker.syncNow}
        onPressTrip={openTrip}
        onDeleteTrip={deleteTrip}
        renderTripFooter={renderFailure}
      />
      {sheetOperation && (
        <FailureSheet operation={sheetOperation} onClose={() => setSheetOperation(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  failure: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
