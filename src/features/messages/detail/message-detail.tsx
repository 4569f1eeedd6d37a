import { Screen, StackHeader } from '@/components/ui';
import type { CachedMessage, Local } from '@/features/sync/types';

import { useOccurrences } from '../api';
import { getAvailableActions } from './available-actions';
import { DetailFooter } from './detail-footer';
import { DetailList } from './detail-list';
import { DetailMenu } from './detail-menu';
import { MessageOverview } from './message-overview';
import { useMessageActions } from './use-message-actions';

type MessageDetailProps = { message: Local<CachedMessage>; onRefresh: () => Promise<unknown> };

export function MessageDetail({ message, onRefresh }: MessageDetailProps) {
  const occurrencesQuery = useOccurrences(message.id);
  const latestOccurrence = occurrencesQuery.data?.[0];
  const actions = getAvailableActions(message, latestOccurrence);
  const { requestCancel, requestDelete, requestSkip, requestResend, isResending, confirmSheet } =
    useMessageActions(message);
  const resendCount = actions.resendableDeliveries.length;
  const resendControl =
    resendCount > 0
      ? {
          label: `Resend to ${resendCount} failed`,
          isLoading: isResending,
          onPress: () => requestResend(actions.resendableDeliveries),
        }
      : undefined;

  return (
    <Screen>
      <StackHeader
        title="Message"
        action={<DetailMenu messageId={message.id} onDelete={requestDelete} />}
      />
      <DetailList
        message={message}
        occurrencesQuery={occurrencesQuery}
        // The footer holds Resend unless Cancel occupies it.
        resendControl={actions.canCancel ? resendControl : undefined}
        onRefresh={() => Promise.all([onRefresh(), occurrencesQuery.refetch()])}
      >
        <MessageOverview
          message={message}
          latestOccurrence={latestOccurrence}
          onSkip={actions.canSkip ? requestSkip : undefined}
        />
      </DetailList>
      <DetailFooter
        messageId={message.id}
        actions={actions}
        resendControl={resendControl}
        onCancel={requestCancel}
      />
      {confirmSheet}
    </Screen>
  );
}
