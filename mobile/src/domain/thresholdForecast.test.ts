import { forecastThreshold } from './thresholdForecast';

const TEN_DAYS = [{ startDate: '2026-03-01', endDate: '2026-03-10' }];

test.each([
  [
    'is reached on the threshold date itself',
    10,
    '2026-03-10',
    { type: 'reached', date: '2026-03-10' },
  ],
  [
    'is planned until the threshold date',
    10,
    '2026-03-09',
    { type: 'planned', date: '2026-03-10' },
  ],
  [
    'can add today when it is not counted yet',
    11,
    '2026-04-01',
    { type: 'possible', date: '2026-04-01' },
  ],
  ['does not count today twice', 11, '2026-03-10', { type: 'possible', date: '2026-03-11' }],
  ['starts a future year on January 1', 11, '2025-11-01', { type: 'possible', date: '2026-01-11' }],
  ['is possible on December 31', 12, '2026-12-30', { type: 'possible', date: '2026-12-31' }],
  ['is unreachable when one day too few remains', 12, '2026-12-31', { type: 'unreachable' }],
  ['has no date once the year has ended', 12, '2027-01-01', { type: 'yearEnded' }],
])('%s', (_name, thresholdDays, today, expected) => {
  expect(forecastThreshold(TEN_DAYS, thresholdDays, 2026, today)).toMatchObject(expected);
});
