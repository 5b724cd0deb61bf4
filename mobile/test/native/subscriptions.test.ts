import NetInfo from '@react-native-community/netinfo';
import { Linking } from 'react-native';
import { createAppLifecycle } from '../../src/platform/native/appLifecycle';
import { createConnectivity } from '../../src/platform/native/connectivity';
import { createIncomingLinks } from '../../src/platform/native/incomingLinks';
import { emitAppState } from './platform';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const listener = jest.fn();

beforeEach(() => jest.clearAllMocks());

describe('connectivity', () => {
  test('turns off the reachability test', () => {
    createConnectivity();

    const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0];
    expect(configuration.reachabilityShouldRun?.()).toBe(false);
  });

  test.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected=%s as isOnline=%s', (isConnected, isOnline) => {
    const { addEventListener } = jest.requireMock('@react-native-community/netinfo');
    createConnectivity().subscribe(listener);

    addEventListener.mock.calls[0][0]({ isConnected });

    expect(listener).toHaveBeenCalledWith(isOnline);
  });
});

test('the lifecycle reports only a return to the foreground', () => {
  createAppLifecycle().subscribeToForeground(listener);

  emitAppState('inactive');
  emitAppState('background');
  emitAppState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

describe('incoming links', () => {
  const LINK = 'app://trip/new';

  function openLink() {
    const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.calls[0];
    handleUrl({ url: LINK });
  }

  test('delivers a link each time it is opened', () => {
    createIncomingLinks().subscribe(listener);

    openLink();
    openLink();

    expect(listener.mock.calls).toEqual([[LINK], [LINK]]);
  });

  test('delivers a link that arrived before the first subscription exactly once', () => {
    const incomingLinks = createIncomingLinks();
    openLink();

    const unsubscribe = incomingLinks.subscribe(listener);
    unsubscribe();
    incomingLinks.subscribe(listener);

    expect(listener.mock.calls).toEqual([[LINK]]);
  });

  test('delivers nothing after unsubscribing', () => {
    const unsubscribe = createIncomingLinks().subscribe(listener);

    unsubscribe();
    openLink();

    expect(listener).not.toHaveBeenCalled();
  });
});
