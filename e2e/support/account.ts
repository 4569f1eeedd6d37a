import { randomUUID } from 'node:crypto';

import { type APIRequest, expect } from '@playwright/test';

import { API_URL } from './urls';

export const TIME_ZONE = 'America/Los_Angeles';
export const PROFILE = { displayName: 'Sam', phoneE164: '+14155550132', timeZone: TIME_ZONE };

export type Account = Awaited<ReturnType<typeof createAccount>>;

/** Signs in as a new user and returns an API client for setting up and reading that user's data. */
export async function createAccount(request: APIRequest) {
  const email = `${randomUUID()}@example.com`;
  const context = await request.newContext({ baseURL: API_URL });
  const signInResponse = await context.post('/auth/google', { data: { idToken: `dev:${email}` } });
  const { token } = await signInResponse.json();
  const headers = { authorization: `Bearer ${String(token)}` };

  async function sendRequest(method: string, path: string, data?: object) {
    const response = await context.fetch(path, { method, data, headers });
    await expect(response).toBeOK();
    return response.status() === 204 ? null : response.json();
  }

  return {
    email,
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, data?: object) => sendRequest('POST', path, data),
    patch: (path: string, data: object) => sendRequest('PATCH', path, data),
    delete: (path: string) => sendRequest('DELETE', path),
    /** Deletes the user, unless the test did, so that nothing is sent for it during a later test. */
    async dispose() {
      const response = await context.delete('/me', { headers });
      expect([204, 401]).toContain(response.status());
      await context.dispose();
    },
  };
}
