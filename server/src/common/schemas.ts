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

/** Adapts a parser that throws, so that its failure becomes an issue with `message`. */
export function createParsingTransform<Output>(
  parseText: (text: string) => Output,
  message: string,
) {
  return (text: string, context: z.RefinementCtx): Output => {
    try {
      return parseText(text);
    } catch {
      context.addIssue({ code: 'custom', message, continue: false });
      return z.NEVER;
    }
  };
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
export const instantInputSchema = z
  .string()
  .max(MAX_INSTANT_LENGTH)
  .meta({ format: 'date-time' })
  .transform(
    createParsingTransform(
      (isoText) => new Date(Temporal.Instant.from(isoText).epochMilliseconds),
      'must be an ISO 8601 date and time with Z or an offset, such as 2027-01-31T09:00-05:00',
    ),
  )
  .refine((instant) => hasSupportedYear(instant.toISOString()), yearRangeIssue);
