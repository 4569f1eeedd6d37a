import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { CellValue } from '../sheet/sheet-format.js';
import { parseTable } from './table.js';

const HEADER = ['id', 'title', 'body'];
const ROW = ['1', 'Hours', 'We close at 5'];
const CELLS = { id: '1', title: 'Hours', body: 'We close at 5' };

function parseTemplates(rows: CellValue[][], title = 'Templates') {
  return parseTable([{ title, rows }], 'Templates');
}

describe('parseTable', () => {
  it.each([
    ['reordered columns', [HEADER.toReversed(), ROW.toReversed()], 2],
    ['extra columns', [['Notes', ...HEADER, 'Notes'], ['a', ...ROW, 'b'], ['only a note']], 2],
    ['title rows', [['Title', 'My templates'], [], HEADER, ROW], 4],
    ['blank rows', [HEADER, [], ['', ' ', '\u200B'], ROW, []], 4],
    ['a repeated header', [HEADER, HEADER, ROW], 3],
  ])('reads a tab with %s', async (_layout, rows, rowNumber) => {
    const table = await parseTemplates(rows);

    expect(table.rows).toEqual([{ rowNumber, cells: CELLS }]);
  });

  it.each(['templates', ' TEMPLATES '])('finds the tab %j', async (title) => {
    const table = await parseTemplates([HEADER, ROW], title);

    expect(table).toMatchObject({ title, rows: [{ cells: CELLS }] });
  });

  it.each(['Send At', 'send_at', ' SENDAT', '\uFEFFsend-at'])(
    'reads the header %j as sendAt',
    async (header) => {
      const table = await parseTable(
        [{ title: 'Messages', rows: [['id', 'body', header]] }],
        'Messages',
      );

      expect(table.columns).toEqual(['id', 'body', 'sendAt']);
    },
  );

  it('reads omitted trailing cells as empty', async () => {
    const table = await parseTemplates([HEADER, ['1']]);

    expect(table.rows[0]?.cells).toEqual({ id: '1', title: '', body: '' });
  });

  it('reads a record that sorting moved above the header', async () => {
    const table = await parseTemplates([[randomUUID(), 'Hours', 'We close at 5'], HEADER]);

    expect(table.rows).toMatchObject([{ rowNumber: 1, cells: { title: 'Hours' } }]);
  });

  it.each([
    ['Messages', ['id', 'body', 'sendAt'], ['1', 'Stock count', '2027-03-04 09:00']],
    ['Recipients', ['id', 'messageId', 'phone'], ['', '1', '(415) 555-0132']],
  ] as const)(
    'reads a new row of %s that sorting moved above the header',
    async (title, header, row) => {
      const table = await parseTable([{ title, rows: [[...row], [...header]] }], title);

      expect(table.rows).toMatchObject([{ rowNumber: 1 }]);
    },
  );

  it('reads every row above the header when one of them is a record', async () => {
    const table = await parseTemplates([ROW, [randomUUID(), 'Rota', 'Text'], HEADER]);

    expect(table.rows).toMatchObject([{ cells: CELLS }, { rowNumber: 2 }]);
  });

  it('ignores a title row with a date above the phone column', async () => {
    const rows = [
      ['Staff', 'as of', '2027-03-04'],
      ['id', 'groupName', 'phone'],
    ];

    const table = await parseTable([{ title: 'Members', rows }], 'Members');

    expect(table.rows).toEqual([]);
  });

  it('treats an empty tab as missing', async () => {
    const table = await parseTemplates([[], ['']]);

    expect(table).toEqual({ name: 'Templates', title: 'Templates', columns: [], rows: [] });
  });

  it.each([
    ['missing_column', [['My templates'], ['id', 'title', 'text'], ROW], 'body', 2],
    ['missing_column', [ROW], 'id', 1],
    ['duplicate_column', [[...HEADER, 'Body'], ROW], 'body', 1],
  ])('rejects the tab with %s for %j', async (code, rows, column, rowNumber) => {
    const table = await parseTemplates(rows);

    expect(table).toMatchObject({ rows: [], error: { code, column, rowNumber } });
  });

  it('rejects two tabs whose titles match', async () => {
    const tabs = ['Templates', 'templates '].map((title) => ({ title, rows: [HEADER, ROW] }));

    const table = await parseTable(tabs, 'Templates');

    expect(table.error).toMatchObject({ code: 'duplicate_tab', value: 'templates ' });
  });
});
