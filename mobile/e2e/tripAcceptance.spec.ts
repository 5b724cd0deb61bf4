import {
  addTrip,
  createTraveler,
  expect,
  fillTrip,
  generateEmail,
  getButton,
  getDeviceYear,
  getStateRow,
  getTripRow,
  listServerTrips,
  openApp,
  openNewTrip,
  openTab,
  pressSaveTrip,
  restartApp,
  saveTrip,
  seedTrips,
  test,
} from './support';

const YEAR = getDeviceYear();
const FIRST_TRIP = { state: 'NY', startDate: `${YEAR}-03-03`, endDate: `${YEAR}-03-07` } as const;
const SECOND_TRIP = { state: 'NY', startDate: `${YEAR}-03-06`, endDate: `${YEAR}-03-09` } as const;

test('acceptance 1: a new traveler has no trips', async ({ page }) => {
  await openApp(page);

  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByLabel('Name').fill('Sam Rivera');
  await page.getByLabel('Email').fill(generateEmail());
  await page.getByLabel('Password', { exact: true }).fill('correct horse battery');
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByRole('heading', { name: 'No trips yet' })).toBeVisible();
  await openTab(page, 'Trips');
  await expect(page.getByRole('heading', { name: 'Your history is empty' })).toBeVisible();
});

test('acceptance 2: New York from March 3 to 7 counts 5 days', async ({ page }) => {
  await openApp(page, await createTraveler());

  await addTrip(page, FIRST_TRIP);

  await expect(page.getByText('Trip saved')).toBeVisible();
  await expect(getTripRow(page, FIRST_TRIP)).toBeVisible();
  await openTab(page, 'Dashboard');
  await expect(getStateRow(page, 'New York')).toHaveAccessibleName(/, 5 of 183 days/);
});

test('acceptance 3: an overlapping trip warns and counts each day once', async ({ page }) => {
  const account = await createTraveler();
  await seedTrips(account, [FIRST_TRIP]);
  await openApp(page, account);
  await openNewTrip(page);

  await fillTrip(page, SECOND_TRIP);

  await expect(
    page.getByText('Overlaps your New York trip of Mar 3 – 7. Days are not double counted.'),
  ).toBeVisible();
  await saveTrip(page);
  await openTab(page, 'Dashboard');
  await expect(getStateRow(page, 'New York')).toHaveAccessibleName(/, 7 of 183 days/);
});

test('acceptance 4: an end date before the start date blocks Save', async ({ page }) => {
  const account = await createTraveler();
  await openApp(page, account);
  await openNewTrip(page);
  await fillTrip(page, { ...FIRST_TRIP, endDate: `${YEAR}-03-01` });

  await pressSaveTrip(page);

  await expect(page.getByRole('alert')).toHaveText(
    'The end date must be on or after the start date.',
  );
  await expect(page.getByRole('heading', { name: 'New trip' })).toBeVisible();
  expect(await listServerTrips(account)).toEqual([]);
});

test('acceptance 6: a deleted trip lowers the count and is gone after a restart', async ({
  page,
}) => {
  const account = await createTraveler();
  await seedTrips(account, [FIRST_TRIP, SECOND_TRIP]);
  await openApp(page, account);
  await openTab(page, 'Trips');
  await getTripRow(page, SECOND_TRIP).click();

  await getButton(page, 'Delete').click();
  await page.getByRole('button', { name: 'Delete trip' }).click();

  await openTab(page, 'Dashboard');
  await expect(getStateRow(page, 'New York')).toHaveAccessibleName(/, 5 of 183 days/);
  await restartApp(page);
  await openTab(page, 'Trips');
  await expect(getTripRow(page, FIRST_TRIP)).toBeVisible();
  await expect(getTripRow(page, SECOND_TRIP)).toBeHidden();
});

test('acceptance 7: a trip saved offline reaches a second device', async ({
  page,
  context,
  openSecondDevice,
}) => {
  const account = await createTraveler();
  await openApp(page, account);
  await context.setOffline(true);

  await addTrip(page, FIRST_TRIP);
  await expect(getTripRow(page, FIRST_TRIP)).toContainText('not synced');
  await context.setOffline(false);

  await expect(getTripRow(page, FIRST_TRIP)).not.toContainText('not synced');
  const secondPage = await openSecondDevice(account);
  await openTab(secondPage, 'Trips');
  await expect(getTripRow(secondPage, FIRST_TRIP)).toBeVisible();
});
