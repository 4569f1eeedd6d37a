import { defineConfig } from 'vitest/config';

const databaseTestOptions = {
  globalSetup: 'test/support/global-setup.ts',
  setupFiles: 'test/support/file-setup.ts',
  testTimeout: 60_000,
  hookTimeout: 60_000,
};

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{src,dev}/**/*.test.ts'],
          setupFiles: 'test/support/unit-setup.ts',
          testTimeout: 30_000,
        },
      },
      {
        test: {
          ...databaseTestOptions,
          name: 'integration',
          include: ['test/**/*.test.ts'],
          exclude: ['test/kannel/**', 'test/faults/**'],
        },
      },
      { test: { ...databaseTestOptions, name: 'kannel', include: ['test/kannel/*.test.ts'] } },
      {
        test: {
          name: 'faults',
          include: ['test/faults/*.test.ts'],
          hookTimeout: 900_000,
          testTimeout: 120_000,
        },
      },
    ],
  },
});
