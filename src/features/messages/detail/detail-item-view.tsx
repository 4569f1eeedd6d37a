import { View } from 'react-native';

import { CardSegment, Icon, SectionHeader, Text, TextButton, Touchable } from '@/components/ui';
import { useDateFormatter } from '@/features/profile/use-profile';
import type { Occurrence } from '@/lib/api/types';
import { formatPersonCount } from '@/lib/text';

import { formatDeliveryCounts } from './delivery-status';
import type { ResendControl } from './detail-footer';
import type { CardRow, DetailItem, SectionMode } from './detail-items';
import { DeliveryRow, RecipientRow } from './person-rows';

type ItemProps<Item> = {
  item: Item;
  resendControl: ResendControl | undefined;
  onModeChange: (mode: SectionMode) => void;
};

export function DetailItemView({ item, ...props }: ItemProps<DetailItem>) {
  if (item.type === 'recipientsHeader') {
    return <SectionHeader title="Recipients" detail={formatPersonCount(item.recipientCount)} />;
  }
  if (item.type === 'occurrenceHeader') {
    return <OccurrenceHeader occurrence={item.occurrence} />;
  }
  return (
    <View className={item.type === 'occurrenceToggle' ? 'pt-3' : undefined}>
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <CardRowContent item={item} {...props} />
      </CardSegment>
    </View>
  );
}

function OccurrenceHeader({ occurrence }: { occurrence: Occurrence }) {
  const formatter = useDateFormatter();

  return (
    <SectionHeader
      title={formatter.formatDay(occurrence.occurrenceAt)}
      detail={formatDeliveryCounts(occurrence)}
    />
  );
}

function CardRowContent({ item, resendControl, onModeChange }: ItemProps<CardRow>) {
  switch (item.type) {
    case 'recipient':
      return <RecipientRow recipient={item.recipient} />;
    case 'unloadedRecipients':
      return (
        <Text variant="caption" color="muted" className="my-3">
          And {item.recipientCount} more
        </Text>
      );
    case 'delivery':
      return <DeliveryRow delivery={item.delivery} />;
    case 'formerText':
      return (
        <Text variant="caption" color="muted" numberOfLines={6} className="my-3">
          Text at the time: <Text variant="caption">{item.text}</Text>
        </Text>
      );
    case 'occurrenceToggle':
      return (
        <OccurrenceToggle
          occurrence={item.occurrence}
          isExpanded={item.isExpanded}
          onPress={() => onModeChange(item.isExpanded ? 'collapsed' : 'preview')}
        />
      );
    case 'controls': {
      const { nextMode } = item;
      return (
        <View className="flex-row flex-wrap gap-x-3">
          {nextMode && (
            <TextButton
              label={nextMode === 'full' ? `Show all ${item.totalCount}` : 'Show fewer'}
              onPress={() => onModeChange(nextMode)}
            />
          )}
          {item.hasResend && resendControl && (
            <TextButton
              label={resendControl.label}
              icon="refresh"
              isDisabled={resendControl.isLoading}
              onPress={resendControl.onPress}
              className="ml-auto"
            />
          )}
        </View>
      );
    }
  }
}

type OccurrenceToggleProps = { occurrence: Occurrence; isExpanded: boolean; onPress: () => void };

function OccurrenceToggle({ occurrence, isExpanded, onPress }: OccurrenceToggleProps) {
  const day = useDateFormatter().formatDay(occurrence.occurrenceAt);
  const counts = formatDeliveryCounts(occurrence);

  return (
    <Touchable
      aria-label={`${day}, ${counts}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      className="min-h-[50px] flex-row items-center gap-2 py-2"
    >
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="rowLabel">{day}</Text>
        <Text variant="caption" color="muted" className="shrink">
          {counts}
        </Text>
      </View>
      {occurrence.failedCount > 0 && <Icon name="alert-circle" size={18} color="danger" />}
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
    </Touchable>
  );
}
