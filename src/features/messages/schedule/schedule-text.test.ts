import { createDateFormatter } from '@/lib/dates';

import { describeRepeatDays, formatSendEstimate, formatShortDateTime } from './schedule-text';

const formatter = createDateFormatter({
  currentTime: new Date('2027-01-08T08:00Z'),
  timeZone: 'UTC',
  is24Hour: false,
});

describe('formatShortDateTime', () => {
  it.each([
    ['2027-01-08T18:00Z', 'today 6:00 PM'],
    ['2027-01-09T09:00Z', 'tomorrow 9:00 AM'],
    ['2027-01-14T09:00Z', 'Thu 9:00 AM'],
    ['2027-01-15T09:00Z', 'Jan 15, 9:00 AM'],
    ['2028-01-15T09:00Z', 'Jan 15, 2028, 9:00 AM'],
  ])('formats %s as "%s"', (instant, expected) => {
    expect(formatShortDateTime(instant, formatter)).toBe(expected);
  });
});

describe('describeRepeatDays', () => {
  it.each([
    ['weekly', '2027-01-11T09:00Z', 'Every Monday'],
    ['monthly', '2027-01-28T09:00Z', 'On the 28th'],
    ['monthly', '2027-01-31T09:00Z', 'On the 31st, or the last day of a shorter month'],
    ['yearly', '2028-02-29T09:00Z', 'Every February 29, or the 28th in other years'],
  ] as const)('describes a %s repeat from %s as "%s"', (repeat, sendAt, expected) => {
    expect(describeRepeatDays(repeat, sendAt, formatter)).toBe(expected);
  });
});

describe('formatSendEstimate', () => {
  it.each([
    [1, 5, undefined],
    [7, 5, '7 people, 5 seconds apart · done by 9:01 AM'],
    [200, 1, '200 people, 1 second apart · done by 9:04 AM'],
    [200, 60, '200 people, 60 seconds apart · done by 12:19 PM'],
  ])('estimates %i recipients at %i seconds', (recipientCount, sendDelaySec, expected) => {
    const options = { recipientCount, sendDelaySec, sendAt: '2027-01-11T09:00Z' };

    expect(formatSendEstimate(options, formatter)?.replace(/\s/g, ' ')).toBe(expected);
  });
});
