import fc from 'fast-check';
import { type CountryCode, getCountries, getExampleNumber } from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';
import { describe, expect, it } from 'vitest';
import {
  getPhoneRegion,
  mergeByPhoneNumber,
  normalizePhoneNumber,
  type PhoneNumberError,
} from './phone-number.js';

describe('normalizePhoneNumber', () => {
  it.each<[CountryCode | undefined, string, string]>([
    ['US', '(415) 555-0132', '+14155550132'],
    ['US', '415.555.0132', '+14155550132'],
    ['US', '1-415-555-0132', '+14155550132'],
    ['US', '\u202D(415) 555-0132\u202C', '+14155550132'],
    ['US', '(415)\u00A0555\u20110132', '+14155550132'],
    ['US', '\u200E+1\u202F415\u200B555\u20130132\uFEFF', '+14155550132'],
    ['US', '\t415 555 0132\n', '+14155550132'],
    ['US', '＋１４１５５５５０１３２', '+14155550132'],
    ['US', 'tel:+14155550132', '+14155550132'],
    ['US', '011 49 171 7654321', '+491717654321'],
    ['US', '(+49) 171 7654321', '+491717654321'],
    ['DE', '0171 7654321', '+491717654321'],
    ['DE', '0171/7654321', '+491717654321'],
    ['DE', '0049 171 7654321', '+491717654321'],
    ['DE', '+49 (0)171 7654321', '+491717654321'],
    ['EG', '٠١٠٠١٢٣٤٥٦٧', '+201001234567'],
    ['AD', '312345', '+376312345'],
    [undefined, '+1 415 555 0132', '+14155550132'],
  ])('reads in region %s the input %j as %s', (region, input, phoneE164) => {
    expect(normalizePhoneNumber(input, region)).toEqual({ isValid: true, phoneE164 });
  });

  it.each<[string, PhoneNumberError]>([
    ['', 'phone_required'],
    [' \u202D\u202C ', 'phone_required'],
    ['555-0190', 'phone_missing_area_code'],
    ['555\u20110190', 'phone_missing_area_code'],
    ['310-0190', 'phone_missing_area_code'],
    ['4', 'phone_too_short'],
    ['(415) 555', 'phone_too_short'],
    ['(415) 555-01', 'phone_too_short'],
    ['415 555 0132 0132', 'phone_too_long'],
    ['911', 'phone_short_code'],
    ['262966', 'phone_short_code'],
    ['*86', 'phone_short_code'],
    ['*#06#', 'phone_short_code'],
    ['415 555 0132 x12', 'phone_has_extension'],
    ['415 555 0132 ext. 12', 'phone_has_extension'],
    ['4155550132,12', 'phone_has_extension'],
    ['4155550132;12', 'phone_has_extension'],
    ['4155550132, 4155550133', 'phone_multiple'],
    ['4155550132 / 4155550133', 'phone_multiple'],
    ['4155550132 or 4155550133', 'phone_multiple'],
    ['(015) 555-0132', 'phone_invalid'],
    ['1-800-FLOWERS', 'phone_invalid'],
    ['call 4155550132', 'phone_invalid'],
    ['+999 1234 5678', 'phone_invalid'],
    ['4155550132\u0000', 'phone_invalid'],
  ])('refuses %j as %s', (input, error) => {
    expect(normalizePhoneNumber(input, 'US')).toEqual({ isValid: false, error });
  });

  it('refuses a national number when the region is unknown', () => {
    const result = normalizePhoneNumber('415 555 0132', undefined);

    expect(result).toEqual({ isValid: false, error: 'phone_invalid' });
  });

  it.each(['NATIONAL', 'INTERNATIONAL', 'E.164'] as const)(
    'reads a mobile number of every region in the %s format',
    (format) => {
      const misreadRegions = getCountries().filter((region) => {
        const example = getExampleNumber(region, examples);
        const result = normalizePhoneNumber(example?.format(format) ?? '', region);
        return !result.isValid || result.phoneE164 !== example?.number;
      });

      expect(misreadRegions).toEqual([]);
    },
  );

  it('ignores an invisible formatting character at any index', () => {
    const input = '+1 (415) 555-0132';
    const character = fc.constantFrom('\u00AD', '\u200B', '\u200F', '\u202A', '\u2060', '\u2069');

    fc.assert(
      fc.property(character, fc.nat(input.length), (invisible, index) => {
        const result = normalizePhoneNumber(
          input.slice(0, index) + invisible + input.slice(index),
          'DE',
        );

        expect(result).toEqual({ isValid: true, phoneE164: '+14155550132' });
      }),
      { seed: 1 },
    );
  });
});

describe('getPhoneRegion', () => {
  it.each([
    ['+14155550132', 'US'],
    ['+14165550132', 'CA'],
    ['+491717654321', 'DE'],
    ['', undefined],
  ])('maps %j to %s', (phoneE164, expectedRegion) => {
    expect(getPhoneRegion(phoneE164)).toBe(expectedRegion);
  });
});

describe('mergeByPhoneNumber', () => {
  const lena = { name: 'Lena', phoneE164: '+14155550171' };
  const noor = { name: 'Noor', phoneE164: '+14155550172' };

  it('keeps the first entry of each number, in order', () => {
    expect(mergeByPhoneNumber([lena, noor, { ...lena, name: 'L. Vogel' }])).toEqual([lena, noor]);
  });

  it('names an unnamed entry after its duplicate', () => {
    expect(mergeByPhoneNumber([{ ...lena, name: '' }, noor, lena])).toEqual([lena, noor]);
  });
});
