import { Client } from 'pg';

export const CONNECTION_TIMEOUT_MS = 10_000;

/** Runs `callback` on a dedicated connection, for work outside the application's pool. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  callback: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}
