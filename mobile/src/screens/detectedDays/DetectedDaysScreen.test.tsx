import { screen, userEvent } from '@testing-library/react-native';
import { buildTripFields } from '../../../test/builders';
import { failNextRequest } from '../../../test/faultInjection';
import { renderApp } from '../../../test/renderApp';
import { startSignedUpDevice, type TestDevice } from '../../../test/testDevice';
import { addDetectedDays } from '../../../test/tracking';
import { DETECTED_DAYS_LINK } from '../../domain/appLinks';

async function openConfirmation(device: TestDevice) {
  await addDetectedDays(device, { state: 'NY', startDate: '2026-03-08', endDate: '2026-03-09' });
  device.phone.linkEvents.emit(DETECTED_DAYS_LINK);
  await renderApp(device);
  await userEvent.press(await screen.findByRole('button', { name: 'Confirm 2 days' }));
}

async function openConfirmationOfAdjacentStay(device: TestDevice) {
  await device.traveler.actions.createTrips([buildTripFields({ endDate: '2026-03-07' })]);
  await openConfirmation(device);
}

test('does not extend a trip whose sync failed', async () => {
  const device = await startSignedUpDevice();
  failNextRequest(device, 'createTrip');

  await openConfirmationOfAdjacentStay(device);

  expect(await screen.findByText(/^This adds 1 new trip\./)).toBeOnTheScreen();
});

test('keeps offering the days when saving them fails', async () => {
  const device = await startSignedUpDevice();
  await openConfirmationOfAdjacentStay(device);
  jest.spyOn(device.phone.services.storage, 'setItems').mockRejectedValue(new Error('Disk full'));

  await userEvent.press(await screen.findByRole('button', { name: 'Add to my trips' }));

  expect(await screen.findByText(/wasn't saved on this phone/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm 2 days' })).toBeOnTheScreen();
});

test("keeps the capitals of the state's name in the purpose label", async () => {
  await openConfirmation(await startSignedUpDevice());

  const label = await screen.findByText('purpose in New York', { includeHiddenElements: true });

  expect(label).not.toHaveStyle({ textTransform: 'lowercase' });
});
