import { buildTravelLog, buildTripOfLength } from '../../test/builders';
import { buildHeadline, describeForecast, describeRemainingDays } from './progressText';
import { getStateProgress } from './stateProgress';
import type { StateCode } from './states';

function buildProgress(dayCount: number, today: string, homeState: StateCode | null = null) {
  const travelLog = buildTravelLog({ trips: [buildTripOfLength('NY', dayCount)], homeState });
  return getStateProgress({ travelLog, year: 2026, today }, 'NY');
}

test.each([
  [182, '2026-09-24', '1 day to threshold'],
  [183, '2026-09-24', 'At threshold'],
  [188, '2026-09-24', '5 days over'],
  [158, '2027-01-01', '25 days under'],
])('describes %i days on %s as "%s"', (dayCount, today, expected) => {
  expect(describeRemainingDays(buildProgress(dayCount, today))).toBe(expected);
});

test.each([
  [111, '2026-09-24', '72 days to milestone'],
  [190, '2026-03-01', 'Milestone on Jul 2'],
  [190, '2026-09-24', 'Milestone met'],
])('describes %i home days on %s as "%s"', (dayCount, today, expected) => {
  expect(describeRemainingDays(buildProgress(dayCount, today, 'NY'))).toBe(expected);
});

test.each([
  [182, '2026-09-24', '1 more day in New York would reach your 183-day threshold'],
  [188, '2026-09-24', '188 days in New York reached your 183-day threshold on Jul 2'],
  [188, '2026-03-01', '188 days in New York set to reach your 183-day threshold on Jul 2'],
  [158, '2027-01-01', '25 more days in New York would have reached your 183-day threshold'],
])('builds the headline for %i days on %s', (dayCount, today, expected) => {
  const { figure, title, description } = buildHeadline(buildProgress(dayCount, today), 'your');

  expect(`${figure} ${title} ${description}`).toBe(expected);
});

test.each([
  [188, '2026-09-24', 'Reached on Jul 2'],
  [188, '2026-03-01', 'Will be reached on Jul 2'],
  [158, '2026-09-24', 'Could be reached on Oct 18'],
  [16, '2026-09-24', 'Out of reach this year'],
  [158, '2027-01-01', 'Not reached in 2026'],
])('titles the forecast for %i days on %s "%s"', (dayCount, today, expected) => {
  expect(describeForecast(buildProgress(dayCount, today), 2026, today).title).toBe(expected);
});
