import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { DeliveriesRepository } from '../../src/deliveries/deliveries.repository.js';
import { MessageReadRepository } from '../../src/messages/message-read.repository.js';
import { DueMessagesRepository } from '../../src/scheduler/due-messages.repository.js';
import { SchedulerService } from '../../src/scheduler/scheduler.service.js';
import { LENA, NOOR } from '../factories/people.js';
import { runScheduler, runTicksUntil } from '../support/run-scheduler.js';
import type { TestApp } from '../support/test-app.js';
import { waitUntil } from '../support/wait-until.js';
import { createDueMessage, listAttemptedNumbers, SEND_DELAY_MS } from './sending-scenario.js';

/** Makes the next request run a scheduler tick between reading its message and writing it. */
function runTickDuringNextRequest(app: TestApp): void {
  const scheduler = app.get(SchedulerService);
  const repository = app.get(MessageReadRepository);
  const getMessage = repository.getMessage.bind(repository);
  vi.spyOn(repository, 'getMessage').mockImplementationOnce(async (...parameters) => {
    const message = await getMessage(...parameters);
    await scheduler.runTick();
    await scheduler.waitUntilIdle();
    return message;
  });
}

async function hasBlockedStatement(app: TestApp): Promise<boolean> {
  const { rows } = await app.database.execute(sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`);
  return rows.length > 0;
}

describe('a message that becomes due during a request', () => {
  it('is sent as edited', async () => {
    const { app, message, updateMessage } = await createDueMessage();
    runTickDuringNextRequest(app);

    await updateMessage(message.id, { recipients: [NOOR] });
    await runScheduler(app);

    expect(listAttemptedNumbers(app)).toEqual([NOOR.phoneE164]);
  });

  it('is not sent when the request cancels it', async () => {
    const { app, message, cancelMessage } = await createDueMessage();
    runTickDuringNextRequest(app);

    await cancelMessage(message.id);
    await runScheduler(app);

    expect(app.smsSender.attempts).toEqual([]);
  });

  it('is not sent when the request deletes it', async () => {
    const { app, api, path } = await createDueMessage();
    runTickDuringNextRequest(app);

    await api.delete(path).expect(204);
    await runScheduler(app);

    expect(app.smsSender.attempts).toEqual([]);
  });
});

describe('a write during a scheduler step', () => {
  it('is refused when it edits a message whose occurrence is starting', async () => {
    const { app, api, path } = await createDueMessage();
    const repository = app.get(DueMessagesRepository);
    const markSending = repository.markSending.bind(repository);
    let editResponse: Promise<unknown> | undefined;
    vi.spyOn(repository, 'markSending').mockImplementationOnce(async (...parameters) => {
      editResponse = Promise.resolve(api.patch(path).send({ body: 'Edited' }));
      await waitUntil(() => hasBlockedStatement(app));
      await markSending(...parameters);
    });

    await runScheduler(app);

    expect(await editResponse).toMatchObject({ body: { code: 'message_not_editable' } });
  });

  it('prevents the send when it cancels a delivery that a claim has already read', async () => {
    const { app, user, message } = await createDueMessage({ recipients: [LENA, NOOR] });
    await runScheduler(app);
    app.clock.advanceBy(SEND_DELAY_MS);

    await app.database.transaction(async (transaction) => {
      const key = { userId: user.id, messageId: message.id };
      await app.get(DeliveriesRepository).cancelQueuedDeliveries(transaction, key);
      await runTicksUntil(app, () => hasBlockedStatement(app));
    });
    await app.get(SchedulerService).waitUntilIdle();

    expect(listAttemptedNumbers(app)).toEqual([LENA.phoneE164]);
  });
});
