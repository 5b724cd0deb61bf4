import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { RefreshErrorBanner } from '../../components/RefreshErrorBanner';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { TravelCalendar } from '../../components/TravelCalendar';
import { TripDetails, TripList } from '../../components/TripList';
import { YearOverview } from '../../components/YearOverview';
import { YearPicker } from '../../components/YearPicker';
import { getYear } from '../../domain/calendarDate';
import { listYears } from '../../domain/dateRange';
import { formatCount } from '../../domain/text';
import { filterTrips, type TripFilters } from '../../domain/tripHistory';
import type { Action } from '../../hooks/useAction';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useToday } from '../../hooks/useToday';
import type { ClientView, StackScreenProps } from '../routes';
import type { Client } from './clientCache';
import { ClientExportButtons } from './ClientExportButtons';
import { ClientProfileSection } from './ClientProfileSection';
import { NoClientTrips } from './NoClientTrips';

const VIEW_OPTIONS: readonly { value: ClientView; label: string }[] = [
  { value: 'dashboard', label: 'Dashboard' },
  { value: 'trips', label: 'Trips' },
  { value: 'calendar', label: 'Calendar' },
];

interface LinkedClientScreenProps extends StackScreenProps<'Client'> {
  client: Client;
  hasRefreshError: boolean;
  onRefresh: Action;
}

export function LinkedClientScreen({
  navigation,
  route,
  client,
  hasRefreshError,
  onRefresh,
}: LinkedClientScreenProps): ReactElement {
  const { clientId, year, view = 'dashboard', state = null, showsAllYears } = route.params;
  const { travelLog } = client;
  const { trips } = travelLog;
  const today = useToday(client.timeZone);
  const isCompact = useIsCompact();
  const scrollViewRef = useRef<ScrollView>(null);
  const [openTripId, setOpenTripId] = useState<string | null>(null);
  const openTrip = openTripId !== null && trips.find(trip => trip.id === openTripId);
  const listedYear = view === 'trips' && showsAllYears ? null : year;
  const years = useMemo(
    () => listYears(trips, [year, getYear(today), getYear(today) - 1]),
    [trips, year, today],
  );
  const tripCount = useMemo(
    () => filterTrips(trips, { year: listedYear, state: null }).length,
    [trips, listedYear],
  );

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [view]);

  function selectYear(selectedYear: number): void {
    navigation.setParams({ year: selectedYear, showsAllYears: false });
  }

  function applyFilters(filters: TripFilters): void {
    navigation.setParams({
      year: filters.year ?? year,
      showsAllYears: filters.year === null,
      state: filters.state ?? undefined,
    });
  }

  const emptyState = <NoClientTrips trips={trips} year={year} onYearChange={selectYear} />;
  // TripList has a year filter of its own.
  const yearPicker = view !== 'trips' && (
    <YearPicker years={years} year={year} onChange={selectYear} />
  );
  const header = (
    <>
      <SegmentedControl
        accessibilityLabel="View"
        options={VIEW_OPTIONS}
        value={view}
        onChange={selectedView => navigation.setParams({ view: selectedView })}
      />
      {hasRefreshError && <RefreshErrorBanner onRetry={onRefresh} />}
      {isCompact && yearPicker && <SectionHeading title="Tax year" trailing={yearPicker} />}
    </>
  );

  return (
    <Screen
      title={client.displayName}
      subtitle={`Read-only · ${formatCount(tripCount, 'trip')}`}
      offlineHint="Reconnect to export."
      onBack={navigation.goBack}
      actions={!isCompact && yearPicker}
      isScrollable={view !== 'trips'}
      scrollViewRef={scrollViewRef}
      onRefresh={onRefresh}
      footer={
        <>
          {listedYear === null && (
            <Text variant="secondary" align="center">
              These files cover {year} only.
            </Text>
          )}
          <ClientExportButtons client={client} year={year} />
        </>
      }>
      {view === 'trips' ? (
        <TripList
          travelLog={travelLog}
          today={today}
          filters={{ year: listedYear, state }}
          onFiltersChange={applyFilters}
          header={header}
          emptyState={emptyState}
          onRefresh={onRefresh}
          onPressTrip={trip => setOpenTripId(trip.id)}
        />
      ) : (
        header
      )}
      {view === 'dashboard' && (
        <>
          <YearOverview
            travelLog={travelLog}
            year={year}
            today={today}
            isClientView
            emptyState={emptyState}
            onPressState={pressedState =>
              navigation.navigate('ClientStateDetail', { clientId, state: pressedState, year })
            }
            onPressUnloggedDays={() => navigation.setParams({ view: 'calendar' })}
          />
          <ClientProfileSection client={client} />
        </>
      )}
      {view === 'calendar' && (
        <TravelCalendar
          travelLog={travelLog}
          year={year}
          today={today}
          onYearChange={selectYear}
          onOpenTrip={trip => setOpenTripId(trip.id)}
        />
      )}
      {openTrip && (
        <BottomSheet title="Trip details" onClose={() => setOpenTripId(null)}>
          <TripDetails trip={openTrip} />
        </BottomSheet>
      )}
    </Screen>
  );
}
