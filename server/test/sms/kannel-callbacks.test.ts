import assert from 'node:assert';
import { describe, expect, it } from 'vitest';
import { deliveries } from '../../src/database/schema/deliveries.js';
import { optOuts } from '../../src/database/schema/opt-outs.js';
import { signReference } from '../../src/sms/kannel/callback-signature.js';
import { KannelModule } from '../../src/sms/kannel/kannel.module.js';
import { buildKannelSettings } from '../factories/kannel-settings.js';
import { createSignedInUser } from '../factories/user.js';
import { runSchedulerFor } from '../support/run-scheduler.js';
import { createTestApp, type TestApp } from '../support/test-app.js';

const SETTINGS = buildKannelSettings();

function createAppWithCallbacks(): Promise<TestApp> {
  return createTestApp({
    config: { signInRateLimit: 1 },
    entryModules: [KannelModule.register(SETTINGS)],
  });
}

/** Returns the signed query parameters of the receipt URL of one sent text. */
async function sendText(app: TestApp) {
  const { api } = await createSignedInUser(app);
  const recipients = [{ phoneE164: '+14155550132' }];
  await api
    .post('/messages')
    .send({ body: 'Hello', sendAt: '2027-01-15T09:00:00Z', recipients })
    .expect(201);
  await runSchedulerFor(app, 60 * 60_000);
  const reference = app.smsSender.sentMessages[0]?.reference;
  assert(reference);
  return { reference, signature: signReference(reference, SETTINGS.callbackSecret) };
}

function postInboundText(app: TestApp, from: string, secret = SETTINGS.callbackSecret) {
  return app.request
    .post('/kannel/inbound')
    .query({ secret })
    .set('X-Kannel-From', from)
    .type('text/plain; charset="UTF-8"');
}

describe('GET /kannel/receipts', () => {
  it.each([
    [1, { state: 'delivered', error: null }],
    [2, { state: 'queued', error: 'undelivered' }],
    [4, { state: 'sent', error: null }],
    [8, { state: 'sent', error: null }],
    [16, { state: 'queued', error: 'gateway_rejected' }],
  ])('records status %i as %j', async (status, expectedDelivery) => {
    const app = await createAppWithCallbacks();
    const query = await sendText(app);

    await app.request
      .get('/kannel/receipts')
      .query({ ...query, status })
      .expect(200);

    expect(await app.database.select().from(deliveries)).toMatchObject([expectedDelivery]);
  });

  it.each([
    ['no signature', undefined],
    ["another reference's signature", signReference('another-reference', SETTINGS.callbackSecret)],
  ])('refuses a receipt with %s', async (_description, signature) => {
    const app = await createAppWithCallbacks();
    const { reference } = await sendText(app);

    const response = await app.request
      .get('/kannel/receipts')
      .query({ reference, signature, status: 1 });

    expect(response).toMatchObject({ status: 403, body: { code: 'invalid_signature' } });
    expect(await app.database.select().from(deliveries)).toMatchObject([{ state: 'sent' }]);
  });

  it('answers 200 for a deleted delivery', async () => {
    const app = await createAppWithCallbacks();
    const query = await sendText(app);
    await app.database.delete(deliveries);

    const response = await app.request.get('/kannel/receipts').query({ ...query, status: 1 });

    expect(response.status).toBe(200);
  });

  it('is not rate limited', async () => {
    const app = await createAppWithCallbacks();
    const query = await sendText(app);
    await app.request.get('/kannel/receipts').query({ ...query, status: 8 });

    const response = await app.request.get('/kannel/receipts').query({ ...query, status: 1 });

    expect(response.status).toBe(200);
  });
});

describe('POST /kannel/inbound', () => {
  it.each(['+14155550132', '14155550132'])('records STOP from %s', async (from) => {
    const app = await createAppWithCallbacks();

    await postInboundText(app, from).send('STOP').expect(200);

    expect(await app.database.select().from(optOuts)).toMatchObject([
      { phoneE164: '+14155550132' },
    ]);
  });

  it('refuses a wrong secret', async () => {
    const app = await createAppWithCallbacks();

    const response = await postInboundText(app, '+14155550132', 'wrong').send('STOP');

    expect(response).toMatchObject({ status: 403, body: { code: 'invalid_signature' } });
    expect(await app.database.$count(optOuts)).toBe(0);
  });

  it.each([
    ['a text from an alphanumeric sender', 'Carrier', 'text/plain', Buffer.from('STOP')],
    ['an empty text', '+14155550132', 'text/plain', Buffer.alloc(0)],
    [
      'an emoji in UCS-2',
      '+14155550132',
      'text/plain; charset="UTF-16BE"',
      Buffer.from('d83ddc4d', 'hex'),
    ],
    ['binary content', '+14155550132', 'application/octet-stream', Buffer.from('fffe00', 'hex')],
  ])('accepts and discards %s', async (_description, from, contentType, content) => {
    const app = await createAppWithCallbacks();

    const response = await postInboundText(app, from).type(contentType).send(content);

    expect(response.status).toBe(200);
    expect(await app.database.$count(optOuts)).toBe(0);
  });
});
