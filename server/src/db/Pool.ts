import mysql, { type PoolConnection } from 'mysql2/promise';
import type { Config, DatabaseSettings } from '../config.js';
import { DatabaseUnavailableError, waitForDatabase } from './availability.js';
import { getConnectionOptions } from './connectionOptions.js';
import type { Queryable, QueryResult, SqlList, SqlValue } from './queries.js';

const LOCK_WAIT_TIMEOUT_SECONDS = 2;
/** MySQL closes a connection that is silent for this long, which ends the transaction of a stalled process. */
const SILENCE_TIMEOUT_SECONDS = 10;
/** The pool closes an idle connection before MySQL does. */
const IDLE_TIMEOUT_MS = 5000;

// Under REPEATABLE READ, a read before the user lock would fix a stale snapshot for the checks after it.
// Under the mode NO_BACKSLASH_ESCAPES, mysql2's escaping of lists would let text become SQL.
const SESSION_SETTINGS_SQL = `
  SET SESSION transaction_isolation = 'READ-COMMITTED', sql_mode = 'TRADITIONAL,ONLY_FULL_GROUP_BY',
    innodb_lock_wait_timeout = ${LOCK_WAIT_TIMEOUT_SECONDS}, wait_timeout = ${SILENCE_TIMEOUT_SECONDS}`;

type PoolSettings = DatabaseSettings &
  Pick<Config, 'DATABASE_POOL_SIZE' | 'DATABASE_TIMEOUT_MS'>;

/** A connection pool in which every wait, for a connection or for a statement, has a timeout. */
export class Pool implements Queryable {
  readonly driverPool: mysql.Pool;
  readonly timeoutMs: number;

  constructor(settings: PoolSettings) {
    this.timeoutMs = settings.DATABASE_TIMEOUT_MS;
    this.driverPool = mysql.createPool({
      ...getConnectionOptions(settings),
      connectionLimit: settings.DATABASE_POOL_SIZE,
      connectTimeout: this.timeoutMs,
      // mysql2 applies `idleTimeout` only if `maxIdle` is below `connectionLimit`.
      maxIdle: settings.DATABASE_POOL_SIZE - 1,
      idleTimeout: IDLE_TIMEOUT_MS,
      timezone: 'Z',
      dateStrings: ['DATE'],
      decimalNumbers: true,
      trace: false,
    });
    this.driverPool.pool.on('connection', (connection) => {
      connection.query(SESSION_SETTINGS_SQL, (error) => {
        if (error) {
          connection.destroy();
        }
      });
    });
  }

  execute(sql: string, values: SqlValue[]): Promise<QueryResult> {
    return this.runWithConnection((connection) =>
      connection.execute(sql, values)
    );
  }

  query(sql: string, values?: SqlList): Promise<QueryResult> {
    return this.runWithConnection((connection) =>
      connection.query(sql, values)
    );
  }

  /** Discards a connection that was unavailable, so that its replacement reaches the current primary. */
  async runWithConnection<Result>(
    callback: (connection: Queryable) => Promise<Result>
  ): Promise<Result> {
    const connection = await this.acquireConnection();
    try {
      return await callback({
        execute: (sql, values) =>
          waitForDatabase(connection.execute(sql, values), this.timeoutMs),
        query: (sql, values) =>
          waitForDatabase(connection.query(sql, values), this.timeoutMs),
      });
    } catch (error) {
      if (error instanceof DatabaseUnavailableError) {
        connection.destroy();
      }
      throw error;
    } finally {
      connection.release();
    }
  }

  end(): Promise<void> {
    return this.driverPool.end();
  }

  private async acquireConnection(): Promise<PoolConnection> {
    const acquisition = this.driverPool.getConnection();
    try {
      return await waitForDatabase(acquisition, this.timeoutMs);
    } catch (error) {
      // mysql2 cannot cancel a wait, so a connection that arrives late is returned unused.
      acquisition
        .then((connection) => connection.release())
        .catch(() => undefined);
      throw error;
    }
  }
}
