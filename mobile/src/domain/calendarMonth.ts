import {
  buildDate,
  type CalendarDate,
  DAYS_PER_WEEK,
  getDaysInMonth,
  getWeekday,
} from './calendarDate';
import { splitIntoChunks } from './collections';
import { containsDate, type DateRange, hasOverlap, listDates } from './dateRange';
import { compareStatuses } from './residencyStatus';
import { type StateSummary, summarizeStates } from './stateSummary';
import type { AbroadPeriod, TravelLog } from './travelLog';
import type { Stay, Trip } from './trip';

export interface CalendarRecords {
  travelLog: TravelLog;
  detectedStays: readonly Stay[];
  gaps: readonly DateRange[];
}

export interface CalendarDay {
  date: CalendarDate;
  trips: Trip[];
  /** The states of `trips`, ordered by highest status and then by most days, the home state last. */
  states: StateSummary[];
  abroadPeriods: AbroadPeriod[];
  detectedStays: Stay[];
  isInGap: boolean;
  isToday: boolean;
  /** True for a logged date after today. */
  isPlanned: boolean;
}

/** `month` is 1 for January. */
export function getMonthRange(year: number, month: number): DateRange {
  return {
    startDate: buildDate(year, month, 1),
    endDate: buildDate(year, month, getDaysInMonth(year, month)),
  };
}

function compareByUrgency(first: StateSummary, second: StateSummary): number {
  if (first.isHomeState !== second.isHomeState) {
    return first.isHomeState ? 1 : -1;
  }
  return compareStatuses(first.status, second.status);
}

export function buildCalendarDays(
  { travelLog, detectedStays, gaps }: CalendarRecords,
  year: number,
  month: number,
  today: CalendarDate,
): CalendarDay[] {
  const monthRange = getMonthRange(year, month);
  const monthTrips = travelLog.trips.filter(trip => hasOverlap(trip, monthRange));
  const summaries = summarizeStates(travelLog, year, today).sort(compareByUrgency);
  return listDates(monthRange).map(date => {
    const isOnDate = (range: DateRange): boolean => containsDate(range, date);
    const trips = monthTrips.filter(isOnDate);
    const abroadPeriods = travelLog.abroadPeriods.filter(isOnDate);
    return {
      date,
      trips,
      states: summaries.filter(({ state }) => trips.some(trip => trip.state === state)),
      abroadPeriods,
      detectedStays: detectedStays.filter(isOnDate),
      isInGap: gaps.some(isOnDate),
      isToday: date === today,
      isPlanned: date > today && trips.length + abroadPeriods.length > 0,
    };
  });
}

export function hasRecords(day: CalendarDay): boolean {
  return day.trips.length + day.abroadPeriods.length + day.detectedStays.length > 0;
}

/** Splits a month's `days` into rows from Sunday to Saturday, padded with null. */
export function splitIntoWeeks(days: readonly CalendarDay[]): (CalendarDay | null)[][] {
  const offset = getWeekday(days[0].date);
  const cellCount = Math.ceil((offset + days.length) / DAYS_PER_WEEK) * DAYS_PER_WEEK;
  const cells = Array.from({ length: cellCount }, (_, index) => days[index - offset] ?? null);
  return splitIntoChunks(cells, DAYS_PER_WEEK);
}
