import {
  createTraveler,
  expect,
  getButton,
  getNotificationBanner,
  getSelectedTab,
  getStateRow,
  openAccount,
  openAppInSeptember,
  pressNotification,
  seedDetectedStay,
  seedTrips,
  test,
  updateDevice,
} from './support';

test("pressing an alert opens the Dashboard on the alert's year", async ({ page }) => {
  const account = await createTraveler();
  await seedTrips(account, [{ state: 'NY', startDate: '2023-01-01', endDate: '2023-07-09' }]);
  await openAccount(page, account);
  await updateDevice(page, { notificationPermission: 'granted' });

  await pressNotification(page);

  await expect(getSelectedTab(page)).toHaveAccessibleName('Dashboard');
  await expect(getButton(page, 'Year: 2023')).toBeVisible();
  await expect(getStateRow(page, 'New York')).toHaveAccessibleName(/190 of 183 days, Reached/);
});

test('190 detected days ask for a review, and confirming them gives the real alert', async ({
  page,
}) => {
  const account = await createTraveler();
  await seedDetectedStay(account, { state: 'NY', startDate: '2026-01-01', endDate: '2026-07-09' });
  await openAppInSeptember(page, account);
  await expect(getStateRow(page, 'New York')).toHaveAccessibleName(/, 0 of 183 .*190 detected/);
  await updateDevice(page, { notificationPermission: 'granted' });

  await pressNotification(page);
  await getButton(page, 'Confirm 190 days').click();
  await getButton(page, 'Add to my trips').click();

  await expect(getNotificationBanner(page)).toContainText('New York threshold reached');
});
