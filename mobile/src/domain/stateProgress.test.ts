import { buildTravelLog, buildTripOfLength } from '../../test/builders';
import { getStateProgress, hasUnloggedDayRisk } from './stateProgress';
import type { Stay } from './trip';

function getNewYorkProgress(dayCount: number, detectedStays?: Stay[]) {
  const travelLog = buildTravelLog({ trips: [buildTripOfLength('NY', dayCount)] });
  return getStateProgress({ travelLog, year: 2026, today: '2026-09-24', detectedStays }, 'NY');
}

describe('detectedIncrease', () => {
  test('adds only the detected days that no trip in the state covers', () => {
    const progress = getNewYorkProgress(150, [buildTripOfLength('NY', 153)]);

    expect(progress.detectedIncrease).toEqual({ addedDayCount: 3, status: 'approaching' });
  });

  test('is null when the status would not rise', () => {
    expect(getNewYorkProgress(160, [buildTripOfLength('NY', 182)]).detectedIncrease).toBeNull();
  });

  test('ignores days detected in another state', () => {
    expect(getNewYorkProgress(150, [buildTripOfLength('NJ', 200)]).detectedIncrease).toBeNull();
  });
});

describe('hasUnloggedDayRisk', () => {
  test.each([
    [62, false],
    [63, true],
  ])('with 63 days remaining and %i not logged is %s', (unloggedDayCount, expected) => {
    expect(hasUnloggedDayRisk(getNewYorkProgress(120), unloggedDayCount)).toBe(expected);
  });

  test('is false once the threshold is reached', () => {
    expect(hasUnloggedDayRisk(getNewYorkProgress(183), 80)).toBe(false);
  });

  test('is false for the home state', () => {
    expect(hasUnloggedDayRisk({ ...getNewYorkProgress(120), isHomeState: true }, 90)).toBe(false);
  });
});
