import { describe, expect, it } from 'vitest';
import { TAB_COLUMNS, TAB_NAMES } from '../../src/backup/sheet/sheet-format.js';
import type { TabContent } from '../../src/backup/sheet/sheet-store.js';
import { buildMessageRecord, buildTemplateRecord } from '../factories/account-records.js';
import { createBackupAccount } from '../support/backup-account.js';
import { startGoogleSheetsStub } from '../support/google-sheets-stub.js';
import { addTab, readValues } from '../support/stub-spreadsheet.js';
import { createTestApp } from '../support/test-app.js';

function buildTemplatesTab(rowCount: number, body = 'Text'): TabContent {
  const rows = Array.from({ length: rowCount }, (_, index) => [String(index), 'Title', body]);
  return { title: 'Templates', rows: [[...TAB_COLUMNS.Templates], ...rows] };
}

async function startStubWithSpreadsheet(tabs: TabContent[] = []) {
  const stub = await startGoogleSheetsStub();
  const id = await stub.client.createSpreadsheet();
  await stub.client.writeTabs(id, tabs);
  return { ...stub, id, readTab: (title: string) => readValues(stub.getTab(id, title)) };
}

describe('findSpreadsheet', () => {
  it('returns the stored id of a renamed file', async () => {
    const { client, id, getFile } = await startStubWithSpreadsheet();
    getFile(id).name = 'Rota';

    expect(await client.findSpreadsheet(id)).toBe(id);
  });

  it.each([null, 'deleted-id'])('searches by name when the stored id is %s', async (storedId) => {
    const { client, id } = await startStubWithSpreadsheet();

    expect(await client.findSpreadsheet(storedId)).toBe(id);
  });

  it("searches by name when the app's access to the stored file was removed", async () => {
    const { client, id, faults } = await startStubWithSpreadsheet();
    faults.push({ pathSuffix: '/files/old-id', statusCode: 403, reason: 'appNotAuthorizedToFile' });

    expect(await client.findSpreadsheet('old-id')).toBe(id);
  });

  it('ignores a file in the trash', async () => {
    const { client, id, getFile } = await startStubWithSpreadsheet();
    getFile(id).isTrashed = true;

    expect(await client.findSpreadsheet(id)).toBeNull();
  });
});

describe('writeTabs', () => {
  it('leaves a new spreadsheet with exactly the six tabs', async () => {
    const { id, getFile } = await startStubWithSpreadsheet([buildTemplatesTab(1)]);

    expect(getFile(id).tabs.map(({ title }) => title)).toEqual(TAB_NAMES);
  });

  it.each([0, 1, 1500])('replaces 5 rows with %i', async (rowCount) => {
    const { client, id, readTab } = await startStubWithSpreadsheet([buildTemplatesTab(5)]);
    const tab = buildTemplatesTab(rowCount, '=1+1');

    await client.writeTabs(id, [tab]);

    expect(readTab('Templates')).toEqual(tab.rows);
  });

  it('keeps the tabs that it is not given', async () => {
    const { client, id, readTab } = await startStubWithSpreadsheet([buildTemplatesTab(5)]);

    await client.writeTabs(id, [{ title: 'Contacts', rows: [[...TAB_COLUMNS.Contacts]] }]);

    expect(readTab('Templates')).toHaveLength(6);
  });

  it('resets the title and the filter of an edited tab', async () => {
    const { client, id, getTab } = await startStubWithSpreadsheet();
    const { sheetId } = Object.assign(getTab(id, 'Templates'), {
      title: 'TEMPLATES',
      hasFilter: true,
    });

    await client.writeTabs(id, [buildTemplatesTab(1)]);

    expect(getTab(id, 'Templates')).toMatchObject({ sheetId, hasFilter: false });
  });
});

