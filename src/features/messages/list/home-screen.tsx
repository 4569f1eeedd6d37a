import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { FloatingButton, Screen, SegmentedControl } from '@/components/ui';
import type { MessageFilter } from '@/lib/api/types';

import { useMessages } from '../api';
import { HomeHeader } from './home-header';
import { MessageList } from './message-list';
import { SearchHeader } from './search-header';
import { useDebouncedValue } from './use-debounced-value';

const SEARCH_DEBOUNCE_MS = 250;
const MESSAGE_TABS: { value: MessageFilter; label: string }[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'sent', label: 'Sent' },
  { value: 'cancelled_or_failed', label: 'Cancelled/Failed' },
];

export function HomeScreen() {
  const [filter, setFilter] = useState<MessageFilter>('upcoming');
  // Null while the search field is closed.
  const [searchInput, setSearchInput] = useState<string | null>(null);
  const search = useDebouncedValue(searchInput?.trim() ?? '', SEARCH_DEBOUNCE_MS);
  const messagesQuery = useMessages({ filter, search });

  // The empty state has its own New message button.
  const isEmpty = messagesQuery.data?.length === 0;

  function openNewMessage() {
    // The saved message will be listed under Upcoming.
    setFilter('upcoming');
    router.navigate('/messages/new');
  }

  return (
    <Screen>
      {searchInput === null ? (
        <HomeHeader onSearchPress={() => setSearchInput('')} />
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
        onCreate={openNewMessage}
      />
      {searchInput === null && !isEmpty && (
        <FloatingButton label="New message" onPress={openNewMessage} />
      )}
    </Screen>
  );
}
