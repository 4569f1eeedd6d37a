import { View } from 'react-native';

import { Icon, SmsBubble, Text } from '@/components/ui';

export function SampleConversation() {
  return (
    <View aria-hidden className="gap-1.5">
      <SmsBubble variant="outgoing" text={'Stocktake starts at 2.\nBring your scanner.'} />
      <View className="flex-row items-center justify-end gap-1.5 pb-3.5">
        <Icon name="checkmark-done" size={16} color="success" />
        <Text variant="caption" color="muted">
          Delivered to 12 people
        </Text>
      </View>
      <SmsBubble variant="scheduled" text={'Hi Daniel, the supplier report\nis due on Friday.'} />
      <View className="flex-row items-center justify-end gap-1.5">
        <Icon name="time-outline" size={16} color="accent" />
        <Text variant="caption" color="accent" className="font-semibold">
          Wednesday, 9:00 AM
        </Text>
      </View>
    </View>
  );
}
