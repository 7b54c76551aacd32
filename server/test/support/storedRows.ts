import { selectRows, type SqlValue } from '../../src/db/queries.js';
import { server } from './testServer.js';

/** For guarantees that no API call shows, such as encryption at rest and retention. */
export function selectStoredRows(sql: string, ...values: SqlValue[]) {
  return selectRows(server.dependencies.pool, sql, values);
}
