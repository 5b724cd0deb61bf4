import type { Page } from '@playwright/test';
import type { TestAccount } from './accounts';
import { pickFile } from './files';
import { getButton, getHeading } from './locators';
import { getRecordsRow, openShareTab } from './shareTab';

export async function openImport(page: Page, traveler: TestAccount) {
  await openShareTab(page, traveler);
  await getRecordsRow(page, 'Import trips').click();
}

export async function chooseImportFile(
  page: Page,
  content: string | Buffer,
  fileName = 'Travel log.csv',
) {
  const button = getButton(page, /^(Choose|Import) (a|another) file$/);
  await pickFile(button, fileName, content);
}

export async function confirmImport(page: Page) {
  await getButton(page, /^Import \d/).click();
  await getHeading(page, 'Import complete').waitFor();
}

/** Starts and ends on the Share tab. */
export async function importTrips(page: Page, content: string) {
  await getRecordsRow(page, 'Import trips').click();
  await chooseImportFile(page, content);
  await confirmImport(page);
  await getButton(page, 'Back').click();
}
