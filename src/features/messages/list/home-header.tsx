import { IconButton, TabHeader } from '@/components/ui';

export function HomeHeader({ onSearchPress }: { onSearchPress: () => void }) {
  return (
    <TabHeader title="Messages">
      <IconButton
        icon="search"
        label="Search"
        size={20}
        className="bg-elevated"
        onPress={onSearchPress}
      />
    </TabHeader>
  );
}
