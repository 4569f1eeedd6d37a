import type { ErrorBoundaryProps } from 'expo-router';
import { ScrollView } from 'react-native';

import { ErrorState, Screen } from '@/components/ui';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow px-5">
        <ErrorState
          title="Something went wrong"
          description="Messages that are already scheduled will still go out on time."
          onRetry={() => void retry()}
        />
      </ScrollView>
    </Screen>
  );
}
