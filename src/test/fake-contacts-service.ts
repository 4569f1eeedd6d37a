import { randomUUID } from 'node:crypto';

import type { ContactsPermission, ContactsService, DeviceContact } from '@/lib/contacts-service';

export function buildDeviceContact(name: string, ...numbers: string[]): DeviceContact {
  return { id: randomUUID(), name, phones: numbers.map((number) => ({ label: 'mobile', number })) };
}

/** Every method is a Jest mock, so a test can change a later result or make it reject. */
export function createFakeContactsService({
  permission = 'granted',
  contacts = [],
}: {
  permission?: ContactsPermission;
  contacts?: DeviceContact[];
} = {}): jest.Mocked<ContactsService> {
  return {
    getPermission: jest.fn(() => Promise.resolve(permission)),
    requestPermission: jest.fn(() => Promise.resolve(permission)),
    presentAccessPicker: jest.fn(() => Promise.resolve()),
    openSettings: jest.fn(() => Promise.resolve()),
    listContacts: jest.fn(({ offset, limit }) =>
      Promise.resolve(contacts.slice(offset, offset + limit)),
    ),
  };
}
