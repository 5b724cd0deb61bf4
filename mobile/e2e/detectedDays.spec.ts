import type { Page } from '@playwright/test';
import type { Stay, Trip } from '../src/domain/trip';
import {
  createTraveler,
  expect,
  getButton,
  getDetectedDaysBanner,
  getHeading,
  getStateRow,
  listServerTrips,
  openApp,
  openTab,
  pickDate,
  restartApp,
  saveTrip,
  seedDetectedStay,
  seedTrips,
  test,
} from './support';

const COLORADO_STAY: Stay = { state: 'CO', startDate: '2025-03-08', endDate: '2025-03-10' };
const UTAH_STAY: Stay = { state: 'UT', startDate: '2025-02-10', endDate: '2025-02-11' };
const TEXAS_STAY: Stay = { state: 'TX', startDate: '2025-02-01', endDate: '2025-02-01' };
const ADJACENT_TRIP: Partial<Trip> = {
  state: 'CO',
  startDate: '2025-03-03',
  endDate: '2025-03-07',
  city: 'Denver',
};

async function openWithDetectedStays(page: Page, stays: Stay[], trip?: Partial<Trip>) {
  const account = await createTraveler();
  for (const stay of stays) {
    await seedDetectedStay(account, stay);
  }
  if (trip) {
    await seedTrips(account, [trip]);
  }
  await page.clock.setSystemTime('2025-03-12T16:00:00Z');
  await openApp(page, account);
  return account;
}

test('keeps offering the dates that the saved trip does not cover', async ({ page }) => {
  await openWithDetectedStays(page, [COLORADO_STAY]);

  await getButton(page, 'Add as trip').click();
  await getButton(page, /^End date:/).click();
  await pickDate(page, '2025-03-08');
  await saveTrip(page);
  await openTab(page, 'Dashboard');

  await expect(getDetectedDaysBanner(page)).toContainText('Mar 9 – 10 not logged');
});

test('extends the trip beside a stay', async ({ page }) => {
  const account = await openWithDetectedStays(page, [COLORADO_STAY], ADJACENT_TRIP);

  await getButton(page, 'Add as trip').click();
  await getButton(page, 'Extend trip').click();

  await expect(getStateRow(page, 'Colorado')).toHaveAccessibleName(/, 8 of 183 days/);
  await expect
    .poll(() => listServerTrips(account))
    .toMatchObject([{ ...ADJACENT_TRIP, endDate: COLORADO_STAY.endDate }]);
});

test('adds a stay beside a trip as a separate trip', async ({ page }) => {
  const account = await openWithDetectedStays(page, [COLORADO_STAY], ADJACENT_TRIP);

  await getButton(page, 'Add as trip').click();
  await getButton(page, 'Add a separate trip').click();
  await saveTrip(page);

  await expect.poll(() => listServerTrips(account)).toMatchObject([ADJACENT_TRIP, COLORADO_STAY]);
});

test('keeps the days when a dismissal is canceled', async ({ page }) => {
  await openWithDetectedStays(page, [COLORADO_STAY]);

  await getButton(page, 'Dismiss').click();
  await getButton(page, 'Cancel').click();

  await expect(getDetectedDaysBanner(page)).toContainText('Mar 8 – 10 not logged');
});

test('dismisses only the stay on the banner, for good', async ({ page }) => {
  await openWithDetectedStays(page, [COLORADO_STAY, UTAH_STAY]);

  await getButton(page, 'Dismiss').click();
  await getButton(page, 'Dismiss 3 days').click();
  await page.getByText('3 days dismissed').waitFor();
  await restartApp(page);

  await expect(getDetectedDaysBanner(page)).toContainText('Utah');
  await expect(getStateRow(page, 'Colorado')).toBeHidden();
});

test('confirms the selected stays at once', async ({ page }) => {
  const stays = [COLORADO_STAY, UTAH_STAY, TEXAS_STAY];
  const account = await openWithDetectedStays(page, stays, ADJACENT_TRIP);
  await getButton(page, 'Review all 6 detected days').click();

  await page.getByRole('checkbox', { name: 'Texas' }).click();
  await getButton(page, 'Confirm 5 days').click();
  await page.getByRole('radio', { name: 'Personal' }).click();
  await getButton(page, 'Add to my trips').click();

  await expect
    .poll(() => listServerTrips(account))
    .toMatchObject([
      { ...UTAH_STAY, purpose: 'personal', source: 'location' },
      { ...ADJACENT_TRIP, endDate: COLORADO_STAY.endDate, purpose: 'business' },
    ]);
  await expect(page.getByRole('checkbox')).toHaveText([/Texas/]);
});

test('has nothing to review after every stay is dismissed', async ({ page }) => {
  await openWithDetectedStays(page, [COLORADO_STAY, UTAH_STAY]);
  await getButton(page, 'Review all 5 detected days').click();

  await getButton(page, 'Dismiss selected days').click();
  await getButton(page, 'Dismiss 5 days').click();

  await expect(getHeading(page, 'Nothing to review')).toBeVisible();
});
