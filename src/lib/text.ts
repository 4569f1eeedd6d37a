/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};
const LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Removes letter case, accents and apostrophes, so that "lukasz oneil" matches "Łukasz O’Neil". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}'‘’ʼ]/gu, '')
    .toLowerCase()
    .replace(LETTER_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter)
    .trim();
}

/** Whether every word of `search` occurs in `normalizedText`, a result of normalizeSearchText. */
export function containsSearchWords(normalizedText: string, search: string): boolean {
  return normalizeSearchText(search)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

/** Compares by code unit, because Intl.Collator is too slow on Hermes for long lists. */
export function compareStrings(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Returns "1 message" or "1,200 messages". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

export function formatPersonCount(personCount: number): string {
  return formatCount(personCount, 'person', 'people');
}

/** Shortens `text` for display to `maxLength` code points, the last of which is an ellipsis. */
export function ellipsizeText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  if (characters.length <= maxLength) {
    return text;
  }
  const prefix = characters.slice(0, maxLength - 1).join('');
  return `${prefix.trimEnd()}…`;
}
