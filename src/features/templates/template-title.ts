import { sanitizeName } from '@/lib/names';
import { renderMessageBody } from '@rules/sms-text';

const MAX_WORD_COUNT = 6;
const GREETING_PATTERN =
  /^(?:hi|hello|hey|dear|good (?:morning|afternoon|evening))(?: \S+)?[,!.:]/i;
const CLAUSE_END_PATTERN = /[,.;:!?](?:\s|$)|\n/;

/** Suggests the first words of `body`, without its greeting. */
export function suggestTemplateTitle(body: string): string {
  const text = renderMessageBody({ body, recipientName: '', taskTitle: null, deadline: null });
  const clauses = text.trim().replace(GREETING_PATTERN, '').split(CLAUSE_END_PATTERN);
  const firstClause = clauses.find((clause) => /[\p{L}\p{N}]/u.test(clause)) ?? text;
  const words = firstClause.replace(/[{}]/g, '').trim().split(/\s+/).slice(0, MAX_WORD_COUNT);
  const title = words.join(' ').replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());

  return sanitizeName(title);
}
