import type { TestDevice } from '../../test/testDevice';
import {
  advanceClock,
  HOBOKEN,
  HOUR_MS,
  installFakeClock,
  moveDevice,
  startTrackingDevice,
  TORONTO,
} from '../../test/tracking';
import { getToday } from '../domain/clock';
import type { LocationPermission } from '../platform/services';
import { describeTracking, findTrackingProblem } from './trackingStatus';

const START_TIME = '2026-03-03T13:12:00Z';

installFakeClock(START_TIME);

function getTrackingProblem({ traveler }: TestDevice) {
  return findTrackingProblem(traveler.tracker.store.getState());
}

function getTrackingDescription({ traveler }: TestDevice) {
  // Some ICU versions put a narrow no-break space before AM.
  return describeTracking(traveler.tracker.store.getState(), getToday()).replace(/\s/g, ' ');
}

function listScheduledNotifications({ phone }: TestDevice) {
  return Array.from(phone.scheduledNotifications.values(), ({ title, timestampMs }) => ({
    title,
    hoursAfterStart: (timestampMs - Date.parse(START_TIME)) / HOUR_MS,
  }));
}

async function changePermission(device: TestDevice, permission: LocationPermission) {
  device.phone.locationPermission = permission;
  await device.foregroundApp();
}

describe('the last check', () => {
  test.each([
    [{}, 'Last checked 8:12 AM, in New York'],
    [TORONTO, 'Last checked 8:12 AM, not in a US state'],
    [{ speedMetersPerSecond: 240 }, 'Waiting for the first check'],
    [
      { timestampMs: Date.parse('2026-03-02T22:05:00Z') },
      'Last checked Mar 2 at 5:05 PM, in New York',
    ],
  ])('after %j reads "%s"', async (position, expectedText) => {
    const device = await startTrackingDevice();

    await moveDevice(device, position);
    await device.restartApp();

    expect(getTrackingDescription(device)).toBe(expectedText);
  });

  test('is not replaced by an older position', async () => {
    const device = await startTrackingDevice();
    await moveDevice(device);

    await moveDevice(device, { ...HOBOKEN, timestampMs: Date.now() - HOUR_MS });

    expect(getTrackingDescription(device)).toBe('Last checked 8:12 AM, in New York');
  });
});

describe('the timeout notification', () => {
  test('is scheduled when no position ever arrives', async () => {
    const device = await startTrackingDevice();

    expect(listScheduledNotifications(device)).toEqual([
      { title: 'No location since Tue, Mar 3', hoursAfterStart: 12 },
    ]);
  });

  test('is postponed by each position', async () => {
    const device = await startTrackingDevice();
    await advanceClock(20 * HOUR_MS);

    await moveDevice(device, TORONTO);

    expect(listScheduledNotifications(device)).toEqual([
      { title: 'No location since Wed, Mar 4', hoursAfterStart: 32 },
    ]);
  });

  test('is not postponed by failed checks, a restart or a cached position', async () => {
    const device = await startTrackingDevice();
    await advanceClock(9 * HOUR_MS);

    await device.restartApp();
    await moveDevice(device, { timestampMs: Date.parse(START_TIME) });

    expect(listScheduledNotifications(device)).toMatchObject([{ hoursAfterStart: 12 }]);
  });

  test('is not scheduled again after its delivery', async () => {
    const device = await startTrackingDevice();
    await advanceClock(12 * HOUR_MS);
    device.phone.scheduledNotifications.clear();

    await advanceClock(24 * HOUR_MS);

    expect(listScheduledNotifications(device)).toEqual([]);
  });
});

describe('problems', () => {
  test.each([
    ['denied', 'permissionDenied'],
    ['whileUsing', 'foregroundOnly'],
  ] as const)('a permission lowered to %s is reported as %s', async (permission, expected) => {
    const device = await startTrackingDevice();

    await changePermission(device, permission);

    expect(getTrackingProblem(device)).toBe(expected);
  });

  test('a restored permission restarts the watch', async () => {
    const device = await startTrackingDevice();
    await changePermission(device, 'denied');

    await changePermission(device, 'always');

    expect(getTrackingProblem(device)).toBeNull();
    expect(device.phone.positionListener).not.toBeNull();
  });

  test.each([
    [11, null],
    [12, 'positionTimeout'],
  ])('%d hours with no position are reported as %s', async (hourCount, expected) => {
    const device = await startTrackingDevice();

    await advanceClock(hourCount * HOUR_MS);

    expect(getTrackingProblem(device)).toBe(expected);
  });

  test.each<[string, (device: TestDevice) => Promise<void>]>([
    ['a new position', device => moveDevice(device)],
    ['turning tracking off', device => device.traveler.tracker.disableTracking()],
  ])('%s clears a timeout', async (_cause, clearProblem) => {
    const device = await startTrackingDevice();
    await advanceClock(12 * HOUR_MS);

    await clearProblem(device);

    expect(getTrackingProblem(device)).toBeNull();
  });
});
