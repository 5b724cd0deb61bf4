import {
  callApi,
  createProfessional,
  createTraveler,
  expect,
  getAppLink,
  getButton,
  getDeviceToday,
  getSelectedTab,
  launchWithLink,
  listMails,
  openApp,
  openDeleteAccount,
  openLink,
  openSettings,
  postponeReminder,
  seedTrips,
  sendWeeklyReminder,
  submitSignIn,
  test,
} from './support';

const NEW_TRIP_LINK = 'app://trip/new';

test("acceptance 12: the reminder's link opens the editor after sign-in", async ({ page }) => {
  const traveler = await createTraveler();
  const reminderMail = await sendWeeklyReminder(traveler.email);

  await launchWithLink(page, getAppLink(reminderMail));
  await submitSignIn(page, traveler);

  await expect(getButton(page, 'Save trip')).toBeVisible();
});

test('skips the reminder of a traveler who logged a trip in the last 7 days', async () => {
  const [activeTraveler, inactiveTraveler] = await Promise.all([
    createTraveler(),
    createTraveler(),
  ]);
  await postponeReminder(activeTraveler);
  await seedTrips(activeTraveler, [{ startDate: getDeviceToday(), endDate: getDeviceToday() }]);

  await callApi('POST', '/dev/reminders', { body: { email: activeTraveler.email } });
  // The outbox is sent oldest first, so a reminder queued above would arrive before this one.
  await sendWeeklyReminder(inactiveTraveler.email);

  const mails = await listMails(activeTraveler.email);
  expect(mails.filter(mail => mail.text.includes(NEW_TRIP_LINK))).toEqual([]);
});

test('opens the editor from a cold start', async ({ page }) => {
  await openApp(page, await createTraveler());

  await launchWithLink(page, NEW_TRIP_LINK);

  await expect(getButton(page, 'Save trip')).toBeVisible();
});

test('opens the editor while the app is running', async ({ page }) => {
  await openSettings(page, await createTraveler());

  await openLink(page, NEW_TRIP_LINK);

  await expect(getButton(page, 'Save trip')).toBeVisible();
});

test('does not leave an open sheet over the editor', async ({ page }) => {
  await openDeleteAccount(page, await createTraveler());

  await openLink(page, NEW_TRIP_LINK);

  await expect(getButton(page, 'Save trip')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('opens normally for a professional', async ({ page }) => {
  await openApp(page, await createProfessional());

  await launchWithLink(page, NEW_TRIP_LINK);

  await expect(getSelectedTab(page)).toHaveAccessibleName('Clients');
});

test('opens normally for an unknown path', async ({ page }) => {
  await openApp(page, await createTraveler());

  await launchWithLink(page, 'app://trip/unknown');

  await expect(getSelectedTab(page)).toHaveAccessibleName('Dashboard');
});
