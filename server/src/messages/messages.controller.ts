import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { ApiBody, ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { CurrentUser } from '../auth/auth.decorators.js';
import { type WriteStamp, writeStampSchema } from '../common/last-write-wins.js';
import type { Page } from '../common/pagination.js';
import { uuidSchema } from '../common/schemas.js';
import type { UserRow } from '../database/schema/users.js';
import { MessageActionsService } from './message-actions.service.js';
import { MessageEditService } from './message-edit.service.js';
import { MessageQueryService } from './message-query.service.js';
import {
  cancelMessageRequestSchema,
  type CreateMessageRequest,
  createMessageRequestSchema,
  type ListMessagesQuery,
  listMessagesQuerySchema,
  type MessageDto,
  messagePageSchema,
  messageSchema,
  type MessageSummaryDto,
  type SkipOccurrenceRequest,
  skipOccurrenceRequestSchema,
  type UpdateMessageRequest,
  updateMessageRequestSchema,
} from './messages.dto.js';

@Controller('messages')
export class MessagesController {
  constructor(
    private readonly queryService: MessageQueryService,
    private readonly editService: MessageEditService,
    private readonly actionsService: MessageActionsService,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: messagePageSchema })
  listMessages(
    @CurrentUser() user: UserRow,
    @Query({ schema: listMessagesQuerySchema }) query: ListMessagesQuery,
  ): Promise<Page<MessageSummaryDto>> {
    return this.queryService.listMessages(user.id, query);
  }

  @Post()
  @ApiCreatedResponse({ standardSchema: messageSchema })
  createMessage(
    @CurrentUser() user: UserRow,
    @Body({ schema: createMessageRequestSchema }) request: CreateMessageRequest,
  ): Promise<MessageDto> {
    return this.editService.createMessage(user.id, request);
  }

  @Get(':id')
  @ApiOkResponse({ standardSchema: messageSchema })
  getMessage(
    @CurrentUser() user: UserRow,
    @Param('id', { schema: uuidSchema }) id: string,
  ): Promise<MessageDto> {
    return this.queryService.getMessage(user, id);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: messageSchema })
  updateMessage(
    @CurrentUser() user: UserRow,
    @Param('id', { schema: uuidSchema }) id: string,
    @Body({ schema: updateMessageRequestSchema }) request: UpdateMessageRequest,
  ): Promise<MessageDto> {
    return this.editService.updateMessage(user.id, id, request);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteMessage(
    @CurrentUser() user: UserRow,
    @Param('id', { schema: uuidSchema }) id: string,
    @Query({ schema: writeStampSchema }) query: WriteStamp,
  ): Promise<void> {
    return this.actionsService.deleteMessage(user.id, id, query);
  }

  @Post(':id/cancel')
  @HttpCode(HttpStatus.OK)
  @ApiBody({ required: false })
  @ApiOkResponse({ standardSchema: messageSchema })
  cancelMessage(
    @CurrentUser() user: UserRow,
    @Param('id', { schema: uuidSchema }) id: string,
    @Body({ schema: cancelMessageRequestSchema }) request: WriteStamp,
  ): Promise<MessageDto> {
    return this.actionsService.cancelMessage(user.id, id, request);
  }

  @Post(':id/skip')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: messageSchema })
  skipOccurrence(
    @CurrentUser() user: UserRow,
    @Param('id', { schema: uuidSchema }) id: string,
    @Body({ schema: skipOccurrenceRequestSchema }) request: SkipOccurrenceRequest,
  ): Promise<MessageDto> {
    return this.actionsService.skipOccurrence(user.id, id, request.occurrenceAt);
  }

  @Post(':id/resend')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: messageSchema })
  resendFailedDeliveries(
    @CurrentUser() user: UserRow,
    @Param('id', { schema: uuidSchema }) id: string,
  ): Promise<MessageDto> {
    return this.actionsService.resendFailedDeliveries(user.id, id);
  }
}
