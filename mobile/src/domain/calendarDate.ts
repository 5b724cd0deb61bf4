/** A date with no time or zone, as `YYYY-MM-DD`. String order equals date order. */
export type CalendarDate = string;

export const DAYS_PER_WEEK = 7;
const MILLISECONDS_PER_DAY = 86_400_000;
const MIN_DAYS_PER_MONTH = 28;
const CALENDAR_DATE_PATTERN = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;

/** Joins the parts without checking that the date exists. `month` is 1 for January. */
export function buildDate(year: number, month: number, dayOfMonth: number): CalendarDate {
  const padNumber = (value: number, length: number): string => String(value).padStart(length, '0');
  return `${padNumber(year, 4)}-${padNumber(month, 2)}-${padNumber(dayOfMonth, 2)}`;
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 1 for January. */
export function getMonth(date: CalendarDate): number {
  return Number(date.slice(5, 7));
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8, 10));
}

/** ECMAScript parses a date without a time as UTC. */
function getUtcMidnight(date: CalendarDate): number {
  return Date.parse(date);
}

/** Returns 0 for Sunday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(getUtcMidnight(date)).getUTCDay();
}

export function getDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(getUtcMidnight(date) + dayCount * MILLISECONDS_PER_DAY)
    .toISOString()
    .slice(0, 10);
}

/** February 29 becomes February 28 in a common year. */
export function addYears(date: CalendarDate, yearCount: number): CalendarDate {
  const year = getYear(date) + yearCount;
  const month = getMonth(date);
  return buildDate(year, month, Math.min(getDayOfMonth(date), getDaysInMonth(year, month)));
}

/** Returns 0 for equal dates, and a negative number when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: CalendarDate, toDate: CalendarDate): number {
  return (getUtcMidnight(toDate) - getUtcMidnight(fromDate)) / MILLISECONDS_PER_DAY;
}

export function isCalendarDate(text: string): boolean {
  const dayOfMonth = getDayOfMonth(text);
  return (
    CALENDAR_DATE_PATTERN.test(text) &&
    (dayOfMonth <= MIN_DAYS_PER_MONTH ||
      dayOfMonth <= getDaysInMonth(getYear(text), getMonth(text)))
  );
}

export function compareDates(first: CalendarDate, second: CalendarDate): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

export function getEarlierDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first < second ? first : second;
}

export function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}

/** The date on which a form starts when it is opened from a view of `year`. */
export function getDefaultDate(year: number, today: CalendarDate): CalendarDate {
  return year === getYear(today) ? today : buildDate(year, 1, 1);
}
