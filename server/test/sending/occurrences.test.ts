import { describe, expect, it } from 'vitest';
import { insertMessageHistories } from '../factories/message-history.js';
import { buildPeople, LENA, NOOR, TOMAS } from '../factories/people.js';
import { createSignedInUser } from '../factories/user.js';
import { runScheduler, runSchedulerFor } from '../support/run-scheduler.js';
import { createTestAccount, SEND_AT } from '../support/test-account.js';
import { createDueMessage, DAY_MS, HOUR_MS, sendReceipt } from './sending-scenario.js';

async function createFailedMessage(overrides?: Parameters<typeof createDueMessage>[0]) {
  const scenario = await createDueMessage(overrides);
  scenario.app.smsSender.failSendsTo(LENA.phoneE164);
  await runSchedulerFor(scenario.app, HOUR_MS);
  return scenario;
}

const NO_FAILURES = { deliveryCount: 0, unconfirmedCount: 0, messageCount: 0, items: [] };

describe('GET /messages/:id/occurrences', () => {
  it('is empty before the first occurrence', async () => {
    const { listOccurrences } = await createDueMessage();

    expect(await listOccurrences()).toEqual([]);
  });

  it('counts each delivery under exactly one state', async () => {
    const { app, listOccurrences } = await createFailedMessage({ recipients: [NOOR, LENA, TOMAS] });

    await sendReceipt(app, 'delivered');

    expect(await listOccurrences()).toMatchObject([
      {
        outcome: 'partial',
        queuedCount: 0,
        sentCount: 1,
        deliveredCount: 1,
        failedCount: 1,
        cancelledCount: 0,
      },
    ]);
  });

  it('pages through the occurrences, newest first', async () => {
    const { app, path, listPages } = await createDueMessage({ repeat: 'daily' });
    await runSchedulerFor(app, 2 * DAY_MS);

    const pages = await listPages(`${path}/occurrences`, { limit: 2 });

    expect(pages).toMatchObject([
      [{ occurrenceAt: '2027-01-17T09:00:00.000Z' }, { occurrenceAt: '2027-01-16T09:00:00.000Z' }],
      [{ occurrenceAt: '2027-01-15T09:00:00.000Z' }],
    ]);
  });

  it('ends a page at 2,000 deliveries', async () => {
    const { app, user, listPages } = await createTestAccount();
    const history = {
      state: 'scheduled',
      body: 'Shift',
      sendAt: new Date('2027-01-03T09:00Z'),
      repeat: 'daily',
      recipients: buildPeople(200),
    } as const;
    const [messageId = ''] = await app.database.transaction((transaction) =>
      insertMessageHistories(transaction, user, [history], app.clock.getCurrentTime()),
    );

    const pages = await listPages(`/messages/${messageId}/occurrences`, { limit: 50 });

    expect(pages.map((page) => page.length)).toEqual([10, 2]);
  });

  it('keeps the text that was sent when the message is edited later', async () => {
    const { app, message, updateMessage, listDeliveries } = await createDueMessage({
      body: 'Original',
      repeat: 'daily',
    });
    await runScheduler(app);

    await updateMessage(message.id, { body: 'Edited' });

    expect(await listDeliveries()).toMatchObject([{ text: 'Original\n- Dana Reyes' }]);
  });
});

describe('GET /failures', () => {
  it('names the message and its first failed recipient', async () => {
    const { message, getFailures } = await createFailedMessage({
      recipients: [NOOR, LENA],
      deadline: '2027-01-18',
    });

    expect(await getFailures()).toEqual({
      deliveryCount: 1,
      unconfirmedCount: 0,
      messageCount: 1,
      items: [
        {
          messageId: message.id,
          taskTitle: null,
          deadline: '2027-01-18',
          body: message.body,
          occurrenceAt: SEND_AT,
          deliveryCount: 1,
          unconfirmedCount: 0,
          firstRecipient: LENA,
        },
      ],
    });
  });

  it('counts every occurrence of a repeat, and lists the newest failure first', async () => {
    const { app, message, createMessage, getFailures } = await createFailedMessage({
      repeat: 'daily',
    });
    const oneOff = await createMessage({ sendAt: '2027-01-15T12:00:00Z' });

    await runSchedulerFor(app, DAY_MS);

    expect(await getFailures()).toMatchObject({
      deliveryCount: 3,
      messageCount: 2,
      items: [
        { messageId: message.id, deliveryCount: 2 },
        { messageId: oneOff.id, deliveryCount: 1 },
      ],
    });
  });

  it('counts the failures that may have arrived', async () => {
    const { app, getFailures } = await createDueMessage({ recipients: [LENA, NOOR] });
    app.smsSender.failSendsTo(LENA.phoneE164, 'gateway_rejected');
    app.smsSender.failSendsTo(NOOR.phoneE164, 'outcome_unknown');

    await runSchedulerFor(app, HOUR_MS);

    const expectedCounts = { deliveryCount: 2, unconfirmedCount: 1 };
    expect(await getFailures()).toMatchObject({ ...expectedCounts, items: [expectedCounts] });
  });

  it('excludes recipients that Cancel left unsent', async () => {
    const { app, message, cancelMessage, getFailures } = await createDueMessage({
      recipients: [LENA, NOOR],
    });
    await runScheduler(app);

    await cancelMessage(message.id);

    expect(await getFailures()).toEqual(NO_FAILURES);
  });

  it('excludes the failures of other users', async () => {
    const { app } = await createFailedMessage();
    const otherUser = await createSignedInUser(app);

    const response = await otherUser.api.get('/failures');

    expect(response.body).toEqual(NO_FAILURES);
  });
});

describe('POST /messages/:id/acknowledge-failures', () => {
  it('removes the message from the failures', async () => {
    const { api, path, getFailures } = await createFailedMessage();

    await api.post(`${path}/acknowledge-failures`).expect(204);

    expect(await getFailures()).toEqual(NO_FAILURES);
  });

  it('does not hide the failure of a later resend', async () => {
    const { app, api, path, getFailures } = await createFailedMessage();
    await api.post(`${path}/acknowledge-failures`).expect(204);

    await api.post(`${path}/resend`).expect(200);
    await runSchedulerFor(app, HOUR_MS);

    expect(await getFailures()).toMatchObject({ deliveryCount: 1 });
  });
});
