import { Temporal } from 'temporal-polyfill';
import { z } from 'zod';
import { createParsingTransform } from '../common/schemas.js';

const ERROR_MESSAGE = 'must be an IANA time zone name, such as Europe/Madrid';

/**
 * An IANA name, parsed to its standard letter case. A fixed offset such as `+05:00` is refused,
 * because it would not follow daylight saving time.
 */
export const timeZoneSchema = z
  .string()
  .regex(/^[A-Za-z][\w+/-]{0,63}$/, ERROR_MESSAGE)
  .transform(
    // Temporal computes the repeats, and refuses abbreviations such as PST that Intl accepts.
    createParsingTransform(
      (name) => new Temporal.ZonedDateTime(0n, name).timeZoneId,
      ERROR_MESSAGE,
    ),
  );
