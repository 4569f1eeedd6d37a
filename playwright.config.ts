import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

import { TIME_ZONE } from './e2e/support/account';
import { API_PORT, API_URL, APP_PORT, APP_URL } from './e2e/support/urls';

const BUILD_TIMEOUT_MS = 600_000;

const webServers: PlaywrightTestConfig['webServer'] = [
  {
    command: 'npm run start:e2e --prefix server',
    env: { PORT: String(API_PORT) },
    url: `${API_URL}/health`,
    timeout: BUILD_TIMEOUT_MS,
    // The server drops its temporary database on SIGTERM.
    gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
  },
  {
    // Without --clear, Metro keeps the EXPO_PUBLIC_API_URL of an earlier export.
    // Expo reads an argument that follows --clear as its value, so --output-dir comes between.
    command: `expo export --platform web --clear --output-dir dist dev && sirv dev/dist --single --quiet --host 127.0.0.1 --port ${APP_PORT}`,
    env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: APP_URL,
    timeout: BUILD_TIMEOUT_MS,
  },
];

export default defineConfig({
  testDir: 'e2e',
  // The tests share the server's clock.
  workers: 1,
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: process.env.E2E_APP_URL ? undefined : webServers,
});
