import { randomUUID } from 'node:crypto';
import type { AccountRecords } from '../../src/backup/account-records.js';
import type { PlanContext } from '../../src/backup/planning/planned-row.js';
import { buildRestorePlan, type RestorePlan } from '../../src/backup/planning/restore-plan.js';
import type { SheetTab } from '../../src/backup/sheet/sheet-store.js';
import { DEFAULT_START_TIME } from '../fakes/fake-clock.js';

/** Plans a restore for a user in New York with a US number. */
export function planSheet(
  tabs: SheetTab[],
  stored: Partial<AccountRecords> = {},
  context: Partial<PlanContext> = {},
): Promise<RestorePlan> {
  return buildRestorePlan(
    tabs,
    { messages: [], groups: [], templates: [], ...stored },
    {
      currentTime: DEFAULT_START_TIME,
      timeZone: 'America/New_York',
      region: 'US',
      formerOccurrences: new Map(),
      createId: randomUUID,
      ...context,
    },
  );
}
