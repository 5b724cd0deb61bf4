import fc from 'fast-check';
import { addDays } from './calendarDate';
import { containsDate, listDates } from './dateRange';
import { findDetectedStays } from './detectedStays';
import { getLocationDayKey, type LocationDay } from './locationDay';
import type { StateCode } from './states';

function buildDays(state: StateCode, startDate: string, endDate = startDate): LocationDay[] {
  return listDates({ startDate, endDate }).map(date => ({
    id: date,
    date,
    state,
    confirmed: false,
  }));
}

test('joins consecutive days in a state, also across New Year, latest stay first', () => {
  const days = [
    ...buildDays('NY', '2026-01-04'),
    ...buildDays('NY', '2025-12-30', '2026-01-02').reverse(),
    ...buildDays('NJ', '2026-01-02', '2026-01-03'),
  ];

  expect(findDetectedStays(days, [])).toEqual([
    { state: 'NY', startDate: '2026-01-04', endDate: '2026-01-04' },
    { state: 'NJ', startDate: '2026-01-02', endDate: '2026-01-03' },
    { state: 'NY', startDate: '2025-12-30', endDate: '2026-01-02' },
  ]);
});

test('omits the days that a trip in the same state covers', () => {
  const days = buildDays('NY', '2026-03-01', '2026-03-09');

  const stays = findDetectedStays(days, [
    { state: 'NY', startDate: '2026-03-03', endDate: '2026-03-07' },
    { state: 'NJ', startDate: '2026-03-01', endDate: '2026-03-09' },
  ]);

  expect(stays).toEqual([
    { state: 'NY', startDate: '2026-03-08', endDate: '2026-03-09' },
    { state: 'NY', startDate: '2026-03-01', endDate: '2026-03-02' },
  ]);
});

test('splits a stay that is too long for one trip', () => {
  expect(findDetectedStays(buildDays('FL', '2025-01-01', '2026-01-05'), [])).toEqual([
    { state: 'FL', startDate: '2026-01-02', endDate: '2026-01-05' },
    { state: 'FL', startDate: '2025-01-01', endDate: '2026-01-01' },
  ]);
});

test('offers each unconfirmed, uncovered day exactly once', () => {
  const stateArbitrary = fc.constantFrom<StateCode>('NY', 'NJ');
  const dateArbitrary = fc.nat(30).map(offset => addDays('2025-12-15', offset));
  const daysArbitrary = fc.uniqueArray(
    fc.record({
      id: fc.string(),
      state: stateArbitrary,
      date: dateArbitrary,
      confirmed: fc.boolean(),
    }),
    { selector: getLocationDayKey, maxLength: 40, size: 'max' },
  );
  const tripArbitrary = fc
    .tuple(stateArbitrary, dateArbitrary, fc.nat(6))
    .map(([state, startDate, dayOffset]) => ({
      state,
      startDate,
      endDate: addDays(startDate, dayOffset),
    }));

  fc.assert(
    fc.property(daysArbitrary, fc.array(tripArbitrary), (days, trips) => {
      const expectedKeys = days
        .filter(day => !day.confirmed)
        .filter(
          day => !trips.some(trip => trip.state === day.state && containsDate(trip, day.date)),
        )
        .map(getLocationDayKey);

      const offeredKeys = findDetectedStays(days, trips).flatMap(stay =>
        listDates(stay).map(date => getLocationDayKey({ date, state: stay.state })),
      );

      expect(offeredKeys.sort()).toEqual(expectedKeys.sort());
    }),
  );
});
