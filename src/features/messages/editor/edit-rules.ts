import type { Local, PendingChange } from '@/features/sync/types';
import type { Message, MessageInput } from '@/lib/api/types';
import { getChangedFields } from '@/lib/use-draft-form';
import { MAX_TASK_TITLE_LENGTH } from '@rules/limits';

import { createEditDraft, getDisplayedSendAt, type MessageDraft } from './message-draft';

/** Whether `message` can be edited now, or after the occurrence that it is sending. */
export function hasEditableOccurrence({ state, nextRunAt }: Message): boolean {
  return state === 'scheduled' || (state === 'sending' && nextRunAt !== null);
}

/** Returns the queued edit that can never apply, because `message` has ended or was cancelled. */
export function findLateEdit(message: Local<Message>): PendingChange | undefined {
  const { pendingChange } = message;
  return pendingChange?.action === 'update' && !hasEditableOccurrence(message)
    ? pendingChange
    : undefined;
}

/**
 * Whether `sendAt` is the time that `message` already has and can keep. A passed time can be kept
 * only by a synced repeat, which the server has moved to its next occurrence.
 */
export function canKeepSendAt(message: Local<Message>, sendAt: string, currentTime: Date): boolean {
  const isSyncedRepeat = message.repeat !== 'none' && !message.pendingChange;
  return (
    sendAt === getDisplayedSendAt(message) && (isSyncedRepeat || new Date(sendAt) > currentTime)
  );
}

/**
 * Returns the fields that the user changed, so that an edit made elsewhere to another field is
 * kept. The time is compared with the current `message`, because a repeat can run during the edit.
 */
export function getMessageChanges(
  input: MessageInput,
  initialDraft: MessageDraft,
  message: Local<Message>,
): Partial<MessageInput> {
  // A refused save can stay queued, and reverting one of its fields must replace the queued value.
  const baseline = message.pendingChange ? createEditDraft(message) : initialDraft;
  const changes = getChangedFields(input, { ...baseline, sendAt: getDisplayedSendAt(message) });

  // A self-task's body is its title, so a new body also replaces a title that was left unchanged.
  const isTitleTheBody = baseline.taskTitle === baseline.body;
  return isTitleTheBody && changes.body && changes.body.length <= MAX_TASK_TITLE_LENGTH
    ? { taskTitle: changes.body, ...changes }
    : changes;
}
