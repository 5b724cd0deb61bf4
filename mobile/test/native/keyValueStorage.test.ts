import AsyncStorage from '@react-native-async-storage/async-storage';
import { createKeyValueStorage } from '../../src/platform/native/keyValueStorage';
import type { StorageEntry } from '../../src/platform/services';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storage = createKeyValueStorage();

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

test('omits the keys that have no value', async () => {
  await storage.setItems([['stored', '1']]);

  expect(await storage.getItems(['missing', 'stored'])).toEqual([['stored', '1']]);
});

test('reads more keys than fit in one batch', async () => {
  const entries = Array.from({ length: 1001 }, (_, index): StorageEntry => [
    `key${index}`,
    `${index}`,
  ]);
  await storage.setItems(entries);

  expect(await storage.getItems(await storage.getAllKeys())).toEqual(entries);
});

test('removes only the given keys', async () => {
  await storage.setItems([
    ['first', '1'],
    ['second', '2'],
  ]);

  await storage.removeItems(['first']);

  expect(await storage.getAllKeys()).toEqual(['second']);
});

test.each([
  ['getItems', 'multiGet'],
  ['setItems', 'multiSet'],
  ['removeItems', 'multiRemove'],
] as const)('%s does not pass an empty list to %s', async (method, libraryMethod) => {
  await storage[method]([]);

  expect(AsyncStorage[libraryMethod]).not.toHaveBeenCalled();
});
