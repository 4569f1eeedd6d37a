import { Body, Controller, Get, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiBody, ApiOkResponse } from '@nestjs/swagger';
import { CurrentUser } from '../auth/auth.decorators.js';
import { BodyLimit } from '../common/body-limit.js';
import type { UserRow } from '../database/schema/users.js';
import { MAX_CONTACTS_BACKUP_MB } from '../rules/limits.js';
import {
  type BackupRequest,
  backupRequestSchema,
  type BackupResult,
  backupResultSchema,
  type BackupRunList,
  backupRunListSchema,
  type ContactsBackupRequest,
  contactsBackupRequestSchema,
} from './backup.dto.js';
import { BackupService } from './backup.service.js';
import { BackupRunsService } from './runs/backup-runs.service.js';

const CONTACTS_BODY_LIMIT_BYTES = MAX_CONTACTS_BACKUP_MB * 1024 * 1024;

@Controller()
export class BackupController {
  constructor(
    private readonly backupService: BackupService,
    private readonly runsService: BackupRunsService,
  ) {}

  @Post('backup')
  @HttpCode(HttpStatus.OK)
  @ApiBody({ required: false })
  @ApiOkResponse({ standardSchema: backupResultSchema })
  backUpRecords(
    @CurrentUser() user: UserRow,
    @Body({ schema: backupRequestSchema }) request: BackupRequest,
  ): Promise<BackupResult> {
    return this.backupService.backUpRecords(user.id, request);
  }

  @Post('contacts/backup')
  @HttpCode(HttpStatus.OK)
  @BodyLimit(CONTACTS_BODY_LIMIT_BYTES)
  @ApiOkResponse({ standardSchema: backupResultSchema })
  backUpContacts(
    @CurrentUser() user: UserRow,
    @Body({ schema: contactsBackupRequestSchema }) request: ContactsBackupRequest,
  ): Promise<BackupResult> {
    return this.backupService.backUpContacts(user.id, request.contacts);
  }

  @Get('backup/runs')
  @ApiOkResponse({ standardSchema: backupRunListSchema })
  listRuns(@CurrentUser() user: UserRow): Promise<BackupRunList> {
    return this.runsService.listRuns(user);
  }
}
