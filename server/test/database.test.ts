import type { Client } from 'pg';
import { describe, expect, it } from 'vitest';
import type { Executor } from '../src/database/database.js';
import { migrateDatabase } from '../src/database/migrate-database.js';
import { runWithConnection } from '../src/database/run-with-connection.js';
import { createDatabase, dropDatabase, generateDatabaseUrl } from './support/database-admin.js';
import { createTestApp } from './support/test-app.js';
import { testDatabaseUrl } from './support/test-database.js';
import { waitUntil } from './support/wait-until.js';

async function createSingleConnectionDatabase() {
  const { database } = await createTestApp({ config: { databasePoolSize: 1 } });
  return database;
}

async function terminateConnections(): Promise<void> {
  await runWithConnection(testDatabaseUrl, (client) =>
    client.query(`select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`),
  );
}

async function selectOne(executor: Executor): Promise<unknown> {
  const { rows } = await executor.execute('select 1 as value');
  return rows[0]?.value;
}

describe('Database', () => {
  it('replaces a connection that drops while idle', async () => {
    const database = await createSingleConnectionDatabase();
    await selectOne(database);

    await terminateConnections();
    await waitUntil(() => database.pool.totalCount === 0);

    expect(await selectOne(database)).toBe(1);
  });

  it('replaces a connection that drops during a transaction', async () => {
    const database = await createSingleConnectionDatabase();

    await expect(database.transaction(terminateConnections)).rejects.toThrow('Failed query');

    expect(await selectOne(database)).toBe(1);
  });

  it('discards a connection that stops answering during a transaction', async () => {
    const databaseUrl = new URL(testDatabaseUrl);
    databaseUrl.searchParams.set('query_timeout', '100');
    const { database } = await createTestApp({ config: { databaseUrl: databaseUrl.href } });

    const transaction = database.transaction((executor) => executor.execute('select pg_sleep(60)'));

    await expect(transaction).rejects.toThrow('Failed query');
    expect(database.pool.totalCount).toBe(0);
  });

  it('replaces a connection that drops at BEGIN', async () => {
    const database = await createSingleConnectionDatabase();
    database.pool.once('acquire', (client: Client) => void client.end());

    await expect(database.transaction(selectOne)).rejects.toThrow('Failed query: begin');

    expect(await selectOne(database)).toBe(1);
  });
});

describe('the schema', () => {
  // With few rows per user in its statistics, PostgreSQL prefers any index that starts with user_id.
  it('leaves a foreign key check no index but the primary key', async () => {
    const { rows } = await runWithConnection(testDatabaseUrl, (client) =>
      client.query(`select distinct indexrelid::regclass::text as index_name
        from pg_constraint join pg_index on indrelid = confrelid
        where contype = 'f' and not indisprimary and indpred is null and indkey[0] = any(confkey)`),
    );

    expect(rows).toEqual([]);
  });
});

describe('migrateDatabase', () => {
  it('succeeds in two processes at once', async ({ onTestFinished }) => {
    const databaseUrl = generateDatabaseUrl('sendcue_test');
    await createDatabase(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));

    const results = await Promise.allSettled([
      migrateDatabase(databaseUrl),
      migrateDatabase(databaseUrl),
    ]);

    expect(results).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
  });
});
