import { randomUUID } from 'node:crypto';
import type supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { DEFAULT_BODY_LIMIT_BYTES } from '../../src/common/body-limit.js';
import { apiErrorSchema } from '../../src/common/errors/api-error.dto.js';
import { encodeCursor } from '../../src/common/pagination.js';
import { createPopulatedAccount } from '../factories/populated-account.js';
import { createSignedInUser } from '../factories/user.js';
import { createTestApp } from '../support/test-app.js';
import { callOperation, type OperationInput } from './call-operation.js';
import { EXAMPLE_UUID, type Operation, OPERATIONS } from './operations.js';

const BODY_OPERATIONS = OPERATIONS.filter(({ exampleBody }) => exampleBody !== undefined);
const RECORD_OPERATIONS = OPERATIONS.filter(({ path }) => path.includes('{id}'));
const QUERY_OPERATIONS = OPERATIONS.filter(
  ({ queryParameterNames }) => queryParameterNames.length > 0,
);
const PAGE_OPERATIONS = OPERATIONS.filter(({ queryParameterNames }) =>
  queryParameterNames.includes('cursor'),
);

const EDGE_CASE_STRINGS = [
  '',
  ' ',
  'a\0b',
  `'"\\%_{}`,
  'a'.repeat(10_000),
  '-1',
  '1e400',
  '0000-01-01',
  '2027-02-30',
  '2199-12-31',
  '9999-12-31',
  '0000-01-01T00:00:00Z',
  '1970-01-01T00:00:00+23:59',
  '2199-12-31T23:59:59-23:59',
  '9999-12-31T23:59:59Z',
];
const EDGE_CASE_VALUES = [
  ...EDGE_CASE_STRINGS,
  'a\ud83d',
  undefined,
  null,
  true,
  -1,
  1.5,
  1e300,
  [],
  [[]],
  {},
];

/** Returns a copy of `value` for each of its nodes and each edge case, with that node replaced. */
function buildMutations(value: unknown): unknown[] {
  const childMutations =
    typeof value === 'object' && value !== null
      ? Object.entries(value).flatMap(([key, child]) =>
          buildMutations(child).map((mutation) =>
            Object.assign(structuredClone(value), { [key]: mutation }),
          ),
        )
      : [];
  return [...EDGE_CASE_VALUES, ...childMutations];
}

/** Returns the inputs that got neither a success nor a 4xx in the API's error format. */
async function findMishandledInputs(
  api: supertest.Agent,
  operation: Operation,
  inputs: OperationInput[],
): Promise<OperationInput[]> {
  const mishandledInputs: OperationInput[] = [];
  for (const input of inputs) {
    const response = await callOperation(api, operation, input);
    const { data: error } = apiErrorSchema.safeParse(response.body);
    if (!response.ok && (!error || response.serverError || error.code === 'rate_limited')) {
      mishandledInputs.push(input);
    }
  }
  return mishandledInputs;
}

describe('invalid input', () => {
  it.each(BODY_OPERATIONS)('$name refuses malformed JSON', async (operation) => {
    const { api } = await createSignedInUser(await createTestApp());

    const response = await callOperation(api, operation, { rawBody: '{"body":' });

    expect(response).toMatchObject({ status: 400, body: { code: 'malformed_request' } });
  });

  it.each(BODY_OPERATIONS)('$name refuses deeply nested JSON', async (operation) => {
    const { api } = await createSignedInUser(await createTestApp());

    const response = await callOperation(api, operation, {
      rawBody: '['.repeat(100_000) + ']'.repeat(100_000),
    });

    expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed' } });
  });

  it.each(BODY_OPERATIONS)(
    '$name refuses an oversized body before reading it',
    async (operation) => {
      const { api } = await createSignedInUser(await createTestApp());

      const response = await callOperation(api, operation).set(
        'Content-Length',
        String(100 * DEFAULT_BODY_LIMIT_BYTES),
      );

      expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
    },
  );

  it.each(BODY_OPERATIONS)('$name handles any value in each body field', async (operation) => {
    const app = await createTestApp({ config: { signInRateLimit: 1000 } });
    const { api } = await createPopulatedAccount(app);
    // A repeated id would return the existing record before the other fields are used.
    const inputs = buildMutations(operation.exampleBody).map((body) => ({
      rawBody: JSON.stringify(body ?? null).replaceAll(EXAMPLE_UUID, randomUUID()),
    }));

    expect(await findMishandledInputs(api, operation, inputs)).toEqual([]);
  });

  it.each(RECORD_OPERATIONS)('$name handles a malformed id', async (operation) => {
    const { api } = await createSignedInUser(await createTestApp());
    const inputs = ['1', '%00', '%E0%A4', "'", 'a'.repeat(10_000)].map((id) => ({ id }));

    expect(await findMishandledInputs(api, operation, inputs)).toEqual([]);
  });

  it.each(QUERY_OPERATIONS)(
    '$name handles any value in each query parameter',
    async (operation) => {
      const { api } = await createPopulatedAccount(await createTestApp());
      const inputs = operation.queryParameterNames.flatMap((name) =>
        [...EDGE_CASE_STRINGS.map(encodeURIComponent), '%ED%A0%BD', `1&${name}=2`].map((value) => ({
          query: `${name}=${value}`,
        })),
      );

      expect(await findMishandledInputs(api, operation, inputs)).toEqual([]);
    },
  );

  it.each(PAGE_OPERATIONS)('$name handles any value inside a cursor', async (operation) => {
    const { api } = await createPopulatedAccount(await createTestApp());
    const firstPage = await callOperation(api, operation, { query: 'limit=1' });
    const { nextCursor } = z.object({ nextCursor: z.string() }).parse(firstPage.body);
    const key: unknown = JSON.parse(Buffer.from(nextCursor, 'base64url').toString());
    const inputs = buildMutations(key).map((mutation) => ({
      query: `cursor=${encodeCursor(mutation ?? null)}`,
    }));

    expect(await findMishandledInputs(api, operation, inputs)).toEqual([]);
  });
});
