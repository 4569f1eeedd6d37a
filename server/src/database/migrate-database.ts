import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runWithConnection } from './run-with-connection.js';

/** Applies the pending files of `migrations/`, which is resolved from the working directory. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWithConnection(databaseUrl, async (client) => {
    // Serializes concurrent deployments. Closing the connection releases the lock.
    await client.query(`select pg_advisory_lock(hashtext('sendcue_migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: 'migrations' });
  });
}
