import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { type BenchContext, runWithBenchContext } from '../../bench/support/bench-context.js';
import { seedMessages, waitUntilDrained } from '../../bench/support/seed-messages.js';
import { deliveries } from '../../src/database/schema/deliveries.js';
import { dropConnections, waitForSendCount } from './inject-faults.js';

function seedDueMessages({ database }: BenchContext): Promise<void> {
  return seedMessages(database, {
    userIdPrefix: 'user',
    userCount: 2000,
    firstDueAtMs: Date.now(),
  });
}

function countSentDeliveries({ database }: BenchContext): Promise<number> {
  return database.$count(deliveries, eq(deliveries.state, 'sent'));
}

describe('a server process records every accepted send', () => {
  it('when it receives SIGTERM', () =>
    runWithBenchContext(async (context) => {
      await seedDueMessages(context);
      const server = await context.startServer({ sendDurationMs: 1000 });
      await waitForSendCount(context, 50);

      await server.stop('SIGTERM');

      expect(await countSentDeliveries(context)).toBe(context.sendLog.countSends());
    }));

  it('when its database connections are dropped', () =>
    runWithBenchContext(async (context) => {
      await seedDueMessages(context);
      await context.startServer({ config: { sendTimeoutMs: 2000, logLevel: 'silent' } });

      await dropConnections(context, 150);
      await waitUntilDrained(context.database);

      expect(await countSentDeliveries(context)).toBe(context.sendLog.countSends());
    }));
});
