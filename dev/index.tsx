import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/app-root';
import type { AppServices, PlatformServices } from '@/lib/services';

import { createBrowserServices } from './browser-services';
import { ContactsPermissionPrompt } from './contacts/contacts-permission-prompt';
import { TestAccountChooser, testAccountAuth } from './test-account-chooser';

async function loadPlatformServices(): Promise<PlatformServices> {
  if (Platform.OS === 'web') {
    return createBrowserServices();
  }
  // Imported on demand, because native modules throw when a browser loads them.
  const { createPlatformServices } = await import('@/device/platform-services');
  return createPlatformServices();
}

const servicesPromise = loadPlatformServices().then((platformServices): AppServices => ({
  ...platformServices,
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000',
  googleAuth: testAccountAuth,
}));

function DevAppRoot() {
  return (
    <AppRoot services={use(servicesPromise)}>
      <TestAccountChooser />
      <ContactsPermissionPrompt />
    </AppRoot>
  );
}

function DevApp() {
  return (
    <Suspense>
      <DevAppRoot />
    </Suspense>
  );
}

registerRootComponent(DevApp);
