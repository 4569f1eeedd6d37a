import { inArray, sql } from 'drizzle-orm';
import {
  date,
  index,
  type PgColumn,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { REPEATS } from '../../messages/schedule.js';
import { createInstantColumn } from './columns.js';
import { createUserIdColumn } from './users.js';

export const repeatEnum = pgEnum('repeat', REPEATS);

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
    createdAt: createInstantColumn('created_at').notNull(),
    updatedAt: createInstantColumn('updated_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('messages_due_idx')
      .on(table.nextRunAt)
      .where(sql`${table.nextRunAt} is not null`),
    ...Object.entries(defineMessageLists(table)).map(([listName, { condition, sortTime }]) =>
      index(`messages_${listName}_idx`).on(table.userId, sortTime, table.id).where(condition),
    ),
  ],
);

export type MessageRow = typeof messages.$inferSelect;
export type MessageState = MessageRow['state'];

/**
 * Defines which messages each list holds and the time that orders it. The list's query and its
 * index are both built from this, because PostgreSQL uses the index only if they match.
 */
export function defineMessageLists({
  state,
  repeat,
  sendAt,
  nextRunAt,
  latestOccurrenceAt,
  createdAt,
}: Record<
  'state' | 'repeat' | 'sendAt' | 'nextRunAt' | 'latestOccurrenceAt' | 'createdAt',
  PgColumn
>) {
  return {
    upcoming: {
      condition: sql`${state} in ('scheduled', 'sending')`,
      sortTime: sql`(case when ${state} = 'sending' then ${latestOccurrenceAt} else ${nextRunAt} end)`,
      isAscending: true,
    },
    sent: {
      condition: sql`${latestOccurrenceAt} is not null and (${state} in ('sent', 'partial', 'scheduled') or (${state} = 'sending' and ${repeat} <> 'none'))`,
      sortTime: sql`${latestOccurrenceAt}`,
      isAscending: false,
    },
    cancelled_or_failed: {
      condition: sql`${state} in ('cancelled', 'failed')`,
      sortTime: sql`coalesce(${latestOccurrenceAt}, ${sendAt})`,
      isAscending: false,
    },
    all: {
      // Always true. It keeps foreign key checks off this index, in which each would scan all of
      // the user's messages.
      condition: inArray(state, messageStateEnum.enumValues).inlineParams(),
      sortTime: sql`${createdAt}`,
      isAscending: false,
    },
  };
}
