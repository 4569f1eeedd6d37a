import { databaseEnvironmentSchema } from './config/config.js';
import { readEnvironmentOrExit } from './config/environment.js';
import { migrateDatabase } from './database/migrate-database.js';

await migrateDatabase(readEnvironmentOrExit(databaseEnvironmentSchema).DATABASE_URL);
process.stdout.write('The database schema is up to date.\n');
