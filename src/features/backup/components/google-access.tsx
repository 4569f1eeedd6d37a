import { ConfirmSheet, EmptyState, type SheetControlProps, showErrorToast } from '@/components/ui';
import { useReauthenticate } from '@/features/auth/api';
import { getErrorMessage } from '@/lib/api/errors';

const PROMPT_TEXT = {
  title: 'Connect Google Drive',
  description:
    'Sign in again and allow access, so Sendcue can reach its backup spreadsheet. It can’t see your other files.',
};
const BUTTON_LABEL = 'Continue with Google';

/** `onSignedIn` repeats the request that failed with `reauth_required`. */
type GoogleAccessProps = { onSignedIn: () => void };

export function GoogleAccessSheet({
  onSignedIn,
  ...controlProps
}: GoogleAccessProps & SheetControlProps) {
  const { signIn, isPending } = useGoogleSignIn(onSignedIn);

  return (
    <ConfirmSheet
      {...PROMPT_TEXT}
      {...controlProps}
      confirmLabel={BUTTON_LABEL}
      dismissLabel="Not now"
      isLoading={isPending}
      onConfirm={signIn}
    />
  );
}

export function GoogleAccessState({ onSignedIn }: GoogleAccessProps) {
  const { signIn, isPending } = useGoogleSignIn(onSignedIn);

  return (
    <EmptyState
      {...PROMPT_TEXT}
      icon="key-outline"
      action={{ label: BUTTON_LABEL, isLoading: isPending, onPress: signIn }}
    />
  );
}

function useGoogleSignIn(onSignedIn: () => void) {
  const { mutate, isPending } = useReauthenticate();

  function signIn() {
    mutate(undefined, {
      onSuccess: (isSignedIn) => isSignedIn && onSignedIn(),
      onError: (error) => showErrorToast(getErrorMessage(error)),
    });
  }

  return { signIn, isPending };
}
