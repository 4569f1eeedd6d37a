import { z } from 'zod';
import { createParsedSchema } from './schemas.js';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Encodes the sort key of a page's last row. A `Date` in the key becomes its ISO string. */
export function encodeCursor(key: unknown): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

function decodeCursor(cursor: string): unknown {
  return JSON.parse(Buffer.from(cursor, 'base64url').toString());
}

/** The `cursor` and `limit` query parameters. `cursor` is parsed to the output of `keySchema`. */
export function createPageQuerySchema<Key>(keySchema: z.ZodType<Key>) {
  return z.object({
    cursor: createParsedSchema(
      z.string(),
      (cursor) => keySchema.parse(decodeCursor(cursor)),
      'must be the nextCursor of a previous page',
    ).optional(),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  });
}

export function createPageSchema<ItemSchema extends z.ZodType>(id: string, itemSchema: ItemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).meta({ id });
}

/** `rows` is the result of a query for `limit + 1` rows; the extra row shows that a page follows. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > limit && lastItem !== undefined;
  return { items, nextCursor: hasNextPage ? encodeCursor(getKey(lastItem)) : null };
}
