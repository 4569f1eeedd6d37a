import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { ApiError, createValidationError } from '../common/errors/api-error.js';
import { assertNotStale, isStaleWrite } from '../common/last-write-wins.js';
import { Database, type Transaction } from '../database/database.js';
import type { UserRow } from '../database/schema/users.js';
import { runWithUserLock } from '../database/user-lock.js';
import { RecentsService } from '../recents/recents.service.js';
import {
  buildEditedMessage,
  buildNewMessage,
  hasSameContent,
  type MessageDraft,
} from './message-draft.js';
import { MessageQueryService } from './message-query.service.js';
import { MessageReadRepository } from './message-read.repository.js';
import { validateMessage } from './message-validation.js';
import { MessageWriteRepository } from './message-write.repository.js';
import type { CreateMessageRequest, MessageDto, UpdateMessageRequest } from './messages.dto.js';

/** Saves what the user enters in the editor. */
@Injectable()
export class MessageEditService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly readRepository: MessageReadRepository,
    private readonly writeRepository: MessageWriteRepository,
    private readonly queryService: MessageQueryService,
    private readonly recentsService: RecentsService,
  ) {}

  /** A request with a known `id` is a replay, and returns the stored message unchanged. */
  createMessage(userId: string, request: CreateMessageRequest): Promise<MessageDto> {
    return runWithUserLock(this.database, userId, async (transaction, user) => {
      if (request.id && (await this.readRepository.findMessage(transaction, userId, request.id))) {
        return this.queryService.getMessage(user, request.id, transaction);
      }
      if (user.phoneE164 === null || user.displayName === '') {
        throw new ApiError(
          'profile_incomplete',
          'Set displayName and phoneE164 before scheduling a message',
        );
      }
      return this.saveDraft(
        transaction,
        user,
        buildNewMessage(request, user, this.clock.getCurrentTime()),
      );
    });
  }

  updateMessage(userId: string, id: string, request: UpdateMessageRequest): Promise<MessageDto> {
    return runWithUserLock(this.database, userId, async (transaction, user) => {
      const stored = await this.readRepository.getMessage(transaction, userId, id);
      const draft = buildEditedMessage(stored, request, user, this.clock.getCurrentTime());
      if (stored.state === 'scheduled' && !isStaleWrite(request, stored)) {
        return this.saveDraft(transaction, user, draft);
      }
      // The replay of an applied edit succeeds even if the message was sent or cancelled since.
      if (hasSameContent(stored, draft)) {
        return this.queryService.getMessage(user, id, transaction);
      }
      assertNotStale(request, stored);
      throw new ApiError('message_not_editable', `state must be scheduled, but is ${stored.state}`);
    });
  }

  private async saveDraft(
    transaction: Transaction,
    user: UserRow,
    draft: MessageDraft,
  ): Promise<MessageDto> {
    const currentTime = this.clock.getCurrentTime();
    const fieldErrors = validateMessage(draft, { savedAt: draft.updatedAt, currentTime });
    if (fieldErrors.length > 0) {
      throw createValidationError(fieldErrors);
    }
    await this.writeRepository.saveMessages(transaction, user.id, [draft]);
    await this.recentsService.recordRecipients(transaction, user, draft.recipients);
    return this.queryService.getMessage(user, draft.id, transaction);
  }
}
