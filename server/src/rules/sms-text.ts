export const PLACEHOLDERS = ['{first name}', '{task}', '{deadline}'] as const;

interface MessageText {
  body: string;
  taskTitle: string | null;
  /** A calendar date, as YYYY-MM-DD. */
  deadline: string | null;
}

interface TextPart {
  text: string;
  isPlaceholder: boolean;
}

const PLACEHOLDER_PATTERN = /(\{(?:first name|task|deadline)\})/i;

const deadlineFormat = new Intl.DateTimeFormat('en-US', {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  timeZone: 'UTC',
});

/** Splits `body` into literal text and placeholders, preserving their order and letter case. */
export function splitPlaceholders(body: string): TextPart[] {
  // String.split puts the captured separators at the odd indexes.
  return body
    .split(PLACEHOLDER_PATTERN)
    .map((text, index) => ({ text, isPlaceholder: index % 2 === 1 }))
    .filter((part) => part.text !== '');
}

/** Returns the fields that `body` refers to through a placeholder and that have no value. */
export function findMissingPlaceholderFields({
  body,
  taskTitle,
  deadline,
}: MessageText): ('taskTitle' | 'deadline')[] {
  const parts = splitPlaceholders(body).map((part) => part.text.toLowerCase());
  const missingFields: ('taskTitle' | 'deadline')[] = [];
  if (parts.includes('{task}') && !taskTitle?.trim()) missingFields.push('taskTitle');
  if (parts.includes('{deadline}') && !deadline) missingFields.push('deadline');
  return missingFields;
}

/**
 * Replaces the placeholders in one pass, so a substituted value is never expanded again.
 * `{task}` and `{deadline}` stay as typed while their field is empty, which only a draft allows.
 */
export function renderMessageBody({
  body,
  recipientName,
  taskTitle,
  deadline,
}: MessageText & { recipientName: string }): string {
  const firstName = getFirstName(recipientName);
  let renderedText = '';
  for (const { text } of splitPlaceholders(body)) {
    const token = text.toLowerCase();
    if (token === '{first name}') {
      renderedText = firstName ? renderedText + firstName : renderedText.replace(/ $/, '');
    } else if (token === '{task}' && taskTitle) {
      renderedText += taskTitle;
    } else if (token === '{deadline}' && deadline) {
      renderedText += deadlineFormat.format(new Date(`${deadline}T00:00:00Z`));
    } else {
      renderedText += text;
    }
  }
  return renderedText;
}

export function formatSignature(displayName: string): string {
  return `- ${displayName}`;
}

/** Returns the SMS that `recipient` receives. A text to the sender's own number is not signed. */
export function renderSmsText({
  recipient,
  sender,
  ...messageText
}: MessageText & {
  recipient: { name: string; phoneE164: string };
  sender: { displayName: string; phoneE164: string | null };
}): string {
  const renderedBody = renderMessageBody({ ...messageText, recipientName: recipient.name });
  return recipient.phoneE164 === sender.phoneE164
    ? renderedBody
    : `${renderedBody}\n${formatSignature(sender.displayName)}`;
}

/** Words without a letter are skipped: contact names can start with an emoji or be a number. */
function getFirstName(name: string): string | undefined {
  return name.split(/[\s,]+/).find((word) => /\p{L}/u.test(word));
}
