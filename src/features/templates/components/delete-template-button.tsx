import { useState } from 'react';

import { ConfirmSheet, IconButton, showErrorToast, showSuccessToast } from '@/components/ui';
import { getErrorMessage } from '@/lib/api/errors';
import type { Template } from '@/lib/api/types';

import { useDeleteTemplate } from '../api';

type DeleteTemplateButtonProps = { template: Template; onDeleted: () => void };

export function DeleteTemplateButton({ template, onDeleted }: DeleteTemplateButtonProps) {
  const deleteMutation = useDeleteTemplate();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteTemplate() {
    deleteMutation.mutate(template.id, {
      onSuccess: () => {
        showSuccessToast('Template deleted');
        onDeleted();
      },
      onError: (error) => showErrorToast(getErrorMessage(error)),
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label="Delete template"
        color="danger"
        size={22}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={`Delete “${template.title}”?`}
        description="Messages already scheduled with it won’t change. This can’t be undone."
        confirmLabel="Delete"
        dismissLabel="Keep template"
        isLoading={deleteMutation.isPending}
        onConfirm={deleteTemplate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
