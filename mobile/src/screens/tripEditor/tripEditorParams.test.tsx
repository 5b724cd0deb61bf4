import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { buildTripFields } from '../../../test/builders';
import { pressButton } from '../../../test/renderApp';
import { startSignedUpDevice, type TestDevice, waitUntilIdle } from '../../../test/testDevice';
import { SessionProvider } from '../../components/SessionProvider';
import { ToastProvider } from '../../components/Toast';
import { RuntimeContext } from '../../hooks/useRuntime';
import { TravelerStack } from '../../navigation/StackNavigators';
import type { StackParams } from '../routes';

async function renderEditor({ runtime }: TestDevice, params: StackParams['TripEditor']) {
  const session = runtime.auth.getSession();
  if (!session) {
    throw new Error('Expected a signed-in device');
  }
  render(
    <RuntimeContext value={runtime}>
      <ToastProvider>
        <SessionProvider session={session}>
          <NavigationContainer
            initialState={{ routes: [{ name: 'Tabs' }, { name: 'TripEditor', params }] }}>
            <TravelerStack />
          </NavigationContainer>
        </SessionProvider>
      </ToastProvider>
    </RuntimeContext>,
    { wrapper: GestureHandlerRootView },
  );
  await act(waitUntilIdle);
}

test('saves a new trip from initialFields', async () => {
  const device = await startSignedUpDevice();
  const initialFields = buildTripFields({ state: 'CO', source: 'location' });
  await renderEditor(device, { initialFields });

  await pressButton('Save trip');

  expect(device.records.trips).toMatchObject([initialFields]);
});

test('extends an existing trip from initialFields and keeps its other fields', async () => {
  const device = await startSignedUpDevice();
  const [{ id }] = await device.traveler.actions.createTrips([buildTripFields({ notes: 'Audit' })]);
  await waitUntilIdle();
  await renderEditor(device, { tripId: id, initialFields: { endDate: '2026-03-09' } });

  await pressButton('Save trip');

  expect(device.records.trips).toMatchObject([{ id, endDate: '2026-03-09', notes: 'Audit' }]);
});

test.each([
  ['2026-03-01', 'Mar 7, 2026'],
  ['2026-03-20', 'Mar 20, 2026'],
])('moving the start of March 3 to 7 to %s leaves the end on %s', async (date, expectedText) => {
  await renderEditor(await startSignedUpDevice(), { initialFields: buildTripFields() });
  await pressButton('Start date: Mar 3, 2026');

  fireEvent.changeText(screen.getByLabelText('Date picker'), date);
  await act(waitUntilIdle);

  expect(screen.getByRole('button', { name: `End date: ${expectedText}` })).toBeOnTheScreen();
});

test('says that the trip no longer exists for an unknown tripId', async () => {
  await renderEditor(await startSignedUpDevice(), { tripId: 'unknown' });

  expect(screen.getByRole('heading', { name: 'This trip no longer exists' })).toBeOnTheScreen();
});
