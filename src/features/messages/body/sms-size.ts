import { split } from 'split-sms';

import type { Person } from '@/features/contacts/person';
import { renderMessageBody, renderSmsText } from '@rules/sms-text';

/** The fields of a message that its rendered texts depend on, besides the body. */
export type RenderContext = {
  recipients: Person[];
  taskTitle: string | null;
  deadline: string | null;
};

export type SmsSize = {
  characterCount: number;
  segmentCount: number;
  /** Set when `character` forces Unicode and the text would take fewer segments in GSM. */
  unicodeOverhead: { character: string; gsmSegmentCount: number } | null;
};

/** Reserves room for a typical name and the signature until a recipient is known. */
export const SAMPLE_RECIPIENT: Person = { name: 'Jordan', phoneE164: '' };

export function measureSmsText(text: string): SmsSize {
  const { parts, length } = split(text);
  const gsmSegmentCount = split(text, { characterset: 'GSM' }).parts.length;
  const character =
    parts.length > gsmSegmentCount
      ? Array.from(text).find((candidate) => split(candidate).characterSet === 'Unicode')
      : undefined;

  return {
    characterCount: length,
    segmentCount: parts.length,
    unicodeOverhead: character ? { character, gsmSegmentCount } : null,
  };
}

/** Measures the rendered text with the most segments, or among equals the most characters. */
export function measureLongestSms(
  body: string,
  { recipients, taskTitle, deadline }: RenderContext,
  sender: { displayName: string; phoneE164: string },
): SmsSize {
  const candidates = recipients.length > 0 ? recipients : [SAMPLE_RECIPIENT];
  // This runs on each keystroke, so 200 recipients are reduced to one per text size.
  const recipientsBySizeKey = new Map(
    candidates.map((recipient) => [getSizeKey(recipient, sender.phoneE164), recipient]),
  );

  return Array.from(recipientsBySizeKey.values(), (recipient) =>
    measureSmsText(renderSmsText({ body: body.trim(), taskTitle, deadline, recipient, sender })),
  ).reduce((longest, size) => (compareSizes(size, longest) > 0 ? size : longest));
}

/** Recipients with the same key receive texts of the same size, for any body. */
function getSizeKey({ name, phoneE164 }: Person, senderPhoneE164: string): string {
  const { characterSet, bytes, length } = split(
    renderMessageBody({
      body: '{first name}',
      recipientName: name,
      taskTitle: null,
      deadline: null,
    }),
  );
  return [characterSet, bytes, length, phoneE164 === senderPhoneE164].join();
}

function compareSizes(left: SmsSize, right: SmsSize): number {
  return left.segmentCount - right.segmentCount || left.characterCount - right.characterCount;
}
