import { router } from 'expo-router';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useProfile } from '@/features/profile/use-profile';
import { describeChange } from '@/features/sync/describe-change';
import { SyncStatus } from '@/features/sync/sync-status';
import type { Local } from '@/features/sync/types';
import type { MessageSummary, OccurrenceSummary } from '@/lib/api/types';

import { RecipientAvatar } from '../components/recipient-avatar';
import { SendingProgress } from '../components/sending-progress';
import { STATE_BADGES, StateBadge } from '../components/state-badge';
import { formatPreview, formatProgress, formatRecipientName } from '../message-text';
import type { RowStatus } from './row-status';

type MessageRowProps = { message: Local<MessageSummary>; time: string; status: RowStatus };

export function MessageRow({ message, time, status }: MessageRowProps) {
  const { firstRecipient, recipientCount, pendingChange } = message;
  const name = formatRecipientName(firstRecipient, useProfile());
  const preview = formatPreview(message);
  const otherCount = recipientCount - 1;
  const activeOccurrence = status.state === 'sending' ? message.latestOccurrence : null;
  const accessibleName = [
    otherCount > 0 ? `${name} and ${otherCount} more` : name,
    time,
    pendingChange
      ? describeChange(pendingChange).title
      : formatStatusLabel(status, activeOccurrence),
    preview,
  ].join(', ');

  return (
    <Touchable
      aria-label={accessibleName}
      onPress={() => router.navigate(`/messages/${message.id}`)}
      className="flex-row gap-3 py-3"
    >
      <RecipientAvatar recipient={firstRecipient} recipientCount={recipientCount} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1">
          <Text variant="rowTitle" numberOfLines={1} className="shrink">
            {name}
          </Text>
          {otherCount > 0 && (
            <Text variant="rowTitle" color="muted" className="shrink-0">
              +{otherCount}
            </Text>
          )}
          <Text variant="label" className="ml-auto shrink-0 pl-2 font-semibold">
            {time}
          </Text>
        </View>
        <Text color="muted" numberOfLines={1} className="text-md">
          {preview}
        </Text>
        <View className="pt-1.5">
          {pendingChange ? (
            <SyncStatus change={pendingChange} variant="row" />
          ) : (
            <StatusLine status={status} activeOccurrence={activeOccurrence} />
          )}
        </View>
      </View>
    </Touchable>
  );
}

type StatusLineProps = { status: RowStatus; activeOccurrence: OccurrenceSummary | null };

function StatusLine({ status, activeOccurrence }: StatusLineProps) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <StateBadge state={status.state} />
      {activeOccurrence ? (
        <SendingProgress occurrence={activeOccurrence} />
      ) : (
        status.captions.map(({ text, icon, color = 'muted' }, index) => (
          <View key={index} className="max-w-full flex-row items-center gap-1">
            {icon && <Icon name={icon} size={14} color={color} />}
            <Text variant="caption" color={color} numberOfLines={1} className="shrink">
              {text}
            </Text>
          </View>
        ))
      )}
    </View>
  );
}

function formatStatusLabel(status: RowStatus, activeOccurrence: OccurrenceSummary | null): string {
  const details = activeOccurrence
    ? [formatProgress(activeOccurrence)]
    : status.captions.map((caption) => caption.text);
  return [STATE_BADGES[status.state].label, ...details].join(', ');
}
