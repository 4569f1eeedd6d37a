import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildPeople, LENA, NOOR, TOMAS } from './factories/people.js';
import { createSignedInUser } from './factories/user.js';
import { createTestAccount } from './support/test-account.js';

describe('GET /recents', () => {
  it('lists each recipient once, most recently used first', async () => {
    const { api, createMessage } = await createTestAccount();
    for (const person of [LENA, NOOR, LENA, TOMAS]) await createMessage({ recipients: [person] });

    const response = await api.get('/recents');

    expect(response.body).toMatchObject({ items: [TOMAS, LENA, NOOR], nextCursor: null });
  });

  it('lists a recipient that an edit added first', async () => {
    const { api, createMessage, updateMessage } = await createTestAccount();
    const { id } = await createMessage({ recipients: [LENA] });
    await updateMessage(id, { recipients: [LENA, NOOR] });

    const response = await api.get('/recents');

    expect(response.body).toMatchObject({ items: [NOOR, LENA] });
  });

  it('omits group members and the user', async () => {
    const { api, createMessage } = await createTestAccount({ phoneE164: TOMAS.phoneE164 });
    await createMessage({ recipients: [LENA, { ...NOOR, sourceGroupId: randomUUID() }, TOMAS] });

    const response = await api.get('/recents');

    expect(response.body).toMatchObject({ items: [LENA] });
  });

  it('keeps a known name when the number is typed without one', async () => {
    const { api, createMessage } = await createTestAccount();
    await createMessage({ recipients: [LENA] });
    await createMessage({ recipients: [{ phoneE164: LENA.phoneE164 }] });

    const response = await api.get('/recents');

    expect(response.body).toMatchObject({ items: [LENA] });
  });

  it('keeps the 20 most recent', async () => {
    const { api, createMessage } = await createTestAccount();
    await createMessage({ recipients: [LENA] });
    await createMessage({ recipients: buildPeople(20) });

    const response = await api.get('/recents');

    expect(response.body).toMatchObject({ items: buildPeople(20).toReversed() });
  });

  it("omits another account's recipients", async () => {
    const { app, createMessage } = await createTestAccount();
    await createMessage();
    const { api: otherApi } = await createSignedInUser(app);

    const response = await otherApi.get('/recents');

    expect(response.body).toMatchObject({ items: [] });
  });
});
