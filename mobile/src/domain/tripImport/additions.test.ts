import { buildTripFields } from '../../../test/builders';
import { describeAdditions, findTripLimitError } from './additions';

const OVERLAPPING_PERIODS = [
  { startDate: '2026-02-01', endDate: '2026-02-04' },
  { startDate: '2026-02-04', endDate: '2026-02-06' },
];

test.each([
  ['1 trip', [buildTripFields()], []],
  ['6 days abroad', [], OVERLAPPING_PERIODS],
  ['1 trip and 6 days abroad', [buildTripFields()], OVERLAPPING_PERIODS],
])('describes %s', (expectedText, tripsToAdd, abroadPeriodsToAdd) => {
  expect(describeAdditions({ tripsToAdd, abroadPeriodsToAdd })).toBe(expectedText);
});

test('allows an import that reaches the trip limit exactly', () => {
  expect(findTripLimitError(19_990, 10)).toBeUndefined();
});

test('names the remaining capacity when an import exceeds the trip limit', () => {
  expect(findTripLimitError(19_990, 11)).toContain('room for 10 more');
});
