import { getPageCondition, joinConditions } from '../../db/conditions.js';
import type { PageRequest } from '../../db/paging.js';
import { selectRows, type Queryable } from '../../db/queries.js';
import type { Merchant, MerchantSearchTerm } from '../../types/merchant.js';

type MerchantSummary = Pick<
  Merchant,
  'id' | 'merchantCode' | 'name' | 'storeName' | 'status' | 'createdAt'
>;

/** Lists the merchants that have every term in a name, the address or the code, newest first. */
export function listMerchantSummaries(
  database: Queryable,
  terms: MerchantSearchTerm[],
  { after, rowCount }: PageRequest
): Promise<MerchantSummary[]> {
  const where = joinConditions([
    ...terms.map(({ text, digits }) => ({
      sql: 'INSTR(search_store_name, ?) OR INSTR(search_name, ?) OR INSTR(search_address, ?) OR INSTR(merchant_code, ?)',
      values: [text, text, text, digits],
    })),
    getPageCondition('created_at', 'id', after),
  ]);
  return selectRows(
    database,
    `SELECT id, merchant_code AS merchantCode, name, store_name AS storeName, status, created_at AS createdAt
     FROM merchants WHERE ${where.sql} ORDER BY created_at DESC, id DESC LIMIT ?`,
    [...where.values, String(rowCount)]
  );
}
