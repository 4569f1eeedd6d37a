import { type ComponentType, createContext, use } from 'react';
import type { MMKV } from 'react-native-mmkv';

import type { ContactsService } from './contacts-service';

export type GoogleCredential = { idToken: string; serverAuthCode: string | null };

export type GoogleAuth = {
  /** Resolves to null when the user dismisses the prompt. */
  signIn: () => Promise<GoogleCredential | null>;
};

export type TokenStorage = {
  getToken: () => string | null;
  setToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
};

export type DateTimePickerProps = {
  isOpen: boolean;
  title: string;
  mode: 'date' | 'datetime';
  /** The selection when the picker opens. */
  value: Date;
  minimumDate?: Date;
  timeZone: string;
  /** Followed by `onClose`. */
  onConfirm: (value: Date) => void;
  onClose: () => void;
};

/** The services that the operating system provides. */
export type PlatformServices = {
  tokenStorage: TokenStorage;
  storage: MMKV;
  contacts: ContactsService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};

/** Everything that an entry point passes to AppRoot. */
export type AppServices = PlatformServices & { apiUrl: string; googleAuth: GoogleAuth };

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices must be called inside ServicesContext');
  }
  return services;
}
