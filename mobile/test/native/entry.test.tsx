import NetInfo from '@react-native-community/netinfo';
import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';

jest.mock('../../src/App', () => ({ App: jest.fn(() => null) }));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-background-actions', () => ({}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
  resetGenericPassword: async () => true,
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({}));

const LINK = 'app://trip/new';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [registeredName, getRootComponent] = registerComponent.mock.calls[0];
const Root = getRootComponent();

function getDeviceStore() {
  return jest.mocked(App).mock.calls[0][0].runtime.deviceStore;
}

test('registers the root component under the name in app.json', () => {
  expect(registeredName).toBe(appName);
});

test('starts the runtime without a mounted component', () => {
  expect(NetInfo.addEventListener).toHaveBeenCalledTimes(1);
});

test('hands the launch link of an iOS scene to the runtime', () => {
  render(<Root launchLink={LINK} />);

  expect(getDeviceStore().getState().pendingLink).toBe(LINK);
});

test('does not repeat the launch link on a later render', () => {
  const { rerender } = render(<Root launchLink={LINK} />);
  getDeviceStore().setState({ pendingLink: null });

  rerender(<Root launchLink={LINK} />);

  expect(getDeviceStore().getState().pendingLink).toBeNull();
});
