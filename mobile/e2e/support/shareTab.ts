import { expect, type Page } from '@playwright/test';
import type { TestAccount } from './accounts';
import { openApp, openTab } from './app';
import { pickFile } from './files';

export async function openShareTab(page: Page, traveler: TestAccount) {
  await openApp(page, traveler);
  await openTab(page, 'Share');
}

export function getRecordsRow(
  page: Page,
  title: 'Export CSV' | 'Residency report' | 'Import trips',
) {
  return page.getByRole('button', { name: new RegExp(`^${title},`) });
}

export function getExportButton(page: Page) {
  return page.getByRole('button', { name: /^Export \d{4}$/ });
}

/** Starts on the Share tab, where Export CSV is enabled by the first sync. */
export async function waitForFirstSync(page: Page) {
  await getRecordsRow(page, 'Export CSV').click();
  await expect(getExportButton(page)).toBeEnabled();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
}

/** Starts on the Share tab. */
export async function acceptInviteCode(page: Page, code: string) {
  await page.getByRole('button', { name: 'Enter invite code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('button', { name: 'Accept', exact: true }).click();
}

export async function openImport(page: Page, traveler: TestAccount) {
  await openShareTab(page, traveler);
  await getRecordsRow(page, 'Import trips').click();
}

export async function chooseImportFile(
  page: Page,
  content: string | Buffer,
  fileName = 'Travel log.csv',
) {
  const button = page.getByRole('button', { name: /^(Choose|Import) (a|another) file$/ });
  await pickFile(button, fileName, content);
}

export async function confirmImport(page: Page) {
  await page.getByRole('button', { name: /^Import \d/ }).click();
  await page.getByRole('heading', { name: 'Import complete' }).waitFor();
}

/** Starts and ends on the Share tab. */
export async function importTrips(page: Page, content: string) {
  await getRecordsRow(page, 'Import trips').click();
  await chooseImportFile(page, content);
  await confirmImport(page);
  await page.getByRole('button', { name: 'Back' }).click();
}

/** Makes the server appear to refuse each new trip. */
export async function rejectNewTrips(page: Page) {
  const json = { code: 'invalid_request', message: 'Check the dates and try again.' };
  await page.route(/\/trips$/, route => route.fulfill({ status: 422, json }));
}
