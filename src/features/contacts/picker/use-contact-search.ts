import { useMemo, useState } from 'react';

import { useProfile } from '@/features/profile/use-profile';
import { normalizePhoneNumber } from '@rules/phone-number';

import type { ContactSection } from '../address-book/contact-sections';
import { isEntry, isNumberQuery, searchContacts } from '../address-book/search-contacts';
import type { Person } from '../person';

export type ContactSearch = ReturnType<typeof useContactSearch>;

export function useContactSearch(sections: ContactSection[]) {
  const { region } = useProfile();
  const [query, setQuery] = useState('');
  const items = useMemo(() => searchContacts(sections, query, region), [sections, query, region]);

  const typedPhone = isNumberQuery(query) ? normalizePhoneNumber(query, region) : undefined;
  const isNewNumber =
    typedPhone?.isValid &&
    !items.some((item) => isEntry(item) && item.key === typedPhone.phoneE164);
  const typedPerson: Person | undefined = isNewNumber
    ? { name: '', phoneE164: typedPhone.phoneE164 }
    : undefined;

  return {
    query,
    setQuery,
    items,
    /** Set when `query` is a number rather than a name. */
    typedPhone,
    /** Set when `query` is a valid number that no contact has. */
    typedPerson,
  };
}
