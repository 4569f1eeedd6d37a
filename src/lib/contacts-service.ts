/** `limited` is iOS's access to only the contacts that the user chose. */
export type ContactsPermission = 'undetermined' | 'granted' | 'limited' | 'denied';

export type DevicePhone = { label: string; number: string };

/** A contact as the device stores it. A missing name or label is an empty string. */
export type DeviceContact = { id: string; name: string; phones: DevicePhone[] };

export type ContactsService = {
  getPermission: () => Promise<ContactsPermission>;
  /** Shows the system prompt if the system still allows one, and resolves to the permission. */
  requestPermission: () => Promise<ContactsPermission>;
  /** Lets a user with `limited` permission share more contacts. Resolves when they finish. */
  presentAccessPicker: () => Promise<void>;
  openSettings: () => Promise<void>;
  /** Reads one page, ordered by given name. Rejects without permission. */
  listContacts: (page: { offset: number; limit: number }) => Promise<DeviceContact[]>;
};

/** expo-contacts binds one SQL parameter per contact, and older Android versions allow 999. */
export const CONTACT_PAGE_SIZE = 500;

export function canReadContacts(permission: ContactsPermission): boolean {
  return permission === 'granted' || permission === 'limited';
}

export async function* readContactPages(
  service: Pick<ContactsService, 'listContacts'>,
): AsyncGenerator<DeviceContact[]> {
  for (let offset = 0; ; offset += CONTACT_PAGE_SIZE) {
    const contacts = await service.listContacts({ offset, limit: CONTACT_PAGE_SIZE });
    yield contacts;
    if (contacts.length < CONTACT_PAGE_SIZE) {
      return;
    }
  }
}

export async function listAllContacts(service: ContactsService): Promise<DeviceContact[]> {
  // An insertion between two reads shifts the offsets, which repeats a contact on the next page.
  const contactsById = new Map<string, DeviceContact>();
  for await (const contacts of readContactPages(service)) {
    for (const contact of contacts) {
      contactsById.set(contact.id, contact);
    }
  }
  return [...contactsById.values()];
}
