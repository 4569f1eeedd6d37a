import { describe, expect, it } from 'vitest';
import { parseDateCell, parseInstantCell } from './date-cell.js';

const TIME_ZONE = 'America/New_York';

describe('parseInstantCell', () => {
  it.each([
    '2027-03-04T09:00:00',
    '2027-03-04 9:00',
    '2027/03/04 09:00',
    '2027.3.4 9:00',
    '4 Mar 2027 09:00',
    '04-MAR-27 09:00',
    'March 4, 2027 9:00 AM',
    'March 4, 2027, 9:00:00\u202FAM',
    'Thursday, March 4th, 2027 at 9am',
    'Thu 4 Mar. 2027 9.00 a.m.',
    '9:00 AM on 4 March 2027',
    '2027\u201103\u201104\u00A009:00',
    " '2027-03-04 09:00 ",
    '20270304T0900',
    46450.375,
    46450.37499999999,
    '46450.375',
    '46450,375',
  ])('reads %j as 4 March, 09:00 local time', (cell) => {
    expect(parseInstantCell(cell, TIME_ZONE).value?.instant).toEqual(new Date('2027-03-04T14:00Z'));
  });

  it.each([
    '25/03/2027 09:00',
    '3/25/2027 9:00 AM',
    '25.03.2027 09:00',
    '3/25/27 9:00',
    '25/03/2027 9h00',
  ])('reads %j in the only field order that is valid', (cell) => {
    expect(parseInstantCell(cell, TIME_ZONE).value?.instant).toEqual(new Date('2027-03-25T13:00Z'));
  });

  it.each([
    ['2027-03-04T09:00:00-08:00', '2027-03-04T17:00Z'],
    ['2027-03-04 09:00:00.123+0530', '2027-03-04T03:30:00.123Z'],
    ['2027-03-04T09:00Z', '2027-03-04T09:00Z'],
    ['2027-03-04 09:00 UTC', '2027-03-04T09:00Z'],
    ['2027-03-04 09:00 GMT+1', '2027-03-04T08:00Z'],
  ])('applies the offset in %j', (cell, expected) => {
    expect(parseInstantCell(cell, TIME_ZONE).value?.instant).toEqual(new Date(expected));
  });

  it.each([
    ['12:00 AM', '00:00'],
    ['12:30 PM', '12:30'],
    ['9pm', '21:00'],
  ])('reads %s as %s', (time, expected) => {
    const { value } = parseInstantCell(`2027-03-04 ${time}`, 'UTC');

    expect(value?.instant).toEqual(new Date(`2027-03-04T${expected}Z`));
  });

  it.each([
    ['moves a time in a DST gap forward', '2027-03-14 02:30', '2027-03-14T07:30Z'],
    ['uses the first time of a DST overlap', '2027-11-07 01:30', '2027-11-07T05:30Z'],
    ['accepts a day that equals the month', '03/03/2027 09:00', '2027-03-03T14:00Z'],
    ['resolves the field order by the weekday', 'Thu 03/04/2027 09:00', '2027-03-04T14:00Z'],
  ])('%s', (_behavior, cell, expected) => {
    expect(parseInstantCell(cell, TIME_ZONE).value?.instant).toEqual(new Date(expected));
  });

  it.each([
    ['03/04/2027 09:00', ['2027-03-04', '2027-04-03']],
    ['4.3.2027 09:00', ['2027-03-04', '2027-04-03']],
    ['28-03-27 09:00', ['2027-03-28', '2028-03-27']],
  ])('names every reading of %j', (cell, readings) => {
    expect(parseInstantCell(cell, TIME_ZONE).error).toEqual({ code: 'ambiguous_date', readings });
  });

  it.each([
    [' ', 'required'],
    ['2027-03-04', 'missing_time'],
    [46450, 'missing_time'],
    ['2027-02-30 09:00', 'nonexistent_date'],
    ['2027-13-04 09:00', 'nonexistent_date'],
    ['Monday 4 March 2027 09:00', 'nonexistent_date'],
    ['#REF!', 'formula_error'],
    ['March 4 09:00', 'invalid_date'],
    ['March 4 9', 'invalid_date'],
    ['tomorrow 9:00', 'invalid_date'],
    ['2027-03-04 24:00', 'invalid_date'],
    ['2027-03-04 09:60', 'invalid_date'],
    ['2027-03-04 13:00 PM', 'invalid_date'],
    ['2027-03-04 09:00 EST', 'invalid_date'],
    ['2027-03-04T09:00+15:00', 'invalid_date'],
    ['2027-03-04T09:00+01:75', 'invalid_date'],
    ['2027-03-04 9:00-10:00', 'invalid_date'],
    ['2027-03-04 9am-10am', 'invalid_date'],
    ['9027-03-04 09:00', 'invalid_date'],
    [0.375, 'invalid_date'],
    [2027, 'invalid_date'],
    [1804168800, 'invalid_date'],
    [true, 'invalid_date'],
  ])('rejects %j as %s', (cell, code) => {
    expect(parseInstantCell(cell, TIME_ZONE)).toEqual({ error: { code } });
  });
});

describe('parseDateCell', () => {
  it.each([
    '2027-03-04',
    '4 March 2027',
    46450,
    20270304,
    '2027-03-04 00:00:00',
    '2027-03-04T23:00Z',
  ])('reads %j as the date that is written', (cell) => {
    expect(parseDateCell(cell)).toEqual({ value: '2027-03-04' });
  });

  it('reads a blank cell as null', () => {
    expect(parseDateCell(' ')).toEqual({ value: null });
  });
});
