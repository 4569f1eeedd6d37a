import { Body, Controller, Get, HttpCode, HttpStatus, Param, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentUser } from '../auth/auth.decorators.js';
import { uuidSchema } from '../common/schemas.js';
import type { UserRow } from '../database/schema/users.js';
import {
  type GroupChangeRequest,
  groupChangeRequestSchema,
  type GroupChangeResultDto,
  groupChangeResultSchema,
  type GroupUsageDto,
  groupUsageSchema,
} from './group-messages.dto.js';
import { GroupMessagesService } from './group-messages.service.js';

@Controller('groups/:id')
export class GroupMessagesController {
  constructor(private readonly groupMessagesService: GroupMessagesService) {}

  @Get('scheduled-messages')
  @ApiOkResponse({ standardSchema: groupUsageSchema })
  getGroupUsage(
    @CurrentUser() user: UserRow,
    @Param('id', { schema: uuidSchema }) id: string,
  ): Promise<GroupUsageDto> {
    return this.groupMessagesService.getGroupUsage(user.id, id);
  }

  @Post('update-messages')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: groupChangeResultSchema })
  updateGroupMessages(
    @CurrentUser() user: UserRow,
    @Param('id', { schema: uuidSchema }) id: string,
    @Body({ schema: groupChangeRequestSchema }) request: GroupChangeRequest,
  ): Promise<GroupChangeResultDto> {
    return this.groupMessagesService.updateGroupMessages(user.id, id, request);
  }
}
