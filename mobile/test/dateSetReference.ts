// A plain model of day counting on expanded dates. It shares no code with the domain's ranges.

import type { DateRange } from '../src/domain/dateRange';

const MILLISECONDS_PER_DAY = 86_400_000;

export function expandRange({ startDate, endDate }: DateRange) {
  const dates: string[] = [];
  for (
    let timestampMs = Date.parse(startDate);
    timestampMs <= Date.parse(endDate);
    timestampMs += MILLISECONDS_PER_DAY
  ) {
    dates.push(new Date(timestampMs).toISOString().slice(0, 10));
  }
  return dates;
}

export function listYearDates(year: number) {
  return expandRange({ startDate: `${year}-01-01`, endDate: `${year}-12-31` });
}

/** Returns the distinct dates of `ranges` within `year`, oldest first. */
export function listDistinctDates(ranges: readonly DateRange[], year: number) {
  return [...new Set(ranges.flatMap(expandRange))]
    .filter(date => date.startsWith(`${year}-`))
    .sort();
}
