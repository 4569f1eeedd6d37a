import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { runWithConnection } from '../../src/database/run-with-connection.js';
import { createDatabase, dropDatabase } from './database-admin.js';
import { testDatabaseUrl } from './test-database.js';

beforeAll(() => createDatabase(testDatabaseUrl, inject('templateDatabaseUrl')));

// Every other table cascades from users.
beforeEach(async () => {
  await runWithConnection(testDatabaseUrl, (client) =>
    client.query('delete from users; delete from opt_outs'),
  );
});

afterAll(() => dropDatabase(testDatabaseUrl));
