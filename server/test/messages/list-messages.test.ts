import { describe, expect, it } from 'vitest';
import type { MessageSummaryDto } from '../../src/messages/messages.dto.js';
import { LENA, NOOR, TOMAS } from '../factories/people.js';
import { createTestAccount, SEND_AT } from '../support/test-account.js';

/** Each body describes the state that its message is left in. */
async function createAccountWithEveryState() {
  const account = await createTestAccount();
  const { createMessage } = account;
  account.app.smsSender.failSendsTo(NOOR.phoneE164);
  await createMessage({ body: 'sent', sendAt: '2027-01-15T09:00:00Z' });
  await createMessage({ body: 'repeating', sendAt: '2027-01-15T10:00:00Z', repeat: 'daily' });
  await createMessage({
    body: 'partial',
    sendAt: '2027-01-15T11:00:00Z',
    recipients: [LENA, NOOR],
  });
  await createMessage({ body: 'failed', sendAt: '2027-01-15T12:00:00Z', recipients: [NOOR] });
  await createMessage({
    body: 'sending',
    sendAt: '2027-01-15T14:00:00Z',
    recipients: [LENA, TOMAS],
  });
  await createMessage({ body: 'scheduled', sendAt: '2027-01-15T15:00:00Z' });
  const repeat = await createMessage({
    body: 'cancelled repeat',
    sendAt: '2027-01-15T13:00:00Z',
    repeat: 'daily',
  });
  const oneOff = await createMessage({ body: 'cancelled', sendAt: '2027-01-15T16:00:00Z' });
  await account.runSchedulerUntil('2027-01-15T14:00Z');
  await account.cancelMessage(repeat.id);
  await account.cancelMessage(oneOff.id);
  return account;
}

describe('GET /messages', () => {
  it.each([
    ['upcoming', ['sending', 'scheduled', 'repeating']],
    ['sent', ['partial', 'repeating', 'sent']],
    ['cancelled_or_failed', ['cancelled', 'cancelled repeat', 'failed']],
  ])('lists the filter %s in order across pages', async (filter, expectedBodies) => {
    const account = await createAccountWithEveryState();

    const pages = await account.listPages<MessageSummaryDto>('/messages', { filter, limit: 1 });

    expect(pages.flat().map(({ body }) => body)).toEqual(expectedBodies);
  });

  it('lists every message without a filter, newest first', async () => {
    const account = await createTestAccount();
    const older = await account.cancelMessage((await account.createMessage()).id);
    account.app.clock.advanceBy(1000);
    const newer = await account.createMessage();

    const { items } = await account.listMessages();

    expect(items.map(({ id }) => id)).toEqual([newer.id, older.id]);
  });

  it('summarizes the recipients and the progress of each row', async () => {
    const account = await createTestAccount();
    await account.createMessage({ recipients: [NOOR, LENA, TOMAS] });
    await account.runSchedulerUntil(SEND_AT);

    const { items } = await account.listMessages({ filter: 'upcoming' });

    expect(items).toMatchObject([
      {
        firstRecipient: NOOR,
        recipientCount: 3,
        latestOccurrence: { outcome: 'sending', sentCount: 1, queuedCount: 2 },
      },
    ]);
  });

  it.each(['upcoming', undefined])(
    'returns messages with equal times once each for the filter %s',
    async (filter) => {
      const account = await createTestAccount();
      const created = await Promise.all(Array.from({ length: 5 }, () => account.createMessage()));

      const pages = await account.listPages<MessageSummaryDto>('/messages', { filter, limit: 2 });

      const listedIds = pages.flat().map(({ id }) => id);
      expect(listedIds.toSorted()).toEqual(created.map(({ id }) => id).toSorted());
    },
  );

  it('continues after a cursor whose message was deleted', async () => {
    const account = await createTestAccount();
    const first = await account.createMessage();
    const second = await account.createMessage({ sendAt: '2027-01-16T09:00:00Z' });
    const { nextCursor } = await account.listMessages({ filter: 'upcoming', limit: 1 });
    await account.api.delete(`/messages/${first.id}`).expect(204);

    const page = await account.listMessages({ filter: 'upcoming', cursor: nextCursor });

    expect(page).toMatchObject({ items: [{ id: second.id }], nextCursor: null });
  });

  it.each([
    ['filter', 'drafts'],
    ['cursor', 'not-a-cursor'],
    ['limit', '201'],
    ['search', 'a'.repeat(201)],
  ])('refuses an invalid %s', async (field, value) => {
    const { api } = await createTestAccount();

    const response = await api.get('/messages').query({ [field]: value });

    expect(response.body).toMatchObject({ statusCode: 400, fieldErrors: [{ field }] });
  });
});
