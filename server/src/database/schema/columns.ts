import { timestamp } from 'drizzle-orm/pg-core';

/** Millisecond precision matches `Date`, so a value that was read compares equal in a later query. */
export function createInstantColumn(columnName: string) {
  return timestamp(columnName, { withTimezone: true, precision: 3 });
}
