import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { AddTripButton } from '../../components/AddTripButton';
import { IconButton } from '../../components/IconButton';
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

// Fits Back, "Massachusetts" and "+ Trip" on one line.
const MIN_FULL_HEADER_WIDTH = 375;

export function StateDetailScreen({
  navigation,
  route,
}: StackScreenProps<'StateDetail'>): ReactElement {
  const { state, year } = route.params;
  const records = useRecords();
  const detectedStays = useDetectedStays();
  const today = useToday();
  const isNarrow = useWindowDimensions().width < MIN_FULL_HEADER_WIDTH;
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
      title={isNarrow && state === 'DC' ? state : STATE_NAMES[state]}
      subtitle={`${year} · ${formatCount(tripCount, 'trip')}`}
      onBack={navigation.goBack}
      actions={
        isNarrow ? (
          <IconButton icon={Plus} accessibilityLabel="Add trip" onPress={openNewTrip} />
        ) : (
          <AddTripButton onPress={openNewTrip} />
        )
      }>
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
