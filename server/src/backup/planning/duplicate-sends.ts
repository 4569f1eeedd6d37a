import type { MessageRecord } from '../../messages/message-write.repository.js';
import { forEachInSlices } from '../time-slices.js';

/**
 * Returns, by the id of a new message, the numbers to which a stored message already sends the
 * same text at the same time. Restored rows that lost their ids, as when a plan is pasted or saved
 * again, would otherwise be sent twice.
 */
export async function findAlreadyScheduledPhones(
  storedById: ReadonlyMap<string, MessageRecord>,
  changedById: ReadonlyMap<string, MessageRecord>,
): Promise<Map<string, Set<string>>> {
  const phonesBySendKey = new Map<string, Set<string>>();
  await forEachInSlices(storedById.values(), (stored) => {
    const message = changedById.get(stored.id) ?? stored;
    if (message.nextRunAt === null) return;
    const sendKey = formatSendKey(message);
    const phones = phonesBySendKey.get(sendKey) ?? new Set();
    for (const { phoneE164 } of message.recipients) phones.add(phoneE164);
    phonesBySendKey.set(sendKey, phones);
  });

  const phonesByMessageId = new Map<string, Set<string>>();
  await forEachInSlices(changedById.values(), (message) => {
    const phones = phonesBySendKey.get(formatSendKey(message));
    if (phones && !storedById.has(message.id)) phonesByMessageId.set(message.id, phones);
  });
  return phonesByMessageId;
}

function formatSendKey({ nextRunAt, body, taskTitle, deadline }: MessageRecord): string {
  return JSON.stringify([nextRunAt?.getTime(), body, taskTitle, deadline]);
}
