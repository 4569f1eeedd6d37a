import type supertest from 'supertest';
import { RECORD_ID } from '../factories/populated-account.js';
import type { Operation } from './operations.js';

export interface OperationInput {
  id?: string;
  query?: string;
  /** Sent verbatim as application/json. */
  rawBody?: string;
}

/** Sends a valid request, except for the parts given in `input`. */
export function callOperation(
  api: supertest.Agent,
  operation: Operation,
  input: OperationInput = {},
): supertest.Test {
  const path = operation.path.replace('{id}', input.id ?? RECORD_ID);
  const request = api[operation.method](input.query ? `${path}?${input.query}` : path);
  return operation.exampleBody === undefined
    ? request
    : request.type('json').send(input.rawBody ?? JSON.stringify(operation.exampleBody));
}
