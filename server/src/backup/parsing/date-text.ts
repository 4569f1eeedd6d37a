import { dateSchema } from '../../common/schemas.js';
import type { CellResult } from './rejection.js';

// prettier-ignore
const MONTH_NAMES = [
  'january', 'february', 'march', 'april', 'may', 'june',
  'july', 'august', 'september', 'october', 'november', 'december',
];
// prettier-ignore
const WEEKDAY_NAMES = [
  'sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday',
];
const IGNORED_WORDS = new Set(['', 'at', 'of', 'on', 'the', '@']);
const MIN_ABBREVIATION_LENGTH = 3;

type DateTokens = [year: string, month: string, day: string];

/** Converts lowercase `text` to YYYY-MM-DD, if exactly one order of its fields is a valid date. */
export function parseDateText(text: string): CellResult<string> {
  const tokens = text.split(/[ ,./-]/).filter((token) => !IGNORED_WORDS.has(token));
  const weekdayIndex = findNameIndex(WEEKDAY_NAMES, tokens[0] ?? '');
  const candidates = listFieldOrders(tokens.slice(weekdayIndex === -1 ? 0 : 1))
    .map(formatDateTokens)
    .filter((date) => date !== null);
  if (candidates.length === 0) return { error: { code: 'invalid_date' } };

  const readings = [...new Set(candidates)]
    .filter(isCalendarDate)
    .filter((date) => weekdayIndex === -1 || new Date(date).getUTCDay() === weekdayIndex)
    .sort();
  if (readings[0] === undefined) return { error: { code: 'nonexistent_date' } };
  if (readings.length > 1) return { error: { code: 'ambiguous_date', readings } };
  const isInRange = dateSchema.safeParse(readings[0]).success;
  return isInRange ? { value: readings[0] } : { error: { code: 'invalid_date' } };
}

function listFieldOrders(tokens: string[]): DateTokens[] {
  const [first, second, third] = tokens;
  if (!first || !second || !third || tokens.length > 3) return [];

  const dayFirst: DateTokens = [third, second, first];
  const monthFirst: DateTokens = [third, first, second];
  const yearFirst: DateTokens = [first, second, third];
  // Spreadsheets write `25-Mar-27` day first in every locale.
  const canStartWithYear = /^\d{4}$/.test(first) || /^\d+$/.test(second);
  return canStartWithYear ? [dayFirst, monthFirst, yearFirst] : [dayFirst, monthFirst];
}

/** Returns null when a token has the wrong form for its field. The date may not exist. */
function formatDateTokens([yearToken, monthToken, dayToken]: DateTokens): string | null {
  const day = /^(\d{1,2})(?:st|nd|rd|th)?$/.exec(dayToken)?.[1];
  const month = parseMonthToken(monthToken);
  if (day === undefined || month === null || !/^(?:[1-9]\d)?\d{2}$/.test(yearToken)) return null;
  return `${yearToken.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function parseMonthToken(token: string): string | null {
  if (/^\d{1,2}$/.test(token)) return token;
  const monthIndex = findNameIndex(MONTH_NAMES, token);
  return monthIndex === -1 ? null : String(monthIndex + 1);
}

function findNameIndex(names: string[], token: string): number {
  if (token.length < MIN_ABBREVIATION_LENGTH) return -1;
  return names.findIndex((name) => name.startsWith(token));
}

/** `Date` rolls 30 February over to March, so the day of the month is compared. */
function isCalendarDate(date: string): boolean {
  return new Date(date).getUTCDate() === Number(date.slice(-2));
}
