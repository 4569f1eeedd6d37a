import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-variants';

import { Field, getFieldFrameClasses } from './field';
import { TextInput, type TextInputProps } from './text-input';

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function TextField({
  label,
  isLabelHidden = false,
  error,
  leading,
  trailing,
  className,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={isLabelHidden ? undefined : label} error={error}>
      <View className={getFieldFrameClasses({ isFocused, isInvalid: Boolean(error) })}>
        {leading}
        <TextInput
          aria-label={label}
          className={twMerge('flex-1', props.multiline && 'py-3', className)}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
    </Field>
  );
}
