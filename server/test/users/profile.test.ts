import { describe, expect, it } from 'vitest';
import { mapUser } from '../../src/users/users.dto.js';
import { createSignedInUser } from '../factories/user.js';
import { createTestApp } from '../support/test-app.js';

describe('PATCH /me', () => {
  it('saves the profile', async () => {
    const { api } = await createSignedInUser(await createTestApp(), { phoneE164: null });
    const profile = {
      displayName: 'Sam',
      phoneE164: '+491717654321',
      timeZone: 'Europe/Berlin',
      sendDelaySec: 60,
      defaultLeadDays: 0,
    };

    await api.patch('/me').send(profile).expect(200);

    expect(await api.get('/me')).toMatchObject({ body: profile });
  });

  it('reads a national number in the region of the current number', async () => {
    const { api } = await createSignedInUser(await createTestApp(), { phoneE164: '+14155550100' });

    const response = await api.patch('/me').send({ phoneE164: '(415) 555-0132' });

    expect(response.body).toMatchObject({ phoneE164: '+14155550132' });
  });

  it.each([
    ['america/new_york', 'America/New_York'],
    ['Asia/Kolkata', 'Asia/Kolkata'],
    ['Europe/Kyiv', 'Europe/Kyiv'],
    ['America/Port-au-Prince', 'America/Port-au-Prince'],
  ])('stores the timeZone %s as %s', async (timeZone, expectedTimeZone) => {
    const { api } = await createSignedInUser(await createTestApp());

    const response = await api.patch('/me').send({ timeZone });

    expect(response.body).toMatchObject({ timeZone: expectedTimeZone });
  });

  it('ignores fields that are not part of the profile', async () => {
    const { api, user } = await createSignedInUser(await createTestApp());

    const response = await api
      .patch('/me')
      .send({ id: 'other', email: 'other@example.com', spreadsheetId: 'other' });

    expect(response.body).toEqual(mapUser(user));
  });

  it.each([
    ['displayName', '  ', 'required'],
    ['displayName', 'a'.repeat(61), 'too_long'],
    ['phoneE164', '911', 'phone_short_code'],
    ['phoneE164', null, 'required'],
    ['timeZone', 'Mars/Olympus', 'invalid'],
    ['timeZone', '+05:00', 'invalid'],
    ['timeZone', 'PST', 'invalid'],
    ['sendDelaySec', 0, 'out_of_range'],
    ['sendDelaySec', 61, 'out_of_range'],
    ['sendDelaySec', 1.5, 'invalid'],
    ['defaultLeadDays', 31, 'out_of_range'],
  ])('refuses %s %j as %s', async (field, value, code) => {
    const { api } = await createSignedInUser(await createTestApp());

    const response = await api.patch('/me').send({ [field]: value });

    expect(response).toMatchObject({ status: 400, body: { fieldErrors: [{ field, code }] } });
  });

  it('saves no field when one is invalid', async () => {
    const { api } = await createSignedInUser(await createTestApp(), { displayName: 'Dana' });

    await api.patch('/me').send({ displayName: 'Sam', phoneE164: '911' }).expect(400);

    expect(await api.get('/me')).toMatchObject({ body: { displayName: 'Dana' } });
  });
});
