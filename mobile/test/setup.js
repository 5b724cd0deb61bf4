import { notifyManager } from '@tanstack/react-query';
import { stopDevices } from './testDevice';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// By default a query's result arrives on a timer, which waitUntilIdle does not wait for.
notifyManager.setScheduler(queueMicrotask);

afterEach(stopDevices);
