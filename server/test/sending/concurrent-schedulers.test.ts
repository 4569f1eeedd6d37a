import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { messages } from '../../src/database/schema/messages.js';
import type { MessageDto } from '../../src/messages/messages.dto.js';
import { buildPeople, LENA, NOOR } from '../factories/people.js';
import { createSignedInUser, type SignedInUser } from '../factories/user.js';
import { captureLogs } from '../support/log-capture.js';
import { runScheduler } from '../support/run-scheduler.js';
import { buildMessageRequest, SEND_AT } from '../support/test-account.js';
import { createTestApp, type TestApp } from '../support/test-app.js';
import { waitUntil } from '../support/wait-until.js';
import {
  createDueMessage,
  listAttemptedNumbers,
  SEND_DELAY_MS,
  startProcess,
} from './sending-scenario.js';

const PROCESS_COUNT = 3;
const USER_COUNT = 16;
const MESSAGES_PER_USER = 2;
const RECIPIENTS = buildPeople(3);
const EDITED_RECIPIENTS = [LENA, NOOR];

type Account = SignedInUser & { path: string };

/** Each SMS starts with its user's id. `path` is that of the user's first message. */
async function createCluster() {
  const app = await createTestApp();
  const workers: TestApp[] = [];
  while (workers.length < PROCESS_COUNT)
    workers.push(await startProcess(app, { sendConcurrency: 2 }));
  const accounts = await Promise.all(Array.from({ length: USER_COUNT }, () => createAccount(app)));
  app.clock.setCurrentTime(SEND_AT);
  const logs = captureLogs();

  /** Runs all the schedulers to the end, racing one `action` per user against one of the sends. */
  async function runSchedulers(action?: (account: Account) => PromiseLike<unknown>) {
    const sendsPerUser = MESSAGES_PER_USER * RECIPIENTS.length;
    for (let sendIndex = 0; sendIndex < sendsPerUser; sendIndex += 1) {
      const actingAccounts = accounts.filter((_, index) => index % 2 === sendIndex);
      const requests = actingAccounts.map(async (account) => action?.(account));
      // A tick is faster than a request, so it starts when the first of the requests has finished.
      await requests[0];
      await Promise.all([...requests, ...workers.map(runScheduler)]);
      app.clock.advanceBy(SEND_DELAY_MS - 1);
      await Promise.all(workers.map(runScheduler));
      app.clock.advanceBy(1);
    }
    // A deadlock aborts one of its transactions, which is logged as a warning or an error.
    expect(logs.getText()).not.toMatch(/"level":"(warn|error)"/);
    expect(await app.database.$count(messages, eq(messages.state, 'sending'))).toBe(0);
  }

  const listTexts = (prefix: string) =>
    app.smsSender.attempts.filter((sms) => sms.body.startsWith(prefix));
  return { app, accounts, runSchedulers, listTexts };
}

async function createAccount(app: TestApp): Promise<Account> {
  const account = await createSignedInUser(app, { sendDelaySec: SEND_DELAY_MS / 1000 });
  const firstMessageId = randomUUID();
  for (const [index, id] of [firstMessageId, randomUUID()].entries()) {
    const request = buildMessageRequest({
      id,
      body: `${account.user.id} ${index}`,
      recipients: RECIPIENTS,
    });
    await account.api.post('/messages').send(request).expect(201);
  }
  return { ...account, path: `/messages/${firstMessageId}` };
}

describe('several schedulers on one database', () => {
  it('send each text exactly once', async () => {
    const { app, runSchedulers } = await createCluster();

    await runSchedulers();

    const texts = app.smsSender.attempts.map((sms) => `${sms.to} ${sms.body}`);
    expect(texts).toHaveLength(USER_COUNT * MESSAGES_PER_USER * RECIPIENTS.length);
    expect(new Set(texts).size).toBe(texts.length);
  });

  it('keep the delay of each user', async () => {
    const { accounts, runSchedulers, listTexts } = await createCluster();

    await runSchedulers();

    for (const { user } of accounts) {
      expect(listTexts(user.id).map((sms) => sms.sentAt.getUTCSeconds())).toEqual([
        0, 10, 20, 30, 40, 50,
      ]);
    }
  });

  it('send an edit that races the start entirely or not at all', async () => {
    const { accounts, runSchedulers, listTexts } = await createCluster();
    const statusByUserId = new Map<string, number>();

    await runSchedulers(async ({ api, path, user }) => {
      const changes = { body: `${user.id} 0 edited`, recipients: EDITED_RECIPIENTS };
      statusByUserId.set(user.id, (await api.patch(path).send(changes)).status);
    });

    for (const { user } of accounts) {
      const isEdited = statusByUserId.get(user.id) === 200;
      expect(listTexts(`${user.id} 0`).map((sms) => [sms.to, sms.body.includes('edited')])).toEqual(
        (isEdited ? EDITED_RECIPIENTS : RECIPIENTS).map((person) => [person.phoneE164, isEdited]),
      );
    }
  });

  it('send none of the recipients that a racing cancel reports as cancelled', async () => {
    const { accounts, runSchedulers, listTexts } = await createCluster();
    const expectedCounts = new Map<string, number>();

    await runSchedulers(async ({ api, path, user }) => {
      const { latestOccurrence } = (await api.post(`${path}/cancel`).expect(200))
        .body as MessageDto;
      expectedCounts.set(
        user.id,
        latestOccurrence ? RECIPIENTS.length - latestOccurrence.cancelledCount : 0,
      );
    });

    const sentCounts = new Map(
      accounts.map(({ user }) => [user.id, listTexts(`${user.id} 0`).length]),
    );
    expect(sentCounts).toEqual(expectedCounts);
  });

  it('send the remaining message of each user after a racing delete', async () => {
    const { accounts, runSchedulers, listTexts } = await createCluster();

    await runSchedulers(({ api, path }) => api.delete(path).expect(204));

    for (const { user } of accounts) {
      expect(listTexts(`${user.id} 1`)).toHaveLength(RECIPIENTS.length);
    }
  });

  it('send nothing more after a racing account deletion', async () => {
    const { app, runSchedulers, listTexts } = await createCluster();
    const deletionTimes = new Map<string, Date>();

    await runSchedulers(async ({ api, user }) => {
      await api.delete('/me').expect(204);
      deletionTimes.set(user.id, app.clock.getCurrentTime());
    });

    const laterTexts = [...deletionTimes].flatMap(([userId, deletedAt]) =>
      listTexts(userId).filter((sms) => sms.sentAt > deletedAt),
    );
    expect(laterTexts).toEqual([]);
  });

  it('find a due message by polling', async () => {
    const { app, getState } = await createDueMessage();

    await startProcess(app, { isSchedulerEnabled: true });
    await startProcess(app, { isSchedulerEnabled: true });
    await waitUntil(async () => (await getState()) === 'sent');

    expect(listAttemptedNumbers(app)).toEqual([LENA.phoneE164]);
  });
});
