import { pgTable, text } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns.js';

/** Numbers that replied STOP. They belong to no user, because all users share one sending number. */
export const optOuts = pgTable('opt_outs', {
  phoneE164: text('phone_e164').primaryKey(),
  createdAt: createInstantColumn('created_at').notNull(),
});
