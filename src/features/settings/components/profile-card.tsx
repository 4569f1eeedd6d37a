import { router } from 'expo-router';
import { View } from 'react-native';

import { Avatar, Card, Icon, Text, Touchable } from '@/components/ui';
import { formatTimeZoneName } from '@/features/profile/time-zones';
import { useProfile } from '@/features/profile/use-profile';
import { formatPhoneNumber } from '@/lib/phone-numbers';

export function ProfileCard() {
  const { displayName, phoneE164, region, timeZone } = useProfile();
  // No-break spaces keep the name in one piece where the line wraps.
  const timeZoneName = formatTimeZoneName(timeZone).replaceAll(' ', '\u00A0');
  const details = `${formatPhoneNumber(phoneE164, region)} · ${timeZoneName}`;

  return (
    <Card>
      <Touchable
        aria-label={`Profile, ${displayName}, ${details}`}
        onPress={() => router.navigate('/profile')}
        className="flex-row items-center gap-3 py-3"
      >
        <Avatar name={displayName} tone="accent" size={44} />
        <View className="flex-1">
          <Text variant="rowTitle" numberOfLines={1}>
            {displayName}
          </Text>
          <Text variant="caption" color="muted">
            {details}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Touchable>
    </Card>
  );
}
