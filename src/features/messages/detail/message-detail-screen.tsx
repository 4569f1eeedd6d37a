import { useLocalSearchParams } from 'expo-router';

import { Screen, StackHeader } from '@/components/ui';

import { useCachedMessage } from '../api';
import { MessageDetail } from './message-detail';
import { RecordFallback } from '../components/record-fallback';

export function MessageDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCachedMessage(id);

  if (query.data) {
    return <MessageDetail key={id} message={query.data} onRefresh={query.refetch} />;
  }
  return (
    <Screen>
      <StackHeader title="Message" />
      <RecordFallback query={query} />
    </Screen>
  );
}
