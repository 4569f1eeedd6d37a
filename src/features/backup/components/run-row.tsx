import { Banner, type IconName, ListRow, Spinner, type Tone } from '@/components/ui';
import { useErrorMessage } from '@/features/sync/hooks';
import { getErrorCode } from '@/lib/api/errors';
import { useCurrentTime } from '@/lib/use-current-time';

import { useIsRunInProgress } from '../api';

const SLOW_RUN_THRESHOLD_MS = 5000;

type RunRowProps = {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string | undefined;
  mutation: { isPending: boolean; submittedAt: number; error: Error | null };
  /** Returns undefined for an error whose standard message applies. */
  formatError?: (error: Error) => string | undefined;
  onPress: () => void;
};

/** Starts a backup, and shows its progress and then its result or error. */
export function RunRow({ mutation, formatError, ...rowProps }: RunRowProps) {
  const { isPending, submittedAt, error } = mutation;
  const isRunInProgress = useIsRunInProgress();
  const errorMessage = useErrorMessage(error);
  const isSlow = useCurrentTime().getTime() - submittedAt > SLOW_RUN_THRESHOLD_MS;

  if (isPending) {
    return (
      <ListRow
        {...rowProps}
        onPress={undefined}
        subtitle={isSlow ? 'Still working. This can take a few minutes.' : 'Backing up…'}
        trailing={<Spinner color="accent" />}
      />
    );
  }

  const errorCode = getErrorCode(error);
  const isTimeout = errorCode === 'timeout';
  const isHandledBySheet = errorCode === 'reauth_required' || errorCode === 'sheet_modified';
  return (
    <>
      <ListRow {...rowProps} trailing={null} isDisabled={isRunInProgress} />
      {error && !isHandledBySheet && (
        <Banner
          tone={isTimeout ? 'warning' : 'danger'}
          icon="alert-circle-outline"
          title={isTimeout ? 'No result yet' : 'Couldn’t back up'}
          description={formatError?.(error) ?? errorMessage}
          className="mb-3"
        />
      )}
    </>
  );
}
