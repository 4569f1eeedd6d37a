import { OAuthGoogleAuthClient } from './auth/google/oauth-google-auth-client.js';
import { GoogleSheetStore } from './backup/google/google-sheet-store.js';
import { SystemClock } from './common/clock.js';
import { readEnvironmentOrExit } from './config/environment.js';
import { productionSettingsSchema } from './config/production-settings.js';
import { createApp } from './create-app.js';
import { KannelSmsSender } from './sms/kannel/kannel-sms-sender.js';
import { KannelModule } from './sms/kannel/kannel.module.js';

const { config, googleSettings, kannelSettings } = readEnvironmentOrExit(productionSettingsSchema);

const app = await createApp({
  config,
  ports: {
    clock: new SystemClock(),
    googleAuthClient: new OAuthGoogleAuthClient(googleSettings),
    sheetStore: new GoogleSheetStore(googleSettings),
    smsSender: new KannelSmsSender(kannelSettings, config.sendTimeoutMs),
  },
  entryModules: [KannelModule.register(kannelSettings)],
});
app.enableShutdownHooks();
await app.listen(config.port, config.host);
