import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-variants';

import { Icon, type IconName, Text, type Tone, TONE_BACKGROUND_CLASSES } from '@/components/ui';

export type FieldNoteProps = {
  tone: Tone;
  icon: IconName;
  text: string;
  /** A TextButton. */
  action?: ReactNode;
};

/** A warning, error or suggestion inside a Card, under the row that it refers to. */
export function FieldNote({ tone, icon, text, action }: FieldNoteProps) {
  return (
    <View
      role="alert"
      aria-live="polite"
      className={twJoin(
        'mb-2.5 flex-row items-center gap-2 rounded-[10px] px-2.5',
        TONE_BACKGROUND_CLASSES[tone],
      )}
    >
      <Icon name={icon} size={16} color={tone} />
      <Text variant="caption" color={tone} className="flex-1 py-2">
        {text}
      </Text>
      {action}
    </View>
  );
}

export function FieldErrorNote({ error }: { error: string | undefined }) {
  return error ? <FieldNote tone="danger" icon="alert-circle-outline" text={error} /> : null;
}
