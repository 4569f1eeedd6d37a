import type { Message } from '@/lib/api/types';
import { buildMessage, buildOccurrence } from '@/test/factories';
import { buildMutation } from '@/test/sync/factories';

import { getCancelConfirmation, getDeleteConfirmation } from './confirmations';

it.each<[Partial<Message>, string]>([
  [{}, 'It won’t be sent.'],
  [{ repeat: 'weekly' }, 'All of its future repeats will stop.'],
  [
    { state: 'sending' },
    'Anyone still waiting won’t get it. Texts already sent can’t be taken back.',
  ],
  [
    { state: 'sending', repeat: 'weekly', nextRunAt: '2027-01-11T17:00:00Z' },
    'and it won’t repeat.',
  ],
])('says what Cancel does to %j', (overrides, expectedText) => {
  expect(getCancelConfirmation(buildMessage(overrides), true).description).toContain(expectedText);
});

it.each<[string, Partial<Message>, string]>([
  ['scheduled', {}, 'It won’t be sent. The message will be gone for good.'],
  [
    'sent',
    { state: 'sent', latestOccurrence: buildOccurrence() },
    'The message and its delivery history will be gone for good.',
  ],
])('says what Delete does to a %s message', (_description, overrides, expectedText) => {
  expect(getDeleteConfirmation(buildMessage(overrides), true).description).toBe(expectedText);
});

describe.each([
  ['Cancel', getCancelConfirmation],
  ['Delete', getDeleteConfirmation],
])('%s while offline', (_action, getConfirmation) => {
  it('warns that a scheduled message will still be sent', () => {
    expect(getConfirmation(buildMessage(), false).description).toBe(
      'You’re offline, so it will still be sent unless you reconnect first.',
    );
  });

  it('says that a message that never reached the server is removed', () => {
    const message = { ...buildMessage(), pendingChange: buildMutation({ action: 'create' }) };

    expect(getConfirmation(message, false).description).toBe(
      'It won’t be sent. It’s only on this phone, so it will be gone for good.',
    );
  });
});
