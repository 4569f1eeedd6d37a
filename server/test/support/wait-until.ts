import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Resolves once `predicate` returns true, and rejects after `timeoutMs` of real time. */
export async function waitUntil(
  predicate: () => boolean | Promise<boolean>,
  timeoutMs = 20_000,
): Promise<void> {
  const deadlineMs = performance.now() + timeoutMs;
  while (!(await predicate())) {
    if (performance.now() > deadlineMs) {
      throw new Error(`predicate was still false after ${timeoutMs} ms: ${predicate.toString()}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
