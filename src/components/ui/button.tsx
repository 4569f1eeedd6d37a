import { tv } from 'tailwind-variants';

import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { Touchable } from './touchable';

const getButtonClasses = tv({
  base: 'flex-row items-center justify-center',
  variants: {
    variant: {
      primary: 'bg-primary',
      secondary: 'bg-elevated',
      accent: 'bg-accent-soft',
      destructive: 'bg-danger-soft',
    },
    size: {
      large: 'min-h-[54px] gap-2 rounded-2xl px-4 py-2',
      pill: 'min-h-11 gap-1.5 rounded-full px-4 py-1',
    },
    isDisabled: { true: 'opacity-40' },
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
      className={getButtonClasses({ variant, size, isDisabled, className })}
      {...props}
    >
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && <Icon name={icon} size={isLarge ? 20 : 16} color={color} />}
      <Text variant={isLarge ? 'rowTitle' : 'label'} color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
