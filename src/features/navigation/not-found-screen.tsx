import { router } from 'expo-router';
import { ScrollView } from 'react-native';

import { EmptyState, Screen } from '@/components/ui';

export function NotFoundScreen() {
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow px-5">
        <EmptyState
          icon="help"
          title="There’s nothing here"
          description="That link doesn’t lead anywhere in Sendcue."
          action={{ label: 'Go to messages', onPress: () => router.dismissTo('/') }}
        />
      </ScrollView>
    </Screen>
  );
}
