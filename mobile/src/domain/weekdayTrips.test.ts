import { buildTripFields } from '../../test/builders';
import { buildWeekdayTrips, canSkipWeekends, splitAtWeekends } from './weekdayTrips';

const FRIDAY_TO_SECOND_MONDAY = { startDate: '2026-08-07', endDate: '2026-08-17' };

test('keeps the partial weeks at both ends of a range', () => {
  expect(splitAtWeekends(FRIDAY_TO_SECOND_MONDAY)).toEqual([
    { startDate: '2026-08-07', endDate: '2026-08-07' },
    { startDate: '2026-08-10', endDate: '2026-08-14' },
    { startDate: '2026-08-17', endDate: '2026-08-17' },
  ]);
});

test('omits the weekends at both ends of a range', () => {
  expect(splitAtWeekends({ startDate: '2026-08-01', endDate: '2026-08-09' })).toEqual([
    { startDate: '2026-08-03', endDate: '2026-08-07' },
  ]);
});

test.each([
  [10_000, [1428, 7143, 1429]],
  [null, [null, null, null]],
])('divides an income of %p cents into %j', (incomeCents, expectedCents) => {
  const trips = buildWeekdayTrips(buildTripFields({ ...FRIDAY_TO_SECOND_MONDAY, incomeCents }));

  expect(trips.map(trip => trip.incomeCents)).toEqual(expectedCents);
});

test.each([
  ['2026-08-07', false],
  ['2026-08-08', true],
])('canSkipWeekends from 2026-08-01 to %s is %s', (endDate, expected) => {
  expect(canSkipWeekends({ startDate: '2026-08-01', endDate })).toBe(expected);
});
