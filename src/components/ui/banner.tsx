import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-variants';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { type Tone, TONE_BACKGROUND_CLASSES } from './theme';
import { Touchable } from './touchable';

type BannerProps = {
  tone: Tone;
  icon: IconName;
  title: string;
  description?: string;
  onPress?: () => void;
  /** TextButtons, shown under the description. */
  actions?: ReactNode;
  className?: string;
};

export function Banner({
  tone,
  icon,
  title,
  description,
  onPress,
  actions,
  className,
}: BannerProps) {
  const bannerClasses = twMerge(
    'flex-row items-center gap-3 rounded-xl px-3.5 py-2.5',
    TONE_BACKGROUND_CLASSES[tone],
    className,
  );
  const content = (
    <>
      <Icon name={icon} size={22} color={tone} />
      <View className="flex-1">
        <Text color={tone} className="font-semibold">
          {title}
        </Text>
        {description ? <Text variant="caption">{description}</Text> : null}
        {actions ? <View className="-mb-2 flex-row flex-wrap gap-x-5">{actions}</View> : null}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View role="alert" aria-live="polite" className={bannerClasses}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={[title, description].filter(Boolean).join(', ')}
      onPress={onPress}
      className={bannerClasses}
    >
      {content}
      <Icon name="chevron-forward" size={18} color={tone} />
    </Touchable>
  );
}
