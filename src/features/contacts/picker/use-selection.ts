import { useState } from 'react';

import { showWarningToast } from '@/components/ui';
import { MAX_RECIPIENT_COUNT } from '@rules/limits';
import { mergeByPhoneNumber } from '@rules/phone-number';

import { diffPeople, excludePeople, hasPhoneNumber, type Person } from '../person';
import { SELECTION_LIMIT_MESSAGE } from './picker-text';

export type Selection = ReturnType<typeof useSelection>;

/** The chosen people, identified by number and in the order they were chosen. */
export function useSelection(initialPeople: Person[]) {
  const [people, setPeople] = useState(initialPeople);
  const isFull = people.length >= MAX_RECIPIENT_COUNT;
  const isSelected = (phoneE164: string) => hasPhoneNumber(people, phoneE164);

  function addPerson(person: Person) {
    if (isFull && !isSelected(person.phoneE164)) {
      showWarningToast(SELECTION_LIMIT_MESSAGE);
    } else {
      setPeople((currentPeople) => mergeByPhoneNumber([...currentPeople, person]));
    }
  }

  function removePerson(person: Person) {
    setPeople((currentPeople) => excludePeople(currentPeople, [person]));
  }

  return {
    people,
    ...diffPeople(initialPeople, people),
    isFull,
    isSelected,
    addPerson,
    removePerson,
  };
}
