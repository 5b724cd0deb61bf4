import type { Page } from '@playwright/test';
import { pickTripFields, type Stay, type Trip, type TripFields } from '../../src/domain/trip';
import { createTraveler, type TestAccount } from './accounts';
import { callApi, getApiUrl } from './api';
import { openApp, openTab } from './app';
import { listServerTrips, seedTrips } from './records';
import { getTripRow, saveTrip } from './trips';

/** Opens the Trips tab of a new traveler who has `trips`, after the first sync. */
export async function openTripsTab(page: Page, trips: Partial<Trip>[] = []) {
  const account = await createTraveler();
  if (trips.length > 0) {
    await seedTrips(account, trips);
  }
  await openApp(page, account);
  await openTab(page, 'Trips');
  await page.getByText(/^\d+ trips? in \d{4}$/).waitFor();
  return account;
}

export async function editTripCity(page: Page, stay: Stay, city: string) {
  await getTripRow(page, stay).click();
  await page.getByRole('textbox', { name: 'City' }).fill(city);
  await saveTrip(page);
}

/** Edits the account's first trip as another device would. */
export async function updateServerTrip(account: TestAccount, changes: Partial<TripFields>) {
  const [trip] = await listServerTrips(account);
  const body = { ...pickTripFields(trip), ...changes, baseRevision: trip.revision };
  await callApi('PUT', `/trips/${trip.id}`, { account, body });
}

/** Deletes the account's first trip as another device would. */
export async function deleteServerTrip(account: TestAccount) {
  const [trip] = await listServerTrips(account);
  await callApi('DELETE', `/trips/${trip.id}`, { account });
}

/** Answers the next request that creates a trip as the server does for a full account. */
export async function rejectNextTrip(page: Page) {
  const json = {
    code: 'trip_limit_reached',
    message: 'An account can hold up to 20,000 trips. Export and delete older trips to add more.',
  };
  await page.route(getApiUrl('/trips'), route => route.fulfill({ status: 409, json }), {
    times: 1,
  });
}
