import { describe, expect, it } from 'vitest';
import type { GroupDto } from '../../src/groups/groups.dto.js';
import { buildPeople, LENA, NOOR, TOMAS } from '../factories/people.js';
import { createTestAccount } from '../support/test-account.js';

describe('/groups', () => {
  it('normalizes and merges the numbers of members', async () => {
    const { createGroup } = await createTestAccount();

    const group = await createGroup({ members: [{ phoneE164: '(415) 555-0171' }, NOOR, LENA] });

    expect(group.members).toMatchObject([LENA, NOOR]);
  });

  it.each([0, 200])('stores %i members in their order', async (memberCount) => {
    const { api, createGroup } = await createTestAccount();
    const members = buildPeople(memberCount).toReversed();

    const { id } = await createGroup({ members });

    expect((await api.get(`/groups/${id}`)).body).toMatchObject({ members });
  });

  it('pages by name, ignoring case and accents', async () => {
    const { api, createGroup, listPages } = await createTestAccount();
    await createGroup({ name: 'Équipe' });
    await createGroup({ name: 'drivers' });
    const { id } = await createGroup({ name: 'Annex' });
    await api.patch(`/groups/${id}`).send({ name: 'Warehouse' }).expect(200);

    const pages = await listPages<GroupDto>('/groups', { limit: 2 });

    expect(pages).toMatchObject([
      [{ name: 'drivers' }, { name: 'Équipe' }],
      [{ name: 'Warehouse' }],
    ]);
  });

  it('removes a member and keeps the ids of the others', async () => {
    const { api, createGroup } = await createTestAccount();
    const created = await createGroup({ members: [LENA, NOOR, TOMAS] });

    await api
      .patch(`/groups/${created.id}`)
      .send({ members: [NOOR, TOMAS] })
      .expect(200);

    expect((await api.get(`/groups/${created.id}`)).body).toEqual({
      ...created,
      members: created.members.slice(1),
    });
  });

  it('keeps the members when only the name is edited', async () => {
    const { api, createGroup } = await createTestAccount();
    const created = await createGroup();

    const response = await api.patch(`/groups/${created.id}`).send({ name: 'Reception' });

    expect(response.body).toEqual({ ...created, name: 'Reception' });
  });

  it.each<[string, string, object]>([
    ['name', 'required', { name: ' ' }],
    ['name', 'too_long', { name: 'a'.repeat(61) }],
    ['members', 'too_many', { members: buildPeople(201) }],
    [
      'members.1.phoneE164',
      'phone_has_extension',
      { members: [LENA, { phoneE164: '415 555 0132 x12' }] },
    ],
  ])('refuses %s as %s and stores nothing', async (field, code, overrides) => {
    const { api } = await createTestAccount();

    const response = await api.post('/groups').send({ name: 'Drivers', members: [], ...overrides });

    expect(response.body).toMatchObject({ statusCode: 400, fieldErrors: [{ field, code }] });
    expect((await api.get('/groups')).body).toMatchObject({ items: [] });
  });
});
