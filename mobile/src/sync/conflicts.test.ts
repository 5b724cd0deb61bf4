import { loseNextResponse } from '../../test/faultInjection';
import {
  addTrip,
  deleteTrip,
  editTrip,
  startDevicesWithTrip,
  startOfflineDevice,
} from '../../test/syncScenarios';
import {
  startSecondDevice,
  startSignedUpDevice,
  type TestDevice,
  waitUntilIdle,
} from '../../test/testDevice';

function buildConflict(localFields: object, serverTrip: object) {
  return [{ ...localFields, sync: { status: 'conflict', serverTrip } }];
}

async function keepLocalVersion(device: TestDevice) {
  const [trip] = device.records.trips;
  await device.traveler.actions.keepLocalVersion(trip, trip.sync.serverTrip);
  await waitUntilIdle();
}

function writeTrip(device: TestDevice, version: { city?: string; deleted?: boolean }) {
  return version.deleted ? deleteTrip(device) : editTrip(device, version);
}

describe.each([
  { name: 'two edits', local: { city: 'Corning' }, remote: { city: 'Buffalo' } },
  { name: 'an edit of a deleted trip', local: { city: 'Corning' }, remote: { deleted: true } },
  { name: 'a deletion of an edited trip', local: { deleted: true }, remote: { city: 'Buffalo' } },
])('$name', ({ local, remote }) => {
  async function causeConflict() {
    const { device, otherDevice } = await startDevicesWithTrip();
    await writeTrip(otherDevice, remote);
    await writeTrip(device, local);
    return device;
  }

  function expectSyncedVersion(device: TestDevice, version: object) {
    const { trips } = device.serverAccount.trips.listChangedTrips(0);
    expect(trips).toMatchObject([{ deleted: false, ...version }]);
    expect([...device.records.tripsById.values()]).toEqual(trips);
  }

  test('shows both versions, also after a restart', async () => {
    const device = await causeConflict();

    await device.restartApp();

    expect(device.records.trips).toMatchObject(buildConflict(local, remote));
  });

  test("stores this device's version when the user keeps it", async () => {
    const device = await causeConflict();

    await keepLocalVersion(device);

    expectSyncedVersion(device, local);
  });

  test("leaves the server's version when the user keeps that", async () => {
    const device = await causeConflict();

    await device.traveler.actions.discardTripChanges(device.records.trips[0].id);
    await waitUntilIdle();

    expectSyncedVersion(device, remote);
  });
});

test('conflicts with a version that arrived while the editor was open', async () => {
  const { device, otherDevice } = await startDevicesWithTrip();
  const [seenTrip] = device.records.trips;
  await editTrip(otherDevice, { city: 'Buffalo' });
  await device.syncRecords();

  await editTrip(device, { notes: 'Audit' }, seenTrip);

  expect(device.records.trips).toMatchObject(
    buildConflict({ notes: 'Audit' }, { city: 'Buffalo' }),
  );
});

test('conflicts again when the trip changed after the user compared the versions', async () => {
  const { device, otherDevice } = await startDevicesWithTrip();
  await editTrip(otherDevice, { city: 'Buffalo' });
  await editTrip(device, { city: 'Corning' });
  await editTrip(otherDevice, { city: 'Elmira' });

  await keepLocalVersion(device);

  expect(device.records.trips).toMatchObject(
    buildConflict({ city: 'Corning' }, { city: 'Elmira' }),
  );
});

test("does not let a repeated create overwrite another device's edit", async () => {
  const device = await startSignedUpDevice();
  loseNextResponse(device, 'createTrip');
  await addTrip(device, { city: 'Albany' });
  await editTrip(await startSecondDevice(device), { city: 'Buffalo' });

  await device.syncRecords();

  expect(device.records.trips).toMatchObject(
    buildConflict({ city: 'Albany' }, { city: 'Buffalo' }),
  );
});

test('does not conflict with its own save that synced while the editor was open', async () => {
  const device = await startOfflineDevice();
  const seenTrip = await addTrip(device);
  await device.goOnline();

  await editTrip(device, { city: 'Buffalo' }, seenTrip);

  expect(device.serverTrips).toMatchObject([{ city: 'Buffalo' }]);
});

test('merges changes to different settings from two devices', async () => {
  const { device, otherDevice } = await startDevicesWithTrip();
  await otherDevice.traveler.actions.updateSettings({ homeState: 'FL' }).then(waitUntilIdle);

  await device.traveler.actions.updateSettings({ warnMarginDays: 10 }).then(waitUntilIdle);

  expect(device.serverAccount.settings).toMatchObject({ homeState: 'FL', warnMarginDays: 10 });
});
