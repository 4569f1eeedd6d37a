import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type IconName, IconTile, Text, type Tone } from '@/components/ui';
import { useDateFormatter, useProfile } from '@/features/profile/use-profile';

import type { RestoreChange, RestoreRejection } from '../types';
import { describeRestoreChange, type FieldDifference } from './change-text';
import { formatRejectionReason, formatRejectionTitle } from './rejection-text';

const MAX_INLINE_DIFFERENCE_LENGTH = 30;
const ACTION_ICONS = {
  add: { icon: 'add', tone: 'success' },
  update: { icon: 'create-outline', tone: 'info' },
} as const;

export function RejectionRow({ rejection }: { rejection: RestoreRejection }) {
  return (
    <PreviewRow icon="alert-circle-outline" tone="danger" title={formatRejectionTitle(rejection)}>
      <Text variant="caption" color="muted">
        {formatRejectionReason(rejection)}
      </Text>
    </PreviewRow>
  );
}

export function ChangeRow({ change }: { change: RestoreChange }) {
  const context = { formatter: useDateFormatter(), region: useProfile().region };
  const { title, captions, differences, schedule, warning } = describeRestoreChange(
    change,
    context,
  );

  return (
    <PreviewRow {...ACTION_ICONS[change.action]} title={title}>
      {captions.map((caption, index) => (
        <Text key={index} variant="caption" color="muted" numberOfLines={3}>
          {caption}
        </Text>
      ))}
      {differences.map((difference, index) => (
        <DifferenceLine key={index} {...difference} />
      ))}
      {schedule ? <Text variant="caption">{schedule}</Text> : null}
      {warning ? (
        <Text variant="caption" color="warning">
          {warning}
        </Text>
      ) : null}
    </PreviewRow>
  );
}

function DifferenceLine({ label, oldText, newText }: FieldDifference) {
  const separator = oldText.length + newText.length > MAX_INLINE_DIFFERENCE_LENGTH ? '\n' : ' ';

  return (
    <Text
      aria-label={`${label}: was ${oldText}, becomes ${newText}`}
      variant="caption"
      color="muted"
    >
      {label}:{' '}
      <Text variant="caption" color="muted" className="line-through">
        {oldText}
      </Text>
      {separator}
      <Text variant="caption">{newText}</Text>
    </Text>
  );
}

type PreviewRowProps = { icon: IconName; tone: Tone; title: string; children: ReactNode };

function PreviewRow({ icon, tone, title, children }: PreviewRowProps) {
  return (
    <View className="flex-row gap-3 py-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text numberOfLines={2} className="font-semibold">
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}
