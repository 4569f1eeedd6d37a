import { type Config, configSchema } from '../../src/config/config.js';

export function buildConfig(overrides: Partial<Config> = {}): Config {
  const defaults = configSchema.parse({
    DATABASE_URL: 'postgres://localhost/unused',
    ALLOWED_EMAILS: '*',
    TOKEN_ENCRYPTION_KEY: '0'.repeat(64),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    SEND_CONCURRENCY: '100',
    SCHEDULER_ENABLED: 'false',
  });
  return Object.assign(defaults, overrides);
}
