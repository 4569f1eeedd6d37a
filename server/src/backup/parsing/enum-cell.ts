import { type Repeat, REPEATS } from '../../messages/schedule.js';
import { type CellValue, normalizeKeyword } from '../sheet/sheet-format.js';
import type { CellResult } from './rejection.js';
import { getCellText, isBlankCell } from './text-cell.js';

const REPEATS_BY_KEYWORD = new Map<string, Repeat>([
  ...REPEATS.map((repeat) => [repeat, repeat] as const),
  ['never', 'none'],
  ['once', 'none'],
  ['everyday', 'daily'],
  ['everyweekday', 'weekdays'],
  ['everyweek', 'weekly'],
  ['everymonth', 'monthly'],
  ['everyyear', 'yearly'],
  ['annually', 'yearly'],
]);

export function parseRepeatCell(cell: CellValue | undefined): CellResult<Repeat> {
  if (isBlankCell(cell)) return { value: 'none' };
  const repeat = REPEATS_BY_KEYWORD.get(normalizeKeyword(getCellText(cell)));
  return repeat ? { value: repeat } : { error: { code: 'invalid_repeat' } };
}

/** Restore sets no state but these two, so the other values need no distinction. */
export function parseStateCell(cell: CellValue | undefined): 'scheduled' | 'cancelled' | 'other' {
  const keyword = normalizeKeyword(getCellText(cell));
  if (isBlankCell(cell) || keyword === 'scheduled') return 'scheduled';
  return /^cancel(?:l?ed)?$/.test(keyword) ? 'cancelled' : 'other';
}
