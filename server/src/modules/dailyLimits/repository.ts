import {
  executeStatement,
  selectRequiredRow,
  selectRow,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type { Schemas } from '../../types/api.js';

export interface LimitKey {
  userId: string;
  limitType: Schemas['LimitType'];
}

/** An amount of null is no limit. */
export interface DailyLimit {
  limitYen: number | null;
  raisedLimitYen: number | null;
  /** Null unless a raise is scheduled. */
  raiseEffectiveAt: Date | null;
}

export function findDailyLimit(
  database: Queryable,
  { userId, limitType }: LimitKey
): Promise<DailyLimit | undefined> {
  return selectRow(
    database,
    `SELECT limit_yen AS limitYen, raised_limit_yen AS raisedLimitYen, raise_effective_at AS raiseEffectiveAt
     FROM daily_limits WHERE user_id = ? AND limit_type = ?`,
    [userId, limitType]
  );
}

export async function saveDailyLimit(
  connection: Connection,
  { userId, limitType }: LimitKey,
  { limitYen, raisedLimitYen, raiseEffectiveAt }: DailyLimit
): Promise<void> {
  await executeStatement(
    connection,
    `REPLACE INTO daily_limits (user_id, limit_type, limit_yen, raised_limit_yen, raise_effective_at)
     VALUES (?, ?, ?, ?, ?)`,
    [userId, limitType, limitYen, raisedLimitYen, raiseEffectiveAt]
  );
}

export async function deleteDailyLimits(
  connection: Connection,
  userId: string
): Promise<void> {
  await executeStatement(
    connection,
    'DELETE FROM daily_limits WHERE user_id = ?',
    [userId]
  );
}

export async function cancelScheduledRaises(
  connection: Connection,
  userId: string,
  now: Date
): Promise<void> {
  await executeStatement(
    connection,
    `UPDATE daily_limits SET raised_limit_yen = NULL, raise_effective_at = NULL
     WHERE user_id = ? AND raise_effective_at > ?`,
    [userId, now]
  );
}

/** Sums the transactions made from `createdFrom` on, except failed and returned ones. */
export async function sumUsedYen(
  database: Queryable,
  { userId, limitType }: LimitKey,
  createdFrom: Date
): Promise<number> {
  const { usedYen } = await selectRequiredRow<{ usedYen: number }>(
    database,
    `SELECT CAST(COALESCE(SUM(amount_yen), 0) AS SIGNED) AS usedYen FROM transactions
     WHERE user_id = ? AND history_type = ? AND type = ?
       AND status IN ('pending', 'completed', 'refunded') AND created_at >= ?`,
    [userId, limitType, limitType, createdFrom]
  );
  return usedYen;
}
