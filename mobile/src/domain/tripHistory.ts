import { compareDates, getMonth, getYear } from './calendarDate';
import { groupItems } from './collections';
import { MONTH_NAMES } from './dateFormat';
import { filterByYear } from './dayCounts';
import type { StateCode } from './states';
import type { Stay } from './trip';

/** A null value matches every trip. */
export interface TripFilters {
  year: number | null;
  state: StateCode | null;
}

export type HistoryRow<Item extends Stay> =
  | { type: 'month'; label: string }
  | { type: 'trip'; trip: Item; isFirst: boolean; isLast: boolean };

export function filterTrips<Item extends Stay>(
  trips: readonly Item[],
  { year, state }: TripFilters,
): Item[] {
  const stateTrips = trips.filter(trip => state === null || trip.state === state);
  return year === null ? stateTrips : filterByYear(stateTrips, year);
}

function sortNewestFirst<Item extends Stay>(trips: readonly Item[]): Item[] {
  return [...trips].sort(
    (first, second) =>
      compareDates(second.startDate, first.startDate) ||
      compareDates(second.endDate, first.endDate),
  );
}

/** Returns each state that has a trip, ordered by its latest start date, newest first. */
export function listRecentStates(trips: readonly Stay[]): StateCode[] {
  return [...new Set(sortNewestFirst(trips).map(trip => trip.state))];
}

function formatStartMonth({ startDate }: Stay, selectedYear: number | null): string {
  const monthName = MONTH_NAMES[getMonth(startDate) - 1];
  return getYear(startDate) === selectedYear ? monthName : `${monthName} ${getYear(startDate)}`;
}

/** Returns the trips that match `filters`, newest first, each under the month of its start date. */
export function buildHistoryRows<Item extends Stay>(
  trips: readonly Item[],
  filters: TripFilters,
): HistoryRow<Item>[] {
  const tripsByMonth = groupItems(sortNewestFirst(filterTrips(trips, filters)), trip =>
    formatStartMonth(trip, filters.year),
  );
  const rows: HistoryRow<Item>[] = [];
  for (const [label, monthTrips] of tripsByMonth) {
    rows.push({ type: 'month', label });
    monthTrips.forEach((trip, index) =>
      rows.push({
        type: 'trip',
        trip,
        isFirst: index === 0,
        isLast: index === monthTrips.length - 1,
      }),
    );
  }
  return rows;
}
