import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { NOOR } from '../factories/people.js';
import { buildMessageRequest, createTestAccount, SEND_AT } from '../support/test-account.js';

const SAVED_AT = '2027-01-15T08:00:00.000Z';

describe('a message write that was queued offline', () => {
  it('measures the 2 minutes from when the user saved', async () => {
    const account = await createTestAccount();
    account.app.clock.setCurrentTime('2027-01-15T08:59:50Z');

    const message = await account.createMessage({ updatedAt: SAVED_AT });

    expect(message).toMatchObject({ state: 'scheduled', nextRunAt: SEND_AT });
  });

  it.each([
    ['a correct clock', '2027-01-15T07:00:00Z', '2027-01-15T07:59:59Z', 'send_at_passed'],
    ['a clock a day behind', '2027-01-14T08:00:00Z', '2027-01-14T09:00:00Z', 'send_at_passed'],
    ['a clock a day ahead', '2027-01-16T08:00:00Z', '2027-01-15T08:01:00Z', 'send_at_too_soon'],
  ])(
    'is checked against the server time when it comes from %s',
    async (_description, updatedAt, sendAt, code) => {
      const { api } = await createTestAccount();

      const response = await api.post('/messages').send(buildMessageRequest({ updatedAt, sendAt }));

      expect(response.body).toMatchObject({ fieldErrors: [{ field: 'sendAt', code }] });
    },
  );

  it('does not send again when a create is replayed after the send', async () => {
    const account = await createTestAccount();
    const request = { id: randomUUID(), updatedAt: SAVED_AT };
    await account.createMessage(request);
    await account.runSchedulerUntil('2027-01-15T10:00Z');

    const replayed = await account.createMessage(request);

    expect(replayed).toMatchObject({ id: request.id, state: 'sent', nextRunAt: null });
  });

  it.each([
    ['a correct clock', SAVED_AT],
    ['a clock a day ahead', '2027-01-16T08:00:00Z'],
  ])(
    'succeeds when an edit from %s is replayed after the send',
    async (_description, updatedAt) => {
      const account = await createTestAccount();
      const { id } = await account.createMessage();
      const changes = { sendAt: '2027-01-15T09:30:00Z', recipients: [NOOR], updatedAt };
      await account.updateMessage(id, changes);
      await account.runSchedulerUntil('2027-01-15T10:00Z');

      const replayed = await account.updateMessage(id, changes);

      expect(replayed).toMatchObject({ state: 'sent', nextRunAt: null });
    },
  );

  it('does not rewind a repeat when its edit is replayed after an occurrence', async () => {
    const account = await createTestAccount();
    const { id } = await account.createMessage();
    const changes = {
      sendAt: '2027-01-15T09:30:00Z',
      repeat: 'daily',
      updatedAt: SAVED_AT,
    } as const;
    await account.updateMessage(id, changes);
    await account.runSchedulerUntil('2027-01-15T10:00Z');

    const replayed = await account.updateMessage(id, changes);

    expect(replayed.nextRunAt).toBe('2027-01-16T09:30:00.000Z');
  });

  it('applies to a repeat that ran after the user saved', async () => {
    const account = await createTestAccount();
    const { id } = await account.createMessage({ repeat: 'daily' });
    await account.runSchedulerUntil('2027-01-15T10:00Z');

    const updated = await account.updateMessage(id, {
      body: 'New text',
      updatedAt: '2027-01-15T08:30:00Z',
    });

    expect(updated.body).toBe('New text');
  });

  it.each(['none', 'weekly'])(
    'asks for a new time when repeat becomes %s after the displayed occurrence ran',
    async (repeat) => {
      const account = await createTestAccount();
      const { id } = await account.createMessage({ repeat: 'daily' });
      await account.runSchedulerUntil('2027-01-15T10:00Z');

      const response = await account.api
        .patch(`/messages/${id}`)
        .send({ repeat, updatedAt: '2027-01-15T08:30:00Z' });

      expect(response.body).toMatchObject({
        fieldErrors: [{ field: 'sendAt', code: 'send_at_passed' }],
      });
    },
  );

  it('succeeds when a cancel is replayed', async () => {
    const account = await createTestAccount();
    const cancelled = await account.cancelMessage((await account.createMessage()).id);
    account.app.clock.advanceBy(1000);

    const replayed = await account.cancelMessage(cancelled.id);

    expect(replayed).toEqual(cancelled);
  });

  it('refuses a cancel that is older than an edit', async () => {
    const account = await createTestAccount();
    const { id } = await account.createMessage();
    account.app.clock.advanceBy(1000);
    await account.updateMessage(id, { body: 'Edited on another device' });

    const response = await account.api.post(`/messages/${id}/cancel`).send({ updatedAt: SAVED_AT });

    expect(response.body).toMatchObject({ statusCode: 409, code: 'stale_write' });
  });
});
