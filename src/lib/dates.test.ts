import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';
import moment from 'moment-timezone';

import {
  createDateFormatter,
  formatDuration,
  getLocalDate,
  parseLocalDate,
  toLocalTime,
} from './dates';

function buildFormatter(overrides = {}) {
  return createDateFormatter({
    timeZone: 'America/Los_Angeles',
    is24Hour: false,
    currentTime: new Date('2027-01-08T23:30-08:00'),
    ...overrides,
  });
}

describe('createDateFormatter', () => {
  it.each([
    ['2027-01-08T00:00-08:00', 'Today'],
    ['2027-01-09T00:00-08:00', 'Tomorrow'],
    ['2027-01-07T23:59-08:00', 'Yesterday'],
    ['2027-01-11T09:00-08:00', 'Mon, Jan 11'],
    ['2028-02-29T09:00-08:00', 'Tue, Feb 29, 2028'],
  ])('formats the day of %s as %s', (instant, expected) => {
    expect(buildFormatter().formatDay(instant)).toBe(expected);
  });

  it.each([
    [false, '4:30 PM'],
    [true, '16:30'],
  ])('formats a time with is24Hour %s as %s', (is24Hour, expected) => {
    expect(buildFormatter({ is24Hour }).formatTime('2027-01-09T00:30Z')).toBe(expected);
  });

  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('keeps a local date in %s', (timeZone) => {
    expect(buildFormatter({ timeZone }).formatLocalDate('2027-01-10')).toBe('Jan 10');
  });
});

describe('toLocalTime', () => {
  it.each([
    ['America/New_York', '2027-03-14T06:59Z', -300],
    ['America/New_York', '2027-03-14T07:00Z', -240],
    ['Europe/Berlin', '2050-07-01T00:00Z', 120],
    ['Asia/Calcutta', '2027-01-08T00:00Z', 330],
    ['America/St_Johns', '2027-01-08T00:00Z', -210],
  ])('gives %s at %s an offset of %d minutes', (timeZone, instant, expected) => {
    expect(toLocalTime(instant, timeZone).utcOffset()).toBe(expected);
  });

  it('has data for every time zone that the picker offers', () => {
    expect(rawTimeZones.filter(({ name }) => moment.tz.zone(name) === null)).toEqual([]);
  });

  it('uses the time zone of the device for a zone without data', () => {
    expect(toLocalTime(new Date(2027, 0, 8, 9), 'GMT+03:00').hour()).toBe(9);
  });
});

describe('getLocalDate', () => {
  it('returns the date in the given time zone', () => {
    expect(getLocalDate('2027-01-31T18:45Z', 'Asia/Kolkata')).toBe('2027-02-01');
  });
});

describe('parseLocalDate', () => {
  it('uses the offset of the requested hour on the day of a DST change', () => {
    expect(parseLocalDate('2027-03-14', 'America/New_York', 9)).toEqual(
      new Date('2027-03-14T13:00Z'),
    );
  });
});

describe('formatDuration', () => {
  it.each([
    [29, '29 s'],
    [60, '1 min'],
    [145, '2.5 min'],
    [11_940, '3 h 19 min'],
  ])('formats %d seconds as %s', (durationSec, expected) => {
    expect(formatDuration(durationSec)).toBe(expected);
  });
});
