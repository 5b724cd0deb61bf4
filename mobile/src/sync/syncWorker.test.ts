import { buildTrip } from '../../test/builders';
import { buildApiError, delayNextResponse, failNextRequest } from '../../test/faultInjection';
import { addTrip, startOfflineDevice } from '../../test/syncScenarios';
import { startSignedUpDevice, type TestDevice, waitUntilIdle } from '../../test/testDevice';
import * as clock from '../domain/clock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

async function measureRetryDelays(retryCount: number) {
  const delaysSeconds: number[] = [];
  while (delaysSeconds.length < retryCount) {
    const startMs = Date.now();
    jest.advanceTimersToNextTimer();
    await waitUntilIdle();
    delaysSeconds.push((Date.now() - startMs) / 1000);
  }
  return delaysSeconds;
}

describe('triggers', () => {
  test.each<[string, (device: TestDevice) => unknown]>([
    ['a save', device => device.traveler.actions.updateSettings({ homeState: 'FL' })],
    ['a launch', device => device.restartApp()],
    ['a return to the foreground', device => device.phone.foregroundEvents.emit()],
    ['a reconnection', ({ phone }) => [false, true].forEach(isOnline => phone.setOnline(isOnline))],
    ['pull-to-refresh', device => device.traveler.syncWorker.syncNow()],
  ])('syncs after %s', async (_trigger, triggerSync) => {
    const device = await startSignedUpDevice();
    const trips = device.serverAccount.trips.createTrips([buildTrip()]);

    await triggerSync(device);
    await waitUntilIdle();

    expect(device.records.trips).toEqual(trips);
  });

  test('runs one more sync for all the requests made during a sync', async () => {
    const device = await startSignedUpDevice();
    device.apiCalls.length = 0;
    const deliverResponse = delayNextResponse(device, 'listChangedTrips');

    for (let index = 0; index < 5; index += 1) {
      await device.syncRecords();
    }
    await deliverResponse();

    expect(device.listCalls('listChangedTrips')).toHaveLength(2);
  });
});

describe('backoff', () => {
  test.each([
    [1, [2, 4, 8, 16, 32, 64, 128, 256, 300, 300]],
    [0, [1, 2, 4, 8, 16, 32, 64, 128, 150, 150]],
  ])('doubles up to a limit when Math.random returns %d', async (randomValue, expectedDelays) => {
    const device = await startOfflineDevice();
    const random = jest.spyOn(Math, 'random').mockReturnValue(randomValue);
    await addTrip(device);

    const delaysSeconds = await measureRetryDelays(10);
    random.mockRestore();

    expect(delaysSeconds).toEqual(expectedDelays);
  });

  test('has no retry limit', async () => {
    const device = await startSignedUpDevice();
    const { transport } = device;
    device.transport = () => Promise.reject(buildApiError(503));
    await addTrip(device);
    await measureRetryDelays(1100);

    device.transport = transport;
    await measureRetryDelays(1);

    expect(device.serverTrips).toHaveLength(1);
  });

  test('is reset by a successful sync', async () => {
    const device = await startOfflineDevice();
    await addTrip(device);
    await measureRetryDelays(3);

    await device.goOnline();

    expect(device.traveler.syncWorker.store.getState().failedAttemptCount).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('ends at sign-out', async () => {
    const device = await startOfflineDevice();
    await addTrip(device);

    await device.runtime.auth.signOut();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('time zone', () => {
  function changeTimeZone() {
    const timeZone = clock.getTimeZone() === 'America/Boise' ? 'America/Nome' : 'America/Boise';
    jest.spyOn(clock, 'getTimeZone').mockReturnValue(timeZone);
    return timeZone;
  }

  test('is sent on reconnection when it changed offline', async () => {
    const device = await startOfflineDevice();
    const timeZone = changeTimeZone();
    await device.syncRecords();

    await device.goOnline();

    expect(device.serverAccount.settings.timeZone).toBe(timeZone);
  });

  test('is sent once for each change', async () => {
    const device = await startSignedUpDevice();
    device.apiCalls.length = 0;
    const timeZone = changeTimeZone();

    await device.syncRecords();
    await device.syncRecords();

    expect(device.listCalls('updateSettings')).toMatchObject([{ args: [{ timeZone }] }]);
  });

  test('does not fail the sync when the server rejects it', async () => {
    const device = await startSignedUpDevice();
    changeTimeZone();
    failNextRequest(device, 'updateSettings');

    await expect(device.traveler.syncWorker.syncNow()).resolves.toBeUndefined();
    expect(device.operations).toEqual([]);
  });
});
