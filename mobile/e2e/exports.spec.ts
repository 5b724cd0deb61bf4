import { generateTripsCsv } from '../test/tripsCsv';
import {
  createTraveler,
  expect,
  getDeviceYear,
  getExportButton,
  getRecordsRow,
  getShareSheet,
  importTrips,
  openShareTab,
  rejectNextTrip,
  saveSharedFile,
  seedTrips,
  test,
  TRIP_PULL_URL,
  updateDevice,
  waitForFirstSync,
} from './support';

test('acceptance 10: the exported CSV has the header and the rows of the trips', async ({
  page,
}) => {
  const year = getDeviceYear();
  const traveler = await createTraveler();
  await seedTrips(traveler, [
    { state: 'NY', startDate: `${year}-03-03`, endDate: `${year}-03-07`, incomeCents: 575_500 },
    { state: 'FL', startDate: `${year}-04-01`, endDate: `${year}-04-02`, city: 'Miami' },
    { state: 'TX', startDate: `${year - 1}-04-01`, endDate: `${year - 1}-04-02` },
  ]);
  await openShareTab(page, traveler);

  await getRecordsRow(page, 'Export CSV').click();
  await getExportButton(page).click();
  const file = await saveSharedFile(page);

  expect(file.fileName).toBe(`trips_${year}.csv`);
  expect(file.text.split('\r\n')).toEqual([
    '\uFEFF"start_date","end_date","state","city","purpose","income_usd","notes","days_in_year"',
    `"${year}-03-03","${year}-03-07","NY","","business","5755.00","","5"`,
    `"${year}-04-01","${year}-04-02","FL","Miami","business","","","2"`,
    '',
    '"state","days","threshold","status"',
    '"NY","5","183","safe"',
    '"FL","2","183","safe"',
    '',
  ]);
});

test('exports an unsynced trip of the chosen year while offline', async ({ page }) => {
  await openShareTab(page, await createTraveler());
  await waitForFirstSync(page);
  await updateDevice(page, { isOnline: false });
  await importTrips(page, 'Start,End,State\n2024-05-01,2024-05-03,Ohio');

  await getRecordsRow(page, 'Export CSV').click();
  await page.getByRole('radio', { name: '2024' }).click();
  await getExportButton(page).click();

  expect((await saveSharedFile(page)).text).toContain('"2024-05-01","2024-05-03","OH"');
});

test('preselects the latest year with a trip when the current year has none', async ({ page }) => {
  const traveler = await createTraveler();
  await seedTrips(traveler, [{ startDate: '2023-12-30', endDate: '2024-01-02' }]);
  await openShareTab(page, traveler);

  await getRecordsRow(page, 'Export CSV').click();

  await expect(getExportButton(page)).toHaveAccessibleName('Export 2024');
});

test('refuses a CSV before the first sync', async ({ page }) => {
  await page.route(TRIP_PULL_URL, route => route.abort());
  await openShareTab(page, await createTraveler());

  await getRecordsRow(page, 'Export CSV').click();

  await expect(page.getByText("Your saved trips haven't reached this phone yet")).toBeVisible();
  await expect(getExportButton(page)).toBeDisabled();
});

test("shares a traveler's report, named for the person and the year", async ({ page }) => {
  const traveler = await createTraveler({ displayName: 'Taylor Brooks' });
  await seedTrips(traveler, [{ startDate: '2024-03-03', endDate: '2024-03-07' }]);
  await openShareTab(page, traveler);

  await getRecordsRow(page, 'Residency report').click();
  await page.getByRole('radio', { name: '2024' }).click();
  await getExportButton(page).click();
  const file = await saveSharedFile(page);

  expect(file.fileName).toBe('residency_report_Taylor_Brooks_2024.pdf');
  expect(file.text).toMatch(/^%PDF-.*%%EOF\s*$/s);
});

test('refuses a report while offline', async ({ page }) => {
  await openShareTab(page, await createTraveler());

  await updateDevice(page, { isOnline: false });

  await expect(getRecordsRow(page, 'Residency report')).toBeDisabled();
  await expect(getRecordsRow(page, 'Residency report')).toContainText('Needs a connection');
});

test('refuses a report when a pending trip cannot be sent', async ({ page }) => {
  await openShareTab(page, await createTraveler());
  await page.route(/\/trips$/, route => route.abort());
  await importTrips(page, generateTripsCsv(1));

  await getRecordsRow(page, 'Residency report').click();
  await getExportButton(page).click();

  await expect(page.getByText("1 change on this phone couldn't be sent")).toBeVisible();
  await expect(getShareSheet(page)).toBeHidden();
});

test('refuses a report while the server has rejected a trip', async ({ page }) => {
  await openShareTab(page, await createTraveler());
  await rejectNextTrip(page);
  await importTrips(page, generateTripsCsv(1));

  await getRecordsRow(page, 'Residency report').click();

  await expect(page.getByText('so the report would be incomplete')).toBeVisible();
  await expect(getExportButton(page)).toBeDisabled();
});
