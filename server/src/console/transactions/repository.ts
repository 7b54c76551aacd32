import type { SqlCondition } from '../../db/conditions.js';
import {
  selectIds,
  selectRowsByIds,
  type Queryable,
} from '../../db/queries.js';

interface FiredRule {
  transactionId: string;
  rule: string;
}

/** Lists the 100 held transactions that expire first. */
export function listHeldTransactionIds(database: Queryable): Promise<string[]> {
  return selectIds(
    database,
    'SELECT id FROM transactions WHERE review_expires_at IS NOT NULL ORDER BY review_expires_at LIMIT 100'
  );
}

/** Lists the 100 oldest transactions created up to `createdUntil` that await a network's result. */
export function listPendingTransactionIds(
  database: Queryable,
  createdUntil: Date
): Promise<string[]> {
  return selectIds(
    database,
    `SELECT id FROM transactions WHERE reconcile_at IS NOT NULL AND created_at <= ?
     ORDER BY created_at LIMIT 100`,
    [createdUntil]
  );
}

export function listFiredRules(
  database: Queryable,
  transactionIds: string[]
): Promise<FiredRule[]> {
  return selectRowsByIds(
    database,
    'SELECT transaction_id AS transactionId, rule FROM fraud_flags WHERE transaction_id IN (?) ORDER BY id',
    transactionIds
  );
}

export function getUserCondition(userId: string): SqlCondition {
  return { sql: 'transactions.user_id = ?', values: [userId] };
}

export function getIdCondition(transactionId: string): SqlCondition {
  return { sql: 'transactions.id = ?', values: [transactionId] };
}
