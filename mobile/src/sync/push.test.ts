import { buildTripFields } from '../../test/builders';
import {
  buildApiError,
  delayNextResponse,
  failNextRequest,
  failWritesAtKey,
  loseNextResponse,
} from '../../test/faultInjection';
import {
  addTrip,
  buildTripBatch,
  deleteTrip,
  editTrip,
  startDeviceWithTrip,
  startOfflineDevice,
} from '../../test/syncScenarios';
import { startSignedUpDevice, waitUntilIdle } from '../../test/testDevice';

const WRITE_CALL_NAMES = [
  'createTrips',
  'updateSettings',
  'updateTrip',
  'updateThresholds',
  'createTrip',
  'saveLocationDays',
  'saveAbroadPeriod',
  'deleteTrip',
  'deleteAbroadPeriod',
];

/** Queues one operation for each of WRITE_CALL_NAMES, in that order. */
async function queueEveryWrite() {
  const device = await startOfflineDevice();
  const { actions } = device.traveler;
  const [editedTrip, deletedTrip] = await actions.createTrips(buildTripBatch(2));
  await actions.updateSettings({ homeState: 'FL' });
  await editTrip(device, { state: 'CA' }, editedTrip);
  await actions.updateThresholds([{ state: 'NY', days: 184 }]);
  await addTrip(device, { state: 'TX' });
  await actions.addLocationDay({ date: '2026-05-01', state: 'NJ' });
  const [period] = await actions.addAbroadPeriods([buildTripFields()]);
  await deleteTrip(device, deletedTrip);
  await actions.removeAbroadPeriod(period.id);
  await waitUntilIdle();
  device.apiCalls.length = 0;
  return device;
}

test('sends every kind of record through one queue, in order, and then pulls', async () => {
  const device = await queueEveryWrite();

  await device.goOnline();

  const expectedNames = [...WRITE_CALL_NAMES, 'listChangedTrips'];
  expect(device.listCalls(...expectedNames).map(({ name }) => name)).toEqual(expectedNames);
});

test.each(WRITE_CALL_NAMES)('repeats %s safely after a lost response', async callName => {
  const device = await queueEveryWrite();
  loseNextResponse(device, callName);

  await device.goOnline();
  await device.syncRecords();

  expect(device.listCalls(callName)).toHaveLength(2);
  expect(device.operations).toEqual([]);
  expect(device.records).toMatchObject({
    trips: [{ state: 'CA' }, { state: 'TX' }],
    homeState: 'FL',
    thresholds: { NY: 184 },
    locationDays: [{ state: 'NJ' }],
    abroadPeriods: [],
  });
});

test.each([408, 429, 500, 503])('keeps an operation pending after status %d', async status => {
  const device = await startSignedUpDevice();
  failNextRequest(device, 'createTrip', buildApiError(status));

  await addTrip(device);

  expect(device.records.trips).toMatchObject([{ sync: { status: 'pending' } }]);
});

test("keeps an operation until the server's record is in storage", async () => {
  const device = await startSignedUpDevice();
  failWritesAtKey(device, 'setItems', ':trip:');
  await addTrip(device);

  device.phone.setOnline(false);
  await device.restartApp();

  expect(device.records.trips).toMatchObject([{ sync: { status: 'pending' } }]);
});

test('bases an edit made during a request on the revision that the request returns', async () => {
  const device = await startDeviceWithTrip();
  const deliverResponse = delayNextResponse(device, 'updateTrip');
  await editTrip(device, { city: 'Buffalo' });

  await editTrip(device, { city: 'Corning' });
  await deliverResponse();

  expect(device.listCalls('updateTrip')).toHaveLength(2);
  expect(device.serverTrips).toMatchObject([{ city: 'Corning' }]);
});

test('splits consecutive creates into batches of 500', async () => {
  const device = await startOfflineDevice();
  await device.traveler.actions.createTrips(buildTripBatch(1002));

  await device.goOnline();

  const batchSizes = device.listCalls('createTrips').map(({ args }) => args[0].trips.length);
  expect(batchSizes).toEqual([500, 500, 2]);
  expect(device.serverTrips).toHaveLength(1002);
});

test('fails only the invalid trip of a rejected batch', async () => {
  const device = await startOfflineDevice();
  const trips = [100, -1, 300].map(incomeCents => buildTripFields({ incomeCents }));
  await device.traveler.actions.createTrips(trips);

  await device.goOnline();

  expect(device.serverTrips).toMatchObject([trips[0], trips[2]]);
  expect(device.operations).toMatchObject([
    { fields: trips[1], failure: { code: 'invalid_fields' } },
  ]);
});
