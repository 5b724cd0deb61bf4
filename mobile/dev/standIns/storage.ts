import { delMany, getMany, keys as getKeys, setMany } from 'idb-keyval';
import type { KeyValueStorage, SecureStorage, StorageEntry } from '../../src/platform/services';

const SECRET_KEY = 'preview-keychain';

export const storage: KeyValueStorage = {
  getAllKeys: () => getKeys<string>(),
  async getItems(keys) {
    const values = await getMany<string | undefined>([...keys]);
    return values.flatMap<StorageEntry>((value, index) =>
      value === undefined ? [] : [[keys[index], value]],
    );
  },
  setItems: entries => setMany([...entries]),
  removeItems: keys => delMany([...keys]),
};

export const secureStorage: SecureStorage = {
  readSecret: async () => localStorage.getItem(SECRET_KEY),
  writeSecret: async secret => localStorage.setItem(SECRET_KEY, secret),
  clearSecret: async () => localStorage.removeItem(SECRET_KEY),
};
