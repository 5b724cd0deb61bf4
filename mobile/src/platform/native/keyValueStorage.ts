import AsyncStorage from '@react-native-async-storage/async-storage';
import { splitIntoChunks } from '../../domain/collections';
import type { KeyValueStorage, StorageEntry } from '../services';

// The run time of multiGet is quadratic in its key count: it deduplicates keys with indexOf.
const READ_BATCH_SIZE = 500;

export function createKeyValueStorage(): KeyValueStorage {
  return {
    getAllKeys: () => AsyncStorage.getAllKeys(),

    async getItems(keys) {
      const entries: StorageEntry[] = [];
      for (const batchKeys of splitIntoChunks(keys, READ_BATCH_SIZE)) {
        for (const [key, value] of await AsyncStorage.multiGet(batchKeys)) {
          if (typeof value === 'string') {
            entries.push([key, value]);
          }
        }
      }
      return entries;
    },

    // multiSet and multiRemove throw on an empty array.
    async setItems(entries) {
      if (entries.length > 0) {
        await AsyncStorage.multiSet(entries);
      }
    },

    async removeItems(keys) {
      if (keys.length > 0) {
        await AsyncStorage.multiRemove(keys);
      }
    },
  };
}
