import { useState } from 'react';

import { ConfirmSheet, IconButton, showErrorToast, showSuccessToast } from '@/components/ui';
import { getErrorMessage } from '@/lib/api/errors';

import { useRemoveRecord } from './write-hooks';

const SUCCESS_MESSAGES = { group: 'Group deleted', template: 'Template deleted' };

type DeleteRecordButtonProps = {
  resource: keyof typeof SUCCESS_MESSAGES;
  id: string;
  name: string;
  /** States the effect of the deletion in the confirmation sheet. */
  description: string;
  onDeleted: () => void;
};

export function DeleteRecordButton({
  resource,
  id,
  name,
  description,
  onDeleted,
}: DeleteRecordButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteMutation = useRemoveRecord(resource, 'delete');

  // This button can unmount with the record, after which the callbacks of `mutate` would not run.
  async function deleteRecord() {
    try {
      await deleteMutation.mutateAsync(id);
      showSuccessToast(SUCCESS_MESSAGES[resource]);
      onDeleted();
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
    setIsConfirming(false);
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={`Delete ${resource}`}
        size={22}
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        isLoading={deleteMutation.isPending}
        title={`Delete “${name}”?`}
        description={description}
        confirmLabel="Delete"
        dismissLabel={`Keep ${resource}`}
        onConfirm={() => void deleteRecord()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
