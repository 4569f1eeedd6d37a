import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export const getFieldFrameClasses = tv({
  base: 'min-h-[50px] flex-row items-center gap-2 rounded-xl border border-border bg-card px-3.5',
  variants: {
    isFocused: { true: 'border-accent' },
    isInvalid: { true: 'border-danger' },
  },
});

type FieldProps = { label?: string; error?: string; children: ReactNode };

/** Lays out a control with its label above and its error below. */
export function Field({ label, error, children }: FieldProps) {
  return (
    <View>
      {label ? (
        <Text variant="sectionLabel" color="muted" className="px-0.5 pb-2">
          {label}
        </Text>
      ) : null}
      {children}
      <FieldErrorText error={error} />
    </View>
  );
}

export function FieldErrorText({ error }: { error?: string }) {
  useAnnouncement(error);

  if (!error) {
    return null;
  }
  return (
    <Text role="alert" variant="caption" color="danger" className="px-0.5 pt-1.5">
      {error}
    </Text>
  );
}
