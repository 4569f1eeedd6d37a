import { Injectable } from '@nestjs/common';
import type { GoogleAccount } from '../auth/google-auth-client.js';
import { Clock } from '../common/clock.js';
import { createValidationError } from '../common/errors/api-error.js';
import { Database } from '../database/database.js';
import type { UserRow } from '../database/schema/users.js';
import { runWithUserLock } from '../database/user-lock.js';
import { MessageTimeZoneService } from '../messages/message-time-zone.service.js';
import { createPhoneFieldError, getUserRegion } from '../people/people.js';
import { MAX_NAME_LENGTH } from '../rules/limits.js';
import { normalizePhoneNumber } from '../rules/phone-number.js';
import { GoogleGrantsService } from './google-grants.service.js';
import type { UpdateProfileRequest } from './users.dto.js';
import { UsersRepository } from './users.repository.js';

@Injectable()
export class UsersService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly googleGrantsService: GoogleGrantsService,
    private readonly messageTimeZoneService: MessageTimeZoneService,
    private readonly usersRepository: UsersRepository,
  ) {}

  /** Creates the user on the first sign-in. A later sign-in keeps the profile. */
  async saveGoogleAccount(account: GoogleAccount): Promise<UserRow> {
    const user = await this.usersRepository.upsertUser({
      id: account.subject,
      email: account.email,
      displayName: account.name.length <= MAX_NAME_LENGTH ? account.name : '',
      createdAt: this.clock.getCurrentTime(),
    });
    return account.grant ? this.googleGrantsService.saveGrant(user, account.grant) : user;
  }

  updateProfile(userId: string, request: UpdateProfileRequest): Promise<UserRow> {
    return runWithUserLock(this.database, userId, async (transaction, user) => {
      const phoneE164 =
        request.phoneE164 === undefined
          ? user.phoneE164
          : parseOwnPhoneNumber(request.phoneE164, user);
      if (request.timeZone !== undefined) {
        await this.messageTimeZoneService.moveRepeatsToTimeZone(
          transaction,
          user,
          request.timeZone,
        );
      }
      return this.usersRepository.updateUser(userId, { ...request, phoneE164 }, transaction);
    });
  }

  async deleteAccount(user: UserRow): Promise<void> {
    await this.usersRepository.deleteUser(user.id);
    await this.googleGrantsService.revokeGrant(user);
  }
}

/** A national number is read in the region of the number that it replaces. */
function parseOwnPhoneNumber(input: string, user: UserRow): string {
  const result = normalizePhoneNumber(input, getUserRegion(user));
  if (!result.isValid) {
    throw createValidationError([createPhoneFieldError('phoneE164', result.error)]);
  }
  return result.phoneE164;
}
