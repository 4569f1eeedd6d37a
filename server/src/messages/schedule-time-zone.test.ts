import { describe, expect, it } from 'vitest';
import { buildSchedule } from '../../test/factories/schedule.js';
import { moveScheduleToTimeZone } from './schedule-time-zone.js';
import { listNextOccurrences } from './schedule.js';

describe('moveScheduleToTimeZone', () => {
  const dailyInMadrid = {
    ...buildSchedule({ sendAt: new Date('2027-01-15T09:00Z'), timeZone: 'Europe/Madrid' }),
    nextRunAt: new Date('2027-01-16T09:00Z'),
  };
  const dailyInBogota = {
    ...buildSchedule({ sendAt: new Date('2027-01-15T15:00Z'), timeZone: 'America/Bogota' }),
    nextRunAt: new Date('2027-01-16T15:00Z'),
  };

  it('keeps the local date and time of sendAt and nextRunAt', () => {
    const moved = moveScheduleToTimeZone(
      dailyInMadrid,
      'America/Bogota',
      new Date('2027-01-15T10:00Z'),
    );

    expect(moved).toEqual({ sendAt: dailyInBogota.sendAt, nextRunAt: dailyInBogota.nextRunAt });
  });

  it('keeps the instant of a nextRunAt that would move into the past', () => {
    const moved = moveScheduleToTimeZone(
      dailyInBogota,
      'Europe/Madrid',
      new Date('2027-01-16T12:00Z'),
    );

    expect(moved).toEqual({ sendAt: dailyInMadrid.sendAt, nextRunAt: dailyInBogota.nextRunAt });
  });

  it('restores the original times when a move that kept the instant is reversed', () => {
    const afterFirstMove = { ...dailyInMadrid, nextRunAt: dailyInBogota.nextRunAt };

    const moved = moveScheduleToTimeZone(
      afterFirstMove,
      'America/Bogota',
      new Date('2027-01-16T12:00Z'),
    );

    expect(moved).toEqual({ sendAt: dailyInBogota.sendAt, nextRunAt: dailyInBogota.nextRunAt });
  });

  it('moves an overdue nextRunAt later, so that its day is not sent twice', () => {
    const moved = moveScheduleToTimeZone(
      dailyInMadrid,
      'America/Bogota',
      new Date('2027-01-16T15:00Z'),
    );

    expect(moved.nextRunAt).toEqual(dailyInBogota.nextRunAt);
  });

  it('keeps the time of day when sendAt falls in a DST gap of the new zone', () => {
    const sendAt = new Date('2027-03-14T02:30Z');
    const schedule = { ...buildSchedule({ sendAt, repeat: 'weekly' }), nextRunAt: sendAt };
    const timeZone = 'America/New_York';

    const moved = moveScheduleToTimeZone(schedule, timeZone, new Date('2027-03-01T00:00Z'));

    expect(listNextOccurrences({ ...schedule, ...moved, timeZone }, moved.nextRunAt, 2)).toEqual([
      new Date('2027-03-14T03:30-04:00'),
      new Date('2027-03-21T02:30-04:00'),
    ]);
  });

  it('keeps the instant of a one-off', () => {
    const { sendAt } = dailyInMadrid;
    const oneOff = { ...dailyInMadrid, repeat: 'none' as const, nextRunAt: sendAt };

    const moved = moveScheduleToTimeZone(oneOff, 'America/Bogota', new Date('2027-01-14T00:00Z'));

    expect(moved).toEqual({ sendAt, nextRunAt: sendAt });
  });
});
