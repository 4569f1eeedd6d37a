import './intl-polyfills';

import { tzOffset } from '@date-fns/tz';

import { searchTimeZones } from '@/features/profile/time-zones';

describe('the Intl polyfills', () => {
  it('give an offset for every time zone that the picker offers', () => {
    const instant = new Date('2027-07-01T12:00Z');

    const unsupportedOptions = searchTimeZones('', 'UTC').filter(({ timeZone }) =>
      Number.isNaN(tzOffset(timeZone, instant)),
    );

    expect(unsupportedOptions).toEqual([]);
  });

  it.each([
    ['America/New_York', '2027-03-14T06:59Z', -300],
    ['America/New_York', '2027-03-14T07:00Z', -240],
    ['Europe/Berlin', '2036-07-01T00:00Z', 120],
    ['Asia/Calcutta', '2027-01-08T00:00Z', 330],
    ['Europe/London', '2027-01-08T00:00Z', 0],
  ])('give %s at %s an offset of %d minutes', (timeZone, instant, expected) => {
    expect(tzOffset(timeZone, new Date(instant))).toBe(expected);
  });
});
