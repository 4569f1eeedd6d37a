/** The only source of the current time, so that tests and the dev entry can move it. */
export abstract class Clock {
  abstract getCurrentTime(): Date;
}

export class SystemClock implements Clock {
  getCurrentTime(): Date {
    return new Date();
  }
}
