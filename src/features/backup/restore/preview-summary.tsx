import { View } from 'react-native';
import { twJoin } from 'tailwind-variants';

import { Banner, Card, Text } from '@/components/ui';
import { TimeZoneNote } from '@/features/profile/time-zone-note';
import { formatCount } from '@/lib/text';

import type { RestorePreview } from '../types';
import { isCancellation } from './change-text';

/** From this count up, a number in the title size overflows a third of a narrow screen. */
const MIN_LARGE_COUNT = 1000;

export function PreviewSummary({ preview }: { preview: RestorePreview }) {
  const { unchangedCount, changes } = preview;
  const cancelledCount = changes.filter(isCancellation).length;

  return (
    <View className="gap-3 pt-1">
      <CountCards preview={preview} />
      <Text variant="caption" color="muted">
        {formatCount(unchangedCount, 'row is', 'rows are')} unchanged. Nothing will be deleted.
      </Text>
      <TimeZoneNote />
      {cancelledCount > 0 && (
        <Banner
          tone="warning"
          icon="warning-outline"
          title={`${formatCount(cancelledCount, 'message')} will be Cancelled`}
          description="A cancelled message is never sent. See why under Changes."
        />
      )}
    </View>
  );
}

function CountCards({ preview }: { preview: RestorePreview }) {
  const cards = [
    { count: preview.addCount, label: 'to add', color: 'success' },
    { count: preview.updateCount, label: 'to update', color: 'info' },
    { count: preview.rejections.length, label: 'rejected', color: 'danger' },
  ] as const;
  const hasLargeCount = cards.some(({ count }) => count >= MIN_LARGE_COUNT);

  return (
    <View className="flex-row flex-wrap gap-2">
      {cards.map(({ count, label, color }) => (
        <Card
          key={label}
          accessible
          role="summary"
          aria-label={`${count} ${label}`}
          className={twJoin('grow py-3 pr-2', !hasLargeCount && 'min-w-[30%]')}
        >
          <Text variant={hasLargeCount ? 'heading' : 'title'} color={count > 0 ? color : 'muted'}>
            {count.toLocaleString('en-US')}
          </Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}
