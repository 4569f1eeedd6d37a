import { useNavigation } from 'expo-router';

import { showErrorToast, showSuccessToast } from '@/components/ui';
import { getErrorCode, getErrorMessage } from '@/lib/api/errors';
import { navigateBack } from '@/lib/navigation';
import { formatCount } from '@/lib/text';

import { useConfirmRestore, useRestorePreview } from '../api';
import type { RestoreResult } from '../types';

/** A long restore can finish after the user has left the screen. A toast then reports its result. */
export function useRestore() {
  const navigation = useNavigation();
  const previewQuery = useRestorePreview();
  const confirmMutation = useConfirmRestore();

  function refreshPreview() {
    confirmMutation.reset();
    void previewQuery.refetch();
  }

  function handleSuccess({ addCount, updateCount, run }: RestoreResult) {
    showSuccessToast(`Restored ${formatCount(addCount + updateCount, 'change')}`);
    if (!navigation.isFocused()) {
      return;
    }
    // With rejected rows, the screen stays open to show what is left to fix.
    if (run.rejected > 0) {
      void previewQuery.refetch();
    } else {
      navigateBack();
    }
  }

  function handleError(error: unknown) {
    if (!navigation.isFocused()) {
      showErrorToast(`The restore wasn’t confirmed. ${getErrorMessage(error)}`);
    } else if (getErrorCode(error) === 'stale_preview') {
      void previewQuery.refetch();
    }
  }

  function applyChanges(planHash: string) {
    confirmMutation.mutateAsync(planHash).then(handleSuccess, handleError);
  }

  return { previewQuery, confirmMutation, refreshPreview, applyChanges };
}
