import { sql } from 'drizzle-orm';
import type { Database } from '../../src/database/database.js';

/** Returns, as sorted `<table> <row>` strings, every row of any table that contains `userId`. */
export async function dumpUserRows(database: Database, userId: string): Promise<string[]> {
  const tables = await database.execute<{ name: string }>(
    `select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const selects = tables.rows.map(
    ({
      name,
    }) => sql`select ${name} || ' ' || record::text as line from ${sql.identifier(name)} record
      where strpos(record::text, ${userId}) > 0`,
  );
  const { rows } = await database.execute<{ line: string }>(sql.join(selects, sql` union all `));
  return rows.map(({ line }) => line).sort();
}
