import { PermissionStatus } from 'expo';
import {
  Contact,
  type ContactsPermissionResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-contacts';

import { CONTACT_PAGE_SIZE, listAllContacts } from '@/lib/contacts-service';

import { deviceContactsService } from './contacts';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: { FULL_NAME: 'fullName', COMPANY: 'company', PHONES: 'phones' },
  ContactsSortOrder: { GivenName: 'givenName' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const getAllDetails = Contact.getAllDetails as jest.Mock;

function buildNativeContacts(contactCount: number) {
  return Array.from({ length: contactCount }, (_, index) => ({
    id: String(index),
    fullName: `Contact ${index}`,
    phones: [],
  }));
}

function stubNativeContacts(contacts: object[]) {
  getAllDetails.mockImplementation((_, { offset, limit }: { offset: number; limit: number }) =>
    Promise.resolve(contacts.slice(offset, offset + limit)),
  );
}

describe.each([
  ['not yet asked', PermissionStatus.UNDETERMINED, 'none', 'undetermined'],
  ['granted on iOS', PermissionStatus.GRANTED, 'all', 'granted'],
  ['granted on Android', PermissionStatus.GRANTED, undefined, 'granted'],
  ['limited on iOS', PermissionStatus.GRANTED, 'limited', 'limited'],
  ['denied on iOS', PermissionStatus.DENIED, 'none', 'denied'],
  ['denied on Android', PermissionStatus.DENIED, undefined, 'denied'],
] as const)('when permission is %s', (_, status, accessPrivileges, expectedPermission) => {
  const response: ContactsPermissionResponse = {
    status,
    accessPrivileges,
    granted: status === PermissionStatus.GRANTED,
    canAskAgain: status !== PermissionStatus.DENIED,
    expires: 'never',
  };

  it(`getPermission resolves to ${expectedPermission}`, async () => {
    jest.mocked(getPermissionsAsync).mockResolvedValue(response);

    await expect(deviceContactsService.getPermission()).resolves.toBe(expectedPermission);
  });

  it(`requestPermission resolves to ${expectedPermission}`, async () => {
    jest.mocked(requestPermissionsAsync).mockResolvedValue(response);

    await expect(deviceContactsService.requestPermission()).resolves.toBe(expectedPermission);
  });
});

describe('paging', () => {
  it('requests a page in given-name order', async () => {
    stubNativeContacts([]);

    await deviceContactsService.listContacts({ offset: 500, limit: 100 });

    expect(getAllDetails).toHaveBeenCalledWith(['fullName', 'company', 'phones'], {
      offset: 500,
      limit: 100,
      sortOrder: 'givenName',
    });
  });

  it.each([0, 1, CONTACT_PAGE_SIZE, CONTACT_PAGE_SIZE + 1, 5000])(
    'reads each of %i contacts once, in order',
    async (contactCount) => {
      const nativeContacts = buildNativeContacts(contactCount);
      stubNativeContacts(nativeContacts);

      const contacts = await listAllContacts(deviceContactsService);

      expect(contacts.map(({ id }) => id)).toEqual(nativeContacts.map(({ id }) => id));
    },
  );

  it('lists a contact once when two pages contain it', async () => {
    const firstPage = buildNativeContacts(CONTACT_PAGE_SIZE);
    getAllDetails.mockResolvedValueOnce(firstPage).mockResolvedValueOnce(firstPage.slice(-1));

    const contacts = await listAllContacts(deviceContactsService);

    expect(contacts).toHaveLength(CONTACT_PAGE_SIZE);
  });

  it('rejects instead of returning a partial list when a later page fails', async () => {
    getAllDetails
      .mockResolvedValueOnce(buildNativeContacts(CONTACT_PAGE_SIZE))
      .mockRejectedValueOnce(new Error('query failed'));

    await expect(listAllContacts(deviceContactsService)).rejects.toThrow('query failed');
  });
});

describe('mapping', () => {
  it.each([
    {
      behavior: 'keeps labels and numbers as stored',
      details: {
        fullName: 'Amara Obi',
        phones: [{ id: '7', label: 'faxWork', number: '555.0190' }],
      },
      expected: { name: 'Amara Obi', phones: [{ label: 'faxWork', number: '555.0190' }] },
    },
    {
      behavior: 'uses the company when the name is empty',
      details: { fullName: '', company: 'Bay Freight', phones: [] },
      expected: { name: 'Bay Freight', phones: [] },
    },
    {
      behavior: 'replaces a null name and label with empty strings',
      details: { fullName: null, company: null, phones: [{ id: '7', label: null, number: '911' }] },
      expected: { name: '', phones: [{ label: '', number: '911' }] },
    },
    {
      behavior: 'omits a phone entry that has no number',
      details: { fullName: 'Ben Carter', phones: [{ id: '7', label: 'home', number: null }] },
      expected: { name: 'Ben Carter', phones: [] },
    },
  ])('$behavior', async ({ details, expected }) => {
    stubNativeContacts([{ id: '1', ...details }]);

    const contacts = await deviceContactsService.listContacts({ offset: 0, limit: 1 });

    expect(contacts).toEqual([{ id: '1', ...expected }]);
  });
});
