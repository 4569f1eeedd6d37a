import { ScrollView, View } from 'react-native';

import { Chip, Text } from '@/components/ui';
import { getShortName, hasPhoneNumber } from '@/features/contacts/person';
import { useProfile } from '@/features/profile/use-profile';
import { formatPersonName } from '@/lib/phone-numbers';

import { addRecipients, type RecipientsProps, removeRecipient } from './recipient-list';
import { useRecents } from '../../api';

/** An added person stays in the strip, so that a second tap cannot land on the next person. */
export function RecentStrip({ recipients, onChange }: RecipientsProps) {
  const { region } = useProfile();
  const { data: recents = [] } = useRecents();

  if (recents.length === 0) {
    return null;
  }
  return (
    <View role="group" aria-label="Recent" className="-mx-5 -mb-1 pt-1.5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2 px-5"
      >
        <Text variant="caption" color="muted" className="pl-0.5">
          Recent
        </Text>
        {recents.map((person) => {
          const isAdded = hasPhoneNumber(recipients, person.phoneE164);
          const fullName = formatPersonName(person, region);
          return (
            <Chip
              key={person.phoneE164}
              role="checkbox"
              className="max-w-48 py-1"
              aria-checked={isAdded}
              aria-label={fullName}
              label={getShortName(person, recents) || fullName}
              icon={isAdded ? 'checkmark' : undefined}
              variant={isAdded ? 'accent' : 'outlined'}
              onPress={() =>
                onChange(
                  isAdded
                    ? removeRecipient(recipients, person.phoneE164)
                    : addRecipients(recipients, [person]),
                )
              }
            />
          );
        })}
      </ScrollView>
    </View>
  );
}
