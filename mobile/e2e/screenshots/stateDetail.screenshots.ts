import { buildTripOfLength } from '../../test/builders';
import {
  createConsultant,
  createTraveler,
  getStateRow,
  openAppInSeptember,
  seedDetectedStay,
  seedThresholds,
  seedTrips,
  selectYear,
  test,
} from '../support';
import { captureState } from './captureState';

const SCENARIOS = [
  { name: 'approaching', stateName: 'New York', year: 2026, expectedText: 'Could be reached on' },
  { name: 'home', stateName: 'Florida', year: 2026, expectedText: 'No state tax on wages' },
  { name: 'reached', stateName: 'New York', year: 2025, expectedText: 'That was day 183' },
  { name: 'past-year', stateName: 'Florida', year: 2025, expectedText: 'Not reached in 2025' },
];

for (const { name, stateName, year, expectedText } of SCENARIOS) {
  test(name, async ({ page }) => {
    await openAppInSeptember(page, await createConsultant());
    await selectYear(page, year);
    await getStateRow(page, stateName).click();
    await page.getByText(expectedText).waitFor();

    await captureState(page, `state-detail-${name}`);
  });
}

test('out of reach, with the rule', async ({ page }) => {
  await openAppInSeptember(page, await createConsultant());
  await getStateRow(page, 'California').click();
  await page.getByText('not tax advice').scrollIntoViewIfNeeded();

  await captureState(page, 'state-detail-out-of-reach');
});

test('reached by planned days', async ({ page }) => {
  const consultant = await createConsultant();
  await seedThresholds(consultant, { NY: 150 });
  await openAppInSeptember(page, consultant);
  await getStateRow(page, 'New York').click();
  await page.getByText('Will be reached on').waitFor();

  await captureState(page, 'state-detail-planned');
});

test('safe with both warnings and the longest name', async ({ page }) => {
  const traveler = await createTraveler();
  await seedTrips(traveler, [{ ...buildTripOfLength('DC', 120), incomeCents: 123_456_789 }]);
  await seedDetectedStay(traveler, buildTripOfLength('DC', 40, '2026-08-16'));
  await openAppInSeptember(page, traveler);
  await getStateRow(page, 'District of Columbia').click();
  await page.getByText('Detected days to review').waitFor();

  await captureState(page, 'state-detail-warnings');
});
