import type { Message } from '@/lib/api/types';
import { buildMessage, buildOccurrence } from '@/test/factories';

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
  expect(getCancelConfirmation(buildMessage(overrides)).description).toContain(expectedText);
});

it.each<[string, Partial<Message>, string]>([
  ['scheduled', {}, 'It won’t be sent. The message will be gone for good.'],
  [
    'sent',
    { state: 'sent', latestOccurrence: buildOccurrence() },
    'The message and its delivery history will be gone for good.',
  ],
])('says what Delete does to a %s message', (_description, overrides, expectedText) => {
  expect(getDeleteConfirmation(buildMessage(overrides)).description).toBe(expectedText);
});
