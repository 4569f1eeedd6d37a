import type { Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { twMerge } from 'tailwind-variants';

import { MAX_FONT_SCALE } from './text';
import { useThemeColor } from './theme';

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** A themed input with no frame. It sets no line height, which misaligns one line on iOS. */
export function TextInput({ className, ...props }: TextInputProps & { 'aria-label': string }) {
  return (
    <NativeTextInput
      className={twMerge(
        'min-h-12 min-w-0 px-0 font-normal text-[16px] text-foreground web:outline-none',
        className,
      )}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={useThemeColor('muted')}
      // Android would paint this color opaque, so it takes its colors from the native theme.
      selectionColor={Platform.select({ ios: useThemeColor('accent') })}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      {...props}
    />
  );
}
