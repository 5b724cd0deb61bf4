import { act, render } from '@testing-library/react-native';
import { App } from '../src/App';
import { type TestDevice, waitUntilIdle } from './testDevice';

export async function renderApp(device: TestDevice) {
  render(<App runtime={device.runtime} />);
  await act(waitUntilIdle);
}
