import type { Page } from '@playwright/test';
import {
  createTraveler,
  expect,
  getButton,
  getDetectedDaysBanner,
  getDeviceState,
  getDeviceToday,
  getNotificationBanner,
  getStateRow,
  getTrackingToggle,
  listServerTrips,
  NAMED_POSITIONS,
  openApp,
  openSettings,
  openTab,
  requestTracking,
  restartApp,
  saveTrip,
  test,
  updateDevice,
} from './support';

test('acceptance 11: denying the location permission leaves tracking off, with a message', async ({
  page,
}) => {
  await openSettings(page, await createTraveler());
  await updateDevice(page, { locationAnswer: 'denied' });

  await requestTracking(page);

  await expect(page.getByRole('dialog')).toContainText(/Location access is off.*system settings/);
  await getButton(page, 'Not now').click();
  await expect(getTrackingToggle(page)).not.toBeChecked();
});

test('opens the system settings from the denial message', async ({ page }) => {
  await openSettings(page, await createTraveler());
  await updateDevice(page, { locationAnswer: 'denied' });
  await requestTracking(page);

  await getButton(page, 'Open system settings').click();

  await expect(page.getByRole('dialog', { name: 'System settings' })).toBeVisible();
});

test('asks for no permission when the explanation is declined', async ({ page }) => {
  await openSettings(page, await createTraveler());

  await getTrackingToggle(page).click();
  await getButton(page, 'Not now').click();

  await expect(getTrackingToggle(page)).not.toBeChecked();
  expect((await getDeviceState(page)).locationPermission).toBe('denied');
});

test.describe('a position in Hoboken', () => {
  async function trackPosition(page: Page) {
    await updateDevice(page, { position: NAMED_POSITIONS.Hoboken });
    await getButton(page, /^Track days automatically/).click();
    await getButton(page, 'Continue').click();
  }

  async function saveDetectedStay(page: Page) {
    await getButton(page, 'Add as trip').click();
    await saveTrip(page);
  }

  test('is offered on the banner without being counted', async ({ page }) => {
    await openApp(page, await createTraveler());

    await trackPosition(page);

    await expect(getDetectedDaysBanner(page)).toContainText('New Jersey today');
    await expect(getStateRow(page, 'New Jersey')).toBeHidden();
  });

  test('becomes a counted trip through the banner', async ({ page }) => {
    const account = await createTraveler();
    await openApp(page, account);
    await trackPosition(page);

    await saveDetectedStay(page);
    await openTab(page, 'Dashboard');

    await expect(getStateRow(page, 'New Jersey')).toHaveAccessibleName(/, 1 of 183 days/);
    await expect(getDetectedDaysBanner(page)).toBeHidden();
    await expect
      .poll(() => listServerTrips(account))
      .toMatchObject([{ state: 'NJ', startDate: getDeviceToday(), source: 'location' }]);
  });

  test('is never uploaded', async ({ page }) => {
    const requestTexts: string[] = [];
    page.on('request', request => requestTexts.push(`${request.url()} ${request.postData()}`));
    await openApp(page, await createTraveler());

    await trackPosition(page);
    await saveDetectedStay(page);

    await expect.poll(() => requestTexts.join()).toContain('"confirmed":true');
    expect(requestTexts.join()).not.toMatch(/40\.7|74\.0/);
  });
});

test('shows the last check until tracking is turned off', async ({ page }) => {
  await openSettings(page, await createTraveler());
  const lastCheck = page.getByText(/^Last checked \d+:\d\d\s[AP]M, in Colorado$/).last();

  await requestTracking(page);
  await expect(lastCheck).toBeVisible();
  await getTrackingToggle(page).click();

  await expect(getTrackingToggle(page)).not.toBeChecked();
  await expect(lastCheck).toBeHidden();
});

test('warns that access only while using the app can miss days', async ({ page }) => {
  await openSettings(page, await createTraveler());
  await updateDevice(page, { locationAnswer: 'whileUsing' });

  await requestTracking(page);

  await expect(getTrackingToggle(page)).toBeChecked();
  await expect(page.getByText('Days can be missed').last()).toBeVisible();
});

test('says on the Dashboard that the permission was withdrawn, until it is back', async ({
  page,
}) => {
  await openSettings(page, await createTraveler());
  await requestTracking(page);
  await openTab(page, 'Dashboard');

  await updateDevice(page, { locationPermission: 'denied' });
  await expect(getButton(page, 'Open location settings')).toBeVisible();
  await updateDevice(page, { locationPermission: 'always' });

  await expect(getButton(page, 'Open location settings')).toBeHidden();
});

test('notifies, and says on the Dashboard, that positions have stopped', async ({ page }) => {
  await page.clock.setSystemTime('2026-09-21T16:00:00Z');
  await openSettings(page, await createTraveler());
  await updateDevice(page, { position: null });
  await requestTracking(page);

  await page.clock.setSystemTime('2026-09-24T16:00:00Z');
  await expect(getNotificationBanner(page)).toContainText('No location since Mon, Sep 21');
  await restartApp(page);

  await expect(page.getByText('Tracking has stopped')).toBeVisible();
});
