import * as SecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';

import { openEncryptedStorage } from './storage';

jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));
jest.mock('expo-secure-store', () => ({ getItem: jest.fn(), setItem: jest.fn() }));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(), deleteMMKV: jest.fn() }));

function getUsedEncryptionKey() {
  return jest.mocked(createMMKV).mock.lastCall?.[0]?.encryptionKey;
}

describe('openEncryptedStorage', () => {
  it('generates a 32-byte key on first launch', () => {
    jest.mocked(SecureStore.getItem).mockReturnValue(null);

    openEncryptedStorage();

    expect(getUsedEncryptionKey()).toMatch(/^[A-Za-z0-9+/]{32}$/);
  });

  it('stores the generated key in SecureStore', () => {
    jest.mocked(SecureStore.getItem).mockReturnValue(null);

    openEncryptedStorage();

    expect(SecureStore.setItem).toHaveBeenCalledWith(
      'storage-encryption-key',
      getUsedEncryptionKey(),
    );
  });

  it('reuses the stored key', () => {
    jest.mocked(SecureStore.getItem).mockReturnValue('stored-key');

    openEncryptedStorage();

    expect(getUsedEncryptionKey()).toBe('stored-key');
  });

  it.each([
    ['deletes a file whose key is missing', null, [['sendcue']]],
    ['keeps a file whose key is stored', 'stored-key', []],
  ])('%s', (_description, storedKey, expectedCalls) => {
    jest.mocked(SecureStore.getItem).mockReturnValue(storedKey);

    openEncryptedStorage();

    expect(jest.mocked(deleteMMKV).mock.calls).toEqual(expectedCalls);
  });
});
