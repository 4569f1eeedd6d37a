import { router } from 'expo-router';

import { Card, Divider, Icon, ListRow, SectionHeader } from '@/components/ui';
import { useDateFormatter, useUser } from '@/features/profile/use-profile';

import { useBackupRuns, useIsRunInProgress } from './api';
import { ContactsBackupRow } from './components/contacts-backup-row';
import { RecentRunsRow } from './components/recent-runs-row';
import { RecordsBackupRow } from './components/records-backup-row';
import { openSpreadsheet } from './open-spreadsheet';
import { formatLastBackup } from './run-text';

/** The Backup and System group cards of Settings. */
export function BackupSection() {
  const { lastBackupAt } = useUser();
  const formatter = useDateFormatter();
  const isRunInProgress = useIsRunInProgress();
  const { items: runs = [], spreadsheetUrl } = useBackupRuns().data ?? {};

  return (
    <>
      <SectionHeader title="Backup" detail={formatLastBackup(lastBackupAt, formatter)} />
      <Card>
        <RecordsBackupRow />
        <Divider />
        {/* Enabled without a backup too: a new account can find the sheet of an earlier one. */}
        <ListRow
          icon="cloud-download-outline"
          tone="info"
          title="Restore"
          isDisabled={isRunInProgress}
          onPress={() => router.navigate('/restore')}
        />
        {spreadsheetUrl ? (
          <>
            <Divider />
            <ListRow
              icon="grid-outline"
              tone="success"
              title="Open spreadsheet"
              trailing={<Icon name="open-outline" size={18} color="muted" />}
              onPress={() => openSpreadsheet(spreadsheetUrl)}
            />
          </>
        ) : null}
        {runs.length > 0 && (
          <>
            <Divider />
            <RecentRunsRow runs={runs} />
          </>
        )}
      </Card>
      <SectionHeader title="System group" />
      <Card>
        <ContactsBackupRow />
      </Card>
    </>
  );
}
