import type { AccountRecords } from '../account-records.js';
import { parseTable } from '../parsing/table.js';
import { DATA_TAB_NAMES } from '../sheet/sheet-format.js';
import type { CellWrite, SheetTab } from '../sheet/sheet-store.js';
import { buildIdWrites, buildParentWrites } from './cell-writes.js';
import { planGroups } from './plan-groups.js';
import { planMessages } from './plan-messages.js';
import { buildPlanReport, type PlanReport } from './plan-report.js';
import { planTemplates } from './plan-templates.js';
import { listChangedRecords, type PlanContext } from './planned-row.js';

export interface RestorePlan {
  report: PlanReport;
  /** The records to insert or replace. */
  records: AccountRecords;
  /** The assigned ids, to write to the sheet before `records` are saved. */
  cellWrites: CellWrite[];
  /** Whether rejected rows, titles or notes will still exist only in the sheet afterwards. */
  hasUnrestoredCells: boolean;
}

/**
 * Compares the sheet with the stored records. The result depends on the arguments alone; the
 * function is asynchronous only to yield the event loop during a large sheet.
 */
export async function buildRestorePlan(
  tabs: readonly SheetTab[],
  stored: AccountRecords,
  context: PlanContext,
): Promise<RestorePlan> {
  const tables = {
    Messages: await parseTable(tabs, 'Messages'),
    Recipients: await parseTable(tabs, 'Recipients'),
    Groups: await parseTable(tabs, 'Groups'),
    Members: await parseTable(tabs, 'Members'),
    Templates: await parseTable(tabs, 'Templates'),
  };
  const messagePlan = await planMessages(tables, stored.messages, context);
  const groupPlan = await planGroups(tables, stored.groups, context);
  const plannedRows = {
    Messages: messagePlan.parentRows,
    Recipients: messagePlan.personRows,
    Groups: groupPlan.parentRows,
    Members: groupPlan.personRows,
    Templates: await planTemplates(tables.Templates, stored.templates, context),
  };

  const report = await buildPlanReport(tables, plannedRows);
  return {
    report,
    hasUnrestoredCells:
      report.rejections.length > 0 || Object.values(tables).some((table) => table.hasIgnoredCells),
    records: {
      messages: messagePlan.records,
      groups: groupPlan.records,
      templates: listChangedRecords(plannedRows.Templates),
    },
    cellWrites: [
      ...DATA_TAB_NAMES.flatMap((name) => buildIdWrites(tables[name], plannedRows[name])),
      ...buildParentWrites(tables.Recipients, messagePlan),
      ...buildParentWrites(tables.Members, groupPlan),
    ],
  };
}
