import type { Page } from '@playwright/test';
import type { Stay } from '../src/domain/trip';
import { splitAtWeekends } from '../src/domain/weekdayTrips';
import {
  addTrip,
  createTraveler,
  expect,
  fillTrip,
  getButton,
  getStateRow,
  getThresholdCard,
  listServerTrips,
  openAppInSeptember,
  openNewTrip,
  openTab,
  pickDate,
  saveTrip,
  seedDetectedStay,
  seedSettings,
  test,
} from './support';

const NEW_YORK_AUGUST: Stay = { state: 'NY', startDate: '2026-08-01', endDate: '2026-08-31' };

async function fillWeekdayTrip(page: Page, stay: Stay) {
  await openNewTrip(page);
  await fillTrip(page, stay);
  await page.getByRole('switch', { name: 'Weekdays only' }).click();
}

async function openFillAllSheet(page: Page, homeStateName: string) {
  await openTab(page, 'Dashboard');
  await getButton(page, /^\d+ days not logged/).click();
  await getButton(page, /^Fill all gaps/).click();
  await page.getByRole('radio', { name: homeStateName }).click();
}

test('a commuter logs a month of weekdays in one save', async ({ page }) => {
  await openAppInSeptember(page, await createTraveler());

  await fillWeekdayTrip(page, NEW_YORK_AUGUST);
  await expect(page.getByText('Adds 21 days to New York')).toBeVisible();
  await saveTrip(page);

  await expect(page.getByText('5 trips in 2026')).toBeVisible();
  await openTab(page, 'Dashboard');
  await expect(getStateRow(page, 'New York')).toHaveAccessibleName(/, 21 of 183 days/);
});

test('a weekday trip that is shortened to a weekend keeps both days', async ({ page }) => {
  const account = await createTraveler();
  await openAppInSeptember(page, account);
  await fillWeekdayTrip(page, NEW_YORK_AUGUST);

  await getButton(page, /^End date:/).click();
  await pickDate(page, '2026-08-02');
  await saveTrip(page);

  await expect
    .poll(() => listServerTrips(account))
    .toMatchObject([{ startDate: '2026-08-01', endDate: '2026-08-02' }]);
});

test('a commuter completes the year with each workday in both states', async ({ page }) => {
  await openAppInSeptember(page, await createTraveler());
  await fillWeekdayTrip(page, { state: 'NY', startDate: '2026-01-01', endDate: '2026-09-24' });
  await saveTrip(page);

  await openFillAllSheet(page, 'New Jersey');
  await page.getByRole('switch', { name: 'I commute to New York' }).click();
  await getButton(page, 'Fill 267 days').click();
  await openTab(page, 'Dashboard');

  await expect(getStateRow(page, 'New York')).toHaveAccessibleName(/, 191 of 183 days/);
  await expect(getStateRow(page, 'New Jersey')).toHaveAccessibleName(/, 267 of 183 days/);
});

test('a commuter confirms a detected month, with the days at home as personal', async ({
  page,
}) => {
  const account = await createTraveler();
  await seedSettings(account, { homeState: 'NJ' });
  await seedDetectedStay(account, { ...NEW_YORK_AUGUST, state: 'NJ' });
  for (const stay of splitAtWeekends(NEW_YORK_AUGUST)) {
    await seedDetectedStay(account, stay);
  }
  await openAppInSeptember(page, account);

  await getButton(page, 'Review all 52 detected days').click();
  await getButton(page, 'Confirm 52 days').click();
  await getButton(page, 'Add to my trips').click();

  await expect
    .poll(async () =>
      (await listServerTrips(account)).map(trip => `${trip.state} ${trip.purpose}`).sort(),
    )
    .toEqual(['NJ personal', ...Array(5).fill('NY business')]);
  await getButton(page, 'Go to Dashboard').click();
  await expect(getStateRow(page, 'New York')).toHaveAccessibleName(/, 21 of 183 days/);
  await expect(getStateRow(page, 'New Jersey')).toHaveAccessibleName(/, 31 of 183 days/);
});

test('a snowbird completes the year from one summer trip', async ({ page }) => {
  await openAppInSeptember(page, await createTraveler());
  await addTrip(page, { state: 'NY', startDate: '2026-05-15', endDate: '2026-10-15' });

  await openFillAllSheet(page, 'Florida');
  await getButton(page, 'Fill 134 days').click();
  await openTab(page, 'Dashboard');

  await expect(getButton(page, 'No days missing')).toBeVisible();
  await expect(getThresholdCard(page)).toHaveAccessibleName(/29 more days in New York/);
});
