import { type CalendarDate, getYear } from './calendarDate';
import {
  containsDate,
  countDays,
  countDistinctDays,
  type DateRange,
  getYearRange,
  listDates,
  mergeRanges,
  sumDays,
} from './dateRange';
import { filterByYear } from './dayCounts';
import { getStateProgress, type StateProgress, type YearQuery } from './stateProgress';
import type { StateCode } from './states';
import type { Trip, TripPurpose } from './trip';
import { findUnloggedRanges, listLoggedRanges } from './unloggedDays';

/** `elsewhere` is another state or abroad. `future` is after today, with no trip in the state. */
export type HeatMapCellType = 'inState' | 'planned' | 'elsewhere' | 'unlogged' | 'future';

export interface HeatMapCell {
  date: CalendarDate;
  type: HeatMapCellType;
}

export interface StateBreakdown {
  progress: StateProgress;
  /** Adds up to `progress.dayCount`. A date whose trips differ in purpose is mixed. */
  dayCountsByPurpose: Record<TripPurpose, number>;
  incomeCents: number;
  tripCount: number;
  unloggedDayCount: number;
  /** One cell for each date of the year. */
  heatMapCells: HeatMapCell[];
}

export function listStateTrips(trips: readonly Trip[], state: StateCode, year: number): Trip[] {
  return filterByYear(trips, year).filter(trip => trip.state === state);
}

function countDaysByPurpose(trips: readonly Trip[], year: number): Record<TripPurpose, number> {
  const yearRange = getYearRange(year);
  const dayCount = countDistinctDays(trips, yearRange);

  function countExclusiveDays(purpose: TripPurpose): number {
    const otherTrips = trips.filter(trip => trip.purpose !== purpose);
    return dayCount - countDistinctDays(otherTrips, yearRange);
  }

  const business = countExclusiveDays('business');
  const personal = countExclusiveDays('personal');
  return { business, personal, mixed: dayCount - business - personal };
}

/** Splits income by days: the trip's first year rounds down, and its second takes the remainder. */
function getIncomeInYear(trip: Trip, year: number): number {
  const incomeCents = trip.incomeCents ?? 0;
  const firstYear = getYear(trip.startDate);
  const firstYearDayCount = countDistinctDays([trip], getYearRange(firstYear));
  const firstYearCents = Math.floor((incomeCents * firstYearDayCount) / countDays(trip));
  return year === firstYear ? firstYearCents : incomeCents - firstYearCents;
}

function listHeatMapCells(
  trips: readonly Trip[],
  unloggedRanges: readonly DateRange[],
  { year, today }: YearQuery,
): HeatMapCell[] {
  const stateRanges = mergeRanges(trips);

  function getCellType(date: CalendarDate): HeatMapCellType {
    const isInState = stateRanges.some(range => containsDate(range, date));
    if (date > today) {
      return isInState ? 'planned' : 'future';
    }
    if (isInState) {
      return 'inState';
    }
    return unloggedRanges.some(range => containsDate(range, date)) ? 'unlogged' : 'elsewhere';
  }

  return listDates(getYearRange(year)).map(date => ({ date, type: getCellType(date) }));
}

export function getStateBreakdown(query: YearQuery, state: StateCode): StateBreakdown {
  const { travelLog, year, today } = query;
  const trips = listStateTrips(travelLog.trips, state, year);
  const unloggedRanges = findUnloggedRanges(listLoggedRanges(travelLog), year, today);
  return {
    progress: getStateProgress(query, state),
    dayCountsByPurpose: countDaysByPurpose(trips, year),
    incomeCents: trips.reduce((total, trip) => total + getIncomeInYear(trip, year), 0),
    tripCount: trips.length,
    unloggedDayCount: sumDays(unloggedRanges),
    heatMapCells: listHeatMapCells(trips, unloggedRanges, query),
  };
}
