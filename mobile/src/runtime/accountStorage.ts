import type { User } from '../api/types';
import { createDeviceStorage, createUserStorage } from '../stores/jsonStorage';
import type { Services } from './services';

const CURRENT_USER_KEY = 'currentUser';

export interface AccountStorage {
  readCurrentUser(): Promise<User | undefined>;
  writeCurrentUser(user: User): Promise<void>;
  /** Removes everything that the device holds for the user. */
  clearDevice(userId: string): Promise<void>;
}

export function createAccountStorage({
  storage,
  secureStorage,
  fileSharing,
}: Services): AccountStorage {
  const deviceStorage = createDeviceStorage(storage);
  return {
    readCurrentUser: () => deviceStorage.readItem<User>(CURRENT_USER_KEY),
    writeCurrentUser: user => deviceStorage.writeItems([[CURRENT_USER_KEY, user]]),
    async clearDevice(userId) {
      await createUserStorage(storage, userId).removeAllItems();
      await deviceStorage.removeItems([CURRENT_USER_KEY]);
      // Tokens without a current user are unusable, and the next launch clears them.
      await Promise.allSettled([secureStorage.clearSecret(), fileSharing.deleteSharedFiles()]);
    },
  };
}
