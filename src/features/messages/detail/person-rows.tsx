import { View } from 'react-native';

import { Badge, type BadgeProps, Text } from '@/components/ui';
import type { Person } from '@/features/contacts/person';
import { useDateFormatter, useProfile } from '@/features/profile/use-profile';
import type { Delivery, Recipient } from '@/lib/api/types';
import { formatPhoneNumber } from '@/lib/phone-numbers';

import { RecipientAvatar } from '../components/recipient-avatar';
import { formatRecipientName } from '../message-text';
import { getDeliveryStatus, isFailure } from './delivery-status';

export function RecipientRow({ recipient }: { recipient: Recipient }) {
  return <PersonRow person={recipient} isNumberShown />;
}

/** A failure shows the number too, since a wrong number is its most likely cause. */
export function DeliveryRow({ delivery }: { delivery: Delivery }) {
  const status = getDeliveryStatus(delivery, useDateFormatter());

  return <PersonRow person={delivery} isNumberShown={isFailure(delivery)} {...status} />;
}

type PersonRowProps = {
  person: Person;
  isNumberShown: boolean;
  badge?: BadgeProps;
  caption?: string;
};

function PersonRow({ person, isNumberShown, badge, caption }: PersonRowProps) {
  const profile = useProfile();
  const name = formatRecipientName(person, profile);
  const number = isNumberShown ? formatPhoneNumber(person.phoneE164, profile.region) : undefined;
  const captions = [caption, number].filter((text) => text !== undefined && text !== name);

  return (
    <View
      accessible
      role="listitem"
      aria-label={[name, badge?.label, ...captions].filter(Boolean).join(', ')}
      className="flex-row items-center gap-3 py-2.5"
    >
      <RecipientAvatar recipient={person} />
      {/* The badge wraps under the text on a narrow screen and with large text. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="shrink grow basis-[132px]">
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          {captions.map((text, index) => (
            <Text key={index} variant="caption" color="muted">
              {text}
            </Text>
          ))}
        </View>
        {badge && <Badge {...badge} />}
      </View>
    </View>
  );
}
