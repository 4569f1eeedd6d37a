import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Person } from './person';

export type PickerRequest = { selected: Person[]; resolve: (people: Person[] | null) => void };

// Route parameters cannot carry a callback, and would put names and numbers in a URL.
let pendingRequest: PickerRequest | null = null;

/** Opens the Contact picker. Resolves to the whole new selection, or to null when it is closed. */
export function pickContacts({ selected }: { selected: Person[] }): Promise<Person[] | null> {
  if (pendingRequest) {
    // A double tap must not open a second picker.
    return Promise.resolve(null);
  }
  return new Promise((resolve) => {
    pendingRequest = { selected, resolve };
    Keyboard.dismiss();
    router.push('/contacts');
  });
}

/** Returns the request that opened the picker, or null after a deep link. Unmounting ends it. */
export function usePickerRequest(): PickerRequest | null {
  const [request] = useState(pendingRequest);

  useEffect(
    () => () => {
      request?.resolve(null);
      pendingRequest = null;
    },
    [request],
  );

  return request;
}
