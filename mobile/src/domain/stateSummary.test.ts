import { buildTravelLog, buildTripOfLength } from '../../test/builders';
import { summarizeState, summarizeStates } from './stateSummary';
import type { TravelLog } from './travelLog';

const TODAY = '2026-01-10';

function summarizeLog(logFields: Partial<TravelLog>) {
  return summarizeStates(buildTravelLog(logFields), 2026, TODAY);
}

test('orders states by most days and then by state code', () => {
  const trips = [
    buildTripOfLength('NY', 3),
    buildTripOfLength('TX', 9),
    buildTripOfLength('CA', 3),
  ];

  expect(summarizeLog({ trips }).map(({ state }) => state)).toEqual(['TX', 'CA', 'NY']);
});

test('includes the days after today in the count, as planned days', () => {
  const trips = [buildTripOfLength('NY', 14)];

  expect(summarizeLog({ trips })).toMatchObject([{ dayCount: 14, plannedDayCount: 4 }]);
});

test.each([
  [4, 'safe'],
  [5, 'approaching'],
  [9, 'approaching'],
  [10, 'reached'],
])('with a threshold of 10 and a margin of 5, %i days are %s', (dayCount, status) => {
  const trips = [buildTripOfLength('NY', dayCount)];

  const summaries = summarizeLog({ trips, thresholds: { NY: 10 }, warnMarginDays: 5 });

  expect(summaries).toMatchObject([{ thresholdDays: 10, status }]);
});

test('marks the home state and keeps its status', () => {
  const summaries = summarizeLog({ trips: [buildTripOfLength('FL', 183)], homeState: 'FL' });

  expect(summaries).toMatchObject([{ isHomeState: true, status: 'reached' }]);
});

test('omits a state whose trips are all in another year', () => {
  expect(summarizeLog({ trips: [buildTripOfLength('NY', 5, '2025-06-01')] })).toEqual([]);
});

test('summarizes a single state that has no trip', () => {
  const travelLog = buildTravelLog({ trips: [buildTripOfLength('FL', 200)] });

  expect(summarizeState(travelLog, 'NY', 2026, TODAY)).toMatchObject({
    dayCount: 0,
    status: 'safe',
  });
});
