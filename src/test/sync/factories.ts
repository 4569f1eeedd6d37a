import { randomUUID } from 'node:crypto';

import type { QueuedMutation } from '@/features/sync/types';

import { buildInstant } from '../factories';

export function buildMutation(
  overrides: Partial<QueuedMutation<'message'>> = {},
): QueuedMutation<'message'> {
  return {
    id: randomUUID(),
    resource: 'message',
    recordId: 'message-1',
    action: 'create',
    input: {},
    updatedAt: buildInstant(),
    snapshot: null,
    isAttempted: false,
    refusal: null,
    ...overrides,
  };
}
