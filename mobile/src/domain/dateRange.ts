import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  getLaterDate,
  getYear,
} from './calendarDate';

/** Both dates are included. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export function getYearRange(year: number): DateRange {
  const yearText = String(year).padStart(4, '0');
  return { startDate: `${yearText}-01-01`, endDate: `${yearText}-12-31` };
}

export function countDays(range: DateRange): number {
  return countDaysBetween(range.startDate, range.endDate) + 1;
}

export function containsDate(range: DateRange, date: CalendarDate): boolean {
  return range.startDate <= date && date <= range.endDate;
}

export function hasOverlap(first: DateRange, second: DateRange): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

/** Returns the part of each range that is inside `bounds`, and omits ranges outside it. */
export function clipRanges(ranges: readonly DateRange[], bounds: DateRange): DateRange[] {
  const clippedRanges: DateRange[] = [];
  for (const range of ranges) {
    // Every count runs this loop, and without a JIT a function call costs more than the comparison.
    const startDate = range.startDate > bounds.startDate ? range.startDate : bounds.startDate;
    const endDate = range.endDate < bounds.endDate ? range.endDate : bounds.endDate;
    if (startDate <= endDate) {
      clippedRanges.push({ startDate, endDate });
    }
  }
  return clippedRanges;
}

function isSortedAndDisjoint(ranges: readonly DateRange[]): boolean {
  return ranges.every((range, index) => index === 0 || ranges[index - 1].endDate < range.startDate);
}

/** Returns the same dates as sorted ranges that do not overlap. Adjacent ranges stay separate. */
export function mergeRanges(ranges: readonly DateRange[]): DateRange[] {
  if (isSortedAndDisjoint(ranges)) {
    return ranges.map(({ startDate, endDate }) => ({ startDate, endDate }));
  }
  // A year has at most 366 start dates, and sorting strings needs no comparator calls.
  const endDatesByStartDate = new Map<CalendarDate, CalendarDate>();
  for (const { startDate, endDate } of ranges) {
    if (endDate > (endDatesByStartDate.get(startDate) ?? '')) {
      endDatesByStartDate.set(startDate, endDate);
    }
  }
  const mergedRanges: DateRange[] = [];
  for (const startDate of [...endDatesByStartDate.keys()].sort()) {
    const endDate = endDatesByStartDate.get(startDate) ?? startDate;
    const lastRange = mergedRanges.at(-1);
    if (lastRange && startDate <= lastRange.endDate) {
      lastRange.endDate = getLaterDate(lastRange.endDate, endDate);
    } else {
      mergedRanges.push({ startDate, endDate });
    }
  }
  return mergedRanges;
}

/** Adds up the lengths of `ranges`, so a date in two of them counts twice. */
export function sumDays(ranges: readonly DateRange[]): number {
  return ranges.reduce((total, range) => total + countDays(range), 0);
}

/** Counts the dates inside `bounds` that at least one range contains. */
export function countDistinctDays(ranges: readonly DateRange[], bounds: DateRange): number {
  return sumDays(mergeRanges(clipRanges(ranges, bounds)));
}

/** Returns the runs of dates inside `bounds` that no range contains, oldest first. */
export function findGaps(ranges: readonly DateRange[], bounds: DateRange): DateRange[] {
  const gaps: DateRange[] = [];
  let { startDate } = bounds;
  for (const range of mergeRanges(clipRanges(ranges, bounds))) {
    gaps.push({ startDate, endDate: addDays(range.startDate, -1) });
    startDate = addDays(range.endDate, 1);
  }
  gaps.push({ startDate, endDate: bounds.endDate });
  return gaps.filter(gap => gap.startDate <= gap.endDate);
}

export function listDates(range: DateRange): CalendarDate[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.startDate, index));
}

/** Returns the years of `ranges` and `extraYears`, newest first. A range spans at most two. */
export function listYears(
  ranges: readonly DateRange[],
  extraYears: readonly number[] = [],
): number[] {
  const years = new Set(extraYears);
  for (const range of ranges) {
    years.add(getYear(range.startDate)).add(getYear(range.endDate));
  }
  return [...years].sort((first, second) => second - first);
}
