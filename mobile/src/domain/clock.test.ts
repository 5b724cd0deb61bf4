import { runInTimeZone } from '../../test/timeZones';
import { formatLocalTime, getLocalDate, getToday } from './clock';

const TIMESTAMP_MS = Date.parse('2027-01-01T02:30:00Z');

afterEach(() => jest.useRealTimers());

test.each([
  ['America/New_York', '2026-12-31'],
  ['Pacific/Honolulu', '2026-12-31'],
  ['Pacific/Auckland', '2027-01-01'],
])('dates 02:30 UTC on January 1 in %s as %s', (timeZone, expectedDate) => {
  expect(runInTimeZone(timeZone, () => getLocalDate(TIMESTAMP_MS))).toBe(expectedDate);
});

test('today follows a change of time zone', () => {
  jest.useFakeTimers({ now: TIMESTAMP_MS });

  const dates = ['America/New_York', 'Europe/London'].map(timeZone =>
    runInTimeZone(timeZone, getToday),
  );

  expect(dates).toEqual(['2026-12-31', '2027-01-01']);
});

test('formats a time on a 12-hour clock in the current zone', () => {
  expect(runInTimeZone('America/New_York', () => formatLocalTime(TIMESTAMP_MS))).toMatch(
    /^9:30\sPM$/,
  );
});
