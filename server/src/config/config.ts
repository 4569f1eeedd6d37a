import type { LevelWithSilent } from 'pino';
import { z } from 'zod';

/** Settings that every entry point provides. Each adapter declares its own settings. */
export abstract class Config {
  abstract readonly databaseUrl: string;
  abstract readonly databasePoolSize: number;
  abstract readonly host: string;
  abstract readonly port: number;
  /** Addresses and CIDR ranges of the reverse proxies whose X-Forwarded-For header is trusted. */
  abstract readonly trustedProxies: string[];
  abstract readonly logLevel: LevelWithSilent;
  /** Lowercase addresses, `@domain` entries or `*`. */
  abstract readonly allowedEmails: string[];
  abstract readonly tokenEncryptionKey: Buffer;
  /** Maximum number of requests per user and minute, in this process. */
  abstract readonly userRateLimit: number;
  /** Maximum number of sign-in requests per IP address and minute, in this process. */
  abstract readonly signInRateLimit: number;
  /** Maximum number of `SmsSender.send` calls in flight in this process. */
  abstract readonly sendConcurrency: number;
  /** A `SmsSender.send` call that has not settled after this time has an unknown outcome. */
  abstract readonly sendTimeoutMs: number;
  /** Maximum number of texts per user and UTC day. */
  abstract readonly dailySmsLimit: number;
  /** Whether this process runs the scheduler's polling loop in addition to serving the API. */
  abstract readonly isSchedulerEnabled: boolean;
}

const positiveIntegerSchema = z.coerce.number().pipe(z.int32().positive());

function createListSchema(entrySchema: z.ZodType<string, string>) {
  return z
    .string()
    .transform((list) =>
      list
        .toLowerCase()
        .split(/[\s,]+/)
        .filter((entry) => entry !== ''),
    )
    .pipe(z.array(entrySchema).min(1));
}

const allowedEmailSchema = z
  .string()
  .regex(/^(\*|[^@*]*@[^@*]+\.[^@*]+)$/, 'each entry must be an address, @domain or *');

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'each entry must be an IP address or a CIDR range',
);

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE',
  }),
});

export const configSchema = databaseEnvironmentSchema
  .extend({
    DATABASE_POOL_SIZE: positiveIntegerSchema.default(20),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    TRUSTED_PROXIES: createListSchema(proxyAddressSchema).default(['127.0.0.1', '::1']),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    ALLOWED_EMAILS: createListSchema(allowedEmailSchema),
    TOKEN_ENCRYPTION_KEY: z.string().regex(/^[0-9a-f]{64}$/i, 'must be 64 hexadecimal digits'),
    USER_RATE_LIMIT: positiveIntegerSchema.default(2000),
    SIGN_IN_RATE_LIMIT: positiveIntegerSchema.default(30),
    // Kannel refuses concurrent sends when its queue is disabled; see docs/kannel.md.
    SEND_CONCURRENCY: positiveIntegerSchema.default(1),
    SEND_TIMEOUT_MS: positiveIntegerSchema.default(30_000),
    DAILY_SMS_LIMIT: positiveIntegerSchema.default(1000),
    SCHEDULER_ENABLED: z.stringbool().default(true),
  })
  .transform((variables): Config => ({
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    logLevel: variables.LOG_LEVEL,
    allowedEmails: variables.ALLOWED_EMAILS,
    tokenEncryptionKey: Buffer.from(variables.TOKEN_ENCRYPTION_KEY, 'hex'),
    userRateLimit: variables.USER_RATE_LIMIT,
    signInRateLimit: variables.SIGN_IN_RATE_LIMIT,
    sendConcurrency: variables.SEND_CONCURRENCY,
    sendTimeoutMs: variables.SEND_TIMEOUT_MS,
    dailySmsLimit: variables.DAILY_SMS_LIMIT,
    isSchedulerEnabled: variables.SCHEDULER_ENABLED,
  }));
