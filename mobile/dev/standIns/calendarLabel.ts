import { type CalendarDate, getDayOfMonth, getMonth, getYear } from '../../src/domain/calendarDate';
import { MONTH_NAMES } from '../../src/domain/dateFormat';

/** "March 3, 2027" */
export function formatCalendarLabel(date: CalendarDate): string {
  return `${MONTH_NAMES[getMonth(date) - 1]} ${getDayOfMonth(date)}, ${getYear(date)}`;
}
