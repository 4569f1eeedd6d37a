import { Controller, Get, HttpCode, HttpStatus, Param, Post, Query } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { CurrentUser } from '../auth/auth.decorators.js';
import { uuidSchema } from '../common/schemas.js';
import type { UserRow } from '../database/schema/users.js';
import {
  type FailureListDto,
  failureListSchema,
  type OccurrencePageDto,
  type OccurrencePageQuery,
  occurrencePageQuerySchema,
  occurrencePageSchema,
} from './deliveries.dto.js';
import { OccurrencesService } from './occurrences.service.js';

@Controller()
export class OccurrencesController {
  constructor(private readonly occurrencesService: OccurrencesService) {}

  @Get('messages/:id/occurrences')
  @ApiOkResponse({ standardSchema: occurrencePageSchema })
  listOccurrences(
    @CurrentUser() user: UserRow,
    @Param('id', { schema: uuidSchema }) messageId: string,
    @Query({ schema: occurrencePageQuerySchema }) query: OccurrencePageQuery,
  ): Promise<OccurrencePageDto> {
    return this.occurrencesService.listOccurrences({ userId: user.id, messageId }, query);
  }

  @Get('failures')
  @ApiOkResponse({ standardSchema: failureListSchema })
  listFailures(@CurrentUser() user: UserRow): Promise<FailureListDto> {
    return this.occurrencesService.listFailures(user.id);
  }

  @Post('messages/:id/acknowledge-failures')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  acknowledgeFailures(
    @CurrentUser() user: UserRow,
    @Param('id', { schema: uuidSchema }) messageId: string,
  ): Promise<void> {
    return this.occurrencesService.acknowledgeFailures({ userId: user.id, messageId });
  }
}
