import { beforeAll, describe, expect, it } from 'vitest';
import { runWithBenchContext } from '../../bench/support/bench-context.js';
import { parseSeededBody } from '../../bench/support/seed-messages.js';
import type { LoggedSend } from '../../bench/support/send-log.js';
import { DELIVERY_COUNT, type FaultReport, injectFaults, SEND_DELAY_MS } from './inject-faults.js';

/** Returns the shortest time between two sends of one user. */
function findShortestIntervalMs(sends: LoggedSend[]): number {
  const previousTimes = new Map<string, number>();
  let shortestIntervalMs = Infinity;
  for (const { body, startedAtMs } of sends) {
    const { userId } = parseSeededBody(body);
    const intervalMs = startedAtMs - (previousTimes.get(userId) ?? -Infinity);
    shortestIntervalMs = Math.min(shortestIntervalMs, intervalMs);
    previousTimes.set(userId, startedAtMs);
  }
  return shortestIntervalMs;
}

describe('10,000 deliveries with 50 SIGKILLs and dropped database connections', () => {
  let report: FaultReport;
  let sentTexts: Set<string>;

  beforeAll(async () => {
    report = await runWithBenchContext(injectFaults);
    sentTexts = new Set(report.sends.map(({ to, body }) => `${to} ${body}`));
    console.log({
      sendCount: report.sends.length,
      failedCount: report.deliveries.filter(({ state }) => state === 'failed').length,
      droppedConnectionCount: report.droppedConnectionCount,
      shortestIntervalMs: findShortestIntervalMs(report.sends),
    });
  });

  it('sends no SMS twice', () => {
    expect(sentTexts.size).toBe(report.sends.length);
  });

  it('has no send interval below the delay', () => {
    expect(findShortestIntervalMs(report.sends)).toBeGreaterThanOrEqual(SEND_DELAY_MS);
  });

  it('leaves no message scheduled or sending', () => {
    expect(
      report.messages.filter(({ state }) => state === 'scheduled' || state === 'sending'),
    ).toEqual([]);
  });

  it('reports each delivery as sent or as outcome_unknown', () => {
    const reportedDeliveries = report.deliveries.filter(
      ({ state, error }) => state === 'sent' || (state === 'failed' && error === 'outcome_unknown'),
    );

    expect(reportedDeliveries.length).toBe(DELIVERY_COUNT);
  });

  it('reports as sent only what reached the sender', () => {
    const misreportedDeliveries = report.deliveries.filter(
      ({ state, phoneE164, text }) => state === 'sent' && !sentTexts.has(`${phoneE164} ${text}`),
    );

    expect(misreportedDeliveries).toEqual([]);
  });

  it('has no process that exits because its connections were dropped', () => {
    expect(report.droppedConnectionCount).toBeGreaterThan(0);
    expect(report.exitCodes).toEqual([]);
  });
});
