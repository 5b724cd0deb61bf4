import type { Page } from '@playwright/test';
import { generateTripsCsv } from '../../test/tripsCsv';
import {
  chooseImportFile,
  confirmImport,
  createTraveler,
  hideNotification,
  MESSY_CSV,
  openImport,
  test,
  TRIP_PULL_URL,
  updateDevice,
} from '../support';
import { captureState } from './captureState';

/** Imports 2,000 rows, and stalls or fails the preview's IndexedDB write of the 1,300th. */
async function startInterruptedImport(page: Page, interruption: 'stall' | 'fail') {
  await openImport(page, await createTraveler());
  await updateDevice(page, { notificationAnswer: 'denied' });
  await chooseImportFile(page, generateTripsCsv(2000));
  await page.evaluate(shouldFail => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (String(key).endsWith('operation:1300')) {
        if (shouldFail) {
          throw new DOMException('Storage is full', 'QuotaExceededError');
        }
        this.transaction.addEventListener('complete', event => event.stopImmediatePropagation());
      }
      return put.call(this, value, key);
    };
  }, interruption === 'fail');
  await page.getByRole('button', { name: 'Import 2,000 trips' }).click();
}

test('explanation and an unreadable file', async ({ page }) => {
  await openImport(page, await createTraveler());
  await page.getByRole('button', { name: 'Choose a file' }).waitFor();
  await captureState(page, 'import-explanation');

  await chooseImportFile(page, 'PK', 'Travel log.xlsx');
  await page.getByText("Can't import this file").waitFor();
  await captureState(page, 'import-unreadable-file');
});

test('questions and the preview', async ({ page }) => {
  await openImport(page, await createTraveler());
  await chooseImportFile(
    page,
    'Arrival,Departure,City\n01/02/2025,03/04/2025,Tucson\n11/11/2025,12/12/2025,Sedona',
  );
  await page.getByText('Which date is').waitFor();
  await captureState(page, 'import-date-order');

  await page.getByRole('button', { name: 'Month first' }).click();
  await page.getByText('Which state').waitFor();
  await captureState(page, 'import-choose-state');

  await page.getByRole('button', { name: 'Choose a state' }).click();
  await page.getByRole('radio', { name: 'Arizona' }).click();
  await page.getByText('2025 after import').waitFor();
  await captureState(page, 'import-preview');
});

test('rows with errors, done, and duplicates', async ({ page }) => {
  await openImport(page, await createTraveler());
  await chooseImportFile(page, MESSY_CSV);
  await page.getByText('Rows with errors').waitFor();
  await captureState(page, 'import-row-errors');

  await confirmImport(page);
  await hideNotification(page);
  await captureState(page, 'import-done');

  await chooseImportFile(page, MESSY_CSV.replace(/.*(Nwe York|Texas).*/g, ''));
  await page.getByText('Duplicates to skip').waitFor();
  await captureState(page, 'import-duplicates');
});

test('before the first sync', async ({ page }) => {
  await page.route(TRIP_PULL_URL, route => route.abort());
  await openImport(page, await createTraveler());
  await chooseImportFile(page, MESSY_CSV);
  await page.getByText('Waiting for your saved trips').waitFor();

  await captureState(page, 'import-before-first-sync');
});

test('progress', async ({ page }) => {
  await startInterruptedImport(page, 'stall');
  await page.getByText('63%').waitFor();

  await captureState(page, 'import-progress');
});

test('failed write', async ({ page }) => {
  await startInterruptedImport(page, 'fail');
  await page.getByText('Only 1,250 trips could be saved').waitFor();

  await captureState(page, 'import-save-failed');
});
