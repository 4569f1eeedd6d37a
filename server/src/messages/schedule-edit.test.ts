import { describe, expect, it } from 'vitest';
import { computeEditedSchedule } from './schedule-edit.js';

describe('computeEditedSchedule', () => {
  const currentTime = new Date('2027-04-10T12:00Z');
  const monthEndRepeat = {
    sendAt: new Date('2027-01-31T09:00Z'),
    repeat: 'monthly',
    repeatUntil: '2027-12-31',
    nextRunAt: new Date('2027-04-30T09:00Z'),
  } as const;
  const current = { ...monthEndRepeat, timeZone: 'UTC' };

  it.each([
    ['omitted', undefined],
    ['the stored value', monthEndRepeat.sendAt],
    ['nextRunAt', monthEndRepeat.nextRunAt],
    ['an occurrence that has run', new Date('2027-03-31T09:00Z')],
  ])('keeps the schedule when sendAt is %s', (_description, sendAt) => {
    const edited = computeEditedSchedule(current, { sendAt }, currentTime);

    expect(edited).toEqual({ ...monthEndRepeat, isSendAtChanged: false });
  });

  it('restarts the repeat at a new sendAt', () => {
    const sendAt = new Date('2027-04-15T10:00Z');

    const edited = computeEditedSchedule(current, { sendAt }, currentTime);

    expect(edited).toEqual({ ...monthEndRepeat, sendAt, nextRunAt: sendAt, isSendAtChanged: true });
  });

  it('makes nextRunAt the new sendAt when only repeat changes', () => {
    const edited = computeEditedSchedule(current, { repeat: 'weekly' }, currentTime);

    expect(edited).toEqual({
      ...monthEndRepeat,
      repeat: 'weekly',
      sendAt: current.nextRunAt,
      isSendAtChanged: false,
    });
  });

  it('moves a weekend nextRunAt to Monday when repeat becomes weekdays', () => {
    const dueOnSaturday = { ...current, nextRunAt: new Date('2027-07-31T09:00Z') };

    const edited = computeEditedSchedule(dueOnSaturday, { repeat: 'weekdays' }, currentTime);

    expect(edited.nextRunAt).toEqual(new Date('2027-08-02T09:00Z'));
  });

  it('clears repeatUntil when the message stops repeating', () => {
    expect(computeEditedSchedule(current, { repeat: 'none' }, currentTime).repeatUntil).toBeNull();
  });

  it.each([
    ['2027-04-30', monthEndRepeat.nextRunAt],
    ['2027-04-29', null],
    [null, monthEndRepeat.nextRunAt],
  ])('with repeatUntil %s sets nextRunAt to %j', (repeatUntil, nextRunAt) => {
    const edited = computeEditedSchedule(current, { repeatUntil }, currentTime);

    expect(edited).toEqual({ ...monthEndRepeat, repeatUntil, nextRunAt, isSendAtChanged: false });
  });
});
