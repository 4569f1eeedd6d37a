import { View } from 'react-native';
import { twJoin } from 'tailwind-variants';

import { Icon, type IconName } from './icon';
import { type Tone, TONE_BACKGROUND_CLASSES } from './theme';

export function IconTile({ icon, tone }: { icon: IconName; tone: Tone }) {
  return (
    <View
      className={twJoin(
        'size-[34px] items-center justify-center rounded-[10px]',
        TONE_BACKGROUND_CLASSES[tone],
      )}
    >
      <Icon name={icon} size={18} color={tone} />
    </View>
  );
}
