import { formatTimeZoneName, formatUtcOffset, searchTimeZones } from './time-zones';

describe('formatTimeZoneName', () => {
  it.each([
    ['America/Los_Angeles', 'Los Angeles'],
    ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
    ['UTC', 'UTC'],
  ])('formats %s as %s', (timeZone, expected) => {
    expect(formatTimeZoneName(timeZone)).toBe(expected);
  });
});

describe('formatUtcOffset', () => {
  it.each([
    ['America/Los_Angeles', '2027-01-08', 'GMT−8'],
    ['America/Los_Angeles', '2027-07-08', 'GMT−7'],
    ['America/St_Johns', '2027-01-08', 'GMT−3:30'],
    ['Asia/Kathmandu', '2027-01-08', 'GMT+5:45'],
    ['Europe/London', '2027-01-08', 'GMT'],
  ])('formats %s on %s as %s', (timeZone, date, expected) => {
    expect(formatUtcOffset(timeZone, new Date(date))).toBe(expected);
  });
});

describe('searchTimeZones', () => {
  it.each([
    ['san francisco', 'America/Los_Angeles'],
    ['BOGOTA', 'America/Bogota'],
    ['germany', 'Europe/Berlin'],
    ['calcutta', 'Asia/Kolkata'],
    ['America/New_York', 'America/New_York'],
    ['utc', 'UTC'],
  ])('matches "%s" to %s', (query, expected) => {
    const options = searchTimeZones(query, 'Asia/Tokyo');

    expect(options.map((option) => option.timeZone)).toContain(expected);
  });

  it('lists a selected alias first, under its own name', () => {
    const [firstOption] = searchTimeZones('', 'America/Detroit');

    expect(firstOption?.timeZone).toBe('America/Detroit');
  });
});
