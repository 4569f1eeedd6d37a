import { Banner } from '@/components/ui';
import { useErrorMessage } from '@/features/sync/hooks';
import { formatCount } from '@/lib/text';

import { useExpiredSession } from '../session';

export function SignInNotice({ error }: { error: Error | null }) {
  const expiredSession = useExpiredSession();
  const errorMessage = useErrorMessage(error);

  if (error) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        title="Couldn’t sign in"
        description={errorMessage}
      />
    );
  }
  if (!expiredSession) {
    return null;
  }
  const { email, pendingChangeCount } = expiredSession;
  return (
    <Banner
      tone="warning"
      icon="log-in-outline"
      title="You’ve been signed out"
      description={
        pendingChangeCount > 0
          ? `Sign in as ${email} to sync ${formatCount(pendingChangeCount, 'change')} saved on this phone.`
          : `Sign in as ${email} to see your messages.`
      }
    />
  );
}
