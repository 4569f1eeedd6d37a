import { createHash } from 'node:crypto';
import { truncateText } from '../account-records.js';
import type { TabError } from '../parsing/rejection.js';
import type { Table } from '../parsing/table.js';
import { getCellText } from '../parsing/text-cell.js';
import type { RestoreChange, RestorePreview, RestoreRejection } from '../restore.dto.js';
import { DATA_TAB_NAMES, type DataTabName, TAB_COLUMNS } from '../sheet/sheet-format.js';
import { forEachInSlices } from '../time-slices.js';
import type { PlannedRow, RowChange } from './planned-row.js';

export type PlanReport = Omit<RestorePreview, 'spreadsheetUrl'>;

const MAX_VALUE_LENGTH = 80;
const RECORD_KINDS: Record<DataTabName, RestoreChange['kind']> = {
  Messages: 'message',
  Recipients: 'recipient',
  Groups: 'group',
  Members: 'member',
  Templates: 'template',
};

export async function buildPlanReport(
  tables: Record<DataTabName, Table>,
  plannedRows: Record<DataTabName, PlannedRow<unknown>[]>,
): Promise<PlanReport> {
  const changes: RestoreChange[] = [];
  const rejections: RestoreRejection[] = [];
  let unchangedCount = 0;

  for (const tab of DATA_TAB_NAMES) {
    const tabError = tables[tab].error;
    if (tabError) rejections.push(mapRejection(tab, tabError));
    await forEachInSlices(plannedRows[tab], ({ row, outcome }) => {
      if (outcome.error) {
        const value = getCellText(row.cells[outcome.error.column]);
        rejections.push(mapRejection(tab, { ...outcome.error, rowNumber: row.rowNumber, value }));
      } else if (outcome.value) {
        changes.push(mapChange(tab, row.rowNumber, outcome.value));
      } else {
        unchangedCount += 1;
      }
    });
  }

  const addCount = changes.filter(({ action }) => action === 'add').length;
  return {
    addCount,
    updateCount: changes.length - addCount,
    unchangedCount,
    changes,
    rejections,
    missingParts: Object.values(tables).flatMap(listMissingParts),
    planHash: await computePlanHash(changes, rejections),
  };
}

function mapChange(tab: DataTabName, rowNumber: number, change: RowChange<unknown>): RestoreChange {
  return {
    action: change.storedId ? 'update' : 'add',
    kind: RECORD_KINDS[tab],
    tab,
    rowNumber,
    recordId: change.storedId ?? null,
    label: change.label,
    parent: change.parent ?? null,
    fields: change.fields,
    schedule: change.schedule ?? null,
    warning: change.warning ?? null,
  };
}

function mapRejection(tab: DataTabName, error: TabError): RestoreRejection {
  return {
    tab,
    rowNumber: error.rowNumber,
    code: error.code,
    column: error.column,
    value: truncateText(error.value, MAX_VALUE_LENGTH),
    readings: error.readings ?? [],
    limit: error.limit ?? null,
    otherRowNumber: error.otherRowNumber ?? null,
  };
}

function listMissingParts({ name, columns, error }: Table): PlanReport['missingParts'] {
  if (error) return [];
  if (columns.length === 0) return [{ tab: name, column: null }];
  return TAB_COLUMNS[name]
    .filter((column) => column !== 'messagePreview' && !columns.includes(column))
    .map((column) => ({ tab: name, column }));
}

/** Ids of added records are not hashed, so writing them to the sheet keeps a preview valid. */
async function computePlanHash(
  changes: readonly RestoreChange[],
  rejections: readonly RestoreRejection[],
): Promise<string> {
  const hash = createHash('sha256');
  await forEachInSlices(changes, (change) => hash.update(JSON.stringify(change)));
  await forEachInSlices(rejections, (rejection) => hash.update(JSON.stringify(rejection)));
  return hash.digest('hex');
}
