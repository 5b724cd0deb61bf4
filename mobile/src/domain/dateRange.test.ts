import { buildDate } from './calendarDate';
import {
  clipRanges,
  containsDate,
  countDays,
  countDistinctDays,
  hasOverlap,
  listDates,
  listYears,
  mergeRanges,
} from './dateRange';

function buildMarchRange(startDay: number, endDay: number) {
  return { startDate: buildDate(2026, 3, startDay), endDate: buildDate(2026, 3, endDay) };
}

test('counts both ends of a range', () => {
  expect(countDays(buildMarchRange(3, 7))).toBe(5);
});

test.each([
  ['2026-03-02', false],
  ['2026-03-03', true],
  ['2026-03-07', true],
  ['2026-03-08', false],
])('March 3 to 7 contains %s: %s', (date, expected) => {
  expect(containsDate(buildMarchRange(3, 7), date)).toBe(expected);
});

test('ranges that share one date overlap', () => {
  expect(hasOverlap(buildMarchRange(3, 7), buildMarchRange(7, 9))).toBe(true);
});

test('adjacent ranges do not overlap', () => {
  expect(hasOverlap(buildMarchRange(3, 7), buildMarchRange(8, 9))).toBe(false);
});

test('clips ranges to the bounds and omits those outside', () => {
  const ranges = [buildMarchRange(1, 6), buildMarchRange(20, 22)];

  expect(clipRanges(ranges, buildMarchRange(5, 10))).toEqual([buildMarchRange(5, 6)]);
});

test('merges overlapping and nested ranges in date order', () => {
  const ranges = [
    buildMarchRange(20, 22),
    buildMarchRange(6, 9),
    buildMarchRange(3, 7),
    buildMarchRange(4, 5),
  ];

  expect(mergeRanges(ranges)).toEqual([buildMarchRange(3, 9), buildMarchRange(20, 22)]);
});

test('merging does not mutate its input', () => {
  const ranges = [buildMarchRange(6, 9), buildMarchRange(3, 7)];

  mergeRanges(ranges);

  expect(ranges).toEqual([buildMarchRange(6, 9), buildMarchRange(3, 7)]);
});

test('counts each date inside the bounds once', () => {
  const ranges = [buildMarchRange(3, 7), buildMarchRange(6, 12)];

  expect(countDistinctDays(ranges, buildMarchRange(1, 9))).toBe(7);
});

test('lists each date across a month boundary', () => {
  expect(listDates({ startDate: '2024-02-28', endDate: '2024-03-01' })).toEqual([
    '2024-02-28',
    '2024-02-29',
    '2024-03-01',
  ]);
});

test('lists each year once, newest first', () => {
  const ranges = [{ startDate: '2024-12-30', endDate: '2025-01-02' }];

  expect(listYears(ranges, [2027, 2025])).toEqual([2027, 2025, 2024]);
});
