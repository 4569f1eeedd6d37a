import { describe, expect, it } from 'vitest';
import { parseRepeatCell, parseStateCell } from './enum-cell.js';

describe('parseRepeatCell', () => {
  it.each([
    ['Weekly ', 'weekly'],
    ['WEEKLY', 'weekly'],
    ['Week days', 'weekdays'],
    ['Every month', 'monthly'],
    ['', 'none'],
  ])('reads %j as %s', (cell, expected) => {
    expect(parseRepeatCell(cell)).toEqual({ value: expected });
  });

  it.each(['biweekly', 'every 2 weeks', '?', 7, true])('rejects %j', (cell) => {
    expect(parseRepeatCell(cell)).toEqual({ error: { code: 'invalid_repeat' } });
  });
});

describe('parseStateCell', () => {
  it.each([
    ['', 'scheduled'],
    [' Scheduled', 'scheduled'],
    ['CANCELLED', 'cancelled'],
    ['canceled', 'cancelled'],
    ['Cancel', 'cancelled'],
    ['sent', 'other'],
    ['?', 'other'],
  ])('reads %j as %s', (cell, expected) => {
    expect(parseStateCell(cell)).toBe(expected);
  });
});
