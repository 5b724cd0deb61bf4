import { generateTripsCsv } from '../test/tripsCsv';
import {
  chooseImportFile,
  confirmImport,
  createTraveler,
  expect,
  getButton,
  getServerSettings,
  getStateRow,
  listServerTrips,
  MESSY_CSV,
  openImport,
  restartApp,
  type Schemas,
  seedSettings,
  test,
} from './support';

test('previews a messy file with its counts and each bad row', async ({ page }) => {
  await openImport(page, await createTraveler());

  await chooseImportFile(page, MESSY_CSV);

  await expect(page.getByText(/^Row \d+$/)).toHaveText(['Row 8', 'Row 10']);
  await expect(page.getByText(/^\d+ of 183 days$/)).toHaveText([
    '161 of 183 days',
    '18 of 183 days',
  ]);
  await expect(
    page.getByRole('button', { name: 'Import 3 trips and 6 days abroad' }),
  ).toBeVisible();
});

test('saves nothing before the confirmation', async ({ page }) => {
  await openImport(page, await createTraveler());
  await chooseImportFile(page, MESSY_CSV);
  await page.getByText('Check before you import').waitFor();

  await restartApp(page);

  await expect(page.getByRole('heading', { name: 'No trips yet' })).toBeVisible();
});

test('counts the days of an imported messy file on the Dashboard', async ({ page }) => {
  await openImport(page, await createTraveler());
  await chooseImportFile(page, MESSY_CSV);

  await confirmImport(page);
  await page.getByRole('button', { name: 'See your days' }).click();

  await expect(getStateRow(page, 'New York')).toHaveAccessibleName(/, 18 of 183 days/);
  await expect(getStateRow(page, 'Florida')).toHaveAccessibleName(/, 161 of 183 days/);
});

test('marks the home state in the preview', async ({ page }) => {
  const traveler = await createTraveler();
  await seedSettings(traveler, { homeState: 'FL' });
  await openImport(page, traveler);

  await chooseImportFile(page, MESSY_CSV);

  await expect(page.getByText('· Home')).toHaveText('Florida · Home');
});

test('saves a home state that is chosen after an import', async ({ page }) => {
  const traveler = await createTraveler();
  await openImport(page, traveler);
  await chooseImportFile(page, MESSY_CSV);
  await confirmImport(page);

  await getButton(page, 'Home state, Not set').click();
  await page.getByRole('radio', { name: 'Florida' }).click();

  await expect(getButton(page, 'Home state, Florida')).toBeVisible();
  await expect.poll(() => getServerSettings(traveler)).toMatchObject({ homeState: 'FL' });
});

test('finds nothing to add in a file that was already imported with a chosen purpose', async ({
  page,
}) => {
  await openImport(page, await createTraveler());
  await chooseImportFile(page, MESSY_CSV);
  await page.getByRole('radio', { name: 'Business' }).click();
  await confirmImport(page);

  await chooseImportFile(page, MESSY_CSV);

  await expect(page.getByText('Nothing new to add')).toBeVisible();
  await expect(getButton(page, /^Import \d/)).toBeHidden();
});

test('applies the chosen date order, state and purpose', async ({ page }) => {
  const traveler = await createTraveler();
  await openImport(page, traveler);
  await chooseImportFile(page, 'Start,End\n01/02/2025,03/04/2025');

  await page.getByRole('button', { name: 'Feb 1, 2025, Day first' }).click();
  await page.getByRole('button', { name: 'Choose a state' }).click();
  await page.getByRole('radio', { name: 'Arizona' }).click();
  await page.getByRole('radio', { name: 'Mixed' }).click();
  await confirmImport(page);

  await expect
    .poll(() => listServerTrips(traveler))
    .toMatchObject([
      { startDate: '2025-02-01', endDate: '2025-04-03', state: 'AZ', purpose: 'mixed' },
    ]);
});

test('asks for "CSV UTF-8" when the file has another encoding', async ({ page }) => {
  await openImport(page, await createTraveler());

  await chooseImportFile(page, Buffer.from('Date,State,City\n2025-04-20,NM,Española', 'latin1'));

  await expect(page.getByText('save it as "CSV UTF-8"')).toBeVisible();
});

test('says that a file with only a header has no trips', async ({ page }) => {
  await openImport(page, await createTraveler());

  await chooseImportFile(page, generateTripsCsv(0));

  await expect(page.getByText('column names but no trips')).toBeVisible();
});

test('refuses a file past the row limit', async ({ page }) => {
  await openImport(page, await createTraveler());

  await chooseImportFile(page, generateTripsCsv(5001));

  await expect(page.getByText('more than 5,000 rows')).toBeVisible();
});

test('renders only the visible part of 5,000 bad rows', async ({ page }) => {
  await openImport(page, await createTraveler());
  await chooseImportFile(page, `Date,State\n${'2025-01-01,Nowhere\n'.repeat(5000)}`);

  await page.getByRole('button', { name: 'Show all 5,000' }).click();

  await expect(page.getByText('Row 7', { exact: true })).toBeVisible();
  expect(await page.getByText(/^Row \d+$/).count()).toBeLessThan(50);
});

test('syncs 5,000 imported rows through the batch route', async ({ page }) => {
  const storedTripIds = new Set<string>();
  page.on('response', response => {
    if (response.url().endsWith('/trips/batch') && response.ok()) {
      const { trips }: Schemas['TripList'] = response.request().postDataJSON();
      trips.forEach(trip => storedTripIds.add(trip.id));
    }
  });
  await openImport(page, await createTraveler());
  await chooseImportFile(page, generateTripsCsv(5000));

  await confirmImport(page);

  await expect.poll(() => storedTripIds.size, { timeout: 60_000 }).toBe(5000);
});
