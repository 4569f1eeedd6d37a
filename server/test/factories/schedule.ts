import type { Schedule } from '../../src/messages/schedule.js';

export function buildSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return {
    sendAt: new Date('2027-01-15T09:00Z'),
    repeat: 'daily',
    repeatUntil: null,
    timeZone: 'UTC',
    ...overrides,
  };
}
