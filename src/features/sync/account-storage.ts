import type { MMKV } from 'react-native-mmkv';

export type AccountStorage = ReturnType<typeof createAccountStorage>;

/** The keys of one account, in the interface that zustand and React Query persist to. */
export function createAccountStorage(storage: MMKV, userId: string) {
  const keyPrefix = `account:${userId}:`;
  let isReadOnly = false;

  return {
    getItem: (key: string) => storage.getString(keyPrefix + key) ?? null,
    setItem: (key: string, value: string) => {
      if (!isReadOnly) {
        storage.set(keyPrefix + key, value);
      }
    },
    removeItem: (key: string) => {
      storage.remove(keyPrefix + key);
    },
    /** Late replies of an ended session must not overwrite what the next session has stored. */
    setReadOnly: (value: boolean) => {
      isReadOnly = value;
    },
    /** Removes every key and ignores later writes. */
    destroy: () => {
      isReadOnly = true;
      for (const key of storage.getAllKeys()) {
        if (key.startsWith(keyPrefix)) {
          storage.remove(key);
        }
      }
    },
  };
}
