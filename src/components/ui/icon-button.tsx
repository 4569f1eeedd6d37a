import { View } from 'react-native';
import { twJoin, twMerge } from 'tailwind-variants';

import { Icon, type IconName } from './icon';
import type { TextColor } from './theme';
import { Touchable, type TouchableProps } from './touchable';

export type IconButtonProps = Partial<TouchableProps> & {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: TextColor;
  size?: number;
  /** Draws a 36-point circle inside the 44-point touch target. */
  isFilled?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  color,
  isFilled = false,
  size = isFilled ? 18 : 24,
  isDisabled = false,
  className,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      className={twMerge('size-11 p-1', isDisabled && 'opacity-30', className)}
      {...props}
    >
      <View
        className={twJoin(
          'flex-1 items-center justify-center rounded-full',
          isFilled && (color === 'accent' ? 'bg-accent-soft' : 'bg-elevated'),
        )}
      >
        <Icon name={icon} size={size} color={color} />
      </View>
    </Touchable>
  );
}
