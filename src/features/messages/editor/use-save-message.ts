import { showSuccessToast, showWarningToast } from '@/components/ui';
import { useDateFormatter } from '@/features/profile/use-profile';
import { useIsOnline, useMutationQueue } from '@/features/sync/hooks';
import type { Local } from '@/features/sync/types';
import type { Message, MessageInput } from '@/lib/api/types';

import { useCreateMessage, useUpdateMessage } from '../api';
import { findLateEdit } from './edit-rules';
import { getFirstRunAt, type Schedule } from '../schedule/schedule';
import { formatShortDateTime } from '../schedule/schedule-text';

/** Saves a message, and tells the user whether the server has it. */
export function useSaveMessage() {
  const formatter = useDateFormatter();
  const isOnline = useIsOnline();
  const { discardMutation } = useMutationQueue();
  const createMutation = useCreateMessage();
  const updateMutation = useUpdateMessage();

  function showQueuedToast(offlineText: string) {
    // A write that started online may have reached the server although no reply came back.
    const text = isOnline ? 'We couldn’t confirm it yet and will keep trying.' : offlineText;
    showWarningToast(`Saved on this phone. ${text}`);
  }

  async function createMessage(input: MessageInput & Schedule, sourceMessage?: Local<Message>) {
    const { status } = await createMutation.mutateAsync(input);
    const lateEdit = sourceMessage && findLateEdit(sourceMessage);
    if (lateEdit) {
      // The new message now holds that edit's input.
      discardMutation(lateEdit.id);
    }
    if (status === 'synced') {
      const firstRunAt = getFirstRunAt(input, formatter.timeZone) ?? input.sendAt;
      showSuccessToast(`Scheduled for ${formatShortDateTime(firstRunAt, formatter)}`);
    } else {
      showQueuedToast('It isn’t scheduled until you reconnect.');
    }
  }

  async function updateMessage(
    { id, pendingChange }: Local<Message>,
    changes: Partial<MessageInput>,
  ) {
    // A save without changes is a write only when it retries a refused one.
    if (Object.keys(changes).length === 0 && !pendingChange?.refusal) {
      return;
    }
    const { status } = await updateMutation.mutateAsync({ id, ...changes });
    if (status === 'synced') {
      showSuccessToast('Changes saved');
    } else {
      showQueuedToast('Your changes don’t apply until you reconnect.');
    }
  }

  return { createMessage, updateMessage };
}
