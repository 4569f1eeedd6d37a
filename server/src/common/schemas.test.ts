import { describe, expect, it } from 'vitest';
import { dateSchema, instantInputSchema, textSchema, uuidSchema } from './schemas.js';

describe('textSchema', () => {
  it.each([
    ['Line 1\nLine 2 😀', true],
    ['a\0b', false],
    ['a\ud83d', false],
  ])('for %j has success %s', (text, expected) => {
    expect(textSchema.safeParse(text).success).toBe(expected);
  });
});

describe('dateSchema', () => {
  it.each([
    ['2028-02-29', true],
    ['2027-02-29', false],
    ['0000-01-01', false],
    ['9999-12-31', false],
  ])('for %s has success %s', (date, expected) => {
    expect(dateSchema.safeParse(date).success).toBe(expected);
  });
});

describe('instantInputSchema', () => {
  it.each([
    '2027-01-15T03:30Z',
    '2027-01-15T03:30:00.000000+00:00',
    '2027-01-15T09:00:00+05:30',
    '2027-01-15T09:00:00+0530',
    '2027-01-14T22:30-05:00',
  ])('converts %s to UTC', (isoText) => {
    expect(instantInputSchema.parse(isoText)).toEqual(new Date('2027-01-15T03:30:00Z'));
  });

  it.each([
    '2027-01-15T09:00:00',
    '2027-01-15',
    '2027-02-30T09:00Z',
    '2027-01-15T25:00Z',
    '+020270-01-15T09:00Z',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:00',
  ])('refuses %s', (instant) => {
    expect(instantInputSchema.safeParse(instant).success).toBe(false);
  });
});

describe('uuidSchema', () => {
  it('lowercases the id', () => {
    expect(uuidSchema.parse('3F2504E0-4F89-41D3-9A0C-0305E82C3301')).toBe(
      '3f2504e0-4f89-41d3-9a0c-0305e82c3301',
    );
  });
});
