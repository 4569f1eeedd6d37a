import { z } from 'zod';

const MIN_YEAR = 1970;
const MAX_YEAR = 2199;

const yearRangeIssue = {
  error: `year must be between ${MIN_YEAR} and ${MAX_YEAR}`,
  params: { code: 'out_of_range' },
};

function hasSupportedYear(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

/** The base of all input text. PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate. */
export const textSchema = z.string().refine((text) => !text.includes('\0') && text.isWellFormed(), {
  error: 'must not contain NUL or a lone surrogate',
  abort: true,
});

/** Lowercased as PostgreSQL returns it, so that ids compare equal as strings. */
export const uuidSchema = z.guid().toLowerCase();

/** A calendar date, YYYY-MM-DD. */
export const dateSchema = z.iso.date({ abort: true }).refine(hasSupportedYear, yearRangeIssue);

/** An instant in a response: ISO 8601 in UTC. */
export const instantSchema = z.iso.datetime();

/** An instant in a request: ISO 8601 with `Z` or an offset, parsed to a `Date`. */
export const instantInputSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(hasSupportedYear, yearRangeIssue)
  .transform((isoText) => new Date(isoText));
