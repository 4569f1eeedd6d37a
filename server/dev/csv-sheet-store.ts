import { isUtf8 } from 'node:buffer';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import Papa from 'papaparse';
import { addMissingTabs, applyCellWrites } from '../src/backup/sheet/sheet-content.js';
import { findTab, isTitleOfDataTab } from '../src/backup/sheet/sheet-format.js';
import type {
  SheetAccount,
  SheetClient,
  SheetStore,
  SheetTab,
} from '../src/backup/sheet/sheet-store.js';
import { ApiError } from '../src/common/errors/api-error.js';

const EXTENSION = '.csv';

/** Stores each spreadsheet as `<rootDirectory>/<spreadsheetId>/<Tab>.csv`. */
export class CsvSheetStore implements SheetStore {
  constructor(
    private readonly rootDirectory: string,
    private readonly serverUrl: string,
  ) {}

  createClient({ userId }: SheetAccount): SheetClient {
    // The id depends on the user alone, so a recreated account finds its sheet, as it does in Drive.
    const spreadsheetId = createHash('sha256').update(userId).digest('hex').slice(0, 16);
    const directory = path.join(this.rootDirectory, spreadsheetId);
    return {
      findSpreadsheet: () => Promise.resolve(existsSync(directory) ? spreadsheetId : null),
      createSpreadsheet: async () => {
        await mkdir(directory, { recursive: true });
        return spreadsheetId;
      },
      readDataTabs: () => readDataTabs(directory),
      writeTabs: async (_spreadsheetId, tabs) => {
        const existingTabs = await listTabs(directory);
        const files = addMissingTabs(tabs, existingTabs).map(({ title, rows }) => ({
          title: findTab(existingTabs, title)?.title ?? title,
          rows,
        }));
        await writeFiles(directory, files);
      },
      writeCells: async (_spreadsheetId, cells) => {
        const titles = new Set(cells.map(({ tabTitle }) => tabTitle));
        const tabs = await Promise.all([...titles].map((title) => readTab(directory, title)));
        await writeFiles(directory, applyCellWrites(tabs, cells));
      },
    };
  }

  getSpreadsheetUrl(spreadsheetId: string): string {
    return `${this.serverUrl}/dev/sheets/${spreadsheetId}`;
  }

  /** Returns the path and the content of each file as plain text. */
  async formatSpreadsheet(spreadsheetId: string): Promise<string> {
    const directory = path.resolve(this.rootDirectory, spreadsheetId);
    if (!existsSync(directory)) throw new ApiError('not_found', 'The spreadsheet does not exist');

    const sections = [
      'Edit these files in a spreadsheet program, then choose Restore in the app.\n',
    ];
    for (const { title } of await listTabs(directory)) {
      const filePath = path.join(directory, title + EXTENSION);
      sections.push(`${filePath}\n${await readFile(filePath, 'utf8')}`);
    }
    return sections.join('\n');
  }
}

async function listTabs(directory: string): Promise<{ title: string }[]> {
  return (await readdir(directory))
    .filter((fileName) => fileName.endsWith(EXTENSION) && !/^[.~]/.test(fileName))
    .map((fileName) => ({ title: path.basename(fileName, EXTENSION) }));
}

async function readDataTabs(directory: string): Promise<SheetTab[]> {
  const tabs = (await listTabs(directory)).filter(({ title }) => isTitleOfDataTab(title));
  return Promise.all(tabs.map(({ title }) => readTab(directory, title)));
}

async function readTab(directory: string, title: string): Promise<SheetTab> {
  const fileName = title + EXTENSION;
  const content = await readFile(path.join(directory, fileName));
  if (!isUtf8(content)) {
    throw new ApiError('validation_failed', `${fileName} must be saved as UTF-8`);
  }
  // Papa Parse expects one kind of line ending, and final ones skew its choice of delimiter.
  const text = content.toString().replaceAll('\r\n', '\n').replace(/\n+$/, '');
  const { data, errors } = Papa.parse<string[]>(text);
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    throw new ApiError('validation_failed', `${fileName}, row ${rowNumber}: ${quoteError.message}`);
  }
  return { title, rows: data };
}

/** Every file is written in full before the first one is replaced. */
async function writeFiles(directory: string, tabs: readonly SheetTab[]): Promise<void> {
  const getPath = ({ title }: SheetTab) => path.join(directory, title + EXTENSION);
  for (const tab of tabs) {
    await writeFile(`${getPath(tab)}.tmp`, `${Papa.unparse(tab.rows, { newline: '\n' })}\n`);
  }
  for (const tab of tabs) await rename(`${getPath(tab)}.tmp`, getPath(tab));
}
