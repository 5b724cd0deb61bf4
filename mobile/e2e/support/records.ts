import { randomUUID } from 'node:crypto';
import { addDays, getWeekday } from '../../src/domain/calendarDate';
import type { DateRange } from '../../src/domain/dateRange';
import type { Thresholds } from '../../src/domain/settings';
import type { Trip } from '../../src/domain/trip';
import { buildTrip } from '../../test/builders';
import type { TestAccount } from './accounts';
import { callApi, type Schemas } from './api';
import { getDeviceToday } from './dates';

/** Stores one batch, of at most 500 trips. */
export async function seedTrips(account: TestAccount, trips: Partial<Trip>[]) {
  const body = { trips: trips.map(trip => buildTrip(trip)) };
  return (await callApi<Schemas['TripList']>('POST', '/trips/batch', { account, body })).trips;
}

/** Returns the first sync page of trips on the server, without tombstones. */
export async function listServerTrips(account: TestAccount) {
  const { trips } = await callApi<Schemas['TripPage']>('GET', '/trips', { account });
  return trips.filter(trip => !trip.deleted);
}

export async function seedSettings(account: TestAccount, settings: Schemas['SettingsUpdate']) {
  await callApi('PUT', '/settings', { account, body: settings });
}

export async function seedThresholds(account: TestAccount, daysByState: Thresholds) {
  const thresholds = Object.entries(daysByState).map(([state, days]) => ({ state, days }));
  await callApi('PUT', '/thresholds', { account, body: { thresholds } });
}

export async function seedLocationDays(
  account: TestAccount,
  days: Pick<Schemas['LocationDayUpsert'], 'date' | 'state'>[],
) {
  const locationDays = days.map(day => ({ id: randomUUID(), confirmed: false, ...day }));
  await callApi('POST', '/location-days', { account, body: { locationDays } });
}

export async function seedAbroadPeriod(account: TestAccount, range: DateRange) {
  await callApi('PUT', `/abroad-periods/${randomUUID()}`, { account, body: range });
}

/** Keeps the server's scheduled job from reminding `account` while a test runs. */
export function postponeReminder(account: TestAccount) {
  return seedSettings(account, { reminderWeekday: getWeekday(addDays(getDeviceToday(), 2)) });
}
