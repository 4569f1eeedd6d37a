import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useDiscardGuard } from '@/components/ui';
import { useProfile } from '@/features/profile/use-profile';
import type { Local } from '@/features/sync/types';
import type { Message } from '@/lib/api/types';
import { useDraftForm } from '@/lib/use-draft-form';

import { canKeepSendAt, getMessageChanges } from './edit-rules';
import { getDisplayedSendAt, type MessageDraft } from './message-draft';
import { createMessageSchema } from './message-schema';
import { useSaveMessage } from './use-save-message';

export type MessageFormOptions = {
  /** Read once. */
  initialDraft: MessageDraft;
  /** Saving updates this message. Without it, saving creates one. */
  editedMessage?: Local<Message>;
  /** The message that `initialDraft` was copied from. */
  sourceMessage?: Local<Message>;
};

export function useMessageForm(options: MessageFormOptions) {
  const { editedMessage, sourceMessage } = options;
  const { timeZone } = useProfile();
  const [initialDraft] = useState(options.initialDraft);
  const { createMessage, updateMessage } = useSaveMessage();

  const form = useDraftForm({
    initialValues: initialDraft,
    schema: createMessageSchema({
      timeZone,
      isSendAtExempt:
        editedMessage && ((sendAt) => canKeepSendAt(editedMessage, sendAt, new Date())),
    }),
    onSave: async (input) => {
      if (editedMessage) {
        await updateMessage(editedMessage, getMessageChanges(input, initialDraft, editedMessage));
      } else {
        await createMessage(input, sourceMessage);
      }
      closeForm();
    },
  });
  const { discardSheet, closeForm } = useDiscardGuard(form.isDirty);

  // When a repeat runs during the edit, a time that the user has not changed moves on with it.
  const savedSendAt = editedMessage && getDisplayedSendAt(editedMessage);
  const previousSendAtRef = useRef(savedSendAt);
  const applySavedSendAt = useEffectEvent((sendAt: string | undefined) => {
    if (sendAt && form.values.sendAt === previousSendAtRef.current) {
      form.updateValues({ sendAt });
    }
    previousSendAtRef.current = sendAt;
  });
  useEffect(() => applySavedSendAt(savedSendAt), [savedSendAt]);

  return { ...form, discardSheet };
}
