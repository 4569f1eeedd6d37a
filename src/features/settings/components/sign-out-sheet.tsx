import { Banner, ConfirmSheet, FieldErrorText, type SheetControlProps } from '@/components/ui';
import { useSignOut } from '@/features/auth/api';
import { usePendingChangeCount } from '@/features/sync/hooks';
import { getErrorMessage } from '@/lib/api/errors';
import { formatCount } from '@/lib/text';

export function SignOutSheet(props: SheetControlProps) {
  const signOut = useSignOut();
  const pendingChangeCount = usePendingChangeCount();
  const hasPendingChanges = pendingChangeCount > 0;

  return (
    <ConfirmSheet
      {...props}
      isDestructive
      title="Sign out?"
      description="Your scheduled messages will still go out. Sign in again to see or change them."
      confirmLabel={hasPendingChanges ? 'Discard changes and sign out' : 'Sign out'}
      dismissLabel="Stay signed in"
      isLoading={signOut.isPending}
      onConfirm={() => signOut.mutate()}
    >
      {hasPendingChanges && (
        <Banner
          tone="warning"
          icon="sync-outline"
          title={`${formatCount(pendingChangeCount, 'change hasn’t', 'changes haven’t')} synced`}
          description="Anything you added, edited or cancelled that hasn’t synced will be lost."
        />
      )}
      {signOut.error && <FieldErrorText error={getErrorMessage(signOut.error)} />}
    </ConfirmSheet>
  );
}
