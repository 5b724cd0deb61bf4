import { findUnloggedRanges } from './unloggedDays';

test('includes today in the last gap', () => {
  const loggedRanges = [{ startDate: '2026-01-03', endDate: '2026-01-05' }];

  expect(findUnloggedRanges(loggedRanges, 2026, '2026-01-10')).toEqual([
    { startDate: '2026-01-01', endDate: '2026-01-02' },
    { startDate: '2026-01-06', endDate: '2026-01-10' },
  ]);
});

test('finds no gap between adjacent ranges', () => {
  const loggedRanges = [
    { startDate: '2026-01-06', endDate: '2026-02-01' },
    { startDate: '2025-12-20', endDate: '2026-01-05' },
  ];

  expect(findUnloggedRanges(loggedRanges, 2026, '2026-01-10')).toEqual([]);
});

test('ends the last gap of a past year on December 31', () => {
  expect(findUnloggedRanges([], 2025, '2026-06-01')).toEqual([
    { startDate: '2025-01-01', endDate: '2025-12-31' },
  ]);
});

test('finds no gap in a future year', () => {
  expect(findUnloggedRanges([], 2027, '2026-06-01')).toEqual([]);
});
