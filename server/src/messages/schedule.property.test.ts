import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { describe, expect, it } from 'vitest';
import { moveScheduleToTimeZone } from './schedule-time-zone.js';
import {
  computeNextRunAt,
  listNextOccurrences,
  type Repeat,
  type Schedule,
  toInstant,
} from './schedule.js';

const PROPERTY_OPTIONS = { seed: 20270131, numRuns: 300 };

const timeZoneArbitrary = fc.constantFrom(
  'UTC',
  'America/New_York',
  'America/Nuuk',
  'America/Santiago',
  'Europe/Berlin',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

/** Favors month ends and the hours in which the zones above change their offset. */
const repeatArbitrary = fc.record({
  start: fc
    .record({
      year: fc.integer({ min: 2027, max: 2032 }),
      month: fc.integer({ min: 1, max: 12 }),
      day: fc.oneof(fc.integer({ min: 1, max: 31 }), fc.constantFrom(29, 30, 31)),
      hour: fc.constantFrom(0, 1, 2, 9, 23),
      minute: fc.constantFrom(0, 15, 30),
    })
    .map((fields) => Temporal.PlainDateTime.from(fields)),
  repeat: fc.constantFrom<Repeat>('daily', 'weekdays', 'weekly', 'monthly', 'yearly'),
  timeZone: timeZoneArbitrary,
  index: fc.integer({ min: 1, max: 400 }),
});

/** Computes occurrence `index` with calendar arithmetic that the implementation does not share. */
function computeExpectedOccurrence(
  start: Temporal.PlainDateTime,
  repeat: Repeat,
  index: number,
  timeZone: string,
): Date {
  const date = new Date(Date.UTC(start.year, start.month - 1, start.day));
  if (repeat === 'monthly' || repeat === 'yearly') {
    date.setUTCMonth(start.month + index * (repeat === 'yearly' ? 12 : 1), 0);
    date.setUTCDate(Math.min(start.day, date.getUTCDate()));
  } else if (repeat === 'weekdays') {
    let remainingCount = index;
    while (date.getUTCDay() % 6 === 0 || remainingCount-- > 0)
      date.setUTCDate(date.getUTCDate() + 1);
  } else {
    date.setUTCDate(start.day + index * (repeat === 'weekly' ? 7 : 1));
  }
  const localDate = Temporal.PlainDate.from(date.toISOString().slice(0, 10));
  return toInstant(localDate.toPlainDateTime(start.toPlainTime()), timeZone);
}

/** Discards the run when `start` is in a DST gap, because no `sendAt` has that local time. */
function buildRepeat(start: Temporal.PlainDateTime, repeat: Repeat, timeZone: string): Schedule {
  fc.pre(start.toZonedDateTime(timeZone).toPlainDateTime().equals(start));
  return { sendAt: toInstant(start, timeZone), repeat, repeatUntil: null, timeZone };
}

describe('repeat properties', () => {
  it('returns occurrence n for every instant from occurrence n - 1 up to it', () => {
    const fractionArbitrary = fc.constantFrom(0, 0.01, 0.5, 0.99, 1);

    fc.assert(
      fc.property(
        repeatArbitrary,
        fractionArbitrary,
        ({ start, repeat, timeZone, index }, fraction) => {
          const previousTime = computeExpectedOccurrence(
            start,
            repeat,
            index - 1,
            timeZone,
          ).getTime();
          const expected = computeExpectedOccurrence(start, repeat, index, timeZone);
          const afterInstant = new Date(
            previousTime + fraction * (expected.getTime() - previousTime - 1),
          );

          const nextRunAt = computeNextRunAt(buildRepeat(start, repeat, timeZone), afterInstant);

          expect(nextRunAt).toEqual(expected);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps the local time of every remaining occurrence across a time zone change', () => {
    fc.assert(
      fc.property(
        repeatArbitrary,
        timeZoneArbitrary,
        ({ start, repeat, timeZone, index }, newTimeZone) => {
          const schedule = buildRepeat(start, repeat, timeZone);
          const nextRunAt = computeExpectedOccurrence(start, repeat, index, timeZone);

          const moved = moveScheduleToTimeZone(
            { ...schedule, nextRunAt },
            newTimeZone,
            new Date(0),
          );

          const movedSchedule = { ...schedule, sendAt: moved.sendAt, timeZone: newTimeZone };
          expect(listNextOccurrences(movedSchedule, moved.nextRunAt, 3)).toEqual(
            [0, 1, 2].map((offset) =>
              computeExpectedOccurrence(start, repeat, index + offset, newTimeZone),
            ),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
