import { render, screen, userEvent } from '@testing-library/react-native';
import { createUnreachableError } from '../../api/apiError';
import { ToastProvider } from '../Toast';
import { Button } from './Button';

function renderButton(onPress: () => unknown) {
  render(<Button label="Save" onPress={onPress} />, { wrapper: ToastProvider });
  return screen.getByRole('button', { name: 'Save' });
}

const createPendingPromise = () => new Promise(() => {});

test('is busy while its action is pending', async () => {
  const button = renderButton(createPendingPromise);

  await userEvent.press(button);

  expect(button).toBeBusy();
});

test('ignores a second press while its action is pending', async () => {
  const onPress = jest.fn(createPendingPromise);
  const button = renderButton(onPress);

  await userEvent.press(button);
  await userEvent.press(button);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('shows a rejection as a toast', async () => {
  const error = createUnreachableError();
  const button = renderButton(() => Promise.reject(error));

  await userEvent.press(button);

  expect(await screen.findByText(error.message)).toBeOnTheScreen();
});

test('accepts another press after a rejection', async () => {
  const onPress = jest.fn().mockRejectedValue(createUnreachableError());
  const button = renderButton(onPress);

  await userEvent.press(button);
  await userEvent.press(button);

  expect(onPress).toHaveBeenCalledTimes(2);
});
