import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../src/App';
import { type TestDevice, waitUntilIdle } from './testDevice';

export async function renderApp(device: TestDevice) {
  render(<App runtime={device.runtime} />);
  await act(waitUntilIdle);
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }, { timeout: 10_000 }));
  await act(waitUntilIdle);
}
