import { type ReactElement, useMemo, useState } from 'react';
import { AddTripButton } from '../../components/AddTripButton';
import { Screen } from '../../components/Screen';
import { StateDetail } from '../../components/StateDetail';
import { listStateTrips } from '../../domain/stateBreakdown';
import { STATE_NAMES } from '../../domain/states';
import { formatCount } from '../../domain/text';
import { useDetectedStays } from '../../hooks/useDetectedStays';
import { useToday } from '../../hooks/useToday';
import { useRecords } from '../../hooks/useTraveler';
import type { StackScreenProps, TabParams } from '../routes';
import { ThresholdSheet } from '../settings/ThresholdSheet';
import { useOpenNewTrip } from '../tripEditor/useOpenNewTrip';
import { IncompleteCountsBanner } from './IncompleteCountsBanner';

export function StateDetailScreen({
  navigation,
  route,
}: StackScreenProps<'StateDetail'>): ReactElement {
  const { state, year } = route.params;
  const records = useRecords();
  const detectedStays = useDetectedStays();
  const today = useToday();
  const openNewTrip = useOpenNewTrip(year, state);
  const [isThresholdSheetOpen, setIsThresholdSheetOpen] = useState(false);
  const tripCount = useMemo(
    () => listStateTrips(records.trips, state, year).length,
    [records.trips, state, year],
  );

  function openTrips(params: TabParams['Trips']): void {
    navigation.popTo('Tabs', { screen: 'Trips', params });
  }

  return (
    <Screen
      title={STATE_NAMES[state]}
      subtitle={`${year} · ${formatCount(tripCount, 'trip')}`}
      onBack={navigation.goBack}
      actions={<AddTripButton onPress={openNewTrip} />}>
      <IncompleteCountsBanner />
      <StateDetail
        travelLog={records}
        state={state}
        year={year}
        today={today}
        detectedStays={detectedStays}
        onPressThreshold={() => setIsThresholdSheetOpen(true)}
        onPressTrips={() => openTrips({ view: 'list', year, state })}
        onPressUnloggedDays={() => openTrips({ view: 'calendar', year })}
        onPressDetectedDays={() => navigation.navigate('DetectedDays')}
      />
      {isThresholdSheetOpen && (
        <ThresholdSheet state={state} onClose={() => setIsThresholdSheetOpen(false)} />
      )}
    </Screen>
  );
}
