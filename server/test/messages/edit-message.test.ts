import { describe, expect, it } from 'vitest';
import { LENA, NOOR, TOMAS } from '../factories/people.js';
import { createTestAccount, SEND_AT } from '../support/test-account.js';

describe('PATCH /messages/:id', () => {
  it('sends the edited text', async () => {
    const account = await createTestAccount({ displayName: 'Sam' });
    const { id } = await account.createMessage();

    await account.updateMessage(id, { body: 'New text' });
    await account.runSchedulerUntil(SEND_AT);

    expect(account.app.smsSender.sentMessages).toMatchObject([{ body: 'New text\n- Sam' }]);
  });

  it('sends only at the edited time', async () => {
    const account = await createTestAccount();
    const { id } = await account.createMessage();
    const sendAt = '2027-01-15T11:00:00Z';

    await account.updateMessage(id, { sendAt });
    await account.runSchedulerUntil('2027-01-15T12:00Z');

    expect(account.app.smsSender.sentMessages).toMatchObject([{ sentAt: new Date(sendAt) }]);
  });

  it('keeps omitted fields and clears null ones', async () => {
    const account = await createTestAccount();
    const created = await account.createMessage({
      taskTitle: 'Payroll',
      deadline: '2027-01-18',
      repeat: 'weekly',
      repeatUntil: '2027-06-30',
    });

    const updated = await account.updateMessage(created.id, { deadline: null });

    expect(updated).toEqual({ ...created, deadline: null });
  });

  it('keeps the id of a recipient whose number remains', async () => {
    const account = await createTestAccount();
    const created = await account.createMessage({ recipients: [LENA, NOOR] });

    const updated = await account.updateMessage(created.id, {
      recipients: [TOMAS, { name: 'Lena V.', phoneE164: '(415) 555-0171' }],
    });

    expect(updated.recipients).toMatchObject([
      TOMAS,
      { ...created.firstRecipient, name: 'Lena V.' },
    ]);
  });

  it('accepts an unchanged sendAt that is less than 2 minutes ahead', async () => {
    const account = await createTestAccount();
    const { id } = await account.createMessage();
    account.app.clock.setCurrentTime('2027-01-15T08:59:30Z');

    const updated = await account.updateMessage(id, { taskTitle: 'Payroll', sendAt: SEND_AT });

    expect(updated).toMatchObject({ taskTitle: 'Payroll', nextRunAt: SEND_AT });
  });

  it.each<[string, string, object]>([
    ['sendAt', 'send_at_too_soon', { sendAt: '2027-01-15T08:01:00Z' }],
    ['sendAt', 'send_at_passed', { sendAt: '2027-01-14T09:00:00Z' }],
    ['taskTitle', 'placeholder_field_missing', { taskTitle: null }],
    ['repeatUntil', 'repeat_until_before_send_at', { repeatUntil: '2027-01-14' }],
    ['recipients', 'required', { recipients: [] }],
    [
      'recipients.0.phoneE164',
      'phone_missing_area_code',
      { recipients: [{ phoneE164: '555-0190' }] },
    ],
  ])('refuses %s as %s and changes nothing', async (field, code, changes) => {
    const account = await createTestAccount();
    const created = await account.createMessage({
      body: '{task} is due',
      taskTitle: 'Payroll',
      repeat: 'daily',
    });

    const response = await account.api.patch(`/messages/${created.id}`).send(changes);

    expect(response.body).toMatchObject({ statusCode: 400, fieldErrors: [{ field, code }] });
    expect(await account.getMessage(created.id)).toEqual(created);
  });

  it.each([
    ['sending', SEND_AT],
    ['sent', '2027-01-15T09:01Z'],
  ])('refuses a %s message', async (_state, currentTime) => {
    const account = await createTestAccount();
    const { id } = await account.createMessage({ recipients: [LENA, NOOR] });
    await account.runSchedulerUntil(currentTime);

    const response = await account.api.patch(`/messages/${id}`).send({ body: 'Too late' });

    expect(response.body).toMatchObject({ statusCode: 409, code: 'message_not_editable' });
  });

  it('refuses to reschedule a cancelled message', async () => {
    const account = await createTestAccount();
    const { id } = await account.createMessage();
    await account.cancelMessage(id);

    const response = await account.api
      .patch(`/messages/${id}`)
      .send({ sendAt: '2027-01-16T09:00:00Z' });

    expect(response.body).toMatchObject({ statusCode: 409, code: 'message_not_editable' });
  });
});
