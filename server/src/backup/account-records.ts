import type { GroupRecord } from '../groups/groups.repository.js';
import type { MessageRecord } from '../messages/message-write.repository.js';
import type { TemplateRecord } from '../templates/templates.repository.js';

const MAX_LABEL_LENGTH = 60;

/** The records of one user that the spreadsheet holds. */
export interface AccountRecords {
  messages: MessageRecord[];
  groups: GroupRecord[];
  templates: TemplateRecord[];
}

export function indexById<Entity extends { id: string }>(
  records: readonly Entity[],
): Map<string, Entity> {
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns the time that the app and the sheet show: the next occurrence of a running repeat. */
export function getDisplayedSendAt(message: MessageRecord): Date {
  return message.nextRunAt ?? message.sendAt;
}

export function formatMessageLabel({ taskTitle, body }: MessageRecord): string {
  return truncateText((taskTitle ?? body).replace(/\s+/g, ' '), MAX_LABEL_LENGTH);
}

export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // A cut between the halves of a surrogate pair would leave text that UTF-8 cannot encode.
  return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}
