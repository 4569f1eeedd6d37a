import { Temporal } from 'temporal-polyfill';
import { z } from 'zod';
import { createParsedSchema } from '../common/schemas.js';

/**
 * An IANA name, parsed to its standard letter case. A fixed offset such as `+05:00` is refused,
 * because it would not follow daylight saving time.
 */
export const timeZoneSchema = createParsedSchema(
  z.string().regex(/^[A-Za-z][\w+/-]{0,63}$/, { error: 'must be a time zone name', abort: true }),
  // Temporal computes the repeats, and refuses abbreviations such as PST that Intl accepts.
  (name) => new Temporal.ZonedDateTime(0n, name).timeZoneId,
  'must be an IANA time zone name, such as Europe/Madrid',
);
