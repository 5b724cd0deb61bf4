import {
  createCommuter,
  createTraveler,
  expect,
  getButton,
  getDateCell,
  getStateRow,
  getTripRow,
  listServerAbroadPeriods,
  listServerTrips,
  openCalendarInSeptember,
  openTab,
  pickState,
  saveTrip,
  seedAbroadPeriod,
  seedDetectedStay,
  seedLocationDays,
  seedSettings,
  seedTrips,
  selectDateRange,
  test,
  TRIP_PULL_URL,
} from './support';

const GAP = { startDate: '2026-09-11', endDate: '2026-09-15' };
const FILL_GAP_LABEL = /^Fill in: Sep 11 – 15/;
const NEW_YORK_STAY = { state: 'NY', startDate: '2026-09-01', endDate: '2026-09-10' } as const;

async function createTravelerWithGap() {
  const account = await createTraveler();
  await seedSettings(account, { homeState: 'FL' });
  await seedTrips(account, [
    { state: 'FL', startDate: '2026-01-01', endDate: '2026-04-30' },
    { state: 'ME', startDate: '2026-05-01', endDate: '2026-08-31' },
    NEW_YORK_STAY,
    { state: 'CA', startDate: '2026-09-16', endDate: '2026-09-24' },
  ]);
  return account;
}

test.describe('with one gap', () => {
  test.beforeEach(async ({ page }) => {
    await openCalendarInSeptember(page, await createTravelerWithGap());
  });

  test('filling it with the state before adds its days to that state', async ({ page }) => {
    await getButton(page, FILL_GAP_LABEL).click();
    await getButton(page, /^New York, Previous trip/).click();

    await expect(page.getByText('Every day is logged')).toBeVisible();
    await openTab(page, 'Dashboard');
    await expect(getStateRow(page, 'New York')).toHaveAccessibleName(/, 15 of 183 days/);
  });

  test('it can be filled with a state that is not suggested', async ({ page }) => {
    await getButton(page, FILL_GAP_LABEL).click();
    await getButton(page, 'Another state').click();
    await page.getByRole('radio', { name: 'Arizona' }).click();

    await expect(getDateCell(page, GAP.endDate)).toHaveAccessibleName(/Arizona/);
  });

  test('filling part of it leaves the other dates as gaps', async ({ page }) => {
    await getButton(page, FILL_GAP_LABEL).click();
    await getButton(page, 'Fill in only some days').click();
    await selectDateRange(page, { startDate: '2026-09-12', endDate: '2026-09-13' });
    await getButton(page, /^Florida, Home/).click();

    await expect(getButton(page, /^Fill in: Sep 11, /)).toBeVisible();
    await expect(getButton(page, /^Fill in: Sep 14 – 15/)).toBeVisible();
  });

  test('a logged date leads to its trip', async ({ page }) => {
    await getButton(page, /September 3, 2026, New York/).click();
    await getTripRow(page, NEW_YORK_STAY).click();

    await expect(getButton(page, 'End date: Sep 10, 2026')).toBeVisible();
  });

  test('an empty date starts a trip and shows it once saved', async ({ page }) => {
    await getDateCell(page, '2026-09-12').click();
    await pickState(page, 'TX');
    await saveTrip(page);

    await expect(getDateCell(page, '2026-09-12')).toHaveAccessibleName(/Texas/);
  });

  test('going back from January shows December and the gaps of that year', async ({ page }) => {
    await getButton(page, 'Month: September 2026').click();
    await page.getByRole('radio', { name: 'January' }).click();
    await getButton(page, 'Previous month').click();

    await expect(getButton(page, 'Month: December 2025')).toBeVisible();
    await expect(page.getByText('0 of 365 logged')).toBeVisible();
  });
});

