import { isDeepStrictEqual } from 'node:util';
import type { MessageRecord } from '../messages/message-write.repository.js';
import type { Recipient } from '../messages/messages.dto.js';
import { assignPersonIds } from '../people/people.js';
import { MAX_RECIPIENT_COUNT } from '../rules/limits.js';
import { mergeByPhoneNumber } from '../rules/phone-number.js';
import type { GroupChangeRequest, SkippedMessage } from './group-messages.dto.js';

type GroupChange = GroupChangeRequest & { groupId: string };

interface GroupChangePlan {
  updatedMessages: MessageRecord[];
  skipped: SkippedMessage[];
}

/** Decides what `change` does to each message. A message that it does not affect is omitted. */
export function planGroupChange(
  messages: MessageRecord[],
  change: GroupChange,
  updatedAt: Date,
): GroupChangePlan {
  const plan: GroupChangePlan = { updatedMessages: [], skipped: [] };
  for (const message of messages) {
    const { id: messageId, taskTitle, body } = message;
    const recipients = applyGroupChange(message.recipients, change);
    if (recipients.length === 0) {
      plan.skipped.push({ messageId, taskTitle, body, reason: 'no_recipients' });
    } else if (recipients.length > MAX_RECIPIENT_COUNT) {
      plan.skipped.push({ messageId, taskTitle, body, reason: 'too_many_recipients' });
    } else if (!isDeepStrictEqual(recipients, message.recipients)) {
      plan.updatedMessages.push({ ...message, recipients, updatedAt });
    }
  }
  return plan;
}

/** A removed member stays a recipient if they were chosen individually or through another group. */
function applyGroupChange(
  recipients: Recipient[],
  { groupId, added, removedPhones }: GroupChange,
): Recipient[] {
  const keptRecipients = recipients.filter(
    ({ sourceGroupId, phoneE164 }) =>
      sourceGroupId !== groupId || !removedPhones.includes(phoneE164),
  );
  const addedRecipients = added.map((person) => ({ ...person, sourceGroupId: groupId }));
  return mergeByPhoneNumber([...keptRecipients, ...assignPersonIds(addedRecipients, recipients)]);
}
