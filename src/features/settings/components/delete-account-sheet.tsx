import { ConfirmSheet, FieldErrorText, type SheetControlProps, Text } from '@/components/ui';
import { useDeleteAccount } from '@/features/auth/api';
import { useErrorMessage } from '@/features/sync/hooks';

export function DeleteAccountSheet({ isOpen, onClose }: SheetControlProps) {
  const deleteAccount = useDeleteAccount();
  const errorMessage = useErrorMessage(deleteAccount.error);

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
      {errorMessage !== undefined && <FieldErrorText error={errorMessage} />}
    </ConfirmSheet>
  );
}
