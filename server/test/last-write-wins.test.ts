import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { LENA } from './factories/people.js';
import { createSignedInUser } from './factories/user.js';
import { buildMessageRequest, createTestAccount } from './support/test-account.js';

const OLDER_TIME = '2027-01-15T06:00:00.000Z';
const STORED_TIME = '2027-01-15T07:00:00.000Z';
const NEWER_TIME = '2027-01-15T07:30:00.000Z';

describe.each([
  { path: '/messages', field: 'body', fields: buildMessageRequest() },
  { path: '/groups', field: 'name', fields: { members: [LENA] } },
  { path: '/templates', field: 'title', fields: { body: 'Check the rota' } },
])('writes to $path', ({ path, field, fields }) => {
  const id = randomUUID();
  const recordPath = `${path}/${id}`;
  const createRequest = { ...fields, id, [field]: 'Stored', updatedAt: STORED_TIME };

  async function createAccountWithRecord() {
    const account = await createTestAccount();
    await account.api.post(path).send(createRequest).expect(201);
    return account;
  }

  it('stores one record for concurrent creates with one id', async () => {
    const { api } = await createTestAccount();

    await Promise.all([1, 2, 3].map(() => api.post(path).send(createRequest).expect(201)));

    expect((await api.get(path)).body).toMatchObject({ items: [{ id }] });
  });

  it('keeps a later edit when the create is replayed', async () => {
    const { api } = await createAccountWithRecord();
    await api
      .patch(recordPath)
      .send({ [field]: 'Edited' })
      .expect(200);

    const response = await api.post(path).send(createRequest);

    expect(response.body).toMatchObject({ id, [field]: 'Edited' });
  });

  it("keeps two accounts' records with one id separate", async () => {
    const { app, api } = await createAccountWithRecord();
    const { api: otherApi } = await createSignedInUser(app);

    await otherApi
      .post(path)
      .send({ ...createRequest, [field]: 'Other' })
      .expect(201);
    await otherApi.delete(recordPath).expect(204);

    expect((await api.get(recordPath)).body).toMatchObject(createRequest);
  });

  it("omits the record from another account's list", async () => {
    const { app } = await createAccountWithRecord();
    const { api: otherApi } = await createSignedInUser(app);

    const response = await otherApi.get(path);

    expect(response.body).toEqual({ items: [], nextCursor: null });
  });

  it.each([NEWER_TIME, STORED_TIME])('applies an edit stamped %s', async (updatedAt) => {
    const { api } = await createAccountWithRecord();
    const changes = { [field]: 'Edited', updatedAt };

    await api.patch(recordPath).send(changes).expect(200);

    expect((await api.get(recordPath)).body).toMatchObject(changes);
  });

  it('refuses an older edit and keeps the record', async () => {
    const { api } = await createAccountWithRecord();

    const response = await api.patch(recordPath).send({ [field]: 'Edited', updatedAt: OLDER_TIME });

    expect(response.body).toMatchObject({ statusCode: 409, code: 'stale_write' });
    expect((await api.get(recordPath)).body).toMatchObject(createRequest);
  });

  it('accepts an older edit whose values are already stored', async () => {
    const { api } = await createAccountWithRecord();

    const response = await api.patch(recordPath).send({ ...createRequest, updatedAt: OLDER_TIME });

    expect(response.body).toMatchObject(createRequest);
  });

  it('clamps a future updatedAt to the server time', async () => {
    const { app, api } = await createAccountWithRecord();

    const response = await api
      .patch(recordPath)
      .send({ [field]: 'Edited', updatedAt: '2027-01-16T08:00:00Z' });

    expect(response.body).toMatchObject({
      [field]: 'Edited',
      updatedAt: app.clock.getCurrentTime().toISOString(),
    });
  });

  it('applies a newer delete', async () => {
    const { api } = await createAccountWithRecord();

    await api.delete(recordPath).query({ updatedAt: NEWER_TIME }).expect(204);

    expect((await api.get(recordPath)).body).toMatchObject({ statusCode: 404, code: 'not_found' });
  });

  it('refuses an older delete', async () => {
    const { api } = await createAccountWithRecord();

    const response = await api.delete(recordPath).query({ updatedAt: OLDER_TIME });

    expect(response.body).toMatchObject({ statusCode: 409, code: 'stale_write' });
  });
});
