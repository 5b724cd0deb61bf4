import { type ReactElement, useMemo } from 'react';
import { AddTripButton } from '../../components/AddTripButton';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { YearOverview } from '../../components/YearOverview';
import { YearPicker } from '../../components/YearPicker';
import { getYear } from '../../domain/calendarDate';
import { formatWeekdayDate } from '../../domain/dateFormat';
import { listYears } from '../../domain/dateRange';
import { useDetectedStays } from '../../hooks/useDetectedStays';
import { useFirstSyncStatus } from '../../hooks/useFirstSyncStatus';
import { useToday } from '../../hooks/useToday';
import { useRecords, useTraveler } from '../../hooks/useTraveler';
import { DetectedDaysBanner } from '../detectedDays/DetectedDaysBanner';
import type { TabScreenProps } from '../routes';
import { TrackingStoppedBanner } from '../tracking/TrackingStoppedBanner';
import { useOpenNewTrip } from '../tripEditor/useOpenNewTrip';
import { FailedChangesBanner } from '../trips/FailedChangesBanner';
import { EmptyDashboard } from './EmptyDashboard';
import { IncompleteCountsBanner } from './IncompleteCountsBanner';

export function DashboardScreen({ navigation, route }: TabScreenProps<'Dashboard'>): ReactElement {
  const { syncWorker } = useTraveler();
  const records = useRecords();
  const detectedStays = useDetectedStays();
  const today = useToday();
  const isLoading = useFirstSyncStatus() === 'loading';

  const currentYear = getYear(today);
  const year = route.params?.year ?? currentYear;
  const years = useMemo(
    () => listYears([...records.trips, ...detectedStays], [year, currentYear, currentYear - 1]),
    [records.trips, detectedStays, year, currentYear],
  );
  const openNewTrip = useOpenNewTrip(year);

  return (
    <Screen
      title="Dashboard"
      subtitle={formatWeekdayDate(today)}
      onRefresh={syncWorker.syncNow}
      actions={
        <>
          <YearPicker
            years={years}
            year={year}
            onChange={selectedYear => navigation.setParams({ year: selectedYear })}
          />
          <AddTripButton onPress={openNewTrip} />
        </>
      }>
      <FailedChangesBanner />
      <TrackingStoppedBanner />
      <DetectedDaysBanner />
      {isLoading ? (
        <Skeleton accessibilityLabel="Loading your trips" hasSummaryCard />
      ) : (
        <YearOverview
          travelLog={records}
          year={year}
          today={today}
          detectedStays={detectedStays}
          banner={<IncompleteCountsBanner />}
          emptyState={
            <EmptyDashboard
              year={year}
              onAddTrip={openNewTrip}
              onImport={() => navigation.navigate('Import')}
            />
          }
          onPressState={state => navigation.navigate('StateDetail', { state, year })}
          onPressUnloggedDays={() => navigation.navigate('Trips', { view: 'calendar', year })}
        />
      )}
    </Screen>
  );
}
