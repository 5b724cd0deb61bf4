import { buildTripFields } from '../../test/builders';
import {
  buildApiError,
  delayNextResponse,
  failNextRequest,
  INJECTED_MESSAGE,
} from '../../test/faultInjection';
import { addTrip, deleteTrip, editTrip, startDeviceWithTrip } from '../../test/syncScenarios';
import { startSignedUpDevice, waitUntilIdle } from '../../test/testDevice';

describe('a rejected create', () => {
  async function rejectCreate(status = 422) {
    const device = await startSignedUpDevice();
    failNextRequest(device, 'createTrip', buildApiError(status));
    await addTrip(device);
    return device;
  }

  test.each([400, 403, 404, 409, 413, 422])('shows the reason of status %d', async status => {
    const device = await rejectCreate(status);

    expect(device.records.trips[0].sync).toEqual({ status: 'failed', message: INJECTED_MESSAGE });
  });

  test('stays failed after a restart, and is not sent again', async () => {
    const device = await rejectCreate();

    await device.restartApp();

    expect(device.records.trips).toMatchObject([{ sync: { status: 'failed' } }]);
    expect(device.listCalls('createTrip')).toHaveLength(1);
  });

  test('is replaced by an edit', async () => {
    const device = await rejectCreate();

    await editTrip(device, { city: 'Buffalo' });

    expect(device.serverTrips).toMatchObject([{ city: 'Buffalo' }]);
    expect(device.operations).toEqual([]);
  });

  test('is sent again by a retry', async () => {
    const device = await rejectCreate();

    await device.traveler.retryFailedOperations();

    expect(device.serverTrips).toHaveLength(1);
  });

  test('disappears without a request when the trip is deleted', async () => {
    const device = await rejectCreate();

    await deleteTrip(device);

    expect(device.records.trips).toEqual([]);
    expect(device.listCalls('deleteTrip')).toEqual([]);
  });

  test('is sent again when its deletion is undone', async () => {
    const device = await rejectCreate();
    const undoDeletion = await deleteTrip(device);

    await undoDeletion();

    expect(device.serverTrips).toHaveLength(1);
  });
});

describe('a rejected edit', () => {
  /** Queues edits to Buffalo and to Corning, and then a trip in Denver. The first is rejected. */
  async function rejectFirstEdit() {
    const device = await startDeviceWithTrip();
    device.phone.setOnline(false);
    await editTrip(device, { city: 'Buffalo' });
    await editTrip(device, { city: 'Corning' });
    await addTrip(device, { city: 'Denver' });
    failNextRequest(device, 'updateTrip');
    await device.goOnline();
    return device;
  }

  test('holds back only later operations on the same trip', async () => {
    const device = await rejectFirstEdit();

    expect(device.serverTrips).toMatchObject([{ city: 'Albany' }, { city: 'Denver' }]);
    expect(device.records.trips[0]).toMatchObject({ city: 'Corning', sync: { status: 'failed' } });
  });

  test('is replaced, with those operations, by a new edit', async () => {
    const device = await rejectFirstEdit();

    await editTrip(device, { city: 'Elmira' });

    const sentCities = device.listCalls('updateTrip').map(({ args }) => args[1].city);
    expect(sentCities).toEqual(['Buffalo', 'Elmira']);
    expect(device.operations).toEqual([]);
  });

  test("leaves the server's version when it is discarded", async () => {
    const device = await rejectFirstEdit();

    await device.traveler.actions.discardTripChanges(device.records.trips[0].id);
    await device.restartApp();

    expect(device.records.trips).toMatchObject([{ city: 'Albany' }, { city: 'Denver' }]);
  });

  test('keeps its position in the queue when it is retried', async () => {
    const device = await rejectFirstEdit();

    await device.traveler.retryFailedOperations();

    expect(device.serverTrips[0].city).toBe('Corning');
  });

  test('causes no conflict when the trip is deleted and restored', async () => {
    const device = await rejectFirstEdit();
    const undoDeletion = await deleteTrip(device);

    await undoDeletion();

    expect(device.serverTrips[0].city).toBe('Corning');
  });
});

describe('a rejected change to another record', () => {
  async function rejectThresholds() {
    const device = await startSignedUpDevice();
    failNextRequest(device, 'updateThresholds');
    await device.traveler.actions.updateThresholds([
      { state: 'NY', days: 100 },
      { state: 'CA', days: 100 },
    ]);
    await waitUntilIdle();
    return device;
  }

  test('is replaced by a new value for the same setting', async () => {
    const device = await startSignedUpDevice();
    await device.traveler.actions.updateSettings({ warnMarginDays: 999 }).then(waitUntilIdle);

    await device.traveler.actions.updateSettings({ warnMarginDays: 20 }).then(waitUntilIdle);

    expect(device.serverAccount.settings.warnMarginDays).toBe(20);
    expect(device.operations).toEqual([]);
  });

  test('is replaced by the removal of its period abroad', async () => {
    const device = await startSignedUpDevice();
    failNextRequest(device, 'saveAbroadPeriod');
    const [period] = await device.traveler.actions.addAbroadPeriods([buildTripFields()]);
    await waitUntilIdle();

    await device.traveler.actions.removeAbroadPeriod(period.id).then(waitUntilIdle);

    expect(device.operations).toEqual([]);
  });

  test('is kept when a new change covers only some of its records', async () => {
    const device = await rejectThresholds();

    await device.traveler.actions.updateThresholds([{ state: 'NY', days: 150 }]);

    expect(device.records.thresholds).toMatchObject({ NY: 150, CA: 100 });
  });

  test('is kept when it records an alert and a different alert follows', async () => {
    const device = await startSignedUpDevice();
    const { updateSettings } = device.traveler.actions;
    failNextRequest(device, 'updateSettings');
    await updateSettings({ lastAlertByState: { '2026:NY': 'reached' } }).then(waitUntilIdle);

    await updateSettings({ lastAlertByState: { '2026:CA': 'reached' } }).then(waitUntilIdle);

    expect(device.records.settings.lastAlertByState).toEqual({
      '2026:NY': 'reached',
      '2026:CA': 'reached',
    });
  });

  test('releases the operations behind it when it is discarded', async () => {
    const device = await rejectThresholds();
    await device.traveler.actions.updateThresholds([{ state: 'NY', days: 150 }]);

    await device.traveler.actions.discardFailedOperation(device.operations[0]).then(waitUntilIdle);

    expect(device.serverAccount.thresholds).toEqual({ NY: 150 });
  });

  test('cannot be discarded while its retry is in flight', async () => {
    const device = await rejectThresholds();
    const [failedOperation] = device.operations;
    delayNextResponse(device, 'updateThresholds');
    device.traveler.retryFailedOperations();

    await device.traveler.actions.discardFailedOperation(failedOperation);

    expect(device.operations).toHaveLength(1);
  });
});
