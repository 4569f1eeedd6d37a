import { describe, expect, it } from 'vitest';
import { MAX_RESTORE_ROW_COUNT } from '../../src/backup/restore.service.js';
import { buildTemplateRecord } from '../factories/account-records.js';
import { buildTab } from '../factories/sheet.js';
import { createBackedUpAccount, createBackupAccount } from '../support/backup-account.js';

describe('POST /restore/preview', () => {
  it('counts an edited row as an update and a row without an id as an addition', async () => {
    const account = await createBackedUpAccount({
      templates: [buildTemplateRecord(), buildTemplateRecord()],
    });
    account.editFirstRow('Templates', { body: 'Edited' });
    account.appendRow('Templates', { title: 'New', body: 'Added' });

    const preview = await account.previewRestore();

    expect(preview).toMatchObject({
      addCount: 1,
      updateCount: 1,
      unchangedCount: 1,
      rejections: [],
    });
  });

  it('changes neither the records nor the sheet', async () => {
    const account = await createBackedUpAccount();
    account.appendRow('Templates', { title: 'New', body: 'Added' });

    await account.previewRestore();

    expect(await account.readRecords()).toMatchObject({ templates: [] });
    expect(account.readRows('Templates')).toMatchObject([{ id: '' }]);
  });

  it('answers backup_not_found when no spreadsheet exists', async () => {
    const { api } = await createBackupAccount();

    const response = await api.post('/restore/preview');

    expect(response.body).toMatchObject({ statusCode: 404, code: 'backup_not_found' });
  });

  it('refuses a sheet over the row limit', async () => {
    const { app, user, api } = await createBackupAccount();
    const rows = Array.from({ length: MAX_RESTORE_ROW_COUNT + 1 }, () => ({ name: 'Bar' }));
    app.sheetStore.setSpreadsheet(user.id, [buildTab('Groups', rows)]);

    const response = await api.post('/restore/preview');

    expect(response.body).toMatchObject({ statusCode: 422, code: 'too_many_rows' });
  });

  it('refuses to add messages before the profile is complete', async () => {
    const account = await createBackedUpAccount({ user: { phoneE164: null } });
    account.appendRow('Messages', { id: 1, body: 'Text', sendAt: '2027-03-04 09:00' });
    account.appendRow('Recipients', { messageId: 1, phone: '+14155550132' });

    const response = await account.api.post('/restore/preview');

    expect(response.body).toMatchObject({ statusCode: 409, code: 'profile_incomplete' });
  });
});
