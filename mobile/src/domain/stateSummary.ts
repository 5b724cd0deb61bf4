import type { CalendarDate } from './calendarDate';
import { countDistinctDays, getYearRange } from './dateRange';
import { countPlannedDays, groupStaysByState } from './dayCounts';
import { getResidencyStatus, type ResidencyStatus } from './residencyStatus';
import { getThresholdDays } from './settings';
import type { StateCode } from './states';
import type { TravelLog } from './travelLog';
import type { Stay } from './trip';

export interface StateSummary {
  state: StateCode;
  /** Includes planned days. */
  dayCount: number;
  /** The part of `dayCount` that falls after today. */
  plannedDayCount: number;
  thresholdDays: number;
  status: ResidencyStatus;
  isHomeState: boolean;
}

export interface SummaryInput extends Pick<
  TravelLog,
  'thresholds' | 'warnMarginDays' | 'homeState'
> {
  trips: readonly Stay[];
}

/** Also summarizes a state that has no day in `year`. */
export function summarizeState(
  { trips, thresholds, warnMarginDays, homeState }: SummaryInput,
  state: StateCode,
  year: number,
  today: CalendarDate,
): StateSummary {
  const stateTrips = trips.filter(trip => trip.state === state);
  const dayCount = countDistinctDays(stateTrips, getYearRange(year));
  const thresholdDays = getThresholdDays(thresholds, state);
  return {
    state,
    dayCount,
    plannedDayCount: countPlannedDays(stateTrips, year, today),
    thresholdDays,
    status: getResidencyStatus(dayCount, thresholdDays, warnMarginDays),
    isHomeState: state === homeState,
  };
}

/** Returns each state with a day in `year`, ordered by most days and then by state code. */
export function summarizeStates(
  input: SummaryInput,
  year: number,
  today: CalendarDate,
): StateSummary[] {
  return Array.from(groupStaysByState(input.trips, year), ([state, trips]) =>
    summarizeState({ ...input, trips }, state, year, today),
  ).sort(
    (first, second) => second.dayCount - first.dayCount || (first.state < second.state ? -1 : 1),
  );
}
