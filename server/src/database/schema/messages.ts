import { sql } from 'drizzle-orm';
import { date, index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns.js';
import { createUserIdColumn } from './users.js';

export const repeatEnum = pgEnum('repeat', [
  'none',
  'daily',
  'weekdays',
  'weekly',
  'monthly',
  'yearly',
]);

export const messageStateEnum = pgEnum('message_state', [
  'scheduled',
  'sending',
  'sent',
  'partial',
  'failed',
  'cancelled',
]);

export const messages = pgTable(
  'messages',
  {
    userId: createUserIdColumn(),
    id: uuid('id').notNull(),
    taskTitle: text('task_title'),
    deadline: date('deadline'),
    body: text('body').notNull(),
    sendAt: createInstantColumn('send_at').notNull(),
    repeat: repeatEnum('repeat').notNull().default('none'),
    repeatUntil: date('repeat_until'),
    nextRunAt: createInstantColumn('next_run_at'),
    state: messageStateEnum('state').notNull().default('scheduled'),
    latestOccurrenceAt: createInstantColumn('latest_occurrence_at'),
    searchText: text('search_text').notNull().default(''),
    createdAt: createInstantColumn('created_at').notNull(),
    updatedAt: createInstantColumn('updated_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('messages_due_idx')
      .on(table.nextRunAt)
      .where(sql`${table.nextRunAt} is not null`),
  ],
);

export type MessageRow = typeof messages.$inferSelect;
export type MessageState = MessageRow['state'];
export type Repeat = MessageRow['repeat'];
