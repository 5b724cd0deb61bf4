import type { Page } from '@playwright/test';
import type { Trip } from '../../src/domain/trip';
import { createProfessional, createTraveler, type TestAccount } from './accounts';
import { openApp, openAppInSeptember, openTab } from './app';
import { getButton, getField } from './locators';
import { seedTrips } from './records';
import { seedLink } from './sharing';

export const CLIENT_LIST_URL = /\/clients\?year=/;
export const CLIENT_TRIPS_URL = '**/clients/*/trips';
export const CLIENT_EXPORT_URL = /\/export\/.*clientId=/;

/** Its accessible name reads "Taylor Brooks, 31 trips, 1 Reached, home state Florida, 90 days". */
export function getClientRow(page: Page, displayName: string) {
  return page.getByRole('button', { name: `${displayName}, ` });
}

export function getClientRows(page: Page) {
  return getButton(page, /, \d+ trips?, /);
}

export async function seedClient(
  professional: TestAccount,
  displayName: string,
  trips: Partial<Trip>[] = [],
) {
  const traveler = await createTraveler({ displayName });
  await seedLink(professional, traveler);
  if (trips.length > 0) {
    await seedTrips(traveler, trips);
  }
  return traveler;
}

/** Returns a new professional and their one client, Taylor Brooks. */
export async function createLinkedAccounts(trips: Partial<Trip>[] = []) {
  const professional = await createProfessional();
  return { professional, traveler: await seedClient(professional, 'Taylor Brooks', trips) };
}

export async function openClient(page: Page, { displayName }: TestAccount) {
  await getClientRow(page, displayName).click();
  await page.getByRole('radiogroup', { name: 'View' }).waitFor();
}

/** The device's clock is on September 24, 2026. */
export async function openClientInSeptember(
  page: Page,
  { professional, traveler }: Record<'professional' | 'traveler', TestAccount>,
) {
  await openAppInSeptember(page, professional);
  await openClient(page, traveler);
}

export async function selectClientView(page: Page, name: 'Dashboard' | 'Trips' | 'Calendar') {
  await page.getByRole('radio', { name }).click();
}

export async function openInviteTab(page: Page, professional: TestAccount) {
  await openApp(page, professional);
  await openTab(page, 'Invite');
}

/** Starts on the Invite tab. */
export async function sendInvite(page: Page, email: string) {
  await getField(page, 'Client email').fill(email);
  await getButton(page, 'Send invite').click();
}

/** Answers the next invite as the server does for a professional with 200 clients. */
export async function simulateClientLimit(page: Page) {
  const json = {
    code: 'client_limit_reached',
    message: "You've reached the limit of 200 clients. Remove a client to invite another.",
  };
  await page.route('**/invites', route =>
    route.request().method() === 'POST' ? route.fulfill({ status: 409, json }) : route.fallback(),
  );
}
