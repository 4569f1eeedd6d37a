import { Screen, StackHeader } from '@/components/ui';
import type { QueryState } from '@/lib/api/query-state';

import { RecordFallback } from '../components/record-fallback';

type EditorFallbackScreenProps = { title: string; query: QueryState<unknown> };

/** Replaces an editor while the record that it starts from is loading or unavailable. */
export function EditorFallbackScreen({ title, query }: EditorFallbackScreenProps) {
  return (
    <Screen>
      <StackHeader isModal title={title} />
      <RecordFallback query={query} />
    </Screen>
  );
}
