import { and, gt, isNull } from 'drizzle-orm';
import type { Database } from '../src/database/database.js';
import { users } from '../src/database/schema/users.js';
import { MAX_SEND_DELAY_SEC } from '../src/rules/limits.js';

/**
 * A restart returns `DevClock` to the real time. A delay that began while the clock was months
 * ahead would otherwise block that user's new messages for months.
 */
export async function resetFutureSendDelays(database: Database, currentTime: Date): Promise<void> {
  const latestDelayEnd = new Date(currentTime.getTime() + MAX_SEND_DELAY_SEC * 1000);
  await database
    .update(users)
    .set({ nextSendAt: null })
    .where(and(gt(users.nextSendAt, latestDelayEnd), isNull(users.nextDueAt)));
}
