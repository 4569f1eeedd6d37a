import { describe, expect, it, vi } from 'vitest';
import { LENA, NOOR } from '../factories/people.js';
import { runScheduler, runSchedulerFor } from '../support/run-scheduler.js';
import {
  createDueMessage,
  DAY_MS,
  HOUR_MS,
  listAttemptOffsets,
  MINUTE_MS,
  SEND_DELAY_MS,
  startProcess,
  startSend,
} from './sending-scenario.js';

async function createFailingMessage(overrides?: Parameters<typeof createDueMessage>[0]) {
  const scenario = await createDueMessage(overrides);
  scenario.app.smsSender.failSendsTo(LENA.phoneE164);
  return scenario;
}

describe('a failed attempt', () => {
  it('is retried after 5 and 10 minutes', async () => {
    const { app } = await createFailingMessage();

    await runSchedulerFor(app, DAY_MS);

    expect(listAttemptOffsets(app)).toEqual([0, 300, 600]);
  });

  it('reports its error and the time of the retry', async () => {
    const { app, listDeliveries } = await createFailingMessage();

    await runScheduler(app);

    expect(await listDeliveries()).toMatchObject([
      {
        state: 'queued',
        error: 'gateway_unavailable',
        attemptCount: 1,
        nextAttemptAt: '2027-01-15T09:05:00.000Z',
      },
    ]);
  });

  it('does not block the other recipients', async () => {
    const { app } = await createFailingMessage({ recipients: [LENA, NOOR] });

    await runSchedulerFor(app, SEND_DELAY_MS);

    expect(app.smsSender.sentMessages).toMatchObject([{ to: NOOR.phoneE164 }]);
  });

  it('leaves no error once a retry succeeds', async () => {
    const { app, listDeliveries } = await createFailingMessage();
    await runScheduler(app);

    app.smsSender.acceptSendsTo(LENA.phoneE164);
    await runSchedulerFor(app, HOUR_MS);

    expect(await listDeliveries()).toMatchObject([{ state: 'sent', error: null, attemptCount: 2 }]);
  });

  it.each([
    { recipients: [LENA], expectedState: 'failed' },
    { recipients: [LENA, NOOR], expectedState: 'partial' },
  ])(
    'makes the message $expectedState when it is the third',
    async ({ recipients, expectedState }) => {
      const { app, getState } = await createFailingMessage({ recipients });

      await runSchedulerFor(app, 10 * MINUTE_MS);

      expect(await getState()).toBe(expectedState);
    },
  );

  it('gets three more attempts from a resend', async () => {
    const { app, api, path } = await createFailingMessage();
    await runSchedulerFor(app, DAY_MS);

    await api.post(`${path}/resend`).expect(200);
    await runSchedulerFor(app, DAY_MS);

    expect(app.smsSender.attempts).toHaveLength(6);
  });
});

describe('cancelling', () => {
  it('removes a waiting retry', async () => {
    const { app, message, cancelMessage } = await createFailingMessage();
    await runScheduler(app);

    await cancelMessage(message.id);
    await runSchedulerFor(app, HOUR_MS);

    expect(app.smsSender.attempts).toHaveLength(1);
  });

  it('prevents the retry of a send that was in flight', async () => {
    const { app, message, cancelMessage, getState } = await createFailingMessage({
      repeat: 'daily',
    });
    const finishSend = await startSend(app, LENA.phoneE164);

    await cancelMessage(message.id);
    await finishSend();
    await runSchedulerFor(app, 2 * DAY_MS);

    expect(app.smsSender.attempts).toHaveLength(1);
    expect(await getState()).toBe('cancelled');
  });

  it('reports a send that was in flight as sent and the rest as cancelled', async () => {
    const { app, message, cancelMessage, listDeliveries } = await createDueMessage({
      recipients: [LENA, NOOR],
    });
    const finishSend = await startSend(app, LENA.phoneE164);

    await cancelMessage(message.id);
    await finishSend();

    expect(await listDeliveries()).toMatchObject([{ state: 'sent' }, { error: 'cancelled' }]);
  });
});

describe('an unknown outcome', () => {
  const UNKNOWN_DELIVERY = { state: 'failed', error: 'outcome_unknown', attemptCount: 1 };

  it('is not retried when the sender reports it', async () => {
    const { app, listDeliveries } = await createDueMessage();
    app.smsSender.failSendsTo(LENA.phoneE164, 'outcome_unknown');

    await runSchedulerFor(app, DAY_MS);

    expect(await listDeliveries()).toMatchObject([UNKNOWN_DELIVERY]);
  });

  it('results from a sender that throws', async () => {
    const { app, listDeliveries } = await createDueMessage();
    vi.spyOn(app.smsSender, 'send').mockRejectedValue(new Error('Socket closed'));

    await runSchedulerFor(await startProcess(app, { logLevel: 'silent' }), DAY_MS);

    expect(await listDeliveries()).toMatchObject([UNKNOWN_DELIVERY]);
  });

  it('results from a send that exceeds sendTimeoutMs', async () => {
    const { app, listDeliveries } = await createDueMessage();
    app.smsSender.delaySendsTo(LENA.phoneE164);

    await runScheduler(await startProcess(app, { sendTimeoutMs: 20, logLevel: 'silent' }));

    expect(await listDeliveries()).toMatchObject([UNKNOWN_DELIVERY]);
  });

  it('results from a process that stops responding during a send', async () => {
    const { app, listDeliveries } = await createDueMessage();
    await startSend(app, LENA.phoneE164);

    await runSchedulerFor(await startProcess(app), DAY_MS);

    expect(await listDeliveries()).toMatchObject([UNKNOWN_DELIVERY]);
  });

  it('is replaced by a result that arrives after the lease expired', async () => {
    const { app, getState } = await createDueMessage();
    const finishSend = await startSend(app, LENA.phoneE164);
    await runSchedulerFor(await startProcess(app), HOUR_MS);

    await finishSend();

    expect(await getState()).toBe('sent');
  });
});
