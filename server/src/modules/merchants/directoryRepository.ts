import {
  getPageCondition,
  joinConditions,
  type SqlCondition,
} from '../../db/conditions.js';
import type { PageRequest } from '../../db/paging.js';
import { selectRows, type Queryable } from '../../db/queries.js';
import type { Merchant, MerchantSearchTerm } from '../../types/merchant.js';

type ListedMerchant = Pick<
  Merchant,
  'id' | 'storeName' | 'category' | 'address' | 'createdAt'
>;

interface DirectoryFilter {
  terms: MerchantSearchTerm[];
  category: Merchant['category'] | undefined;
}

function getTermCondition({ text, digits }: MerchantSearchTerm): SqlCondition {
  return {
    sql: 'INSTR(search_store_name, ?) OR INSTR(search_address, ?) OR postal_code = ?',
    values: [text, text, digits],
  };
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
