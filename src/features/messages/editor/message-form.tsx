import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { FormScreen, StackHeader, Text } from '@/components/ui';
import { SyncStatus } from '@/features/sync/sync-status';
import { InsertTemplateButton } from '@/features/templates/components/insert-template-button';
import { SaveAsTemplateButton } from '@/features/templates/components/save-as-template-button';
import { useScrollToError } from '@/lib/use-scroll-to-error';

import { getDisplayedSendAt } from './message-draft';
import { MessageFormFooter } from './message-form-footer';
import { RecipientsField } from './recipients/recipients-field';
import { ScheduleSection } from './schedule-section';
import { type MessageFormOptions, useMessageForm } from './use-message-form';
import { BodyField } from '../body/body-field';

type MessageFormProps = MessageFormOptions & {
  title: string;
  /** Starts the button's label, which ends with the send time. */
  submitLabel: string;
  /** Pinned under the header, so that it is seen wherever the form is scrolled to. */
  banner?: ReactNode;
};

export function MessageForm({ title, submitLabel, banner, ...options }: MessageFormProps) {
  const { editedMessage } = options;
  const form = useMessageForm(options);
  const { values: draft, errors, updateValues } = form;
  const isSendAtKept = editedMessage && draft.sendAt === getDisplayedSendAt(editedMessage);
  const recipientsRef = useRef<View>(null);
  const bodyRef = useRef<View>(null);
  const scheduleRef = useRef<View>(null);
  const { scrollRef, contentRef } = useScrollToError(form.failure, [
    { ref: recipientsRef, error: errors.recipients },
    { ref: bodyRef, error: errors.body },
    {
      ref: scheduleRef,
      error: errors.sendAt ?? errors.repeatUntil ?? errors.taskTitle ?? errors.deadline,
    },
  ]);

  return (
    <FormScreen
      scrollRef={scrollRef}
      header={
        <>
          <StackHeader isModal title={title} />
          <View className="px-5">{banner}</View>
        </>
      }
      footer={
        <MessageFormFooter
          draft={draft}
          submitLabel={submitLabel}
          isSaving={form.isSaving}
          isDisabled={editedMessage?.state === 'sending'}
          onSubmit={form.submitForm}
        />
      }
    >
      <View ref={contentRef} collapsable={false} className="gap-2.5">
        <SyncStatus change={editedMessage?.pendingChange} variant="form" />
        <View ref={recipientsRef} collapsable={false}>
          <RecipientsField
            recipients={draft.recipients}
            error={errors.recipients}
            onChange={(recipients) => updateValues({ recipients })}
          />
        </View>
        <View ref={bodyRef} collapsable={false}>
          <BodyField
            value={draft.body}
            renderContext={draft}
            error={errors.body}
            onChange={(body) => updateValues({ body })}
            renderActions={(insertAtCursor) => (
              <>
                <InsertTemplateButton onInsert={insertAtCursor} />
                <SaveAsTemplateButton body={draft.body} />
              </>
            )}
          />
          <Text variant="caption" color="muted" className="px-0.5 pt-1.5">
            Each text is separate. Replies won’t reach you.
          </Text>
        </View>
        <View ref={scheduleRef} collapsable={false}>
          <ScheduleSection
            draft={draft}
            keptSchedule={isSendAtKept ? editedMessage : undefined}
            errors={errors}
            onChange={updateValues}
          />
        </View>
      </View>
      {form.discardSheet}
    </FormScreen>
  );
}
