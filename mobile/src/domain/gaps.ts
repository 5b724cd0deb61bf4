import { addDays, type CalendarDate } from './calendarDate';
import { groupItems } from './collections';
import { type DateRange, sumDays } from './dateRange';
import { STATE_NAMES, type StateCode } from './states';
import type { TravelLog } from './travelLog';
import type { Stay } from './trip';
import { listRecentStates } from './tripHistory';
import { findUnloggedRanges, listLoggedRanges } from './unloggedDays';

/** Consecutive dates that are neither logged nor detected. */
export interface Gap extends DateRange {
  /** The states of the date before `startDate`, the last one entered first. */
  statesBefore: StateCode[];
  /** The states of the date after `endDate`. */
  statesAfter: StateCode[];
}

interface LogCoverage {
  elapsedDayCount: number;
  /** Includes dates that have only an unconfirmed detected day. */
  unloggedDayCount: number;
}

/** Returns the gaps of `year` up to and including `today`, oldest first. */
export function listGaps(
  travelLog: TravelLog,
  detectedStays: readonly Stay[],
  year: number,
  today: CalendarDate,
): Gap[] {
  const tripsByEndDate = groupItems(travelLog.trips, trip => trip.endDate);
  const tripsByStartDate = groupItems(travelLog.trips, trip => trip.startDate);
  const knownRanges = [...listLoggedRanges(travelLog), ...detectedStays];
  return findUnloggedRanges(knownRanges, year, today).map(range => ({
    ...range,
    statesBefore: listRecentStates(tripsByEndDate.get(addDays(range.startDate, -1)) ?? []),
    statesAfter: listRecentStates(tripsByStartDate.get(addDays(range.endDate, 1)) ?? []),
  }));
}

export function getLogCoverage(
  travelLog: TravelLog,
  year: number,
  today: CalendarDate,
): LogCoverage {
  return {
    elapsedDayCount: sumDays(findUnloggedRanges([], year, today)),
    unloggedDayCount: sumDays(findUnloggedRanges(listLoggedRanges(travelLog), year, today)),
  };
}

/** "Between New York and California". Returns undefined when no trip is adjacent to `gap`. */
export function describeAdjacentStates(gap: Gap): string | undefined {
  const nameBefore = gap.statesBefore.map(state => STATE_NAMES[state]).at(0);
  const nameAfter = gap.statesAfter.map(state => STATE_NAMES[state]).at(0);
  if (nameBefore && nameAfter) {
    return nameBefore === nameAfter
      ? `Between ${nameBefore} trips`
      : `Between ${nameBefore} and ${nameAfter}`;
  }
  if (nameBefore) {
    return `After ${nameBefore}`;
  }
  return nameAfter && `Before ${nameAfter}`;
}
