import { describe, expect, it, vi } from 'vitest';
import { DevClock } from '../dev/dev-clock.js';
import { ensureDatabaseOrExit } from '../dev/dev-database.js';
import { DevGoogleAuthClient } from '../dev/dev-google-auth-client.js';
import { DevSmsSender } from '../dev/dev-sms-sender.js';
import { DevModule } from '../dev/dev.module.js';
import { Clock } from '../src/common/clock.js';
import { deliveries } from '../src/database/schema/deliveries.js';
import { createApiAgent, createSignedInUser } from './factories/user.js';
import { dropDatabase, generateDatabaseUrl } from './support/database-admin.js';
import { runScheduler } from './support/run-scheduler.js';
import { createTestApp, type TestApp } from './support/test-app.js';

function createDevApp(): Promise<TestApp> {
  vi.spyOn(console, 'log').mockReturnValue();
  const clock = new DevClock();
  const smsSender = new DevSmsSender(clock);
  return createTestApp({
    adapters: { clock, smsSender, googleAuthClient: new DevGoogleAuthClient() },
    entryModules: [DevModule.register(clock, smsSender)],
  });
}

async function sendMessage(app: TestApp, token: string, phoneE164: string): Promise<void> {
  const sendAt = new Date(app.get(Clock).getCurrentTime().getTime() + 5 * 60_000);
  await createApiAgent(app, token)
    .post('/messages')
    .send({ body: 'Hello', sendAt, recipients: [{ phoneE164 }] })
    .expect(201);
  await app.request.post('/dev/clock').send({ currentTime: sendAt }).expect(200);
  await runScheduler(app);
}

describe('the dev entry', () => {
  it('signs in dev:<email> with spreadsheet access', async () => {
    const app = await createDevApp();

    const response = await app.request
      .post('/auth/google')
      .send({ idToken: 'dev:Sam@example.com' });

    expect(response.body).toMatchObject({
      user: { email: 'sam@example.com', hasSpreadsheetAccess: true },
    });
  });

  it.each(['sam@example.com', 'dev:', 'dev:sam'])('refuses the idToken %s', async (idToken) => {
    const app = await createDevApp();

    const response = await app.request.post('/auth/google').send({ idToken });

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_google_token' } });
  });

  it('lists an SMS once the clock has moved to its send time', async () => {
    const app = await createDevApp();
    const { token } = await createSignedInUser(app);
    await sendMessage(app, token, '+14155550132');

    const response = await app.request.get('/dev/sms');

    expect(response.body).toMatchObject([{ to: '+14155550132', body: 'Hello\n- Dana Reyes' }]);
  });

  it.each([
    ['+14155550132', { state: 'delivered' }],
    ['+14155550199', { error: 'gateway_rejected' }],
  ])('records an SMS to %s as %j', async (phoneE164, expectedDelivery) => {
    const app = await createDevApp();
    const { token } = await createSignedInUser(app);

    await sendMessage(app, token, phoneE164);

    await expect
      .poll(() => app.database.select().from(deliveries), { timeout: 20_000 })
      .toMatchObject([expectedDelivery]);
  });

  it('sends after a restart has returned the clock to the real time', async () => {
    const app = await createDevApp();
    await app.request.post('/dev/clock').send({ currentTime: '2100-01-01T00:00Z' }).expect(200);
    const { token } = await createSignedInUser(app);
    await sendMessage(app, token, '+14155550132');
    const restartedApp = await createDevApp();

    await sendMessage(restartedApp, token, '+14155550133');

    expect((await restartedApp.request.get('/dev/sms')).body).toMatchObject([
      { to: '+14155550133' },
    ]);
  });

  it('creates its database from two processes at once', async ({ onTestFinished }) => {
    const databaseUrl = generateDatabaseUrl('sendcue_test');
    onTestFinished(() => dropDatabase(databaseUrl));

    const results = await Promise.allSettled([
      ensureDatabaseOrExit(databaseUrl),
      ensureDatabaseOrExit(databaseUrl),
    ]);

    expect(results).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
  });

  it('never moves the clock backward', async () => {
    const app = await createDevApp();
    await app.request.post('/dev/clock').send({ currentTime: '2100-01-01T00:00:00Z' });

    await app.request.post('/dev/clock').send({ currentTime: '2090-01-01T00:00:00Z' });

    expect(app.get(Clock).getCurrentTime().getUTCFullYear()).toBe(2100);
  });
});
