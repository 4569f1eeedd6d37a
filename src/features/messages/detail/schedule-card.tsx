import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  Card,
  Divider,
  type IconName,
  IconTile,
  Text,
  TextButton,
  type Tone,
} from '@/components/ui';
import { useDateFormatter } from '@/features/profile/use-profile';
import type { CachedMessage, Local } from '@/features/sync/types';
import { parseLocalDate } from '@/lib/dates';

import { getScheduleSummary } from './schedule-summary';
import { SendingProgress } from '../components/sending-progress';

type ScheduleCardProps = { message: Local<CachedMessage>; onSkip: (() => void) | undefined };

export function ScheduleCard({ message, onSkip }: ScheduleCardProps) {
  const formatter = useDateFormatter();
  const { state, latestOccurrence, deadline } = message;
  const summary = getScheduleSummary(message, formatter);

  const rows = [
    state === 'sending' && latestOccurrence && (
      <SummaryRow key="progress" icon="paper-plane-outline" tone="secondary" title="In progress">
        <SendingProgress occurrence={latestOccurrence} />
      </SummaryRow>
    ),
    summary && (
      <SummaryRow
        key="schedule"
        {...summary}
        action={onSkip && <TextButton label="Skip" onPress={onSkip} className="-mr-1.5" />}
      />
    ),
    deadline && (
      <SummaryRow
        key="deadline"
        icon="flag-outline"
        tone="warning"
        title={`Due ${formatter.formatWeekdayDate(parseLocalDate(deadline, formatter.timeZone))}`}
        caption="Task deadline"
      />
    ),
  ].filter(Boolean);

  if (rows.length === 0) {
    return null;
  }
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

type SummaryRowProps = {
  icon: IconName;
  tone: Tone;
  title: string;
  caption?: string;
  action?: ReactNode;
  children?: ReactNode;
};

function SummaryRow({ icon, tone, title, caption, action, children }: SummaryRowProps) {
  return (
    <View className="min-h-[66px] flex-row items-center gap-3 py-2.5">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text className="font-semibold">{title}</Text>
        {caption ? (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        ) : null}
        {children}
      </View>
      {action}
    </View>
  );
}
