import { describe, expect, it } from 'vitest';
import { buildPeople, LENA, NOOR } from '../factories/people.js';
import { buildMessageRequest, createTestAccount, SEND_AT } from '../support/test-account.js';

describe('POST /messages', () => {
  it('schedules a one-off from only body, sendAt and recipients', async () => {
    const account = await createTestAccount();

    const message = await account.createMessage({ recipients: [NOOR, LENA] });

    expect(message).toMatchObject({
      state: 'scheduled',
      sendAt: SEND_AT,
      nextRunAt: SEND_AT,
      nextOccurrences: [SEND_AT],
      repeat: 'none',
      repeatUntil: null,
      taskTitle: null,
      deadline: null,
      latestOccurrence: null,
      firstRecipient: { ...NOOR, sourceGroupId: null },
      recipientCount: 2,
      recipients: [NOOR, LENA],
    });
  });

  it('sends each recipient their rendered and signed text', async () => {
    const account = await createTestAccount({ displayName: 'Sam' });
    await account.createMessage({
      body: 'Hi {first name}, {task} is due {deadline}',
      taskTitle: 'Payroll',
      deadline: '2027-01-18',
      recipients: [LENA, { phoneE164: NOOR.phoneE164 }],
    });

    await account.runSchedulerUntil('2027-01-15T09:01Z');

    expect(account.app.smsSender.sentMessages).toMatchObject([
      { to: LENA.phoneE164, body: 'Hi Lena, Payroll is due Mon, Jan 18\n- Sam' },
      { to: NOOR.phoneE164, body: 'Hi, Payroll is due Mon, Jan 18\n- Sam' },
    ]);
  });

  it("reads a national number in the region of the user's number", async () => {
    const account = await createTestAccount({ phoneE164: '+491711234567' });

    const message = await account.createMessage({ recipients: [{ phoneE164: '0171 7654321' }] });

    expect(message.recipients).toMatchObject([{ phoneE164: '+491717654321' }]);
  });

  it('merges different spellings of one number', async () => {
    const account = await createTestAccount();
    const spellings = [
      '(415) 555-0132',
      '415.555.0132',
      '1-415-555-0132',
      '\u202D(415)\u00A0555\u20110132\u202C',
    ];

    const message = await account.createMessage({
      recipients: spellings.map((phoneE164) => ({ phoneE164 })),
    });

    expect(message.recipients).toMatchObject([{ phoneE164: '+14155550132' }]);
  });

  it('applies the limit of 200 recipients after merging', async () => {
    const account = await createTestAccount();

    const message = await account.createMessage({
      recipients: [...buildPeople(200), ...buildPeople(5)],
    });

    expect(message.recipientCount).toBe(200);
  });

  it('accepts a sendAt exactly 2 minutes ahead', async () => {
    const account = await createTestAccount();

    const message = await account.createMessage({ sendAt: '2027-01-15T09:02:00+01:00' });

    expect(message.nextRunAt).toBe('2027-01-15T08:02:00.000Z');
  });

  it.each<[string, string, object]>([
    ['body', 'required', { body: undefined }],
    ['body', 'required', { body: ' \n ' }],
    ['body', 'too_long', { body: 'a'.repeat(1001) }],
    ['taskTitle', 'too_long', { taskTitle: 'a'.repeat(121) }],
    ['taskTitle', 'placeholder_field_missing', { body: '{Task}', taskTitle: ' ' }],
    ['deadline', 'placeholder_field_missing', { body: 'Due {deadline}' }],
    ['deadline', 'invalid', { deadline: '2027-02-30' }],
    ['sendAt', 'send_at_too_soon', { sendAt: '2027-01-15T08:01:59Z' }],
    ['sendAt', 'send_at_passed', { sendAt: '2027-01-15T08:00:00Z' }],
    ['sendAt', 'invalid', { sendAt: '2027-01-15T09:00:00' }],
    ['repeat', 'invalid', { repeat: 'hourly' }],
    ['repeatUntil', 'repeat_until_before_send_at', { repeat: 'daily', repeatUntil: '2027-01-14' }],
    [
      'repeatUntil',
      'repeat_until_before_send_at',
      { sendAt: '2027-01-16T09:00:00Z', repeat: 'weekdays', repeatUntil: '2027-01-17' },
    ],
    ['recipients', 'required', { recipients: [] }],
    ['recipients', 'too_many', { recipients: buildPeople(201) }],
    ['recipients.0.name', 'too_long', { recipients: [{ ...LENA, name: 'a'.repeat(61) }] }],
    [
      'recipients.2.phoneE164',
      'phone_short_code',
      { recipients: [LENA, LENA, { phoneE164: '911' }] },
    ],
  ])('refuses %s as %s and stores nothing', async (field, code, overrides) => {
    const account = await createTestAccount();

    const response = await account.api
      .post('/messages')
      .send({ ...buildMessageRequest(), ...overrides });

    expect(response.body).toMatchObject({ statusCode: 400, fieldErrors: [{ field, code }] });
    expect((await account.listMessages()).items).toEqual([]);
  });

  it('refuses a user who has not finished the profile', async () => {
    const { api } = await createTestAccount({ phoneE164: null });

    const response = await api.post('/messages').send(buildMessageRequest());

    expect(response.body).toMatchObject({ statusCode: 409, code: 'profile_incomplete' });
  });
});
