import { View } from 'react-native';
import { twJoin } from 'tailwind-variants';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { type Tone, TONE_BACKGROUND_CLASSES } from './theme';

export type BadgeProps = { label: string; tone: Tone; icon?: IconName };

export function Badge({ label, tone, icon }: BadgeProps) {
  return (
    <View
      className={twJoin(
        'flex-row items-center gap-1 rounded-full px-2 py-[3px]',
        TONE_BACKGROUND_CLASSES[tone],
      )}
    >
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text color={tone} className="font-semibold text-xs">
        {label}
      </Text>
    </View>
  );
}
