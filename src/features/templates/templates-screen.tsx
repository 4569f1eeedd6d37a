import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import {
  EmptyState,
  FLOATING_BUTTON_INSET,
  FloatingButton,
  List,
  Screen,
  SearchField,
  TabHeader,
} from '@/components/ui';
import { OfflineBanner } from '@/features/sync/offline-banner';
import { SyncFailureBanner } from '@/features/sync/sync-failure-banner';
import { QueryFallback } from '@/lib/api/query-fallback';
import type { QueryState } from '@/lib/api/query-state';

import { useTemplates } from './api';
import { TemplateCard } from './components/template-card';

const openNewTemplate = () => router.navigate('/templates/new');

export function TemplatesScreen() {
  const [search, setSearch] = useState('');
  const query = useTemplates(search);
  const templates = query.data ?? [];
  const isEmpty = query.data?.length === 0 && search === '';

  return (
    <Screen>
      <TabHeader title="Templates" />
      <View className="gap-2.5 px-5 pb-3">
        {!isEmpty && (
          <SearchField label="Search templates" value={search} onChangeText={setSearch} />
        )}
        <OfflineBanner />
        <SyncFailureBanner resource="template" />
      </View>
      <List
        data={templates}
        keyExtractor={(template) => template.id}
        renderItem={({ item }) => <TemplateCard template={item} />}
        onRefresh={query.refetch}
        bottomInset={FLOATING_BUTTON_INSET}
        ListEmptyComponent={
          <ListPlaceholder query={query} search={search} onClearSearch={() => setSearch('')} />
        }
      />
      {!isEmpty && <FloatingButton label="New template" onPress={openNewTemplate} />}
    </Screen>
  );
}

type ListPlaceholderProps = {
  query: QueryState<unknown>;
  search: string;
  onClearSearch: () => void;
};

function ListPlaceholder({ query, search, onClearSearch }: ListPlaceholderProps) {
  if (!query.data) {
    return <QueryFallback query={query} errorTitle="Couldn’t load templates" />;
  }
  if (search !== '') {
    return (
      <EmptyState
        icon="search"
        tone="muted"
        title="No matching templates"
        description="Check the spelling, or try another word from the title or the text."
        action={{ label: 'Show all', variant: 'secondary', onPress: onClearSearch }}
      />
    );
  }
  return (
    <EmptyState
      icon="document-text-outline"
      title="No templates yet"
      description="Write a message once and reuse it, with each person’s name filled in."
      action={{ label: 'New template', icon: 'add', onPress: openNewTemplate }}
    />
  );
}
