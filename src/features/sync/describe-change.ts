import type { Href } from 'expo-router';

import { getErrorMessage, ResponseError } from '@/lib/api/errors';
import type { ApiError } from '@/lib/api/types';
import { ellipsizeText } from '@/lib/text';

import { getSendAt, isRemoval } from './queue/queue-rules';
import type { CachedMessage, PendingChange } from './types';

type ChangeDescription = {
  title: string;
  description: string;
  /** Opens `href`, or repeats the write when there is none. */
  fix?: { label: string; href?: Href };
  discardLabel?: string;
};

const MAX_QUOTE_LENGTH = 160;

const REFUSAL_TITLES = {
  create: 'Not saved',
  update: 'Changes not saved',
  cancel: 'Not cancelled',
  delete: 'Not deleted',
};

export function describeChange(change: PendingChange, currentTime = new Date()): ChangeDescription {
  if (!change.refusal) {
    return describeOverdueChange(change, currentTime) ?? describePendingChange(change);
  }
  return isRemoval(change)
    ? describeRefusedRemoval(change, change.refusal)
    : describeRefusedInput(change, change.refusal);
}

/** Returns the screen that shows the whole status of `change`. */
export function getRecordHref({ resource, recordId }: PendingChange): Href {
  return `/${resource}s/${recordId}`;
}

/** Once the send time has passed, reconnecting can no longer change what happened at that time. */
function describeOverdueChange(change: PendingChange, currentTime: Date): ChangeDescription | null {
  const { action, recordId, isAttempted } = change;
  const hasPassed = (instant: string | null | undefined) =>
    !!instant && new Date(instant) <= currentTime;
  const message = getMessageSnapshot(change);

  if (action === 'create' && !isAttempted && hasPassed(getSendAt(change))) {
    return {
      title: 'Needs a new time',
      description: 'Its time passed while you were offline, so it wasn’t sent.',
      fix: { label: 'Pick a new time', href: `/messages/${recordId}/edit` },
      discardLabel: 'Discard',
    };
  }
  if (message?.state === 'scheduled' && message.repeat === 'none' && hasPassed(message.nextRunAt)) {
    return {
      title: 'May already be sent',
      description: 'Its time passed before your change synced. Reconnect to see what happened.',
    };
  }
  return null;
}

function describePendingChange(change: PendingChange): ChangeDescription {
  const { resource, action, isAttempted } = change;
  if (resource !== 'message') {
    return { title: 'Saved on this phone', description: 'It will sync when you reconnect.' };
  }
  if (isRemoval(change)) {
    return {
      title: 'Will still send unless you reconnect',
      description: `It’s ${action === 'cancel' ? 'cancelled' : 'deleted'} only on this phone so far.`,
      discardLabel: isAttempted ? undefined : 'Undo',
    };
  }
  if (action === 'update') {
    return {
      title: 'Old version may send',
      description: 'Reconnect before the send time so that your changes take effect.',
    };
  }
  return isAttempted
    ? {
        title: 'May be scheduled',
        description: 'We couldn’t confirm it and will keep trying. It won’t be sent twice.',
      }
    : {
        title: 'Not scheduled yet',
        description: 'Reconnect and open Sendcue before the send time, or it won’t go out.',
      };
}

function describeRefusedRemoval({ action }: PendingChange, refusal: ApiError): ChangeDescription {
  const label = action === 'cancel' ? 'Cancel anyway' : 'Delete anyway';
  return {
    title: REFUSAL_TITLES[action],
    description: getErrorMessage(new ResponseError(refusal)),
    fix: refusal.code === 'message_not_cancellable' ? undefined : { label },
    discardLabel: 'Dismiss',
  };
}

function describeRefusedInput(change: PendingChange, refusal: ApiError): ChangeDescription {
  const { resource, action, recordId } = change;
  const href: Href = resource === 'message' ? `/messages/${recordId}/edit` : getRecordHref(change);
  const isNewMessage = resource === 'message' && action === 'create';
  const defaults = {
    title: isNewMessage ? 'Not scheduled' : REFUSAL_TITLES[action],
    description: getErrorMessage(new ResponseError(refusal)),
    fix: { label: 'Fix', href },
    discardLabel: 'Discard',
  };

  if (refusal.fieldErrors?.some(({ field }) => field === 'sendAt')) {
    const consequence = isNewMessage ? 'it wasn’t sent' : 'your changes weren’t saved';
    return {
      ...defaults,
      title: 'Needs a new time',
      description: `It didn’t sync in time, so ${consequence}.`,
      fix: { label: 'Pick a new time', href },
    };
  }
  // A cancel on another device also makes an edit stale, but saving again cannot replace it.
  const hasEnded = getMessageSnapshot(change)?.nextRunAt === null;
  if (refusal.code === 'message_not_editable' || hasEnded) {
    return { ...defaults, ...describeLateEdit(change) };
  }
  switch (refusal.code) {
    case 'stale_write':
      return {
        ...defaults,
        description: `${defaults.description} Save yours again to replace it.${quoteNewerText(change)}`,
      };
    case 'not_found':
      return { ...defaults, description: `${defaults.description} Save it again to keep it.` };
    default:
      return defaults;
  }
}

function describeLateEdit(change: PendingChange): Partial<ChangeDescription> {
  const message = getMessageSnapshot(change);
  // A copy of a repeat that is still running would text its recipients twice each time.
  if (message?.nextRunAt) {
    return { description: 'This message was sending. Save your changes again once it finishes.' };
  }
  const outcome = message?.state === 'cancelled' ? 'was cancelled' : 'started sending';
  return {
    description: `This message ${outcome} before your changes synced.`,
    fix: { label: 'Send as new', href: `/messages/new?duplicateOf=${change.recordId}` },
  };
}

/** The screen shows the user's own version, so this is the only view of the one that won. */
function quoteNewerText({ snapshot, input }: PendingChange): string {
  const newerText = snapshot && ('body' in snapshot ? snapshot.body : snapshot.name);
  const ownText = 'body' in input ? input.body : 'name' in input && input.name;
  if (!newerText || !ownText || newerText === ownText) {
    return '';
  }
  return `\nNewer version: “${ellipsizeText(newerText, MAX_QUOTE_LENGTH)}”`;
}

function getMessageSnapshot({ snapshot }: PendingChange): CachedMessage | null {
  return snapshot && 'state' in snapshot ? snapshot : null;
}
