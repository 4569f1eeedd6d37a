import { router } from 'expo-router';

import { Banner } from '@/components/ui';
import { formatCount } from '@/lib/text';

import { getRecordHref } from './describe-change';
import { usePendingMutations } from './hooks';
import type { ResourceName } from './types';

type SyncFailureBannerProps = { resource?: ResourceName; className?: string };

/** Counts refused changes, whose rows may be in another tab or out of view, and opens the first. */
export function SyncFailureBanner({ resource, className }: SyncFailureBannerProps) {
  const refusedChanges = usePendingMutations(resource).filter(({ refusal }) => refusal);
  const [firstChange] = refusedChanges;

  if (!firstChange) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon="sync-outline"
      title={`${formatCount(refusedChanges.length, 'change')} didn’t sync`}
      description={
        refusedChanges.length === 1
          ? `A ${firstChange.resource} needs your attention.`
          : 'Review them one at a time.'
      }
      onPress={() => router.push(getRecordHref(firstChange))}
      className={className}
    />
  );
}
