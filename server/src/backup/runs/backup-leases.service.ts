import { randomUUID } from 'node:crypto';
import { Injectable, Logger } from '@nestjs/common';
import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { BackupLeasesRepository, type LeaseKey } from './backup-leases.repository.js';

/** How long a user waits after the process that ran their backup has crashed. */
export const LEASE_DURATION_MS = 60_000;
const RENEWAL_INTERVAL_MS = 15_000;

/**
 * Mutual exclusion between the runs of one user, across processes. A lease is used because a
 * row lock or an advisory lock would occupy a pooled connection for as long as Google takes.
 */
@Injectable()
export class BackupLeasesService {
  private readonly logger = new Logger(BackupLeasesService.name);

  constructor(
    private readonly leasesRepository: BackupLeasesRepository,
    private readonly clock: Clock,
  ) {}

  /** `runTask` must call `assertLease` before each write; it throws if the lease was lost. */
  async runWithLease<Result>(
    userId: string,
    runTask: (assertLease: () => Promise<void>) => Promise<Result>,
  ): Promise<Result> {
    const key = { userId, token: randomUUID() };
    const currentTime = this.clock.getCurrentTime();
    if (!(await this.leasesRepository.acquireLease(key, currentTime, this.computeExpiry()))) {
      throw createInProgressError();
    }

    const logError = (error: unknown) => this.logger.warn('Backup lease update failed', error);
    const timer = setInterval(() => void this.renewLease(key).catch(logError), RENEWAL_INTERVAL_MS);
    try {
      return await runTask(() => this.renewLease(key));
    } finally {
      clearInterval(timer);
      // The lease expires by itself, so a failure here must not replace the run's result.
      await this.leasesRepository.deleteLease(key).catch(logError);
    }
  }

  private async renewLease(key: LeaseKey): Promise<void> {
    if (!(await this.leasesRepository.extendLease(key, this.computeExpiry()))) {
      throw createInProgressError();
    }
  }

  private computeExpiry(): Date {
    return new Date(this.clock.getCurrentTime().getTime() + LEASE_DURATION_MS);
  }
}

function createInProgressError(): ApiError {
  return new ApiError('backup_in_progress', 'Another backup or restore of this user is running');
}
