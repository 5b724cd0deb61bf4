import { type CalendarDate, countDaysBetween } from './calendarDate';
import { getLocalDate } from './clock';
import { formatCount } from './text';

/** "Expires in 12 days". `expiresAt` is an ISO 8601 timestamp. */
export function describeInviteExpiry(expiresAt: string, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, getLocalDate(Date.parse(expiresAt)));
  if (dayCount < 0) {
    return 'Expired';
  }
  return dayCount === 0 ? 'Expires today' : `Expires in ${formatCount(dayCount, 'day')}`;
}
