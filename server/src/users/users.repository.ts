import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { ApiError } from '../common/errors/api-error.js';
import { Database, type Executor } from '../database/database.js';
import { type UserRow, users } from '../database/schema/users.js';

@Injectable()
export class UsersRepository {
  constructor(private readonly database: Database) {}

  /** For an existing user, only `email` is updated. */
  async upsertUser(user: typeof users.$inferInsert): Promise<UserRow> {
    return requireUser(
      await this.database
        .insert(users)
        .values(user)
        .onConflictDoUpdate({ target: users.id, set: { email: user.email } })
        .returning(),
    );
  }

  async getUser(userId: string): Promise<UserRow> {
    return requireUser(await this.database.select().from(users).where(eq(users.id, userId)));
  }

  async updateUser(
    userId: string,
    changes: Partial<UserRow>,
    executor: Executor = this.database,
  ): Promise<UserRow> {
    return requireUser(
      await executor.update(users).set(changes).where(eq(users.id, userId)).returning(),
    );
  }

  async deleteUser(userId: string): Promise<void> {
    await this.database.delete(users).where(eq(users.id, userId));
  }
}

function requireUser([user]: UserRow[]): UserRow {
  if (!user) {
    throw new ApiError('unauthenticated', 'The account was deleted during the request');
  }
  return user;
}
