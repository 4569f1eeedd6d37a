import type { ErrorBoundaryProps } from 'expo-router';

import { ErrorState, Screen } from '@/components/ui';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        description="Messages that are already scheduled will still go out on time."
        onRetry={() => void retry()}
      />
    </Screen>
  );
}
