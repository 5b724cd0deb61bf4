import type { Page } from '@playwright/test';
import {
  createCommuter,
  createTraveler,
  getButton,
  getDateCell,
  getHeading,
  openCalendarInSeptember,
  seedAbroadPeriod,
  seedLocationDays,
  seedSettings,
  seedTrips,
  selectDateRange,
  test,
  TRIP_PULL_URL,
} from '../support';
import { captureState } from './captureState';

/** September 2026 has a date of every kind. */
async function createFrequentTraveler() {
  const account = await createTraveler();
  await seedSettings(account, { homeState: 'FL', lastAlertByState: { '2026:NY': 'approaching' } });
  await seedTrips(account, [
    { state: 'FL', startDate: '2026-01-01', endDate: '2026-03-20', purpose: 'personal' },
    { state: 'NY', startDate: '2026-04-06', endDate: '2026-09-03', city: 'Manhattan' },
    { state: 'FL', startDate: '2026-09-03', endDate: '2026-09-07', purpose: 'personal' },
    { state: 'NY', startDate: '2026-09-08', endDate: '2026-09-13', city: 'Manhattan' },
    { state: 'NJ', startDate: '2026-09-10', endDate: '2026-09-10', city: 'Newark' },
    { state: 'CT', startDate: '2026-09-10', endDate: '2026-09-10', city: 'Stamford' },
    { state: 'NY', startDate: '2026-09-17', endDate: '2026-09-17' },
    { state: 'CA', startDate: '2026-09-20', endDate: '2026-09-23', city: 'San Francisco' },
    { state: 'NY', startDate: '2026-09-28', endDate: '2026-10-02', city: 'Manhattan' },
  ]);
  await seedAbroadPeriod(account, { startDate: '2026-09-13', endDate: '2026-09-16' });
  await seedLocationDays(account, [
    { date: '2026-09-13', state: 'NJ' },
    { date: '2026-09-24', state: 'CO' },
  ]);
  return account;
}

async function scrollToGaps(page: Page) {
  await getHeading(page, 'Days not logged').evaluate(heading => heading.scrollIntoView());
}

test.describe('frequent traveler', () => {
  test.beforeEach(async ({ page }) => {
    await openCalendarInSeptember(page, await createFrequentTraveler());
    await getHeading(page, 'Days not logged').waitFor();
  });

  test('calendar month', async ({ page }) => {
    await captureState(page, 'calendar-month');
  });

  test('calendar gaps', async ({ page }) => {
    await scrollToGaps(page);

    await captureState(page, 'calendar-gaps');
  });

  test('calendar date', async ({ page }) => {
    await getDateCell(page, '2026-09-13').click();
    await getButton(page, 'Add another trip').waitFor();

    await captureState(page, 'calendar-date');
  });

  test('calendar month picker', async ({ page }) => {
    await getButton(page, /^Month:/).click();
    await getHeading(page, 'Go to month').waitFor();

    await captureState(page, 'calendar-month-picker');
  });

  test('calendar fill gap', async ({ page }) => {
    await getButton(page, /^Fill in: Sep 18/).click();
    await getButton(page, 'Another state').waitFor();

    await captureState(page, 'calendar-fill-gap');
  });

  test('calendar partial fill', async ({ page }) => {
    await getButton(page, /^Fill in: Mar 21/).click();
    await getButton(page, 'Fill in only some days').click();
    await getHeading(page, 'Where were you?').waitFor();

    await captureState(page, 'calendar-partial-fill');
  });

  test('calendar fill all', async ({ page }) => {
    await getButton(page, /^Fill all gaps/).click();
    await getButton(page, 'Fill 18 days').waitFor();

    await captureState(page, 'calendar-fill-all');
  });

  test('calendar days abroad', async ({ page }) => {
    await getButton(page, 'Add days abroad').click();
    await selectDateRange(page, { startDate: '2026-10-02', endDate: '2026-10-11' });
    await page.getByText('10 days selected').waitFor();

    await captureState(page, 'calendar-days-abroad');
  });
});

test('calendar fill all for a new traveler', async ({ page }) => {
  await openCalendarInSeptember(page, await createTraveler());
  await getButton(page, /^Fill all gaps/).click();
  await page.getByRole('radio', { name: 'District of Columbia' }).click();
  await getButton(page, 'Fill 267 days').waitFor();

  await captureState(page, 'calendar-fill-all-new-traveler');
});

test('calendar with many gaps', async ({ page }) => {
  await openCalendarInSeptember(page, await createCommuter());
  await scrollToGaps(page);

  await captureState(page, 'calendar-many-gaps');
});

test('calendar fill all for a commuter', async ({ page }) => {
  await openCalendarInSeptember(page, await createCommuter());
  await getButton(page, /^Fill all gaps/).click();
  await page.getByRole('switch', { name: 'I commute to New York' }).click();
  await getButton(page, 'Fill 267 days').waitFor();

  await captureState(page, 'calendar-fill-all-commuter');
});

test('calendar with everything logged', async ({ page }) => {
  const account = await createTraveler();
  await seedTrips(account, [
    { state: 'FL', startDate: '2026-01-01', endDate: '2026-05-10' },
    { state: 'ME', startDate: '2026-05-10', endDate: '2026-09-24' },
  ]);
  await openCalendarInSeptember(page, account);
  await scrollToGaps(page);

  await captureState(page, 'calendar-everything-logged');
});

test('calendar before the first sync', async ({ page }) => {
  await page.route(TRIP_PULL_URL, route => route.abort());
  await openCalendarInSeptember(page, await createTraveler());
  await page.getByText("Couldn't load all your days").waitFor();

  await captureState(page, 'calendar-first-sync-failed');
});