test('Undo removes every trip that filling all gaps created', async ({ page }) => {
  await openCalendarInSeptember(page, await createCommuter());
  await getButton(page, /^Fill all gaps with New Jersey/).click();
  await getButton(page, 'Fill 134 days').click();
  await expect(page.getByText('267 of 267 logged')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(page.getByText('133 of 267 logged')).toBeVisible();
});

test('filling all gaps skips a detected date', async ({ page }) => {
  const account = await createTravelerWithGap();
  await seedLocationDays(account, [{ date: '2026-09-13', state: 'CO' }]);
  await openCalendarInSeptember(page, account);

  await getButton(page, /^Fill all gaps with Florida/).click();
  await getButton(page, 'Fill 4 days').click();

  await expect(page.getByText('266 of 267 logged')).toBeVisible();
  await expect(getDateCell(page, '2026-09-13')).toHaveAccessibleName(/2026, detected in Colorado/);
});

test('filling all gaps asks for a home state when there is none', async ({ page }) => {
  const account = await createTraveler();
  await openCalendarInSeptember(page, account);

  await getButton(page, /^Fill all gaps with your home state/).click();
  await page.getByRole('radio', { name: 'Florida' }).click();
  await getButton(page, 'Fill 267 days').click();

  await expect
    .poll(() => listServerTrips(account))
    .toMatchObject([{ state: 'FL', startDate: '2026-01-01', endDate: '2026-09-24' }]);
});

test('a detected stay next to a trip extends that trip', async ({ page }) => {
  const account = await createTravelerWithGap();
  await seedDetectedStay(account, { state: 'NY', ...GAP });
  await openCalendarInSeptember(page, account);

  await getButton(page, /^Add as trip: Sep 11 – 15/).click();
  await getButton(page, 'Extend trip').click();

  await expect(page.getByText('Every day is logged')).toBeVisible();
});

test('a stay abroad closes the gap and syncs to another device', async ({
  page,
  openSecondDevice,
}) => {
  const account = await createTravelerWithGap();
  await openCalendarInSeptember(page, account);

  await getButton(page, FILL_GAP_LABEL).click();
  await getButton(page, /^Outside the US/).click();

  await expect(page.getByText('Every day is logged')).toBeVisible();
  await expect.poll(() => listServerAbroadPeriods(account)).toMatchObject([GAP]);
  const secondPage = await openSecondDevice();
  await openCalendarInSeptember(secondPage, account);
  await expect(getDateCell(secondPage, GAP.startDate)).toHaveAccessibleName(
    'Friday, September 11, 2026, Outside the US',
  );
});

test('a stay abroad counts for neither an adjacent state nor the home state', async ({ page }) => {
  await openCalendarInSeptember(page, await createTravelerWithGap());

  await getButton(page, FILL_GAP_LABEL).click();
  await getButton(page, /^Outside the US/).click();
  await openTab(page, 'Dashboard');

  await expect(getStateRow(page, 'New York')).toHaveAccessibleName(/, 10 of 183 days/);
  await expect(getStateRow(page, 'California')).toHaveAccessibleName(/, 9 of 183 days/);
  await expect(getStateRow(page, 'Florida')).toHaveAccessibleName(/, 120 of 183 days/);
});

test('removing a stay abroad reopens the gap and syncs', async ({ page }) => {
  const account = await createTravelerWithGap();
  await seedAbroadPeriod(account, GAP);
  await openCalendarInSeptember(page, account);

  await getButton(page, /^Remove: Sep 11 – 15/).click();

  await expect(getButton(page, FILL_GAP_LABEL)).toBeVisible();
  await expect.poll(() => listServerAbroadPeriods(account)).toEqual([]);
});

test('Undo restores a stay abroad that was removed from one of its dates', async ({ page }) => {
  const account = await createTravelerWithGap();
  await seedAbroadPeriod(account, GAP);
  await openCalendarInSeptember(page, account);
  await getButton(page, /September 12, 2026, Outside the US/).click();
  await getButton(page.getByRole('dialog'), /^Remove/).click();

  await getButton(page, 'Undo').click();

  await expect(page.getByText('5 days outside the US')).toBeVisible();
});

test('days abroad can be planned for chosen dates', async ({ page }) => {
  await openCalendarInSeptember(page, await createTraveler());

  await getButton(page, 'Add days abroad').click();
  await selectDateRange(page, { startDate: '2026-11-02', endDate: '2026-11-09' });
  await getButton(page, 'Save days abroad').click();

  await expect(page.getByText('8 planned days outside the US')).toBeVisible();
});

test('no gap is offered before the first sync has completed', async ({ page }) => {
  await page.route(TRIP_PULL_URL, route => route.abort());

  await openCalendarInSeptember(page, await createTravelerWithGap());

  await expect(page.getByText("Couldn't load all your days")).toBeVisible();
  await expect(getButton(page, /^Fill |not logged/)).toHaveCount(0);
});
