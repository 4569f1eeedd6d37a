import { describe, expect, it, onTestFinished } from 'vitest';
import { deliveries } from '../../src/database/schema/deliveries.js';
import { optOuts } from '../../src/database/schema/opt-outs.js';
import type { KannelSettings } from '../../src/sms/kannel/kannel-settings.js';
import { KannelSmsSender } from '../../src/sms/kannel/kannel-sms-sender.js';
import { KannelModule } from '../../src/sms/kannel/kannel.module.js';
import { createSignedInUser } from '../factories/user.js';
import { findFreePort } from '../support/free-port.js';
import { runSchedulerFor } from '../support/run-scheduler.js';
import { createTestApp, type TestApp } from '../support/test-app.js';
import { waitUntil } from '../support/wait-until.js';
import { TEST_SECRET } from './support/kannel-config.js';
import { KannelGateway } from './support/kannel-gateway.js';

const RECIPIENT_PHONE = '+14155550132';
const SIGNATURE = '\n- Dana Reyes';
const GSM_SYMBOLS = '@£$¥èéùìòÇØøÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà^{}\\[~]|€%&+';
const FIVE_MINUTES_MS = 5 * 60_000;
const POLL_OPTIONS = { timeout: 20_000 };

async function startAppWithKannel(settingOverrides: Partial<KannelSettings> = {}) {
  const port = await findFreePort();
  const gateway = await KannelGateway.start(port);
  const smsSender = new KannelSmsSender(
    Object.assign({}, gateway.settings, settingOverrides),
    30_000,
  );
  onTestFinished(() => gateway.stop());
  const app = await createTestApp({
    config: { port },
    adapters: { smsSender },
    entryModules: [KannelModule.register(gateway.settings)],
  });
  await gateway.connectCarrier();
  return { app, gateway, smsSender };
}

async function sendMessage(app: TestApp, body: string): Promise<void> {
  const { api } = await createSignedInUser(app);
  const sendAt = new Date(app.clock.getCurrentTime().getTime() + FIVE_MINUTES_MS);
  const recipients = [{ name: 'Sam', phoneE164: RECIPIENT_PHONE }];
  await api.post('/messages').send({ body, sendAt, recipients }).expect(201);
  await runSchedulerFor(app, FIVE_MINUTES_MS);
}

function listDeliveries(app: TestApp) {
  return app.database.select().from(deliveries).execute();
}

describe('sending through Kannel', () => {
  it.each([
    { name: 'a GSM text', body: 'Café at 9, bring €5', partCount: 1 },
    { name: 'every GSM symbol', body: GSM_SYMBOLS.repeat(3), partCount: 2 },
    { name: 'an emoji text', body: 'Don’t forget 😀', partCount: 1 },
    { name: 'a 1,000-character GSM text', body: '0123456789'.repeat(100), partCount: 7 },
    { name: 'a 1,000-character Unicode text', body: 'абвгдежзий'.repeat(100), partCount: 16 },
  ])('delivers $name whole', async ({ body, partCount }) => {
    const { app, gateway } = await startAppWithKannel();

    await sendMessage(app, body);

    await expect
      .poll(() => gateway.getReceivedTexts(), POLL_OPTIONS)
      .toEqual([{ to: RECIPIENT_PHONE, text: body + SIGNATURE, partCount }]);
  });

  it('delivers a text of the maximum 32 parts whole', async () => {
    const { gateway, smsSender } = await startAppWithKannel();
    const text = '0'.padEnd(32 * 67, 'ж');

    await smsSender.send(RECIPIENT_PHONE, text, crypto.randomUUID());

    await expect.poll(() => gateway.getReceivedTexts(), POLL_OPTIONS).toMatchObject([{ text }]);
  });

  it('marks the delivery delivered when the receipt arrives', async () => {
    const { app } = await startAppWithKannel();

    await sendMessage(app, 'Hello');

    await expect
      .poll(() => listDeliveries(app), POLL_OPTIONS)
      .toMatchObject([{ state: 'delivered' }]);
  });

  it('keeps a delivery queued while the carrier link is down', async () => {
    const { app, gateway } = await startAppWithKannel();
    await gateway.disconnectCarrier();

    await sendMessage(app, 'Hello');

    expect(await listDeliveries(app)).toMatchObject([
      { state: 'queued', error: 'gateway_unavailable', receiptStatus: null },
    ]);
  });

  it('sends exactly once when a retry follows an outage', async () => {
    const { app, gateway } = await startAppWithKannel();
    await gateway.disconnectCarrier();
    await sendMessage(app, 'Hello');

    await gateway.connectCarrier();
    await runSchedulerFor(app, FIVE_MINUTES_MS);

    await expect
      .poll(() => listDeliveries(app), POLL_OPTIONS)
      .toMatchObject([{ state: 'delivered', attemptCount: 2 }]);
    await expect.poll(() => gateway.getReceivedTexts(), POLL_OPTIONS).toHaveLength(1);
  });

  it('sends each of several concurrent texts once', async () => {
    const { gateway, smsSender } = await startAppWithKannel();
    const texts = ['a', 'b', 'c', 'd'];

    await Promise.all(
      texts.map((text) => smsSender.send(RECIPIENT_PHONE, text, crypto.randomUUID())),
    );

    await expect
      .poll(
        () =>
          gateway
            .getReceivedTexts()
            .map(({ text }) => text)
            .sort(),
        POLL_OPTIONS,
      )
      .toEqual(texts);
  });

  it('reports a wrong password as gateway_rejected', async () => {
    const { app } = await startAppWithKannel({ password: 'wrong' });

    await sendMessage(app, 'Hello');

    expect(await listDeliveries(app)).toMatchObject([{ error: 'gateway_rejected' }]);
  });

  it("keeps the text, the number and the password out of Kannel's log", async () => {
    const { app, gateway } = await startAppWithKannel();

    await sendMessage(app, 'Confidential');
    await waitUntil(() => gateway.getReceivedTexts().length === 1);

    expect(gateway.getLog()).not.toMatch(new RegExp(`Confidential|4155550132|${TEST_SECRET}`));
  });
});

describe('inbound texts through Kannel', () => {
  it('sends nothing to a recipient who replied STOP', async () => {
    const { app, gateway } = await startAppWithKannel();
    await gateway.connectCarrier({ from: '14155550132', text: 'Stop' });
    await waitUntil(async () => (await app.database.$count(optOuts)) === 1);

    await sendMessage(app, 'Hello');

    expect(await listDeliveries(app)).toMatchObject([{ state: 'failed', error: 'opted_out' }]);
    expect(gateway.getReceivedTexts()).toEqual([]);
  });

  it('sends again to a recipient who replied START', async () => {
    const { app, gateway } = await startAppWithKannel();
    await app.database
      .insert(optOuts)
      .values({ phoneE164: RECIPIENT_PHONE, createdAt: app.clock.getCurrentTime() });
    await gateway.connectCarrier({ from: RECIPIENT_PHONE, text: 'START' });
    await waitUntil(async () => (await app.database.$count(optOuts)) === 0);

    await sendMessage(app, 'Hello');

    await expect.poll(() => gateway.getReceivedTexts(), POLL_OPTIONS).toHaveLength(1);
  });
});
