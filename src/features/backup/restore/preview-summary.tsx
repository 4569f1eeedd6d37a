import { View } from 'react-native';

import { Banner, Card, Text, type TextColor } from '@/components/ui';
import { TimeZoneNote } from '@/features/profile/time-zone-note';
import { formatCount } from '@/lib/text';

import type { RestorePreview } from '../types';
import { isCancellation } from './change-text';

export function PreviewSummary({ preview }: { preview: RestorePreview }) {
  const { addCount, updateCount, unchangedCount, rejections, changes } = preview;
  const cancelledCount = changes.filter(isCancellation).length;

  return (
    <View className="gap-3 pt-1">
      <View className="flex-row flex-wrap gap-2">
        <CountCard count={addCount} label="to add" color="success" />
        <CountCard count={updateCount} label="to update" color="info" />
        <CountCard count={rejections.length} label="rejected" color="danger" />
      </View>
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

function CountCard({ count, label, color }: { count: number; label: string; color: TextColor }) {
  const countText = count.toLocaleString('en-US');

  return (
    <Card
      accessible
      role="summary"
      aria-label={`${countText} ${label}`}
      className="min-w-[30%] grow py-3 pr-2"
    >
      <Text variant="title" color={count > 0 ? color : 'muted'}>
        {countText}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Card>
  );
}
