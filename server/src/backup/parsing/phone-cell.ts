import {
  type CountryCode,
  getCountries,
  getCountryCallingCode,
  parseDigits,
  parsePhoneNumberWithError,
} from 'libphonenumber-js/max';
import { normalizePhoneNumber } from '../../rules/phone-number.js';
import type { CellValue } from '../sheet/sheet-format.js';
import type { CellResult } from './rejection.js';
import { isFormulaError, normalizeCellText } from './text-cell.js';

const CALLING_CODES = new Set<string>(getCountries().map((code) => getCountryCallingCode(code)));

/** Scientific notation has lost digits. `+1-415-555-0132` typed as a formula evaluates to -1101. */
const CORRUPTED_NUMBER_PATTERN = /^(?:\d(?:[.,]\d+)?e[+-]?\d+|-\d+)$/;
/** An integer that a number format displays with thousands separators or zero decimals. */
const FORMATTED_INTEGER_PATTERN = /^(\d{7,}|\d{1,3}(?:,\d{3}){2,})(?:\.00?)?$/;

export type PhoneParser = (cell: CellValue | undefined) => CellResult<string>;

export function parsePhoneCell(
  cell: CellValue | undefined,
  region: CountryCode | undefined,
): CellResult<string> {
  // A text-formatted cell keeps the apostrophe that people type to force text.
  const cellText = normalizeCellText(cell).replace(/^'/, '');
  const isFraction = typeof cell === 'number' && !Number.isInteger(cell);
  if (isFraction || isFormulaError(cell) || CORRUPTED_NUMBER_PATTERN.test(cellText)) {
    return { error: { code: 'phone_not_text' } };
  }

  const text = FORMATTED_INTEGER_PATTERN.exec(cellText)?.[1]?.replaceAll(',', '') ?? cellText;
  const asTyped = normalizePhoneNumber(text, region);
  if (asTyped.isValid && (!mayHaveLostPlus(text) || isUsualSpelling(text, asTyped.phoneE164))) {
    return { value: asTyped.phoneE164 };
  }

  const withPlus = mayHaveLostPlus(text) ? normalizePhoneNumber(`+${text}`, region) : undefined;
  if (!withPlus?.isValid) {
    return asTyped.isValid ? { value: asTyped.phoneE164 } : { error: { code: asTyped.error } };
  }
  if (!asTyped.isValid || asTyped.phoneE164 === withPlus.phoneE164) {
    return { value: withPlus.phoneE164 };
  }
  return { error: { code: 'ambiguous_phone', readings: [asTyped.phoneE164, withPlus.phoneE164] } };
}

/** Parsing is the largest cost per row, and the same few people fill most rows of a sheet. */
export function createCachedPhoneParser(region: CountryCode | undefined): PhoneParser {
  const resultsByCell = new Map<CellValue | undefined, CellResult<string>>();
  return (cell) => {
    const result = resultsByCell.get(cell) ?? parsePhoneCell(cell, region);
    resultsByCell.set(cell, result);
    return result;
  };
}

/**
 * Grouped digits are international only if the first group is a calling code. Otherwise the typo
 * `(415) 555-01322` would be read as the valid Swiss number +41 55 550 13 22.
 */
function mayHaveLostPlus(text: string): boolean {
  if (text.includes('+')) return false;
  const [firstGroup = '', ...otherGroups] = listDigitGroups(text);
  return otherGroups.length === 0 || CALLING_CODES.has(firstGroup);
}

/**
 * Whether `text` has all the digits of `phoneE164`, or starts like its national format.
 * `(501) 622-1234` is an ordinary US number, although 501 is also the calling code of Belize.
 */
function isUsualSpelling(text: string, phoneE164: string): boolean {
  const groups = listDigitGroups(text);
  if (`+${groups.join('')}` === phoneE164) return true;
  if (groups.length === 1) return false;
  return groups[0] === listDigitGroups(parsePhoneNumberWithError(phoneE164).formatNational())[0];
}

function listDigitGroups(text: string): string[] {
  return text.match(/\p{Nd}+/gu)?.map((group) => parseDigits(group)) ?? [];
}
