import {
  buildApiError,
  delayNextResponse,
  failNextRequest,
  failWritesAtKey,
  loseNextResponse,
} from '../../test/faultInjection';
import {
  addTrip,
  OTHER_TRAVELER,
  signInAgain,
  startDevicesWithTrip,
  startDeviceWithTrip,
  startOfflineDevice,
} from '../../test/syncScenarios';
import {
  CREDENTIALS,
  startSignedUpDevice,
  type TestDevice,
  waitUntilIdle,
} from '../../test/testDevice';
import { StorageError } from '../stores/jsonStorage';

function expectClearedDevice({ phone }: TestDevice) {
  const keys = [...phone.storedItems.keys()];
  expect(keys.filter(key => !key.endsWith(':device:hasRequestedNotifications'))).toEqual([]);
  expect(phone).toMatchObject({ secret: null, sharedFiles: [], positionListener: null });
  expect(phone.scheduledNotifications.size).toBe(0);
}

describe('a forced sign-out', () => {
  async function expireSessionWithTwoQueuedTrips() {
    const device = await startOfflineDevice();
    await addTrip(device, { state: 'NY' });
    await addTrip(device, { state: 'CA' });
    device.server.revokeSessions();
    await device.goOnline();
    return device;
  }

  test('follows a rejected refresh token, and lasts across a restart', async () => {
    const device = await expireSessionWithTwoQueuedTrips();

    await device.restartApp();

    expect(device.authState).toEqual({
      status: 'signedOut',
      reason: 'expired',
      email: CREDENTIALS.email,
    });
    expect(device.phone.secret).toBeNull();
  });

  test('uploads both queued trips at the next sign-in', async () => {
    const device = await expireSessionWithTwoQueuedTrips();

    await signInAgain(device);

    expect(device.serverTrips).toMatchObject([{ state: 'NY' }, { state: 'CA' }]);
  });

  test('gives neither trip to a different account on the phone', async () => {
    const device = await expireSessionWithTwoQueuedTrips();

    await device.runtime.auth.signUp(OTHER_TRAVELER).then(waitUntilIdle);

    expect(device.records.trips).toEqual([]);
    expect(device.server.findAccount(OTHER_TRAVELER.email).trips.listLiveTrips()).toEqual([]);
  });

  test("keeps the queue through a different account's sign-out", async () => {
    const device = await expireSessionWithTwoQueuedTrips();
    await device.runtime.auth.signUp(OTHER_TRAVELER);
    await device.runtime.auth.signOut();

    await signInAgain(device);

    expect(device.serverTrips).toHaveLength(2);
  });

  test('stops tracking, and says so in a notification', async () => {
    const device = await startSignedUpDevice();
    await device.traveler.tracker.enableTracking().then(waitUntilIdle);

    device.server.revokeSessions();
    await device.syncRecords();

    expect(device.phone.positionListener).toBeNull();
    expect(device.phone.shownNotifications).toMatchObject([{ id: 'signed-out' }]);
  });

  test('shows no notification when tracking was off', async () => {
    const device = await expireSessionWithTwoQueuedTrips();

    expect(device.phone.shownNotifications).toEqual([]);
  });
});

describe('a chosen sign-out', () => {
  test('clears records, unsynced changes, tracking, tokens and exports, also offline', async () => {
    const device = await startDeviceWithTrip();
    device.phone.setOnline(false);
    await device.traveler.tracker.enableTracking();
    await addTrip(device);
    device.phone.sharedFiles.push({
      fileName: 'trips.csv',
      mimeType: 'text/csv',
      content: '',
      encoding: 'utf8',
    });

    await device.runtime.auth.signOut();

    expect(device.authState).toEqual({ status: 'signedOut' });
    expectClearedDevice(device);
  });

  test('revokes the session on the server', async () => {
    const device = await startSignedUpDevice();
    const { accessToken } = JSON.parse(device.phone.secret);

    await device.runtime.auth.signOut().then(waitUntilIdle);

    expect(() => device.server.authenticateRequest(accessToken)).toThrow('Sign in again');
  });

  test('keeps a late response out of storage', async () => {
    const device = await startSignedUpDevice();
    const deliverResponse = delayNextResponse(device, 'createTrip');
    await addTrip(device);

    await device.runtime.auth.signOut();
    await deliverResponse();

    expectClearedDevice(device);
  });

  test('leaves no trip missing when it is interrupted', async () => {
    const { otherDevice: device } = await startDevicesWithTrip();
    failWritesAtKey(device, 'removeItems', ':settings');
    device.phone.setOnline(false);
    await device.runtime.auth.signOut();

    await device.restartApp();
    await device.goOnline();

    expect(device.records.trips).toHaveLength(1);
  });
});

describe('account deletion', () => {
  test('clears this device at once, and another at its next request', async () => {
    const { device, otherDevice } = await startDevicesWithTrip();

    await device.runtime.auth.deleteAccount();
    await otherDevice.syncRecords();

    expect(otherDevice.authState).toEqual({ status: 'signedOut', reason: 'accountDeleted' });
    expectClearedDevice(device);
    expectClearedDevice(otherDevice);
  });

  test('clears the device at the next sync when its response was lost', async () => {
    const device = await startDeviceWithTrip();
    loseNextResponse(device, 'deleteAccount');
    await expect(device.runtime.auth.deleteAccount()).rejects.toThrow("Can't reach Stayline");

    await device.syncRecords();

    expectClearedDevice(device);
  });

  test('keeps the records when the server fails', async () => {
    const device = await startDeviceWithTrip();
    failNextRequest(device, 'deleteAccount', buildApiError(500));

    await expect(device.runtime.auth.deleteAccount()).rejects.toMatchObject({ status: 500 });

    expect(device.records.trips).toHaveLength(1);
  });

  test("does not clear the next user's records when its response is late", async () => {
    const device = await startSignedUpDevice();
    const deliverResponse = delayNextResponse(device, 'deleteAccount');
    device.runtime.auth.deleteAccount();
    await device.syncRecords();
    await device.runtime.auth.signUp(OTHER_TRAVELER);
    await addTrip(device);

    await deliverResponse();

    expect(device.records.trips).toHaveLength(1);
  });
});

describe('a sign-in', () => {
  test('closes an open session, whose saves would overwrite queued operations', async () => {
    const device = await startSignedUpDevice();
    const { actions } = device.traveler;

    await signInAgain(device);

    await expect(actions.updateSettings({ homeState: 'FL' })).rejects.toThrow(StorageError);
  });

  test('fails when the keychain cannot store the tokens', async () => {
    const device = await startSignedUpDevice();
    await device.runtime.auth.signOut();
    const { secureStorage } = device.phone.services;
    jest.spyOn(secureStorage, 'writeSecret').mockRejectedValue(new Error('Keychain is locked'));

    await expect(signInAgain(device)).rejects.toThrow('Keychain is locked');

    expect(device.authState.status).toBe('signedOut');
  });
});
