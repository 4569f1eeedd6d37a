import { describe, expect, it } from 'vitest';
import { templateTitleSchema } from '../../templates/templates.dto.js';
import { parseKeyCell, parseTextCell } from './text-cell.js';

describe('parseKeyCell', () => {
  it.each([1, '1', ' 1 ', '1.0'])('reads %j as the key 1', (cell) => {
    expect(parseKeyCell(cell)).toBe('1');
  });
});

describe('parseTextCell', () => {
  it.each([
    [2027, '2027'],
    [true, 'TRUE'],
    ['  Hours\u00A0', 'Hours'],
    ['one\r\ntwo', 'one\ntwo'],
    ['#1 priority', '#1 priority'],
    ["'Tis the season", "'Tis the season"],
  ])('reads %j as %j', (cell, expected) => {
    expect(parseTextCell(cell, templateTitleSchema, undefined)).toEqual({ value: expected });
  });

  it.each([
    [' ', { code: 'required' }],
    ['\u200B', { code: 'required' }],
    ['a'.repeat(61), { code: 'too_long', limit: 60 }],
    ['a\0b', { code: 'invalid_text' }],
    ['#NAME?', { code: 'formula_error' }],
    ['#ERROR! (Formula parse error.)', { code: 'formula_error' }],
  ])('rejects %j', (cell, error) => {
    expect(parseTextCell(cell, templateTitleSchema, undefined)).toEqual({ error });
  });

  it.each([
    ['the column is missing', undefined, 'Hours'],
    ['only the line endings differ', 'one\ntwo', 'one\r\ntwo'],
    ['it resembles a formula error', '#N/A', '#N/A'],
  ])('keeps the stored text when %s', (_condition, cell, storedText) => {
    expect(parseTextCell(cell, templateTitleSchema, storedText)).toEqual({ value: storedText });
  });
});
