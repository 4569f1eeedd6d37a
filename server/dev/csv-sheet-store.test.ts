import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { findTab, TAB_NAMES } from '../src/backup/sheet/sheet-format.js';
import { CsvSheetStore } from './csv-sheet-store.js';

async function createSpreadsheet() {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'sendcue-sheets-'));
  onTestFinished(() => rm(rootDirectory, { recursive: true }));
  const store = new CsvSheetStore(rootDirectory, 'http://localhost');
  const client = store.createClient({
    userId: 'user',
    refreshToken: '',
  });
  const id = await client.createSpreadsheet();
  const directory = path.join(rootDirectory, id);
  return {
    store,
    client,
    id,
    directory,
    writeGroupsFile: (content: string | Buffer) =>
      writeFile(path.join(directory, 'Groups.csv'), content),
    readGroupRows: async () => findTab(await client.readDataTabs(id), 'Groups')?.rows,
  };
}

describe('CsvSheetStore', () => {
  it('writes a file per tab', async () => {
    const { client, id, directory } = await createSpreadsheet();

    await client.writeTabs(id, []);

    expect(await readdir(directory)).toEqual(TAB_NAMES.map((name) => `${name}.csv`).sort());
  });

  it.each(['=1+1', '007', 'a,"b";c', 'one\ntwo', '🎉'])('round-trips %j', async (text) => {
    const { client, id, readGroupRows } = await createSpreadsheet();

    await client.writeTabs(id, [
      {
        title: 'Groups',
        rows: [
          ['id', 'name'],
          ['1', text],
        ],
      },
    ]);

    expect((await readGroupRows())?.[1]).toEqual(['1', text]);
  });

  it('reads a file with a BOM, semicolons and mixed line endings', async () => {
    const { writeGroupsFile, readGroupRows } = await createSpreadsheet();

    await writeGroupsFile('\uFEFFid;name\r\n1;Bar\n2;Kitchen\r\n');

    expect((await readGroupRows())?.slice(0, 2)).toEqual([
      ['id', 'name'],
      ['1', 'Bar'],
    ]);
  });

  it('reads a semicolon file that ends with blank lines', async () => {
    const { writeGroupsFile, readGroupRows } = await createSpreadsheet();

    await writeGroupsFile('id;name\r\n1;Bar\r\n\r\n');

    expect((await readGroupRows())?.[1]).toEqual(['1', 'Bar']);
  });

  it('sets a cell without moving the rows around it', async () => {
    const { client, id, writeGroupsFile, readGroupRows } = await createSpreadsheet();
    await writeGroupsFile('id,name\n\n,Bar \n');

    await client.writeCells(id, [{ tabTitle: 'Groups', rowIndex: 2, columnIndex: 0, value: '7' }]);

    expect((await readGroupRows())?.[2]).toEqual(['7', 'Bar ']);
  });

  it.each([
    [
      'another encoding',
      Buffer.from('id,name\n1,Café\n', 'latin1'),
      'Groups.csv must be saved as UTF-8',
    ],
    ['an unclosed quote', 'id,name\n1,"Bar\n2,Kitchen\n', 'Groups.csv, row 2'],
  ])('refuses a file with %s', async (_defect, content, expectedMessage) => {
    const { writeGroupsFile, readGroupRows } = await createSpreadsheet();

    await writeGroupsFile(content);

    await expect(readGroupRows()).rejects.toThrow(expectedMessage);
  });

  it('formats each file with its path', async () => {
    const { store, id, directory, writeGroupsFile } = await createSpreadsheet();
    await writeGroupsFile('id,name\n');

    const text = await store.formatSpreadsheet(id);

    expect(text).toContain(`${path.join(directory, 'Groups.csv')}\nid,name\n`);
  });

  it('does not find a deleted directory', async () => {
    const { client, id, directory } = await createSpreadsheet();

    await rm(directory, { recursive: true });

    expect(await client.findSpreadsheet(id)).toBeNull();
  });
});
