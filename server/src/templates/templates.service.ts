import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import {
  assertNotStale,
  isStaleWrite,
  resolveUpdatedAt,
  type WriteStamp,
} from '../common/last-write-wins.js';
import { getNameCursorKey } from '../common/name-pagination.js';
import { buildPage, type Page } from '../common/pagination.js';
import { Database } from '../database/database.js';
import { runWithUserLock } from '../database/user-lock.js';
import {
  type CreateTemplateRequest,
  type ListTemplatesQuery,
  mapTemplate,
  type TemplateDto,
  type UpdateTemplateRequest,
} from './templates.dto.js';
import { TemplatesRepository } from './templates.repository.js';

@Injectable()
export class TemplatesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly templatesRepository: TemplatesRepository,
  ) {}

  async listTemplates(userId: string, query: ListTemplatesQuery): Promise<Page<TemplateDto>> {
    const rows = await this.templatesRepository.listTemplates(this.database, userId, query);
    const { items, nextCursor } = buildPage(rows, query.limit, getNameCursorKey);
    return { items: items.map(mapTemplate), nextCursor };
  }

  async getTemplate(userId: string, id: string): Promise<TemplateDto> {
    return mapTemplate(await this.templatesRepository.getTemplate(this.database, userId, id));
  }

  /** A request with a known `id` is a replay, and returns the stored template unchanged. */
  createTemplate(userId: string, request: CreateTemplateRequest): Promise<TemplateDto> {
    return runWithUserLock(this.database, userId, async (transaction) => {
      const { id = randomUUID(), title, body } = request;
      const stored = await this.templatesRepository.findTemplate(transaction, userId, id);
      if (stored) return mapTemplate(stored);

      const updatedAt = resolveUpdatedAt(request, this.clock.getCurrentTime());
      const template = { id, title, body, updatedAt };
      await this.templatesRepository.saveTemplates(transaction, userId, [template]);
      return mapTemplate(template);
    });
  }

  updateTemplate(userId: string, id: string, request: UpdateTemplateRequest): Promise<TemplateDto> {
    return runWithUserLock(this.database, userId, async (transaction) => {
      const stored = await this.templatesRepository.getTemplate(transaction, userId, id);
      const { title = stored.title, body = stored.body } = request;
      const isUnchanged = title === stored.title && body === stored.body;
      if (isUnchanged && isStaleWrite(request, stored)) return mapTemplate(stored);
      assertNotStale(request, stored);

      const updatedAt = resolveUpdatedAt(request, this.clock.getCurrentTime());
      const template = { id, title, body, updatedAt };
      await this.templatesRepository.saveTemplates(transaction, userId, [template]);
      return mapTemplate(template);
    });
  }

  deleteTemplate(userId: string, id: string, request: WriteStamp): Promise<void> {
    return runWithUserLock(this.database, userId, async (transaction) => {
      assertNotStale(request, await this.templatesRepository.getTemplate(transaction, userId, id));
      await this.templatesRepository.deleteTemplate(transaction, userId, id);
    });
  }
}
