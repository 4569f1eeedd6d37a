import { useNavigation } from 'expo-router';

import { showSuccessToast, showWarningToast } from '@/components/ui';
import { useDateFormatter, useProfile } from '@/features/profile/use-profile';
import { useIsOnline } from '@/features/sync/hooks';
import type { CachedMessage, Local } from '@/features/sync/types';
import type { Delivery } from '@/lib/api/types';
import { navigateBack } from '@/lib/navigation';
import { formatPersonCount } from '@/lib/text';

import { useCancelMessage, useDeleteMessage, useResendMessage, useSkipOccurrence } from '../api';
import {
  getCancelConfirmation,
  getDeleteConfirmation,
  getResendConfirmation,
  getSkipConfirmation,
} from './confirmations';
import { useConfirmedAction } from './use-confirmed-action';
import { hasUnsentTexts } from '../api/local-message';

/** Each request function asks for confirmation where one is needed. Render `confirmSheet`. */
export function useMessageActions(message: Local<CachedMessage>) {
  const navigation = useNavigation();
  const { region } = useProfile();
  const formatter = useDateFormatter();
  const isOnline = useIsOnline();
  const cancelMutation = useCancelMessage();
  const deleteMutation = useDeleteMessage();
  const skipMutation = useSkipOccurrence();
  const resendMutation = useResendMessage();
  const { requestAction, confirmSheet } = useConfirmedAction();
  const { id, nextRunAt, nextOccurrences } = message;

  function closeScreen() {
    if (navigation.isFocused()) {
      navigateBack();
    }
  }

  function requestCancel() {
    requestAction(getCancelConfirmation(message, isOnline), async () => {
      const { status } = await cancelMutation.mutateAsync(id);
      if (status === 'queued') {
        showWarningToast('Not cancelled yet. Reconnect to stop it.');
        return;
      }
      showSuccessToast('Message cancelled');
      if (status === 'discarded') {
        closeScreen();
      }
    });
  }

  function requestDelete() {
    requestAction(getDeleteConfirmation(message, isOnline), async () => {
      const { status } = await deleteMutation.mutateAsync(id);
      if (status === 'queued' && hasUnsentTexts(message)) {
        showWarningToast('Not deleted yet. Reconnect to stop it.');
        return;
      }
      showSuccessToast('Message deleted');
      closeScreen();
    });
  }

  // The action keeps this `nextRunAt`, so a send that starts while the sheet is open skips nothing.
  function requestSkip() {
    if (nextRunAt === null) {
      return;
    }
    requestAction(getSkipConfirmation(nextRunAt, nextOccurrences, formatter), async () => {
      await skipMutation.mutateAsync({ id, occurrenceAt: nextRunAt });
      showSuccessToast(`Skipped ${formatter.formatWeekdayDate(nextRunAt)}`);
    });
  }

  function requestResend(deliveries: Delivery[]) {
    requestAction(getResendConfirmation(deliveries, region), async () => {
      await resendMutation.mutateAsync(id);
      showSuccessToast(`Resending to ${formatPersonCount(deliveries.length)}`);
    });
  }

  return {
    requestCancel,
    requestDelete,
    requestSkip,
    requestResend,
    isResending: resendMutation.isPending,
    confirmSheet,
  };
}
