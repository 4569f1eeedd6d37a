import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useGroups } from '@/features/groups/api';
import { TimeZoneNote } from '@/features/profile/time-zone-note';
import { type Profile, useProfile } from '@/features/profile/use-profile';
import type { CachedMessage, Local } from '@/features/sync/types';
import type { Group, Occurrence } from '@/lib/api/types';
import { formatPersonName } from '@/lib/phone-numbers';
import { formatPersonCount } from '@/lib/text';

import { ReceivedText } from './received-text';
import { ScheduleCard } from './schedule-card';
import { StateBadge } from '../components/state-badge';

type MessageOverviewProps = {
  message: Local<CachedMessage>;
  latestOccurrence: Occurrence | undefined;
  onSkip: (() => void) | undefined;
};

export function MessageOverview({ message, latestOccurrence, onSkip }: MessageOverviewProps) {
  const profile = useProfile();
  const { data: groups = [] } = useGroups();

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <Text role="heading" variant="heading" className="max-w-full shrink">
          {message.taskTitle ?? formatRecipientsTitle(message, groups, profile)}
        </Text>
        {!message.pendingChange && <StateBadge state={message.state} />}
      </View>
      <ReceivedText message={message} latestOccurrence={latestOccurrence} />
      <ScheduleCard message={message} onSkip={onSkip} />
      <TimeZoneNote />
    </>
  );
}

function formatRecipientsTitle(
  { firstRecipient, recipientCount, recipients }: CachedMessage,
  groups: Group[],
  profile: Profile,
): string {
  if (recipientCount > 1) {
    const group = groups.find(({ id }) =>
      recipients?.every(({ sourceGroupId }) => sourceGroupId === id),
    );
    return `To ${group?.name ?? formatPersonCount(recipientCount)}`;
  }
  return firstRecipient.phoneE164 === profile.phoneE164
    ? 'To myself'
    : `To ${formatPersonName(firstRecipient, profile.region)}`;
}
