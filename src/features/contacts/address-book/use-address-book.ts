import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import { AppState } from 'react-native';

import { showErrorToast } from '@/components/ui';
import { useProfile } from '@/features/profile/use-profile';
import { canReadContacts, type ContactsPermission } from '@/lib/contacts-service';
import { useServices } from '@/lib/services';

import type { ContactSection } from './contact-sections';
import { loadContactSections } from './load-contact-sections';

type ReadState = { status: 'loading' | 'loaded' | 'failed'; sections: ContactSection[] };

export type AddressBook = ReturnType<typeof useAddressBook>;

const INITIAL_READ_STATE: ReadState = { status: 'loading', sections: [] };

/**
 * Asks for permission and reads the device's contacts, again on each return to the foreground.
 * They are kept out of the query cache, because that is persisted.
 */
export function useAddressBook() {
  const { contacts: service } = useServices();
  const { region } = useProfile();
  const [permission, setPermission] = useState<ContactsPermission>();
  const [readState, setReadState] = useState(INITIAL_READ_STATE);
  const [reloadCount, reloadContacts] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const controller = new AbortController();

    async function readContacts() {
      const currentPermission = await service.getPermission();
      setPermission(currentPermission);
      if (!canReadContacts(currentPermission)) {
        return;
      }
      let allSections: ContactSection[] = [];
      for await (const sections of loadContactSections(service, region)) {
        if (controller.signal.aborted) {
          return;
        }
        allSections = sections;
        // A complete list stays on screen until its replacement is complete too.
        setReadState((state) =>
          state.status === 'loaded' ? state : { status: 'loading', sections },
        );
      }
      setReadState({ status: 'loaded', sections: allSections });
    }

    readContacts().catch(() => {
      if (!controller.signal.aborted) {
        setReadState({ status: 'failed', sections: [] });
      }
    });
    return () => controller.abort();
  }, [service, region, reloadCount]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        reloadContacts();
      }
    });
    return () => subscription.remove();
  }, []);

  function changeAccess(presentSystemScreen: () => Promise<unknown>) {
    presentSystemScreen().then(reloadContacts, () =>
      showErrorToast('That didn’t open. Change Contacts access in your phone’s settings.'),
    );
  }

  const requestPermission = () => changeAccess(service.requestPermission);
  const handleUndetermined = useEffectEvent(requestPermission);

  useEffect(() => {
    if (permission === 'undetermined') {
      handleUndetermined();
    }
  }, [permission]);

  return {
    ...readState,
    permission,
    requestPermission,
    openSettings: () => changeAccess(service.openSettings),
    shareMoreContacts: () => changeAccess(service.presentAccessPicker),
    retryRead: () => {
      setReadState(INITIAL_READ_STATE);
      reloadContacts();
    },
  };
}
