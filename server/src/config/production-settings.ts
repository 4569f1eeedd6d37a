import { googleSettingsSchema } from '../auth/google/oauth-client.js';
import { kannelSettingsSchema } from '../sms/kannel/kannel-settings.js';
import { configSchema } from './config.js';

/** One schema, so that a failed start reports every missing variable at once. */
export const productionSettingsSchema = configSchema
  .transform((config) => ({ config }))
  .and(googleSettingsSchema.transform((googleSettings) => ({ googleSettings })))
  .and(kannelSettingsSchema.transform((kannelSettings) => ({ kannelSettings })));
