import { describe, expect, it } from 'vitest';
import { LENA, NOOR } from '../factories/people.js';
import { buildMessageRequest, createTestAccount, SEND_AT } from '../support/test-account.js';

const SECOND_RUN_AT = '2027-01-16T09:00:00.000Z';
const THIRD_RUN_AT = '2027-01-17T09:00:00.000Z';

describe('POST /messages/:id/skip', () => {
  it('sends the following occurrence and not the skipped one', async () => {
    const account = await createTestAccount();
    const { id } = await account.createMessage({ repeat: 'daily' });

    await account.skipOccurrence(id, SEND_AT);
    await account.runSchedulerUntil(SECOND_RUN_AT);

    expect(account.app.smsSender.sentMessages).toMatchObject([{ sentAt: new Date(SECOND_RUN_AT) }]);
  });

  it('skips one occurrence when the request is repeated', async () => {
    const account = await createTestAccount();
    const { id } = await account.createMessage({ repeat: 'daily' });
    await account.skipOccurrence(id, SEND_AT);

    const message = await account.skipOccurrence(id, SEND_AT);

    expect(message.nextRunAt).toBe(SECOND_RUN_AT);
  });

  it('leaves the current occurrence sending', async () => {
    const account = await createTestAccount();
    const { id } = await account.createMessage({ repeat: 'daily', recipients: [LENA, NOOR] });
    await account.runSchedulerUntil(SEND_AT);

    const message = await account.skipOccurrence(id, SECOND_RUN_AT);

    expect(message).toMatchObject({ state: 'sending', nextRunAt: THIRD_RUN_AT });
  });

  it('ends a repeat with its latest outcome when the last occurrence is skipped', async () => {
    const account = await createTestAccount();
    const { id } = await account.createMessage({ repeat: 'daily', repeatUntil: '2027-01-16' });
    await account.runSchedulerUntil(SEND_AT);

    const message = await account.skipOccurrence(id, SECOND_RUN_AT);

    expect(message).toMatchObject({ state: 'sent', nextRunAt: null });
  });

  it('cancels a repeat whose only occurrence is skipped', async () => {
    const account = await createTestAccount();
    const { id } = await account.createMessage({ repeat: 'daily', repeatUntil: '2027-01-15' });

    const message = await account.skipOccurrence(id, SEND_AT);

    expect(message).toMatchObject({ state: 'cancelled', nextRunAt: null });
  });

  it('survives an edit that submits the whole message', async () => {
    const account = await createTestAccount();
    const { id } = await account.createMessage({ repeat: 'daily' });
    await account.skipOccurrence(id, SEND_AT);

    const message = await account.updateMessage(id, buildMessageRequest({ body: 'New text' }));

    expect(message.nextRunAt).toBe(SECOND_RUN_AT);
  });

  it('is undone by setting sendAt to the skipped time', async () => {
    const account = await createTestAccount();
    const { id } = await account.createMessage({ repeat: 'daily' });
    await account.skipOccurrence(id, SEND_AT);

    const message = await account.updateMessage(id, { sendAt: SEND_AT });

    expect(message.nextRunAt).toBe(SEND_AT);
  });

  it.each([
    ['an occurrence that was sent', SEND_AT],
    ['an occurrence after the next one', THIRD_RUN_AT],
    ['a time that is not an occurrence', '2027-01-15T10:00:00Z'],
  ])('refuses %s', async (_description, occurrenceAt) => {
    const account = await createTestAccount();
    const { id } = await account.createMessage({ repeat: 'daily' });
    await account.runSchedulerUntil(SEND_AT);

    const response = await account.api.post(`/messages/${id}/skip`).send({ occurrenceAt });

    expect(response.body).toMatchObject({ statusCode: 409, code: 'occurrence_not_skippable' });
  });

  it('refuses a one-off', async () => {
    const account = await createTestAccount();
    const { id } = await account.createMessage();

    const response = await account.api.post(`/messages/${id}/skip`).send({ occurrenceAt: SEND_AT });

    expect(response.body).toMatchObject({ statusCode: 409, code: 'occurrence_not_skippable' });
  });
});
