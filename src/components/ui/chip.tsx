import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const getChipClasses = tv({
  base: 'min-h-9 flex-row items-center gap-1.5 rounded-full px-3.5',
  variants: {
    variant: {
      filled: 'bg-elevated',
      outlined: 'border border-border',
      accent: 'bg-accent-soft',
      selected: 'bg-primary',
    },
  },
});

const CONTENT_COLORS = {
  filled: 'foreground',
  outlined: 'foreground',
  accent: 'accent',
  selected: 'on-primary',
} as const;

type ChipProps = Partial<TouchableProps> & {
  label: string;
  /** Stays visible when `label` is truncated. */
  suffix?: string;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
};

/** Drawn 36 points high inside a 44-point touch target, so wrapped rows need no vertical gap. */
export function Chip({
  label,
  suffix,
  variant = 'filled',
  icon,
  trailingIcon,
  ...props
}: ChipProps) {
  const color = CONTENT_COLORS[variant];

  return (
    <Touchable aria-label={label} className="max-w-full py-1" {...props}>
      <View className={getChipClasses({ variant })}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {suffix ? (
          <Text variant="label" color={color}>
            {suffix}
          </Text>
        ) : null}
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}
