import { describe, expect, it } from 'vitest';
import { parsePhoneCell } from './phone-cell.js';

describe('parsePhoneCell', () => {
  it.each([
    ['+14155550132', '+14155550132'],
    [14155550132, '+14155550132'],
    [491717654321, '+491717654321'],
    ['491717654321', '+491717654321'],
    ['49 171 7654321', '+491717654321'],
    ['(415) 555-0132', '+14155550132'],
    ['1-415-555-0132', '+14155550132'],
    ['415.555.0132', '+14155550132'],
    ['(501) 622-1234', '+15016221234'],
    ['(659) 234-5678', '+16592345678'],
    ["'+14155550132", '+14155550132'],
    ['14155550132.0', '+14155550132'],
    ['14,155,550,132.00', '+14155550132'],
    ['\u202D+1\u00A0415\u2011555\u20110132\u202C', '+14155550132'],
  ])('reads %j as %s for a US user', (cell, expected) => {
    expect(parsePhoneCell(cell, 'US')).toEqual({ value: expected });
  });

  it('reads a national number that lost its leading zero', () => {
    expect(parsePhoneCell(1717654321, 'DE')).toEqual({ value: '+491717654321' });
  });

  it.each([6592345678, '6592345678', '65 9234 5678'])('names both readings of %j', (cell) => {
    expect(parsePhoneCell(cell, 'US').error).toEqual({
      code: 'ambiguous_phone',
      readings: ['+16592345678', '+6592345678'],
    });
  });

  it.each([
    ['4.47900E+11', 'phone_not_text'],
    ['4,479E+11', 'phone_not_text'],
    ['#ERROR!', 'phone_not_text'],
    [-686, 'phone_not_text'],
    [415.5550132, 'phone_not_text'],
    ['', 'phone_required'],
    ['415 555', 'phone_too_short'],
    ['(415) 555-01322', 'phone_too_long'],
    [911, 'phone_short_code'],
    ['415 555 0132 x12', 'phone_has_extension'],
    ['4155550132, 4155550133', 'phone_multiple'],
    ['ask Priya', 'phone_invalid'],
  ])('rejects %j as %s', (cell, code) => {
    expect(parsePhoneCell(cell, 'US')).toEqual({ error: { code } });
  });
});
