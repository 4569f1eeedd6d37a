import type { sheets_v4 } from '@googleapis/sheets';
import { messageStateEnum } from '../../database/schema/messages.js';
import { REPEATS } from '../../messages/schedule.js';
import { type ColumnName, TAB_COLUMNS, type TabName } from '../sheet/sheet-format.js';
import type { TabContent } from '../sheet/sheet-store.js';

const SPARE_ROW_COUNT = 200;
const DEFAULT_COLUMN_WIDTH_PX = 120;
const COLUMN_WIDTHS_PX: Partial<Record<ColumnName<TabName>, number>> = {
  body: 420,
  groupName: 200,
  messagePreview: 300,
  name: 200,
  phone: 160,
  sendAt: 210,
  taskTitle: 200,
  title: 200,
};
const DROPDOWN_VALUES: Partial<Record<ColumnName<TabName>, readonly string[]>> = {
  repeat: REPEATS,
  state: messageStateEnum.enumValues,
};

/** Sizes the grid for `tab` and resets its filter, merges, formats and hidden rows and columns. */
export function buildFormatRequests(sheetId: number, tab: TabContent): sheets_v4.Schema$Request[] {
  const columns = TAB_COLUMNS[tab.title];
  const range = { sheetId };
  const gridProperties = {
    rowCount: tab.rows.length + SPARE_ROW_COUNT,
    columnCount: columns.length,
    frozenRowCount: 1,
    frozenColumnCount: 0,
  };
  return [
    { clearBasicFilter: { sheetId } },
    { unmergeCells: { range } },
    {
      updateSheetProperties: {
        properties: { sheetId, title: tab.title, gridProperties },
        fields: 'title,gridProperties(rowCount,columnCount,frozenRowCount,frozenColumnCount)',
      },
    },
    {
      repeatCell: {
        range,
        cell: { userEnteredFormat: { numberFormat: { type: 'TEXT' }, wrapStrategy: 'CLIP' } },
        fields: 'userEnteredFormat,dataValidation',
      },
    },
    {
      repeatCell: {
        range: { sheetId, startRowIndex: 0, endRowIndex: 1 },
        cell: { userEnteredFormat: { textFormat: { bold: true } } },
        fields: 'userEnteredFormat.textFormat.bold',
      },
    },
    {
      updateDimensionProperties: {
        range: { sheetId, dimension: 'ROWS' },
        properties: { hiddenByUser: false },
        fields: 'hiddenByUser',
      },
    },
    ...columns.flatMap((column, columnIndex) => buildColumnRequests(sheetId, column, columnIndex)),
  ];
}

function buildColumnRequests(
  sheetId: number,
  column: ColumnName<TabName>,
  columnIndex: number,
): sheets_v4.Schema$Request[] {
  const updateDimensionProperties = {
    range: { sheetId, dimension: 'COLUMNS', startIndex: columnIndex, endIndex: columnIndex + 1 },
    properties: {
      pixelSize: COLUMN_WIDTHS_PX[column] ?? DEFAULT_COLUMN_WIDTH_PX,
      hiddenByUser: false,
    },
    fields: 'pixelSize,hiddenByUser',
  };
  const values = DROPDOWN_VALUES[column]?.map((userEnteredValue) => ({ userEnteredValue }));
  if (!values) return [{ updateDimensionProperties }];

  const setDataValidation = {
    range: {
      sheetId,
      startRowIndex: 1,
      startColumnIndex: columnIndex,
      endColumnIndex: columnIndex + 1,
    },
    rule: { condition: { type: 'ONE_OF_LIST', values }, showCustomUi: true },
  };
  return [{ updateDimensionProperties }, { setDataValidation }];
}
