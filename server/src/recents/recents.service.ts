import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { Database, type Transaction } from '../database/database.js';
import type { UserRow } from '../database/schema/users.js';
import type { Recipient } from '../messages/messages.dto.js';
import { MAX_RECENT_COUNT } from '../rules/limits.js';
import { mergeByPhoneNumber } from '../rules/phone-number.js';
import type { RecentContactListDto } from './recents.dto.js';
import { RecentsRepository } from './recents.repository.js';

@Injectable()
export class RecentsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly recentsRepository: RecentsRepository,
  ) {}

  async listRecents(userId: string): Promise<RecentContactListDto> {
    const contacts = await this.recentsRepository.listRecents(this.database, userId);
    const items = contacts.map(({ name, phoneE164, lastUsedAt }) => ({
      name,
      phoneE164,
      lastUsedAt: lastUsedAt.toISOString(),
    }));
    return { items, nextCursor: null };
  }

  /**
   * Moves the individually chosen recipients of a saved message to the front, the last chosen first.
   * `transaction` must hold the user's row lock.
   */
  async recordRecipients(
    transaction: Transaction,
    user: UserRow,
    recipients: Recipient[],
  ): Promise<void> {
    const lastUsedAt = this.clock.getCurrentTime();
    const usedContacts = recipients
      .filter(
        ({ sourceGroupId, phoneE164 }) => sourceGroupId === null && phoneE164 !== user.phoneE164,
      )
      .map(({ name, phoneE164 }) => ({ name, phoneE164, lastUsedAt }))
      .reverse();
    if (usedContacts.length === 0) return;

    const storedContacts = await this.recentsRepository.listRecents(transaction, user.id);
    const contacts = mergeByPhoneNumber([...usedContacts, ...storedContacts]).slice(
      0,
      MAX_RECENT_COUNT,
    );
    await this.recentsRepository.replaceRecents(transaction, user.id, contacts);
  }
}
