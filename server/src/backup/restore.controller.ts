import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentUser } from '../auth/auth.decorators.js';
import type { UserRow } from '../database/schema/users.js';
import {
  type ConfirmRestoreRequest,
  confirmRestoreRequestSchema,
  type RestorePreview,
  restorePreviewSchema,
  type RestoreResult,
  restoreResultSchema,
} from './restore.dto.js';
import { RestoreService } from './restore.service.js';

@Controller('restore')
export class RestoreController {
  constructor(private readonly restoreService: RestoreService) {}

  @Post('preview')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: restorePreviewSchema })
  previewRestore(@CurrentUser() user: UserRow): Promise<RestorePreview> {
    return this.restoreService.previewRestore(user);
  }

  @Post('confirm')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: restoreResultSchema })
  confirmRestore(
    @CurrentUser() user: UserRow,
    @Body({ schema: confirmRestoreRequestSchema }) request: ConfirmRestoreRequest,
  ): Promise<RestoreResult> {
    return this.restoreService.confirmRestore(user.id, request.planHash);
  }
}
