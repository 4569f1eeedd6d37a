import { twMerge } from 'tailwind-variants';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import type { TextColor } from './theme';
import { Touchable } from './touchable';

type TextButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: TextColor;
  isDisabled?: boolean;
  className?: string;
  'aria-label'?: string;
};

export function TextButton({
  label,
  icon,
  color = 'accent',
  isDisabled = false,
  className,
  ...props
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      className={twMerge(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-1',
        isDisabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="caption" color={color} className="shrink font-semibold">
        {label}
      </Text>
    </Touchable>
  );
}
