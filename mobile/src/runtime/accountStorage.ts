import type { User } from '../api/types';
import { createDeviceStorage, createUserStorage } from '../stores/jsonStorage';
import { deleteQueueCommit } from '../stores/operationStorage';
import { deleteCursor } from '../stores/recordStorage';
import type { Services } from './services';

const CURRENT_USER_KEY = 'currentUser';

interface AccountStorage {
  readCurrentUser(): Promise<User | undefined>;
  writeCurrentUser(user: User): Promise<void>;
  /** Removes everything that the device holds for the user. */
  clearDevice(userId: string): Promise<void>;
  /** Never rejects, because each launch without a current user repeats it. */
  clearTokensAndExports(): Promise<void>;
}

export function createAccountStorage({
  storage,
  secureStorage,
  fileSharing,
}: Services): AccountStorage {
  const deviceStorage = createDeviceStorage(storage);

  async function clearTokensAndExports(): Promise<void> {
    await Promise.allSettled([secureStorage.clearSecret(), fileSharing.deleteSharedFiles()]);
  }

  return {
    readCurrentUser: () => deviceStorage.readItem<User>(CURRENT_USER_KEY),
    writeCurrentUser: user => deviceStorage.writeItems([[CURRENT_USER_KEY, user]]),
    async clearDevice(userId) {
      const userStorage = createUserStorage(storage, userId);
      // An interrupted removal must leave neither part of a queue nor a cursor past missing trips.
      await deleteCursor(userStorage);
      await deleteQueueCommit(userStorage);
      await userStorage.removeAllItems();
      await deviceStorage.removeItems([CURRENT_USER_KEY]);
      await clearTokensAndExports();
    },
    clearTokensAndExports,
  };
}
