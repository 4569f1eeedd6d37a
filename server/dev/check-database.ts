// Runs before `nest start --watch`, which keeps watching after the server exits with an error.
import { readDevConfig } from './dev-config.js';
import { ensureDatabaseOrExit } from './dev-database.js';

await ensureDatabaseOrExit(readDevConfig().databaseUrl);
