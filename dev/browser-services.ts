import { createMMKV } from 'react-native-mmkv';

import type { PlatformServices } from '@/lib/services';

import { createBrowserContactsService } from './contacts/browser-contacts-service';
import { BrowserDateTimePicker } from './date-time-picker/browser-date-time-picker';

const SESSION_TOKEN_KEY = 'sendcue-session-token';

export function createBrowserServices(): PlatformServices {
  return {
    tokenStorage: {
      getToken: () => localStorage.getItem(SESSION_TOKEN_KEY),
      setToken: (token) => {
        localStorage.setItem(SESSION_TOKEN_KEY, token);
        return Promise.resolve();
      },
      deleteToken: () => {
        localStorage.removeItem(SESSION_TOKEN_KEY);
        return Promise.resolve();
      },
    },
    storage: createMMKV({ id: 'sendcue' }),
    contacts: createBrowserContactsService(),
    DateTimePicker: BrowserDateTimePicker,
  };
}
