import type { Page } from '@playwright/test';
import type { DeviceSettings } from '../../dev/deviceStore';

export { NAMED_POSITIONS } from '../../dev/namedPositions';

/** Needs an open app. The settings outlive a restart, `isOnline: false` included. */
export async function updateDevice(page: Page, settings: Partial<DeviceSettings>) {
  await page.evaluate(changes => window.previewControls.updateDevice(changes), settings);
}

export function getDeviceState(page: Page) {
  return page.evaluate(() => window.previewControls.getDeviceState());
}

/** Returns the key-value storage and the keychain as one JSON string. */
export async function readDeviceStorage(page: Page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

export function getNotificationBanner(page: Page) {
  return page.getByRole('region', { name: 'Notification banner' });
}

export async function pressNotification(page: Page) {
  await getNotificationBanner(page).getByRole('button', { name: 'Stayline' }).click();
}

/** The banner covers the screen's header until it is hidden or times out. */
export async function hideNotification(page: Page) {
  await getNotificationBanner(page).getByRole('button', { name: 'Hide banner' }).click();
}
