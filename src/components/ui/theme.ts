import { useCSSVariable } from 'uniwind';

/** Tailwind finds classes by scanning the source, so each class name is written in full. */
export const TONE_BACKGROUND_CLASSES = {
  muted: 'bg-muted-soft',
  accent: 'bg-accent-soft',
  secondary: 'bg-secondary-soft',
  success: 'bg-success-soft',
  info: 'bg-info-soft',
  warning: 'bg-warning-soft',
  danger: 'bg-danger-soft',
  tertiary: 'bg-tertiary-soft',
};

export const TEXT_COLOR_CLASSES = {
  foreground: 'text-foreground',
  'on-primary': 'text-on-primary',
  muted: 'text-muted',
  accent: 'text-accent',
  secondary: 'text-secondary',
  success: 'text-success',
  info: 'text-info',
  warning: 'text-warning',
  danger: 'text-danger',
  tertiary: 'text-tertiary',
};

export const SCREEN_PADDING = 20;

/** A text color paired with a soft background. */
export type Tone = keyof typeof TONE_BACKGROUND_CLASSES;
export type TextColor = keyof typeof TEXT_COLOR_CLASSES;
export type ThemeColor =
  TextColor | `${Tone}-soft` | 'background' | 'card' | 'elevated' | 'border' | 'primary';

/** Reads a token of global.css, for props that take a color instead of a class name. */
export function useThemeColor(color: ThemeColor): string {
  return String(useCSSVariable(`--color-${color}`));
}
