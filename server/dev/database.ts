import { randomBytes } from 'node:crypto';
import mysql from 'mysql2/promise';
import { parseDatabaseSettings, type DatabaseSettings } from '../src/config.js';
import {
  getConnectionOptions,
  getDatabaseName,
} from '../src/db/connectionOptions.js';
import { migrateDatabase } from '../src/db/migrations.js';
import { Pool } from '../src/db/Pool.js';
import { MINUTE_MS } from '../src/time.js';
import { createDevEnvironment } from './environment.js';

class DatabaseUnreachableError extends Error {
  constructor(databaseUrl: string, cause: unknown) {
    const reason =
      cause instanceof Error && 'code' in cause ? cause.code : cause;
    super(
      `Cannot connect to MySQL at ${new URL(databaseUrl).host} (${reason}). Start MySQL 8.4, or set DATABASE_URL=mysql://user:password@host:port/jikapay`
    );
  }
}

function getDatabaseSettings(databaseUrl: string): DatabaseSettings {
  return parseDatabaseSettings({ ...process.env, DATABASE_URL: databaseUrl });
}

/** Returns a pool for development tools, whose bulk statements outlast the server's timeout. */
export function createToolPool(databaseUrl: string, connectionCount = 2): Pool {
  return new Pool({
    ...getDatabaseSettings(databaseUrl),
    DATABASE_POOL_SIZE: connectionCount,
    DATABASE_TIMEOUT_MS: 10 * MINUTE_MS,
  });
}

/** `sql` has one `??` placeholder, for the name of the database. */
async function executeOnServer(
  databaseUrl: string,
  sql: string
): Promise<void> {
  const serverUrl = new URL('/', databaseUrl).href;
  const connection = await mysql
    .createConnection(getConnectionOptions(getDatabaseSettings(serverUrl)))
    .catch((error: unknown) => {
      throw new DatabaseUnreachableError(databaseUrl, error);
    });
  try {
    await connection.query(sql, [getDatabaseName(databaseUrl)]);
  } finally {
    await connection.end();
  }
}

/** Creates the database if it is absent, and migrates it. */
async function prepareDatabase(databaseUrl: string): Promise<void> {
  await executeOnServer(databaseUrl, 'CREATE DATABASE IF NOT EXISTS ??');
  await migrateDatabase(getDatabaseSettings(databaseUrl));
}

/** Like `prepareDatabase`, but an unreachable server ends the process with one line. */
export async function prepareDatabaseOrExit(
  databaseUrl: string
): Promise<void> {
  try {
    await prepareDatabase(databaseUrl);
  } catch (error) {
    if (!(error instanceof DatabaseUnreachableError)) {
      throw error;
    }
    console.error(error.message);
    process.exit(1);
  }
}

/** Returns the URL of a new database without tables, on the server that `DATABASE_URL` names. */
export async function createEmptyDatabase(): Promise<string> {
  const databaseName = `jikapay_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = new URL(
    `/${databaseName}`,
    createDevEnvironment().DATABASE_URL
  ).href;
  await executeOnServer(databaseUrl, 'CREATE DATABASE ??');
  return databaseUrl;
}

/** Returns the URL of a new migrated database. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = await createEmptyDatabase();
  await migrateDatabase(getDatabaseSettings(databaseUrl));
  return databaseUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return executeOnServer(databaseUrl, 'DROP DATABASE ??');
}
