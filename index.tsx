import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';
import { getBuildSettings } from '@/device/build-settings';
import { createGoogleAuth } from '@/device/google-auth';
import { createPlatformServices } from '@/device/platform-services';
import type { AppServices } from '@/lib/services';

const { apiUrl, googleClientIds } = getBuildSettings();

const deviceServices: AppServices = {
  ...createPlatformServices(),
  apiUrl,
  googleAuth: createGoogleAuth(googleClientIds),
};

function App() {
  return <AppRoot services={deviceServices} />;
}

registerRootComponent(App);
