import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { ApiError } from '../common/errors/api-error.js';
import { buildNameCursorCondition } from '../common/name-pagination.js';
import { buildSearchCondition, buildSearchText, foldText } from '../common/text-search.js';
import { splitIntoBatches } from '../database/batches.js';
import type { Executor, Transaction } from '../database/database.js';
import { type TemplateRow, templates } from '../database/schema/templates.js';
import { buildUpsertSet } from '../database/upsert-set.js';
import type { ListTemplatesQuery } from './templates.dto.js';

export type TemplateRecord = Pick<TemplateRow, 'id' | 'title' | 'body' | 'updatedAt'>;

const TEMPLATE_UPSERT_SET = buildUpsertSet({
  title: templates.title,
  body: templates.body,
  sortKey: templates.sortKey,
  searchText: templates.searchText,
  updatedAt: templates.updatedAt,
});

@Injectable()
export class TemplatesRepository {
  /** Returns up to `limit + 1` rows, so that the caller can tell whether a page follows. */
  listTemplates(
    executor: Executor,
    userId: string,
    { search, cursor, limit }: ListTemplatesQuery,
  ): Promise<TemplateRow[]> {
    return executor
      .select()
      .from(templates)
      .where(
        and(
          eq(templates.userId, userId),
          buildNameCursorCondition(templates, cursor),
          buildSearchCondition(templates.searchText, search),
        ),
      )
      .orderBy(templates.sortKey, templates.id)
      .limit(limit + 1);
  }

  async findTemplate(
    executor: Executor,
    userId: string,
    id: string,
  ): Promise<TemplateRow | undefined> {
    const [template] = await executor
      .select()
      .from(templates)
      .where(and(eq(templates.userId, userId), eq(templates.id, id)));
    return template;
  }

  async getTemplate(executor: Executor, userId: string, id: string): Promise<TemplateRow> {
    const template = await this.findTemplate(executor, userId, id);
    if (!template) {
      throw new ApiError('not_found', `Template ${id} does not exist`);
    }
    return template;
  }

  /** Inserts or replaces templates. */
  async saveTemplates(
    transaction: Transaction,
    userId: string,
    records: TemplateRecord[],
  ): Promise<void> {
    for (const batch of splitIntoBatches(records)) {
      const rows = batch.map((record) => ({
        ...record,
        userId,
        sortKey: foldText(record.title),
        searchText: buildSearchText([record.title, record.body]),
      }));
      await transaction
        .insert(templates)
        .values(rows)
        .onConflictDoUpdate({ target: [templates.userId, templates.id], set: TEMPLATE_UPSERT_SET });
    }
  }

  async deleteTemplate(transaction: Transaction, userId: string, id: string): Promise<void> {
    await transaction
      .delete(templates)
      .where(and(eq(templates.userId, userId), eq(templates.id, id)));
  }
}
