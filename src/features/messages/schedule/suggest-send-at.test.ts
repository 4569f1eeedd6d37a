import { suggestSendAt } from './suggest-send-at';

const TIME_ZONE = 'America/New_York';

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
