import { normalizeSearchText } from '@/lib/text';

/** Compares by code unit, because Intl.Collator is too slow on Hermes for long lists. */
export function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Whether every word of `search` occurs in `normalizedText`, a result of normalizeSearchText. */
export function containsSearchWords(normalizedText: string, search: string): boolean {
  return normalizeSearchText(search)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
