import { sql } from 'drizzle-orm';
import type { BenchContext } from '../../bench/support/bench-context.js';
import { seedMessages, waitUntilDrained } from '../../bench/support/seed-messages.js';
import { SERVER_APPLICATION_NAME, type ServerProcess } from '../../bench/support/server-process.js';
import { deliveries } from '../../src/database/schema/deliveries.js';
import { messages } from '../../src/database/schema/messages.js';
import { waitUntil } from '../support/wait-until.js';

export const DELIVERY_COUNT = 10_000;
export const SEND_DELAY_MS = 1000;

const USER_COUNT = 500;
const MESSAGES_PER_USER = 2;
const PROCESS_COUNT = 2;
const KILL_COUNT = 50;
const CONNECTION_DROP_COUNT = 10;
/** Faults are triggered by the send count, so that they hit sends in flight on any machine. */
const SENDS_PER_KILL = 100;
const SENDS_PER_CONNECTION_DROP = 900;
const SEND_CONCURRENCY = 10;
const SEND_TIMEOUT_MS = 2000;
const PROGRESS_TIMEOUT_MS = 300_000;

export type FaultReport = Awaited<ReturnType<typeof injectFaults>>;

/** Sends `DELIVERY_COUNT` texts while it kills server processes and drops their connections. */
export async function injectFaults(context: BenchContext) {
  const { database, sendLog } = context;
  await seedMessages(database, {
    userIdPrefix: 'user',
    userCount: USER_COUNT,
    messagesPerUser: MESSAGES_PER_USER,
    recipientsPerMessage: DELIVERY_COUNT / USER_COUNT / MESSAGES_PER_USER,
    sendDelaySec: SEND_DELAY_MS / 1000,
    firstDueAtMs: Date.now(),
  });

  const [droppedConnectionCount, ...serverLists] = await Promise.all([
    dropConnections(context, SENDS_PER_CONNECTION_DROP),
    ...Array.from({ length: PROCESS_COUNT }, () => killAndRestartServer(context)),
  ]);
  await waitUntilDrained(database);

  return {
    droppedConnectionCount,
    exitCodes: serverLists.flat().flatMap((server) => server.getExitCode() ?? []),
    sends: sendLog.readSends(),
    deliveries: await database.select().from(deliveries),
    messages: await database.select().from(messages),
  };
}

/** Returns every process that it started. The last one keeps running. */
async function killAndRestartServer(context: BenchContext): Promise<ServerProcess[]> {
  const servers: ServerProcess[] = [];
  for (;;) {
    const server = await context.startServer({
      config: {
        sendConcurrency: SEND_CONCURRENCY,
        sendTimeoutMs: SEND_TIMEOUT_MS,
        logLevel: 'silent',
      },
    });
    servers.push(server);
    if (servers.length > KILL_COUNT / PROCESS_COUNT) return servers;

    await waitForSendCount(context, context.sendLog.countSends() + SENDS_PER_KILL);
    await server.stop('SIGKILL');
  }
}

/** Terminates the servers' connections to the test's own database, and returns their count. */
export async function dropConnections(
  context: BenchContext,
  sendsPerDrop: number,
): Promise<number> {
  let connectionCount = 0;
  for (let dropNumber = 1; dropNumber <= CONNECTION_DROP_COUNT; dropNumber += 1) {
    await waitForSendCount(context, dropNumber * sendsPerDrop);
    const { rows } = await context.database.execute(sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = ${SERVER_APPLICATION_NAME}`);
    connectionCount += rows.length;
  }
  return connectionCount;
}

export function waitForSendCount({ sendLog }: BenchContext, sendCount: number): Promise<void> {
  return waitUntil(() => sendLog.countSends() >= sendCount, PROGRESS_TIMEOUT_MS);
}
