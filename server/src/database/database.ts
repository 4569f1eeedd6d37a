import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, NodePgDatabase, NodePgSession } from 'drizzle-orm/node-postgres';
import { PgDialect, type PgTransactionConfig } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';
import { Config } from '../config/config.js';
import { CONNECTION_TIMEOUT_MS } from './run-with-connection.js';

/** Bounds how long an unresponsive connection can block the scheduler. */
const QUERY_TIMEOUT_MS = 120_000;
/** Bounds how long a host that became unreachable during a transaction keeps its row locks. */
const IDLE_TRANSACTION_TIMEOUT_MS = 120_000;

export type Transaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];

/** Runs a query, inside or outside a transaction. */
export type Executor = Database | Transaction;

/** Drizzle on a connection pool that replaces dropped connections. */
@Injectable()
export class Database extends NodePgDatabase implements OnApplicationShutdown {
  readonly pool: Pool;

  constructor(config: Config) {
    const pool = createPool(config);
    const dialect = new PgDialect();
    super(dialect, new NodePgSession(pool, dialect, undefined), undefined);
    this.pool = pool;
  }

  /**
   * Drizzle does not release the connection when BEGIN fails, so each connection that drops at that
   * moment would shrink the pool permanently. This override always releases it.
   */
  override async transaction<Result>(
    callback: (transaction: Transaction) => Promise<Result>,
    config?: PgTransactionConfig,
  ): Promise<Result> {
    const client = await this.pool.connect();
    try {
      const result = await drizzle({ client }).transaction(callback, config);
      client.release();
      return result;
    } catch (error) {
      // After a failed ROLLBACK the transaction may still be open, so the connection is not reused.
      const shouldDestroyClient = error instanceof DrizzleQueryError;
      client.release(shouldDestroyClient);
      throw error;
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}

function createPool(config: Config): Pool {
  const logger = new Logger(Database.name);
  const pool = new Pool({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // An 'error' event without a listener terminates the process. A dropped connection emits one on
  // its client, and a second one on the pool if the client was idle.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn('Database connection lost', error));
  });
  pool.on('error', () => logger.debug('Removed a failed idle connection from the pool'));
  return pool;
}
