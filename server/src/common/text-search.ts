import { and, like, or, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { MAX_SEARCH_LENGTH } from '../rules/limits.js';
import { textSchema } from './schemas.js';

const WORD_PATTERN = /[\p{L}\p{N}]+/gu;
const SHORT_WORD_PATTERN = /^[\p{Cased_Letter}\p{Nd}]{1,2}$/u;
const PHONE_SEARCH_PATTERN = /^[\d\s()+./-]+$/;
const MIN_PHONE_SEARCH_DIGIT_COUNT = 3;

export const searchSchema = textSchema.max(MAX_SEARCH_LENGTH).optional();

/** Removes letter case, accents and invisible characters, for searching and sorting. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]|\p{Default_Ignorable_Code_Point}/gu, '')
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .replaceAll('’', "'");
}

/** Returns the distinct tokens and words of `texts`, each preceded by a space. */
export function buildSearchText(texts: string[]): string {
  const foldedText = foldText(texts.join(' '));
  const tokens = new Set([...splitTokens(foldedText), ...(foldedText.match(WORD_PATTERN) ?? [])]);
  return ` ${[...tokens].join(' ')}`;
}

/**
 * Matches the rows whose `column`, a result of `buildSearchText`, contains every token of `search`.
 * A search that looks like a phone number also matches its digits, whatever their formatting.
 */
export function buildSearchCondition(column: PgColumn, search = ''): SQL | undefined {
  const foldedSearch = foldText(search);
  const hasAllTokens = and(
    ...splitTokens(foldedSearch).map((token) => like(column, buildLikePattern(token))),
  );

  // Leading zeros are a trunk or international prefix, which E.164 omits.
  const digits = foldedSearch.replace(/\D/g, '').replace(/^0+/, '');
  const isPhoneSearch =
    PHONE_SEARCH_PATTERN.test(foldedSearch) && digits.length >= MIN_PHONE_SEARCH_DIGIT_COUNT;
  return isPhoneSearch ? or(hasAllTokens, like(column, `%${digits}%`)) : hasAllTokens;
}

function splitTokens(text: string): string[] {
  return [...new Set(text.match(/\S+/g))];
}

/** A trigram index can find one or two letters only at the start of a word. */
function buildLikePattern(token: string): string {
  const literal = token.replace(/[\\%_]/g, '\\$&');
  return SHORT_WORD_PATTERN.test(token) ? `% ${literal}%` : `%${literal}%`;
}
