import { SchedulerService } from '../../src/scheduler/scheduler.service.js';
import type { TestApp } from './test-app.js';
import { waitUntil } from './wait-until.js';

/**
 * Does all the work that is due at the fake clock's time. Returns the milliseconds until more is
 * due, or Infinity.
 */
export async function runScheduler(app: TestApp): Promise<number> {
  const scheduler = app.get(SchedulerService);
  let dueInMs = 0;
  await waitUntil(async () => {
    dueInMs = await scheduler.runTick();
    await scheduler.waitUntilIdle();
    return dueInMs > 0;
  });
  return dueInMs;
}

/** Simulates `durationMs` of uptime: the fake clock stops at each instant at which work is due. */
export async function runSchedulerFor(app: TestApp, durationMs: number): Promise<void> {
  let remainingMs = durationMs;
  let dueInMs = await runScheduler(app);
  while (dueInMs <= remainingMs) {
    app.clock.advanceBy(dueInMs);
    remainingMs -= dueInMs;
    dueInMs = await runScheduler(app);
  }
  app.clock.advanceBy(remainingMs);
}

/** Unlike `runScheduler`, does not wait for the sends in flight. */
export function runTicksUntil(
  app: TestApp,
  predicate: () => boolean | Promise<boolean>,
): Promise<void> {
  return waitUntil(async () => {
    if (await predicate()) return true;
    await app.get(SchedulerService).runTick();
    return false;
  });
}
