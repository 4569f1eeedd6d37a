import Ionicons from '@expo/vector-icons/Ionicons';

import { type ThemeColor, useThemeColor } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ThemeColor };

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useThemeColor(color)} />;
}
