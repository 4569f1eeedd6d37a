import { setImmediate } from 'node:timers/promises';

/**
 * Runs `runBatch` on request, never concurrently with itself. Requests made during a run are
 * coalesced into one more run.
 */
export class SerialTask {
  private isRequested = false;
  private activeRun: Promise<void> | null = null;

  constructor(
    private readonly runBatch: () => Promise<void>,
    private readonly onError: (error: unknown) => void,
  ) {}

  requestRun(): void {
    this.isRequested = true;
    this.activeRun ??= this.runWhileRequested();
  }

  /** Returns null when the task is idle. The promise never rejects. */
  getActiveRun(): Promise<void> | null {
    return this.activeRun;
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRequested) {
      // Lets the requests of one event loop iteration share a batch.
      await setImmediate();
      this.isRequested = false;
      try {
        await this.runBatch();
      } catch (error) {
        this.onError(error);
      }
    }
    this.activeRun = null;
  }
}
