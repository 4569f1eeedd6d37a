import { z } from 'zod';

import { formatCount } from '@/lib/text';
import { MAX_BODY_LENGTH } from '@rules/limits';

/** The body of a message or a template. */
export const bodySchema = z
  .string()
  .trim()
  .min(1, 'Write a message.')
  .superRefine(({ length }, context) => {
    if (length > MAX_BODY_LENGTH) {
      const limit = formatCount(MAX_BODY_LENGTH, 'character');
      context.addIssue(
        `A message holds ${limit}. Shorten this one by ${length - MAX_BODY_LENGTH}.`,
      );
    }
  });

/** Inserts `text` at `cursorIndex`, with a space on each side where it would touch a word. */
export function insertText(body: string, cursorIndex: number, text: string) {
  const prefix = body.slice(0, cursorIndex);
  const suffix = body.slice(cursorIndex);
  const leadingSpace = /[^\s([“‘"]$/.test(prefix) ? ' ' : '';
  const trailingSpace = /^[\p{L}\p{N}{]/u.test(suffix) ? ' ' : '';
  const textBeforeCursor = prefix + leadingSpace + text;

  return { body: textBeforeCursor + trailingSpace + suffix, cursorIndex: textBeforeCursor.length };
}

/** Replaces the punctuation that keyboards and word processors substitute with its GSM form. */
export function replaceSmartPunctuation(body: string): string {
  return body
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, '-')
    .replace(/…/g, '...')
    .replace(/\p{Zs}/gu, ' ');
}

/** Names `character` as the subject of a sentence, also when it has no visible glyph. */
export function describeCharacter(character: string): string {
  if (/[‘’“”]/.test(character)) {
    return `The curly quote ${character}`;
  }
  if (/\p{Zs}/u.test(character)) {
    return 'A special space';
  }
  return /[\p{C}\p{Z}]/u.test(character) ? 'A hidden character' : `The character ${character}`;
}
