import { buildTravelLog, buildTrip } from '../../test/builders';
import { listFillSuggestions } from './gapFill';
import { describeAdjacentStates, type Gap, listGaps } from './gaps';

const TODAY = '2026-01-20';

function buildGap(overrides: Partial<Gap>): Gap {
  return {
    startDate: '2026-01-05',
    endDate: '2026-01-09',
    statesBefore: [],
    statesAfter: [],
    ...overrides,
  };
}

test('takes the state before January 1 from the previous year', () => {
  const trips = [buildTrip({ state: 'FL', startDate: '2025-12-20', endDate: '2025-12-31' })];

  const gaps = listGaps(buildTravelLog({ trips }), [], 2026, TODAY);

  expect(gaps).toEqual([
    { startDate: '2026-01-01', endDate: TODAY, statesBefore: ['FL'], statesAfter: [] },
  ]);
});

test('lists first the state nearest to the gap when an adjacent date has two', () => {
  const trips = [
    buildTrip({ state: 'NY', startDate: '2026-01-01', endDate: '2026-01-04' }),
    buildTrip({ state: 'FL', startDate: '2026-01-04', endDate: '2026-01-04' }),
  ];

  const [gap] = listGaps(buildTravelLog({ trips }), [], 2026, TODAY);

  expect(gap.statesBefore).toEqual(['FL', 'NY']);
});

test('has no state before a gap that follows days abroad', () => {
  const travelLog = buildTravelLog({
    trips: [buildTrip({ startDate: '2026-01-01', endDate: '2026-01-04' })],
    abroadPeriods: [{ id: 'abroad', startDate: '2026-01-05', endDate: '2026-01-09' }],
  });

  const [gap] = listGaps(travelLog, [], 2026, TODAY);

  expect(gap.statesBefore).toEqual([]);
});

test.each<[Partial<Gap>, string | undefined]>([
  [{ statesBefore: ['NY'], statesAfter: ['CA'] }, 'Between New York and California'],
  [{ statesBefore: ['NY'], statesAfter: ['NY'] }, 'Between New York trips'],
  [{ statesBefore: ['NY'] }, 'After New York'],
  [{ statesAfter: ['CA'] }, 'Before California'],
  [{}, undefined],
])('describes the adjacent states %j as %s', (adjacentStates, expectedText) => {
  expect(describeAdjacentStates(buildGap(adjacentStates))).toBe(expectedText);
});

test('suggests the state before, the state after and the home state, in that order', () => {
  const gap = buildGap({ statesBefore: ['NY'], statesAfter: ['CA'] });

  expect(listFillSuggestions(gap, 'FL').map(({ state }) => state)).toEqual(['NY', 'CA', 'FL']);
});

test('suggests a state once, with each of its reasons', () => {
  const gap = buildGap({ statesBefore: ['FL'], statesAfter: ['FL'] });

  expect(listFillSuggestions(gap, 'FL')).toEqual([
    { state: 'FL', reasons: ['before', 'after', 'home'] },
  ]);
});
