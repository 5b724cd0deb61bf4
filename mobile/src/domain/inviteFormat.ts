import { CODE_LENGTH } from './accountValidation';
import { type CalendarDate, countDaysBetween } from './calendarDate';
import { getLocalDate } from './clock';
import { formatCount } from './text';

export const INVITE_LIFETIME_DAYS = 14;

/** "K7QM 4XDP" */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}

/** "Expires in 12 days". `expiresAt` is an ISO 8601 timestamp. */
export function formatInviteExpiry(expiresAt: string, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, getLocalDate(Date.parse(expiresAt)));
  if (dayCount < 0) {
    return 'Expired';
  }
  return dayCount === 0 ? 'Expires today' : `Expires in ${formatCount(dayCount, 'day')}`;
}
