import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

import { TEXT_COLOR_CLASSES } from './theme';

/** WCAG asks for text that scales to 200%. */
export const MAX_FONT_SCALE = 2;
const MAX_TITLE_FONT_SCALE = 1.3;

const getTextClasses = tv({
  variants: {
    variant: {
      display: 'font-bold text-3xl tracking-[-1px]',
      title: 'font-bold text-2xl tracking-[-0.7px]',
      heading: 'font-bold text-xl tracking-[-0.3px]',
      rowTitle: 'font-semibold text-lg',
      rowLabel: 'font-medium text-base',
      body: 'font-normal text-base',
      label: 'font-medium text-md',
      caption: 'font-normal text-sm',
      sectionLabel: 'font-semibold text-xs uppercase tracking-[0.7px]',
    },
    color: TEXT_COLOR_CLASSES,
  },
  defaultVariants: { variant: 'body', color: 'foreground' },
});

type TextProps = NativeTextProps & VariantProps<typeof getTextClasses>;

export function Text({ variant, color, className, ...props }: TextProps) {
  const isTitle = variant === 'display' || variant === 'title';

  return (
    <NativeText
      className={getTextClasses({ variant, color, className })}
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      {...props}
    />
  );
}
