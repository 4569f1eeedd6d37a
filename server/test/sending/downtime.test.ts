import { describe, expect, it, vi } from 'vitest';
import { SchedulerService } from '../../src/scheduler/scheduler.service.js';
import { LENA, NOOR, TOMAS } from '../factories/people.js';
import { runScheduler, runSchedulerFor } from '../support/run-scheduler.js';
import { createTestApp, type TestApp } from '../support/test-app.js';
import { waitUntil } from '../support/wait-until.js';
import {
  createDueMessage,
  DAY_MS,
  HOUR_MS,
  listAttemptedNumbers,
  listAttemptOffsets,
  MINUTE_MS,
  queueOtherUserMessage,
  SEND_DELAY_MS,
  startProcess,
  startSend,
} from './sending-scenario.js';

describe('after downtime', () => {
  it.each([
    { duration: '10 minutes', durationMs: 10 * MINUTE_MS, state: 'sent', error: null },
    { duration: 'exactly 6 hours', durationMs: 6 * HOUR_MS, state: 'sent', error: null },
    {
      duration: '6 hours and 1 ms',
      durationMs: 6 * HOUR_MS + 1,
      state: 'failed',
      error: 'send_window_exceeded',
    },
    { duration: '2 days', durationMs: 2 * DAY_MS, state: 'failed', error: 'send_window_exceeded' },
  ])('of $duration, a due delivery is $state', async ({ durationMs, state, error }) => {
    const { app, listDeliveries } = await createDueMessage();
    app.clock.advanceBy(durationMs);

    await runScheduler(app);

    expect(await listDeliveries()).toMatchObject([{ state, error }]);
  });

  it('a repeat records each missed occurrence and sends only the current one', async () => {
    const { app, listOccurrences } = await createDueMessage({ repeat: 'daily' });
    app.clock.advanceBy(3 * DAY_MS + HOUR_MS);

    await runSchedulerFor(app, HOUR_MS);

    expect(app.smsSender.attempts).toHaveLength(1);
    expect(await listOccurrences()).toMatchObject([
      { occurrenceAt: '2027-01-18T09:00:00.000Z', outcome: 'sent' },
      { occurrenceAt: '2027-01-17T09:00:00.000Z', outcome: 'failed' },
      { occurrenceAt: '2027-01-16T09:00:00.000Z', outcome: 'failed' },
      { occurrenceAt: '2027-01-15T09:00:00.000Z', outcome: 'failed' },
    ]);
  });

  it('a repeat reaches its current occurrence within one tick', async () => {
    const { app } = await createDueMessage({ repeat: 'daily' });
    app.clock.advanceBy(30 * DAY_MS);

    await app.get(SchedulerService).runTick();
    await app.get(SchedulerService).waitUntilIdle();

    expect(listAttemptedNumbers(app)).toEqual([LENA.phoneE164]);
  });

  it('a repeat continues', async () => {
    const { app, message, getMessage } = await createDueMessage({ repeat: 'daily' });
    app.clock.advanceBy(3 * DAY_MS - HOUR_MS);

    await runScheduler(app);

    expect(await getMessage(message.id)).toMatchObject({
      state: 'scheduled',
      nextRunAt: '2027-01-18T09:00:00.000Z',
    });
  });

  it('overdue recipients keep the delay', async () => {
    const { app } = await createDueMessage({ recipients: [LENA, NOOR, TOMAS] });
    app.clock.advanceBy(10 * MINUTE_MS);

    await runSchedulerFor(app, HOUR_MS);

    expect(listAttemptOffsets(app)).toEqual([600, 610, 620]);
  });

  it('only the unsent recipients are sent', async () => {
    const { app } = await createDueMessage({ recipients: [LENA, NOOR, TOMAS] });
    await runSchedulerFor(app, SEND_DELAY_MS);
    await app.close();

    const restartedApp = await createTestApp({ clock: app.clock });
    await runSchedulerFor(restartedApp, HOUR_MS);

    expect(listAttemptedNumbers(restartedApp)).toEqual([TOMAS.phoneE164]);
  });
});

describe('shutdown', () => {
  async function closeDuringSend(worker: TestApp, finishSend: () => Promise<void>) {
    const shutdownHook = vi.spyOn(worker.get(SchedulerService), 'beforeApplicationShutdown');
    const closePromise = worker.close();
    await waitUntil(() => shutdownHook.mock.calls.length > 0);
    await Promise.all([finishSend(), closePromise]);
  }

  it('finishes a send in flight and records its result', async () => {
    const { app, getState } = await createDueMessage();
    const worker = await startProcess(app);
    const finishSend = await startSend(worker, LENA.phoneE164);

    await closeDuringSend(worker, finishSend);

    expect(await getState()).toBe('sent');
  });

  it('starts no further send', async () => {
    const { app } = await createDueMessage();
    const worker = await startProcess(app, { sendConcurrency: 1 });
    const finishSend = await startSend(worker, LENA.phoneE164);
    await queueOtherUserMessage(worker);

    await closeDuringSend(worker, finishSend);

    expect(listAttemptedNumbers(app)).toEqual([LENA.phoneE164]);
  });
});
