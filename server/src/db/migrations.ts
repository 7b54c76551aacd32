import { fileURLToPath } from 'node:url';
import mysql from 'mysql2/promise';
import Postgrator from 'postgrator';
import { getConnectionOptions, getDatabaseName } from './pool.js';

const MIGRATION_PATTERN = fileURLToPath(
  new URL('../../migrations/*.sql', import.meta.url)
);

/** Applies the pending migrations up to `targetVersion`, and returns their count. */
export async function migrateDatabase(
  databaseUrl: string,
  targetVersion = 'max'
): Promise<number> {
  const connection = await mysql.createConnection({
    ...getConnectionOptions(databaseUrl),
    multipleStatements: true,
  });
  try {
    // Serializes concurrent runs. Closing the connection releases the lock.
    await connection.query('SELECT GET_LOCK(DATABASE(), -1)');
    const postgrator = new Postgrator({
      driver: 'mysql',
      database: getDatabaseName(databaseUrl),
      migrationPattern: MIGRATION_PATTERN,
      schemaTable: 'schema_versions',
      execQuery: async (sql) => {
        const [rows] = await connection.query<mysql.RowDataPacket[]>(sql);
        return { rows };
      },
    });
    const appliedMigrations = await postgrator.migrate(targetVersion);
    return appliedMigrations.length;
  } finally {
    await connection.end();
  }
}
