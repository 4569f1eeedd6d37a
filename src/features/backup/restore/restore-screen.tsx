import { ScrollView } from 'react-native';

import {
  Banner,
  Button,
  IconButton,
  Screen,
  ScreenFooter,
  Spinner,
  StackHeader,
} from '@/components/ui';
import { useErrorMessage } from '@/features/sync/hooks';
import { getErrorCode } from '@/lib/api/errors';
import { formatCount } from '@/lib/text';

import { PreviewList } from './preview-list';
import { PreviewError, PreviewSkeleton } from './preview-states';
import { useRestore } from './use-restore';
import { GoogleAccessSheet } from '../components/google-access';

export function RestoreScreen() {
  const { previewQuery, confirmMutation, refreshPreview, applyChanges } = useRestore();
  const { data, error, isFetching } = previewQuery;
  // A preview whose refresh failed may be outdated, so the error replaces it.
  const preview = error ? undefined : data;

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
        <ScrollView contentContainerClassName="grow px-5">
          {error && !isFetching ? (
            <PreviewError error={error} onRetry={refreshPreview} />
          ) : (
            <PreviewSkeleton />
          )}
        </ScrollView>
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
  const errorMessage = useErrorMessage(error);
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
      description={errorMessage}
      className="mx-5 mb-2"
    />
  );
}
