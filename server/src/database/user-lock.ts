import { eq } from 'drizzle-orm';
import { ApiError } from '../common/errors/api-error.js';
import type { Database, Transaction } from './database.js';
import { type UserRow, users } from './schema/users.js';

/**
 * Runs `callback` in a transaction that holds the user's row lock, which serializes it with the
 * user's other writes and with the scheduler. `callback` must make no network call, because the
 * user's texts wait for the lock.
 */
export function runWithUserLock<Result>(
  database: Database,
  userId: string,
  callback: (transaction: Transaction, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    const [user] = await transaction
      .select()
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (!user) {
      throw new ApiError('unauthenticated', 'The account was deleted');
    }
    return callback(transaction, user);
  });
}
