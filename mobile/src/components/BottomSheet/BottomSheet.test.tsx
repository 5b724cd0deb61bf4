import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { Text } from '../Text';
import { ToastProvider } from '../Toast';
import { BottomSheet } from './BottomSheet';

function renderSheet(onClose = () => {}) {
  render(
    <NavigationContainer>
      <BottomSheet title="Tax year" onClose={onClose}>
        <Text>Sheet content</Text>
      </BottomSheet>
    </NavigationContainer>,
    { wrapper: ToastProvider },
  );
  return screen.findByText('Sheet content');
}

test("closes on Android's Back", async () => {
  const onClose = jest.fn();
  const content = await renderSheet(onClose);

  // An open Modal receives Back as this event, and BackHandler does not.
  fireEvent(content, 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('dismisses the keyboard of the screen that it covers', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
