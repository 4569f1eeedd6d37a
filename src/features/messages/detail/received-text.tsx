import { useState } from 'react';
import { View } from 'react-native';

import { SmsBubble, Text, TextButton } from '@/components/ui';
import { useProfile } from '@/features/profile/use-profile';
import type { CachedMessage } from '@/features/sync/types';
import type { Occurrence } from '@/lib/api/types';
import { renderSmsText } from '@rules/sms-text';

const COLLAPSED_LINE_COUNT = 7;
/** A text with more characters than this overflows COLLAPSED_LINE_COUNT lines on any phone. */
const MAX_UNCOLLAPSED_LENGTH = 400;

type ReceivedTextProps = { message: CachedMessage; latestOccurrence: Occurrence | undefined };

/** Shows the SMS of the first recipient: the next one if there is one, else the one that was sent. */
export function ReceivedText({ message, latestOccurrence }: ReceivedTextProps) {
  const profile = useProfile();
  const [isExpanded, setIsExpanded] = useState(false);

  const storedText = message.nextRunAt === null ? latestOccurrence?.deliveries[0]?.text : undefined;
  const text =
    storedText ?? renderSmsText({ ...message, recipient: message.firstRecipient, sender: profile });
  const isLong =
    text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
  const isPersonalized =
    message.recipientCount > 1 && message.body.toLowerCase().includes('{first name}');

  return (
    <View className="items-end">
      <SmsBubble
        variant={message.latestOccurrence ? 'outgoing' : 'scheduled'}
        text={text}
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      />
      {isPersonalized && (
        <Text color="muted" className="px-1 pt-1.5 text-xs">
          Each person sees their own name
        </Text>
      )}
      {isLong && (
        <TextButton
          label={isExpanded ? 'Show less' : 'Show whole text'}
          onPress={() => setIsExpanded(!isExpanded)}
          className="-mb-2 px-1"
        />
      )}
    </View>
  );
}
