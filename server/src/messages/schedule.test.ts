import { Temporal } from 'temporal-polyfill';
import { describe, expect, it } from 'vitest';
import { buildSchedule } from '../../test/factories/schedule.js';
import {
  computeFirstRunAt,
  computeNextRunAt,
  isOccurrence,
  listNextOccurrences,
  type Repeat,
  toInstant,
} from './schedule.js';

describe('computeNextRunAt', () => {
  it.each<[string, string, Repeat, string[]]>([
    [
      'America/New_York',
      '2027-01-31 09:00',
      'monthly',
      ['2027-02-28T14:00Z', '2027-03-31T13:00Z', '2027-04-30T13:00Z'],
    ],
    ['America/New_York', '2027-01-30 09:00', 'monthly', ['2027-02-28T14:00Z', '2027-03-30T13:00Z']],
    ['Asia/Kolkata', '2027-02-01 00:15', 'monthly', ['2027-02-28T18:45Z', '2027-03-31T18:45Z']],
    [
      'UTC',
      '2028-02-29 08:00',
      'yearly',
      ['2029-02-28T08:00Z', '2030-02-28T08:00Z', '2031-02-28T08:00Z', '2032-02-29T08:00Z'],
    ],
    ['Europe/Berlin', '2027-10-30 21:00', 'daily', ['2027-10-31T20:00Z']],
    ['Europe/Berlin', '2027-10-24 02:30', 'weekly', ['2027-10-31T00:30Z', '2027-11-07T01:30Z']],
    ['America/New_York', '2027-03-13 02:30', 'daily', ['2027-03-14T07:30Z', '2027-03-15T06:30Z']],
    ['America/New_York', '2027-11-06 01:30', 'daily', ['2027-11-07T05:30Z', '2027-11-08T06:30Z']],
    ['America/Nuuk', '2027-03-26 23:30', 'daily', ['2027-03-28T01:30Z', '2027-03-29T00:30Z']],
    ['UTC', '2027-01-15 09:00', 'weekdays', ['2027-01-18T09:00Z']],
  ])('repeats in %s from %s %s', (timeZone, localTime, repeat, expectedInstants) => {
    const sendAt = toInstant(Temporal.PlainDateTime.from(localTime), timeZone);
    const schedule = buildSchedule({ sendAt, repeat, timeZone });

    const nextRunAt = computeNextRunAt(schedule, sendAt);

    expect(listNextOccurrences(schedule, nextRunAt, expectedInstants.length)).toEqual(
      expectedInstants.map((instant) => new Date(instant)),
    );
  });

  it.each([
    ['UTC', '2027-01-15T23:30Z', '2027-01-16T23:30Z'],
    ['America/Los_Angeles', '2027-01-16T07:30Z', '2027-01-17T07:30Z'],
  ])('ends on the local date of repeatUntil in %s', (timeZone, firstInstant, lastInstant) => {
    const sendAt = new Date(firstInstant);
    const schedule = buildSchedule({ sendAt, repeatUntil: '2027-01-16', timeZone });

    expect(listNextOccurrences(schedule, sendAt, 3)).toEqual([sendAt, new Date(lastInstant)]);
  });

  it('returns null after the only occurrence of a one-off', () => {
    const schedule = buildSchedule({ repeat: 'none' });

    expect(computeNextRunAt(schedule, schedule.sendAt)).toBeNull();
  });

  it('finds an occurrence millions of periods after sendAt', () => {
    const nextRunAt = computeNextRunAt(buildSchedule(), new Date('9000-06-01T12:00Z'));

    expect(nextRunAt).toEqual(new Date('9000-06-02T09:00Z'));
  });
});

describe('computeFirstRunAt', () => {
  it.each(['2027-01-16T09:00Z', '2027-01-17T09:00Z'])(
    'starts a weekdays repeat from the weekend day %s on Monday',
    (sendAt) => {
      const schedule = buildSchedule({ sendAt: new Date(sendAt), repeat: 'weekdays' });

      expect(computeFirstRunAt(schedule)).toEqual(new Date('2027-01-18T09:00Z'));
    },
  );

  it('keeps a sendAt in the second half of a DST overlap', () => {
    const sendAt = new Date('2027-11-07T06:30Z');

    expect(computeFirstRunAt(buildSchedule({ sendAt, timeZone: 'America/New_York' }))).toEqual(
      sendAt,
    );
  });
});

describe('isOccurrence', () => {
  it.each([
    ['2027-01-31T09:00Z', true],
    ['2027-02-28T09:00Z', true],
    ['2027-03-31T09:00Z', true],
    ['2026-12-31T09:00Z', false],
    ['2027-03-28T09:00Z', false],
    ['2027-03-31T09:01Z', false],
    ['2027-04-30T09:00Z', false],
  ])('answers for %s of a month-end repeat from January to March: %s', (instant, expected) => {
    const schedule = buildSchedule({
      sendAt: new Date('2027-01-31T09:00Z'),
      repeat: 'monthly',
      repeatUntil: '2027-03-31',
    });

    expect(isOccurrence(schedule, new Date(instant))).toBe(expected);
  });
});
