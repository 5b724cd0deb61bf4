import type { Page } from '@playwright/test';
import type { DeviceSettings } from '../../dev/deviceStore';
import {
  createConsultant,
  foregroundApp,
  getButton,
  getHeading,
  getTrackingToggle,
  openAppInSeptember,
  openTab,
  requestTracking,
  test,
  updateDevice,
} from '../support';
import { captureState } from './captureState';

async function openSettingsOnDevice(page: Page, settings: Partial<DeviceSettings>) {
  await openAppInSeptember(page, await createConsultant());
  await updateDevice(page, { notificationAnswer: 'denied', ...settings });
  await openTab(page, 'Settings');
}

async function enableTracking(page: Page) {
  await requestTracking(page);
  await page.getByText('Location tracking is on').waitFor({ state: 'hidden' });
}

test('explanation and denial', async ({ page }) => {
  await openSettingsOnDevice(page, { locationAnswer: 'denied' });

  await getTrackingToggle(page).click();
  await getButton(page, 'Continue').waitFor();
  await captureState(page, 'tracking-explanation');

  await getButton(page, 'Continue').click();
  await getHeading(page, 'Location access is off').waitFor();
  await captureState(page, 'settings-location-denied');
});

test('location only while using', async ({ page }) => {
  await openSettingsOnDevice(page, { locationAnswer: 'whileUsing' });
  await enableTracking(page);

  await captureState(page, 'settings-location-while-using');
});

test('positions have stopped', async ({ page }) => {
  await openSettingsOnDevice(page, { position: null });
  await enableTracking(page);
  await openTab(page, 'Dashboard');
  await page.clock.setSystemTime('2026-09-27T16:00:00Z');
  await foregroundApp(page);
  await getButton(page, 'Open location settings').waitFor();

  await captureState(page, 'dashboard-no-location');
});
