import { normalizeSearchText } from '@/lib/text';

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

/** Makes "lukasz" match "Łukasz", and "o'connor" and "oconnor" match "O’Connor". */
export function normalizeContactName(name: string): string {
  return normalizeSearchText(name)
    .replace(LETTER_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/['‘’ʼ\p{Cf}]/gu, '');
}
