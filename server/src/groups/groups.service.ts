import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import {
  assertNotStale,
  isStaleWrite,
  resolveUpdatedAt,
  type WriteStamp,
} from '../common/last-write-wins.js';
import { getNameCursorKey, type NamePageQuery } from '../common/name-pagination.js';
import { buildPage, type Page } from '../common/pagination.js';
import { Database } from '../database/database.js';
import { runWithUserLock } from '../database/user-lock.js';
import { assignPersonIds, normalizePeople } from '../people/people.js';
import {
  type CreateGroupRequest,
  type GroupDto,
  mapGroup,
  type UpdateGroupRequest,
} from './groups.dto.js';
import { GroupsRepository } from './groups.repository.js';

@Injectable()
export class GroupsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly groupsRepository: GroupsRepository,
  ) {}

  async listGroups(userId: string, query: NamePageQuery): Promise<Page<GroupDto>> {
    const rows = await this.groupsRepository.listGroups(this.database, userId, query);
    const { items, nextCursor } = buildPage(rows, query.limit, getNameCursorKey);
    return { items: items.map(mapGroup), nextCursor };
  }

  async getGroup(userId: string, id: string): Promise<GroupDto> {
    return mapGroup(await this.groupsRepository.getGroup(this.database, userId, id));
  }

  /** A request with a known `id` is a replay, and returns the stored group unchanged. */
  createGroup(userId: string, request: CreateGroupRequest): Promise<GroupDto> {
    return runWithUserLock(this.database, userId, async (transaction, user) => {
      const { id = randomUUID(), name } = request;
      const stored = await this.groupsRepository.findGroup(transaction, userId, id);
      if (stored) return mapGroup(stored);

      const createdAt = this.clock.getCurrentTime();
      const members = assignPersonIds(normalizePeople(request.members, 'members', user));
      const group = {
        id,
        name,
        members,
        createdAt,
        updatedAt: resolveUpdatedAt(request, createdAt),
      };
      await this.groupsRepository.saveGroups(transaction, userId, [group]);
      return mapGroup(group);
    });
  }

  updateGroup(userId: string, id: string, request: UpdateGroupRequest): Promise<GroupDto> {
    return runWithUserLock(this.database, userId, async (transaction, user) => {
      const stored = await this.groupsRepository.getGroup(transaction, userId, id);
      const name = request.name ?? stored.name;
      const members = request.members
        ? assignPersonIds(normalizePeople(request.members, 'members', user), stored.members)
        : stored.members;
      const isUnchanged = name === stored.name && isDeepStrictEqual(members, stored.members);
      if (isUnchanged && isStaleWrite(request, stored)) return mapGroup(stored);
      assertNotStale(request, stored);

      const updatedAt = resolveUpdatedAt(request, this.clock.getCurrentTime());
      const group = { ...stored, name, members, updatedAt };
      await this.groupsRepository.saveGroups(transaction, userId, [group]);
      return mapGroup(group);
    });
  }

  deleteGroup(userId: string, id: string, request: WriteStamp): Promise<void> {
    return runWithUserLock(this.database, userId, async (transaction) => {
      assertNotStale(request, await this.groupsRepository.getGroup(transaction, userId, id));
      await this.groupsRepository.deleteGroup(transaction, userId, id);
    });
  }
}
