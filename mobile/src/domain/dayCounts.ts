import { addDays, type CalendarDate, getLaterDate } from './calendarDate';
import { groupItems } from './collections';
import { countDistinctDays, type DateRange, getYearRange, hasOverlap } from './dateRange';
import type { StateCode } from './states';
import type { Stay } from './trip';

/** Returns the items that have at least one date in `year`. */
export function filterByYear<Item extends DateRange>(items: readonly Item[], year: number): Item[] {
  const yearRange = getYearRange(year);
  return items.filter(item => hasOverlap(item, yearRange));
}

/** Omits the stays that have no date in `year`. */
export function groupStaysByState<Item extends Stay>(
  stays: readonly Item[],
  year: number,
): Map<StateCode, Item[]> {
  return groupItems(filterByYear(stays, year), stay => stay.state);
}

/** A date counts once for each state that has a trip on it. A state with no days has no entry. */
export function countDaysByState(trips: readonly Stay[], year: number): Map<StateCode, number> {
  const yearRange = getYearRange(year);
  const dayCounts = new Map<StateCode, number>();
  for (const [state, stateTrips] of groupStaysByState(trips, year)) {
    dayCounts.set(state, countDistinctDays(stateTrips, yearRange));
  }
  return dayCounts;
}

/** Counts the dates of `year` after `today` that at least one range contains. */
export function countPlannedDays(
  ranges: readonly DateRange[],
  year: number,
  today: CalendarDate,
): number {
  const { startDate, endDate } = getYearRange(year);
  return countDistinctDays(ranges, {
    startDate: getLaterDate(startDate, addDays(today, 1)),
    endDate,
  });
}
