import type { Page } from '@playwright/test';
import { getButton } from './locators';

export function getTrackingToggle(page: Page) {
  return page.getByRole('switch', { name: 'Location tracking' });
}

export function getDetectedDaysBanner(page: Page) {
  return page.getByRole('group', { name: 'Detected days' });
}

/** Needs the Settings tab. The device's `locationAnswer` decides whether tracking turns on. */
export async function requestTracking(page: Page) {
  await getTrackingToggle(page).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Continue').waitFor({ state: 'detached' });
}
