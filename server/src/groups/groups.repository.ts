import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { ApiError } from '../common/errors/api-error.js';
import { buildNameCursorCondition, type NamePageQuery } from '../common/name-pagination.js';
import { foldText } from '../common/text-search.js';
import { splitIntoBatches } from '../database/batches.js';
import type { Executor, Transaction } from '../database/database.js';
import { groupMembers } from '../database/schema/group-members.js';
import { type GroupRow, groups } from '../database/schema/groups.js';
import { unnestRows } from '../database/unnest-rows.js';
import { buildUpsertSet } from '../database/upsert-set.js';
import type { Member } from './groups.dto.js';

export type GroupRecord = Omit<GroupRow, 'userId' | 'sortKey'> & { members: Member[] };

const isMemberOfGroup = and(
  eq(groupMembers.userId, groups.userId),
  eq(groupMembers.groupId, groups.id),
);
const memberJson = sql`json_build_object(
  'id', ${groupMembers.id},
  'name', ${groupMembers.name},
  'phoneE164', ${groupMembers.phoneE164})`;

const groupColumns = {
  ...getTableColumns(groups),
  members: sql<Member[]>`(
    select coalesce(json_agg(${memberJson} order by ${groupMembers.position}), '[]')
    from ${groupMembers} where ${isMemberOfGroup})`,
};

const GROUP_UPSERT_SET = buildUpsertSet({
  name: groups.name,
  sortKey: groups.sortKey,
  updatedAt: groups.updatedAt,
});

@Injectable()
export class GroupsRepository {
  /** Returns up to `limit + 1` rows, so that the caller can tell whether a page follows. */
  listGroups(
    executor: Executor,
    userId: string,
    { cursor, limit }: NamePageQuery,
  ): Promise<(GroupRow & GroupRecord)[]> {
    return executor
      .select(groupColumns)
      .from(groups)
      .where(and(eq(groups.userId, userId), buildNameCursorCondition(groups, cursor)))
      .orderBy(groups.sortKey, groups.id)
      .limit(limit + 1);
  }

  async findGroup(
    executor: Executor,
    userId: string,
    id: string,
  ): Promise<GroupRecord | undefined> {
    const [group] = await executor
      .select(groupColumns)
      .from(groups)
      .where(and(eq(groups.userId, userId), eq(groups.id, id)));
    return group;
  }

  async getGroup(executor: Executor, userId: string, id: string): Promise<GroupRecord> {
    const group = await this.findGroup(executor, userId, id);
    if (!group) {
      throw new ApiError('not_found', `Group ${id} does not exist`);
    }
    return group;
  }

  /** Inserts or replaces groups, together with their members. */
  async saveGroups(
    transaction: Transaction,
    userId: string,
    records: GroupRecord[],
  ): Promise<void> {
    for (const batch of splitIntoBatches(records)) {
      await transaction
        .insert(groups)
        .values(batch.map((record) => ({ ...record, userId, sortKey: foldText(record.name) })))
        .onConflictDoUpdate({ target: [groups.userId, groups.id], set: GROUP_UPSERT_SET });
      await this.replaceMembers(transaction, userId, batch);
    }
  }

  async deleteGroup(transaction: Transaction, userId: string, id: string): Promise<void> {
    await transaction.delete(groups).where(and(eq(groups.userId, userId), eq(groups.id, id)));
  }

  private async replaceMembers(
    transaction: Transaction,
    userId: string,
    records: GroupRecord[],
  ): Promise<void> {
    const groupIds = records.map(({ id }) => id);
    await transaction
      .delete(groupMembers)
      .where(and(eq(groupMembers.userId, userId), inArray(groupMembers.groupId, groupIds)));

    const rows = records.flatMap(({ id: groupId, members }) =>
      members.map((member, position) => ({ ...member, groupId, position })),
    );
    const memberRows = unnestRows('member', rows, {
      groupId: 'uuid',
      id: 'uuid',
      position: 'integer',
      name: 'text',
      phoneE164: 'text',
    });
    await transaction.execute(sql`
      INSERT INTO group_members (user_id, group_id, id, position, name, phone_e164)
      SELECT ${userId}, member.* FROM ${memberRows}`);
  }
}
