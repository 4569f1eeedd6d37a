import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Executor, Transaction } from '../database/database.js';
import { type RecentContactRow, recentContacts } from '../database/schema/recent-contacts.js';

type RecentContact = Omit<RecentContactRow, 'userId' | 'position'>;

@Injectable()
export class RecentsRepository {
  listRecents(executor: Executor, userId: string): Promise<RecentContact[]> {
    return executor
      .select()
      .from(recentContacts)
      .where(eq(recentContacts.userId, userId))
      .orderBy(recentContacts.position);
  }

  async replaceRecents(
    transaction: Transaction,
    userId: string,
    contacts: RecentContact[],
  ): Promise<void> {
    await transaction.delete(recentContacts).where(eq(recentContacts.userId, userId));
    await transaction
      .insert(recentContacts)
      .values(contacts.map((contact, position) => ({ ...contact, userId, position })));
  }
}
