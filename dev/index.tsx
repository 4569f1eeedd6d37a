import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { AppRoot } from '@/app-root';
import { createPlatformServices } from '@/device/platform-services';
import type { AppServices } from '@/lib/services';

import { createBrowserServices } from './browser-services';
import { ContactsPermissionPrompt } from './contacts/contacts-permission-prompt';
import { TestAccountChooser, testAccountAuth } from './test-account-chooser';

const devServices: AppServices = {
  ...(Platform.OS === 'web' ? createBrowserServices() : createPlatformServices()),
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000',
  googleAuth: testAccountAuth,
};

function DevApp() {
  return (
    <AppRoot services={devServices}>
      <TestAccountChooser />
      <ContactsPermissionPrompt />
    </AppRoot>
  );
}

registerRootComponent(DevApp);
