import { eq, sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { deliveries } from '../../src/database/schema/deliveries.js';
import { users } from '../../src/database/schema/users.js';
import { DeliveriesRepository } from '../../src/deliveries/deliveries.repository.js';
import { SendQueueRepository } from '../../src/scheduler/send-queue.repository.js';
import { LENA, TOMAS } from '../factories/people.js';
import { captureLogs } from '../support/log-capture.js';
import { runScheduler, runSchedulerFor, runTicksUntil } from '../support/run-scheduler.js';
import { createTestApp, type TestApp } from '../support/test-app.js';
import {
  createDueMessage,
  createOtherUserMessage,
  listAttemptedNumbers,
  MINUTE_MS,
  queueOtherUserMessage,
  startProcess,
  startSend,
} from './sending-scenario.js';

async function lockUser(app: TestApp, userId: string): Promise<() => Promise<unknown>> {
  const client = await app.database.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN');
  await client.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
  return () => client.query('COMMIT');
}

describe('a slow send', () => {
  it('does not block another user while a send slot is free', async () => {
    const { app } = await createDueMessage();
    await startSend(app, LENA.phoneE164);

    await createOtherUserMessage(app);
    await runTicksUntil(app, () => app.smsSender.sentMessages.length > 0);

    expect(app.smsSender.sentMessages).toMatchObject([{ to: TOMAS.phoneE164 }]);
  });

  it('leaves other deliveries to other processes while no send slot is free', async () => {
    const { app } = await createDueMessage();
    const busyWorker = await startProcess(app, { sendConcurrency: 1 });
    await startSend(busyWorker, LENA.phoneE164);
    await queueOtherUserMessage(busyWorker);

    const idleWorker = await createTestApp({ clock: app.clock });
    await runScheduler(idleWorker);

    expect(listAttemptedNumbers(idleWorker)).toEqual([TOMAS.phoneE164]);
  });
});

describe('a message that throws when it starts', () => {
  async function createThrowingMessage() {
    const scenario = await createDueMessage({ repeat: 'daily' });
    await scenario.app.database.update(users).set({ timeZone: 'Invalid/Zone' });
    return { ...scenario, logs: captureLogs() };
  }

  it('does not block the rest of its batch', async () => {
    const { app } = await createThrowingMessage();
    await createOtherUserMessage(app);

    await runScheduler(app);

    expect(listAttemptedNumbers(app)).toEqual([TOMAS.phoneE164]);
  });

  it('is logged with its id', async () => {
    const { app, message, logs } = await createThrowingMessage();

    await runScheduler(app);

    expect(logs.getText()).toContain(`"messageId":"${message.id}"`);
  });

  it('is sent once the cause is removed', async () => {
    const { app } = await createThrowingMessage();
    await runScheduler(app);

    await app.database.update(users).set({ timeZone: 'UTC' });
    await runSchedulerFor(app, MINUTE_MS);
    await runScheduler(app);

    expect(listAttemptedNumbers(app)).toEqual([LENA.phoneE164]);
  });
});

describe('a user who is locked by a long transaction', () => {
  it('does not delay the results of other users', async () => {
    const { app, user } = await createDueMessage();
    await createOtherUserMessage(app);
    const finishOtherSend = app.smsSender.delaySendsTo(TOMAS.phoneE164);
    const finishSend = await startSend(app, LENA.phoneE164);
    await lockUser(app, user.id);

    finishOtherSend();
    await finishSend();

    expect(await app.database.$count(deliveries, eq(deliveries.state, 'sent'))).toBe(1);
  });

  it('has the result recorded after the lock is released', async () => {
    const { app, user, getState } = await createDueMessage();
    const finishSend = await startSend(app, LENA.phoneE164);
    const unlockUser = await lockUser(app, user.id);
    await finishSend();

    await unlockUser();
    await runScheduler(app);

    expect(await getState()).toBe('sent');
  });
});

describe('requests that exhaust the connection pool', () => {
  it('do not delay a text', async () => {
    const { app } = await createDueMessage();
    const worker = await startProcess(app, { databasePoolSize: 1 });
    const client = await worker.database.pool.connect();
    onTestFinished(() => client.release());

    await runScheduler(worker);

    expect(listAttemptedNumbers(app)).toEqual([LENA.phoneE164]);
  });
});

describe('a database fault', () => {
  it('loses no result when the connection drops while it is recorded', async () => {
    const { app, listDeliveries } = await createDueMessage();
    const worker = await startProcess(app, { logLevel: 'silent' });
    const updateAttempts = vi.spyOn(worker.get(DeliveriesRepository), 'updateAttempts');
    updateAttempts.mockImplementationOnce(async (transaction) => {
      await transaction.execute(sql`SELECT pg_terminate_backend(pg_backend_pid())`);
    });

    await runScheduler(worker);

    expect(updateAttempts).toHaveBeenCalledTimes(2);
    expect(await listDeliveries()).toMatchObject([{ state: 'sent', attemptCount: 1 }]);
  });

  it('starts no send after a claim that exceeded the start deadline', async () => {
    const { app, listDeliveries } = await createDueMessage();
    const repository = app.get(SendQueueRepository);
    const claimDueDeliveries = repository.claimDueDeliveries.bind(repository);
    vi.spyOn(repository, 'claimDueDeliveries').mockImplementationOnce((options) => {
      app.clock.advanceBy(45_000);
      return claimDueDeliveries(options);
    });

    await runScheduler(app);

    expect(await listDeliveries()).toMatchObject([
      { attemptCount: 1, sentAt: '2027-01-15T09:00:45.000Z' },
    ]);
  });
});
