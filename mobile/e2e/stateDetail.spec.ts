import {
  createConsultant,
  expect,
  getStateRow,
  getTripRow,
  openAppInSeptember,
  openNewTrip,
  selectYear,
  test,
} from './support';

test.beforeEach(async ({ page }) => {
  await openAppInSeptember(page, await createConsultant());
});

test("shows a state's earliest threshold date, income, year and rule", async ({ page }) => {
  await getStateRow(page, 'New York').click();

  await expect(page.getByText('Could be reached on Nov 13')).toBeVisible();
  await expect(page.getByText('$96,400')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Days by month: 25 days in March,/ })).toBeVisible();
  await expect(page.getByText('20 NYCRR 105.20')).toBeVisible();
});

test('opens a state from its tile', async ({ page }) => {
  await page.getByRole('button', { name: 'Map: Florida, Safe' }).click();

  await expect(page.getByText('No state tax on wages')).toBeVisible();
});

test('keeps the year that the Dashboard shows', async ({ page }) => {
  await selectYear(page, 2025);

  await getStateRow(page, 'New York').click();

  await expect(page.getByText('Reached on Oct 30', { exact: true })).toBeVisible();
});

test('warns of the days not logged once a lower threshold is within their reach', async ({
  page,
}) => {
  await getStateRow(page, 'Colorado').click();

  await page.getByRole('button', { name: 'Threshold, 183 days' }).click();
  await page.getByRole('textbox', { name: 'Days in a year' }).fill('12');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(
    page
      .getByText('3 days not logged could take Colorado to its threshold')
      .filter({ visible: true }),
  ).toBeVisible();
});

test("lists only the state's trips", async ({ page }) => {
  await getStateRow(page, 'Colorado').click();

  await page.getByRole('button', { name: 'Trips in Colorado' }).click();

  await expect(
    getTripRow(page, { state: 'CO', startDate: '2026-07-17', endDate: '2026-07-25' }),
  ).toBeVisible();
  await expect(
    getTripRow(page, { state: 'NY', startDate: '2026-10-04', endDate: '2026-10-29' }),
  ).toBeHidden();
});

test('starts a new trip in the state', async ({ page }) => {
  await getStateRow(page, 'Colorado').click();

  await openNewTrip(page);

  await expect(page.getByRole('button', { name: 'State: Colorado' })).toBeVisible();
});
