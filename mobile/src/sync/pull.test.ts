import { buildTrip, buildTripFields } from '../../test/builders';
import {
  buildApiError,
  delayNextResponse,
  failNextRequest,
  failWritesAtKey,
} from '../../test/faultInjection';
import {
  addTrip,
  buildTripBatch,
  deleteTrip,
  editTrip,
  startDevicesWithTrip,
  startDeviceWithTrip,
} from '../../test/syncScenarios';
import { startSignedUpDevice, waitUntilIdle } from '../../test/testDevice';

test("receives another device's changes to every kind of record", async () => {
  const { device, otherDevice } = await startDevicesWithTrip();
  const { actions } = otherDevice.traveler;
  await actions.updateSettings({ homeState: 'FL' });
  await actions.updateThresholds([{ state: 'NY', days: 184 }]);
  await actions.addLocationDay({ date: '2026-05-01', state: 'NJ' });
  await actions.addAbroadPeriods([buildTripFields()]);
  await editTrip(otherDevice, { city: 'Buffalo' });

  await device.syncRecords();

  expect(device.records).toEqual(otherDevice.records);
});

test('removes from storage what another device deleted', async () => {
  const { device, otherDevice } = await startDevicesWithTrip();
  const [period] = await device.traveler.actions.addAbroadPeriods([buildTripFields()]);
  await waitUntilIdle();
  await otherDevice.traveler.actions.removeAbroadPeriod(period.id);
  await deleteTrip(otherDevice);

  await device.syncRecords();
  device.phone.setOnline(false);
  await device.restartApp();

  expect(device.records).toMatchObject({ trips: [], abroadPeriods: [] });
});

test('continues from its stored cursor after a restart', async () => {
  const device = await startDeviceWithTrip();

  await device.restartApp();

  const [{ revision }] = device.serverTrips;
  expect(device.listCalls('listChangedTrips').at(-1).args).toEqual([revision]);
});

test("does not skip another device's trip that precedes its own write", async () => {
  const { device, otherDevice } = await startDevicesWithTrip();
  await addTrip(otherDevice);

  await addTrip(device);

  expect(device.records.trips).toHaveLength(3);
});

test('publishes all pages of a pull at once', async () => {
  const device = await startSignedUpDevice();
  device.serverAccount.trips.createTrips(buildTripBatch(500).map(buildTrip));
  device.serverAccount.trips.createTrips([buildTrip()]);
  const tripCounts: number[] = [];
  device.traveler.recordStore.subscribe(({ local }) => tripCounts.push(local.trips.length));

  await device.syncRecords();

  expect(tripCounts).toEqual([501]);
});

test('shows nothing of a pull whose last request failed', async () => {
  const device = await startSignedUpDevice();
  device.serverAccount.trips.createTrips([buildTrip()]);
  failNextRequest(device, 'getSettings', buildApiError(503));

  await device.syncRecords();

  expect(device.records.trips).toEqual([]);
});

test('repeats a pull whose trips were only partly stored', async () => {
  const device = await startSignedUpDevice();
  const trips = device.serverAccount.trips.createTrips([buildTrip(), buildTrip()]);
  const writeFailure = failWritesAtKey(device, 'setItems', trips[1].id);
  await device.syncRecords();
  writeFailure.mockRestore();

  await device.restartApp();

  expect(device.records.trips).toEqual(trips);
});

test('removes a deleted record that only a failed pull had stored', async () => {
  const { device, otherDevice } = await startDevicesWithTrip();
  const { actions } = otherDevice.traveler;
  const [period] = await actions.addAbroadPeriods([buildTripFields()]);
  await actions.updateSettings({ homeState: 'FL' }).then(waitUntilIdle);
  const writeFailure = failWritesAtKey(device, 'setItems', ':settings');
  await device.syncRecords();
  writeFailure.mockRestore();
  await actions.removeAbroadPeriod(period.id).then(waitUntilIdle);

  await device.syncRecords();

  expect([...device.phone.storedItems.keys()].join()).not.toContain(period.id);
});

test('keeps an edit that was saved while a pull was in flight', async () => {
  const device = await startDeviceWithTrip();
  const deliverResponse = delayNextResponse(device, 'listChangedTrips');
  await editTrip(device, { city: 'Buffalo' });

  await editTrip(device, { city: 'Corning' });
  await deliverResponse();

  expect(device.records.trips).toMatchObject([{ city: 'Corning' }]);
  expect(device.operations).toEqual([]);
});

test('writes nothing when nothing changed', async () => {
  const device = await startDeviceWithTrip();
  const setItems = jest.spyOn(device.phone.services.storage, 'setItems');

  await device.syncRecords();

  expect(setItems).not.toHaveBeenCalled();
});
