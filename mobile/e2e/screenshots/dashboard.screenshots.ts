import { addDays } from '../../src/domain/calendarDate';
import { STATE_CODES } from '../../src/domain/states';
import { buildTripOfLength } from '../../test/builders';
import {
  addTrip,
  createConsultant,
  createTraveler,
  getStateRow,
  getThresholdCard,
  openAppInSeptember,
  openTab,
  rejectNextTrip,
  seedAbroadPeriod,
  seedDetectedStay,
  seedSettings,
  seedThresholds,
  seedTrips,
  selectYear,
  test,
  TRIP_PULL_URL,
  updateDevice,
} from '../support';
import { captureState } from './captureState';

test('first sync', async ({ page }) => {
  await page.route(TRIP_PULL_URL, () => {});
  await openAppInSeptember(page, await createTraveler());
  await page.getByRole('progressbar', { name: 'Loading your trips' }).waitFor();

  await captureState(page, 'dashboard-first-sync');
});

test('first sync failed', async ({ page }) => {
  await page.route(TRIP_PULL_URL, route => route.abort());
  await openAppInSeptember(page, await createTraveler());
  await page.getByText("Couldn't load your trips").waitFor();

  await captureState(page, 'dashboard-first-sync-failed');
});

test('a trip saved before the first sync', async ({ page }) => {
  await page.route(TRIP_PULL_URL, route => route.abort());
  await openAppInSeptember(page, await createTraveler());
  await addTrip(page, buildTripOfLength('MA', 5, '2026-09-14'));
  await openTab(page, 'Dashboard');
  await page.getByText('Counts may be too low').waitFor();

  await captureState(page, 'dashboard-incomplete');
  await getThresholdCard(page).click();
  await captureState(page, 'state-detail-incomplete');
});

test('no trips yet', async ({ page }) => {
  await openAppInSeptember(page, await createTraveler());
  await page.getByText('No trips yet').waitFor();

  await captureState(page, 'dashboard-empty');
});

test('no trips in the year', async ({ page }) => {
  const traveler = await createTraveler();
  await seedTrips(traveler, [buildTripOfLength('NY', 5, '2025-03-03')]);
  await openAppInSeptember(page, traveler);
  await page.getByText('No trips in 2026').waitFor();

  await captureState(page, 'dashboard-empty-year');
});

test('safe with many days not logged', async ({ page }) => {
  const traveler = await createTraveler();
  await seedTrips(traveler, [
    buildTripOfLength('NY', 120),
    buildTripOfLength('NJ', 57, '2026-05-01'),
  ]);
  await openAppInSeptember(page, traveler);
  await getThresholdCard(page).waitFor();

  await captureState(page, 'dashboard-safe');
});

test('only the home state', async ({ page }) => {
  const traveler = await createTraveler();
  await seedTrips(traveler, [buildTripOfLength('FL', 267)]);
  await seedSettings(traveler, { homeState: 'FL' });
  await openAppInSeptember(page, traveler);
  await getThresholdCard(page).waitFor();

  await captureState(page, 'dashboard-home-only');
});

test('20 states', async ({ page }) => {
  const traveler = await createTraveler();
  await seedTrips(
    traveler,
    STATE_CODES.slice(2, 22).map((state, index) =>
      buildTripOfLength(state, 12 - (index % 7), addDays('2026-01-01', index * 14)),
    ),
  );
  await seedThresholds(traveler, { DC: 30 });
  await seedAbroadPeriod(traveler, { startDate: '2026-11-02', endDate: '2026-11-15' });
  await openAppInSeptember(page, traveler);
  await getThresholdCard(page).waitFor();

  await captureState(page, 'dashboard-20-states');
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 5000);
  await captureState(page, 'dashboard-map');
});

test('only detected days', async ({ page }) => {
  const traveler = await createTraveler();
  await seedDetectedStay(traveler, buildTripOfLength('NY', 190, '2026-03-19'));
  await openAppInSeptember(page, traveler);
  await getStateRow(page, 'New York').waitFor();

  await captureState(page, 'dashboard-detected-only');
});

test('approaching with a detected day', async ({ page }) => {
  const consultant = await createConsultant();
  await seedDetectedStay(consultant, buildTripOfLength('CO', 1, '2026-09-24'));
  await openAppInSeptember(page, consultant);
  await getThresholdCard(page).waitFor();

  await captureState(page, 'dashboard-approaching');
});

test.describe('a consultant', () => {
  test.beforeEach(async ({ page }) => {
    await openAppInSeptember(page, await createConsultant());
    await getThresholdCard(page).waitFor();
  });

  test('reached', async ({ page }) => {
    await selectYear(page, 2025);
    await page.getByText('5 days over').waitFor();

    await captureState(page, 'dashboard-reached');
  });

  test('failed changes', async ({ page }) => {
    await updateDevice(page, { notificationAnswer: 'denied' });
    await rejectNextTrip(page);
    await addTrip(page, buildTripOfLength('CO', 3, '2026-09-22'));
    await openTab(page, 'Dashboard');
    await page.getByRole('button', { name: 'Review failed changes' }).waitFor();

    await captureState(page, 'dashboard-failed-changes');
  });

  test('offline', async ({ page }) => {
    await updateDevice(page, { isOnline: false });
    await page.getByText(/offline/i).waitFor();

    await captureState(page, 'dashboard-offline');
  });
});
