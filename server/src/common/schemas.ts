import { Temporal } from 'temporal-polyfill';
import { z } from 'zod';

const MIN_YEAR = 1970;
const MAX_YEAR = 2199;
const MAX_INSTANT_LENGTH = 100;

const yearRangeIssue = {
  error: `year must be between ${MIN_YEAR} and ${MAX_YEAR}`,
  params: { code: 'out_of_range' },
};

function hasSupportedYear(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

/** Extends `inputSchema` with a parser that throws, and reports its failure as `errorMessage`. */
export function createParsedSchema<Output>(
  inputSchema: z.ZodString,
  parseText: (text: string) => Output,
  errorMessage: string,
) {
  const canParse = (text: string) => {
    try {
      parseText(text);
      return true;
    } catch {
      return false;
    }
  };
  return inputSchema.refine(canParse, { error: errorMessage, abort: true }).transform(parseText);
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
export const instantInputSchema = createParsedSchema(
  z.string().max(MAX_INSTANT_LENGTH, { abort: true }).meta({ format: 'date-time' }),
  (isoText) => new Date(Temporal.Instant.from(isoText).epochMilliseconds),
  'must be an ISO 8601 date and time with Z or an offset, such as 2027-01-31T09:00-05:00',
).refine((instant) => hasSupportedYear(instant.toISOString()), yearRangeIssue);
