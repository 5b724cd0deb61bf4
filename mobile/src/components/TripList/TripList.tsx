import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarDate } from '../../domain/calendarDate';
import { STATE_NAMES } from '../../domain/states';
import type { TravelLog } from '../../domain/travelLog';
import { buildHistoryRows, type HistoryRow, type TripFilters } from '../../domain/tripHistory';
import type { Action } from '../../hooks/useAction';
import { spacing } from '../../theme';
import { EmptyState } from '../EmptyState';
import { ListCell } from '../List';
import { useScrollProps } from '../Screen';
import { SectionLabel } from '../Section';
import { SwipeableTripRow } from './SwipeableTripRow';
import { TripFilterBar } from './TripFilterBar';
import { TripRow } from './TripRow';
import type { ListedTrip } from './tripRowText';
import { useTripStatus } from './useTripStatus';

interface TripListProps<Item extends ListedTrip> {
  travelLog: Omit<TravelLog, 'trips'> & { trips: readonly Item[] };
  today: CalendarDate;
  filters: TripFilters;
  onFiltersChange(filters: TripFilters): void;
  /** Scrolls with the list, above the filters. */
  header?: ReactNode;
  /** Replaces the filters and the rows when `travelLog` has no trips. */
  emptyState: ReactNode;
  /** The list scrolls to this trip each time that it receives a new object. */
  scrollTarget?: { tripId: string };
  onRefresh?: Action;
  onPressTrip(trip: Item): void;
  /** Without it, rows cannot be swiped. */
  onDeleteTrip?: Action<[trip: Item]>;
  renderTripFooter?(trip: Item): ReactNode;
}

function formatNoMatchMessage({ year, state }: TripFilters): string {
  const stateText = state ? ` in ${STATE_NAMES[state]}` : '';
  const yearText = year === null ? '' : ` for ${year}`;
  return `Nothing is logged${stateText}${yearText}.`;
}

/** A trip history with its filters. It scrolls itself, so its Screen sets `isScrollable={false}`. */
export function TripList<Item extends ListedTrip>({
  travelLog,
  today,
  filters,
  onFiltersChange,
  header,
  emptyState,
  scrollTarget,
  onRefresh,
  onPressTrip,
  onDeleteTrip,
  renderTripFooter,
}: TripListProps<Item>): ReactElement {
  const { trips } = travelLog;
  const { year, state } = filters;
  const scrollProps = useScrollProps(onRefresh);
  const listRef = useRef<FlashListRef<HistoryRow<Item>>>(null);
  useScrollToTop(listRef);
  const [swipedTripId, setSwipedTripId] = useState<string | null>(null);
  const rows = useMemo(() => buildHistoryRows(trips, { year, state }), [trips, year, state]);
  const getStatus = useTripStatus(travelLog, year, today);

  const scrollToTarget = useEffectEvent(() => {
    const index = rows.findIndex(
      row => row.type === 'trip' && row.trip.id === scrollTarget?.tripId,
    );
    if (index === -1) {
      listRef.current?.scrollToTop();
    } else {
      listRef.current?.scrollToIndex({ index, viewPosition: 0.4 });
    }
  });
  useEffect(() => {
    // The list measures new rows in the frame in which it receives them.
    const frameId = requestAnimationFrame(() => scrollToTarget());
    return () => cancelAnimationFrame(frameId);
  }, [scrollTarget, year, state]);

  function renderTrip(trip: Item): ReactElement {
    const rowProps = { trip, today, status: getStatus(trip), onPress: () => onPressTrip(trip) };
    if (!onDeleteTrip) {
      return <TripRow {...rowProps} />;
    }
    return (
      <SwipeableTripRow
        {...rowProps}
        isOpen={trip.id === swipedTripId}
        onOpen={() => setSwipedTripId(trip.id)}
        onClose={() => setSwipedTripId(tripId => (tripId === trip.id ? null : tripId))}
        onDelete={() => {
          setSwipedTripId(null);
          return onDeleteTrip(trip);
        }}
      />
    );
  }

  function renderRow({ item: row }: { item: HistoryRow<Item> }): ReactElement {
    return row.type === 'month' ? (
      <View style={styles.month}>
        <SectionLabel text={row.label} />
      </View>
    ) : (
      <ListCell isFirst={row.isFirst} isLast={row.isLast}>
        {renderTrip(row.trip)}
        {renderTripFooter?.(row.trip)}
      </ListCell>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      getItemType={row => row.type}
      keyExtractor={row => (row.type === 'month' ? row.label : row.trip.id)}
      // Otherwise a new first row is inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {trips.length === 0 ? (
            emptyState
          ) : (
            <TripFilterBar
              trips={trips}
              today={today}
              filters={filters}
              onChange={onFiltersChange}
            />
          )}
          {trips.length > 0 && rows.length === 0 && (
            <EmptyState
              icon={SearchX}
              tone="neutral"
              title="No trips match"
              message={formatNoMatchMessage(filters)}
              action={{
                label: 'Show all trips',
                variant: 'tonal',
                onPress: () => onFiltersChange({ year: null, state: null }),
              }}
            />
          )}
        </View>
      }
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  month: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
