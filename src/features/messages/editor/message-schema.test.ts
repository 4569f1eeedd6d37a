import { createNewDraft, type MessageDraft } from './message-draft';
import { createMessageSchema } from './message-schema';

const schema = createMessageSchema({ timeZone: 'UTC' });

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T10:00Z') }));
afterEach(() => jest.useRealTimers());

function buildRecipients(length: number) {
  return Array.from({ length }, (_, index) => ({
    name: '',
    phoneE164: `+1415555${1000 + index}`,
    sourceGroupId: null,
  }));
}

function listInvalidFields(overrides: Partial<MessageDraft>) {
  const draft = {
    ...createNewDraft({}),
    recipients: buildRecipients(1),
    body: 'Hello',
    sendAt: '2027-01-09T09:00:00.000Z',
    ...overrides,
  };
  return schema.safeParse(draft).error?.issues.map(({ path }) => path[0]) ?? [];
}

it.each<[string, Partial<MessageDraft>]>([
  ['200 recipients', { recipients: buildRecipients(200) }],
  ['1,000 characters with surrounding spaces', { body: ` ${'a'.repeat(1000)} ` }],
  ['a time exactly 2 minutes ahead', { sendAt: '2027-01-08T10:02:00.000Z' }],
  ['an end date on the day of the first text', { repeat: 'daily', repeatUntil: '2027-01-09' }],
  ['unknown text in braces', { body: 'Door code {1234}' }],
])('accepts %s', (_name, overrides) => {
  expect(listInvalidFields(overrides)).toEqual([]);
});

it.each<[string, keyof MessageDraft, Partial<MessageDraft>]>([
  ['201 recipients', 'recipients', { recipients: buildRecipients(201) }],
  ['a blank text', 'body', { body: ' \n' }],
  ['1,001 characters', 'body', { body: 'a'.repeat(1001) }],
  ['a time 119 seconds ahead', 'sendAt', { sendAt: '2027-01-08T10:01:59.000Z' }],
  ['an end before the first text', 'repeatUntil', { repeat: 'daily', repeatUntil: '2027-01-08' }],
  ['weekdays within one weekend', 'repeatUntil', { repeat: 'weekdays', repeatUntil: '2027-01-10' }],
  ['{TASK} without a title', 'taskTitle', { body: '{TASK}' }],
  ['a 121-character title', 'taskTitle', { taskTitle: 'a'.repeat(121) }],
  ['{deadline} without a date', 'deadline', { body: '{deadline}' }],
])('refuses %s at %s', (_name, expectedField, overrides) => {
  expect(listInvalidFields(overrides)).toEqual([expectedField]);
});

it('reports every missing field of an empty draft at once', () => {
  expect(listInvalidFields(createNewDraft({}))).toEqual(['recipients', 'body', 'sendAt']);
});
