import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/errors/api-error.js';
import type { Transaction } from '../database/database.js';
import { GroupsRepository } from '../groups/groups.repository.js';
import { MessageWriteRepository } from '../messages/message-write.repository.js';
import { TemplatesRepository } from '../templates/templates.repository.js';
import { type AccountRecords, indexById } from './account-records.js';
import { AccountRecordsRepository } from './account-records.repository.js';
import { forEachInSlices } from './time-slices.js';

/** Applies a restore plan to the database. */
@Injectable()
export class RestoreWriterService {
  constructor(
    private readonly recordsRepository: AccountRecordsRepository,
    private readonly messageWriteRepository: MessageWriteRepository,
    private readonly groupsRepository: GroupsRepository,
    private readonly templatesRepository: TemplatesRepository,
  ) {}

  /**
   * Saves `records`, which were planned from `snapshot`. Throws `stale_preview` if one of them has
   * since been created, edited, sent or deleted. `transaction` must hold the user's row lock.
   */
  async saveRecords(
    transaction: Transaction,
    userId: string,
    records: AccountRecords,
    snapshot: AccountRecords,
  ): Promise<void> {
    const current = await this.recordsRepository.findCurrentRecords(transaction, userId, records);
    for (const kind of ['messages', 'groups', 'templates'] as const) {
      await assertUnchanged(records[kind], snapshot[kind], current[kind]);
    }

    await this.templatesRepository.saveTemplates(transaction, userId, records.templates);
    await this.groupsRepository.saveGroups(transaction, userId, records.groups);
    await this.messageWriteRepository.saveMessages(transaction, userId, records.messages);
  }
}

export function createStalePreviewError(): ApiError {
  return new ApiError('stale_preview', 'planHash no longer matches; request a new preview');
}

type Records = readonly { id: string }[];

async function assertUnchanged(
  records: Records,
  expected: Records,
  actual: Records,
): Promise<void> {
  const expectedById = indexById(expected);
  const actualById = indexById(actual);
  await forEachInSlices(records, ({ id }) => {
    if (!isDeepStrictEqual(actualById.get(id), expectedById.get(id))) {
      throw createStalePreviewError();
    }
  });
}
