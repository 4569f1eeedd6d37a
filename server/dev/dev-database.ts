import { DatabaseError } from 'pg';
import { exitWithError } from '../src/config/environment.js';
import { runWithConnection } from '../src/database/run-with-connection.js';
import { createDatabase } from '../test/support/database-admin.js';

const INVALID_CATALOG_NAME = '3D000';

/** Creates the database of `databaseUrl` if it is missing. Exits when the server is unreachable. */
export async function ensureDatabaseOrExit(databaseUrl: string): Promise<void> {
  try {
    await ensureDatabase(databaseUrl);
  } catch (error) {
    const { host } = new URL(databaseUrl);
    exitWithError(
      `Cannot use PostgreSQL at ${host} (${getErrorReason(error)}). Start it, or correct DATABASE_URL.`,
    );
  }
}

async function ensureDatabase(databaseUrl: string): Promise<void> {
  if (await checkDatabaseExists(databaseUrl)) return;
  try {
    await createDatabase(databaseUrl);
  } catch (error) {
    // Another dev server may have created it first.
    if (!(await checkDatabaseExists(databaseUrl))) throw error;
  }
}

async function checkDatabaseExists(databaseUrl: string): Promise<boolean> {
  try {
    await runWithConnection(databaseUrl, (client) => client.query('select 1'));
    return true;
  } catch (error) {
    if (error instanceof DatabaseError && error.code === INVALID_CATALOG_NAME) {
      return false;
    }
    throw error;
  }
}

/** A host name with several addresses fails with an `AggregateError` that has no message. */
function getErrorReason(error: unknown): string {
  if (error instanceof AggregateError) {
    return getErrorReason(error.errors[0]);
  }
  return error instanceof Error ? error.message : String(error);
}
