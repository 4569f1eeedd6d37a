import { View } from 'react-native';

import { ProgressBar, Text } from '@/components/ui';
import type { OccurrenceSummary } from '@/lib/api/types';

import { countDeliveries, formatProgress } from '../message-text';

export function SendingProgress({ occurrence }: { occurrence: OccurrenceSummary }) {
  const deliveryCount = countDeliveries(occurrence);

  return (
    <View className="grow flex-row items-center gap-2">
      <ProgressBar
        label="Sending progress"
        value={deliveryCount - occurrence.queuedCount}
        max={deliveryCount}
        className="flex-1"
      />
      <Text variant="caption" color="muted">
        {formatProgress(occurrence)}
      </Text>
    </View>
  );
}
