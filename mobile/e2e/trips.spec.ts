import type { Page } from '@playwright/test';
import {
  addTrip,
  deleteServerTrip,
  deleteTripBySwipe,
  editTripCity,
  expect,
  getDeviceYear,
  getButton,
  getTripRow,
  listServerTrips,
  openTripsTab,
  rejectNextTrip,
  saveTrip,
  test,
  updateServerTrip,
} from './support';

const YEAR = getDeviceYear();
const NEW_YORK_TRIP = {
  state: 'NY',
  startDate: `${YEAR}-03-03`,
  endDate: `${YEAR}-03-07`,
} as const;
const TEXAS_TRIP = { state: 'TX', startDate: `${YEAR}-05-10`, endDate: `${YEAR}-05-12` } as const;
const PAST_TRIP = {
  state: 'OH',
  startDate: `${YEAR - 1}-08-01`,
  endDate: `${YEAR - 1}-08-02`,
} as const;

async function filterByState(page: Page, stateName: string) {
  await getButton(page, 'State filter: All states').click();
  await page.getByRole('radio', { name: stateName }).click();
}

test('filters the history by state', async ({ page }) => {
  await openTripsTab(page, [NEW_YORK_TRIP, TEXAS_TRIP]);

  await filterByState(page, 'Texas');

  await expect(getTripRow(page, TEXAS_TRIP)).toBeVisible();
  await expect(getTripRow(page, NEW_YORK_TRIP)).toBeHidden();
});

test('offers all trips when none matches the filters', async ({ page }) => {
  await openTripsTab(page, [NEW_YORK_TRIP, PAST_TRIP]);
  await filterByState(page, 'Ohio');

  await getButton(page, 'Show all trips').click();

  await expect(getTripRow(page, NEW_YORK_TRIP)).toBeVisible();
  await expect(getTripRow(page, PAST_TRIP)).toBeVisible();
});

test('shows a saved trip that the state filter would hide', async ({ page }) => {
  await openTripsTab(page, [TEXAS_TRIP]);
  await filterByState(page, 'Texas');

  await addTrip(page, NEW_YORK_TRIP);

  await expect(getTripRow(page, NEW_YORK_TRIP)).toBeVisible();
});

test('a swipe deletes its trip and leaves the next row closed', async ({ page }) => {
  const account = await openTripsTab(page, [NEW_YORK_TRIP, TEXAS_TRIP]);

  await deleteTripBySwipe(page, TEXAS_TRIP);

  await expect.poll(() => listServerTrips(account)).toMatchObject([NEW_YORK_TRIP]);
  await expect(getTripRow(page, NEW_YORK_TRIP)).toBeInViewport({ ratio: 0.99 });
});

test('Undo restores a trip whose deletion has synced', async ({ page }) => {
  const account = await openTripsTab(page, [NEW_YORK_TRIP]);
  await deleteTripBySwipe(page, NEW_YORK_TRIP);
  await expect.poll(() => listServerTrips(account)).toEqual([]);

  await getButton(page, 'Undo').click();

  await expect(getTripRow(page, NEW_YORK_TRIP)).toBeVisible();
  await expect.poll(() => listServerTrips(account)).toMatchObject([NEW_YORK_TRIP]);
});

test.describe('a conflict', () => {
  for (const [buttonName, expectedCity] of [
    ["Keep this phone's version", 'Albany'],
    ['Keep the other version', 'Buffalo'],
  ]) {
    test(`of two edits ends as ${expectedCity} after "${buttonName}"`, async ({ page }) => {
      const account = await openTripsTab(page, [NEW_YORK_TRIP]);
      await page.context().setOffline(true);
      await updateServerTrip(account, { city: 'Buffalo' });
      await editTripCity(page, NEW_YORK_TRIP, 'Albany');
      await page.context().setOffline(false);
      await getButton(page, 'Compare versions').click();
      await expect(page.getByRole('dialog')).toHaveText(/Albany.*Buffalo/);

      await getButton(page, buttonName).click();

      await expect(getTripRow(page, NEW_YORK_TRIP)).not.toContainText(/conflict|not synced/);
      await expect(getTripRow(page, NEW_YORK_TRIP)).toContainText(expectedCity);
      expect(await listServerTrips(account)).toMatchObject([{ city: expectedCity }]);
    });
  }

  test('with a deletion on another device can restore the trip', async ({ page, context }) => {
    const account = await openTripsTab(page, [NEW_YORK_TRIP]);
    await context.setOffline(true);
    await deleteServerTrip(account);
    await editTripCity(page, NEW_YORK_TRIP, 'Albany');
    await context.setOffline(false);

    await getButton(page, 'Compare versions').click();
    await getButton(page, "Keep this phone's version").click();

    await expect.poll(() => listServerTrips(account)).toMatchObject([{ city: 'Albany' }]);
  });

  test('with a deletion on this device can delete the trip', async ({ page, context }) => {
    const account = await openTripsTab(page, [NEW_YORK_TRIP]);
    await context.setOffline(true);
    await updateServerTrip(account, { city: 'Buffalo' });
    await deleteTripBySwipe(page, NEW_YORK_TRIP);
    await context.setOffline(false);

    await getButton(page, 'Compare versions').click();
    await getButton(page, "Keep this phone's version").click();

    await expect.poll(() => listServerTrips(account)).toEqual([]);
  });
});

test.describe('a trip that the server rejected', () => {
  async function addRejectedTrip(page: Page) {
    const account = await openTripsTab(page);
    await rejectNextTrip(page);
    await addTrip(page, NEW_YORK_TRIP);
    await page.getByText('An account can hold up to 20,000 trips.').waitFor();
    return account;
  }

  test('is sent again after Edit', async ({ page }) => {
    const account = await addRejectedTrip(page);

    await getButton(page, 'Edit').click();
    await saveTrip(page);

    await expect.poll(() => listServerTrips(account)).toMatchObject([NEW_YORK_TRIP]);
  });

  test('is removed by Discard', async ({ page }) => {
    await addRejectedTrip(page);

    await getButton(page, 'Discard').click();
    await getButton(page, 'Discard change').click();

    await expect(page.getByRole('heading', { name: 'Your history is empty' })).toBeVisible();
  });

  test('is sent again by Retry', async ({ page }) => {
    const account = await addRejectedTrip(page);

    await getButton(page, 'Review failed changes').click();
    await getButton(page, 'Retry').click();

    await expect(page.getByRole('heading', { name: 'No failed changes' })).toBeVisible();
    expect(await listServerTrips(account)).toMatchObject([NEW_YORK_TRIP]);
  });
});
