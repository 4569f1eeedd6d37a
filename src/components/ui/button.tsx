import { View } from 'react-native';
import { tv, twMerge } from 'tailwind-variants';

import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { Touchable } from './touchable';

const getButtonClasses = tv({
  base: 'grow flex-row items-center justify-center',
  variants: {
    variant: {
      primary: 'bg-primary',
      secondary: 'bg-elevated',
      accent: 'bg-accent-soft',
      destructive: 'bg-elevated',
    },
    size: {
      large: 'min-h-[54px] gap-2 rounded-2xl px-5 py-2',
      pill: 'min-h-9 gap-1.5 rounded-full px-3.5 py-1',
    },
  },
});

const CONTENT_COLORS = {
  primary: 'on-primary',
  secondary: 'foreground',
  accent: 'accent',
  destructive: 'danger',
} as const;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  /** A pill is drawn 36 points high inside a 44-point touch target. */
  size?: 'large' | 'pill';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
  'aria-label'?: string;
};

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  className,
  ...props
}: ButtonProps) {
  const color = CONTENT_COLORS[variant];
  const isLarge = size === 'large';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      className={twMerge(!isLarge && 'py-1', isDisabled && 'opacity-40', className)}
      {...props}
    >
      <View className={getButtonClasses({ variant, size })}>
        {isLoading && <Spinner color={color} />}
        {icon && !isLoading && <Icon name={icon} size={isLarge ? 20 : 16} color={color} />}
        <Text variant={isLarge ? 'rowTitle' : 'label'} color={color} className="shrink text-center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
