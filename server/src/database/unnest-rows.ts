import { type SQL, sql } from 'drizzle-orm';

/**
 * Returns `rows` as a SQL relation named `alias`, with one quoted column per key of `columnTypes`.
 * Each column is bound as one array, so the statement's size is independent of the row count.
 */
export function unnestRows<Row>(
  alias: string,
  rows: readonly Row[],
  columnTypes: Partial<Record<keyof Row, string>>,
): SQL {
  const columns = Object.entries(columnTypes) as [keyof Row & string, string][];
  const arrays = columns.map(
    ([key, type]) => sql`${sql.param(rows.map((row) => row[key]))}::${sql.raw(type)}[]`,
  );
  const names = columns.map(([key]) => sql.identifier(key));
  return sql`unnest${arrays} AS ${sql.identifier(alias)} ${names}`;
}
