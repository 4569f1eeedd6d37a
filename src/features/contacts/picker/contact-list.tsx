import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import { Banner, CardSegment, List, SectionHeader, TextButton } from '@/components/ui';

import { type ContactListItem, isEntry } from '../address-book/search-contacts';
import type { AddressBook } from '../address-book/use-address-book';
import type { Person } from '../person';
import { ContactListPlaceholder } from './contact-list-placeholder';
import { ContactRow } from './contact-row';
import { TypedNumberRow } from './typed-number-row';
import type { ContactSearch } from './use-contact-search';
import { useNumberFixes } from './use-number-fixes';
import type { Selection } from './use-selection';

type ContactListProps = {
  addressBook: AddressBook;
  search: ContactSearch;
  selection: Selection;
  onAddTypedPerson: (person: Person) => void;
  onEnterNumber: () => void;
};

export function ContactList({
  addressBook,
  search,
  selection,
  onAddTypedPerson,
  onEnterNumber,
}: ContactListProps) {
  const listRef = useRef<FlashListRef<ContactListItem>>(null);
  const { fixSheet, openFixSheet, applyFix } = useNumberFixes(selection.addPerson);
  const { query, items, typedPerson } = search;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <>
      <List
        ref={listRef}
        data={items}
        keyExtractor={(item) => (isEntry(item) ? item.key : item)}
        getItemType={(item) => typeof item}
        isLoadingMore={addressBook.status === 'loading' && items.length > 0}
        renderItem={({ item, index }) =>
          typeof item === 'string' ? (
            <SectionHeader title={item} className={index === 0 ? 'pt-2' : undefined} />
          ) : (
            <CardSegment isFirst={!isEntry(items[index - 1])} isLast={!isEntry(items[index + 1])}>
              <ContactRow
                entry={applyFix(item)}
                selection={selection}
                onFix={() => openFixSheet(item)}
              />
            </CardSegment>
          )
        }
        ListHeaderComponent={
          <>
            {addressBook.permission === 'limited' && (
              <Banner
                tone="info"
                icon="lock-open-outline"
                title="Only some contacts are shared"
                description="Sendcue sees just the ones you chose."
                actions={
                  <TextButton
                    label="Choose more"
                    color="info"
                    onPress={addressBook.shareMoreContacts}
                  />
                }
                className="mt-1 mb-2"
              />
            )}
            {typedPerson && <TypedNumberRow person={typedPerson} onAdd={onAddTypedPerson} />}
          </>
        }
        ListEmptyComponent={
          typedPerson ? null : (
            <ContactListPlaceholder
              addressBook={addressBook}
              search={search}
              onEnterNumber={onEnterNumber}
            />
          )
        }
      />
      {fixSheet}
    </>
  );
}
