import { fileURLToPath } from 'node:url';
import mysql from 'mysql2/promise';
import Postgrator from 'postgrator';
import { ConfigError, type DatabaseSettings } from '../config.js';
import { getConnectionOptions, getDatabaseName } from './connectionOptions.js';
import { hasErrorCode } from './queries.js';
import { backfillSearchColumns } from './searchColumns.js';

const MIGRATION_PATTERN = fileURLToPath(
  new URL('../../migrations/*.sql', import.meta.url)
);

/** A DDL statement is atomic, so each of these errors means that an interrupted run applied all of it. */
const ALREADY_APPLIED_CODES = [
  'ER_TABLE_EXISTS_ERROR',
  'ER_DUP_FIELDNAME',
  'ER_DUP_KEYNAME',
  'ER_FK_DUP_NAME',
  'ER_CHECK_CONSTRAINT_DUP_NAME',
  'ER_CANT_DROP_FIELD_OR_KEY',
];

/** MySQL commits each DDL statement, so an interrupted migration resumes by skipping those that it applied. */
async function executeScript(
  connection: mysql.Connection,
  script: string
): Promise<{ rows: object[] }> {
  let rows: mysql.RowDataPacket[] = [];
  for (const statement of script.split(/;$/m).filter((text) => text.trim())) {
    try {
      [rows] = await connection.query<mysql.RowDataPacket[]>(statement);
    } catch (error) {
      if (!ALREADY_APPLIED_CODES.some((code) => hasErrorCode(error, code))) {
        throw error;
      }
    }
  }
  return { rows };
}

async function runWithMigrator<Result>(
  settings: DatabaseSettings,
  callback: (
    migrator: Postgrator,
    connection: mysql.Connection
  ) => Promise<Result>
): Promise<Result> {
  const connection = await mysql.createConnection(
    getConnectionOptions(settings)
  );
  try {
    // Serializes concurrent runs. The lock ends with the connection.
    await connection.query('SELECT GET_LOCK(DATABASE(), -1)');
    return await callback(
      new Postgrator({
        driver: 'mysql',
        database: getDatabaseName(settings.DATABASE_URL),
        migrationPattern: MIGRATION_PATTERN,
        schemaTable: 'schema_versions',
        execQuery: (script) => executeScript(connection, script),
      }),
      connection
    );
  } finally {
    await connection.end();
  }
}

/** Applies the pending migrations up to `targetVersion`, and returns their count. */
export function migrateDatabase(
  settings: DatabaseSettings,
  targetVersion = 'max'
): Promise<number> {
  return runWithMigrator(settings, async (migrator, connection) => {
    const migrations = await migrator.migrate(targetVersion);
    if (targetVersion === 'max') {
      await backfillSearchColumns(connection);
    }
    return migrations.length;
  });
}

/** Throws a `ConfigError` if a migration is pending. A newer schema is accepted, for rolling upgrades. */
export function assertMigrated(settings: DatabaseSettings): Promise<void> {
  return runWithMigrator(settings, async (migrator) => {
    const version = await migrator.getDatabaseVersion();
    const expectedVersion = await migrator.getMaxVersion();
    if (version < expectedVersion) {
      throw new ConfigError(
        `The database that DATABASE_URL names has schema version ${version}, and this server needs ${expectedVersion}. Run "npm run migrate".`
      );
    }
  });
}
