import { buildTrip } from '../../test/builders';
import { buildHistoryRows, filterTrips, listRecentStates } from './tripHistory';

const NEW_YEAR_TRIP = buildTrip({ state: 'FL', startDate: '2025-12-28', endDate: '2026-01-04' });
const EARLY_MARCH_TRIP = buildTrip({ state: 'NY', startDate: '2026-03-03', endDate: '2026-03-07' });
const LATE_MARCH_TRIP = buildTrip({ state: 'FL', startDate: '2026-03-28', endDate: '2026-04-02' });
const TRIPS = [EARLY_MARCH_TRIP, NEW_YEAR_TRIP, LATE_MARCH_TRIP];

test('groups trips by start month, newest first', () => {
  expect(buildHistoryRows(TRIPS, { year: 2026, state: null })).toEqual([
    { type: 'month', label: 'March' },
    { type: 'trip', trip: LATE_MARCH_TRIP, isFirst: true, isLast: false },
    { type: 'trip', trip: EARLY_MARCH_TRIP, isFirst: false, isLast: true },
    { type: 'month', label: 'December 2025' },
    { type: 'trip', trip: NEW_YEAR_TRIP, isFirst: true, isLast: true },
  ]);
});

test('names the year of each month when all years are listed', () => {
  expect(buildHistoryRows(TRIPS, { year: null, state: null })[0]).toEqual({
    type: 'month',
    label: 'March 2026',
  });
});

test.each([2025, 2026])('a trip that crosses New Year matches %i', year => {
  expect(filterTrips(TRIPS, { year, state: null })).toContain(NEW_YEAR_TRIP);
});

test('filters by state', () => {
  expect(filterTrips(TRIPS, { year: null, state: 'NY' })).toEqual([EARLY_MARCH_TRIP]);
});

test('lists each visited state once, most recent first', () => {
  expect(listRecentStates(TRIPS)).toEqual(['FL', 'NY']);
});
