import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { createPageQuerySchema } from './pagination.js';
import { textSchema, uuidSchema } from './schemas.js';

/** The query of a list that is ordered by `(sort_key, id)`, where `sort_key` is a folded name. */
export const namePageQuerySchema = createPageQuerySchema(z.tuple([textSchema, uuidSchema]));

export type NamePageQuery = z.infer<typeof namePageQuerySchema>;

export function getNameCursorKey(row: { sortKey: string; id: string }): NamePageQuery['cursor'] {
  return [row.sortKey, row.id];
}

export function buildNameCursorCondition(
  table: { sortKey: PgColumn; id: PgColumn },
  cursor: NamePageQuery['cursor'],
): SQL | undefined {
  return cursor && sql`(${table.sortKey}, ${table.id}) > (${cursor[0]}, ${cursor[1]})`;
}
