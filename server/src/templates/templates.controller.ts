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
import type { Page } from '../common/pagination.js';
import { uuidSchema } from '../common/schemas.js';
import type { UserRow } from '../database/schema/users.js';
import {
  type CreateTemplateRequest,
  createTemplateRequestSchema,
  type ListTemplatesQuery,
  listTemplatesQuerySchema,
  type TemplateDto,
  templatePageSchema,
  templateSchema,
  type UpdateTemplateRequest,
  updateTemplateRequestSchema,
} from './templates.dto.js';
import { TemplatesService } from './templates.service.js';

@Controller('templates')
export class TemplatesController {
  constructor(private readonly templatesService: TemplatesService) {}

  @Get()
  @ApiOkResponse({ standardSchema: templatePageSchema })
  listTemplates(
    @CurrentUser() user: UserRow,
    @Query({ schema: listTemplatesQuerySchema }) query: ListTemplatesQuery,
  ): Promise<Page<TemplateDto>> {
    return this.templatesService.listTemplates(user.id, query);
  }

  @Post()
  @ApiCreatedResponse({ standardSchema: templateSchema })
  createTemplate(
    @CurrentUser() user: UserRow,
    @Body({ schema: createTemplateRequestSchema }) request: CreateTemplateRequest,
  ): Promise<TemplateDto> {
    return this.templatesService.createTemplate(user.id, request);
  }

  @Get(':id')
  @ApiOkResponse({ standardSchema: templateSchema })
  getTemplate(
    @CurrentUser() user: UserRow,
    @Param('id', { schema: uuidSchema }) id: string,
  ): Promise<TemplateDto> {
    return this.templatesService.getTemplate(user.id, id);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: templateSchema })
  updateTemplate(
    @CurrentUser() user: UserRow,
    @Param('id', { schema: uuidSchema }) id: string,
    @Body({ schema: updateTemplateRequestSchema }) request: UpdateTemplateRequest,
  ): Promise<TemplateDto> {
    return this.templatesService.updateTemplate(user.id, id, request);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteTemplate(
    @CurrentUser() user: UserRow,
    @Param('id', { schema: uuidSchema }) id: string,
    @Query({ schema: writeStampSchema }) query: WriteStamp,
  ): Promise<void> {
    return this.templatesService.deleteTemplate(user.id, id, query);
  }
}
