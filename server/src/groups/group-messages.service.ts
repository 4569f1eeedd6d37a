import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { runWithUserLock } from '../database/user-lock.js';
import { MessageReadRepository } from '../messages/message-read.repository.js';
import { MessageWriteRepository } from '../messages/message-write.repository.js';
import { normalizePeople } from '../people/people.js';
import { planGroupChange } from './group-change.js';
import type {
  GroupChangeRequest,
  GroupChangeResultDto,
  GroupUsageDto,
} from './group-messages.dto.js';
import { GroupsRepository } from './groups.repository.js';

/** Applies a group edit to the scheduled messages that were addressed to the group. */
@Injectable()
export class GroupMessagesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly groupsRepository: GroupsRepository,
    private readonly messageReadRepository: MessageReadRepository,
    private readonly messageWriteRepository: MessageWriteRepository,
  ) {}

  async getGroupUsage(userId: string, groupId: string): Promise<GroupUsageDto> {
    const group = await this.groupsRepository.getGroup(this.database, userId, groupId);
    return {
      messageCount: await this.messageReadRepository.countScheduledGroupMessages(userId, group.id),
    };
  }

  updateGroupMessages(
    userId: string,
    groupId: string,
    request: GroupChangeRequest,
  ): Promise<GroupChangeResultDto> {
    return runWithUserLock(this.database, userId, async (transaction, user) => {
      const group = await this.groupsRepository.getGroup(transaction, userId, groupId);
      const change = { ...request, groupId, added: normalizePeople(request.added, 'added', user) };
      const messages = await this.messageReadRepository.listScheduledGroupMessages(
        transaction,
        userId,
        group.id,
      );

      const { updatedMessages, skipped } = planGroupChange(
        messages,
        change,
        this.clock.getCurrentTime(),
      );
      await this.messageWriteRepository.saveMessages(transaction, userId, updatedMessages);
      return { updatedCount: updatedMessages.length, skipped };
    });
  }
}
