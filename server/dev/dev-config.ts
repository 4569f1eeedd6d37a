import { type Config, configSchema } from '../src/config/config.js';
import { readEnvironmentOrExit } from '../src/config/environment.js';

/** Supplies every required setting except DATABASE_URL. */
export function readDevConfig(): Config {
  return readEnvironmentOrExit(configSchema, {
    ALLOWED_EMAILS: '*',
    TOKEN_ENCRYPTION_KEY: '0'.repeat(64),
    SEND_CONCURRENCY: '100',
    SIGN_IN_RATE_LIMIT: '600',
  });
}
