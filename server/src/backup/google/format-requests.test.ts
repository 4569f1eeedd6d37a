import { describe, expect, it } from 'vitest';
import { buildEmptyTab } from '../sheet/sheet-content.js';
import { TAB_COLUMNS } from '../sheet/sheet-format.js';
import { buildFormatRequests } from './format-requests.js';

describe('buildFormatRequests', () => {
  const requests = buildFormatRequests(1, buildEmptyTab('Messages'));

  it('freezes the header and adds spare rows', () => {
    const updates = requests.flatMap((request) => request.updateSheetProperties ?? []);

    expect(updates).toMatchObject([
      { properties: { gridProperties: { frozenRowCount: 1, rowCount: 201 } } },
    ]);
  });

  it('formats every cell as text before it makes the header bold', () => {
    const formats = requests.flatMap((request) => request.repeatCell ?? []);

    expect(formats).toMatchObject([
      { cell: { userEnteredFormat: { numberFormat: { type: 'TEXT' } } } },
      { range: { endRowIndex: 1 }, cell: { userEnteredFormat: { textFormat: { bold: true } } } },
    ]);
  });

  it.each(['repeat', 'state'] as const)('adds a dropdown to the column %s', (column) => {
    const validation = requests
      .flatMap((request) => request.setDataValidation ?? [])
      .find(({ range }) => range?.startColumnIndex === TAB_COLUMNS.Messages.indexOf(column));

    expect(validation?.rule?.showCustomUi).toBe(true);
  });

  it('unhides the rows and every column', () => {
    const dimensions = requests
      .flatMap((request) => request.updateDimensionProperties ?? [])
      .filter(
        ({ properties, fields }) => !properties?.hiddenByUser && fields?.includes('hiddenByUser'),
      )
      .map(({ range }) => range?.dimension);

    expect(dimensions).toEqual(['ROWS', ...TAB_COLUMNS.Messages.map(() => 'COLUMNS')]);
  });
});
