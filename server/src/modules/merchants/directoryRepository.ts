import {
  getPageCondition,
  joinConditions,
  type SqlCondition,
} from '../../db/conditions.js';
import type { PageRequest } from '../../db/paging.js';
import { selectRows, type Queryable } from '../../db/queries.js';
import { normalizePostalCode } from '../../text/postalCode.js';
import type { Merchant } from './repository.js';

type ListedMerchant = Pick<
  Merchant,
  'id' | 'storeName' | 'category' | 'address' | 'createdAt'
>;

interface DirectoryFilter {
  /** From `toSearchTerms`. */
  terms: string[];
  category: Merchant['category'] | undefined;
}

function getTermCondition(term: string): SqlCondition {
  const sql = 'INSTR(search_store_name, ?) OR INSTR(search_address, ?)';
  const postalCode = normalizePostalCode(term);
  return postalCode
    ? { sql: `postal_code = ? OR ${sql}`, values: [postalCode, term, term] }
    : { sql, values: [term, term] };
}

/** Lists the active merchants that have every term in their store name, address or postal code, newest first. */
export function listActiveMerchants(
  database: Queryable,
  { terms, category }: DirectoryFilter,
  { after, rowCount }: PageRequest
): Promise<ListedMerchant[]> {
  const where = joinConditions([
    ...(category ? [{ sql: 'category = ?', values: [category] }] : []),
    ...terms.map(getTermCondition),
    getPageCondition('created_at', 'id', after),
  ]);
  return selectRows(
    database,
    `SELECT id, store_name AS storeName, category, address, created_at AS createdAt
     FROM merchants FORCE INDEX (directory)
     WHERE status = 'active' AND ${where.sql} ORDER BY created_at DESC, id DESC LIMIT ?`,
    [...where.values, String(rowCount)]
  );
}
