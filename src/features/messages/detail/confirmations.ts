import type { CountryCode } from 'libphonenumber-js/max';

import { isUnapplied } from '@/features/sync/queue/queue-rules';
import type { CachedMessage, Local } from '@/features/sync/types';
import type { Delivery, DeliveryError } from '@/lib/api/types';
import type { DateFormatter } from '@/lib/dates';
import { formatPersonName } from '@/lib/phone-numbers';
import { formatCount } from '@/lib/text';

import { hasUnsentTexts } from '../api/local-message';

export type Confirmation = {
  title: string;
  description: string;
  confirmLabel: string;
  dismissLabel: string;
  isDestructive?: boolean;
};

const OFFLINE_WARNING = 'You’re offline, so it will still be sent unless you reconnect first.';

export function getCancelConfirmation(
  message: Local<CachedMessage>,
  isOnline: boolean,
): Confirmation {
  return {
    title: 'Cancel this message?',
    description: describeStop(message, isOnline, 'You’ll find it under Cancelled/Failed.'),
    confirmLabel: 'Cancel message',
    dismissLabel: 'Keep it',
    isDestructive: true,
  };
}

export function getDeleteConfirmation(
  message: Local<CachedMessage>,
  isOnline: boolean,
): Confirmation {
  const removalText = message.latestOccurrence
    ? 'The message and its delivery history will be gone for good.'
    : 'The message will be gone for good.';

  return {
    title: 'Delete this message?',
    description: hasUnsentTexts(message)
      ? describeStop(message, isOnline, removalText)
      : removalText,
    confirmLabel: 'Delete message',
    dismissLabel: 'Keep it',
    isDestructive: true,
  };
}

/** `resultText` is appended only when the server can stop the message now. */
function describeStop(
  message: Local<CachedMessage>,
  isOnline: boolean,
  resultText: string,
): string {
  const { pendingChange } = message;
  if (pendingChange?.action === 'create' && isUnapplied(pendingChange)) {
    return 'It won’t be sent. It’s only on this phone, so it will be gone for good.';
  }
  return isOnline ? `${describeUnsentTexts(message)} ${resultText}` : OFFLINE_WARNING;
}

function describeUnsentTexts({ state, repeat, nextRunAt }: CachedMessage): string {
  if (state === 'sending') {
    const repeatEffect = nextRunAt ? ', and it won’t repeat' : '';
    return `Anyone still waiting won’t get it${repeatEffect}. Texts already sent can’t be taken back.`;
  }
  return repeat === 'none' ? 'It won’t be sent.' : 'All of its future repeats will stop.';
}

export function getSkipConfirmation(
  occurrenceAt: string,
  nextOccurrences: string[] | undefined,
  formatter: DateFormatter,
): Confirmation {
  return {
    title: `Skip ${formatter.formatWeekdayDate(occurrenceAt)}?`,
    description: `No one gets this text at ${formatter.formatTime(occurrenceAt)} that day. ${describeAfterSkip(nextOccurrences, formatter)}`,
    confirmLabel: 'Skip this one',
    dismissLabel: 'Keep it',
  };
}

/** `nextOccurrences` starts with the skipped one, and is undefined until the detail has loaded. */
function describeAfterSkip(
  nextOccurrences: string[] | undefined,
  formatter: DateFormatter,
): string {
  if (!nextOccurrences) {
    return 'Any later repeats still go out.';
  }
  const [, followingOccurrenceAt] = nextOccurrences;
  return followingOccurrenceAt
    ? `It picks up again on ${formatter.formatWeekdayDate(followingOccurrenceAt)}.`
    : 'It’s the last one, so the repeat ends.';
}

/** Returns null when resending `deliveries` needs no warning. */
export function getResendConfirmation(
  deliveries: Delivery[],
  region: CountryCode,
): Confirmation | null {
  const formatNames = (error: DeliveryError) =>
    formatPeople(
      deliveries.filter((delivery) => delivery.error === error),
      region,
    );
  const unconfirmedNames = formatNames('outcome_unknown');
  const optedOutNames = formatNames('opted_out');
  const warnings = [
    unconfirmedNames && `${unconfirmedNames} may already have this text, and would get it twice.`,
    optedOutNames && `${optedOutNames} replied STOP, and won’t get it until they reply START.`,
  ].filter(Boolean);

  if (warnings.length === 0) {
    return null;
  }
  return {
    title: unconfirmedNames ? 'It may already have arrived' : 'It may not arrive',
    description: warnings.join(' '),
    confirmLabel: 'Resend anyway',
    dismissLabel: 'Don’t resend',
  };
}

/** Returns "Noor Haddad and 2 others", or null for no deliveries. */
function formatPeople(
  [firstDelivery, ...otherDeliveries]: Delivery[],
  region: CountryCode,
): string | null {
  if (!firstDelivery) {
    return null;
  }
  const name = formatPersonName(firstDelivery, region);
  return otherDeliveries.length > 0
    ? `${name} and ${formatCount(otherDeliveries.length, 'other')}`
    : name;
}
