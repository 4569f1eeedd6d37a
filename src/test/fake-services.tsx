import { randomUUID } from 'node:crypto';

import { TextInput } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import type { AppServices, DateTimePickerProps, TokenStorage } from '@/lib/services';

import { createFakeContactsService } from './fake-contacts-service';

export function createFakeServices(overrides: Partial<AppServices> = {}): AppServices {
  return {
    apiUrl: 'http://api.invalid',
    googleAuth: { signIn: () => Promise.resolve({ idToken: 'id-token', serverAuthCode: null }) },
    tokenStorage: createFakeTokenStorage(),
    // Under Jest the library returns an in-memory instance.
    storage: createMMKV({ id: randomUUID() }),
    contacts: createFakeContactsService(),
    DateTimePicker: FakeDateTimePicker,
    ...overrides,
  };
}

function createFakeTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  const setToken = (token: string | null) => {
    storedToken = token;
    return Promise.resolve();
  };
  return { getToken: () => storedToken, setToken, deleteToken: () => setToken(null) };
}

/** A text field labelled `title`. Changing its text to an ISO instant confirms that instant. */
function FakeDateTimePicker({ isOpen, title, value, onConfirm, onClose }: DateTimePickerProps) {
  function confirmInstant(instant: string) {
    onConfirm(new Date(instant));
    onClose();
  }

  return isOpen ? (
    <TextInput aria-label={title} value={value.toISOString()} onChangeText={confirmInstant} />
  ) : null;
}
