// Runs the dev entry on a temporary database, which is dropped when the server stops.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { dropDatabase, generateDatabaseUrl } from '../test/support/database-admin.js';
import { ensureDatabaseOrExit } from './dev-database.js';

const databaseUrl = generateDatabaseUrl('sendcue_e2e');
await ensureDatabaseOrExit(databaseUrl);

const server = fork(new URL('main.js', import.meta.url), {
  env: { ...process.env, DATABASE_URL: databaseUrl },
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  process.on(signal, () => server.kill(signal));
}
await once(server, 'exit');

await dropDatabase(databaseUrl);
process.exitCode = server.exitCode ?? 0;
