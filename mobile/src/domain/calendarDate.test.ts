import fc from 'fast-check';
import {
  addDays,
  addYears,
  buildDate,
  compareDates,
  countDaysBetween,
  getDaysInMonth,
  getWeekday,
  isCalendarDate,
} from './calendarDate';

test('pads the month and the day', () => {
  expect(buildDate(2026, 3, 7)).toBe('2026-03-07');
});

test.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2024-02-28', 1, '2024-02-29'],
  ['2026-03-01', -1, '2026-02-28'],
])('%s plus %i days is %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

test.each([
  [1, '2025-02-28'],
  [4, '2028-02-29'],
])('February 29, 2024 plus %i years is %s', (yearCount, expectedDate) => {
  expect(addYears('2024-02-29', yearCount)).toBe(expectedDate);
});

test('countDaysBetween is the inverse of addDays', () => {
  fc.assert(
    fc.property(fc.integer({ min: -20_000, max: 20_000 }), dayCount => {
      expect(countDaysBetween('2026-03-08', addDays('2026-03-08', dayCount))).toBe(dayCount);
    }),
  );
});

test.each([
  [2024, 29],
  [2026, 28],
  [2100, 28],
])('February %i has %i days', (year, expectedDayCount) => {
  expect(getDaysInMonth(year, 2)).toBe(expectedDayCount);
});

test('numbers Sunday as weekday 0', () => {
  expect(getWeekday('2026-03-08')).toBe(0);
});

test('accepts a leap day', () => {
  expect(isCalendarDate('2024-02-29')).toBe(true);
});

test.each([
  '2026-02-29',
  '2026-04-31',
  '2026-01-00',
  '2026-00-10',
  '2026-13-01',
  '2026-3-7',
  '2026-03-07T00:00',
  '',
])('rejects %j', text => {
  expect(isCalendarDate(text)).toBe(false);
});

test('sorts dates oldest first', () => {
  expect(['2026-10-01', '2025-12-31', '2026-09-30'].sort(compareDates)).toEqual([
    '2025-12-31',
    '2026-09-30',
    '2026-10-01',
  ]);
});
