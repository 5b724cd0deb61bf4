import { buildTravelLog, buildTripOfLength } from '../../test/builders';
import { getStateBreakdown } from './stateBreakdown';

const QUERY = {
  travelLog: buildTravelLog({
    trips: [
      buildTripOfLength('NY', 5, '2025-06-01'),
      buildTripOfLength('FL', 1, '2026-01-01'),
      buildTripOfLength('NY', 2, '2026-01-04'),
    ],
    abroadPeriods: [{ id: 'abroad', startDate: '2026-01-02', endDate: '2026-01-02' }],
  }),
  year: 2026,
  today: '2026-01-04',
};

test.each([
  ['a date in another state', 'elsewhere', '2026-01-01'],
  ['a date abroad', 'elsewhere', '2026-01-02'],
  ['a gap', 'unlogged', '2026-01-03'],
  ['today in the state', 'inState', '2026-01-04'],
  ['tomorrow in the state', 'planned', '2026-01-05'],
  ['a later date with no trip', 'future', '2026-12-31'],
])('marks %s as %s on the heat map', (_name, type, date) => {
  expect(getStateBreakdown(QUERY, 'NY').heatMapCells).toContainEqual({ date, type });
});

test('counts only the trips of the state and year', () => {
  expect(getStateBreakdown(QUERY, 'NY').tripCount).toBe(1);
});
