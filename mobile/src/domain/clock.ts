// Each function builds a new Intl.DateTimeFormat: on Hermes, Date and existing formatters keep the
// previous time zone after the phone moves to another one.

import { buildDate, type CalendarDate } from './calendarDate';

/** Returns the date at `timestampMs` in the device's current time zone. */
export function getLocalDate(timestampMs: number): CalendarDate {
  const formatter = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  });
  const [month, dayOfMonth, year] = formatter.format(timestampMs).split('/').map(Number);
  return buildDate(year, month, dayOfMonth);
}

export function getToday(): CalendarDate {
  return getLocalDate(Date.now());
}

/** Returns the IANA name of the device's current time zone. */
export function getTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns a time such as "8:12 AM". */
export function formatLocalTime(timestampMs: number): string {
  return new Intl.DateTimeFormat('en-US', { hour: 'numeric', minute: '2-digit' }).format(
    timestampMs,
  );
}
