import type { Resource } from '@/features/sync/types';

import { findCachedMessage, updateMessageCache } from './cache';
import { applyMessageWrite, buildEmptyMessage, toMessageInput } from './local-message';

export const messageResource: Resource<'message'> = {
  name: 'message',
  path: '/messages',
  buildEmptyRecord: buildEmptyMessage,
  applyWrite: applyMessageWrite,
  toInput: toMessageInput,
  findCachedRecord: findCachedMessage,
  updateCache: updateMessageCache,
};
