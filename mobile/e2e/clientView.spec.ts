import { buildTrip, buildTripOfLength } from '../test/builders';
import {
  addTrip,
  createLinkedAccounts,
  expect,
  getButton,
  getDeviceYear,
  getStateRow,
  getTripRow,
  listServerTrips,
  openApp,
  openClient,
  openClientInSeptember,
  readDeviceStorage,
  seedLocationDays,
  seedSettings,
  seedThresholds,
  selectClientView,
  selectYear,
  test,
} from './support';

test("uses the client's own threshold and warning margin", async ({ page }) => {
  const accounts = await createLinkedAccounts([
    buildTripOfLength('NY', 7),
    buildTripOfLength('NJ', 4),
  ]);
  await seedThresholds(accounts.traveler, { NY: 10, NJ: 10 });
  await seedSettings(accounts.traveler, { warnMarginDays: 5 });

  await openClientInSeptember(page, accounts);

  await expect(getStateRow(page, 'New York')).toHaveAccessibleName(/7 of 10 days, Approaching/);
  await expect(getStateRow(page, 'New Jersey')).toHaveAccessibleName(/4 of 10 days, Safe/);
});

test("opens one state's trips from its detail", async ({ page }) => {
  const [newYorkTrip, texasTrip] = [buildTrip({ state: 'NY' }), buildTrip({ state: 'TX' })];
  await openClientInSeptember(page, await createLinkedAccounts([newYorkTrip, texasTrip]));

  await getStateRow(page, 'Texas').click();
  await getButton(page, /^Trips in Texas/).click();

  await expect(getTripRow(page, texasTrip)).toBeVisible();
  await expect(getTripRow(page, newYorkTrip)).toBeHidden();
});

test("opens a trip's details from a calendar date", async ({ page }) => {
  const trip = buildTrip({
    startDate: '2026-09-10',
    endDate: '2026-09-10',
    notes: 'Board meeting',
  });
  await openClientInSeptember(page, await createLinkedAccounts([trip]));
  await selectClientView(page, 'Calendar');

  await getButton(page, /10.*New York/).click();
  await getTripRow(page, trip).click();

  await expect(page.getByRole('dialog', { name: 'Trip details' })).toContainText('Board meeting');
});

test('shows the calendar without detected days or a way to fill a gap', async ({ page }) => {
  const accounts = await createLinkedAccounts([buildTrip()]);
  await seedLocationDays(accounts.traveler, [{ date: '2026-09-10', state: 'TX' }]);
  await openClientInSeptember(page, accounts);

  await getButton(page, /^\d+ days not logged$/).click();

  await expect(getButton(page, /^Month:/)).toBeVisible();
  await expect(page.getByText(/Detected|Texas|Fill in/)).toHaveCount(0);
});

test("stores none of a client's data on the professional's device", async ({ page }) => {
  const trip = buildTrip({ city: 'Poughkeepsie' });
  const { professional, traveler } = await createLinkedAccounts([trip]);
  await openClientInSeptember(page, { professional, traveler });
  await selectClientView(page, 'Trips');
  await getTripRow(page, trip).click();

  const storedText = await readDeviceStorage(page);

  const clientValues = [traveler.id, traveler.email, traveler.displayName, trip.id, 'Poughkeepsie'];
  expect(storedText).toContain(professional.email);
  expect(clientValues.filter(value => storedText.includes(value))).toEqual([]);
});

test.describe('a professional in Honolulu', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test('sees the same dates as the traveler who saved a trip in New York', async ({
    page,
    openSecondDevice,
  }) => {
    const year = getDeviceYear() - 1;
    const trip = buildTripOfLength('NY', 5, `${year}-01-01`);
    const { professional, traveler } = await createLinkedAccounts();
    await addTrip(await openSecondDevice(traveler, { timeZone: 'America/New_York' }), trip);
    await expect.poll(() => listServerTrips(traveler)).toHaveLength(1);

    await openApp(page, professional);
    await selectYear(page, year);
    await openClient(page, traveler);
    await selectClientView(page, 'Trips');
    await getTripRow(page, trip).click();

    await expect(page.getByRole('dialog', { name: 'Trip details' })).toContainText(
      `Jan 1 – 5, ${year}`,
    );
  });

  test("counts the days not logged up to the client's today", async ({ page }) => {
    const { professional, traveler } = await createLinkedAccounts([buildTripOfLength('NY', 5)]);
    // January 10 in New York, and January 9 in Honolulu.
    await page.clock.setSystemTime('2026-01-10T07:00:00Z');

    await openApp(page, professional);
    await openClient(page, traveler);

    await expect(getButton(page, '5 days not logged')).toBeVisible();
  });
});
