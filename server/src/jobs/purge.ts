import { executeStatement, type SqlValue } from '../db/queries.js';
import type { Dependencies } from '../dependencies.js';
import { cancelExpiredPinResets } from '../modules/kyc/repository.js';
import { addMilliseconds, DAY_MS } from '../time.js';

const BATCH_ROW_COUNT = 1000;
const MAX_BATCH_COUNT = 100;

interface PurgeRule {
  table: string;
  column: string;
  cutoff: SqlValue;
}

function getPurgeRules(now: Date): PurgeRule[] {
  function subtractDays(dayCount: number): Date {
    return addMilliseconds(now, -dayCount * DAY_MS);
  }

  return [
    { table: 'verification_codes', column: 'sent_at', cutoff: subtractDays(1) },
    { table: 'recipients', column: 'expires_at', cutoff: now },
    { table: 'operator_sessions', column: 'expires_at', cutoff: now },
    // Expired codes and tokens are kept for a while, so that a refusal can name the reason.
    { table: 'present_codes', column: 'expires_at', cutoff: subtractDays(1) },
    { table: 'sessions', column: 'expires_at', cutoff: subtractDays(30) },
    // A session that has not read its events for this long has expired.
    { table: 'events', column: 'created_at', cutoff: subtractDays(91) },
    // The rate limiter reads the system time, not the injected clock.
    { table: 'rate_limits', column: 'expire', cutoff: Date.now() },
  ];
}

export async function purgeExpiredRows({
  pool,
  clock,
}: Dependencies): Promise<void> {
  const now = clock.now();
  await cancelExpiredPinResets(pool, now);
  for (const { table, column, cutoff } of getPurgeRules(now)) {
    const sql = `DELETE FROM ${table} WHERE ${column} < ? LIMIT ${BATCH_ROW_COUNT}`;
    for (let batchCount = 0; batchCount < MAX_BATCH_COUNT; batchCount++) {
      if ((await executeStatement(pool, sql, [cutoff])) < BATCH_ROW_COUNT) {
        break;
      }
    }
  }
}
