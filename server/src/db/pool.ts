import mysql, { type ConnectionOptions, type Pool } from 'mysql2/promise';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

// Under REPEATABLE READ, a read before the user lock would fix a stale snapshot for the checks after it.
// Under the mode NO_BACKSLASH_ESCAPES, mysql2's escaping of lists would let text become SQL.
const SESSION_SETTINGS_SQL =
  "SET SESSION transaction_isolation = 'READ-COMMITTED', sql_mode = 'TRADITIONAL,ONLY_FULL_GROUP_BY'";

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Requires TLS unless the host is a loopback address. */
export function getConnectionOptions(databaseUrl: string): ConnectionOptions {
  return LOOPBACK_HOSTS.includes(new URL(databaseUrl).hostname)
    ? { uri: databaseUrl, allowPublicKeyRetrieval: true }
    : {
        uri: databaseUrl,
        ssl: { rejectUnauthorized: true, verifyIdentity: true },
      };
}

export function createPool(databaseUrl: string, connectionLimit: number): Pool {
  const pool = mysql.createPool({
    ...getConnectionOptions(databaseUrl),
    connectionLimit,
    timezone: 'Z',
    dateStrings: ['DATE'],
    decimalNumbers: true,
    trace: false,
  });
  pool.pool.on('connection', (connection) => {
    connection.query(SESSION_SETTINGS_SQL, (error) => {
      if (error) {
        connection.destroy();
      }
    });
  });
  return pool;
}
