import { addDays, type CalendarDate, compareDates } from './calendarDate';
import { groupItems } from './collections';
import { containsDate, countDays, type DateRange, mergeRanges } from './dateRange';
import type { LocationDay } from './locationDay';
import type { Stay } from './trip';
import { MAX_TRIP_DAYS } from './tripValidation';

function omitCoveredDates(
  sortedDates: readonly CalendarDate[],
  ranges: readonly DateRange[],
): CalendarDate[] {
  const sortedRanges = mergeRanges(ranges);
  let rangeIndex = 0;
  return sortedDates.filter(date => {
    while (rangeIndex < sortedRanges.length && sortedRanges[rangeIndex].endDate < date) {
      rangeIndex += 1;
    }
    const range = sortedRanges.at(rangeIndex);
    return !range || !containsDate(range, date);
  });
}

function joinConsecutiveDates(sortedDates: readonly CalendarDate[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of sortedDates) {
    const range = ranges.at(-1);
    if (range && addDays(range.endDate, 1) === date && countDays(range) < MAX_TRIP_DAYS) {
      range.endDate = date;
    } else {
      ranges.push({ startDate: date, endDate: date });
    }
  }
  return ranges;
}

/**
 * Joins the unconfirmed days that no trip in the same state covers into stays, latest end date
 * first. Each stay is short enough to be one trip.
 */
export function findDetectedStays(
  locationDays: readonly LocationDay[],
  trips: readonly Stay[],
): Stay[] {
  const unconfirmedDays = locationDays.filter(day => !day.confirmed);
  const tripsByState = groupItems(trips, trip => trip.state);
  const stays = [...groupItems(unconfirmedDays, day => day.state)].flatMap(([state, days]) => {
    const dates = days.map(day => day.date).sort(compareDates);
    const uncoveredDates = omitCoveredDates(dates, tripsByState.get(state) ?? []);
    return joinConsecutiveDates(uncoveredDates).map(range => ({ state, ...range }));
  });
  return stays.sort(
    (first, second) =>
      compareDates(second.endDate, first.endDate) || (first.state < second.state ? -1 : 1),
  );
}
