import type { Href } from 'expo-router';

import { getErrorMessage, ResponseError } from '@/lib/api/errors';
import type { ApiError } from '@/lib/api/types';

import { isRemoval } from './queue-rules';
import type { PendingChange } from './types';

export type ChangeDescription = {
  title: string;
  description: string;
  /** Opens `href`, or repeats the write when there is none. */
  fix?: { label: string; href?: Href };
  discardLabel?: string;
};

const REFUSAL_TITLES = {
  create: 'Not saved',
  update: 'Changes not saved',
  cancel: 'Not cancelled',
  delete: 'Not deleted',
};

export function describeChange(change: PendingChange): ChangeDescription {
  if (!change.refusal) {
    return describePendingChange(change);
  }
  return isRemoval(change)
    ? describeRefusedRemoval(change, change.refusal)
    : describeRefusedInput(change, change.refusal);
}

/** Returns the screen that shows the whole status of `change`. */
export function getRecordHref({ resource, recordId }: PendingChange): Href {
  return `/${resource}s/${recordId}`;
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
  switch (refusal.code) {
    case 'message_not_editable':
      return {
        ...defaults,
        description: 'This message went out or was cancelled before your changes synced.',
        fix: { label: 'Send as new', href: `/messages/new?duplicateOf=${recordId}` },
      };
    case 'stale_write':
      return {
        ...defaults,
        description: `${defaults.description} Save yours again to replace it.`,
      };
    case 'not_found':
      return { ...defaults, description: `${defaults.description} Save it again to keep it.` };
    default:
      return defaults;
  }
}
