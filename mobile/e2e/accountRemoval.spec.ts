import {
  createProfessional,
  createTraveler,
  expect,
  foregroundApp,
  getButton,
  getDeviceToday,
  getDeviceYear,
  getHeading,
  getWelcomeHeading,
  openDeleteAccount,
  openSettings,
  openSettingsWithUnsyncedChange,
  readDeviceStorage,
  saveSharedFile,
  seedLink,
  seedTrips,
  submitSignIn,
  test,
  updateDevice,
} from './support';

async function createTravelerWithTrip() {
  const traveler = await createTraveler();
  const today = getDeviceToday();
  await seedTrips(traveler, [{ city: 'Albany', startDate: today, endDate: today }]);
  return traveler;
}

test.describe('sign-out', () => {
  test('clears the device', async ({ page }) => {
    const traveler = await createTravelerWithTrip();
    await openSettings(page, traveler);
    await expect.poll(() => readDeviceStorage(page)).toContain('Albany');

    await getButton(page, 'Sign out').click();
    await getButton(page.getByRole('dialog'), 'Sign out').click();

    await expect(getWelcomeHeading(page)).toBeVisible();
    expect(await readDeviceStorage(page)).not.toContain(traveler.id);
  });

  test('warns of an unsynced change', async ({ page }) => {
    await openSettingsWithUnsyncedChange(page, await createTraveler());

    await getButton(page, 'Sign out').click();

    await expect(page.getByRole('dialog')).toContainText('You will lose 1 change');
  });
});

test.describe('account deletion', () => {
  test('signs out and clears this device and the other one', async ({ page, openSecondDevice }) => {
    const traveler = await createTravelerWithTrip();
    const secondPage = await openSecondDevice(traveler);
    await expect.poll(() => readDeviceStorage(secondPage)).toContain('Albany');
    await openDeleteAccount(page, traveler);

    await getButton(page, 'Delete everything').click();
    await getWelcomeHeading(page).waitFor();
    await foregroundApp(secondPage);

    for (const devicePage of [page, secondPage]) {
      await expect(devicePage.getByText('Your account was deleted')).toBeVisible();
      expect(await readDeviceStorage(devicePage)).not.toContain(traveler.id);
    }
  });

  test('offers a traveler an export, and then returns to the confirmation', async ({ page }) => {
    await openDeleteAccount(page, await createTravelerWithTrip());

    await getButton(page, /^Export my trips first/).click();
    await getButton(page, `Export ${getDeviceYear()}`).click();

    expect((await saveSharedFile(page)).text).toContain('Albany');
    await expect(getHeading(page, 'Delete your account?')).toBeVisible();
  });

  test('offers a professional an export of all clients', async ({ page }) => {
    const [professional, client] = await Promise.all([
      createProfessional(),
      createTravelerWithTrip(),
    ]);
    await seedLink(professional, client);
    await openDeleteAccount(page, professional);

    await getButton(page, /^Export my clients first/).click();
    await getButton(page, `Export ${getDeviceYear()}`).click();

    expect((await saveSharedFile(page)).text).toContain(client.displayName);
  });

  test('leaves a professional unable to sign in', async ({ page }) => {
    const professional = await createProfessional();
    await openDeleteAccount(page, professional);

    await getButton(page, 'Delete everything').click();
    await submitSignIn(page, professional);

    await expect(page.getByRole('alert')).toContainText("That email and password don't match.");
  });

  test('is disabled offline, and says why', async ({ page }) => {
    await openDeleteAccount(page, await createTraveler());

    await updateDevice(page, { isOnline: false });

    await expect(getButton(page, 'Delete everything')).toBeDisabled();
    await expect(page.getByText('Reconnect to delete your account.')).toBeVisible();
  });
});
