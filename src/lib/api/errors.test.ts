import { CancelledError } from '@tanstack/react-query';

import { buildErrorReply } from '@/test/api-stub';

import {
  getErrorMessage,
  getFieldErrors,
  ignoreRequestError,
  RequestError,
  ResponseError,
} from './errors';
import type { ErrorCode } from './types';

function buildError(...parameters: Parameters<typeof buildErrorReply>) {
  return new ResponseError(buildErrorReply(...parameters).body);
}

describe('getErrorMessage', () => {
  it.each([
    ['You’re offline. Reconnect and try again.', new RequestError('offline', 'Network Error')],
    ['A newer change was made on another device.', buildError(409, 'stale_write')],
    [
      'Pick a time at least 2 minutes from now.',
      buildError(400, 'validation_failed', [{ field: 'sendAt', code: 'send_at_too_soon' }]),
    ],
  ])('returns "%s"', (expected, error) => {
    expect(getErrorMessage(error)).toBe(expected);
  });

  it.each([
    ['a code that a newer server added', buildError(409, 'new_code' as ErrorCode)],
    ['a programming error', new TypeError('undefined is not a function')],
  ])('hides the technical message of %s', (_name, error) => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Try again.');
  });
});

describe('getFieldErrors', () => {
  it('returns the first error of each top-level field', () => {
    const error = buildError(400, 'validation_failed', [
      { field: 'recipients.2.phoneE164', code: 'phone_too_short' },
      { field: 'recipients.3.phoneE164', code: 'phone_too_long' },
      { field: 'deadline', code: 'placeholder_field_missing' },
    ]);

    expect(getFieldErrors(error)).toEqual({
      recipients: 'This number is too short.',
      deadline: 'Add a deadline, or remove {deadline} from the text.',
    });
  });
});

describe('ignoreRequestError', () => {
  it.each([new RequestError('offline', 'Network Error'), new CancelledError()])(
    'ignores %p',
    (error) => {
      expect(() => ignoreRequestError(error)).not.toThrow();
    },
  );

  it('throws a programming error again', () => {
    expect(() => ignoreRequestError(new TypeError('not a function'))).toThrow(TypeError);
  });
});
