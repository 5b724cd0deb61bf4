import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/renderApp';
import { renderTripsTab, runTripRowAction } from '../../../test/renderTrips';
import { startSecondDevice, type TestDevice, waitUntilIdle } from '../../../test/testDevice';
import { addDays } from '../../domain/calendarDate';

/** Opens the editor of the Albany trip and types Buffalo as its city. */
async function renderChangedEditor() {
  const device = await renderTripsTab();
  await runTripRowAction('activate');
  fireEvent.changeText(screen.getByLabelText('City (optional)'), 'Buffalo');
  await act(waitUntilIdle);
  return device;
}

async function syncRemoteChange(
  device: TestDevice,
  applyChange: (otherDevice: TestDevice) => Promise<void>,
) {
  await applyChange(await startSecondDevice(device));
  await waitUntilIdle();
  await act(device.traveler.syncWorker.syncNow);
}

test('keeps the typed text when the user declines to discard it', async () => {
  await renderChangedEditor();

  await pressButton('Close editor');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('City (optional)')).toHaveDisplayValue('Buffalo');
});

test('closes without saving when the user discards the changes', async () => {
  await renderChangedEditor();

  await pressButton('Close editor');
  await pressButton('Discard');

  expect(screen.getByRole('button', { name: /^Albany,/ })).toBeOnTheScreen();
});

test('stays an edit of the same trip when a link to a new trip arrives', async () => {
  const device = await renderChangedEditor();

  act(() => device.phone.linkEvents.emit('app://trip/new'));
  await pressButton('Save trip');

  expect(device.records.trips).toMatchObject([{ city: 'Buffalo' }]);
});

test('returns to unsaved input after saving in a second editor that links opened', async () => {
  const device = await renderChangedEditor();
  act(() => device.phone.linkEvents.emit('app://detected-days'));
  act(() => device.phone.linkEvents.emit('app://trip/new'));

  await pressButton('Choose New York');
  await pressButton('Save trip');

  expect(screen.getByLabelText('City (optional)')).toHaveDisplayValue('Buffalo');
});

test('saves the typed text as a new trip when another device deleted the trip', async () => {
  const device = await renderChangedEditor();
  await syncRemoteChange(device, ({ traveler, records }) =>
    traveler.actions.deleteTrips(records.trips),
  );
  expect(screen.getByText('This trip no longer exists')).toBeOnTheScreen();

  await pressButton('Save trip');

  expect(device.records.trips.map(trip => [trip.city, trip.sync])).toEqual([
    ['Buffalo', undefined],
  ]);
});

test('reports a conflict when another device edited the trip while the editor was open', async () => {
  const device = await renderChangedEditor();
  await syncRemoteChange(device, ({ traveler, records }) =>
    traveler.actions.updateTrip(records.trips[0], { ...records.trips[0], notes: 'Audit' }),
  );

  await pressButton('Save trip');

  expect(device.records.trips).toMatchObject([{ city: 'Buffalo', sync: { status: 'conflict' } }]);
});

test('stays open with the typed text when the phone cannot store the trip', async () => {
  const device = await renderChangedEditor();
  jest
    .spyOn(device.phone.services.storage, 'setItems')
    .mockRejectedValueOnce(new Error('Disk full'));

  await pressButton('Save trip');

  expect(screen.getByText(/wasn't saved on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('City (optional)')).toHaveDisplayValue('Buffalo');
});

test('confirms only the detected days that the saved trip covers', async () => {
  const device = await renderChangedEditor();
  const { startDate } = device.records.trips[0];
  const { addLocationDay } = device.traveler.actions;
  await act(async () => {
    await addLocationDay({ state: 'NY', date: startDate });
    await addLocationDay({ state: 'NY', date: addDays(startDate, -1) });
    await addLocationDay({ state: 'NJ', date: startDate });
  });

  await pressButton('Save trip');

  expect(device.records.locationDays.filter(day => day.confirmed)).toMatchObject([
    { state: 'NY', date: startDate },
  ]);
});
