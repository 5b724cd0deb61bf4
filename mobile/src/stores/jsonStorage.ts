import type { KeyValueStorage } from '../platform/services';
import { createTaskQueue } from './taskQueue';

const FORMAT_VERSION = 1;

export class StorageError extends Error {}

export type JsonEntry = [key: string, value: unknown];

/** JSON values under one key prefix. Every method rejects with a StorageError. */
export interface JsonStorage {
  readItem<Value>(key: string): Promise<Value | undefined>;
  readItems<Value>(keyPrefix: string): Promise<Value[]>;
  writeItems(entries: readonly JsonEntry[]): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
  removeAllItems(): Promise<void>;
  /** Waits for earlier calls, and makes later ones fail. */
  close(): Promise<void>;
}

function createJsonStorage(storage: KeyValueStorage, scope: string): JsonStorage {
  const runExclusive = createTaskQueue();
  const getFullKey = (key: string): string => `stayline:v${FORMAT_VERSION}:${scope}:${key}`;
  let isClosed = false;

  async function accessStorage<Result>(task: () => Promise<Result>): Promise<Result> {
    if (isClosed) {
      throw new StorageError(`Storage scope ${scope} is closed`);
    }
    try {
      return await runExclusive(task);
    } catch (error) {
      throw new StorageError(`Access to storage scope ${scope} failed: ${error}`);
    }
  }

  async function findFullKeys(keyPrefix: string): Promise<string[]> {
    const fullPrefix = getFullKey(keyPrefix);
    return (await storage.getAllKeys()).filter(key => key.startsWith(fullPrefix));
  }

  async function readValues<Value>(fullKeys: string[]): Promise<Value[]> {
    return (await storage.getItems(fullKeys)).map(([, json]) => JSON.parse(json));
  }

  return {
    readItem: <Value>(key: string) =>
      accessStorage(async () => (await readValues<Value>([getFullKey(key)])).at(0)),
    readItems: keyPrefix => accessStorage(async () => readValues(await findFullKeys(keyPrefix))),
    writeItems: entries =>
      accessStorage(() =>
        storage.setItems(entries.map(([key, value]) => [getFullKey(key), JSON.stringify(value)])),
      ),
    removeItems: keys => accessStorage(() => storage.removeItems(keys.map(getFullKey))),
    removeAllItems: () => accessStorage(async () => storage.removeItems(await findFullKeys(''))),
    close() {
      isClosed = true;
      return runExclusive(() => Promise.resolve());
    },
  };
}

export function createUserStorage(storage: KeyValueStorage, userId: string): JsonStorage {
  return createJsonStorage(storage, `user:${userId}`);
}

export function createDeviceStorage(storage: KeyValueStorage): JsonStorage {
  return createJsonStorage(storage, 'device');
}
