import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { SessionsService } from '../../src/auth/sessions.service.js';
import { encryptToken } from '../../src/auth/token-encryption.js';
import { type UserRow, users } from '../../src/database/schema/users.js';
import { DEFAULT_START_TIME } from '../fakes/fake-clock.js';
import type { TestApp } from '../support/test-app.js';
import { buildConfig } from './config.js';

export interface SignedInUser {
  user: UserRow;
  token: string;
  /** Sends requests with the user's bearer token. */
  api: supertest.Agent;
}

const { tokenEncryptionKey } = buildConfig();

/** A user who has finished Profile setup, with the Google refresh token `refresh-token-<id>`. */
export function buildUser(overrides: Partial<UserRow> = {}): typeof users.$inferInsert {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    email: `${id}@example.com`,
    displayName: 'Dana Reyes',
    phoneE164: '+14155550100',
    encryptedRefreshToken: encryptToken(`refresh-token-${id}`, tokenEncryptionKey),
    hasSpreadsheetAccess: true,
    createdAt: DEFAULT_START_TIME,
    ...overrides,
  };
}

export async function createSignedInUser(
  app: TestApp,
  overrides: Partial<UserRow> = {},
): Promise<SignedInUser> {
  const [user] = await app.database.insert(users).values(buildUser(overrides)).returning();
  assert(user);
  const token = await app.get(SessionsService).createSession(user.id);
  return { user, token, api: createApiAgent(app, token) };
}

export function createApiAgent(app: TestApp, token: string): supertest.Agent {
  return supertest.agent(app.url).auth(token, { type: 'bearer' });
}
