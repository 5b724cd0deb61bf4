import { expect, type Page } from '@playwright/test';
import type { TestAccount } from './accounts';
import { openApp, openTab } from './app';
import { getButton, getField } from './locators';

export async function openShareTab(page: Page, traveler: TestAccount) {
  await openApp(page, traveler);
  await openTab(page, 'Share');
}

export function getRecordsRow(
  page: Page,
  title: 'Export CSV' | 'Residency report' | 'Import trips',
) {
  return getButton(page, new RegExp(`^${title},`));
}

export function getExportButton(page: Page) {
  return getButton(page, /^Export \d{4}$/);
}

/** Starts on the Share tab, where Export CSV is enabled by the first sync. */
export async function waitForFirstSync(page: Page) {
  await getRecordsRow(page, 'Export CSV').click();
  await expect(getExportButton(page)).toBeEnabled();
  await getButton(page, 'Close').click();
}

/** Starts on the Share tab. */
export async function acceptInviteCode(page: Page, code: string) {
  await getButton(page, 'Enter invite code').click();
  await getField(page, 'Code').fill(code);
  await getButton(page, 'Accept').click();
}
