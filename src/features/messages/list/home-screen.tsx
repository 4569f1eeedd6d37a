import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { FloatingButton, Screen, SegmentedControl } from '@/components/ui';
import type { MessageFilter } from '@/lib/api/types';

import { useMessages } from '../api';
import { HomeHeader } from './home-header';
import { MessageList } from './message-list';
import { MESSAGE_TABS } from './message-tabs';
import { SearchHeader } from './search-header';
import { useDebouncedValue } from './use-debounced-value';
import { SelfTaskSheet } from '../self-task/self-task-sheet';

const SEARCH_DEBOUNCE_MS = 250;

export function HomeScreen() {
  const [filter, setFilter] = useState<MessageFilter>('upcoming');
  // Null while the search field is closed.
  const [searchInput, setSearchInput] = useState<string | null>(null);
  const [isSelfTaskOpen, setIsSelfTaskOpen] = useState(false);
  const search = useDebouncedValue(searchInput?.trim() ?? '', SEARCH_DEBOUNCE_MS);
  const messagesQuery = useMessages({ filter, search });

  // The empty state has its own New message button.
  const isEmpty = messagesQuery.data?.length === 0;

  // Both forms select Upcoming, where the saved message will be listed.
  function openNewMessage() {
    setFilter('upcoming');
    router.navigate('/messages/new');
  }

  function openSelfTask() {
    setFilter('upcoming');
    setIsSelfTaskOpen(true);
  }

  return (
    <Screen>
      {searchInput === null ? (
        <HomeHeader onSearchPress={() => setSearchInput('')} onSelfTaskPress={openSelfTask} />
      ) : (
        <SearchHeader value={searchInput} onChange={setSearchInput} />
      )}
      <View className="px-5 pb-1">
        <SegmentedControl options={MESSAGE_TABS} value={filter} onChange={setFilter} />
      </View>
      {/* A new key resets the scroll position. */}
      <MessageList
        key={`${filter}:${search}`}
        filter={filter}
        search={search}
        query={messagesQuery}
        onFilterChange={setFilter}
        onCreate={openNewMessage}
      />
      {searchInput === null && !isEmpty && (
        <FloatingButton label="New message" onPress={openNewMessage} />
      )}
      <SelfTaskSheet isOpen={isSelfTaskOpen} onClose={() => setIsSelfTaskOpen(false)} />
    </Screen>
  );
}
