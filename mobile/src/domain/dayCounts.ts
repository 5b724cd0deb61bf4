import { groupItems } from './collections';
import { countDistinctDays, type DateRange, getYearRange, hasOverlap } from './dateRange';
import type { StateCode } from './states';
import type { Stay } from './trip';

/** Returns the items that have at least one date in `year`. */
export function filterByYear<Item extends DateRange>(items: readonly Item[], year: number): Item[] {
  const yearRange = getYearRange(year);
  return items.filter(item => hasOverlap(item, yearRange));
}

/** A date counts once for each state that has a trip on it. A state with no days has no entry. */
export function countDaysByState(trips: readonly Stay[], year: number): Map<StateCode, number> {
  const yearRange = getYearRange(year);
  const dayCounts = new Map<StateCode, number>();
  for (const [state, stateTrips] of groupItems(filterByYear(trips, year), trip => trip.state)) {
    dayCounts.set(state, countDistinctDays(stateTrips, yearRange));
  }
  return dayCounts;
}
