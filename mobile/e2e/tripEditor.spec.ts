import {
  addTrip,
  createConsultant,
  createTraveler,
  expect,
  fillTrip,
  getButton,
  getDeviceYear,
  getTripRow,
  listServerTrips,
  openApp,
  openAppInSeptember,
  openNewTrip,
  openTripsTab,
  pickState,
  pressSaveTrip,
  saveTrip,
  selectYear,
  test,
} from './support';

test('a usual trip takes six taps from the Dashboard', async ({ page }) => {
  await openAppInSeptember(page, await createConsultant());
  const tapCounter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });

  await openNewTrip(page);
  await page.getByRole('button', { name: 'Choose Colorado' }).click();
  await getButton(page, /^Start date:/).click();
  await page.getByRole('button', { name: 'September 22, 2026' }).click();
  await page.getByRole('button', { name: 'September 25, 2026' }).click();
  await saveTrip(page);

  await expect(
    getTripRow(page, { state: 'CO', startDate: '2026-09-22', endDate: '2026-09-25' }),
  ).toBeVisible();
  expect(await tapCounter.jsonValue()).toEqual({ tapCount: 6 });
});

test('shows the effect of a trip in each year before it is saved', async ({ page }) => {
  await openAppInSeptember(page, await createConsultant());
  await openNewTrip(page);

  await fillTrip(page, { state: 'NY', startDate: '2026-12-01', endDate: '2027-01-04' });

  await expect(page.getByText('Adds 31 days to New York in 2026')).toBeVisible();
  await expect(page.getByText('189 / 183')).toBeVisible();
  await expect(
    page.getByText('This trip takes New York from Approaching to Reached.'),
  ).toBeVisible();
  await expect(page.getByText('Adds 4 days to New York in 2027')).toBeVisible();
});

test('starts a new trip in the year that the Dashboard shows', async ({ page }) => {
  await openAppInSeptember(page, await createTraveler());
  await selectYear(page, 2025);

  await openNewTrip(page);

  await expect(page.getByRole('button', { name: 'Start date: Jan 1, 2025' })).toBeVisible();
});

test('lists recent states first in the state picker', async ({ page }) => {
  await openAppInSeptember(page, await createConsultant());
  await openNewTrip(page);

  await getButton(page, /^State:/).click();

  await expect(page.getByRole('radiogroup', { name: 'States' })).toHaveText(
    /^New York.*California.*Colorado.*Florida.*Alabama/,
  );
});

test('stores every field, with the maximum income and a note of 500 emoji', async ({ page }) => {
  const notes = '🗽'.repeat(500);
  const account = await openTripsTab(page);
  await openNewTrip(page);
  await pickState(page, 'DC');
  await page.getByRole('textbox', { name: 'City' }).fill(' Washington ');
  await page.getByRole('radio', { name: 'Mixed' }).click();
  await page.getByRole('textbox', { name: 'Income' }).fill('$100,000,000.00');
  await page.getByRole('textbox', { name: 'Notes' }).fill(notes);

  await saveTrip(page);

  await expect
    .poll(() => listServerTrips(account))
    .toMatchObject([
      { state: 'DC', city: 'Washington', purpose: 'mixed', incomeCents: 10_000_000_000, notes },
    ]);
});

test('scrolls the history to a trip saved in another year', async ({ page }) => {
  const year = getDeviceYear() - 1;
  const laterDates = Array.from({ length: 20 }, (_, index) => `${year}-07-${index + 10}`);
  const trip = { state: 'TX', startDate: `${year}-02-03`, endDate: `${year}-02-04` } as const;
  await openTripsTab(
    page,
    laterDates.map(date => ({ startDate: date, endDate: date })),
  );

  await addTrip(page, trip);

  await expect(getTripRow(page, trip)).toBeInViewport();
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('Save scrolls up to a missing state', async ({ page }) => {
    await openTripsTab(page);
    await openNewTrip(page);
    await page.getByText('0 / 500').scrollIntoViewIfNeeded();

    await pressSaveTrip(page);

    await expect(page.getByText('Choose a state.')).toBeInViewport();
  });

  test('Save scrolls down to an invalid income', async ({ page }) => {
    await openTripsTab(page);
    await openNewTrip(page);
    await page.getByRole('textbox', { name: 'Income' }).fill('-20');
    await pickState(page, 'NY');

    await pressSaveTrip(page);

    await expect(page.getByText("Income can't be negative.")).toBeInViewport();
  });
});

for (const [timezoneId, utcOffset] of [
  ['America/New_York', '-05:00'],
  ['Pacific/Honolulu', '-10:00'],
]) {
  test.describe(`at 9:30 PM in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a date is stored as picked', async ({ page }) => {
      const trip = { state: 'HI', startDate: '2025-12-30', endDate: '2025-12-31' } as const;
      const account = await createTraveler();
      await page.clock.setSystemTime(`2025-12-31T21:30:00${utcOffset}`);
      await openApp(page, account);
      await openNewTrip(page);
      await expect(page.getByRole('button', { name: 'Start date: Dec 31, 2025' })).toBeVisible();

      await fillTrip(page, trip);
      await saveTrip(page);

      await expect.poll(() => listServerTrips(account)).toMatchObject([trip]);
    });
  });
}