describe('writeTabs with more than 2 MB', () => {
  const groupsTab: TabContent = {
    title: 'Groups',
    rows: [
      ['id', 'name'],
      ['1', '=1+1'],
    ],
  };
  const largeTab = buildTemplatesTab(2000, 'ж'.repeat(1000));

  it('writes every row', async () => {
    const { readTab } = await startStubWithSpreadsheet([groupsTab, largeTab]);

    expect([readTab('Groups'), readTab('Templates')]).toEqual([groupsTab.rows, largeTab.rows]);
  });

  it('keeps each request under 2 MB', async () => {
    const { requests } = await startStubWithSpreadsheet([largeTab]);

    expect(Math.max(...requests.map(({ body }) => Buffer.byteLength(body)))).toBeLessThan(
      2_000_000,
    );
  });

  describe('when the last chunk is refused', () => {
    const refusedTab = { ...largeTab, rows: [...largeTab.rows, ['a'.repeat(50_001)]] };

    it('keeps the previous rows', async () => {
      const previousTab = buildTemplatesTab(5);
      const { client, id, readTab } = await startStubWithSpreadsheet([previousTab]);

      await expect(client.writeTabs(id, [refusedTab])).rejects.toThrow('400');

      expect(readTab('Templates')).toEqual(previousTab.rows);
    });

    it('removes the staging tab with the next write', async () => {
      const { client, id, getFile } = await startStubWithSpreadsheet();
      await expect(client.writeTabs(id, [refusedTab])).rejects.toThrow('400');

      await client.writeTabs(id, [groupsTab]);

      expect(getFile(id).tabs.map(({ title }) => title)).toEqual(TAB_NAMES);
    });
  });
});

describe('readDataTabs', () => {
  it('returns unformatted values of the data tabs that exist', async () => {
    const { client, getFile } = await startGoogleSheetsStub();
    const id = await client.createSpreadsheet();
    getFile(id).tabs = [];
    addTab(getFile(id).tabs, { title: 'Messages' });
    addTab(getFile(id).tabs, { title: 'Notes' }).cells = [['Private']];
    addTab(getFile(id).tabs, { title: "member's" }).cells = [['phone'], [], [491717654321, true]];

    const tabs = await client.readDataTabs(id);

    expect(tabs).toEqual([
      { title: 'Messages', rows: [] },
      { title: "member's", rows: [['phone'], [], [491717654321, true]] },
    ]);
  });
});

describe('writeCells', () => {
  it('sets only the given cells', async () => {
    const { client, id, readTab } = await startStubWithSpreadsheet([buildTemplatesTab(4)]);
    const cells = [4, 1, 2].map((rowIndex) => ({
      tabTitle: 'Templates',
      rowIndex,
      columnIndex: 0,
      value: `id${rowIndex}`,
    }));

    await client.writeCells(id, cells);

    expect(readTab('Templates').slice(1)).toEqual(
      ['id1', 'id2', '2', 'id4'].map((value) => [value, 'Title', 'Text']),
    );
  });

  it('addresses a column after Z', async () => {
    const { client, id, getTab, readTab } = await startStubWithSpreadsheet();
    getTab(id, 'Groups').grid.columnCount = 30;

    await client.writeCells(id, [
      { tabTitle: 'Groups', rowIndex: 1, columnIndex: 27, value: 'id' },
    ]);

    expect(readTab('Groups')[1]?.indexOf('id')).toBe(27);
  });
});

describe('the API on GoogleSheetStore', () => {
  it('leaves nothing to restore after a backup, an edit and a restore', async () => {
    const { store, getTab } = await startGoogleSheetsStub();
    const app = await createTestApp({ adapters: { sheetStore: store } });
    const account = await createBackupAccount({
      app,
      messages: [buildMessageRecord()],
      templates: [buildTemplateRecord()],
    });
    const { spreadsheetId } = await account.backUp();
    getTab(spreadsheetId, 'Templates').cells.push(['', 2027, 'Added']);

    await account.restoreSheet();

    expect(await account.previewRestore()).toMatchObject({ unchangedCount: 4, changes: [] });
  });
});
