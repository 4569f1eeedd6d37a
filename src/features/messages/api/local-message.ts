import { isRemoval } from '@/features/sync/queue/queue-rules';
import type { CachedMessage, Local, QueuedMutation, Write } from '@/features/sync/types';
import type { Message, MessageInput, MessageSummary, RecentContact } from '@/lib/api/types';
import { MAX_RECENT_COUNT } from '@rules/limits';

export function hasUnsentTexts({ nextRunAt, latestOccurrence }: MessageSummary): boolean {
  return nextRunAt !== null || latestOccurrence?.outcome === 'sending';
}

export function buildEmptyMessage(id: string, createdAt: string): CachedMessage {
  return {
    id,
    taskTitle: null,
    deadline: null,
    body: '',
    sendAt: createdAt,
    repeat: 'none',
    repeatUntil: null,
    nextRunAt: null,
    state: 'scheduled',
    createdAt,
    updatedAt: createdAt,
    firstRecipient: { id, name: '', phoneE164: '', sourceGroupId: null },
    recipientCount: 0,
    latestOccurrence: null,
  };
}

export function applyMessageWrite(
  message: CachedMessage,
  write: Write<'message'>,
): CachedMessage | null {
  if (isRemoval(write)) {
    // A deleted message stays visible for as long as the server would still send it.
    const isHidden = write.action === 'delete' && !hasUnsentTexts(message);
    return isHidden ? null : { ...message, state: 'cancelled' };
  }

  const { recipients: recipientInputs, ...fields } = write.input;
  const edited: CachedMessage = { ...message, ...fields };
  if (recipientInputs) {
    // The server assigns recipient ids. Until then the number, unique in a message, serves as one.
    edited.recipients = recipientInputs.map(({ name = '', phoneE164, sourceGroupId = null }) => ({
      id: phoneE164,
      name,
      phoneE164,
      sourceGroupId,
    }));
    edited.firstRecipient = edited.recipients[0] ?? message.firstRecipient;
    edited.recipientCount = recipientInputs.length;
  }
  if (message.state === 'scheduled') {
    edited.nextRunAt = fields.sendAt ?? message.nextRunAt;
  }
  const scheduleFields = ['nextRunAt', 'repeat', 'repeatUntil'] as const;
  if (scheduleFields.some((field) => edited[field] !== message[field])) {
    // Only the server computes the occurrences after the next one.
    edited.nextOccurrences = undefined;
  }
  return edited;
}

/** Returns undefined for a list row with several recipients, because it names only the first. */
export function toFullMessage(message: Local<CachedMessage>): Local<Message> | undefined {
  const { firstRecipient, recipientCount, nextRunAt } = message;
  const recipients = message.recipients ?? (recipientCount === 1 ? [firstRecipient] : undefined);
  const nextOccurrences = message.nextOccurrences ?? (nextRunAt === null ? [] : [nextRunAt]);
  return recipients && { ...message, recipients, nextOccurrences };
}

export function toMessageInput(message: CachedMessage): MessageInput {
  const { taskTitle, deadline, body, repeat, repeatUntil, firstRecipient } = message;
  const sendAt = message.nextRunAt ?? message.sendAt;
  const recipients = (message.recipients ?? [firstRecipient]).map(({ id, ...input }) => input);
  return { taskTitle, deadline, body, sendAt, repeat, repeatUntil, recipients };
}

/** Adds the individually chosen recipients of queued messages, as the server will. */
export function addPendingRecents(
  recents: RecentContact[],
  mutations: QueuedMutation<'message'>[],
  ownPhoneE164: string | null | undefined,
): RecentContact[] {
  return mutations.reduce((current, { input, updatedAt }) => {
    const added = (input.recipients ?? [])
      .filter(({ sourceGroupId, phoneE164 }) => !sourceGroupId && phoneE164 !== ownPhoneE164)
      .map(({ name = '', phoneE164 }) => ({ name, phoneE164, lastUsedAt: updatedAt }));
    const addedNumbers = new Set(added.map(({ phoneE164 }) => phoneE164));
    const others = current.filter(({ phoneE164 }) => !addedNumbers.has(phoneE164));
    return [...added, ...others].slice(0, MAX_RECENT_COUNT);
  }, recents);
}
