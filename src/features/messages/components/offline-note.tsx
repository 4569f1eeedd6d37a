import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { useIsOnline } from '@/features/sync/hooks';

/** Warns, above a button that schedules, that the server won't get the message yet. */
export function OfflineNote() {
  if (useIsOnline()) {
    return null;
  }
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon name="cloud-offline-outline" size={15} color="warning" />
      <Text variant="caption" color="warning" className="shrink">
        Offline. Applies once you reconnect.
      </Text>
    </View>
  );
}
