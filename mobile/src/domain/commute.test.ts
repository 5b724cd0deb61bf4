import { buildTravelLog, buildTrip } from '../../test/builders';
import { findCommute } from './commute';
import { listGaps } from './gaps';
import type { StateCode } from './states';
import type { Stay } from './trip';

const TODAY = '2026-01-21';
const WORK_WEEKS: Stay[] = [
  { state: 'NY', startDate: '2026-01-05', endDate: '2026-01-09' },
  { state: 'NY', startDate: '2026-01-12', endDate: '2026-01-16' },
  { state: 'NY', startDate: '2026-01-19', endDate: '2026-01-23' },
];

function findCommuteInStays(stays: Stay[], homeState: StateCode = 'NJ') {
  const travelLog = buildTravelLog({ trips: stays.map(stay => buildTrip(stay)), homeState });
  return findCommute(travelLog, listGaps(travelLog, [], 2026, TODAY), 2026, TODAY);
}

test('joins the gaps and the workdays into one range that ends today', () => {
  expect(findCommuteInStays(WORK_WEEKS)).toEqual({
    state: 'NY',
    homeRanges: [{ startDate: '2026-01-01', endDate: TODAY }],
  });
});

test.each<StateCode>(['VT', 'NJ'])('omits the dates that are logged only in %s', state => {
  const stays = [...WORK_WEEKS, { state, startDate: '2026-01-02', endDate: '2026-01-03' }];

  expect(findCommuteInStays(stays)?.homeRanges).toEqual([
    { startDate: '2026-01-01', endDate: '2026-01-01' },
    { startDate: '2026-01-04', endDate: TODAY },
  ]);
});

test('omits a workday that the home state already has', () => {
  const homeStay: Stay = { state: 'NJ', startDate: TODAY, endDate: TODAY };

  expect(findCommuteInStays([...WORK_WEEKS, homeStay])?.homeRanges).toEqual([
    { startDate: '2026-01-01', endDate: '2026-01-20' },
  ]);
});

test('finds no commute in two trips to one state', () => {
  expect(findCommuteInStays(WORK_WEEKS.slice(0, 2))).toBeUndefined();
});

test('finds no commute to the home state', () => {
  expect(findCommuteInStays(WORK_WEEKS, 'NY')).toBeUndefined();
});
