import { describe, expect, it } from 'vitest';
import type { DeviceContact } from '../../src/backup/backup.dto.js';
import { buildTemplateRecord } from '../factories/account-records.js';
import {
  type BackupAccount,
  createBackedUpAccount,
  createBackupAccount,
} from '../support/backup-account.js';

const CONTACT = {
  id: 'c1',
  name: 'Priya',
  phones: [{ label: 'mobile', number: '(415) 555-0132' }],
};

function backUpContacts({ api }: BackupAccount, contacts: DeviceContact[] = [CONTACT]) {
  return api.post('/contacts/backup').send({ contacts });
}

describe('POST /contacts/backup', () => {
  it('writes a row per number, as stored on the device', async () => {
    const account = await createBackupAccount();
    const contacts = [
      { ...CONTACT, phones: [...CONTACT.phones, { label: null, number: '*86' }] },
      { id: 'c2', name: 'No number', phones: [] },
    ];

    await backUpContacts(account, contacts).expect(200);

    expect(account.readRows('Contacts')).toEqual([
      { id: 'c1', name: 'Priya', label: 'mobile', phone: '(415) 555-0132' },
      { id: 'c1', name: 'Priya', label: '', phone: '*86' },
      { id: 'c2', name: 'No number', label: '', phone: '' },
    ]);
  });

  it('truncates a name to the cell limit', async () => {
    const account = await createBackupAccount();
    const contacts = [{ ...CONTACT, name: 'a'.repeat(50_001) }];

    await backUpContacts(account, contacts).expect(200);

    expect(account.readRows('Contacts')[0]?.name).toHaveLength(50_000);
  });

  it('leaves unrestored edits protected', async () => {
    const account = await createBackedUpAccount({ templates: [buildTemplateRecord()] });
    account.editFirstRow('Templates', { body: 'Edited' });

    await backUpContacts(account).expect(200);

    const response = await account.api.post('/backup');
    expect(response.body).toMatchObject({ code: 'sheet_modified' });
  });

  it('is kept by a later backup', async () => {
    const account = await createBackupAccount({ templates: [buildTemplateRecord()] });
    await backUpContacts(account).expect(200);

    await account.backUp();

    expect(account.readRows('Contacts')).toHaveLength(1);
  });

  it('does not set lastBackupAt', async () => {
    const account = await createBackupAccount();

    await backUpContacts(account).expect(200);

    const response = await account.api.get('/me');
    expect(response.body).toMatchObject({ lastBackupAt: null });
  });

  it.each([
    [0, 400],
    [20_000, 200],
    [20_001, 400],
  ])('answers %i contacts with %i', async (contactCount, expectedStatus) => {
    const account = await createBackupAccount();
    const contacts = Array.from({ length: contactCount }, () => CONTACT);

    const response = await backUpContacts(account, contacts);

    expect(response.status).toBe(expectedStatus);
  });
});
