import { useState } from 'react';

import { PHONE_ERROR_MESSAGES } from '@/lib/phone-numbers';

import type { ContactEntry } from '../address-book/contact-entries';
import { NumberSheet } from '../number-sheet';
import type { Person } from '../person';

/** Corrects invalid numbers while the picker is open. The device's contacts are never written. */
export function useNumberFixes(onFix: (person: Person) => void) {
  const [fixesByKey, setFixesByKey] = useState<ReadonlyMap<string, Person>>(new Map());
  const [editedEntry, setEditedEntry] = useState<ContactEntry>();
  const [isOpen, setIsOpen] = useState(false);

  function openFixSheet(entry: ContactEntry) {
    setEditedEntry(entry);
    setIsOpen(true);
  }

  function applyFix(entry: ContactEntry): ContactEntry {
    const person = fixesByKey.get(entry.key);
    return person
      ? { ...entry, name: person.name, phone: { isValid: true, phoneE164: person.phoneE164 } }
      : entry;
  }

  const fixSheet = editedEntry?.phone.isValid === false && (
    <NumberSheet
      isOpen={isOpen}
      title="Fix number"
      description={`${PHONE_ERROR_MESSAGES[editedEntry.phone.error]} The contact on your phone won’t be changed.`}
      initialName={editedEntry.name}
      initialNumber={editedEntry.rawNumber}
      onAdd={(person) => {
        setFixesByKey(new Map(fixesByKey).set(editedEntry.key, person));
        onFix(person);
      }}
      onClose={() => setIsOpen(false)}
    />
  );

  return { fixSheet, openFixSheet, applyFix };
}
