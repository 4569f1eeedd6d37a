import { router } from 'expo-router';
import { View } from 'react-native';

import { Button, Sheet, showSuccessToast } from '@/components/ui';
import { useUser } from '@/features/profile/use-profile';
import { getErrorCode } from '@/lib/api/errors';

import { useBackUpRecords } from '../api';
import { formatRunResult } from '../run-text';
import { GoogleAccessSheet } from './google-access';
import { RunRow } from './run-row';

export function RecordsBackupRow() {
  const { hasSpreadsheetAccess } = useUser();
  const mutation = useBackUpRecords();
  const errorCode = getErrorCode(mutation.error);
  const accessHint = hasSpreadsheetAccess ? undefined : 'Needs access to Google Drive';

  function startBackup(request = { overwrite: false }) {
    mutation.mutate(request, { onSuccess: () => showSuccessToast('Backup complete') });
  }

  function reviewChanges() {
    mutation.reset();
    router.navigate('/restore');
  }

  return (
    <>
      <RunRow
        icon="cloud-upload-outline"
        tone="success"
        title="Back up now"
        subtitle={mutation.data ? formatRunResult(mutation.data.run) : accessHint}
        mutation={mutation}
        onPress={() => startBackup()}
      />
      <GoogleAccessSheet
        isOpen={errorCode === 'reauth_required'}
        onSignedIn={() => startBackup(mutation.variables)}
        onClose={mutation.reset}
      />
      <Sheet
        isOpen={errorCode === 'sheet_modified'}
        title="Your spreadsheet has edits"
        description="It has data that isn’t in the app. Review and restore it first, or overwrite it and lose those edits."
        onClose={mutation.reset}
      >
        <View className="gap-2 pt-2">
          <Button label="Review changes" onPress={reviewChanges} />
          <Button
            label="Overwrite"
            variant="destructive"
            isLoading={mutation.isPending}
            onPress={() => startBackup({ overwrite: true })}
          />
        </View>
      </Sheet>
    </>
  );
}
