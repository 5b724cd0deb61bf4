import type { Page } from '@playwright/test';
import type { Credentials } from '../../dev/previewControls';
import { buildDeviceUrl } from '../../dev/previewUrl';
import { formatCalendarLabel } from '../../dev/standIns/calendarLabel';
import { type CalendarDate, getMonth, getYear } from '../../src/domain/calendarDate';

/** Signs in without the form. */
export async function signIn(page: Page, account: Credentials) {
  await page.evaluate(credentials => window.previewControls.signIn(credentials), account);
}

export async function openApp(page: Page, account?: Credentials) {
  await page.goto(buildDeviceUrl(null));
  if (account) {
    await signIn(page, account);
  }
}

/** Sets the device's clock to noon on September 24, 2026, whatever the real date is. */
export async function setClockToSeptember(page: Page) {
  await page.clock.setSystemTime('2026-09-24T16:00:00Z');
}

export async function openAppInSeptember(page: Page, account: Credentials) {
  await setClockToSeptember(page);
  await openApp(page, account);
}

/** Keeps only what the app has stored, as when the system ends its process. */
export async function restartApp(page: Page) {
  await page.reload();
}

export async function foregroundApp(page: Page) {
  await page.evaluate(() => window.previewControls.foregroundApp());
}

/** Starts or restarts the app from an `app://` link. */
export async function launchWithLink(page: Page, link: string) {
  await page.goto(buildDeviceUrl(link));
}

/** Delivers an `app://` link to the running app. */
export async function openLink(page: Page, link: string) {
  await page.evaluate(appLink => window.previewControls.openLink(appLink), link);
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Selects `date` in the date picker, which must already be open. */
export async function pickDate(page: Page, date: CalendarDate) {
  const calendar = page.getByRole('group', { name: 'Date picker' });
  await calendar.getByRole('combobox', { name: 'Year' }).selectOption(String(getYear(date)));
  await calendar.getByRole('combobox', { name: 'Month' }).selectOption(String(getMonth(date)));
  await calendar.getByRole('button', { name: formatCalendarLabel(date) }).click();
}
