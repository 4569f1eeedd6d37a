import { describe, expect, it } from 'vitest';
import { LENA, NOOR } from '../factories/people.js';
import { createTestAccount, SEND_AT } from '../support/test-account.js';

async function runMonthEndRepeatOnce() {
  const account = await createTestAccount({ timeZone: 'America/New_York' });
  const sendAt = '2027-01-31T14:00:00.000Z';
  const { id } = await account.createMessage({ sendAt, repeat: 'monthly' });
  await account.runSchedulerUntil(sendAt);
  return { account, message: await account.getMessage(id) };
}

describe('a repeating message', () => {
  it('moves from 31 January to the last day of each following month', async () => {
    const { message } = await runMonthEndRepeatOnce();

    expect(message).toMatchObject({
      state: 'scheduled',
      latestOccurrence: { outcome: 'sent' },
      nextRunAt: '2027-02-28T14:00:00.000Z',
      nextOccurrences: [
        '2027-02-28T14:00:00.000Z',
        '2027-03-31T13:00:00.000Z',
        '2027-04-30T13:00:00.000Z',
      ],
    });
  });

  it.each([undefined, '2027-01-31T14:00:00Z', '2027-02-28T14:00:00Z'])(
    'keeps its schedule through a text edit with sendAt %s',
    async (sendAt) => {
      const { account, message } = await runMonthEndRepeatOnce();

      const updated = await account.updateMessage(message.id, { body: 'New text', sendAt });

      expect(updated).toMatchObject({
        sendAt: message.sendAt,
        nextOccurrences: message.nextOccurrences,
      });
    },
  );

  it('restarts from nextRunAt when only repeat changes', async () => {
    const { account, message } = await runMonthEndRepeatOnce();

    const updated = await account.updateMessage(message.id, { repeat: 'weekly' });

    expect(updated).toMatchObject({
      sendAt: message.nextRunAt,
      nextOccurrences: [message.nextRunAt, '2027-03-07T14:00:00.000Z', '2027-03-14T13:00:00.000Z'],
    });
  });

  it('keeps its latest occurrence through an edit', async () => {
    const { account, message } = await runMonthEndRepeatOnce();

    const updated = await account.updateMessage(message.id, { recipients: [NOOR] });

    expect(updated.latestOccurrence).toEqual(message.latestOccurrence);
  });

  it('ends as sent after its occurrence on repeatUntil', async () => {
    const account = await createTestAccount();
    const { id } = await account.createMessage({ repeat: 'daily', repeatUntil: '2027-01-16' });

    await account.runSchedulerUntil('2027-01-20T00:00Z');

    expect(await account.getMessage(id)).toMatchObject({
      state: 'sent',
      nextOccurrences: [],
      latestOccurrence: { occurrenceAt: '2027-01-16T09:00:00.000Z' },
    });
  });

  it('first sends on Monday when a weekdays repeat starts on Saturday', async () => {
    const account = await createTestAccount();
    await account.createMessage({ sendAt: '2027-01-16T09:00:00Z', repeat: 'weekdays' });

    await account.runSchedulerUntil('2027-01-18T12:00Z');

    expect(account.app.smsSender.sentMessages).toMatchObject([
      { sentAt: new Date('2027-01-18T09:00Z') },
    ]);
  });
});

describe("a change of the profile's time zone", () => {
  it("does not repeat today's send after a move from Madrid to Bogotá", async () => {
    const account = await createTestAccount({ timeZone: 'Europe/Madrid' });
    await account.createMessage({ repeat: 'daily' });
    await account.runSchedulerUntil(SEND_AT);

    await account.api.patch('/me').send({ timeZone: 'America/Bogota' }).expect(200);
    await account.runSchedulerUntil('2027-01-17T00:00Z');

    expect(account.app.smsSender.sentMessages).toMatchObject([
      { sentAt: new Date(SEND_AT) },
      { sentAt: new Date('2027-01-16T15:00Z') },
    ]);
  });

  it("keeps today's send when its local time has passed in the new zone", async () => {
    const account = await createTestAccount({ timeZone: 'America/Bogota' });
    await account.createMessage({ sendAt: '2027-01-15T15:00:00Z', repeat: 'daily' });
    account.app.clock.setCurrentTime('2027-01-15T12:00Z');

    await account.api.patch('/me').send({ timeZone: 'Europe/Madrid' }).expect(200);
    await account.runSchedulerUntil('2027-01-17T00:00Z');

    expect(account.app.smsSender.sentMessages).toMatchObject([
      { sentAt: new Date('2027-01-15T15:00Z') },
      { sentAt: new Date('2027-01-16T09:00Z') },
    ]);
  });

  it('moves a repeat that is sending', async () => {
    const account = await createTestAccount({ timeZone: 'Europe/Madrid' });
    const { id } = await account.createMessage({ repeat: 'daily', recipients: [LENA, NOOR] });
    await account.runSchedulerUntil(SEND_AT);

    await account.api.patch('/me').send({ timeZone: 'America/Bogota' }).expect(200);

    expect(await account.getMessage(id)).toMatchObject({
      state: 'sending',
      nextRunAt: '2027-01-16T15:00:00.000Z',
    });
  });

  it('leaves a one-off unchanged', async () => {
    const account = await createTestAccount({ timeZone: 'Europe/Madrid' });
    const created = await account.createMessage();

    await account.api.patch('/me').send({ timeZone: 'America/Bogota' }).expect(200);

    expect(await account.getMessage(created.id)).toEqual(created);
  });
});
