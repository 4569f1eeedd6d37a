import { View } from 'react-native';

import {
  Banner,
  Button,
  IconButton,
  Screen,
  ScreenFooter,
  showSuccessToast,
  Spinner,
  StackHeader,
} from '@/components/ui';
import { getErrorCode, getErrorMessage } from '@/lib/api/errors';
import { navigateBack } from '@/lib/navigation';
import { formatCount } from '@/lib/text';

import { useConfirmRestore, useRestorePreview } from '../api';
import { GoogleAccessSheet } from '../components/google-access';
import type { RestoreResult } from '../types';
import { PreviewList } from './preview-list';
import { PreviewError, PreviewSkeleton } from './preview-states';

export function RestoreScreen() {
  const { data, error, isFetching, refetch } = useRestorePreview();
  const confirmMutation = useConfirmRestore();
  // A preview whose refresh failed may be outdated, so the error replaces it.
  const preview = error ? undefined : data;

  function refreshPreview() {
    confirmMutation.reset();
    void refetch();
  }

  function handleRestored({ addCount, updateCount, run }: RestoreResult) {
    showSuccessToast(`Restored ${formatCount(addCount + updateCount, 'change')}`);
    // With rejected rows, the screen stays open to show what is left to fix.
    if (run.rejected > 0) {
      void refetch();
    } else {
      navigateBack();
    }
  }

  function applyChanges(planHash: string) {
    confirmMutation.mutate(planHash, {
      onSuccess: handleRestored,
      onError: (confirmError) => {
        if (getErrorCode(confirmError) === 'stale_preview') {
          void refetch();
        }
      },
    });
  }

  return (
    <Screen>
      <StackHeader
        title="Restore preview"
        action={
          isFetching ? (
            <Spinner color="accent" />
          ) : (
            <IconButton
              icon="refresh"
              label="Refresh preview"
              color="accent"
              isDisabled={confirmMutation.isPending}
              onPress={refreshPreview}
            />
          )
        }
      />
      {preview ? (
        <>
          <ConfirmErrorBanner error={confirmMutation.error} />
          <PreviewList key={preview.planHash} preview={preview} />
          <ScreenFooter>
            {preview.changes.length > 0 ? (
              <Button
                label={`${confirmMutation.isPending ? 'Applying' : 'Apply'} ${formatCount(preview.changes.length, 'change')}`}
                isLoading={confirmMutation.isPending}
                isDisabled={isFetching}
                onPress={() => applyChanges(preview.planHash)}
              />
            ) : (
              <Button
                label="Check again"
                variant="secondary"
                isLoading={isFetching}
                onPress={refreshPreview}
              />
            )}
          </ScreenFooter>
        </>
      ) : (
        <View className="flex-1 px-5">
          {error && !isFetching ? (
            <PreviewError error={error} onRetry={refreshPreview} />
          ) : (
            <PreviewSkeleton />
          )}
        </View>
      )}
      <GoogleAccessSheet
        isOpen={getErrorCode(confirmMutation.error) === 'reauth_required'}
        onSignedIn={() => confirmMutation.variables && applyChanges(confirmMutation.variables)}
        onClose={confirmMutation.reset}
      />
    </Screen>
  );
}

function ConfirmErrorBanner({ error }: { error: Error | null }) {
  const errorCode = getErrorCode(error);
  if (!error || errorCode === 'reauth_required') {
    return null;
  }
  return errorCode === 'stale_preview' ? (
    <Banner
      tone="warning"
      icon="refresh"
      title="The preview has changed"
      description="Your spreadsheet or messages changed in the meantime. Check it again before you apply it."
      className="mx-5 mb-2"
    />
  ) : (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title="The restore wasn’t confirmed"
      description={getErrorMessage(error)}
      className="mx-5 mb-2"
    />
  );
}
