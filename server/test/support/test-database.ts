import { generateDatabaseUrl } from './database-admin.js';

/** The database of the current test file. Vitest evaluates this module once per file. */
export const testDatabaseUrl = generateDatabaseUrl('sendcue_test');
