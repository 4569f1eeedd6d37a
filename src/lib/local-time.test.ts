import { UTCDate } from '@date-fns/utc';
import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';
import { tz } from 'moment-timezone';

import { getUtcOffset, toInstant, toLocalTime } from './local-time';

describe('getUtcOffset', () => {
  it.each([
    ['America/New_York', '2027-03-14T06:59Z', -300],
    ['America/New_York', '2027-03-14T07:00Z', -240],
    ['Europe/Berlin', '2050-07-01T00:00Z', 120],
    ['Asia/Calcutta', '2027-01-08T00:00Z', 330],
    ['America/St_Johns', '2027-01-08T00:00Z', -210],
  ])('gives %s at %s an offset of %d minutes', (timeZone, instant, expected) => {
    expect(getUtcOffset(instant, timeZone)).toBe(expected);
  });

  it('has data for every time zone that the picker offers', () => {
    expect(rawTimeZones.filter(({ name }) => tz.zone(name) === null)).toEqual([]);
  });

  it('uses the offset of the device for a zone without data', () => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-180);

    expect(getUtcOffset('2027-01-08T00:00Z', 'GMT+03:00')).toBe(180);
  });
});

describe('toLocalTime', () => {
  it('returns the wall-clock time of the given time zone', () => {
    expect(toLocalTime('2027-01-31T18:45Z', 'Asia/Kolkata').getMinutes()).toBe(15);
  });
});

describe('toInstant', () => {
  it.each([
    ['an ordinary time', '2027-03-14T09:00Z', '2027-03-14T09:00-04:00'],
    ['a skipped time', '2027-03-14T02:30Z', '2027-03-14T03:30-04:00'],
    ['a repeated time', '2027-11-07T01:30Z', '2027-11-07T01:30-04:00'],
  ])('resolves %s in New York', (_description, localTime, expected) => {
    expect(toInstant(new UTCDate(localTime), 'America/New_York')).toEqual(new Date(expected));
  });
});
