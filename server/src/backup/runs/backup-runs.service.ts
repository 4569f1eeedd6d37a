import { Injectable, Logger } from '@nestjs/common';
import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import type { Transaction } from '../../database/database.js';
import { backupRunErrorEnum } from '../../database/schema/backup-runs.js';
import type { UserRow } from '../../database/schema/users.js';
import { UsersRepository } from '../../users/users.repository.js';
import {
  type BackupResult,
  type BackupRun,
  type BackupRunList,
  mapBackupRun,
} from '../backup.dto.js';
import { SheetAccessService } from '../sheet/sheet-access.service.js';
import { type SheetClient, SheetStore } from '../sheet/sheet-store.js';
import { BackupLeasesService } from './backup-leases.service.js';
import { BackupRunsRepository } from './backup-runs.repository.js';

const RECENT_RUN_COUNT = 20;

export interface RunContext {
  kind: BackupRun['kind'];
  /** Read after the lease was acquired, so it reflects the previous run. */
  user: UserRow;
  sheetClient: SheetClient;
  assertLease: () => Promise<void>;
}

interface RunOutcome extends Pick<BackupRun, 'rows' | 'rejected'> {
  spreadsheetId: string;
  /** Undefined keeps the stored hash. */
  sheetHash?: string;
}

@Injectable()
export class BackupRunsService {
  private readonly logger = new Logger(BackupRunsService.name);

  constructor(
    private readonly runsRepository: BackupRunsRepository,
    private readonly usersRepository: UsersRepository,
    private readonly leasesService: BackupLeasesService,
    private readonly sheetAccessService: SheetAccessService,
    private readonly sheetStore: SheetStore,
    private readonly clock: Clock,
  ) {}

  async listRuns({ id, spreadsheetId }: UserRow): Promise<BackupRunList> {
    const runs = await this.runsRepository.findRecentRuns(id, RECENT_RUN_COUNT);
    const spreadsheetUrl = spreadsheetId && this.sheetStore.getSpreadsheetUrl(spreadsheetId);
    return { items: runs.map(mapBackupRun), nextCursor: null, spreadsheetUrl };
  }

  /** Runs `runTask` as the user's only run and records a failure. The task records its success. */
  executeRun<Result>(
    userId: string,
    kind: BackupRun['kind'],
    runTask: (context: RunContext) => Promise<Result>,
  ): Promise<Result> {
    return this.leasesService.runWithLease(userId, async (assertLease) => {
      try {
        const user = await this.usersRepository.getUser(userId);
        return await this.sheetAccessService.runWithClient(userId, (sheetClient) =>
          runTask({ kind, user, sheetClient, assertLease }),
        );
      } catch (error) {
        await this.recordFailure(userId, kind, error);
        throw error;
      }
    });
  }

  async recordSuccess(
    transaction: Transaction,
    { kind, user }: RunContext,
    { spreadsheetId, sheetHash, rows, rejected }: RunOutcome,
  ): Promise<BackupResult> {
    const at = this.clock.getCurrentTime();
    const lastBackupAt = kind === 'backup' ? at : undefined;
    await this.usersRepository.updateUser(
      user.id,
      { spreadsheetId, sheetHash, lastBackupAt },
      transaction,
    );
    const run = await this.runsRepository.insertRun(
      { userId: user.id, kind, at, rows, rejected, status: 'ok', errorCode: null },
      transaction,
    );
    const spreadsheetUrl = this.sheetStore.getSpreadsheetUrl(spreadsheetId);
    return { run: mapBackupRun(run), spreadsheetId, spreadsheetUrl };
  }

  private async recordFailure(
    userId: string,
    kind: BackupRun['kind'],
    error: unknown,
  ): Promise<void> {
    // A conflict asks the user for a decision and is not a failure.
    if (error instanceof ApiError && error.statusCode === 409) return;

    const errorCode =
      backupRunErrorEnum.enumValues.find(
        (code) => error instanceof ApiError && error.code === code,
      ) ?? 'internal_error';
    const at = this.clock.getCurrentTime();
    try {
      await this.runsRepository.insertRun({
        userId,
        kind,
        at,
        rows: 0,
        rejected: 0,
        status: 'failed',
        errorCode,
      });
    } catch (insertError) {
      this.logger.error('Recording a failed backup run failed', insertError);
    }
  }
}
