import { describe, expect, it } from 'vitest';
import { TAB_NAMES } from '../../src/backup/sheet/sheet-format.js';
import {
  buildGroupRecord,
  buildMessageRecord,
  buildPersonRecord,
  buildTemplateRecord,
} from '../factories/account-records.js';
import { buildTab } from '../factories/sheet.js';
import { createBackedUpAccount, createBackupAccount } from '../support/backup-account.js';

const SHEET_MODIFIED = { statusCode: 409, code: 'sheet_modified' };

describe('POST /backup', () => {
  it('creates all six tabs', async () => {
    const account = await createBackupAccount();

    await account.backUp();

    expect(account.getTabs().map(({ title }) => title)).toEqual(TAB_NAMES);
  });

  it("writes a running repeat with its next occurrence in the user's time zone", async () => {
    const message = buildMessageRecord({
      repeat: 'weekly',
      sendAt: new Date('2027-01-04T14:00Z'),
      nextRunAt: new Date('2027-01-18T14:00Z'),
    });
    const user = { timeZone: 'America/New_York' };
    const account = await createBackupAccount({ messages: [message], user });

    await account.backUp();

    expect(account.readRows('Messages')).toMatchObject([
      { id: message.id, sendAt: '2027-01-18T09:00:00-05:00', repeat: 'weekly', state: 'scheduled' },
    ]);
  });

  it('writes a repeat that is sending as scheduled', async () => {
    const message = buildMessageRecord({
      repeat: 'daily',
      state: 'sending',
      nextRunAt: new Date('2027-03-05T14:00Z'),
    });
    const account = await createBackupAccount({ messages: [message] });

    await account.backUp();

    expect(account.readRows('Messages')).toMatchObject([{ state: 'scheduled' }]);
  });

  it('writes each member with the id and name of its group', async () => {
    const member = buildPersonRecord();
    const group = buildGroupRecord({ members: [member] });
    const account = await createBackupAccount({ groups: [group] });

    await account.backUp();

    expect(account.readRows('Members')).toEqual([
      {
        id: member.id,
        groupId: group.id,
        groupName: 'Drivers',
        name: 'Priya',
        phone: '+14155550132',
      },
    ]);
  });

  it("omits another user's records", async () => {
    const { app } = await createBackupAccount({
      messages: [buildMessageRecord()],
      groups: [buildGroupRecord()],
      templates: [buildTemplateRecord()],
    });
    const account = await createBackupAccount({ app });

    const { run } = await account.backUp();

    expect(run.rows).toBe(0);
  });

  it('stores the spreadsheet id and the time on the profile', async () => {
    const account = await createBackupAccount();

    const { spreadsheetId, run } = await account.backUp();

    const response = await account.api.get('/me');
    expect(response.body).toMatchObject({ spreadsheetId, lastBackupAt: run.at });
  });

  it('overwrites the same spreadsheet after a change in the app', async () => {
    const account = await createBackupAccount({ templates: [buildTemplateRecord()] });
    const { spreadsheetId } = await account.backUp();
    await account.api.post('/templates').send({ title: 'New', body: 'Text' }).expect(201);

    const result = await account.backUp();

    expect(result).toMatchObject({ spreadsheetId, run: { rows: 2 } });
  });

  it('creates a new spreadsheet after the previous one was deleted', async () => {
    const account = await createBackupAccount();
    const first = await account.backUp();
    account.app.sheetStore.deleteSpreadsheet(account.user.id);

    const second = await account.backUp();

    expect(second.spreadsheetId).not.toBe(first.spreadsheetId);
  });
});

describe('POST /backup with data that is only in the sheet', () => {
  it('refuses to overwrite an edit', async () => {
    const account = await createBackedUpAccount({ templates: [buildTemplateRecord()] });
    account.editFirstRow('Templates', { body: 'Edited' });

    const response = await account.api.post('/backup');

    expect(response.body).toMatchObject(SHEET_MODIFIED);
    expect(account.readRows('Templates')).toMatchObject([{ body: 'Edited' }]);
  });

  it('overwrites an edit when overwrite is true', async () => {
    const account = await createBackedUpAccount({ templates: [buildTemplateRecord()] });
    account.editFirstRow('Templates', { body: 'Edited' });

    await account.api.post('/backup').send({ overwrite: true }).expect(200);

    expect(account.readRows('Templates')).toMatchObject([{ body: 'We close at 5' }]);
  });

  it('succeeds once the edits are restored', async () => {
    const account = await createBackedUpAccount({ messages: [buildMessageRecord()] });
    account.appendRow('Templates', { title: ' Typed ', body: 'Text' });
    await account.restoreSheet();

    const response = await account.api.post('/backup');

    expect(response.status).toBe(200);
  });

  it('refuses to overwrite a row that a restore rejected', async () => {
    const account = await createBackedUpAccount({ templates: [buildTemplateRecord()] });
    account.appendRow('Templates', { body: 'No title' });
    await account.restoreSheet();

    const response = await account.api.post('/backup');

    expect(response.body).toMatchObject(SHEET_MODIFIED);
  });

  it.each([
    [
      'notes in an added column',
      [
        ['id', 'name', 'Notes'],
        ['', 'Bar', 'Ask Noor'],
      ],
    ],
    ['a title row', [['March'], ['id', 'name'], ['', 'Bar']]],
  ])('refuses to overwrite %s after a restore', async (_content, rows) => {
    const account = await createBackupAccount();
    account.app.sheetStore.setSpreadsheet(account.user.id, [{ title: 'Groups', rows }]);
    await account.restoreSheet();

    const response = await account.api.post('/backup');

    expect(response.body).toMatchObject(SHEET_MODIFIED);
  });

  it('does not treat sorting as an edit', async () => {
    const templates = [buildTemplateRecord(), buildTemplateRecord()];
    const account = await createBackedUpAccount({ templates });
    for (const tab of account.getTabs()) tab.rows.reverse();

    const response = await account.api.post('/backup');

    expect(response.status).toBe(200);
  });

  it("refuses to overwrite a previous account's spreadsheet", async () => {
    const { app, user, api } = await createBackupAccount({ groups: [buildGroupRecord()] });
    app.sheetStore.setSpreadsheet(user.id, [buildTab('Templates', [buildTemplateRecord()])]);

    const response = await api.post('/backup');

    expect(response.body).toMatchObject(SHEET_MODIFIED);
  });

  it('refuses to overwrite the last copy of an emptied account', async () => {
    const template = buildTemplateRecord();
    const { api } = await createBackedUpAccount({ templates: [template] });
    await api.delete(`/templates/${template.id}`).expect(204);

    const response = await api.post('/backup');

    expect(response.body).toMatchObject(SHEET_MODIFIED);
  });
});

describe('GET /backup/runs', () => {
  it("is empty before the user's first run", async () => {
    const { app } = await createBackedUpAccount();
    const account = await createBackupAccount({ app });

    const runs = await account.listRuns();

    expect(runs).toEqual({ items: [], nextCursor: null, spreadsheetUrl: null });
  });

  it('lists the runs newest first, with the URL of the spreadsheet', async () => {
    const account = await createBackupAccount();
    const { spreadsheetUrl } = await account.backUp();
    account.appendRow('Groups', { name: 'Bar' });
    account.appendRow('Templates', { body: 'No title' });
    await account.restoreSheet();

    const runs = await account.listRuns();

    expect(runs).toMatchObject({
      spreadsheetUrl,
      items: [
        { kind: 'restore', status: 'ok', rows: 1, rejected: 1 },
        { kind: 'backup', status: 'ok', rows: 0, rejected: 0 },
      ],
    });
  });
});
