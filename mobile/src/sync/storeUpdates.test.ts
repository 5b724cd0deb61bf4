import { buildTripFields } from '../../test/builders';
import { failNextRequest } from '../../test/faultInjection';
import { startSignedUpDevice, type TestDevice, waitUntilIdle } from '../../test/testDevice';

async function startDeviceWithTrips(tripCount: number) {
  const device = await startSignedUpDevice();
  await device.traveler.actions.createTrips(Array(tripCount).fill(buildTripFields()));
  await waitUntilIdle();
  return device;
}

function collectPublishedRecords({ traveler }: TestDevice) {
  const publishedRecords = new Set();
  traveler.recordStore.subscribe(({ local }) => publishedRecords.add(local));
  return publishedRecords;
}

test.each(['trips', 'locationDays', 'abroadPeriods'])(
  'keeps the identity of %s when a setting changes',
  async listName => {
    const device = await startDeviceWithTrips(1);
    const previousRecords = device.records;

    await device.traveler.actions.updateSettings({ remindersOn: false });
    await waitUntilIdle();

    expect(previousRecords).toHaveProperty(listName);
    expect(device.records[listName]).toBe(previousRecords[listName]);
  },
);

test('rebuilds the records once to queue 30 deletes, and once for their sync', async () => {
  const device = await startDeviceWithTrips(30);
  const publishedRecords = collectPublishedRecords(device);

  await device.traveler.actions.deleteTrips(device.records.trips);
  await waitUntilIdle();

  expect(device.serverTrips).toEqual([]);
  expect(publishedRecords.size).toBe(2);
});

test('completes the rest of a group when the server rejects one operation', async () => {
  const device = await startDeviceWithTrips(3);
  const { trips } = device.records;
  failNextRequest(device, 'deleteTrip');

  await device.traveler.actions.deleteTrips(trips);
  await waitUntilIdle();

  expect(device.operations).toMatchObject([{ tripId: trips[0].id, failure: expect.anything() }]);
});

test('completes the sent part of a group when the connection drops', async () => {
  const device = await startDeviceWithTrips(3);
  const { trips } = device.records;
  device.transport = async (_call, handleCall) => {
    device.phone.setOnline(false);
    return handleCall();
  };

  await device.traveler.actions.deleteTrips(trips);
  await waitUntilIdle();

  expect(device.operations).toMatchObject([{ tripId: trips[1].id }, { tripId: trips[2].id }]);
});
