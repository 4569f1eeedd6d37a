import { Platform } from 'react-native';

import type { PlatformServices } from '@/lib/services';

import { AndroidDateTimePicker } from './android-date-time-picker';
import { deviceContactsService } from './contacts';
import { IosDateTimePicker } from './ios-date-time-picker';
import { openEncryptedStorage, secureTokenStorage } from './storage';

export function createPlatformServices(): PlatformServices {
  return {
    tokenStorage: secureTokenStorage,
    storage: openEncryptedStorage(),
    contacts: deviceContactsService,
    DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
  };
}
