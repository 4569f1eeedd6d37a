import { Icon } from './icon';
import { useThemeColor } from './theme';
import { Touchable } from './touchable';

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_INSET = 96;

export function FloatingButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="absolute right-5 bottom-4 size-[58px] items-center justify-center rounded-full bg-primary"
      style={{ boxShadow: `0 8px 20px -6px ${useThemeColor('primary')}` }}
    >
      <Icon name="add" size={28} color="on-primary" />
    </Touchable>
  );
}
