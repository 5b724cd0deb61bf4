import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { pressButton } from '../../../test/renderApp';
import { renderTripsTab, runTripRowAction } from '../../../test/renderTrips';

test("lets a screen reader user change a trip's state without the dropdown", async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  const device = await renderTripsTab();
  await runTripRowAction('activate');

  await pressButton('State: New York');
  const dropdown = screen.UNSAFE_queryByType(Dropdown);
  await userEvent.press(await screen.findByRole('radio', { name: 'Colorado' }));
  await pressButton('Save trip');

  expect(dropdown).toBeNull();
  expect(device.records.trips).toMatchObject([{ state: 'CO' }]);
});
