import type { ComponentProps } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { type IconName, IconTile, ListRow, Stepper, Text, type Tone } from '@/components/ui';

/** Below this width, at the default font scale, the title would wrap beside the stepper. */
const MIN_SINGLE_ROW_WIDTH = 390;

type StepperRowProps = Omit<ComponentProps<typeof Stepper>, 'label'> & {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
};

export function StepperRow({ icon, tone, title, subtitle, ...stepperProps }: StepperRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const stepper = <Stepper label={title.toLowerCase()} {...stepperProps} />;

  if (width / fontScale >= MIN_SINGLE_ROW_WIDTH) {
    return <ListRow icon={icon} tone={tone} title={title} subtitle={subtitle} trailing={stepper} />;
  }
  return (
    <View className="py-2.5">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <Text variant="rowLabel" className="flex-1">
          {title}
        </Text>
      </View>
      <View className="flex-row items-center gap-1">
        <Text variant="caption" color="muted" className="flex-1">
          {subtitle}
        </Text>
        {stepper}
      </View>
    </View>
  );
}
