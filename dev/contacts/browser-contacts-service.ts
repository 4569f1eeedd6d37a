import { z } from 'zod';

import {
  canReadContacts,
  type ContactsPermission,
  type ContactsService,
  type DeviceContact,
} from '@/lib/contacts-service';

import { promptForPermission } from './contacts-permission-prompt';
import { generateContacts } from './generate-contacts';
import { SAMPLE_CONTACTS } from './sample-contacts';

/** How many contacts `limited` permission shares at first, and each access picker adds. */
const SHARED_CONTACT_STEP = 4;

const modeSchema = z
  .enum(['granted', 'undetermined', 'limited', 'denied', 'large', 'empty', 'failing'])
  .default('granted');

type Mode = z.infer<typeof modeSchema>;

/** The `contacts` query parameter selects the mode for one page load, as in `/?contacts=denied`. */
export function createBrowserContactsService(): ContactsService {
  const mode = modeSchema.parse(new URLSearchParams(location.search).get('contacts') ?? undefined);
  const contacts = selectContacts(mode);
  let permission = selectInitialPermission(mode);
  let sharedCount = SHARED_CONTACT_STEP;

  return {
    getPermission: () => Promise.resolve(permission),

    async requestPermission() {
      if (permission === 'undetermined') {
        permission = (await promptForPermission('Allow access to contacts?')) ?? 'denied';
      }
      return permission;
    },

    presentAccessPicker() {
      sharedCount += SHARED_CONTACT_STEP;
      return Promise.resolve();
    },

    async openSettings() {
      permission = (await promptForPermission('Device settings')) ?? permission;
      // AppState reports this event as a return to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },

    listContacts({ offset, limit }) {
      if (mode === 'failing' || !canReadContacts(permission)) {
        return Promise.reject(
          new Error(`Cannot read contacts with mode=${mode} and permission=${permission}`),
        );
      }
      const readableContacts = permission === 'limited' ? contacts.slice(0, sharedCount) : contacts;
      return Promise.resolve(readableContacts.slice(offset, offset + limit));
    },
  };
}

function selectContacts(mode: Mode): DeviceContact[] {
  if (mode === 'empty') {
    return [];
  }
  return mode === 'large' ? generateContacts() : SAMPLE_CONTACTS;
}

function selectInitialPermission(mode: Mode): ContactsPermission {
  return mode === 'large' || mode === 'empty' || mode === 'failing' ? 'granted' : mode;
}
