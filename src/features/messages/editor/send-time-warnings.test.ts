import { buildRecipient } from '@/test/factories';

import { createNewDraft, type MessageDraft } from './message-draft';
import { listSendTimeWarnings } from './send-time-warnings';

const PROFILE = { phoneE164: '+14155550132', timeZone: 'America/New_York' };

function listWarnings(localTime: string, overrides: Partial<MessageDraft> = {}) {
  const sendAt = `2027-01-11T${localTime}-05:00`;
  const draft = { ...createNewDraft({}), recipients: [buildRecipient()], sendAt, ...overrides };
  return listSendTimeWarnings(draft, PROFILE);
}

it.each(['21:00', '00:00', '07:59'])('warns about a text to someone else at %s', (localTime) => {
  expect(listWarnings(localTime)).toEqual(['night_time']);
});

it.each(['08:00', '20:59'])('does not warn about a text at %s', (localTime) => {
  expect(listWarnings(localTime)).toEqual([]);
});

it('does not warn about a text at night to the user’s own number', () => {
  const recipients = [buildRecipient({ phoneE164: PROFILE.phoneE164 })];

  expect(listWarnings('23:00', { recipients })).toEqual([]);
});

it('warns about a text on the day after the deadline', () => {
  expect(listWarnings('09:00', { deadline: '2027-01-10' })).toEqual(['after_deadline']);
});

it('does not warn on the evening of the deadline, which is the next day in UTC', () => {
  expect(listWarnings('20:00', { deadline: '2027-01-11' })).toEqual([]);
});
