import type { MMKV } from 'react-native-mmkv';

export type AccountStorage = ReturnType<typeof createAccountStorage>;

/** The keys of one account, in the interface that zustand and React Query persist to. */
export function createAccountStorage(storage: MMKV, userId: string) {
  const keyPrefix = `account:${userId}:`;
  let isDestroyed = false;

  return {
    getItem: (key: string) => storage.getString(keyPrefix + key) ?? null,
    setItem: (key: string, value: string) => {
      if (!isDestroyed) {
        storage.set(keyPrefix + key, value);
      }
    },
    removeItem: (key: string) => {
      storage.remove(keyPrefix + key);
    },
    /** Removes every key and ignores later writes, which requests in flight would still cause. */
    destroy: () => {
      isDestroyed = true;
      for (const key of storage.getAllKeys()) {
        if (key.startsWith(keyPrefix)) {
          storage.remove(key);
        }
      }
    },
  };
}
