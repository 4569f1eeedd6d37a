import assert from 'node:assert';
import type { sheets_v4 } from '@googleapis/sheets';
import type { CellValue } from '../../src/backup/sheet/sheet-format.js';

const MAX_CELL_LENGTH = 50_000;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** One tab of the Sheets stub. The functions below throw where Google would answer 400. */
export interface StubTab {
  sheetId: number;
  title: string;
  grid: { rowCount: number; columnCount: number; frozenRowCount: number };
  cells: (CellValue[] | undefined)[];
  hasFilter: boolean;
}

export function addTab(
  tabs: StubTab[],
  properties: sheets_v4.Schema$SheetProperties = {},
): StubTab {
  const title = properties.title ?? 'Sheet1';
  assert(
    tabs.every((tab) => tab.title.toLowerCase() !== title.toLowerCase()),
    `A sheet with the name "${title}" already exists`,
  );
  const grid = { rowCount: 1000, columnCount: 26, frozenRowCount: 0 };
  Object.assign(grid, properties.gridProperties);
  const tab = {
    sheetId: properties.sheetId ?? tabs.length,
    title,
    grid,
    cells: [],
    hasFilter: false,
  };
  tabs.push(tab);
  return tab;
}

export function applyRequest(tabs: StubTab[], request: sheets_v4.Schema$Request): void {
  const getTab = (reference?: { sheetId?: number | null }) => {
    const tab = tabs.find(({ sheetId }) => sheetId === reference?.sheetId);
    assert(tab, 'No grid with this id');
    return tab;
  };

  if (request.addSheet) {
    addTab(tabs, request.addSheet.properties);
  } else if (request.deleteSheet) {
    tabs.splice(tabs.indexOf(getTab(request.deleteSheet)), 1);
  } else if (request.clearBasicFilter) {
    getTab(request.clearBasicFilter).hasFilter = false;
  } else if (request.updateSheetProperties) {
    const { properties } = request.updateSheetProperties;
    const tab = getTab(properties);
    tab.title = properties?.title ?? tab.title;
    const grid = Object.assign(tab.grid, properties?.gridProperties);
    assert(grid.rowCount > grid.frozenRowCount, 'One row must remain unfrozen');
    tab.cells = tab.cells.slice(0, grid.rowCount).map((row) => row?.slice(0, grid.columnCount));
  } else if (request.updateCells) {
    const { range, rows = [] } = request.updateCells;
    const tab = getTab(range);
    const startRowIndex = range?.startRowIndex ?? 0;
    tab.cells.fill(undefined, startRowIndex, range?.endRowIndex ?? undefined);
    const values = rows.map(
      (row) => row.values?.map((cell) => cell.userEnteredValue?.stringValue ?? '') ?? [],
    );
    setValues(tab, startRowIndex, 0, values);
  } else if (request.copyPaste) {
    const { source, destination } = request.copyPaste;
    const rows = readValues(getTab(source)).slice(
      source?.startRowIndex ?? 0,
      source?.endRowIndex ?? 0,
    );
    setValues(getTab(destination), destination?.startRowIndex ?? 0, 0, rows);
  } else {
    const { repeatCell, unmergeCells, setDataValidation, updateDimensionProperties } = request;
    getTab((repeatCell ?? unmergeCells ?? setDataValidation ?? updateDimensionProperties)?.range);
  }
}

/** Supports a range that is the first cell of its rows, or of its one column. */
export function applyValueRange(
  tabs: StubTab[],
  { range, majorDimension, values }: sheets_v4.Schema$ValueRange,
): void {
  const [, title = '', letters = '', rowNumber] = /^(.+)!([A-Z]+)(\d+)$/.exec(range ?? '') ?? [];
  const columnNumber = Array.from(letters).reduce(
    (sum, letter) => sum * ALPHABET.length + ALPHABET.indexOf(letter) + 1,
    0,
  );
  const cells = (values ?? []) as CellValue[][];
  const rows = majorDimension === 'COLUMNS' ? cells.flat().map((cell) => [cell]) : cells;
  setValues(getTabByRange(tabs, title), Number(rowNumber) - 1, columnNumber - 1, rows);
}

export function getTabByRange(tabs: StubTab[], range: string): StubTab {
  const tab = tabs.find(({ title }) => `'${title.replaceAll("'", "''")}'` === range);
  assert(tab, `Unable to parse range: ${range}`);
  return tab;
}

/** Omits trailing empty rows and cells. */
export function readValues({ cells }: StubTab): CellValue[][] {
  const rows = Array.from(cells, (sparseRow: (CellValue | undefined)[] = []) => {
    const row = Array.from(sparseRow, (cell) => cell ?? '');
    return row.slice(0, row.findLastIndex((cell) => cell !== '') + 1);
  });
  return rows.slice(0, rows.findLastIndex((row) => row.length > 0) + 1);
}

/** A write does not grow the grid. */
function setValues(tab: StubTab, rowIndex: number, columnIndex: number, rows: CellValue[][]): void {
  assert(rowIndex + rows.length <= tab.grid.rowCount, 'The range exceeds the row count');
  rows.forEach((values, rowOffset) => {
    assert(
      columnIndex + values.length <= tab.grid.columnCount,
      'The range exceeds the column count',
    );
    const row = (tab.cells[rowIndex + rowOffset] ??= []);
    values.forEach((value, columnOffset) => {
      assert(String(value).length <= MAX_CELL_LENGTH, 'The cell exceeds 50000 characters');
      row[columnIndex + columnOffset] = value;
    });
  });
}
