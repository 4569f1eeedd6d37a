import assert from 'node:assert';
import { eq } from 'drizzle-orm';
import { onTestFinished } from 'vitest';
import type { Config } from '../../src/config/config.js';
import { deliveries, type ReceiptStatus } from '../../src/database/schema/deliveries.js';
import type { FailureListDto, OccurrencePageDto } from '../../src/deliveries/deliveries.dto.js';
import { SchedulerService } from '../../src/scheduler/scheduler.service.js';
import { ReceiptsService } from '../../src/sms/receipts.service.js';
import { TOMAS } from '../factories/people.js';
import { createSignedInUser } from '../factories/user.js';
import { runTicksUntil } from '../support/run-scheduler.js';
import { buildMessageRequest, createTestAccount, SEND_AT } from '../support/test-account.js';
import { createTestApp, type TestApp } from '../support/test-app.js';

export const SEND_DELAY_MS = 10_000;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/**
 * Schedules a message for a user whose delay is `SEND_DELAY_MS`, and moves the clock to its
 * `sendAt`. The scheduler has not run yet.
 */
export async function createDueMessage(overrides?: Parameters<typeof buildMessageRequest>[0]) {
  const account = await createTestAccount({ sendDelaySec: SEND_DELAY_MS / 1000 });
  const { app, api } = account;
  const message = await account.createMessage(overrides);
  const path = `/messages/${message.id}`;
  app.clock.setCurrentTime(SEND_AT);

  async function listOccurrences() {
    return ((await api.get(`${path}/occurrences`).expect(200)).body as OccurrencePageDto).items;
  }

  return {
    ...account,
    message,
    path,
    listOccurrences,
    getState: async () => (await account.getMessage(message.id)).state,
    /** Returns the deliveries of the latest occurrence. */
    listDeliveries: async () => (await listOccurrences())[0]?.deliveries,
    getFailures: async () => (await api.get('/failures').expect(200)).body as FailureListDto,
  };
}

/** Runs `callback`, which saves a message due at `SEND_AT`, early enough for it to be accepted. */
export async function runBeforeSendAt(app: TestApp, callback: () => PromiseLike<unknown>) {
  const currentTime = app.clock.getCurrentTime();
  app.clock.setCurrentTime(new Date(Date.parse(SEND_AT) - HOUR_MS));
  await callback();
  app.clock.setCurrentTime(currentTime);
}

/** Schedules a message from another user to `TOMAS`, due at `SEND_AT`. */
export async function createOtherUserMessage(app: TestApp): Promise<void> {
  const { api } = await createSignedInUser(app);
  const request = buildMessageRequest({ recipients: [TOMAS] });
  await runBeforeSendAt(app, () => api.post('/messages').send(request).expect(201));
}

/** Like `createOtherUserMessage`, and runs the scheduler of `app` until it has a delivery. */
export async function queueOtherUserMessage(app: TestApp): Promise<void> {
  await createOtherUserMessage(app);
  const isOtherDelivery = eq(deliveries.phoneE164, TOMAS.phoneE164);
  await runTicksUntil(
    app,
    async () => (await app.database.$count(deliveries, isOtherDelivery)) > 0,
  );
}

/** Starts another server process on the database, clock and sender of `app`. */
export function startProcess(app: TestApp, config?: Partial<Config>): Promise<TestApp> {
  return createTestApp({ clock: app.clock, smsSender: app.smsSender, config });
}

/**
 * Runs the scheduler until a send to `phoneE164` is in flight. The returned function finishes the
 * send and waits until the scheduler has handled its result.
 */
export async function startSend(app: TestApp, phoneE164: string): Promise<() => Promise<void>> {
  const finishSend = app.smsSender.delaySendsTo(phoneE164);
  onTestFinished(finishSend);
  await runTicksUntil(app, () => listAttemptedNumbers(app).includes(phoneE164));
  return () => {
    finishSend();
    return app.get(SchedulerService).waitUntilIdle();
  };
}

export async function sendReceipt(app: TestApp, status: ReceiptStatus, attemptIndex = 0) {
  const attempt = app.smsSender.attempts[attemptIndex];
  assert(attempt, `There is no attempt at index ${attemptIndex}`);
  await app.get(ReceiptsService).recordReceipt({ reference: attempt.reference, status });
}

export function listAttemptedNumbers(app: TestApp): string[] {
  return app.smsSender.attempts.map((sms) => sms.to);
}

/** Returns the time of each attempt, in seconds after `SEND_AT`. */
export function listAttemptOffsets(app: TestApp): number[] {
  return app.smsSender.attempts.map((sms) => (sms.sentAt.getTime() - Date.parse(SEND_AT)) / 1000);
}
