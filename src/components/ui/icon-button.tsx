import { twMerge } from 'tailwind-variants';

import { Icon, type IconName } from './icon';
import type { TextColor } from './theme';
import { Touchable } from './touchable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  /** The value that the button changes, which a screen reader speaks after each press. */
  valueText?: string;
  onPress: () => void;
  color?: TextColor;
  size?: number;
  isDisabled?: boolean;
  className?: string;
};

export function IconButton({
  icon,
  label,
  valueText,
  onPress,
  color,
  size = 24,
  isDisabled = false,
  className,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      accessibilityValue={{ text: valueText }}
      disabled={isDisabled}
      onPress={onPress}
      className={twMerge(
        'size-11 items-center justify-center rounded-full',
        isDisabled && 'opacity-30',
        className,
      )}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}
