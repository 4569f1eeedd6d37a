import { randomBytes } from 'node:crypto';
import { escapeIdentifier } from 'pg';
import { databaseEnvironmentSchema } from '../../src/config/config.js';
import { readEnvironmentOrExit } from '../../src/config/environment.js';
import { runWithConnection } from '../../src/database/run-with-connection.js';

const MAINTENANCE_DATABASE_NAME = 'postgres';

/** Returns the URL of a uniquely named database on the server of DATABASE_URL. */
export function generateDatabaseUrl(namePrefix: string): string {
  const { DATABASE_URL } = readEnvironmentOrExit(databaseEnvironmentSchema);
  return replaceDatabaseName(DATABASE_URL, `${namePrefix}_${randomBytes(6).toString('hex')}`);
}

export function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const options = templateUrl
    ? `template ${getEscapedName(templateUrl)}`
    : `template template0 encoding 'UTF8'`;
  return runMaintenanceStatement(
    databaseUrl,
    `create database ${getEscapedName(databaseUrl)} ${options}`,
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    `drop database if exists ${getEscapedName(databaseUrl)} with (force)`,
  );
}

async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
  await runWithConnection(maintenanceUrl, (client) => client.query(statement));
}

function getEscapedName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}
