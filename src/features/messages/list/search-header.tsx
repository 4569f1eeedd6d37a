import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, View } from 'react-native';

import { SearchField, TextButton } from '@/components/ui';
import { MAX_SEARCH_LENGTH } from '@rules/limits';

type SearchHeaderProps = {
  value: string;
  /** Receives null when the user closes the search. */
  onChange: (value: string | null) => void;
};

export function SearchHeader({ value, onChange }: SearchHeaderProps) {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onChange(null);
        return true;
      });
      return () => subscription.remove();
    }, [onChange]),
  );

  return (
    <View className="min-h-14 flex-row items-center gap-3 px-5 pb-1.5">
      <View className="flex-1">
        <SearchField
          autoFocus
          maxLength={MAX_SEARCH_LENGTH}
          label="Search messages"
          placeholder="Name, number or text"
          value={value}
          onChangeText={onChange}
        />
      </View>
      <TextButton label="Cancel" aria-label="Close search" onPress={() => onChange(null)} />
    </View>
  );
}
