import { type CalendarDate, DAYS_PER_WEEK, getWeekday } from './calendarDate';
import { countDays, type DateRange, findGaps, listDates, sumDays } from './dateRange';
import type { TripFields } from './trip';

const SUNDAY = 0;
const SATURDAY = 6;

function isWeekend(date: CalendarDate): boolean {
  return [SATURDAY, SUNDAY].includes(getWeekday(date));
}

export function canSkipWeekends(range: DateRange): boolean {
  return countDays(range) > DAYS_PER_WEEK;
}

/** Returns a copy of `item` for the weekdays of each of its weeks, oldest first. */
export function splitAtWeekends<Item extends DateRange>(item: Item): Item[] {
  const weekendRanges = listDates(item)
    .filter(isWeekend)
    .map(date => ({ startDate: date, endDate: date }));
  return findGaps(weekendRanges, item).map(range => ({ ...item, ...range }));
}

/** Divides `fields.incomeCents` by days, so that the trips add up to it exactly. */
export function buildWeekdayTrips(fields: TripFields): TripFields[] {
  const trips = splitAtWeekends(fields);
  const { incomeCents } = fields;
  if (incomeCents === null) {
    return trips;
  }
  const getCumulativeCents = (tripCount: number): number =>
    Math.floor((incomeCents * sumDays(trips.slice(0, tripCount))) / sumDays(trips));
  return trips.map((trip, index) => ({
    ...trip,
    incomeCents: getCumulativeCents(index + 1) - getCumulativeCents(index),
  }));
}
