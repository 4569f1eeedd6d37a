import { describe, expect, it } from 'vitest';
import { maskPhoneNumbers, serializeError } from './serialize-error.js';

describe('maskPhoneNumbers', () => {
  it.each([
    ['to +14155550132 failed', 'to ***32 failed'],
    ['(491717654321)', '(***21)'],
    ['exceeded 30000 ms', 'exceeded 30000 ms'],
    ['12345678-1234-4123-8123-123456789012', '12345678-1234-4123-8123-123456789012'],
  ])('converts %j to %j', (text, expected) => {
    expect(maskPhoneNumbers(text)).toBe(expected);
  });
});

describe('serializeError', () => {
  it.each([
    [
      'an extra property',
      Object.assign(new Error('Failed'), { config: { token: 'Confidential' } }),
    ],
    [
      'the message of a SyntaxError cause',
      new Error('Failed', { cause: new SyntaxError('"Confidential" is not valid JSON') }),
    ],
    ['a thrown value that is not an Error', { body: 'Confidential' }],
  ])('omits %s', (_description, error) => {
    expect(JSON.stringify(serializeError(error))).not.toContain('Confidential');
  });

  it('keeps the type, message and code of each cause', () => {
    const cause = Object.assign(new Error('Connection refused'), { code: 'ECONNREFUSED' });

    expect(serializeError(new TypeError('fetch failed', { cause }))).toMatchObject({
      type: 'TypeError',
      message: 'fetch failed',
      cause: { type: 'Error', message: 'Connection refused', code: 'ECONNREFUSED' },
    });
  });
});
