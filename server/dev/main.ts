import { ConsoleLogger } from '@nestjs/common';
import { createApp, SERVER_TIME_HEADER } from '../src/create-app.js';
import { migrateDatabase } from '../src/database/migrate-database.js';
import { CsvSheetStore } from './csv-sheet-store.js';
import { DevClock } from './dev-clock.js';
import { readDevConfig } from './dev-config.js';
import { ensureDatabaseOrExit } from './dev-database.js';
import { DevGoogleAuthClient } from './dev-google-auth-client.js';
import { DevSheetsModule } from './dev-sheets.module.js';
import { DevSmsSender } from './dev-sms-sender.js';
import { DevModule } from './dev.module.js';
import { seedDemoAccount } from './seed.js';

const config = readDevConfig();
await ensureDatabaseOrExit(config.databaseUrl);
await migrateDatabase(config.databaseUrl);

const clock = new DevClock();
const smsSender = new DevSmsSender(clock);
const sheetStore = new CsvSheetStore('dev/sheets', `http://${config.host}:${config.port}`);
const app = await createApp({
  config,
  ports: {
    clock,
    googleAuthClient: new DevGoogleAuthClient(),
    sheetStore,
    smsSender,
  },
  entryModules: [DevModule.register(clock, smsSender), DevSheetsModule.register(sheetStore)],
  logger: new ConsoleLogger({ logLevels: ['warn', 'error', 'fatal'] }),
});

// Only the browser preview needs CORS; a phone sends no Origin header.
app.enableCors({
  methods: ['GET', 'POST', 'PATCH', 'DELETE'],
  exposedHeaders: [SERVER_TIME_HEADER, 'Retry-After'],
  maxAge: 3600,
});
app.enableShutdownHooks();
await seedDemoAccount(app);
await app.listen(config.port, config.host);
console.log(`Sendcue dev server is listening on ${await app.getUrl()}`);
