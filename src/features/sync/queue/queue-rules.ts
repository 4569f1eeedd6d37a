import { ResponseError } from '@/lib/api/errors';
import type { ApiError } from '@/lib/api/types';

import type { QueuedMutation, Write } from '../types';

/** A 401 ends the session, so its retry happens after the next sign-in. */
const RETRYABLE_STATUS_CODES = [401, 408, 429];
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Returns the server's reason when repeating the request cannot succeed, otherwise null. */
export function getRefusal(error: unknown): ApiError | null {
  if (!(error instanceof ResponseError)) {
    return null;
  }
  const { statusCode } = error.body;
  return statusCode < 500 && !RETRYABLE_STATUS_CODES.includes(statusCode) ? error.body : null;
}

export function computeRetryDelayMs(failureCount: number): number {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Returns `currentTimestamp`, or a later instant where needed to follow every edited version. */
export function computeUpdatedAt(
  currentTimestamp: number,
  editedVersions: { updatedAt: string }[],
): string {
  const minimumTimestamps = editedVersions.map(({ updatedAt }) => Date.parse(updatedAt) + 1);
  return new Date(Math.max(currentTimestamp, ...minimumTimestamps)).toISOString();
}

export function isRemoval({ action }: Write): boolean {
  return action === 'cancel' || action === 'delete';
}

/** Whether the server is known not to have applied `mutation`. */
export function isUnapplied(mutation: QueuedMutation): boolean {
  return !mutation.isAttempted || mutation.refusal !== null;
}

/** Appends `next`, combining it with the record's previous mutation if that one is unapplied. */
export function enqueueMutation(queue: QueuedMutation[], next: QueuedMutation): QueuedMutation[] {
  const previous = queue.findLast(({ recordId }) => recordId === next.recordId);
  if (!previous || !isUnapplied(previous)) {
    return [...queue, next];
  }
  if (!isRemoval(next) && !isRemoval(previous)) {
    return queue.map((mutation) => (mutation === previous ? mergeEdit(previous, next) : mutation));
  }

  const remaining = queue.filter((mutation) => mutation !== previous);
  if (previous.action === 'create') {
    return remaining;
  }
  // A removal can be undone, so it must not replace the edit or cancel that precedes it.
  const isPreviousKept = isRemoval(next) && next.action !== previous.action && !previous.refusal;
  return isPreviousKept ? [...queue, next] : enqueueMutation(remaining, next);
}

/** Stores `refused`. Later writes to its record resolve it, as they would if saved afterwards. */
export function recordRefusal(queue: QueuedMutation[], refused: QueuedMutation): QueuedMutation[] {
  const isLater = ({ id, recordId }: QueuedMutation) =>
    recordId === refused.recordId && id !== refused.id;
  const remaining = queue
    .filter((mutation) => !isLater(mutation))
    .map((mutation) => (mutation.id === refused.id ? refused : mutation));

  return queue.filter(isLater).reduce(enqueueMutation, remaining);
}

function mergeEdit(previous: QueuedMutation, edit: QueuedMutation): QueuedMutation {
  const merged = { ...edit, action: previous.action, input: { ...previous.input, ...edit.input } };
  // The server measures the minimum lead time from updatedAt, so a text edit made just before
  // sendAt must not move it.
  const isSendAtKept =
    getSendAt(previous) !== undefined && getSendAt(previous) === getSendAt(merged);

  return isSendAtKept && !previous.refusal ? { ...merged, updatedAt: previous.updatedAt } : merged;
}

export function getSendAt({ input }: Write): string | undefined {
  return 'sendAt' in input ? input.sendAt : undefined;
}
