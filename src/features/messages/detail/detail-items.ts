import type { CachedMessage } from '@/features/sync/types';
import type { Delivery, Occurrence, Recipient, User } from '@/lib/api/types';
import { renderSmsText } from '@rules/sms-text';

import { isFailure } from './delivery-status';

const MIN_PREVIEW_ROW_COUNT = 3;
const MAX_PREVIEW_ROW_COUNT = 10;
const RECIPIENTS_SECTION_KEY = 'recipients';

export type SectionMode = 'collapsed' | 'preview' | 'full';
/** The user's choices, keyed by `occurrenceAt` or RECIPIENTS_SECTION_KEY. */
export type SectionModes = Partial<Record<string, SectionMode>>;

type RowContent =
  | { type: 'recipient'; recipient: Recipient }
  | { type: 'unloadedRecipients'; recipientCount: number }
  | { type: 'delivery'; delivery: Delivery }
  | { type: 'formerText'; text: string }
  | { type: 'occurrenceToggle'; occurrence: Occurrence; isExpanded: boolean }
  | { type: 'controls'; totalCount: number; nextMode: SectionMode | null; hasResend: boolean };

type ItemKeys = { key: string; sectionKey: string };

export type CardRow = RowContent & ItemKeys & { isFirst: boolean; isLast: boolean };

export type DetailItem =
  | CardRow
  | (ItemKeys & { type: 'recipientsHeader'; recipientCount: number })
  | (ItemKeys & { type: 'occurrenceHeader'; occurrence: Occurrence });

type DetailState = {
  message: CachedMessage;
  sender: User;
  occurrences: Occurrence[];
  modes: SectionModes;
  hasResend: boolean;
};

/** Flattens the recipients and occurrences, so that one list virtualizes all of their rows. */
export function buildDetailItems(state: DetailState): DetailItem[] {
  const [latestOccurrence, ...earlierOccurrences] = state.occurrences;

  return [
    ...(hasSameRecipients(state.message, latestOccurrence) ? [] : buildRecipientItems(state)),
    ...(latestOccurrence ? buildLatestItems(latestOccurrence, state) : []),
    ...earlierOccurrences.flatMap((occurrence) => buildEarlierItems(occurrence, state)),
  ];
}

/** Until its detail has loaded, a message has only the first recipient, from its list row. */
function listLoadedRecipients({ recipients, firstRecipient }: CachedMessage): Recipient[] {
  return recipients ?? [firstRecipient];
}

function hasSameRecipients(message: CachedMessage, occurrence: Occurrence | undefined): boolean {
  const phones = new Set(occurrence?.deliveries.map((delivery) => delivery.phoneE164));
  return (
    phones.size === message.recipientCount &&
    listLoadedRecipients(message).every((recipient) => phones.has(recipient.phoneE164))
  );
}

function buildRecipientItems({ message, occurrences, modes }: DetailState): DetailItem[] {
  const sectionKey = RECIPIENTS_SECTION_KEY;
  const rows = listLoadedRecipients(message).map((recipient): RowContent => ({
    type: 'recipient',
    recipient,
  }));
  if (rows.length < message.recipientCount) {
    rows.push({ type: 'unloadedRecipients', recipientCount: message.recipientCount - rows.length });
  }
  const isOnlySection = occurrences.length === 0;

  return [
    {
      type: 'recipientsHeader',
      key: sectionKey,
      sectionKey,
      recipientCount: message.recipientCount,
    },
    ...buildCard(sectionKey, isOnlySection ? rows : truncateRows(rows, modes[sectionKey])),
  ];
}

function buildLatestItems(occurrence: Occurrence, state: DetailState): DetailItem[] {
  const { message, modes, hasResend } = state;
  const sectionKey = occurrence.occurrenceAt;
  const rows = buildDeliveryRows(occurrence);
  const hasContentBelow = message.repeat !== 'none' || hasResend;

  return [
    { type: 'occurrenceHeader', key: sectionKey, sectionKey, occurrence },
    ...buildCard(sectionKey, [
      // Without a next occurrence, the bubble already shows this occurrence's text.
      ...(message.nextRunAt ? buildFormerTextRows(occurrence, state) : []),
      ...(hasContentBelow ? truncateRows(rows, modes[sectionKey], hasResend) : rows),
    ]),
  ];
}

function buildEarlierItems(occurrence: Occurrence, state: DetailState): DetailItem[] {
  const sectionKey = occurrence.occurrenceAt;
  // An occurrence with a failure starts expanded, because opening the message acknowledges it.
  const mode = state.modes[sectionKey] ?? (occurrence.failedCount > 0 ? 'preview' : 'collapsed');
  const isExpanded = mode !== 'collapsed';
  const rows = isExpanded
    ? [
        ...buildFormerTextRows(occurrence, state),
        ...truncateRows(buildDeliveryRows(occurrence), mode),
      ]
    : [];

  return buildCard(sectionKey, [{ type: 'occurrenceToggle', occurrence, isExpanded }, ...rows]);
}

/** Returns a row with the occurrence's text if the message has been edited since. */
function buildFormerTextRows(
  { deliveries: [delivery] }: Occurrence,
  { message, sender }: DetailState,
): RowContent[] {
  return delivery && delivery.text !== renderSmsText({ ...message, sender, recipient: delivery })
    ? [{ type: 'formerText', text: delivery.text }]
    : [];
}

/** Orders failures first, then retries, then the rest in sending order. */
function buildDeliveryRows({ deliveries }: Occurrence): RowContent[] {
  return [
    ...deliveries.filter(isFailure),
    ...deliveries.filter(isRetrying),
    ...deliveries.filter((delivery) => !hasProblem(delivery)),
  ].map((delivery) => ({ type: 'delivery', delivery }));
}

function isRetrying({ state, error }: Delivery): boolean {
  return state === 'queued' && error !== null;
}

function hasProblem(delivery: Delivery): boolean {
  return isFailure(delivery) || isRetrying(delivery);
}

/** Keeps the rows that `mode` shows, and appends the row with Show all and Resend. */
function truncateRows(
  rows: RowContent[],
  mode: SectionMode = 'preview',
  hasResend = false,
): RowContent[] {
  const problemCount = rows.filter(
    (row) => row.type === 'delivery' && hasProblem(row.delivery),
  ).length;
  const previewRowCount = Math.min(
    Math.max(problemCount, MIN_PREVIEW_ROW_COUNT),
    MAX_PREVIEW_ROW_COUNT,
  );
  const controls = { type: 'controls', totalCount: rows.length, hasResend } as const;

  // A control that reveals a single row would take as much space as that row.
  if (rows.length <= previewRowCount + 1) {
    return hasResend ? [...rows, { ...controls, nextMode: null }] : rows;
  }
  return mode === 'full'
    ? [...rows, { ...controls, nextMode: 'preview' }]
    : [...rows.slice(0, previewRowCount), { ...controls, nextMode: 'full' }];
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
