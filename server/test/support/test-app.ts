import type { Abstract, DynamicModule, Type } from '@nestjs/common';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import type { Config } from '../../src/config/config.js';
import { createApp } from '../../src/create-app.js';
import { Database } from '../../src/database/database.js';
import type { Ports } from '../../src/ports.module.js';
import { buildConfig } from '../factories/config.js';
import { createFakePorts, type FakePorts } from '../fakes/fake-ports.js';
import { testDatabaseUrl } from './test-database.js';

interface TestAppOptions extends Partial<FakePorts> {
  config?: Partial<Config>;
  /** Real adapters that the app uses instead of the fakes. */
  adapters?: Partial<Ports>;
  entryModules?: DynamicModule[];
}

export interface TestApp extends FakePorts {
  nestApp: NestFastifyApplication;
  database: Database;
  url: string;
  /** Sends requests without a bearer token. */
  request: supertest.Agent;
  get: <Provider>(token: Type<Provider> | Abstract<Provider>) => Provider;
  close: () => Promise<void>;
}

/**
 * Starts an app on the test file's database, and closes it when the test ends. Several apps that
 * share `clock` and `smsSender` behave like several server processes. The scheduler's polling loop
 * runs only with `config.isSchedulerEnabled`.
 */
export async function createTestApp(options: TestAppOptions = {}): Promise<TestApp> {
  const fakePorts = createFakePorts(options);
  const config = buildConfig({ databaseUrl: testDatabaseUrl, port: 0, ...options.config });
  const nestApp = await createApp({
    config,
    ports: { ...fakePorts, ...options.adapters },
    entryModules: options.entryModules,
  });
  let closePromise: Promise<void> | undefined;
  const close = () => (closePromise ??= nestApp.close());
  onTestFinished(close);
  await nestApp.listen(config.port, config.host);
  const url = await nestApp.getUrl();
  return {
    ...fakePorts,
    nestApp,
    database: nestApp.get(Database),
    url,
    request: supertest.agent(url),
    get: (token) => nestApp.get(token),
    close,
  };
}
