import { screen, userEvent } from '@testing-library/react-native';
import { buildTripFields } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { CREDENTIALS, startDevice, startSignedUpDevice } from '../../../test/testDevice';
import { createUnreachableError } from '../../api/apiError';
import { getToday } from '../../domain/clock';

/** Returns a device that holds one trip of its own, and whose requests fail after sign-in. */
async function startUnsyncedDevice() {
  const device = await startDevice((await startSignedUpDevice()).server);
  const transportSpy = jest
    .spyOn(device, 'transport')
    .mockImplementationOnce(async (_call, handleCall) => handleCall())
    .mockRejectedValue(createUnreachableError());
  await device.runtime.auth.signIn(CREDENTIALS);
  const today = getToday();
  await device.traveler.actions.createTrips([
    buildTripFields({ startDate: today, endDate: today }),
  ]);
  return { device, transportSpy };
}

test('marks the counts as incomplete before the first sync', async () => {
  const { device } = await startUnsyncedDevice();

  await renderApp(device);

  expect(screen.getByRole('button', { name: /^New York, 1 of 183 days/ })).toBeOnTheScreen();
  expect(screen.getByText('Counts may be too low')).toBeOnTheScreen();
});

test('removes the warning when Retry completes the first sync', async () => {
  const { device, transportSpy } = await startUnsyncedDevice();
  await renderApp(device);
  transportSpy.mockRestore();

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.queryByText('Counts may be too low')).not.toBeOnTheScreen();
});
