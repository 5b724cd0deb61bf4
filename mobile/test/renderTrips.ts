import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { getToday } from '../src/domain/clock';
import { buildTripFields } from './builders';
import { renderApp } from './renderApp';
import { startSignedUpDevice, waitUntilIdle } from './testDevice';

/** Renders the Trips tab of a traveler with one synced trip: today in Albany. */
export async function renderTripsTab() {
  const device = await startSignedUpDevice();
  const today = getToday();
  await device.traveler.actions.createTrips([
    buildTripFields({ city: 'Albany', startDate: today, endDate: today }),
  ]);
  await waitUntilIdle();
  await renderApp(device);
  await userEvent.press(screen.getByRole('tab', { name: 'Trips' }));
  return device;
}

export async function runTripRowAction(actionName: 'activate' | 'delete') {
  const row = await screen.findByRole('button', { name: /^Albany,/ });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  await act(waitUntilIdle);
}
