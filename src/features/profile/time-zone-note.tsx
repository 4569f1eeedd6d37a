import { View } from 'react-native';
import { twMerge } from 'tailwind-variants';

import { Icon, Text } from '@/components/ui';
import { getDeviceTimeZone } from '@/lib/locale';

import { formatTimeZoneName, formatUtcOffset } from './time-zones';
import { useDateFormatter } from './use-profile';

/** Names the profile's time zone while its clock differs from the device's. */
export function TimeZoneNote({ className }: { className?: string }) {
  const { timeZone, currentTime } = useDateFormatter();
  const utcOffset = formatUtcOffset(timeZone, currentTime);

  if (utcOffset === formatUtcOffset(getDeviceTimeZone(), currentTime)) {
    return null;
  }
  return (
    <View className={twMerge('flex-row items-center gap-1.5 px-0.5', className)}>
      <Icon name="globe-outline" size={14} color="muted" />
      <Text variant="caption" color="muted" className="shrink">
        Shown in {formatTimeZoneName(timeZone)} time ({utcOffset})
      </Text>
    </View>
  );
}
