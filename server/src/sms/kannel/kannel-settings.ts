import { z } from 'zod';

export abstract class KannelSettings {
  /** The address of smsbox's `/cgi-bin/sendsms`. */
  abstract readonly sendUrl: string;
  abstract readonly username: string;
  abstract readonly password: string;
  /** The address at which Kannel reaches this server, without a trailing slash. */
  abstract readonly callbackBaseUrl: string;
  /** Signs receipt URLs, and is the `secret` parameter of the `post-url` in kannel.conf. */
  abstract readonly callbackSecret: string;
}

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });
const headerValueSchema = z.string().regex(/^[!-~]+$/, 'must be printable ASCII without spaces');

export const kannelSettingsSchema = z
  .object({
    KANNEL_SEND_URL: httpUrlSchema,
    KANNEL_USERNAME: headerValueSchema,
    KANNEL_PASSWORD: headerValueSchema,
    KANNEL_CALLBACK_BASE_URL: httpUrlSchema,
    KANNEL_CALLBACK_SECRET: z
      .string()
      .regex(/^[\w-]{32,}$/, 'must be at least 32 letters, digits, hyphens or underscores'),
  })
  .transform((variables): KannelSettings => ({
    sendUrl: variables.KANNEL_SEND_URL,
    username: variables.KANNEL_USERNAME,
    password: variables.KANNEL_PASSWORD,
    callbackBaseUrl: variables.KANNEL_CALLBACK_BASE_URL.replace(/\/+$/, ''),
    callbackSecret: variables.KANNEL_CALLBACK_SECRET,
  }));
