import { signInAgain } from '../../test/syncScenarios';
import {
  startSecondDevice,
  startSignedUpDevice,
  type TestDevice,
  waitUntilIdle,
} from '../../test/testDevice';
import {
  advanceClock,
  buildPosition,
  HOBOKEN,
  HOUR_MS,
  installFakeClock,
  listLocationDayKeys,
  listNotificationTitles,
  moveDevice,
  startTrackingDevice,
} from '../../test/tracking';
import type { Role } from '../api/types';

installFakeClock('2026-03-03T13:12:00Z');

async function changeRole({ runtime }: TestDevice, role: Role) {
  await runtime.auth.getSession()?.api.account.updateAccount({ role }).then(runtime.auth.saveUser);
  await waitUntilIdle();
}

async function forceSignOut(device: TestDevice) {
  device.server.revokeSessions();
  await device.foregroundApp();
}

describe('checks', () => {
  test('takes a position as soon as tracking is turned on', async () => {
    const device = await startSignedUpDevice();
    device.phone.currentPosition = buildPosition();

    await device.traveler.tracker.enableTracking();
    await waitUntilIdle();

    expect(listLocationDayKeys(device)).toEqual(['2026-03-03:NY']);
  });

  test('takes a position every four hours, also after checks that found none', async () => {
    const device = await startTrackingDevice();
    const getCurrentPosition = jest.spyOn(device.phone.services.location, 'getCurrentPosition');

    await advanceClock(24 * HOUR_MS);

    expect(getCurrentPosition).toHaveBeenCalledTimes(6);
  });

  test('records each date of a phone that does not move', async () => {
    const device = await startTrackingDevice();
    device.phone.services.location.getCurrentPosition = async () => buildPosition();

    await advanceClock(24 * HOUR_MS);

    expect(listLocationDayKeys(device)).toEqual(['2026-03-03:NY', '2026-03-04:NY']);
  });

  test('records movement between checks', async () => {
    const device = await startTrackingDevice();

    await moveDevice(device, HOBOKEN);

    expect(listLocationDayKeys(device)).toEqual(['2026-03-03:NJ']);
  });

  test('takes a position on foreground', async () => {
    const device = await startTrackingDevice();
    device.phone.currentPosition = buildPosition();

    await device.foregroundApp();

    expect(listLocationDayKeys(device)).toEqual(['2026-03-03:NY']);
  });

  test('takes a position when the watch fails to start', async () => {
    const device = await startTrackingDevice();
    device.phone.currentPosition = buildPosition();
    jest
      .spyOn(device.phone.services.location, 'startWatching')
      .mockRejectedValue(new Error('The foreground service did not start'));

    await device.foregroundApp();

    expect(listLocationDayKeys(device)).toEqual(['2026-03-03:NY']);
  });

  test('watches again after a restart', async () => {
    const device = await startTrackingDevice();

    await device.restartApp();
    await moveDevice(device);

    expect(listLocationDayKeys(device)).toEqual(['2026-03-03:NY']);
  });
});

describe('turning on and off', () => {
  test('stays off when the permission is denied', async () => {
    const device = await startSignedUpDevice();
    device.phone.locationPermission = 'denied';

    const permission = await device.traveler.tracker.enableTracking();

    expect(permission).toBe('denied');
    expect(device.traveler.tracker.store.getState().enabledAtMs).toBeNull();
    expect(device.records.settings.trackingOn).toBe(false);
  });

  test('does not run on another device of the account', async () => {
    const tablet = await startSecondDevice(await startTrackingDevice());
    tablet.phone.currentPosition = buildPosition();

    await tablet.foregroundApp();

    expect(tablet.records.settings.trackingOn).toBe(true);
    expect(tablet.phone.positionListener).toBeNull();
    expect(listLocationDayKeys(tablet)).toEqual([]);
  });

  test.each<[string, (device: TestDevice) => Promise<void>]>([
    ['turning it off', device => device.traveler.tracker.disableTracking()],
    ['sign-out', device => device.runtime.auth.signOut()],
    ['a forced sign-out', forceSignOut],
    ['account deletion', device => device.runtime.auth.deleteAccount()],
    ['a role change', device => changeRole(device, 'professional')],
  ])('%s ends the watch, the checks and the timeout', async (_cause, stopTracking) => {
    const device = await startTrackingDevice();

    await stopTracking(device);
    const getCurrentPosition = jest.spyOn(device.phone.services.location, 'getCurrentPosition');
    await advanceClock(8 * HOUR_MS);

    expect(device.phone.positionListener).toBeNull();
    expect(getCurrentPosition).not.toHaveBeenCalled();
    expect(device.phone.scheduledNotifications.size).toBe(0);
  });

  test('ignores a position that arrives after tracking was turned off', async () => {
    const device = await startTrackingDevice();
    const { positionListener } = device.phone;

    await device.traveler.tracker.disableTracking();
    positionListener?.(buildPosition());
    await waitUntilIdle();

    expect(positionListener).not.toBeNull();
    expect(listLocationDayKeys(device)).toEqual([]);
  });

  test('stays off after signing out and in again', async () => {
    const device = await startTrackingDevice();
    await device.runtime.auth.signOut();

    await signInAgain(device);

    expect(device.phone.positionListener).toBeNull();
  });

  test('stays off after the role changes back to traveler', async () => {
    const device = await startTrackingDevice();
    await changeRole(device, 'professional');

    await changeRole(device, 'traveler');

    expect(device.traveler.tracker.store.getState().enabledAtMs).toBeNull();
  });
});

describe('a forced sign-out', () => {
  test('says in a notification that tracking has stopped', async () => {
    const device = await startTrackingDevice();

    await forceSignOut(device);

    expect(listNotificationTitles(device)).toEqual(['Location tracking has stopped']);
  });

  test('shows no notification when tracking was off', async () => {
    const device = await startSignedUpDevice();

    await forceSignOut(device);

    expect(device.authState.status).toBe('signedOut');
    expect(listNotificationTitles(device)).toEqual([]);
  });

  test('resumes tracking at the next sign-in', async () => {
    const device = await startTrackingDevice();
    await forceSignOut(device);

    await signInAgain(device);
    await moveDevice(device);

    expect(listLocationDayKeys(device)).toEqual(['2026-03-03:NY']);
  });
});
