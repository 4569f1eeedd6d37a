import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type OptionRowProps = {
  title: string;
  subtitle?: string;
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
};

/** One choice of a single-select list. */
export function OptionRow({ title, subtitle, detail, isSelected, onPress }: OptionRowProps) {
  return (
    <Touchable
      role="radio"
      aria-label={[title, subtitle, detail].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3 py-2"
    >
      <View className="flex-1">
        <Text variant="rowLabel" color={isSelected ? 'accent' : 'foreground'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {isSelected && <Icon name="checkmark" color="accent" />}
      {detail ? <Text color="muted">{detail}</Text> : null}
    </Touchable>
  );
}
