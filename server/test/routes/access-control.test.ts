import { describe, expect, it } from 'vitest';
import { createPopulatedAccount, PRIVATE_TEXT } from '../factories/populated-account.js';
import { createSignedInUser } from '../factories/user.js';
import { dumpUserRows } from '../support/table-dump.js';
import { createTestApp } from '../support/test-app.js';
import { callOperation } from './call-operation.js';
import { OPERATIONS } from './operations.js';

const PRIVATE_OPERATIONS = OPERATIONS.filter(({ isPublic }) => !isPublic);
const RECORD_OPERATIONS = OPERATIONS.filter(({ path }) => path.includes('{id}'));

describe('access control', () => {
  it('has no public route but sign-in and the health check', () => {
    const publicNames = OPERATIONS.filter(({ isPublic }) => isPublic).map(({ name }) => name);

    expect(publicNames.sort()).toEqual(['GET /health', 'POST /auth/google']);
  });

  it.each(PRIVATE_OPERATIONS)('$name refuses a request without a token', async (operation) => {
    const app = await createTestApp();

    const response = await callOperation(app.request, operation);

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
  });

  it.each(RECORD_OPERATIONS)("$name answers 404 for another user's id", async (operation) => {
    const app = await createTestApp();
    await createPopulatedAccount(app);
    const otherUser = await createSignedInUser(app);

    const response = await callOperation(otherUser.api, operation);

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  it.each(PRIVATE_OPERATIONS)(
    "$name neither returns nor changes another user's data",
    async (operation) => {
      const app = await createTestApp();
      const owner = await createPopulatedAccount(app);
      const otherUser = await createSignedInUser(app);
      const expectedRows = await dumpUserRows(app.database, owner.user.id);

      const response = await callOperation(otherUser.api, operation);

      expect(response.text).not.toContain(PRIVATE_TEXT);
      expect(await dumpUserRows(app.database, owner.user.id)).toEqual(expectedRows);
    },
  );

  it.each(RECORD_OPERATIONS)(
    "$name leaves another user's record with the same id unchanged",
    async (operation) => {
      const app = await createTestApp();
      const otherUser = await createPopulatedAccount(app);
      const caller = await createPopulatedAccount(app);
      const expectedRows = await dumpUserRows(app.database, otherUser.user.id);

      const response = await callOperation(caller.api, operation);

      expect(response.status).not.toBeOneOf([400, 404, 500]);
      expect(await dumpUserRows(app.database, otherUser.user.id)).toEqual(expectedRows);
    },
  );
});
