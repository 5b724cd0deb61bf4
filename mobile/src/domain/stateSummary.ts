import { addDays, type CalendarDate, getLaterDate } from './calendarDate';
import { countDaysByState } from './dayCounts';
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

interface SummaryInput extends Pick<TravelLog, 'thresholds' | 'warnMarginDays' | 'homeState'> {
  trips: readonly Stay[];
}

function listPlannedStays(trips: readonly Stay[], today: CalendarDate): Stay[] {
  const tomorrow = addDays(today, 1);
  return trips
    .filter(trip => trip.endDate > today)
    .map(({ state, startDate, endDate }) => ({
      state,
      startDate: getLaterDate(startDate, tomorrow),
      endDate,
    }));
}

/** Returns each state with a day in `year`, ordered by most days and then by state code. */
export function summarizeStates(
  { trips, thresholds, warnMarginDays, homeState }: SummaryInput,
  year: number,
  today: CalendarDate,
): StateSummary[] {
  const plannedDayCounts = countDaysByState(listPlannedStays(trips, today), year);
  const summaries = Array.from(countDaysByState(trips, year), ([state, dayCount]) => {
    const thresholdDays = getThresholdDays(thresholds, state);
    return {
      state,
      dayCount,
      plannedDayCount: plannedDayCounts.get(state) ?? 0,
      thresholdDays,
      status: getResidencyStatus(dayCount, thresholdDays, warnMarginDays),
      isHomeState: state === homeState,
    };
  });
  return summaries.sort(
    (first, second) => second.dayCount - first.dayCount || (first.state < second.state ? -1 : 1),
  );
}
