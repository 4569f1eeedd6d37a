import { router } from 'expo-router';

import { Banner } from '@/components/ui';
import { useProfile } from '@/features/profile/use-profile';
import type { FailureList } from '@/lib/api/types';
import { formatCount } from '@/lib/text';

import {
  formatFailureRecipient,
  formatFailureTitle,
  formatPreview,
  truncateText,
} from '../message-text';

/** Opens the message that has unacknowledged failures, or their list when several have. */
export function FailuresBanner({ failures }: { failures: FailureList }) {
  const profile = useProfile();
  const [failure] = failures.items;
  if (!failure) {
    return null;
  }
  const isSingleMessage = failures.messageCount === 1;

  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={formatFailureTitle(failures)}
      description={
        isSingleMessage
          ? `${truncateText(failure.taskTitle ?? formatPreview(failure))}, ${formatFailureRecipient(failure, profile)}`
          : `In ${formatCount(failures.messageCount, 'message')}`
      }
      onPress={() =>
        router.navigate(isSingleMessage ? `/messages/${failure.messageId}` : '/failures')
      }
      className="mt-2"
    />
  );
}
