import { getPageCondition, joinConditions } from '../../db/conditions.js';
import type { PageRequest } from '../../db/paging.js';
import { selectRow, selectRows, type Queryable } from '../../db/queries.js';

export interface MerchantSummary {
  id: string;
  merchantCode: string;
  name: string;
  storeName: string;
  status: 'active' | 'closed';
  apiKeyStatus: 'none' | 'issued';
  createdAt: Date;
}

const SELECT_MERCHANT_SUMMARY = `
  SELECT id, merchant_code AS merchantCode, name, store_name AS storeName, status,
    IF(api_key_hash IS NULL, 'none', 'issued') AS apiKeyStatus, created_at AS createdAt
  FROM merchants`;

export function findMerchantSummary(
  database: Queryable,
  merchantCode: string
): Promise<MerchantSummary | undefined> {
  return selectRow(
    database,
    `${SELECT_MERCHANT_SUMMARY} WHERE merchant_code = ?`,
    [merchantCode]
  );
}

/** Lists the merchants whose names contain `text` or whose code contains `digits`, newest first. */
export function listMerchantSummaries(
  database: Queryable,
  { text, digits }: { text: string; digits: string },
  { after, rowCount }: PageRequest
): Promise<MerchantSummary[]> {
  const where = joinConditions([
    {
      sql: 'INSTR(store_name, ?) OR INSTR(name, ?) OR INSTR(merchant_code, ?)',
      values: [text, text, digits],
    },
    getPageCondition('created_at', 'id', after),
  ]);
  return selectRows(
    database,
    `${SELECT_MERCHANT_SUMMARY} WHERE ${where.sql} ORDER BY created_at DESC, id DESC LIMIT ?`,
    [...where.values, String(rowCount)]
  );
}
