import { describe, expect, it } from 'vitest';
import { deliveries } from '../../src/database/schema/deliveries.js';
import { LENA, NOOR, TOMAS } from '../factories/people.js';
import { createTestAccount, SEND_AT } from '../support/test-account.js';

const TWO_DAYS_LATER = '2027-01-17T12:00Z';

describe('POST /messages/:id/cancel', () => {
  it('marks the message cancelled, with no next occurrence', async () => {
    const account = await createTestAccount();
    const { id } = await account.createMessage({ repeat: 'daily' });

    const cancelled = await account.cancelMessage(id);

    expect(cancelled).toMatchObject({ state: 'cancelled', nextRunAt: null, nextOccurrences: [] });
  });

  it('creates no delivery at the send time', async () => {
    const account = await createTestAccount();
    const { id } = await account.createMessage();

    await account.cancelMessage(id);
    await account.runSchedulerUntil(TWO_DAYS_LATER);

    expect(await account.app.database.$count(deliveries)).toBe(0);
  });

  it('stops the remaining recipients of a sending message', async () => {
    const account = await createTestAccount();
    const { id } = await account.createMessage({ recipients: [LENA, NOOR, TOMAS] });
    await account.runSchedulerUntil(SEND_AT);

    await account.cancelMessage(id);
    await account.runSchedulerUntil(TWO_DAYS_LATER);

    expect(await account.getMessage(id)).toMatchObject({
      state: 'cancelled',
      latestOccurrence: { sentCount: 1, cancelledCount: 2, failedCount: 0 },
    });
  });

  it('refuses a sent message', async () => {
    const account = await createTestAccount();
    const { id } = await account.createMessage();
    await account.runSchedulerUntil(SEND_AT);

    const response = await account.api.post(`/messages/${id}/cancel`);

    expect(response.body).toMatchObject({ statusCode: 409, code: 'message_not_cancellable' });
  });
});

describe('DELETE /messages/:id', () => {
  it('removes the deliveries', async () => {
    const account = await createTestAccount();
    const { id } = await account.createMessage();
    await account.runSchedulerUntil(SEND_AT);

    await account.api.delete(`/messages/${id}`).expect(204);

    expect(await account.app.database.$count(deliveries)).toBe(0);
  });

  it('stops a sending repeat', async () => {
    const account = await createTestAccount();
    const { id } = await account.createMessage({ recipients: [LENA, NOOR], repeat: 'daily' });
    await account.runSchedulerUntil(SEND_AT);

    await account.api.delete(`/messages/${id}`).expect(204);
    await account.runSchedulerUntil(TWO_DAYS_LATER);

    expect(account.app.smsSender.sentMessages).toMatchObject([{ to: LENA.phoneE164 }]);
  });
});

describe('POST /messages/:id/resend', () => {
  async function runRepeatWithOneFailure() {
    const account = await createTestAccount();
    const { id } = await account.createMessage({ recipients: [LENA, NOOR], repeat: 'weekly' });
    account.app.smsSender.failSendsTo(LENA.phoneE164);
    await account.runSchedulerUntil('2027-01-15T10:00Z');
    account.app.smsSender.acceptSendsTo(LENA.phoneE164);
    return { account, id };
  }

  it('replies with the message sending again', async () => {
    const { account, id } = await runRepeatWithOneFailure();

    const response = await account.api.post(`/messages/${id}/resend`);

    expect(response.body).toMatchObject({
      state: 'sending',
      latestOccurrence: { queuedCount: 1, sentCount: 1 },
    });
  });

  it('sends only to the failed recipient', async () => {
    const { account, id } = await runRepeatWithOneFailure();

    await account.api.post(`/messages/${id}/resend`).expect(200);
    await account.runSchedulerUntil(TWO_DAYS_LATER);

    expect(account.app.smsSender.sentMessages).toMatchObject([
      { to: NOOR.phoneE164 },
      { to: LENA.phoneE164 },
    ]);
  });

  it('refuses a cancelled message', async () => {
    const { account, id } = await runRepeatWithOneFailure();
    await account.cancelMessage(id);

    const response = await account.api.post(`/messages/${id}/resend`);

    expect(response.body).toMatchObject({ statusCode: 409, code: 'message_not_resendable' });
  });

  it('refuses a message without a failed delivery', async () => {
    const account = await createTestAccount();
    const { id } = await account.createMessage();
    await account.runSchedulerUntil(SEND_AT);

    const response = await account.api.post(`/messages/${id}/resend`);

    expect(response.body).toMatchObject({ statusCode: 409, code: 'message_not_resendable' });
  });
});
