import { type CalendarDate, getEarlierDate } from './calendarDate';
import { type DateRange, findGaps, getYearRange } from './dateRange';
import type { TravelLog } from './travelLog';

/** A date is logged when a trip or a period abroad contains it. */
export function listLoggedRanges({
  trips,
  abroadPeriods,
}: Pick<TravelLog, 'trips' | 'abroadPeriods'>): DateRange[] {
  return [...trips, ...abroadPeriods];
}

/** Returns the gaps in `loggedRanges` within `year`, up to and including `today`, oldest first. */
export function findUnloggedRanges(
  loggedRanges: readonly DateRange[],
  year: number,
  today: CalendarDate,
): DateRange[] {
  const { startDate, endDate } = getYearRange(year);
  return findGaps(loggedRanges, { startDate, endDate: getEarlierDate(endDate, today) });
}
