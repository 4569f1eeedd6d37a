import type { Delivery, Message, Occurrence, Recipient } from '@/lib/api/types';

import { isFailure } from './delivery-status';

const MIN_PREVIEW_ROW_COUNT = 3;
const MAX_PREVIEW_ROW_COUNT = 10;
const RECIPIENTS_SECTION_KEY = 'recipients';

export type SectionMode = 'collapsed' | 'preview' | 'full';
/** The user's choices, keyed by `occurrenceAt` or RECIPIENTS_SECTION_KEY. */
export type SectionModes = Partial<Record<string, SectionMode>>;

type RowContent =
  | { type: 'recipient'; recipient: Recipient }
  | { type: 'delivery'; delivery: Delivery }
  | { type: 'occurrenceToggle'; occurrence: Occurrence; isExpanded: boolean }
  | { type: 'controls'; totalCount: number; nextMode: SectionMode | null; hasResend: boolean };

export type CardRow = RowContent & {
  key: string;
  sectionKey: string;
  isFirst: boolean;
  isLast: boolean;
};

export type DetailItem =
  | CardRow
  | { type: 'recipientsHeader'; key: string; sectionKey: string; recipientCount: number }
  | { type: 'occurrenceHeader'; key: string; sectionKey: string; occurrence: Occurrence };

type DetailItemOptions = {
  message: Message;
  occurrences: Occurrence[];
  modes: SectionModes;
  hasResend: boolean;
};

/** Flattens the recipients and occurrences, so that one list virtualizes all of their rows. */
export function buildDetailItems({
  message,
  occurrences,
  modes,
  hasResend,
}: DetailItemOptions): DetailItem[] {
  const [latestOccurrence, ...earlierOccurrences] = occurrences;

  return [
    ...(listsSameRecipients(message, latestOccurrence)
      ? []
      : buildRecipientItems(message, modes[RECIPIENTS_SECTION_KEY])),
    ...(latestOccurrence
      ? buildLatestItems(latestOccurrence, hasResend, modes[latestOccurrence.occurrenceAt])
      : []),
    ...earlierOccurrences.flatMap((occurrence) =>
      buildEarlierItems(occurrence, modes[occurrence.occurrenceAt]),
    ),
  ];
}

function listsSameRecipients(message: Message, occurrence: Occurrence | undefined): boolean {
  const phones = new Set(occurrence?.deliveries.map((delivery) => delivery.phoneE164));
  return (
    phones.size === message.recipientCount &&
    message.recipients.every((recipient) => phones.has(recipient.phoneE164))
  );
}

function buildRecipientItems(
  { recipients, recipientCount }: Message,
  mode: SectionMode = 'preview',
): DetailItem[] {
  const sectionKey = RECIPIENTS_SECTION_KEY;
  const rows = recipients.map((recipient): RowContent => ({ type: 'recipient', recipient }));

  return [
    { type: 'recipientsHeader', key: sectionKey, sectionKey, recipientCount },
    ...buildCard(sectionKey, limitRows(rows, { mode, previewRowCount: MIN_PREVIEW_ROW_COUNT })),
  ];
}

function buildLatestItems(
  occurrence: Occurrence,
  hasResend: boolean,
  mode: SectionMode = 'preview',
): DetailItem[] {
  const sectionKey = occurrence.occurrenceAt;

  return [
    { type: 'occurrenceHeader', key: sectionKey, sectionKey, occurrence },
    ...buildCard(sectionKey, buildDeliveryRows(occurrence, mode, hasResend)),
  ];
}

/** An occurrence with a failure starts expanded, because opening the message acknowledges it. */
function buildEarlierItems(
  occurrence: Occurrence,
  mode: SectionMode = occurrence.failedCount > 0 ? 'preview' : 'collapsed',
): DetailItem[] {
  const isExpanded = mode !== 'collapsed';

  return buildCard(occurrence.occurrenceAt, [
    { type: 'occurrenceToggle', occurrence, isExpanded },
    ...(isExpanded ? buildDeliveryRows(occurrence, mode) : []),
  ]);
}

/** Orders failures first, then retries, then the rest in sending order. */
function buildDeliveryRows(
  { deliveries }: Occurrence,
  mode: SectionMode,
  hasResend = false,
): RowContent[] {
  const isRetrying = ({ state, error }: Delivery) => state === 'queued' && error !== null;
  const problems = [...deliveries.filter(isFailure), ...deliveries.filter(isRetrying)];
  const others = deliveries.filter((delivery) => !isFailure(delivery) && !isRetrying(delivery));
  const rows = [...problems, ...others].map((delivery): RowContent => ({
    type: 'delivery',
    delivery,
  }));
  const previewRowCount = Math.min(
    Math.max(problems.length, MIN_PREVIEW_ROW_COUNT),
    MAX_PREVIEW_ROW_COUNT,
  );

  return limitRows(rows, { mode, previewRowCount, hasResend });
}

type RowLimit = { mode: SectionMode; previewRowCount: number; hasResend?: boolean };

function limitRows(
  rows: RowContent[],
  { mode, previewRowCount, hasResend = false }: RowLimit,
): RowContent[] {
  // The control that would reveal a single row takes as much space as that row.
  const isTruncatable = rows.length > previewRowCount + 1;
  const isTruncated = isTruncatable && mode !== 'full';
  const visibleRows = isTruncated ? rows.slice(0, previewRowCount) : rows;
  if (!isTruncatable && !hasResend) {
    return visibleRows;
  }
  const toggledMode = isTruncated ? 'full' : 'preview';
  return [
    ...visibleRows,
    {
      type: 'controls',
      totalCount: rows.length,
      nextMode: isTruncatable ? toggledMode : null,
      hasResend,
    },
  ];
}

function buildCard(sectionKey: string, rows: RowContent[]): CardRow[] {
  return rows.map((row, index) => ({
    ...row,
    key: `${sectionKey}:${index}`,
    sectionKey,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
}
