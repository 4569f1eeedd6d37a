import { AsYouType, type CountryCode, parseDigits } from 'libphonenumber-js/max';

import { normalizeSearchText } from '@/lib/text';

import type { ContactEntry } from './contact-entries';
import type { ContactSection } from './contact-sections';

/** A section title or an entry. */
export type ContactListItem = string | ContactEntry;

/** Also matches the first keystrokes of a number, before any digit that identifies it. */
const BLANK_QUERY_PATTERN = /^[\s+(]*0{0,2}$/;

export function isEntry(item: ContactListItem | undefined): item is ContactEntry {
  return typeof item === 'object';
}

export function isNumberQuery(query: string): boolean {
  return parseDigits(query) !== '' && !/\p{L}/u.test(query);
}

/**
 * Lists the entries that match `query` under their section titles. Duplicates are merged after
 * matching, so a number that two contacts share is found by either name, and under that name.
 */
export function searchContacts(
  sections: ContactSection[],
  query: string,
  region: CountryCode,
): ContactListItem[] {
  const isMatch = createMatcher(query, region);
  const listedKeys = new Set<string>();
  const items: ContactListItem[] = [];

  for (const { title, entries } of sections) {
    const titleIndex = items.length;
    for (const entry of entries) {
      if (isMatch(entry) && !listedKeys.has(entry.key)) {
        if (items.length === titleIndex) {
          items.push(title);
        }
        items.push(entry);
        listedKeys.add(entry.key);
      }
    }
  }
  return items;
}

function createMatcher(query: string, region: CountryCode): (entry: ContactEntry) => boolean {
  const text = normalizeSearchText(query);

  if (BLANK_QUERY_PATTERN.test(text)) {
    // Mail accounts add many contacts without a number, so only a search lists them.
    return ({ rawNumber }) => rawNumber !== '';
  }
  if (isNumberQuery(text)) {
    const variants = listNumberVariants(text, region);
    return ({ searchText }) => variants.some((variant) => searchText.includes(variant));
  }
  const words = text.split(/\s+/);
  return ({ searchText }) => words.every((word) => searchText.includes(word));
}

/** Lists the spellings of `partialNumber` that an entry's `searchText` can contain. */
function listNumberVariants(partialNumber: string, region: CountryCode): string[] {
  // 00 and 0 are the usual dialing prefixes abroad. Up to four digits can be the end of a number.
  const digits = parseDigits(partialNumber)
    .replace(/^00/, '+')
    .replace(/^0(?=\d{4})/, '');

  // The parser knows the prefixes of `region`: in Germany, "0171" is "+49171".
  const parser = new AsYouType(region);
  parser.input(partialNumber);

  return [...new Set([partialNumber, digits, parser.getNumber()?.number ?? digits])];
}
