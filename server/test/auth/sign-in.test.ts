import { describe, expect, it } from 'vitest';
import { sessionSchema } from '../../src/auth/auth.dto.js';
import type { GoogleAccount } from '../../src/auth/google-auth-client.js';
import { sessions } from '../../src/database/schema/sessions.js';
import { users } from '../../src/database/schema/users.js';
import { GoogleGrantsService } from '../../src/users/google-grants.service.js';
import { createApiAgent, createSignedInUser } from '../factories/user.js';
import { createTestApp, type TestApp } from '../support/test-app.js';

const FULL_GRANT = { refreshToken: 'refresh-token', hasSpreadsheetScope: true };

function postSignIn(app: TestApp, account: Partial<GoogleAccount> = {}) {
  return app.request
    .post('/auth/google')
    .send({ idToken: app.googleAuthClient.issueIdToken(account) });
}

async function signIn(app: TestApp, account: Partial<GoogleAccount> = {}) {
  const response = await postSignIn(app, account).expect(200);
  return sessionSchema.parse(response.body);
}

describe('POST /auth/google', () => {
  it('creates a user who has not set up a profile', async () => {
    const app = await createTestApp();

    const { user } = await signIn(app);

    expect(user).toEqual({
      id: 'google-subject',
      email: 'dana@example.com',
      displayName: 'Dana Reyes',
      phoneE164: null,
      timeZone: 'UTC',
      sendDelaySec: 5,
      defaultLeadDays: 2,
      spreadsheetId: null,
      lastBackupAt: null,
      hasSpreadsheetAccess: false,
    });
  });

  it('returns a token that authenticates as the user', async () => {
    const app = await createTestApp();
    const { token, user } = await signIn(app);

    const response = await createApiAgent(app, token).get('/me');

    expect(response.body).toEqual(user);
  });

  it('keeps the profile when the email and name change at Google', async () => {
    const app = await createTestApp();
    await createSignedInUser(app, { id: 'subject', displayName: 'Dana' });

    const { user } = await signIn(app, {
      subject: 'subject',
      email: 'new@example.com',
      name: 'New',
    });

    expect(user).toMatchObject({ id: 'subject', email: 'new@example.com', displayName: 'Dana' });
  });

  it('creates one user for concurrent first sign-ins', async () => {
    const app = await createTestApp();

    await Promise.all([signIn(app), signIn(app), signIn(app)]);

    expect(await app.database.$count(users)).toBe(1);
  });

  it('refuses an ID token that Google did not issue', async () => {
    const app = await createTestApp();

    const response = await app.request.post('/auth/google').send({ idToken: 'unknown' });

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_google_token' } });
  });

  it.each([
    ['outside ALLOWED_EMAILS', { email: 'dana@example.org' }],
    ['that is not verified', { isEmailVerified: false }],
  ])('refuses an email %s and stores nothing', async (_description, account) => {
    const app = await createTestApp({ config: { allowedEmails: ['@example.com'] } });

    const response = await postSignIn(app, account);

    expect(response).toMatchObject({ status: 403, body: { code: 'email_not_allowed' } });
    expect(await app.database.$count(users)).toBe(0);
  });

  it('does not store the session token', async () => {
    const app = await createTestApp();

    const { token } = await signIn(app);

    expect(JSON.stringify(await app.database.select().from(sessions))).not.toContain(token);
  });
});

describe('the Google grant', () => {
  it('is stored encrypted', async () => {
    const app = await createTestApp();

    await signIn(app, { grant: FULL_GRANT });

    expect(JSON.stringify(await app.database.select().from(users))).not.toContain('refresh-token');
  });

  it.each([
    ['no authorization code', null, 'refresh-token'],
    ['no refresh token', { ...FULL_GRANT, refreshToken: null }, 'refresh-token'],
    ['a new refresh token', { ...FULL_GRANT, refreshToken: 'new-token' }, 'new-token'],
  ])('is usable after a second sign-in with %s', async (_description, grant, expectedToken) => {
    const app = await createTestApp();
    await signIn(app, { grant: FULL_GRANT });

    const { user } = await signIn(app, { grant });

    expect(await app.get(GoogleGrantsService).getRefreshToken(user.id)).toBe(expectedToken);
  });

  it.each([
    [FULL_GRANT, true],
    [{ ...FULL_GRANT, hasSpreadsheetScope: false }, false],
    [{ ...FULL_GRANT, refreshToken: null }, false],
  ])('%j gives hasSpreadsheetAccess %s', async (grant, expected) => {
    const app = await createTestApp();

    const { user } = await signIn(app, { grant });

    expect(user.hasSpreadsheetAccess).toBe(expected);
  });

  it('needs a new sign-in after TOKEN_ENCRYPTION_KEY changes', async () => {
    const app = await createTestApp({ config: { tokenEncryptionKey: Buffer.alloc(32, 1) } });
    const { api } = await createSignedInUser(app);

    const response = await api.post('/backup').send({});

    expect(response).toMatchObject({ status: 401, body: { code: 'reauth_required' } });
  });

  it('keeps the session after reauth_required', async () => {
    const app = await createTestApp();
    const { api } = await createSignedInUser(app, { hasSpreadsheetAccess: false });
    await api.post('/backup').send({}).expect(401);

    const response = await api.get('/me');

    expect(response.status).toBe(200);
  });
});
