import type { Clock } from '../src/common/clock.js';

/** The system clock plus an offset. */
export class DevClock implements Clock {
  private offsetMs = 0;

  getCurrentTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  /** A `targetTime` that has already passed changes nothing: the clock never moves backward. */
  advanceTo(targetTime: Date): void {
    this.offsetMs = Math.max(this.offsetMs, targetTime.getTime() - Date.now());
  }
}
