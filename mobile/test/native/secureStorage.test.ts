import * as Keychain from 'react-native-keychain';
import { createSecureStorage } from '../../src/platform/native/secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const ITEM = { service: 'com.stayline.app.session', storage: 'keychain' } as const;
const keychain = jest.mocked(Keychain);
const secureStorage = createSecureStorage();

test('stores the secret on this device only, readable in the background', async () => {
  keychain.setGenericPassword.mockResolvedValue(ITEM);

  await secureStorage.writeSecret('tokens');

  expect(keychain.setGenericPassword).toHaveBeenLastCalledWith('session', 'tokens', {
    service: ITEM.service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain does not store the secret', async () => {
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(secureStorage.writeSecret('tokens')).rejects.toThrow('did not store');
});

test('reads the stored secret', async () => {
  keychain.getGenericPassword.mockResolvedValue({
    ...ITEM,
    username: 'session',
    password: 'tokens',
  });

  expect(await secureStorage.readSecret()).toBe('tokens');
});

test('reads null from an empty keychain', async () => {
  keychain.getGenericPassword.mockResolvedValue(false);

  expect(await secureStorage.readSecret()).toBeNull();
});

test('does not mistake a keychain error for an empty keychain', async () => {
  keychain.getGenericPassword.mockRejectedValue(new Error('Keychain is locked'));

  await expect(secureStorage.readSecret()).rejects.toThrow('Keychain is locked');
});

test('clears the item that it writes', async () => {
  await secureStorage.clearSecret();

  expect(keychain.resetGenericPassword).toHaveBeenCalledWith({ service: ITEM.service });
});
