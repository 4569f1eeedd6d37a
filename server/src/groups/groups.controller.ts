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
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { CurrentUser } from '../auth/auth.decorators.js';
import { type WriteStamp, writeStampSchema } from '../common/last-write-wins.js';
import { type NamePageQuery, namePageQuerySchema } from '../common/name-pagination.js';
import type { Page } from '../common/pagination.js';
import { uuidSchema } from '../common/schemas.js';
import type { UserRow } from '../database/schema/users.js';
import {
  type CreateGroupRequest,
  createGroupRequestSchema,
  type GroupDto,
  groupPageSchema,
  groupSchema,
  type UpdateGroupRequest,
  updateGroupRequestSchema,
} from './groups.dto.js';
import { GroupsService } from './groups.service.js';

@Controller('groups')
export class GroupsController {
  constructor(private readonly groupsService: GroupsService) {}

  @Get()
  @ApiOkResponse({ standardSchema: groupPageSchema })
  listGroups(
    @CurrentUser() user: UserRow,
    @Query({ schema: namePageQuerySchema }) query: NamePageQuery,
  ): Promise<Page<GroupDto>> {
    return this.groupsService.listGroups(user.id, query);
  }

  @Post()
  @ApiCreatedResponse({ standardSchema: groupSchema })
  createGroup(
    @CurrentUser() user: UserRow,
    @Body({ schema: createGroupRequestSchema }) request: CreateGroupRequest,
  ): Promise<GroupDto> {
    return this.groupsService.createGroup(user.id, request);
  }

  @Get(':id')
  @ApiOkResponse({ standardSchema: groupSchema })
  getGroup(
    @CurrentUser() user: UserRow,
    @Param('id', { schema: uuidSchema }) id: string,
  ): Promise<GroupDto> {
    return this.groupsService.getGroup(user.id, id);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: groupSchema })
  updateGroup(
    @CurrentUser() user: UserRow,
    @Param('id', { schema: uuidSchema }) id: string,
    @Body({ schema: updateGroupRequestSchema }) request: UpdateGroupRequest,
  ): Promise<GroupDto> {
    return this.groupsService.updateGroup(user.id, id, request);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteGroup(
    @CurrentUser() user: UserRow,
    @Param('id', { schema: uuidSchema }) id: string,
    @Query({ schema: writeStampSchema }) query: WriteStamp,
  ): Promise<void> {
    return this.groupsService.deleteGroup(user.id, id, query);
  }
}
