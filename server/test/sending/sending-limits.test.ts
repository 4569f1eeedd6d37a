import { describe, expect, it } from 'vitest';
import { InboundTextsService } from '../../src/sms/inbound-texts.service.js';
import { LENA, NOOR, TOMAS } from '../factories/people.js';
import { runScheduler, runSchedulerFor } from '../support/run-scheduler.js';
import type { TestApp } from '../support/test-app.js';
import {
  createDueMessage,
  createOtherUserMessage,
  DAY_MS,
  HOUR_MS,
  listAttemptedNumbers,
  MINUTE_MS,
  startProcess,
} from './sending-scenario.js';

function receiveText(app: TestApp, text: string, from = LENA.phoneE164): Promise<void> {
  return app.get(InboundTextsService).receiveText({ from, text });
}

describe('opting out', () => {
  it.each(['STOP', 'stopall', 'Unsubscribe', ' cancel\n', 'END', 'quit'])(
    'follows the reply %j',
    async (text) => {
      const { app, listDeliveries } = await createDueMessage();

      await receiveText(app, text);
      await runSchedulerFor(app, HOUR_MS);

      expect(app.smsSender.attempts).toEqual([]);
      expect(await listDeliveries()).toMatchObject([{ error: 'opted_out', attemptCount: 0 }]);
    },
  );

  it.each(['Stop by at 5', 'ok', ''])('does not follow the reply %j', async (text) => {
    const { app } = await createDueMessage();

    await receiveText(app, text);
    await runScheduler(app);

    expect(listAttemptedNumbers(app)).toEqual([LENA.phoneE164]);
  });

  it.each(['14155550171', '0014155550171', ' 14155550171'])(
    'recognizes the sender %j',
    async (from) => {
      const { app } = await createDueMessage();

      await receiveText(app, 'STOP', from);
      await runScheduler(app);

      expect(app.smsSender.attempts).toEqual([]);
    },
  );

  it('applies to a delivery that is already queued', async () => {
    const { app } = await createDueMessage({ recipients: [NOOR, LENA, TOMAS] });
    await runScheduler(app);

    await receiveText(app, 'STOP');
    await runSchedulerFor(app, HOUR_MS);

    expect(listAttemptedNumbers(app)).toEqual([NOOR.phoneE164, TOMAS.phoneE164]);
  });

  it('ends with one START, however often it was repeated', async () => {
    const { app } = await createDueMessage();
    await receiveText(app, 'STOP');
    await receiveText(app, 'STOP');

    await receiveText(app, 'start');
    await runScheduler(app);

    expect(listAttemptedNumbers(app)).toEqual([LENA.phoneE164]);
  });
});

describe('DAILY_SMS_LIMIT', () => {
  it('fails the deliveries past the limit', async () => {
    const { app, listDeliveries } = await createDueMessage({ recipients: [LENA, NOOR, TOMAS] });

    await runSchedulerFor(await startProcess(app, { dailySmsLimit: 2 }), HOUR_MS);

    expect(app.smsSender.attempts).toHaveLength(2);
    expect(await listDeliveries()).toMatchObject([
      { state: 'sent' },
      { state: 'sent' },
      { state: 'failed', error: 'quota_exceeded' },
    ]);
  });

  it('restarts at midnight UTC', async () => {
    const { app } = await createDueMessage({
      recipients: [LENA, NOOR, TOMAS],
      sendAt: '2027-01-15T23:59:40Z',
    });

    await runSchedulerFor(await startProcess(app, { dailySmsLimit: 1 }), DAY_MS);

    expect(listAttemptedNumbers(app)).toEqual([LENA.phoneE164, TOMAS.phoneE164]);
  });

  it('counts each user separately', async () => {
    const { app } = await createDueMessage();
    await createOtherUserMessage(app);

    await runScheduler(await startProcess(app, { dailySmsLimit: 1 }));

    expect(app.smsSender.sentMessages).toHaveLength(2);
  });

  it.each([
    { behavior: 'does not count', error: 'gateway_rejected', expectedError: null },
    { behavior: 'counts', error: 'outcome_unknown', expectedError: 'quota_exceeded' },
  ] as const)('$behavior an attempt that ends as $error', async ({ error, expectedError }) => {
    const { app, listDeliveries } = await createDueMessage({ recipients: [LENA, NOOR] });
    app.smsSender.failSendsTo(LENA.phoneE164, error);

    await runSchedulerFor(await startProcess(app, { dailySmsLimit: 1 }), MINUTE_MS);

    expect(await listDeliveries()).toMatchObject([{ error }, { error: expectedError }]);
  });
});
