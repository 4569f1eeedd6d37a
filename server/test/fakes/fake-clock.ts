import type { Clock } from '../../src/common/clock.js';

export const DEFAULT_START_TIME = new Date('2027-01-15T08:00:00Z');

/** A clock that stands still until it is moved. */
export class FakeClock implements Clock {
  private currentTimeMs: number;

  constructor(startTime: Date | string = DEFAULT_START_TIME) {
    this.currentTimeMs = new Date(startTime).getTime();
  }

  getCurrentTime(): Date {
    return new Date(this.currentTimeMs);
  }

  setCurrentTime(currentTime: Date | string): void {
    this.currentTimeMs = new Date(currentTime).getTime();
  }

  advanceBy(durationMs: number): void {
    this.currentTimeMs += durationMs;
  }
}
