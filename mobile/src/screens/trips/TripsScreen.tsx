import { type ReactElement, useMemo } from 'react';
import { AddTripButton } from '../../components/AddTripButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getYear } from '../../domain/calendarDate';
import { formatCount } from '../../domain/text';
import { filterTrips } from '../../domain/tripHistory';
import { useToday } from '../../hooks/useToday';
import { useRecords, useTraveler } from '../../hooks/useTraveler';
import { CalendarView } from '../calendar/CalendarView';
import type { TabParams, TabScreenProps } from '../routes';
import { useOpenNewTrip } from '../tripEditor/useOpenNewTrip';
import { FailedChangesBanner } from './FailedChangesBanner';
import { TripHistory } from './TripHistory';

const VIEW_OPTIONS = [
  { value: 'list', label: 'List' },
  { value: 'calendar', label: 'Calendar' },
] as const;

export function TripsScreen({ navigation, route }: TabScreenProps<'Trips'>): ReactElement {
  const { syncWorker } = useTraveler();
  const { trips, hasCompletedFirstSync } = useRecords();
  const currentYear = getYear(useToday());
  const { view = 'list', year = currentYear, state = null, scrollTarget } = route.params ?? {};
  const isCalendar = view === 'calendar';
  const calendarYear = year ?? currentYear;
  const openNewTrip = useOpenNewTrip(year);

  const subtitle = useMemo(() => {
    const filters = isCalendar ? { year: calendarYear, state: null } : { year, state };
    return `${formatCount(filterTrips(trips, filters).length, 'trip')} in ${filters.year ?? 'all years'}`;
  }, [trips, isCalendar, calendarYear, year, state]);

  function updateParams(params: TabParams['Trips']): void {
    navigation.setParams({ ...params, scrollTarget: undefined });
  }

  const header = (
    <>
      <FailedChangesBanner />
      <SegmentedControl
        accessibilityLabel="View"
        options={VIEW_OPTIONS}
        value={view}
        onChange={selectedView => updateParams({ view: selectedView })}
      />
    </>
  );

  return (
    <Screen
      title="Trips"
      subtitle={hasCompletedFirstSync ? subtitle : undefined}
      actions={<AddTripButton onPress={openNewTrip} />}
      isScrollable={isCalendar}
      onRefresh={syncWorker.syncNow}>
      {isCalendar ? (
        <>
          {header}
          <CalendarView
            year={calendarYear}
            onYearChange={selectedYear => updateParams({ year: selectedYear })}
          />
        </>
      ) : (
        <TripHistory
          header={header}
          filters={{ year, state }}
          onFiltersChange={updateParams}
          scrollTarget={scrollTarget}
        />
      )}
    </Screen>
  );
}
