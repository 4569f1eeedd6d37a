import { useState } from 'react';

import { ConfirmSheet, IconButton, showErrorToast, showSuccessToast } from '@/components/ui';
import { getErrorMessage } from '@/lib/api/errors';
import type { Group } from '@/lib/api/types';

import { useDeleteGroup } from '../api';

export function DeleteGroupButton({ group, onDeleted }: { group: Group; onDeleted: () => void }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteGroup = useDeleteGroup();

  // This button unmounts with the group, after which the callbacks of `mutate` would not run.
  async function confirmDelete() {
    try {
      await deleteGroup.mutateAsync(group.id);
      showSuccessToast('Group deleted');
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
        label="Delete group"
        size={22}
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        isLoading={deleteGroup.isPending}
        title={`Delete “${group.name}”?`}
        description="Messages that are already scheduled keep their recipients and will still go out. Your contacts aren’t changed."
        confirmLabel="Delete"
        dismissLabel="Keep group"
        onConfirm={() => void confirmDelete()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
