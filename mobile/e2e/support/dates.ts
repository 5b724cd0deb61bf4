import { type CalendarDate, getYear } from '../../src/domain/calendarDate';

export const DEVICE_TIME_ZONE = 'America/New_York';

/** Returns today in the browser's time zone, which can differ from the test process's. */
export function getDeviceToday(): CalendarDate {
  return new Date().toLocaleDateString('en-CA', { timeZone: DEVICE_TIME_ZONE });
}

export function getDeviceYear() {
  return getYear(getDeviceToday());
}
