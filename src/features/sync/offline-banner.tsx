import { Banner } from '@/components/ui';
import { formatCount } from '@/lib/text';

import { countChangedRecords, useIsOnline, usePendingMutations } from './hooks';

export function OfflineBanner({ className }: { className?: string }) {
  const isOnline = useIsOnline();
  const changeCount = countChangedRecords(usePendingMutations().filter(({ refusal }) => !refusal));

  if (isOnline) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title="Offline"
      description={
        changeCount > 0
          ? `${formatCount(changeCount, 'change')} will sync when you reconnect.`
          : 'Showing what’s saved on this phone.'
      }
      className={className}
    />
  );
}
