import { listDates } from '../src/domain/dateRange';
import { getLocationDayKey } from '../src/domain/locationDay';
import type { Stay } from '../src/domain/trip';
import type { Position } from '../src/platform/services';
import { startSignedUpDevice, type TestDevice, waitUntilIdle } from './testDevice';

export const HOUR_MS = 60 * 60_000;

export const MANHATTAN = { latitude: 40.758123, longitude: -73.985567 };
export const HOBOKEN = { latitude: 40.744321, longitude: -74.032456 };
export const TORONTO = { latitude: 43.653226, longitude: -79.383184 };

export function buildPosition(overrides: Partial<Position> = {}): Position {
  return { ...MANHATTAN, timestampMs: Date.now(), speedMetersPerSecond: null, ...overrides };
}

const SystemDateTimeFormat = Intl.DateTimeFormat;

/** As on Hermes, only formatters that are built afterwards see the new zone. */
export function setTimeZone(timeZone: string) {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locales, options) =>
        new SystemDateTimeFormat(locales, { ...options, timeZone: options?.timeZone ?? timeZone }),
    );
}

/** Starts each test of the file at `isoTime`, on a phone in New York's time zone. */
export function installFakeClock(isoTime: string) {
  beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse(isoTime) });
    setTimeZone('America/New_York');
  });
  afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
  });
}

export async function advanceClock(durationMs: number) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await waitUntilIdle();
}

/** Returns a device with tracking on and no position yet. */
export async function startTrackingDevice() {
  const device = await startSignedUpDevice();
  await device.traveler.tracker.enableTracking();
  await waitUntilIdle();
  return device;
}

/** Reports a position to the watch, if one is running. */
export async function moveDevice(device: TestDevice, overrides: Partial<Position> = {}) {
  device.phone.positionListener?.(buildPosition(overrides));
  await waitUntilIdle();
}

export async function addDetectedDays(device: TestDevice, { state, ...range }: Stay) {
  for (const date of listDates(range)) {
    await device.traveler.actions.addLocationDay({ date, state });
  }
  await waitUntilIdle();
}

/** Returns keys such as "2026-03-03:NY". */
export function listLocationDayKeys(device: TestDevice) {
  return device.records.locationDays.map(getLocationDayKey);
}

export function listNotificationTitles(device: TestDevice) {
  return device.phone.shownNotifications.map(({ title }) => title);
}
