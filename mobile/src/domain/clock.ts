// Each function builds a new Intl.DateTimeFormat: on Hermes, Date and existing formatters keep the
// previous time zone after the phone moves to another one.

import { buildDate, type CalendarDate } from './calendarDate';

/** Returns the date at `timestampMs` in `timeZone`, by default the device's current one. */
export function getLocalDate(timestampMs: number, timeZone?: string): CalendarDate {
  const formatter = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    timeZone,
  });
  const [month, dayOfMonth, year] = formatter.format(timestampMs).split('/').map(Number);
  return buildDate(year, month, dayOfMonth);
}

export function getToday(timeZone?: string): CalendarDate {
  return getLocalDate(Date.now(), timeZone);
}

/** A name from another device can be newer than this device's time zone database. */
export function isSupportedTimeZone(timeZone: string): boolean {
  try {
    getToday(timeZone);
    return true;
  } catch {
    return false;
  }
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
