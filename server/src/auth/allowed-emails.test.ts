import { describe, expect, it } from 'vitest';
import { isEmailAllowed } from './allowed-emails.js';

describe('isEmailAllowed', () => {
  it.each([
    ['dana@example.com', '*', true],
    ['dana@example.com', 'dana@example.com', true],
    ['Dana@Example.com', 'dana@example.com', true],
    ['dana@example.com', '@example.com', true],
    ['jordana@example.com', 'dana@example.com', false],
    ['dana@notexample.com', '@example.com', false],
    ['dana@mail.example.com', '@example.com', false],
    ['dana@example.com.test', '@example.com', false],
  ])('for %s and the entry %s returns %s', (email, entry, expected) => {
    expect(isEmailAllowed(email, [entry])).toBe(expected);
  });
});
