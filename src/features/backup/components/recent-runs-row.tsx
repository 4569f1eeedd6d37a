import { Fragment, useState } from 'react';
import { View } from 'react-native';

import { Divider, type IconName, ListRow, Sheet, type Tone } from '@/components/ui';
import { useDateFormatter } from '@/features/profile/use-profile';

import { formatRunResult } from '../run-text';
import type { BackupRun } from '../types';

const RUN_KINDS: Record<BackupRun['kind'], { title: string; icon: IconName; tone: Tone }> = {
  backup: { title: 'Backup', icon: 'cloud-upload-outline', tone: 'success' },
  restore: { title: 'Restore', icon: 'cloud-download-outline', tone: 'info' },
  contacts: { title: 'Contacts', icon: 'book-outline', tone: 'tertiary' },
};
const FAILED_RUN_ICON = { icon: 'alert-circle-outline', tone: 'danger' } as const;

export function RecentRunsRow({ runs }: { runs: BackupRun[] }) {
  const [isOpen, setIsOpen] = useState(false);
  const { getRelativeDayName, formatDate, formatTime } = useDateFormatter();

  return (
    <>
      <ListRow
        icon="time-outline"
        tone="muted"
        title="Recent activity"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Recent activity" onClose={() => setIsOpen(false)}>
        <View>
          {runs.map((run, index) => (
            <Fragment key={run.id}>
              {index > 0 && <Divider />}
              <ListRow
                {...RUN_KINDS[run.kind]}
                {...(run.status === 'failed' && FAILED_RUN_ICON)}
                value={`${getRelativeDayName(run.at) ?? formatDate(run.at)}, ${formatTime(run.at)}`}
                subtitle={formatRunResult(run)}
              />
            </Fragment>
          ))}
        </View>
      </Sheet>
    </>
  );
}
