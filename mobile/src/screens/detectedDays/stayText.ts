import { type CalendarDate, getYear } from '../../domain/calendarDate';
import { formatDateRange, formatDateRangeWithYear } from '../../domain/dateFormat';
import { STATE_NAMES } from '../../domain/states';
import type { Stay } from '../../domain/trip';

export function formatStayDates(stay: Stay, today: CalendarDate): string {
  const isCurrentYear = getYear(stay.startDate) === getYear(today);
  return isCurrentYear ? formatDateRange(stay) : formatDateRangeWithYear(stay);
}

/** "Colorado, Sep 20 – 23" */
export function describeStay(stay: Stay, today: CalendarDate): string {
  return `${STATE_NAMES[stay.state]}, ${formatStayDates(stay, today)}`;
}

export function getBannerText(stay: Stay, today: CalendarDate): { title: string; message: string } {
  const stateName = STATE_NAMES[stay.state];
  return stay.startDate === today && stay.endDate === today
    ? { title: `${stateName} today`, message: 'Not logged yet' }
    : { title: stateName, message: `${formatStayDates(stay, today)} not logged` };
}
