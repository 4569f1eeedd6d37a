import { ConfirmSheet, FieldErrorText, type SheetControlProps, Text } from '@/components/ui';
import { useDeleteAccount } from '@/features/auth/api';
import { getErrorMessage } from '@/lib/api/errors';

export function DeleteAccountSheet({ isOpen, onClose }: SheetControlProps) {
  const deleteAccount = useDeleteAccount();

  function closeSheet() {
    deleteAccount.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={closeSheet}
      isDestructive
      title="Delete your account?"
      description="Nothing more will be sent. Your messages, groups and templates will be deleted for good."
      confirmLabel="Delete my account"
      dismissLabel="Keep my account"
      isLoading={deleteAccount.isPending}
      onConfirm={() => deleteAccount.mutate()}
    >
      <Text color="muted">
        A backup spreadsheet stays in your Drive, and Sendcue loses access to it.
      </Text>
      {deleteAccount.error && <FieldErrorText error={getErrorMessage(deleteAccount.error)} />}
    </ConfirmSheet>
  );
}
