import { describe, expect, it } from 'vitest';
import { computeMessageState, computeOccurrenceOutcome } from './message-state.js';

const NO_DELIVERIES = {
  queuedCount: 0,
  sentCount: 0,
  deliveredCount: 0,
  failedCount: 0,
  cancelledCount: 0,
};
const FINISHED_MESSAGE = {
  state: 'sending',
  hasQueuedDelivery: false,
  nextRunAt: null,
  latestOutcome: 'failed',
} as const;
const nextRunAt = new Date('2027-01-16T09:00Z');

describe('computeOccurrenceOutcome', () => {
  it.each([
    ['sending', { queuedCount: 1, failedCount: 1, cancelledCount: 1 }],
    ['sent', { sentCount: 1, deliveredCount: 1 }],
    ['partial', { sentCount: 1, failedCount: 1 }],
    ['partial', { deliveredCount: 1, failedCount: 1 }],
    ['failed', { failedCount: 2 }],
    ['cancelled', { sentCount: 1, cancelledCount: 1 }],
  ])('returns %s for %j', (expectedOutcome, counts) => {
    expect(computeOccurrenceOutcome({ ...NO_DELIVERIES, ...counts })).toBe(expectedOutcome);
  });
});

describe('computeMessageState', () => {
  it.each([
    ['cancelled', { state: 'cancelled', hasQueuedDelivery: true }],
    ['sending', { state: 'scheduled', hasQueuedDelivery: true, nextRunAt }],
    ['scheduled', { nextRunAt }],
    ['partial', { latestOutcome: 'partial' }],
    ['cancelled', { latestOutcome: null }],
  ] as const)('returns %s for %j', (expectedState, overrides) => {
    expect(computeMessageState({ ...FINISHED_MESSAGE, ...overrides })).toBe(expectedState);
  });
});
