import type { Page } from '@playwright/test';
import { STATE_NAMES, type StateCode } from '../../src/domain/states';
import type { Stay } from '../../src/domain/trip';
import { formatStay } from '../../src/domain/tripFormat';
import { pickDate } from './app';
import { getButton } from './locators';

const SWIPE_DISTANCE = 140;

export function getTripRow(page: Page, stay: Stay) {
  return page.getByRole('button', { name: formatStay(stay) });
}

export async function openNewTrip(page: Page) {
  await getButton(page, 'Add trip').click();
}

export async function pickState(page: Page, state: StateCode) {
  await getButton(page, /^State:/).click();
  await page.getByRole('searchbox', { name: 'Search states' }).fill(state);
  await page.getByRole('radio', { name: STATE_NAMES[state], exact: true }).click();
}

/** Needs the editor of a new trip without prefilled dates, where the end picker opens by itself. */
export async function fillTrip(page: Page, { state, startDate, endDate }: Stay) {
  await pickState(page, state);
  await getButton(page, /^Start date:/).click();
  await pickDate(page, startDate);
  await pickDate(page, endDate);
}

export async function pressSaveTrip(page: Page) {
  await page.getByRole('button', { name: 'Save trip' }).click();
}

/** Ends on the Trips tab. */
export async function saveTrip(page: Page) {
  await pressSaveTrip(page);
  await page.getByRole('tab', { name: 'Trips', selected: true }).waitFor();
}

/** Starts on any screen that has the "+ Trip" button, and ends on the Trips tab. */
export async function addTrip(page: Page, stay: Stay) {
  await openNewTrip(page);
  await fillTrip(page, stay);
  await saveTrip(page);
}

/** Uncovers the row's Delete button. */
export async function swipeTripRow(page: Page, stay: Stay) {
  const row = getTripRow(page, stay);
  await row.hover();
  const { x, y, width, height } = await row.evaluate(element => element.getBoundingClientRect());
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - SWIPE_DISTANCE, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

export async function deleteTripBySwipe(page: Page, stay: Stay) {
  await swipeTripRow(page, stay);
  await getButton(page, 'Delete').click();
}
