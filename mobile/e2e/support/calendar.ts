import type { Page } from '@playwright/test';
import { addDays, type CalendarDate } from '../../src/domain/calendarDate';
import { formatFullDate } from '../../src/domain/dateFormat';
import type { DateRange } from '../../src/domain/dateRange';
import { createTraveler, type TestAccount } from './accounts';
import { callApi, type Schemas } from './api';
import { openAppInSeptember, openTab, pickDate } from './app';
import { getButton } from './locators';
import { seedSettings, seedTrips } from './records';

/** Opens the calendar on September 24, 2026, the 267th day of that year. */
export async function openCalendarInSeptember(page: Page, account: TestAccount) {
  await openAppInSeptember(page, account);
  await openTab(page, 'Trips');
  await page.getByRole('radio', { name: 'Calendar' }).click();
}

export function getDateCell(page: Page, date: CalendarDate) {
  return page.getByLabel(formatFullDate(date));
}

export async function selectDateRange(page: Page, { startDate, endDate }: DateRange) {
  await getButton(page, /^Start date:/).click();
  await pickDate(page, startDate);
  await getButton(page, /^End date:/).click();
  await pickDate(page, endDate);
}

export async function listServerAbroadPeriods(account: TestAccount) {
  return (await callApi<Schemas['AbroadPeriodList']>('GET', '/abroad-periods', { account }))
    .abroadPeriods;
}

/** Lives in New Jersey, and has a day trip to New York on every second date: 134 gaps. */
export async function createCommuter() {
  const account = await createTraveler();
  const dates = Array.from({ length: 133 }, (_, index) => addDays('2026-01-02', index * 2));
  await seedSettings(account, { homeState: 'NJ' });
  await seedTrips(
    account,
    dates.map(date => ({ state: 'NY', startDate: date, endDate: date })),
  );
  return account;
}
