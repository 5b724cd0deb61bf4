import type { Page } from '@playwright/test';
import type { TestAccount } from './accounts';
import { callApi, type Schemas } from './api';
import { openApp, openTab } from './app';
import { NEW_PASSWORD } from './auth';
import { updateDevice } from './device';
import { getButton, getField } from './locators';

export function getServerSettings(account: TestAccount) {
  return callApi<Schemas['SettingsResponse']>('GET', '/settings', { account });
}

export async function openSettings(page: Page, account: TestAccount) {
  await openApp(page, account);
  await openTab(page, 'Settings');
}

export async function openAccount(page: Page, account: TestAccount) {
  await openSettings(page, account);
  await getButton(page, /^Account:/).click();
}

export async function openThresholds(page: Page, account: TestAccount) {
  await openSettings(page, account);
  await waitUntilSynced(page);
  await getButton(page, /^State thresholds,/).click();
}

export async function openConfirmEmail(page: Page, account: TestAccount) {
  await openSettings(page, account);
  await getButton(page, 'Confirm email').click();
}

export async function openDeleteAccount(page: Page, account: TestAccount) {
  await openSettings(page, account);
  await getButton(page, 'Delete my account and data').click();
  await page.getByRole('dialog').waitFor();
}

/** Needs a traveler's Settings tab. */
export async function waitUntilSynced(page: Page) {
  await page.getByText('All changes synced').waitFor();
}

/** Ends on a traveler's Settings tab, offline, with Friday queued as the reminder day. */
export async function openSettingsWithUnsyncedChange(page: Page, account: TestAccount) {
  await openSettings(page, account);
  await waitUntilSynced(page);
  await updateDevice(page, { isOnline: false });
  await page.getByRole('radio', { name: 'Friday' }).click();
  await page.getByText('1 change not synced').waitFor();
}

/** Opens the sheet of the row `rowTitle`, and saves `value` in its only field. */
export async function editRowValue(page: Page, rowTitle: string, value: string) {
  await getButton(page, new RegExp(`^${rowTitle},`)).click();
  await page.getByRole('dialog').getByRole('textbox').fill(value);
  await getButton(page, 'Save').click();
}

/** Starts on Account. */
export async function submitPasswordChange(page: Page, currentPassword: string) {
  await getButton(page, /^Change password,/).click();
  await getField(page, 'Current password').fill(currentPassword);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').click();
}
