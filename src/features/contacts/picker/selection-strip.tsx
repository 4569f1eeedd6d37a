import { FlatList, View } from 'react-native';

import { Chip, SCREEN_PADDING, Text } from '@/components/ui';
import { useProfile } from '@/features/profile/use-profile';
import { formatPersonName } from '@/lib/phone-numbers';

import { getShortName, type Person } from '../person';

type SelectionStripProps = { people: Person[]; onRemove: (person: Person) => void };

/** Shows the latest choice first. It keeps its height while empty, so no row moves under a tap. */
export function SelectionStrip({ people, onRemove }: SelectionStripProps) {
  const { region } = useProfile();

  return (
    <View className="min-h-14 justify-center pt-2 pb-1">
      <FlatList
        horizontal
        data={[...people].reverse()}
        keyExtractor={(person) => person.phoneE164}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        windowSize={3}
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, alignItems: 'center' }}
        renderItem={({ item: person }) => {
          const name = formatPersonName(person, region);
          return (
            <View className="max-w-52 pr-2">
              <Chip
                variant="accent"
                label={getShortName(person, people) || name}
                aria-label={`Remove ${name}`}
                trailingIcon="close"
                onPress={() => onRemove(person)}
              />
            </View>
          );
        }}
        ListEmptyComponent={
          <Text variant="caption" color="muted" className="px-0.5">
            No one selected yet
          </Text>
        }
      />
    </View>
  );
}
