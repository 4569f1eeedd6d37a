import type { PendingChange } from '@/features/sync/types';
import { buildInstant, buildMessage, HOUR_MS } from '@/test/factories';

import { canKeepSendAt, getMessageChanges } from './edit-rules';
import { createEditDraft } from './message-draft';

const PENDING_CHANGE = { action: 'create' } as PendingChange;

describe('canKeepSendAt with a passed time', () => {
  it.each([
    ['a one-off message', false, 'none', undefined],
    ['a repeat that has not synced', false, 'daily', PENDING_CHANGE],
    ['a synced repeat', true, 'daily', undefined],
  ] as const)('for %s returns %s', (_name, expected, repeat, pendingChange) => {
    const sendAt = buildInstant(-HOUR_MS);
    const message = { ...buildMessage({ sendAt, repeat }), pendingChange };

    expect(canKeepSendAt(message, sendAt, new Date())).toBe(expected);
  });
});

describe('getMessageChanges', () => {
  const message = buildMessage({ body: 'Original text' });
  const initialDraft = createEditDraft(message);
  const input = { ...initialDraft, sendAt: message.sendAt };

  it('does not overwrite a field that only another device changed', () => {
    expect(getMessageChanges(input, initialDraft, { ...message, body: 'Remote text' })).toEqual({});
  });

  it('includes a field that was reverted after a refused save stayed queued', () => {
    const queuedMessage = { ...message, body: 'Refused text', pendingChange: PENDING_CHANGE };

    expect(getMessageChanges(input, initialDraft, queuedMessage)).toEqual({
      body: 'Original text',
    });
  });
});
