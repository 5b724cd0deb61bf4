import { delayNextResponse } from '../../test/faultInjection';
import {
  buildTripBatch,
  deleteTrip,
  editTrip,
  startDevicesWithTrip,
  startDeviceWithTrip,
} from '../../test/syncScenarios';
import {
  startSecondDevice,
  startSignedUpDevice,
  type TestDevice,
  waitUntilIdle,
} from '../../test/testDevice';

function expectRestoredTrip(device: TestDevice) {
  expect(device.serverTrips).toMatchObject([{ city: 'Albany' }]);
  expect([...device.records.tripsById.values()]).toEqual(device.serverTrips);
}

test('restores a trip whose deletion has synced', async () => {
  const device = await startDeviceWithTrip();
  const undoDeletion = await deleteTrip(device);

  await undoDeletion();

  expectRestoredTrip(device);
});

test('restores a trip whose deletion is in flight', async () => {
  const device = await startDeviceWithTrip();
  const deliverResponse = delayNextResponse(device, 'deleteTrip');
  const undoDeletion = await deleteTrip(device);

  await undoDeletion();
  await deliverResponse();

  expectRestoredTrip(device);
});

test('restores a trip that was deleted offline', async () => {
  const device = await startDeviceWithTrip();
  device.phone.setOnline(false);
  const undoDeletion = await deleteTrip(device);

  await undoDeletion();
  await device.goOnline();

  expectRestoredTrip(device);
});

test('does not overwrite a version that another device has restored', async () => {
  const { device, otherDevice } = await startDevicesWithTrip();
  const undoDeletion = await deleteTrip(device);
  await editTrip(otherDevice, { city: 'Buffalo' });
  const [trip] = otherDevice.records.trips;
  await otherDevice.traveler.actions.keepLocalVersion(trip, trip.sync.serverTrip);
  await waitUntilIdle();
  await device.syncRecords();

  await undoDeletion();

  expect(device.serverTrips).toMatchObject([{ city: 'Buffalo' }]);
  expect(device.records.trips).toMatchObject([{ sync: { status: 'conflict' } }]);
});

test('undoes a synced import, except for a trip that another device has edited', async () => {
  const device = await startSignedUpDevice();
  const importedTrips = await device.traveler.actions.createTrips(buildTripBatch(3));
  await waitUntilIdle();
  await editTrip(await startSecondDevice(device), { city: 'Buffalo' });
  await device.syncRecords();

  await device.traveler.actions.deleteTrips(importedTrips).then(waitUntilIdle);

  expect(device.serverTrips).toMatchObject([{ city: 'Buffalo' }]);
  expect(device.records.trips).toMatchObject([{ sync: { status: 'conflict' } }]);
});
