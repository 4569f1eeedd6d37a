import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from './empty-state';
import { IconButton } from './icon-button';
import { SearchField } from './search-field';
import { type SheetControlProps, SheetFrame, useSheetBottomPadding } from './sheet-frame';
import { Text } from './text';
import { SCREEN_PADDING } from './theme';
import { useAnnouncement } from './use-announcement';

type PickerSheetProps<Option> = SheetControlProps & {
  title: string;
  searchLabel: string;
  searchOptions: (query: string) => Option[];
  getKey: (option: Option) => string;
  renderOption: (option: Option) => ReactElement;
};

/** A full-height sheet for choosing from a long, searchable list. */
export function PickerSheet<Option>(props: PickerSheetProps<Option>) {
  return (
    <SheetFrame isFullHeight isOpen={props.isOpen} onClose={props.onClose}>
      <PickerContent {...props} />
    </SheetFrame>
  );
}

function PickerContent<Option>({
  title,
  searchLabel,
  searchOptions,
  getKey,
  renderOption,
  onClose,
}: PickerSheetProps<Option>) {
  const [query, setQuery] = useState('');
  const paddingBottom = useSheetBottomPadding();
  useAnnouncement(title);

  return (
    <View role="dialog" aria-modal aria-label={title} className="flex-1">
      <View className="gap-2 px-5 pb-2">
        <View className="flex-row items-center justify-between">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <IconButton icon="close" label="Close" className="-mr-2.5" onPress={onClose} />
        </View>
        <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
      </View>
      <BottomSheetFlatList<Option>
        data={searchOptions(query)}
        keyExtractor={getKey}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom }}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            tone="muted"
            title="No matches"
            description="Check the spelling, or try another name."
          />
        }
      />
    </View>
  );
}
