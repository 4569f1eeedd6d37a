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
  const sendAt = getFirstRunAt(draft, timeZone);
  const recipientCount = draft.recipients.length;
  const estimate = formatSendEstimate({ recipientCount, sendDelaySec, sendAt }, formatter);
  const isUpcoming = sendAt !== null && new Date(sendAt) > formatter.currentTime;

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
          isUpcoming ? `${submitLabel} for ${formatShortDateTime(sendAt, formatter)}` : submitLabel
        }
        isLoading={isSaving}
        isDisabled={isDisabled}
        onPress={onSubmit}
      />
    </>
  );
}
