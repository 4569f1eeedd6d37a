import { Banner } from '@/components/ui';
import { useDateFormatter, useProfile } from '@/features/profile/use-profile';
import type { MessageFailure } from '@/lib/api/types';

import { formatFailureRecipient, formatFailureTitle } from '../message-text';

/** Keeps a failure in view when a long text or later occurrences push its row off the screen. */
export function FailureNotice({
  failure,
  onPress,
}: {
  failure: MessageFailure;
  onPress: () => void;
}) {
  const profile = useProfile();
  const day = useDateFormatter().formatDay(failure.occurrenceAt);

  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={formatFailureTitle(failure)}
      description={
        failure.deliveryCount === 1
          ? `${day}, ${formatFailureRecipient(failure, profile)}`
          : `Most recent: ${day}`
      }
      onPress={onPress}
    />
  );
}
