import { CODE_LENGTH } from './accountValidation';
import { type CalendarDate, countDaysBetween } from './calendarDate';
import { formatCount } from './text';

export const INVITE_LIFETIME_DAYS = 14;

/** "K7QM 4XDP" */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}

export function formatInviteExpiry(expiryDate: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, expiryDate);
  return dayCount > 0 ? `${formatCount(dayCount, 'day')} left` : 'expires today';
}
