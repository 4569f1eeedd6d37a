import { View } from 'react-native';

import { Button, EmptyState } from '@/components/ui';
import type { MessageFilter } from '@/lib/api/types';

import { useMessages } from '../api';
import { MESSAGE_TABS, type MessageTab } from './message-tabs';

type NoMatchesProps = {
  filter: MessageFilter;
  search: string;
  onFilterChange: (filter: MessageFilter) => void;
};

/** Links to the other tabs in which `search` has matches. */
export function NoMatches({ filter, search, onFilterChange }: NoMatchesProps) {
  return (
    <View>
      <EmptyState
        icon="search"
        tone="muted"
        title="No matches in this tab"
        description="Search by name, number or word."
        className="pt-6 pb-3"
      />
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {MESSAGE_TABS.filter((tab) => tab.value !== filter).map((tab) => (
          <TabMatchesButton
            key={tab.value}
            tab={tab}
            search={search}
            onPress={() => onFilterChange(tab.value)}
          />
        ))}
      </View>
    </View>
  );
}

type TabMatchesButtonProps = { tab: MessageTab; search: string; onPress: () => void };

function TabMatchesButton({ tab, search, onPress }: TabMatchesButtonProps) {
  const { data: matches = [], hasNextPage } = useMessages({ filter: tab.value, search });

  if (matches.length === 0) {
    return null;
  }
  return (
    <Button
      label={`Show ${matches.length}${hasNextPage ? '+' : ''} in ${tab.label}`}
      variant="accent"
      size="pill"
      onPress={onPress}
    />
  );
}
