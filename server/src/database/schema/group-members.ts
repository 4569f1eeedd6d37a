import { foreignKey, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { groups } from './groups.js';

export const groupMembers = pgTable(
  'group_members',
  {
    userId: text('user_id').notNull(),
    groupId: uuid('group_id').notNull(),
    id: uuid('id').notNull(),
    position: integer('position').notNull(),
    name: text('name').notNull(),
    phoneE164: text('phone_e164').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.groupId, table.phoneE164] }),
    foreignKey({
      name: 'group_members_group_fk',
      columns: [table.userId, table.groupId],
      foreignColumns: [groups.userId, groups.id],
    }).onDelete('cascade'),
  ],
);
