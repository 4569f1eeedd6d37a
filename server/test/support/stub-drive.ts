import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import type { sheets_v4 } from '@googleapis/sheets';
import {
  addTab,
  applyRequest,
  applyValueRange,
  getTabByRange,
  readValues,
  type StubTab,
} from './stub-spreadsheet.js';

export interface StubFile {
  id: string;
  name: string;
  isTrashed: boolean;
  tabs: StubTab[];
}

type RequestBody = sheets_v4.Schema$Spreadsheet &
  sheets_v4.Schema$BatchUpdateSpreadsheetRequest &
  sheets_v4.Schema$BatchUpdateValuesRequest;

/** Runs a Drive or Sheets request. Returns the response body, or undefined for a missing file. */
export function executeRequest(
  files: Map<string, StubFile>,
  { url, body }: { url: URL; body: string },
): object | undefined {
  const requestBody = JSON.parse(body || '{}') as RequestBody;
  if (url.pathname === '/drive/v3/files') return listFiles(files, url.searchParams.get('q') ?? '');
  if (url.pathname === '/v4/spreadsheets') return createFile(files, requestBody);

  const [, resource, fileId = '', action] =
    /(files|spreadsheets)\/([^/:]+)(.*)$/.exec(url.pathname) ?? [];
  const file = files.get(fileId);
  if (!file) return undefined;
  if (resource === 'files') return { trashed: file.isTrashed };
  if (action === '') {
    return { sheets: file.tabs.map(({ sheetId, title }) => ({ properties: { sheetId, title } })) };
  }
  if (action === '/values:batchGet') return readRanges(file, url.searchParams);

  assert(
    !requestBody.data || requestBody.valueInputOption === 'RAW',
    'valueInputOption must be RAW',
  );

  // A batch is atomic, and succeeds on a file in the trash.
  const tabs = structuredClone(file.tabs);
  for (const request of requestBody.requests ?? []) applyRequest(tabs, request);
  for (const valueRange of requestBody.data ?? []) applyValueRange(tabs, valueRange);
  file.tabs = tabs;
  return {};
}

function listFiles(files: Map<string, StubFile>, query: string) {
  const matches = [...files.values()].filter(
    ({ name, isTrashed }) =>
      query.includes(`name = '${name}'`) && !(isTrashed && query.includes('trashed = false')),
  );
  return { files: matches.map(({ id }) => ({ id })) };
}

function createFile(files: Map<string, StubFile>, { properties, sheets = [{}] }: RequestBody) {
  const file: StubFile = {
    id: randomUUID(),
    name: properties?.title ?? '',
    isTrashed: false,
    tabs: [],
  };
  for (const sheet of sheets) addTab(file.tabs, sheet.properties);
  files.set(file.id, file);
  return { spreadsheetId: file.id };
}

/** By default values are formatted, and a long number loses digits. */
function readRanges({ tabs }: StubFile, query: URLSearchParams) {
  const isFormatted = query.get('valueRenderOption') !== 'UNFORMATTED_VALUE';
  const valueRanges = query.getAll('ranges').map((range) => {
    const values = readValues(getTabByRange(tabs, range)).map((row) =>
      row.map((cell) => (isFormatted && typeof cell === 'number' ? cell.toPrecision(6) : cell)),
    );
    return values.length > 0 ? { range, values } : { range };
  });
  return { valueRanges };
}
