import type { CalendarDate } from './calendarDate';
import { mergeRanges } from './dateRange';
import { isHigherStatus, type ResidencyStatus } from './residencyStatus';
import type { StateCode } from './states';
import { type StateSummary, summarizeState, type SummaryInput } from './stateSummary';
import { forecastThreshold, type ThresholdForecast } from './thresholdForecast';
import type { TravelLog } from './travelLog';
import type { Stay } from './trip';

export interface YearQuery {
  travelLog: TravelLog;
  year: number;
  today: CalendarDate;
  /** Unconfirmed stays from tracking. They change no count and no status. */
  detectedStays?: readonly Stay[];
}

/** The result of confirming a state's detected days. */
export interface DetectedIncrease {
  addedDayCount: number;
  status: ResidencyStatus;
}

export interface StateProgress extends StateSummary {
  /** Negative when `dayCount` is above the threshold. */
  remainingDayCount: number;
  forecast: ThresholdForecast;
  /** null unless confirming the detected days would raise `status`. */
  detectedIncrease: DetectedIncrease | null;
}

export function getStateProgress(
  {
    travelLog,
    year,
    today,
    detectedStays = [],
  }: Omit<YearQuery, 'travelLog'> & { travelLog: SummaryInput },
  state: StateCode,
): StateProgress {
  // Each figure below reads these again, and merging leaves at most 366 a year.
  const trips = mergeRanges(travelLog.trips.filter(trip => trip.state === state)).map(
    ({ startDate, endDate }) => ({ state, startDate, endDate }),
  );
  const summarizeStays = (stays: readonly Stay[]): StateSummary =>
    summarizeState({ ...travelLog, trips: stays }, state, year, today);
  const summary = summarizeStays(trips);
  const { dayCount, status } =
    detectedStays.length > 0 ? summarizeStays([...trips, ...detectedStays]) : summary;

  return {
    ...summary,
    remainingDayCount: summary.thresholdDays - summary.dayCount,
    forecast: forecastThreshold(trips, summary.thresholdDays, year, today),
    detectedIncrease: isHigherStatus(status, summary.status)
      ? { addedDayCount: dayCount - summary.dayCount, status }
      : null,
  };
}

/**
 * An auditor can assign each day that is not logged to the auditing state. Reaching the threshold
 * of the home state is not a risk.
 */
export function hasUnloggedDayRisk(
  { status, isHomeState, remainingDayCount }: StateProgress,
  unloggedDayCount: number,
): boolean {
  return !isHomeState && status !== 'reached' && unloggedDayCount >= remainingDayCount;
}
