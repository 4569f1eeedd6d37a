import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { ApiError, type FieldError } from './errors/api-error.js';
import { ZodValidationPipe } from './zod-validation.pipe.js';

function getFieldErrors(schema: z.ZodType, value: unknown, parameterName?: string): FieldError[] {
  try {
    new ZodValidationPipe().transform(value, { type: 'body', schema, data: parameterName });
    return [];
  } catch (error) {
    if (error instanceof ApiError && error.fieldErrors) {
      return error.fieldErrors;
    }
    throw error;
  }
}

describe('ZodValidationPipe', () => {
  it.each([
    [undefined, 'required', z.string()],
    ['', 'required', z.string().min(1)],
    [[], 'required', z.array(z.string()).min(1)],
    [1, 'invalid', z.string()],
    ['abc', 'too_long', z.string().max(2)],
    [[1, 2], 'too_many', z.array(z.number()).max(1)],
    [0, 'out_of_range', z.number().min(1)],
    [61, 'out_of_range', z.number().max(60)],
    [
      '911',
      'phone_short_code',
      z.string().refine(() => false, { params: { code: 'phone_short_code' } }),
    ],
  ])('reports %j as %s', (value, code, schema) => {
    expect(getFieldErrors(schema, value)).toMatchObject([{ code }]);
  });

  it('names a nested field by its dotted path', () => {
    const schema = z.object({ recipients: z.array(z.object({ name: z.string() })) });

    expect(getFieldErrors(schema, { recipients: [{ name: 'Sam' }, {}] })).toMatchObject([
      { field: 'recipients.1.name' },
    ]);
  });

  it('names a path parameter', () => {
    expect(getFieldErrors(z.uuid(), 'abc', 'id')).toMatchObject([{ field: 'id' }]);
  });

  it('reports at most 250 fields', () => {
    expect(getFieldErrors(z.array(z.string()), new Array(1000).fill(1))).toHaveLength(250);
  });
});
