import { createDateFormatter } from '@/lib/dates';

import { getSendAtError } from './schedule';
import { listTimePresets } from './time-presets';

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

  it('says "Next Mon" on a Monday, when "Mon" would mean today', () => {
    expect(getPresetTimes('2027-01-11T08:00-05:00')['Next Mon']).toBe('2027-01-18T14:00:00.000Z');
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
