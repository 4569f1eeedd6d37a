import { router } from 'expo-router';

import { EmptyState, Screen } from '@/components/ui';

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon="help"
        title="There’s nothing here"
        description="That link doesn’t lead anywhere in Sendcue."
        action={{ label: 'Go to messages', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
