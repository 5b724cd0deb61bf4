import {
  createTraveler,
  editRowValue,
  expect,
  foregroundApp,
  getButton,
  getDeviceState,
  getDeviceYear,
  getServerSettings,
  getStateRow,
  hideNotification,
  openSettings,
  openSettingsWithUnsyncedChange,
  openTab,
  openThresholds,
  seedThresholds,
  seedTrips,
  test,
  updateDevice,
  waitUntilSynced,
} from './support';

async function createTravelerWithNewYorkWeek() {
  const traveler = await createTraveler();
  const year = getDeviceYear();
  await seedTrips(traveler, [
    { state: 'NY', startDate: `${year}-03-03`, endDate: `${year}-03-09` },
  ]);
  return traveler;
}

test('acceptance 5: a lower threshold and margin make New York Approaching, with one notification', async ({
  page,
}) => {
  await openThresholds(page, await createTravelerWithNewYorkWeek());

  await editRowValue(page, 'New York', '10');
  await hideNotification(page);
  await getButton(page, 'Back').click();
  await editRowValue(page, 'Warning margin', '5');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await editRowValue(page, 'Warning margin', '5');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await waitUntilSynced(page);
  await openTab(page, 'Dashboard');

  await expect(getStateRow(page, 'New York')).toHaveAccessibleName(/7 of 10 days, Approaching/);
  expect((await getDeviceState(page)).shownNotifications).toMatchObject([
    { title: 'Approaching your New York threshold' },
  ]);
});

test('keeps both changes when two devices change different settings offline', async ({
  page,
  openSecondDevice,
}) => {
  const traveler = await createTraveler();
  await openSettingsWithUnsyncedChange(page, traveler);
  const secondPage = await openSecondDevice(traveler);
  await openTab(secondPage, 'Settings');
  await updateDevice(secondPage, { isOnline: false });
  await editRowValue(secondPage, 'Warning margin', '45');
  await secondPage.getByText('1 change not synced').waitFor();

  for (const devicePage of [page, secondPage]) {
    await updateDevice(devicePage, { isOnline: true });
    await waitUntilSynced(devicePage);
  }
  await foregroundApp(page);

  for (const devicePage of [page, secondPage]) {
    await expect(getButton(devicePage, 'Warning margin, 45 days')).toBeVisible();
    await expect(devicePage.getByRole('radio', { name: 'Friday' })).toBeChecked();
  }
});

test('turns the weekly reminder off', async ({ page }) => {
  const traveler = await createTraveler();
  await openSettings(page, traveler);

  await page.getByRole('switch', { name: 'Weekly reminder' }).click();

  await expect.poll(() => getServerSettings(traveler)).toMatchObject({ remindersOn: false });
});

test('saves the home state', async ({ page }) => {
  const traveler = await createTraveler();
  await openSettings(page, traveler);

  await getButton(page, 'Home state, Not set').click();
  await page.getByRole('radio', { name: 'Florida' }).click();

  await expect(getButton(page, 'Home state, Florida')).toBeVisible();
  await expect.poll(() => getServerSettings(traveler)).toMatchObject({ homeState: 'FL' });
});

test('refuses a warning margin above 180 inline', async ({ page }) => {
  await openSettings(page, await createTraveler());

  await editRowValue(page, 'Warning margin', '181');

  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 1 to 180.');
});

test('offers the system settings after notifications were denied', async ({ page }) => {
  await openSettings(page, await createTraveler());
  await updateDevice(page, { notificationAnswer: 'denied' });
  await page.getByRole('radio', { name: 'Friday' }).click();

  await getButton(page, 'Open settings for notifications').click();

  await expect(page.getByRole('dialog', { name: 'System settings' })).toBeVisible();
});

test.describe('thresholds', () => {
  test("lists all 51, with the traveler's own states first", async ({ page }) => {
    await openThresholds(page, await createTravelerWithNewYorkWeek());

    const rows = getButton(page, /, 183 days$/);
    await expect(rows).toHaveCount(51);
    await expect(rows.first()).toHaveAccessibleName('New York, 183 days');
  });

  test('lists only the states that match the search', async ({ page }) => {
    await openThresholds(page, await createTraveler());

    await page.getByRole('searchbox').fill('dakota');

    await expect(getButton(page, /, 183 days$/)).toHaveText([/North Dakota/, /South Dakota/]);
  });

  test('resets one and keeps the others', async ({ page }) => {
    const traveler = await createTraveler();
    await seedThresholds(traveler, { AZ: 270, OR: 200 });
    await openThresholds(page, traveler);

    await getButton(page, /^Arizona,/).click();
    await getButton(page, 'Reset to 183 days').click();

    await expect(getButton(page, /, Changed,/)).toHaveText([/Oregon/]);
  });

  test('resets all after a confirmation', async ({ page }) => {
    const traveler = await createTraveler();
    await seedThresholds(traveler, { HI: 200, NM: 185 });
    await openThresholds(page, traveler);

    await getButton(page, 'Reset all').click();
    await getButton(page.getByRole('dialog'), 'Reset all').click();

    await expect(getButton(page, /, 183 days$/)).toHaveCount(51);
  });
});
