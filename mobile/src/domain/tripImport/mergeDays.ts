import { type CalendarDate, compareDates, countDaysBetween } from '../calendarDate';
import { groupItems } from '../collections';
import type { DateRange } from '../dateRange';
import type { TripFields } from '../trip';
import { type TripErrors, validateDateRange, validateTrip } from '../tripValidation';

function compareStartDates(first: DateRange, second: DateRange): number {
  return compareDates(first.startDate, second.startDate);
}

function groupConsecutiveDays<Day extends DateRange>(days: readonly Day[]): Day[][] {
  const sortedDays = [...days].sort(compareStartDates);
  const runs: Day[][] = [];
  sortedDays.forEach((day, index) => {
    if (index > 0 && countDaysBetween(sortedDays[index - 1].startDate, day.startDate) <= 1) {
      runs[runs.length - 1].push(day);
    } else {
      runs.push([day]);
    }
  });
  return runs;
}

/** Halves a run until each part is within the limits on length, income and notes. */
function combineWithinLimits<Day>(
  run: Day[],
  combineDays: (run: readonly Day[]) => Day,
  validateResult: (result: Day) => TripErrors,
): Day[] {
  if (run.length === 1) {
    return run;
  }
  const result = combineDays(run);
  if (Object.keys(validateResult(result)).length === 0) {
    return [result];
  }
  const middleIndex = Math.ceil(run.length / 2);
  return [run.slice(0, middleIndex), run.slice(middleIndex)].flatMap(half =>
    combineWithinLimits(half, combineDays, validateResult),
  );
}

function combineDates(run: readonly DateRange[]): DateRange {
  return { startDate: run[0].startDate, endDate: run[run.length - 1].endDate };
}

/** Sums the income, and keeps each distinct note on a line of its own. */
function combineTripDays(run: readonly TripFields[]): TripFields {
  const incomes = run.flatMap(day => day.incomeCents ?? []);
  const notes = new Set(run.flatMap(day => day.notes ?? []));
  return {
    ...run[0],
    ...combineDates(run),
    incomeCents: incomes.length > 0 ? incomes.reduce((total, cents) => total + cents) : null,
    notes: [...notes].join('\n') || null,
  };
}

/** Joins one-day trips on consecutive dates that share a state, a purpose and a city. */
export function mergeTripDays(days: readonly TripFields[], today: CalendarDate): TripFields[] {
  const groups = groupItems(days, day => `${day.state}:${day.purpose}:${day.city ?? ''}`);
  return [...groups.values()]
    .flatMap(groupConsecutiveDays)
    .flatMap(run => combineWithinLimits(run, combineTripDays, trip => validateTrip(trip, today)))
    .sort(compareStartDates);
}

export function mergeAbroadDays(days: readonly DateRange[], today: CalendarDate): DateRange[] {
  return groupConsecutiveDays(days).flatMap(run =>
    combineWithinLimits(run, combineDates, range => validateDateRange(range, today)),
  );
}
