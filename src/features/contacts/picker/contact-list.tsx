import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';

import { Banner, CardSegment, List, SectionHeader, TextButton } from '@/components/ui';
import { useProfile } from '@/features/profile/use-profile';
import { normalizePhoneNumber } from '@rules/phone-number';

import type { ContactEntry } from '../address-book/contact-entries';
import {
  type ContactListItem,
  isNumberQuery,
  searchContacts,
} from '../address-book/search-contacts';
import type { AddressBook } from '../address-book/use-address-book';
import type { Person } from '../person';
import { ContactListPlaceholder } from './contact-list-placeholder';
import { ContactRow } from './contact-row';
import { TypedNumberRow } from './typed-number-row';
import { useNumberFixes } from './use-number-fixes';
import type { Selection } from './use-selection';

type ContactListProps = {
  addressBook: AddressBook;
  query: string;
  selection: Selection;
  onAddTypedPerson: (person: Person) => void;
  onEnterNumber: () => void;
};

export function ContactList({
  addressBook,
  query,
  selection,
  onAddTypedPerson,
  onEnterNumber,
}: ContactListProps) {
  const { region } = useProfile();
  const listRef = useRef<FlashListRef<ContactListItem>>(null);
  const { fixSheet, openFixSheet, applyFix } = useNumberFixes(selection.addPerson);
  const items = useMemo(
    () => searchContacts(addressBook.sections, query, region),
    [addressBook.sections, query, region],
  );
  const typedPhone = isNumberQuery(query) ? normalizePhoneNumber(query, region) : undefined;
  const isNewNumber =
    typedPhone?.isValid && !items.some((item) => getItemKey(item) === typedPhone.phoneE164);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <>
      <List
        ref={listRef}
        data={items}
        keyExtractor={getItemKey}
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
            {isNewNumber && (
              <TypedNumberRow phoneE164={typedPhone.phoneE164} onAdd={onAddTypedPerson} />
            )}
          </>
        }
        ListEmptyComponent={
          isNewNumber ? null : (
            <ContactListPlaceholder
              addressBook={addressBook}
              query={query}
              typedPhone={typedPhone}
              onEnterNumber={onEnterNumber}
            />
          )
        }
      />
      {fixSheet}
    </>
  );
}

function getItemKey(item: ContactListItem): string {
  return isEntry(item) ? item.key : item;
}

function isEntry(item: ContactListItem | undefined): item is ContactEntry {
  return typeof item === 'object';
}
