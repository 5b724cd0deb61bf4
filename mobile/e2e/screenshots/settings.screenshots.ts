import {
  createProfessional,
  createTraveler,
  editRowValue,
  generateEmail,
  getButton,
  getDeviceYear,
  getHeading,
  openDeleteAccount,
  openSettings,
  openSettingsWithUnsyncedChange,
  openThresholds,
  seedSettings,
  seedThresholds,
  seedTrips,
  test,
  type TestAccount,
  updateDevice,
  waitUntilSynced,
} from '../support';
import { captureState } from './captureState';

let traveler: TestAccount;

test.beforeEach(async () => {
  const year = getDeviceYear();
  traveler = await createTraveler({ email: generateEmail('tb'), isEmailConfirmed: true });
  await seedSettings(traveler, { homeState: 'FL' });
  await seedThresholds(traveler, { NY: 184, OR: 200 });
  await seedTrips(traveler, [
    { state: 'NY', startDate: `${year}-01-04`, endDate: `${year}-01-22` },
    { state: 'CO', startDate: `${year}-02-12`, endDate: `${year}-02-20` },
  ]);
});

test('settings', async ({ page }) => {
  await openSettings(page, traveler);
  await waitUntilSynced(page);
  await captureState(page, 'settings');

  await updateDevice(page, { notificationAnswer: 'denied' });
  await page.getByRole('switch', { name: 'Weekly reminder' }).click();
  await page.getByText('Notifications are off').waitFor();
  await captureState(page, 'settings-notifications-off');

  await editRowValue(page, 'Warning margin', '200');
  await page.getByRole('alert').waitFor();
  await captureState(page, 'settings-margin-out-of-range');
});

test('home state', async ({ page }) => {
  await openSettings(page, traveler);
  await getButton(page, 'Home state, Florida').click();
  await page.getByRole('dialog').waitFor();

  await captureState(page, 'settings-home-state');
});

test('thresholds', async ({ page }) => {
  await openThresholds(page, traveler);
  await captureState(page, 'thresholds');

  await page.getByRole('searchbox').fill('Ontario');
  await captureState(page, 'thresholds-no-match');

  await page.getByRole('searchbox').fill('new');
  await getButton(page, /^New York,/).click();
  await page.getByRole('dialog').waitFor();
  await captureState(page, 'thresholds-edit');

  await getButton(page, 'Close').click();
  await getButton(page, 'Reset all').click();
  await getHeading(page, 'Reset all thresholds?').waitFor();
  await captureState(page, 'thresholds-reset-all');
});

test('sign-out with an unsynced change', async ({ page }) => {
  await openSettingsWithUnsyncedChange(page, traveler);
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').waitFor();

  await captureState(page, 'settings-sign-out-unsynced');
});

test("delete a traveler's account", async ({ page }) => {
  await openDeleteAccount(page, traveler);

  await captureState(page, 'settings-delete-account');
});

test("delete a professional's account", async ({ page }) => {
  await openDeleteAccount(page, await createProfessional());
  await captureState(page, 'settings-professional-delete-account');

  await getButton(page, /^Export my clients first/).click();
  await getHeading(page, 'Export all clients').waitFor();
  await captureState(page, 'settings-professional-export');
});
