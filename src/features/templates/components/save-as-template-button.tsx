import { useState } from 'react';

import { Button, Field, Sheet, showSuccessToast, Text, TextField } from '@/components/ui';
import { FieldToolbarButton } from '@/features/messages/components/field-toolbar';
import { useDraftForm } from '@/lib/use-draft-form';

import { useCreateTemplate } from '../api';
import { templateSchema } from '../template-schema';
import { suggestTemplateTitle } from '../template-title';

export function SaveAsTemplateButton({ body }: { body: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <FieldToolbarButton
        label="Save as template"
        icon="bookmark-outline"
        isDisabled={body.trim() === ''}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Save as template" onClose={closeSheet}>
        <TitleForm body={body} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}

function TitleForm({ body, onSaved }: { body: string; onSaved: () => void }) {
  const createMutation = useCreateTemplate();
  const { values, errors, isSaving, updateValues, submitForm } = useDraftForm({
    initialValues: { title: suggestTemplateTitle(body), body },
    schema: templateSchema,
    onSave: async (input) => {
      await createMutation.mutateAsync(input);
      showSuccessToast('Template saved');
      onSaved();
    },
  });

  return (
    <>
      <TextField
        selectTextOnFocus
        label="Title"
        returnKeyType="done"
        value={values.title}
        error={errors.title}
        onChangeText={(title) => updateValues({ title })}
        onSubmitEditing={submitForm}
      />
      <Field label="Message" error={errors.body}>
        <Text numberOfLines={4} className="px-0.5">
          {body.trim()}
        </Text>
      </Field>
      <Button label="Save template" className="mt-2" isLoading={isSaving} onPress={submitForm} />
    </>
  );
}
