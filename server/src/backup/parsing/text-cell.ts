import { z, type ZodType } from 'zod';
import type { CellValue } from '../sheet/sheet-format.js';
import type { CellResult } from './rejection.js';

const FORMULA_ERROR_PATTERN =
  /^#(?:ERROR!|REF!|NAME\?|VALUE!|DIV\/0!|NUM!|NULL!|N\/A)(?: \(.*\))?$/s;

/** Returns the cell as a spreadsheet displays it, trimmed and with LF line breaks. */
export function getCellText(cell: CellValue | undefined): string {
  if (typeof cell === 'boolean') return cell ? 'TRUE' : 'FALSE';
  return String(cell ?? '')
    .replace(/\r\n?/g, '\n')
    .trim();
}

/**
 * Returns the text in lowercase, without the invisible characters, typographic hyphens and extra
 * spaces of pasted text. For cells that are parsed or compared, never for text that is stored.
 */
export function normalizeCellText(cell: CellValue | undefined): string {
  // Ids and ISO times, which are most of these cells, need no more than the case conversion.
  if (typeof cell === 'string' && /^[!-~]*$/.test(cell)) return cell.toLowerCase();
  return getCellText(cell)
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Reads an id or a reference to one. A number format may display the key `1` as `1.0`. */
export function parseKeyCell(cell: CellValue | undefined): string {
  return normalizeCellText(cell).replace(/^(\d+)\.0+$/, '$1');
}

export function isUuid(text: string): boolean {
  return z.regexes.guid.test(text);
}

export function isBlankCell(cell: CellValue | undefined): boolean {
  return cell === undefined || (typeof cell === 'string' && /^[\s\p{Cf}]*$/u.test(cell));
}

export function isFormulaError(cell: CellValue | undefined): boolean {
  return FORMULA_ERROR_PATTERN.test(getCellText(cell));
}

/**
 * Validates the cell with the API's `schema`. `storedText` is kept when the column is missing
 * (`cell` is undefined) or the cell differs from it only in line endings and outer whitespace.
 */
export function parseTextCell<Text extends string | null>(
  cell: CellValue | undefined,
  schema: ZodType<Text>,
  storedText: Text | undefined,
): CellResult<Text> {
  const text = getCellText(cell);
  if (storedText !== undefined && (cell === undefined || text === getCellText(storedText ?? ''))) {
    return { value: storedText };
  }
  if (isFormulaError(text)) return { error: { code: 'formula_error' } };

  const result = schema.safeParse(isBlankCell(text) ? '' : text);
  if (result.success) return { value: result.data };

  const [issue] = result.error.issues;
  if (issue?.code === 'too_big') {
    return { error: { code: 'too_long', limit: Number(issue.maximum) } };
  }
  return { error: { code: isBlankCell(text) ? 'required' : 'invalid_text' } };
}
