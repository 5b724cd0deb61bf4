import { buildTravelLog, buildTripOfLength } from '../../test/builders';
import type { TravelLog } from './travelLog';
import type { Stay } from './trip';
import { summarizeYear } from './yearSummary';

function summarizeLog(logFields: Partial<TravelLog>, detectedStays?: Stay[]) {
  const travelLog = buildTravelLog(logFields);
  return summarizeYear({ travelLog, year: 2026, today: '2026-09-24', detectedStays });
}

test('lists the highest status first, and then the most days', () => {
  const trips = [
    buildTripOfLength('CA', 20),
    buildTripOfLength('NY', 100),
    buildTripOfLength('TX', 6),
  ];

  const { states } = summarizeLog({ trips, thresholds: { TX: 30 } });

  expect(states.map(({ state }) => state)).toEqual(['TX', 'NY', 'CA']);
});

describe('closestState', () => {
  const trips = [
    buildTripOfLength('FL', 190),
    buildTripOfLength('NY', 100),
    buildTripOfLength('CA', 20),
  ];

  test('is a state that has reached its threshold, when there is one', () => {
    expect(summarizeLog({ trips }).closestState?.state).toBe('FL');
  });

  test('leaves out the home state', () => {
    expect(summarizeLog({ trips, homeState: 'FL' }).closestState?.state).toBe('NY');
  });

  test('has the fewest remaining days, not the most days', () => {
    const summary = summarizeLog({ trips, homeState: 'FL', thresholds: { CA: 60 } });

    expect(summary.closestState?.state).toBe('CA');
  });

  test('is absent when only the home state has days', () => {
    const summary = summarizeLog({ trips: [buildTripOfLength('FL', 190)], homeState: 'FL' });

    expect(summary.closestState).toBeUndefined();
  });

  test('is the Safe state whose detected days would raise its status', () => {
    const summary = summarizeLog({ trips, homeState: 'FL' }, [buildTripOfLength('NJ', 200)]);

    expect(summary.closestState?.state).toBe('NJ');
  });

  test('stays a Reached state when a Safe one has more detected days', () => {
    const summary = summarizeLog({ trips }, [buildTripOfLength('NJ', 200)]);

    expect(summary.closestState?.state).toBe('FL');
  });
});

describe('a state with only detected days', () => {
  test('is listed with no counted day when they would raise its status', () => {
    const { states } = summarizeLog({}, [buildTripOfLength('NY', 190)]);

    expect(states).toMatchObject([
      {
        state: 'NY',
        dayCount: 0,
        status: 'safe',
        detectedIncrease: { addedDayCount: 190, status: 'reached' },
      },
    ]);
  });

  test('is not listed when it would stay Safe', () => {
    expect(summarizeLog({}, [buildTripOfLength('NY', 152)]).states).toEqual([]);
  });

  test('is not listed for the detected days of another year', () => {
    expect(summarizeLog({}, [buildTripOfLength('NY', 190, '2025-01-01')]).states).toEqual([]);
  });
});
