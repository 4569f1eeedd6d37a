import { setTimeout } from 'node:timers/promises';
import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { Config } from '../config/config.js';
import { DeliverySenderService } from './delivery-sender.service.js';
import { OccurrenceStarterService } from './occurrence-starter.service.js';
import { type FinishedAttempt, ResultRecorderService } from './result-recorder.service.js';
import { SendQueueRepository } from './send-queue.repository.js';
import { SerialTask } from './serial-task.js';
import { StaleDeliveriesService } from './stale-deliveries.service.js';

/** Bounds the time until this process sees work that another process or a request has added. */
const IDLE_POLL_INTERVAL_MS = 100;
/** Bounds the time until a row that was skipped because of a lock is tried again. */
const BUSY_POLL_INTERVAL_MS = 50;
const ERROR_RETRY_INTERVAL_MS = 500;

/**
 * Polls for due work and runs each step as an independent task, so that a slow step delays no
 * other. Row locks coordinate any number of processes; see docs/sending.md.
 */
@Injectable()
export class SchedulerService implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly logger = new Logger(SchedulerService.name);
  private isStopping = false;
  private pollingLoop: Promise<void> | null = null;

  private readonly startTask = this.createTask('startDueOccurrences', async () => {
    const hasMore = await this.starter.startDueOccurrences();
    if (hasMore) this.startTask.requestRun();
    this.claimTask.requestRun();
  });

  private readonly claimTask = this.createTask('claimDueDeliveries', async () => {
    const hasMore = await this.sender.claimDueDeliveries((attempt) => this.handleResult(attempt));
    if (hasMore) this.claimTask.requestRun();
  });

  private readonly recordTask = this.createTask('recordPendingResults', () =>
    this.recorder.recordPendingResults(),
  );

  private readonly staleTask = this.createTask('failStaleDeliveries', () =>
    this.staleDeliveriesService.failStaleDeliveries(),
  );

  constructor(
    private readonly repository: SendQueueRepository,
    private readonly starter: OccurrenceStarterService,
    private readonly sender: DeliverySenderService,
    private readonly recorder: ResultRecorderService,
    private readonly staleDeliveriesService: StaleDeliveriesService,
    private readonly config: Config,
    private readonly clock: Clock,
  ) {}

  onApplicationBootstrap(): void {
    if (this.config.isSchedulerEnabled) this.pollingLoop = this.pollUntilStopped();
  }

  /** Claims nothing more, finishes the sends in flight and records their results. */
  async beforeApplicationShutdown(): Promise<void> {
    this.isStopping = true;
    await this.pollingLoop;
    await this.waitUntilIdle();
    await this.flushResults();
  }

  /**
   * Requests a run of each step that has work, without awaiting it. Returns the milliseconds
   * until the earliest work: zero or less when some is due, Infinity when there is none.
   */
  async runTick(): Promise<number> {
    const dueTimes = await this.repository.findDueTimes(this.starter.getDeferredMessages());
    const currentTime = this.clock.getCurrentTime().getTime();
    const recordAt = this.recorder.getPendingCount() > 0 ? currentTime : Infinity;

    if (recordAt <= currentTime) this.recordTask.requestRun();
    if (dueTimes.startAt <= currentTime) this.startTask.requestRun();
    if (dueTimes.claimAt <= currentTime) this.claimTask.requestRun();
    if (dueTimes.staleAt <= currentTime) this.staleTask.requestRun();
    return Math.min(recordAt, ...Object.values(dueTimes)) - currentTime;
  }

  /** Resolves when no step is running and no send is in flight. */
  async waitUntilIdle(): Promise<void> {
    const tasks = [this.startTask, this.claimTask, this.recordTask, this.staleTask];
    for (;;) {
      const activeRuns = tasks.flatMap((task) => task.getActiveRun() ?? []);
      const activeWork = [...activeRuns, ...this.sender.getActiveSends()];
      if (activeWork.length === 0) return;
      await Promise.all(activeWork);
    }
  }

  private handleResult(attempt: FinishedAttempt): void {
    this.recorder.addResult(attempt);
    this.claimTask.requestRun();
    // While other sends are in flight, results collect into one batch until the next tick.
    if (this.sender.getActiveSends().size === 0) this.recordTask.requestRun();
  }

  private async pollUntilStopped(): Promise<void> {
    while (!this.isStopping) {
      try {
        const dueInMs = await this.runTick();
        await setTimeout(
          dueInMs > 0 ? Math.min(dueInMs, IDLE_POLL_INTERVAL_MS) : BUSY_POLL_INTERVAL_MS,
        );
      } catch (error) {
        this.logStepError('runTick', error);
        await setTimeout(ERROR_RETRY_INTERVAL_MS);
      }
    }
  }

  /** Retries for one send timeout. A result that remains becomes `outcome_unknown` by its lease. */
  private async flushResults(): Promise<void> {
    const timeout = AbortSignal.timeout(this.config.sendTimeoutMs);
    while (!timeout.aborted) {
      await this.recorder.recordPendingResults().catch((error: unknown) => {
        this.logStepError('recordPendingResults', error);
      });
      if (this.recorder.getPendingCount() === 0) return;
      await setTimeout(ERROR_RETRY_INTERVAL_MS);
    }
    const resultCount = this.recorder.getPendingCount();
    this.logger.error('Shutting down with unrecorded send results', { resultCount });
  }

  private createTask(step: string, runBatch: () => Promise<void>): SerialTask {
    return new SerialTask(
      async () => {
        if (!this.isStopping) await runBatch();
      },
      (error) => this.logStepError(step, error),
    );
  }

  private logStepError(step: string, error: unknown): void {
    this.logger.error('Scheduler step failed and will be retried', error, { step });
  }
}
