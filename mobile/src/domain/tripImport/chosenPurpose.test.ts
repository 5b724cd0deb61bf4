import { buildTravelLog, buildTrip, buildTripFields } from '../../../test/builders';
import { planImportWithPurpose } from './chosenPurpose';

function buildParsedFile({ hasPurposeColumn }: { hasPurposeColumn: boolean }) {
  return { trips: [buildTripFields({ purpose: 'personal' })], abroadPeriods: [], hasPurposeColumn };
}

test('gives the chosen purpose to the trips of a file with no purpose column', () => {
  const parsed = buildParsedFile({ hasPurposeColumn: false });

  const plan = planImportWithPurpose(parsed, buildTravelLog(), 'mixed');

  expect(plan.tripsToAdd).toMatchObject([{ purpose: 'mixed' }]);
});

test('skips a trip that an earlier import saved with another chosen purpose', () => {
  const parsed = buildParsedFile({ hasPurposeColumn: false });
  const travelLog = buildTravelLog({ trips: [buildTrip({ purpose: 'business' })] });

  const plan = planImportWithPurpose(parsed, travelLog, 'personal');

  expect(plan.tripsToAdd).toEqual([]);
});

test("keeps the purposes in a file's own column", () => {
  const parsed = buildParsedFile({ hasPurposeColumn: true });

  const plan = planImportWithPurpose(parsed, buildTravelLog(), 'mixed');

  expect(plan.tripsToAdd).toMatchObject([{ purpose: 'personal' }]);
});
