import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-variants';

import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import type { Tone } from './theme';
import { Touchable } from './touchable';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 py-2';

type ListRowProps = {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  value?: string;
  /** Replaces the chevron of a pressable row. Pass null for none. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
};

/** A row of a Card, with a tinted icon tile. */
export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  value,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="muted" />,
  isDisabled = false,
}: ListRowProps) {
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="rowLabel" className="shrink">
            {title}
          </Text>
          {value ? (
            <Text color="muted" numberOfLines={2} className="shrink">
              {value}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return <View className={ROW_CLASSES}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={[title, value, subtitle].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={onPress}
      className={twJoin(ROW_CLASSES, isDisabled && 'opacity-50')}
    >
      {content}
    </Touchable>
  );
}
