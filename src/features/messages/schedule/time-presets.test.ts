import { createDateFormatter } from '@/lib/dates';

import { getSendAtError } from './schedule';
import { listTimePresets, suggestSendAt } from './time-presets';

const TIME_ZONE = 'America/New_York';

function getPresetTimes(currentTime: string | Date, timeZone = TIME_ZONE, is24Hour = false) {
  const formatter = createDateFormatter({ currentTime: new Date(currentTime), timeZone, is24Hour });
  return Object.fromEntries(listTimePresets(formatter).map(({ label, sendAt }) => [label, sendAt]));
}

describe('listTimePresets', () => {
  it('computes each time in the profile’s time zone', () => {
    expect(getPresetTimes('2027-01-08T01:00+05:30', 'Asia/Kolkata')).toEqual({
      'In 1 hour': '2027-01-07T20:30:00.000Z',
      '6 PM': '2027-01-08T12:30:00.000Z',
      'Tomorrow 9 AM': '2027-01-09T03:30:00.000Z',
      'Mon 9 AM': '2027-01-11T03:30:00.000Z',
    });
  });

  it('keeps 9:00 across a DST change', () => {
    expect(getPresetTimes('2027-03-13T23:30-05:00')['Tomorrow 9 AM']).toBe(
      '2027-03-14T13:00:00.000Z',
    );
  });

  it('omits the evening shortly before it', () => {
    expect(getPresetTimes('2027-01-08T17:55-05:00')).not.toHaveProperty('6 PM');
  });

  it('omits Monday on a Sunday, when it equals tomorrow', () => {
    expect(getPresetTimes('2027-01-10T12:00-05:00')).not.toHaveProperty('Mon 9 AM');
  });

  it('labels the presets for a 24-hour clock', () => {
    const labels = Object.keys(getPresetTimes('2027-01-08T10:00-05:00', TIME_ZONE, true));

    expect(labels).toEqual(['In 1 hour', '18:00', 'Tomorrow 09:00', 'Mon 09:00']);
  });

  it('offers only valid times throughout a week with a DST change', () => {
    const startTimestamp = Date.parse('2027-11-03T00:00-04:00');
    const currentTimes = Array.from(
      { length: 350 },
      (_, index) => new Date(startTimestamp + index * 29 * 60_000),
    );

    const invalidTimes = currentTimes.flatMap((currentTime) =>
      Object.values(getPresetTimes(currentTime)).filter((sendAt) =>
        getSendAtError(sendAt, currentTime),
      ),
    );

    expect(invalidTimes).toEqual([]);
  });
});

describe('suggestSendAt', () => {
  it.each([
    ['9:00 on the lead day', '08T10:00', '2027-01-15', 2, '13T09:00'],
    ['9:00 on the deadline with no lead days', '08T10:00', '2027-01-15', 0, '15T09:00'],
    ['the next quarter hour when the lead day has passed', '08T10:00', '2027-01-09', 2, '08T10:15'],
    ['the next morning late in the evening', '08T22:00', '2027-01-09', 2, '09T09:00'],
    ['the same morning after midnight', '08T03:00', '2027-01-09', 2, '08T09:00'],
    ['a night time when the morning is too late', '08T22:00', '2027-01-08', 2, '08T22:15'],
  ])('suggests %s', (_name, localTime, deadline, leadDays, expectedLocalTime) => {
    const currentTime = new Date(`2027-01-${localTime}-05:00`);

    const sendAt = suggestSendAt(deadline, { leadDays, currentTime, timeZone: TIME_ZONE });

    expect(sendAt).toBe(new Date(`2027-01-${expectedLocalTime}-05:00`).toISOString());
  });

  it('suggests nothing for a deadline that has passed', () => {
    const currentTime = new Date('2027-01-08T10:00-05:00');

    expect(
      suggestSendAt('2027-01-07', { leadDays: 2, currentTime, timeZone: TIME_ZONE }),
    ).toBeNull();
  });
});
