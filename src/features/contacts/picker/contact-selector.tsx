import { useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  IconButton,
  Screen,
  ScreenFooter,
  SearchField,
  StackHeader,
  Text,
  useDiscardGuard,
} from '@/components/ui';

import type { AddressBook } from '../address-book/use-address-book';
import { NumberSheet } from '../number-sheet';
import type { Person } from '../person';
import type { PickerRequest } from '../pick-contacts';
import { ContactList } from './contact-list';
import { formatConfirmLabel, PICKER_TITLE, SELECTION_LIMIT_MESSAGE } from './picker-text';
import { SelectionStrip } from './selection-strip';
import { useContactSearch } from './use-contact-search';
import { useSelection } from './use-selection';

type ContactSelectorProps = { request: PickerRequest; addressBook: AddressBook };

export function ContactSelector({ request, addressBook }: ContactSelectorProps) {
  const search = useContactSearch(addressBook.sections);
  const { query, setQuery, typedPhone, typedPerson } = search;
  const [isNumberSheetOpen, setIsNumberSheetOpen] = useState(false);
  const selection = useSelection(request.selected);
  const isChanged = selection.added.length > 0 || selection.removed.length > 0;
  const { discardSheet, closeForm } = useDiscardGuard(isChanged);

  function addTypedPerson(person: Person) {
    selection.addPerson(person);
    setQuery('');
  }

  function confirmSelection() {
    request.resolve(selection.people);
    closeForm();
  }

  const openNumberSheet = () => setIsNumberSheetOpen(true);

  return (
    <Screen>
      <StackHeader
        isModal
        title={PICKER_TITLE}
        action={
          <IconButton icon="keypad" size={20} label="Enter a number" onPress={openNumberSheet} />
        }
      />
      <View className="px-5 pt-1">
        <SearchField
          label="Search a name or type a number"
          placeholder="Type a name or number"
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => typedPerson && addTypedPerson(typedPerson)}
        />
      </View>
      <SelectionStrip people={selection.people} onRemove={selection.removePerson} />
      <ContactList
        addressBook={addressBook}
        search={search}
        selection={selection}
        onAddTypedPerson={addTypedPerson}
        onEnterNumber={openNumberSheet}
      />
      <ScreenFooter>
        {selection.isFull && (
          <Text variant="caption" color="warning" className="text-center">
            {SELECTION_LIMIT_MESSAGE}
          </Text>
        )}
        {typedPerson ? (
          <Button label="Add this number" onPress={() => addTypedPerson(typedPerson)} />
        ) : (
          <Button
            label={formatConfirmLabel(selection.added.length, selection.removed.length)}
            variant={isChanged ? 'primary' : 'secondary'}
            onPress={confirmSelection}
          />
        )}
      </ScreenFooter>
      <NumberSheet
        isOpen={isNumberSheetOpen}
        initialName={typedPhone ? '' : query}
        initialNumber={typedPhone ? query : ''}
        onAdd={addTypedPerson}
        onClose={() => setIsNumberSheetOpen(false)}
      />
      {discardSheet}
    </Screen>
  );
}
