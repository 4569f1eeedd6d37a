import { PermissionStatus } from 'expo';
import {
  Contact,
  ContactField,
  type ContactsPermissionResponse,
  ContactsSortOrder,
  getPermissionsAsync,
  type PartialContactDetails,
  requestPermissionsAsync,
} from 'expo-contacts';
import { Linking } from 'react-native';

import type { ContactsPermission, ContactsService, DeviceContact } from '@/lib/contacts-service';

const FIELDS = [ContactField.FULL_NAME, ContactField.COMPANY, ContactField.PHONES] as const;

export const deviceContactsService: ContactsService = {
  getPermission: async () => mapPermission(await getPermissionsAsync()),
  requestPermission: async () => mapPermission(await requestPermissionsAsync()),
  openSettings: () => Linking.openSettings(),

  async presentAccessPicker() {
    await Contact.presentAccessPicker();
  },

  async listContacts(page) {
    // Android's default is no order at all, which would let pages overlap.
    const sortOrder = ContactsSortOrder.GivenName;
    const contacts = await Contact.getAllDetails(FIELDS, { ...page, sortOrder });
    return contacts.map(mapContact);
  },
};

function mapPermission(response: ContactsPermissionResponse): ContactsPermission {
  if (response.granted) {
    return response.accessPrivileges === 'limited' ? 'limited' : 'granted';
  }
  return response.status === PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}

function mapContact(contact: PartialContactDetails<typeof FIELDS>): DeviceContact {
  return {
    id: contact.id,
    name: contact.fullName || contact.company || '',
    phones: contact.phones.flatMap(({ label, number }) =>
      number ? { label: label ?? '', number } : [],
    ),
  };
}
