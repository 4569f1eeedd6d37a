import { Temporal } from 'temporal-polyfill';
import { toInstant } from '../../messages/schedule.js';
import type { CellValue } from '../sheet/sheet-format.js';
import { parseDateText } from './date-text.js';
import type { CellResult } from './rejection.js';
import { isBlankCell, isFormulaError, normalizeCellText } from './text-cell.js';
import { splitTimeText, type TimeOfDay } from './time-text.js';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
/** 1990-01-01 to 2199-12-31. Any other number is a year, an hour or a typo, not a date. */
const MIN_SERIAL = 32_874;
const MAX_SERIAL = 109_574;

interface DateAndTime {
  date: string;
  time: TimeOfDay | null;
}

export interface ParsedInstant {
  instant: Date;
  /** The UTC offset that the cell states, or null for a local time. */
  offsetMinutes: number | null;
}

/** Returns YYYY-MM-DD, or null for a blank cell. A time in the cell is ignored. */
export function parseDateCell(cell: CellValue | undefined): CellResult<string | null> {
  if (isBlankCell(cell)) return { value: null };
  const result = parseDateAndTime(cell);
  return result.error ? result : { value: result.value.date };
}

/** A time without an offset, and a serial number, are read in `timeZone`. */
export function parseInstantCell(
  cell: CellValue | undefined,
  timeZone: string,
): CellResult<ParsedInstant> {
  if (isBlankCell(cell)) return { error: { code: 'required' } };
  const result = parseDateAndTime(cell);
  if (result.error) return result;
  const { date, time } = result.value;
  if (!time) return { error: { code: 'missing_time' } };

  const { millisecondOfDay, offsetMinutes } = time;
  const localEpochMs = Date.parse(date) + millisecondOfDay;
  const instant =
    offsetMinutes === null
      ? resolveLocalTime(localEpochMs, timeZone)
      : new Date(localEpochMs - offsetMinutes * MINUTE_MS);
  return { value: { instant, offsetMinutes } };
}

/** Returns the instant that the cell's date and time would denote without their offset. */
export function resolveWithoutOffset(
  { instant, offsetMinutes }: ParsedInstant,
  timeZone: string,
): Date {
  if (offsetMinutes === null) return instant;
  return resolveLocalTime(instant.getTime() + offsetMinutes * MINUTE_MS, timeZone);
}

/** `localEpochMs` holds a local date and time in its UTC fields. */
function resolveLocalTime(localEpochMs: number, timeZone: string): Date {
  const localText = new Date(localEpochMs).toISOString().replace('Z', '');
  return toInstant(Temporal.PlainDateTime.from(localText), timeZone);
}

function parseDateAndTime(cell: CellValue | undefined): CellResult<DateAndTime> {
  if (isFormulaError(cell)) return { error: { code: 'formula_error' } };
  const text = normalizeCellText(cell).replace(/^'/, '');
  if (/^\d{1,6}(?:[.,]\d+)?$/.test(text)) return parseSerial(Number(text.replace(',', '.')));

  const parts = splitTimeText(text);
  if (!parts) return { error: { code: 'invalid_date' } };
  const result = parseDateText(parts.dateText.replace(/^(2[01]\d{2})(\d{2})(\d{2})\b/, '$1-$2-$3'));
  return result.error ? result : { value: { date: result.value, time: parts.time } };
}

/** An integer has no time: midnight and a date alone have the same serial number. */
function parseSerial(serial: number): CellResult<DateAndTime> {
  if (serial < MIN_SERIAL || serial > MAX_SERIAL) return { error: { code: 'invalid_date' } };

  // A binary fraction cannot hold most times exactly, so it is rounded to the second.
  const epochMs = SERIAL_EPOCH_MS + Math.round((serial * DAY_MS) / 1000) * 1000;
  const time = Number.isInteger(serial)
    ? null
    : { millisecondOfDay: epochMs % DAY_MS, offsetMinutes: null };
  return { value: { date: new Date(epochMs).toISOString().slice(0, 10), time } };
}
