import { createLatch, failWritesAtKey } from '../../test/faultInjection';
import { addTrip, buildTripBatch, editTrip, startOfflineDevice } from '../../test/syncScenarios';
import { startSignedUpDevice, waitUntilIdle } from '../../test/testDevice';
import { StorageError } from '../stores/jsonStorage';

test('uploads exactly three trips that were saved offline before the app was killed', async () => {
  const device = await startOfflineDevice();
  for (const state of ['NY', 'CA', 'FL'] as const) {
    await addTrip(device, { state });
  }

  await device.restartApp();
  await device.goOnline();

  expect(device.serverTrips.map(({ state }) => state)).toEqual(['NY', 'CA', 'FL']);
  expect(device.operations).toEqual([]);
});

test('neither confirms nor shows a save before its storage write ends', async () => {
  const device = await startOfflineDevice();
  const { released, release } = createLatch();
  jest.spyOn(device.phone.services.storage, 'setItems').mockReturnValueOnce(released);
  const onSaved = jest.fn();

  device.traveler.actions.createTrips(buildTripBatch(1)).then(onSaved);
  await waitUntilIdle();
  const stateBeforeWrite = { saveCount: onSaved.mock.calls.length, trips: device.records.trips };
  await release();

  expect(stateBeforeWrite).toEqual({ saveCount: 0, trips: [] });
  expect(onSaved).toHaveBeenCalled();
  expect(device.records.trips).toMatchObject([{ sync: { status: 'pending' } }]);
});

test('stores each trip under its own key, with the format version and the user id', async () => {
  const device = await startSignedUpDevice();

  const { id } = await addTrip(device);

  const userId = device.serverAccount.user.id;
  expect([...device.phone.storedItems.keys()]).toContain(`stayline:v1:user:${userId}:trip:${id}`);
});

describe.each(['operation:3', 'queueCommit'])('when an import stops at the key %s', keyPart => {
  async function interruptImport() {
    const device = await startSignedUpDevice();
    const writeFailure = failWritesAtKey(device, 'setItems', keyPart);
    await expect(device.traveler.actions.createTrips(buildTripBatch(3))).rejects.toThrow(
      StorageError,
    );
    writeFailure.mockRestore();
    return device;
  }

  test('none of it appears after a restart', async () => {
    const device = await interruptImport();

    await device.restartApp();

    expect(device.records.trips).toEqual([]);
  });

  test('a later save uploads only its own trip', async () => {
    const device = await interruptImport();

    await addTrip(device, { state: 'CA' });
    await device.restartApp();

    expect(device.serverTrips).toMatchObject([{ state: 'CA' }]);
  });
});

test('a replaced operation stays out of the queue when its key cannot be removed', async () => {
  const device = await startSignedUpDevice();
  await addTrip(device, { incomeCents: -1 });
  failWritesAtKey(device, 'removeItems', 'operation:1');

  await editTrip(device, { incomeCents: 100 });
  await addTrip(device, { incomeCents: 200 });
  await device.restartApp();

  expect(device.operations).toEqual([]);
  expect(device.serverTrips).toMatchObject([{ incomeCents: 100 }, { incomeCents: 200 }]);
});

test('keeps the order of more than nine operations across a restart', async () => {
  const device = await startOfflineDevice();
  await addTrip(device);
  for (let incomeCents = 1; incomeCents <= 11; incomeCents += 1) {
    await editTrip(device, { incomeCents });
  }
  device.phone.storedItems = new Map([...device.phone.storedItems].sort());

  await device.restartApp();
  await device.goOnline();

  expect(device.serverTrips).toMatchObject([{ incomeCents: 11 }]);
});
