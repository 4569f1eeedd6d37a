import { buildErrorReply } from '@/test/api-stub';
import { buildMutation } from '@/test/sync/factories';

import {
  computeRetryDelayMs,
  computeUpdatedAt,
  enqueueMutation,
  recordRefusal,
} from './queue-rules';

const STATUSES = {
  unattempted: {},
  attempted: { isAttempted: true },
  refused: { isAttempted: true, refusal: buildErrorReply(409, 'stale_write').body },
};

describe('enqueueMutation', () => {
  it.each([
    ['unattempted', 'create', 'create', ['create']],
    ['unattempted', 'create', 'update', ['create']],
    ['unattempted', 'create', 'cancel', []],
    ['unattempted', 'create', 'delete', []],
    ['unattempted', 'update', 'update', ['update']],
    ['unattempted', 'update', 'cancel', ['update', 'cancel']],
    ['unattempted', 'update', 'delete', ['update', 'delete']],
    ['unattempted', 'cancel', 'delete', ['cancel', 'delete']],
    ['unattempted', 'delete', 'delete', ['delete']],
    ['attempted', 'create', 'update', ['create', 'update']],
    ['attempted', 'create', 'cancel', ['create', 'cancel']],
    ['attempted', 'create', 'delete', ['create', 'delete']],
    ['refused', 'create', 'update', ['create']],
    ['refused', 'create', 'delete', []],
    ['refused', 'update', 'cancel', ['cancel']],
    ['refused', 'cancel', 'update', ['update']],
  ] as const)('turns %s %s, then %s, into %j', (status, previousAction, action, expected) => {
    const previous = buildMutation({ action: previousAction, ...STATUSES[status] });

    const queue = enqueueMutation([previous], buildMutation({ action }));

    expect(queue.map((mutation) => mutation.action)).toEqual(expected);
  });

  it('does not combine the mutations of different records', () => {
    const create = buildMutation({ recordId: 'first', action: 'create' });
    const removal = buildMutation({ recordId: 'second', action: 'delete' });

    expect(enqueueMutation([create], removal)).toEqual([create, removal]);
  });

  it.each([
    ['keeps', { body: 'Edited' }, '2027-01-08T09:00:00.000Z'],
    ['replaces', { sendAt: '2027-01-08T10:00:00.000Z' }, '2027-01-08T09:04:00.000Z'],
  ])('%s the updatedAt of a create for the edit %j', (_name, input, expected) => {
    const create = buildMutation({
      input: { sendAt: '2027-01-08T09:05:00.000Z' },
      updatedAt: '2027-01-08T09:00:00.000Z',
    });
    const edit = buildMutation({ action: 'update', input, updatedAt: '2027-01-08T09:04:00.000Z' });

    expect(enqueueMutation([create], edit)).toMatchObject([{ input, updatedAt: expected }]);
  });
});

describe('recordRefusal', () => {
  it('retries a refused create with the edit that was queued after it', () => {
    const create = buildMutation({ input: { body: 'Hi', sendAt: 'passed' }, isAttempted: true });
    const edit = buildMutation({ action: 'update', input: { sendAt: 'future' } });

    const queue = recordRefusal([create, edit], { ...create, ...STATUSES.refused });

    expect(queue).toMatchObject([
      { action: 'create', input: { body: 'Hi', sendAt: 'future' }, refusal: null },
    ]);
  });

  it('drops a refused create that the user has cancelled since', () => {
    const create = buildMutation({ isAttempted: true });
    const cancel = buildMutation({ action: 'cancel' });

    expect(recordRefusal([create, cancel], { ...create, ...STATUSES.refused })).toEqual([]);
  });
});

describe('computeUpdatedAt', () => {
  it.each([
    ['2027-01-07T09:00:00.000Z', '2027-01-08T09:00:00.000Z'],
    ['2027-01-09T09:00:00.000Z', '2027-01-09T09:00:00.001Z'],
  ])('stamps an edit of the version %s with %s', (updatedAt, expected) => {
    expect(computeUpdatedAt(Date.parse('2027-01-08T09:00Z'), [{ updatedAt }])).toBe(expected);
  });
});

describe('computeRetryDelayMs', () => {
  it('doubles from 1 second up to 30 seconds', () => {
    expect([1, 2, 5, 6, 5000].map(computeRetryDelayMs)).toEqual([
      1000, 2000, 16_000, 30_000, 30_000,
    ]);
  });
});
