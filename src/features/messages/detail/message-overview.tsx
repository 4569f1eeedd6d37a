import { View } from 'react-native';

import { Text } from '@/components/ui';
import { TimeZoneNote } from '@/features/profile/time-zone-note';
import { type Profile, useProfile } from '@/features/profile/use-profile';
import type { Local } from '@/features/sync/types';
import type { Message, Occurrence } from '@/lib/api/types';
import { formatPersonName } from '@/lib/phone-numbers';

import { ReceivedText } from './received-text';
import { ScheduleCard } from './schedule-card';
import { StateBadge } from '../components/state-badge';

type MessageOverviewProps = {
  message: Local<Message>;
  latestOccurrence: Occurrence | undefined;
  onSkip: (() => void) | undefined;
};

export function MessageOverview({ message, latestOccurrence, onSkip }: MessageOverviewProps) {
  const profile = useProfile();

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <Text role="heading" variant="heading" className="max-w-full shrink">
          {message.taskTitle ?? formatAddressees(message, profile)}
        </Text>
        {!message.pendingChange && <StateBadge state={message.state} />}
      </View>
      <ReceivedText message={message} latestOccurrence={latestOccurrence} />
      <ScheduleCard message={message} onSkip={onSkip} />
      <TimeZoneNote />
    </>
  );
}

function formatAddressees({ firstRecipient, recipientCount }: Message, profile: Profile): string {
  if (recipientCount > 1) {
    return `To ${recipientCount} people`;
  }
  return firstRecipient.phoneE164 === profile.phoneE164
    ? 'To myself'
    : `To ${formatPersonName(firstRecipient, profile.region)}`;
}
