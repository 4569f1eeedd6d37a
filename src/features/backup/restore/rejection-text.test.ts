import { buildRejection } from '@/test/backup-factories';

import type { RejectionCode, RestoreRejection } from '../types';
import { formatRejectionReason, formatRejectionTitle } from './rejection-text';

it.each<[Partial<RestoreRejection>, string]>([
  [
    {
      code: 'ambiguous_date',
      column: 'sendAt',
      value: '03/04/2027 9:00',
      readings: ['2027-03-04', '2027-04-03'],
    },
    '“03/04/2027 9:00” could be March 4 or April 3.\nWrite it like 2027-03-04 09:00.',
  ],
  [
    {
      code: 'ambiguous_date',
      column: 'deadline',
      value: '27/03/28',
      readings: ['2027-03-28', '2028-03-27'],
    },
    '“27/03/28” could be March 28, 2027 or March 27, 2028.\nWrite it like 2027-03-28.',
  ],
  [
    { code: 'ambiguous_phone', value: '6592345678', readings: ['+16592345678', '+6592345678'] },
    '“6592345678” could be +16592345678 or +6592345678. Write it with + and the country code.',
  ],
  [
    { code: 'too_long', column: 'body', limit: 1000 },
    'The body cell is too long. Shorten it to 1,000 characters.',
  ],
  [{ code: 'parent_rejected', tab: 'Members' }, 'Its group was rejected. Fix that row first.'],
  [{ code: 'parent_rejected', tab: 'Recipients' }, 'Its message was rejected. Fix that row first.'],
  [{ code: 'newer_code' as RejectionCode }, 'Something in this row isn’t valid. Check its cells.'],
])('explains %j', (overrides, expectedReason) => {
  expect(formatRejectionReason(buildRejection(overrides))).toBe(expectedReason);
});

it.each([
  ['phone_too_short', 'Members, row 14'],
  ['missing_column', 'Members, whole tab'],
] as const)('titles %s as "%s"', (code, expectedTitle) => {
  expect(formatRejectionTitle(buildRejection({ code }))).toBe(expectedTitle);
});
