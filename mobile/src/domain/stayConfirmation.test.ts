import { planStayConfirmation } from './stayConfirmation';
import type { Stay } from './trip';

function buildStay(startDate: string, endDate = startDate): Stay {
  return { state: 'NY', startDate, endDate };
}

const TRIP = buildStay('2026-03-03', '2026-03-07');

test.each([
  ['after', [buildStay('2026-03-08', '2026-03-09')], '2026-03-03', '2026-03-09'],
  ['before', [buildStay('2026-03-02')], '2026-03-02', '2026-03-07'],
  ['around', [buildStay('2026-03-08'), buildStay('2026-03-02')], '2026-03-02', '2026-03-08'],
])('extends a trip once with the stays %s it', (_side, stays, startDate, endDate) => {
  expect(planStayConfirmation(stays, [TRIP])).toEqual({
    extensions: [{ trip: TRIP, range: { startDate, endDate }, stays }],
    newStays: [],
  });
});

test.each<[string, Stay]>([
  ['after a gap', buildStay('2026-03-09')],
  ['in another state', { ...buildStay('2026-03-08'), state: 'NJ' }],
])('makes a new trip of a stay %s', (_reason, stay) => {
  expect(planStayConfirmation([stay], [TRIP])).toEqual({ extensions: [], newStays: [stay] });
});

test('extends the earlier trip with a stay between two', () => {
  const { extensions } = planStayConfirmation(
    [buildStay('2026-03-08')],
    [buildStay('2026-03-09'), TRIP],
  );

  expect(extensions).toMatchObject([{ trip: TRIP }]);
});

test('extends a trip to 366 days and no further', () => {
  const stays = [buildStay('2026-01-01'), buildStay('2024-12-31')];

  const plan = planStayConfirmation(stays, [buildStay('2025-01-01', '2025-12-31')]);

  expect(plan).toMatchObject({
    extensions: [{ range: { startDate: '2025-01-01', endDate: '2026-01-01' } }],
    newStays: [stays[1]],
  });
});
