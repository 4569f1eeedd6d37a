import { getRandomValues } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';

import type { TokenStorage } from '@/lib/services';

const STORAGE_ID = 'sendcue';
const SESSION_TOKEN_KEY = 'session-token';
const ENCRYPTION_KEY_KEY = 'storage-encryption-key';
/** Encodes to 32 Base64 characters, MMKV's maximum key length for AES-256. */
const ENCRYPTION_KEY_BYTE_COUNT = 24;

export const secureTokenStorage: TokenStorage = {
  getToken: () => SecureStore.getItem(SESSION_TOKEN_KEY),
  setToken: (token) => SecureStore.setItemAsync(SESSION_TOKEN_KEY, token),
  deleteToken: () => SecureStore.deleteItemAsync(SESSION_TOKEN_KEY),
};

export function openEncryptedStorage(): MMKV {
  const storedKey = SecureStore.getItem(ENCRYPTION_KEY_KEY);
  if (storedKey === null) {
    // An iOS backup can restore the file to another phone without its key.
    deleteMMKV(STORAGE_ID);
  }
  return createMMKV({
    id: STORAGE_ID,
    encryptionType: 'AES-256',
    encryptionKey: storedKey ?? createEncryptionKey(),
    // The storage holds unsynced writes, which the default strategy discards after a failed CRC.
    recoveryStrategy: 'recover-on-error',
  });
}

function createEncryptionKey(): string {
  const randomBytes = getRandomValues(new Uint8Array(ENCRYPTION_KEY_BYTE_COUNT));
  const encryptionKey = btoa(String.fromCharCode(...randomBytes));
  SecureStore.setItem(ENCRYPTION_KEY_KEY, encryptionKey);
  return encryptionKey;
}
