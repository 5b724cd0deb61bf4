import type { Page } from '@playwright/test';
import { DETECTED_DAYS_LINK } from '../../src/domain/appLinks';
import type { Stay } from '../../src/domain/trip';
import {
  createConsultant,
  getButton,
  getHeading,
  openAppInSeptember,
  openLink,
  seedDetectedStay,
  test,
  updateDevice,
} from '../support';
import { captureState } from './captureState';

async function openDashboardWithStays(page: Page, stays: Stay[]) {
  const account = await createConsultant();
  await Promise.all(stays.map(stay => seedDetectedStay(account, stay)));
  await openAppInSeptember(page, account);
  await updateDevice(page, { notificationAnswer: 'denied' });
}

test('one stay, then nothing to review', async ({ page }) => {
  await openDashboardWithStays(page, [
    { state: 'CO', startDate: '2026-09-22', endDate: '2026-09-24' },
  ]);
  await openLink(page, DETECTED_DAYS_LINK);
  await page.getByRole('checkbox').waitFor();
  await captureState(page, 'detected-days-one-stay');

  await getButton(page, 'Dismiss selected days').click();
  await page.getByRole('dialog').waitFor();
  await captureState(page, 'detected-days-dismiss');

  await getButton(page, 'Dismiss 3 days').click();
  await getHeading(page, 'Nothing to review').waitFor();
  await captureState(page, 'detected-days-nothing-to-review');
});

test('many stays', async ({ page }) => {
  await openDashboardWithStays(page, [
    { state: 'DC', startDate: '2026-09-23', endDate: '2026-09-24' },
    { state: 'CA', startDate: '2026-09-22', endDate: '2026-09-23' },
    { state: 'NJ', startDate: '2026-08-15', endDate: '2026-08-16' },
    { state: 'CT', startDate: '2026-08-08', endDate: '2026-08-08' },
    { state: 'NY', startDate: '2026-05-04', endDate: '2026-05-30' },
    { state: 'GA', startDate: '2025-12-30', endDate: '2026-01-02' },
  ]);
  await getButton(page, /^Review all/).waitFor();
  await captureState(page, 'detected-days-banner');

  await getButton(page, /^Review all/).click();
  await page.getByRole('checkbox', { name: 'Connecticut' }).click();
  await captureState(page, 'detected-days-many');

  await getButton(page, /^Confirm \d+ days/).click();
  await page.getByRole('dialog').waitFor();
  await captureState(page, 'detected-days-confirm');
});

test('a stay that extends a trip', async ({ page }) => {
  await openDashboardWithStays(page, [
    { state: 'CA', startDate: '2026-09-22', endDate: '2026-09-24' },
  ]);
  await getButton(page, 'Add as trip').click();
  await page.getByRole('dialog').waitFor();

  await captureState(page, 'detected-days-extends-trip');
});
