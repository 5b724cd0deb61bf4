import { type CalendarDate, getDayOfMonth, getMonth, getWeekday, getYear } from './calendarDate';
import type { DateRange } from './dateRange';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

/** "Sep 24" */
export function formatMonthDay(date: CalendarDate): string {
  return `${MONTH_NAMES[getMonth(date) - 1].slice(0, 3)} ${getDayOfMonth(date)}`;
}

/** "Sep 24, 2027" */
export function formatDate(date: CalendarDate): string {
  return `${formatMonthDay(date)}, ${getYear(date)}`;
}

/** "Fri, Sep 24" */
export function formatWeekdayDate(date: CalendarDate): string {
  return `${WEEKDAY_NAMES[getWeekday(date)].slice(0, 3)}, ${formatMonthDay(date)}`;
}

/** "Friday, September 24, 2027" */
export function formatFullDate(date: CalendarDate): string {
  const monthDay = `${MONTH_NAMES[getMonth(date) - 1]} ${getDayOfMonth(date)}`;
  return `${WEEKDAY_NAMES[getWeekday(date)]}, ${monthDay}, ${getYear(date)}`;
}

/** "Oct 4 – 29" or "Aug 2 – Sep 3". Years appear only in a range that crosses New Year. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) {
    return formatMonthDay(startDate);
  }
  if (getYear(startDate) !== getYear(endDate)) {
    return `${formatDate(startDate)} – ${formatDate(endDate)}`;
  }
  const isOneMonth = getMonth(startDate) === getMonth(endDate);
  const endText = isOneMonth ? getDayOfMonth(endDate) : formatMonthDay(endDate);
  return `${formatMonthDay(startDate)} – ${endText}`;
}

/** "Oct 4 – 29, 2027" */
export function formatDateRangeWithYear(range: DateRange): string {
  const year = getYear(range.endDate);
  const rangeText = formatDateRange(range);
  return getYear(range.startDate) === year ? `${rangeText}, ${year}` : rangeText;
}
