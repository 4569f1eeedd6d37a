import { describe, expect, it } from 'vitest';
import type {
  DeliveryError,
  DeliveryState,
  ReceiptStatus,
} from '../../src/database/schema/deliveries.js';
import type { DeliveryDto } from '../../src/deliveries/deliveries.dto.js';
import { ReceiptsService } from '../../src/sms/receipts.service.js';
import { LENA } from '../factories/people.js';
import { runScheduler, runSchedulerFor } from '../support/run-scheduler.js';
import { SEND_AT } from '../support/test-account.js';
import {
  createDueMessage,
  HOUR_MS,
  listAttemptOffsets,
  MINUTE_MS,
  sendReceipt,
  startSend,
} from './sending-scenario.js';

async function createSentMessage() {
  const scenario = await createDueMessage();
  await runScheduler(scenario.app);
  return scenario;
}

describe('receipts', () => {
  it.each<[ReceiptStatus[], DeliveryState, DeliveryError | null]>([
    [['accepted'], 'sent', null],
    [['delivered', 'delivered'], 'delivered', null],
    [['delivered', 'accepted'], 'delivered', null],
    [['undelivered', 'delivered'], 'delivered', null],
    [['undelivered', 'accepted'], 'queued', 'undelivered'],
    [['delivered', 'rejected'], 'queued', 'gateway_rejected'],
    [['rejected', 'delivered'], 'queued', 'gateway_rejected'],
  ])('%j leave a sent delivery %s', async (statuses, state, error) => {
    const { app, listDeliveries } = await createSentMessage();

    for (const status of statuses) await sendReceipt(app, status);

    expect(await listDeliveries()).toMatchObject([{ state, error }]);
  });

  it.each<[ReceiptStatus, DeliveryState]>([
    ['delivered', 'delivered'],
    ['undelivered', 'queued'],
  ])('keep %s when the result of the send arrives later', async (status, state) => {
    const { app, listDeliveries } = await createDueMessage();
    const finishSend = await startSend(app, LENA.phoneE164);

    await sendReceipt(app, status);
    await finishSend();

    expect(await listDeliveries()).toMatchObject([{ state }]);
  });

  it('cause one retry, 5 minutes after the first of repeated failures', async () => {
    const { app } = await createSentMessage();

    await runSchedulerFor(app, MINUTE_MS);
    await sendReceipt(app, 'undelivered');
    await runSchedulerFor(app, MINUTE_MS);
    await sendReceipt(app, 'undelivered');
    await runSchedulerFor(app, HOUR_MS);

    expect(listAttemptOffsets(app)).toEqual([0, 360]);
  });

  it('return a sent message to sending for a retry', async () => {
    const { app, getState } = await createSentMessage();

    await sendReceipt(app, 'undelivered');

    expect(await getState()).toBe('sending');
  });

  it('do not postpone the retry of an attempt that already failed', async () => {
    const { app } = await createDueMessage();
    app.smsSender.failSendsTo(LENA.phoneE164, 'gateway_rejected');
    await runSchedulerFor(app, MINUTE_MS);

    await sendReceipt(app, 'rejected');
    await runSchedulerFor(app, HOUR_MS);

    expect(listAttemptOffsets(app)).toEqual([0, 300, 600]);
  });

  it('fail the message without a retry more than 6 hours after the send', async () => {
    const { app, getState } = await createSentMessage();
    app.clock.advanceBy(6 * HOUR_MS + 1);

    await sendReceipt(app, 'undelivered');

    expect(await getState()).toBe('failed');
  });

  it('cause no retry after Cancel', async () => {
    const { app, message, cancelMessage, listDeliveries } = await createDueMessage({
      repeat: 'daily',
    });
    await runScheduler(app);
    await cancelMessage(message.id);

    await sendReceipt(app, 'undelivered');

    expect(await listDeliveries()).toMatchObject([{ state: 'failed', error: 'undelivered' }]);
  });

  it('are ignored for an earlier attempt', async () => {
    const { app, listDeliveries } = await createSentMessage();
    await sendReceipt(app, 'undelivered');
    await runSchedulerFor(app, HOUR_MS);

    await sendReceipt(app, 'rejected', 0);

    expect(await listDeliveries()).toMatchObject([{ state: 'sent', attemptCount: 2 }]);
  });

  it.each(['', 'unknown', '3f2b8c1e-5a47-4d09-9c66-0e7d1b2a4f58'])(
    'are ignored for the reference "%s"',
    async (reference) => {
      const { app, getState } = await createSentMessage();

      await app.get(ReceiptsService).recordReceipt({ reference, status: 'rejected' });

      expect(await getState()).toBe('sent');
    },
  );

  it.each<[ReceiptStatus, Partial<DeliveryDto>]>([
    ['delivered', { state: 'delivered', error: null, sentAt: SEND_AT }],
    ['undelivered', { state: 'failed', error: 'undelivered' }],
  ])('correct an unknown outcome to %s, without a retry', async (status, expectedDelivery) => {
    const { app, listDeliveries } = await createDueMessage();
    app.smsSender.failSendsTo(LENA.phoneE164, 'outcome_unknown');
    await runSchedulerFor(app, HOUR_MS);

    await sendReceipt(app, status);

    expect(await listDeliveries()).toMatchObject([expectedDelivery]);
  });
});
