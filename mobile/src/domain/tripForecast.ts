import { type CalendarDate, compareDates } from './calendarDate';
import { formatDateRange } from './dateFormat';
import { hasOverlap, listYears } from './dateRange';
import type { ResidencyStatus } from './residencyStatus';
import { getStateProgress, type StateProgress } from './stateProgress';
import { STATE_NAMES } from './states';
import { summarizeState } from './stateSummary';
import { formatCount } from './text';
import type { TravelLog } from './travelLog';
import type { Stay, Trip } from './trip';

/** One state's count in one year, as it will be once a trip is saved. */
export interface TripForecast extends StateProgress {
  year: number;
  /** Negative when an edit removes days. */
  addedDayCount: number;
  previousStatus: ResidencyStatus;
}

function listStateYears(stays: readonly Stay[]): Pick<TripForecast, 'state' | 'year'>[] {
  return listYears(stays)
    .reverse()
    .map(year => ({ state: stays[0].state, year }));
}

/**
 * Returns a forecast for each year of `stays`, which share one state, followed by one for each
 * other state or year that loses days because `stays` replace the trip `editedTripId`.
 */
export function forecastTrip(
  travelLog: TravelLog,
  stays: readonly Stay[],
  today: CalendarDate,
  editedTripId?: string,
): TripForecast[] {
  const { trips } = travelLog;
  const editedTrip = trips.find(trip => trip.id === editedTripId);
  const savedLog = {
    ...travelLog,
    trips: [...trips.filter(trip => trip !== editedTrip), ...stays],
  };

  function buildForecast({ state, year }: Pick<TripForecast, 'state' | 'year'>): TripForecast {
    const previousSummary = summarizeState(travelLog, state, year, today);
    const progress = getStateProgress({ travelLog: savedLog, year, today }, state);
    return {
      ...progress,
      year,
      addedDayCount: progress.dayCount - previousSummary.dayCount,
      previousStatus: previousSummary.status,
    };
  }

  const forecasts = listStateYears(stays).map(buildForecast);
  const reductions = listStateYears(editedTrip ? [editedTrip] : [])
    .filter(
      ({ state, year }) => !forecasts.some(item => item.state === state && item.year === year),
    )
    .map(buildForecast)
    .filter(forecast => forecast.addedDayCount < 0);
  return [...forecasts, ...reductions];
}

/** "Adds 7 days to New York" */
export function formatForecastChange({ state, addedDayCount }: TripForecast): string {
  const dayCountText = formatCount(Math.abs(addedDayCount), 'day');
  if (addedDayCount === 0) {
    return `No change to ${STATE_NAMES[state]}`;
  }
  return addedDayCount > 0
    ? `Adds ${dayCountText} to ${STATE_NAMES[state]}`
    : `Removes ${dayCountText} from ${STATE_NAMES[state]}`;
}

/** Returns the other trips that share a state and a date with one of `stays`, oldest first. */
export function findOverlappingTrips(
  trips: readonly Trip[],
  stays: readonly Stay[],
  editedTripId?: string,
): Trip[] {
  return trips
    .filter(trip => trip.id !== editedTripId)
    .filter(trip => stays.some(stay => trip.state === stay.state && hasOverlap(trip, stay)))
    .sort((first, second) => compareDates(first.startDate, second.startDate));
}

export function formatOverlapWarning([firstTrip, ...otherTrips]: readonly Stay[]): string {
  const tripText = `${STATE_NAMES[firstTrip.state]} trip of ${formatDateRange(firstTrip)}`;
  const othersText = otherTrips.length > 0 ? ` and ${formatCount(otherTrips.length, 'other')}` : '';
  return `Overlaps your ${tripText}${othersText}. Days are not double counted.`;
}
