import { Injectable } from '@nestjs/common';
import { buildPage, type Page } from '../common/pagination.js';
import { Database, type Executor } from '../database/database.js';
import type { UserRow } from '../database/schema/users.js';
import { DeliveriesService } from '../deliveries/deliveries.service.js';
import { MessageReadRepository } from './message-read.repository.js';
import type { ListMessagesQuery, MessageDto, MessageSummaryDto } from './messages.dto.js';
import { mapMessage, mapMessageSummary } from './messages.mapper.js';

@Injectable()
export class MessageQueryService {
  constructor(
    private readonly database: Database,
    private readonly readRepository: MessageReadRepository,
    private readonly deliveriesService: DeliveriesService,
  ) {}

  async listMessages(userId: string, query: ListMessagesQuery): Promise<Page<MessageSummaryDto>> {
    const rows = await this.readRepository.listMessages(userId, query);
    const { items, nextCursor } = buildPage(rows, query.limit, (row) => [row.sortTime, row.id]);
    const occurrences = await this.deliveriesService.findLatestOccurrences(userId, items);
    return {
      items: items.map((row) => mapMessageSummary(row, occurrences.get(row.id))),
      nextCursor,
    };
  }

  async getMessage(
    user: UserRow,
    id: string,
    executor: Executor = this.database,
  ): Promise<MessageDto> {
    const message = await this.readRepository.getMessage(executor, user.id, id);
    const occurrences = await this.deliveriesService.findLatestOccurrences(
      user.id,
      [message],
      executor,
    );
    return mapMessage(message, occurrences.get(id), user.timeZone);
  }
}
