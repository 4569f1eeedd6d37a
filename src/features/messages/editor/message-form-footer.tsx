import { Button, Text } from '@/components/ui';
import { useDateFormatter, useProfile } from '@/features/profile/use-profile';

import type { MessageDraft } from './message-draft';
import { OfflineNote } from '../components/offline-note';
import { getFirstRunAt } from '../schedule/schedule';
import { formatSendEstimate, formatShortDateTime } from '../schedule/schedule-text';

type MessageFormFooterProps = {
  draft: MessageDraft;
  submitLabel: string;
  isSaving: boolean;
  isDisabled: boolean;
  onSubmit: () => void;
};

export function MessageFormFooter({
  draft,
  submitLabel,
  isSaving,
  isDisabled,
  onSubmit,
}: MessageFormFooterProps) {
  const { sendDelaySec, timeZone } = useProfile();
  const formatter = useDateFormatter();
  const firstRunAt = getFirstRunAt(draft, timeZone);
  const sendAt = firstRunAt && new Date(firstRunAt) > formatter.currentTime ? firstRunAt : null;
  const recipientCount = draft.recipients.length;
  const estimate = formatSendEstimate({ recipientCount, sendDelaySec, sendAt }, formatter);

  return (
    <>
      {estimate !== undefined && (
        <Text variant="caption" color="muted" className="text-center">
          {estimate}
        </Text>
      )}
      <OfflineNote />
      <Button
        label={
          sendAt ? `${submitLabel} for ${formatShortDateTime(sendAt, formatter)}` : submitLabel
        }
        isLoading={isSaving}
        isDisabled={isDisabled}
        onPress={onSubmit}
      />
    </>
  );
}
