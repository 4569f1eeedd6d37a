import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  FormScreen,
  showSuccessToast,
  StackHeader,
  TextField,
  useDiscardGuard,
} from '@/components/ui';
import { BodyField } from '@/features/messages/body/body-field';
import { EditorFallbackScreen } from '@/features/messages/editor/editor-fallback-screen';
import { DeleteRecordButton } from '@/features/sync/delete-record-button';
import { SyncStatus } from '@/features/sync/sync-status';
import type { Local } from '@/features/sync/types';
import type { Template } from '@/lib/api/types';
import { getChangedFields, useDraftForm } from '@/lib/use-draft-form';
import { useFirstDefined } from '@/lib/use-first-defined';
import { useScrollToError } from '@/lib/use-scroll-to-error';

import { useCreateTemplate, useTemplate, useUpdateTemplate } from './api';
import { TemplatePreview } from './components/template-preview';
import { SAMPLE_MESSAGE } from './sample-message';
import { templateSchema } from './template-schema';

export function NewTemplateScreen() {
  return <TemplateForm />;
}

export function EditTemplateScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTemplate(id);
  const initialTemplate = useFirstDefined(query.data);

  if (!initialTemplate) {
    return <EditorFallbackScreen title="Edit template" query={query} />;
  }
  return <TemplateForm template={query.data} />;
}

/** Without `template`, which may have been deleted during the edit, saving creates one. */
function TemplateForm({ template }: { template?: Local<Template> }) {
  const createMutation = useCreateTemplate();
  const updateMutation = useUpdateTemplate();
  const [initialValues] = useState({ title: template?.title ?? '', body: template?.body ?? '' });
  const { values, errors, failure, isDirty, isSaving, updateValues, submitForm } = useDraftForm({
    initialValues,
    schema: templateSchema,
    onSave: async (input) => {
      if (template) {
        // An omitted field keeps another device's edit. A queued value must be replaced.
        const changes = template.pendingChange ? input : getChangedFields(input, initialValues);
        await updateMutation.mutateAsync({ id: template.id, ...changes });
      } else {
        await createMutation.mutateAsync(input);
      }
      showSuccessToast('Template saved');
      closeForm();
    },
  });
  const { discardSheet, closeForm } = useDiscardGuard(isDirty);
  const titleRef = useRef<View>(null);
  const bodyRef = useRef<View>(null);
  const { scrollRef, contentRef } = useScrollToError(failure, [
    { ref: titleRef, error: errors.title },
    { ref: bodyRef, error: errors.body },
  ]);

  return (
    <FormScreen
      scrollRef={scrollRef}
      header={
        <StackHeader
          isModal
          title={template ? 'Edit template' : 'New template'}
          action={
            template && (
              <DeleteRecordButton
                resource="template"
                id={template.id}
                name={template.title}
                description="Messages already scheduled with it won’t change. This can’t be undone."
                onDeleted={closeForm}
              />
            )
          }
        />
      }
      footer={<Button label="Save template" isLoading={isSaving} onPress={submitForm} />}
    >
      <View ref={contentRef} collapsable={false} className="gap-5 pt-2">
        <SyncStatus change={template?.pendingChange} variant="form" />
        <View ref={titleRef} collapsable={false}>
          <TextField
            label="Title"
            placeholder="Only you see this"
            autoFocus={!template}
            returnKeyType="done"
            value={values.title}
            error={errors.title}
            onChangeText={(title) => updateValues({ title })}
          />
        </View>
        <View ref={bodyRef} collapsable={false}>
          <BodyField
            label="Message"
            value={values.body}
            renderContext={SAMPLE_MESSAGE}
            error={errors.body}
            onChange={(body) => updateValues({ body })}
          />
        </View>
        <TemplatePreview body={values.body} />
      </View>
      {discardSheet}
    </FormScreen>
  );
}
