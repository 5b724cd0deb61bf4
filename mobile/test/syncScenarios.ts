import type { TripFields } from '../src/domain/trip';
import { buildTripFields } from './builders';
import {
  CREDENTIALS,
  startSecondDevice,
  startSignedUpDevice,
  type TestDevice,
  waitUntilIdle,
} from './testDevice';

export const OTHER_TRAVELER = {
  email: 'robin@example.com',
  password: 'other-password',
  displayName: 'Robin Shah',
  role: 'traveler',
} as const;

export function buildTripBatch(tripCount: number) {
  return Array.from({ length: tripCount }, () => buildTripFields());
}

export async function addTrip(device: TestDevice, overrides: Partial<TripFields> = {}) {
  const [trip] = await device.traveler.actions.createTrips([buildTripFields(overrides)]);
  await waitUntilIdle();
  return trip;
}

export async function editTrip(
  device: TestDevice,
  changes: Partial<TripFields>,
  seenTrip = device.records.trips[0],
) {
  await device.traveler.actions.updateTrip(seenTrip, { ...seenTrip, ...changes });
  await waitUntilIdle();
}

/** Returns the function that undoes the deletion. */
export async function deleteTrip(device: TestDevice, seenTrip = device.records.trips[0]) {
  await device.traveler.actions.deleteTrips([seenTrip]);
  await waitUntilIdle();
  return () => device.traveler.actions.restoreTrip(seenTrip).then(waitUntilIdle);
}

export async function signInAgain(device: TestDevice) {
  await device.runtime.auth.signIn(CREDENTIALS);
  await waitUntilIdle();
}

export async function startOfflineDevice() {
  const device = await startSignedUpDevice();
  device.phone.setOnline(false);
  return device;
}

/** The trip is synced, and its city is Albany. */
export async function startDeviceWithTrip() {
  const device = await startSignedUpDevice();
  await addTrip(device, { city: 'Albany' });
  return device;
}

export async function startDevicesWithTrip() {
  const device = await startDeviceWithTrip();
  return { device, otherDevice: await startSecondDevice(device) };
}
