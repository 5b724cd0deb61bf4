import { buildTravelLog, buildTrip, buildTripFields } from '../../../test/builders';
import { planImport } from './planImport';

test('skips a saved trip whatever its source', () => {
  const travelLog = buildTravelLog({ trips: [buildTrip({ source: 'location' })] });

  const plan = planImport({ trips: [buildTripFields()], abroadPeriods: [] }, travelLog);

  expect(plan).toMatchObject({ tripsToAdd: [], duplicateTrips: [buildTripFields()] });
});

test('adds a trip that differs from a saved one only in its notes', () => {
  const trips = [buildTripFields({ notes: 'Audit' })];

  const plan = planImport({ trips, abroadPeriods: [] }, buildTravelLog({ trips: [buildTrip()] }));

  expect(plan.tripsToAdd).toEqual(trips);
});

test('adds the second of two identical rows when one is saved', () => {
  const parsed = { trips: [buildTripFields(), buildTripFields()], abroadPeriods: [] };

  const plan = planImport(parsed, buildTravelLog({ trips: [buildTrip()] }));

  expect(plan.tripsToAdd).toHaveLength(1);
});

test('skips days abroad only when all of them are saved', () => {
  const savedPeriod = { id: 'saved', startDate: '2026-02-01', endDate: '2026-02-10' };
  const coveredPeriod = { startDate: '2026-02-02', endDate: '2026-02-10' };
  const longerPeriod = { startDate: '2026-02-09', endDate: '2026-02-11' };

  const plan = planImport(
    { trips: [], abroadPeriods: [coveredPeriod, longerPeriod] },
    buildTravelLog({ abroadPeriods: [savedPeriod] }),
  );

  expect(plan).toMatchObject({
    abroadPeriodsToAdd: [longerPeriod],
    duplicateAbroadPeriods: [coveredPeriod],
  });
});

test('counts the days of each year afterwards, with overlaps counted once', () => {
  const travelLog = buildTravelLog({
    trips: [buildTrip({ startDate: '2026-01-03', endDate: '2026-01-10' })],
    thresholds: { NY: 10 },
    warnMarginDays: 5,
  });
  const trips = [buildTripFields({ startDate: '2025-12-29', endDate: '2026-01-04' })];

  const { dayCounts } = planImport({ trips, abroadPeriods: [] }, travelLog);

  expect(dayCounts).toMatchObject([
    { year: 2026, state: 'NY', dayCount: 10, addedDayCount: 2, status: 'reached' },
    { year: 2025, state: 'NY', dayCount: 3, addedDayCount: 3, status: 'safe' },
  ]);
});
