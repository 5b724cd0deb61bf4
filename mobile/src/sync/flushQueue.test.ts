import { buildTripFields } from '../../test/builders';
import { buildApiError } from '../../test/faultInjection';
import { startSecondDevice, startSignedUpDevice } from '../../test/testDevice';
import { createUnreachableError } from '../api/apiError';
import { flushQueue, UnsyncedChangesError } from './flushQueue';

test('resolves once the server has a change whose first attempt failed', async () => {
  const device = await startSignedUpDevice();
  const { actions, syncWorker, recordStore } = device.traveler;
  jest.spyOn(device, 'transport').mockRejectedValueOnce(createUnreachableError());
  await actions.createTrips([buildTripFields()]);

  await flushQueue(syncWorker, recordStore);

  expect((await startSecondDevice(device)).records.trips).toHaveLength(1);
});

test.each([
  ['is still pending', createUnreachableError()],
  ['was rejected', buildApiError(422)],
])('rejects when a change %s', async (_description, error) => {
  const device = await startSignedUpDevice();
  const { actions, syncWorker, recordStore } = device.traveler;
  device.transport = () => Promise.reject(error);
  await actions.createTrips([buildTripFields()]);

  const result = flushQueue(syncWorker, recordStore);

  await expect(result).rejects.toEqual(new UnsyncedChangesError(1));
});
