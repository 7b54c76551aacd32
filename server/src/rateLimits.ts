import type { Pool } from 'mysql2/promise';
import { RateLimiterMySQL, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from './config.js';
import { batchLookups } from './db/batching.js';
import { getDatabaseName } from './db/pool.js';
import { ApiError } from './errors.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './time.js';

export type RateLimiters = Record<
  | 'codesPerRecipient'
  | 'smsPerAddress'
  | 'mailPerUser'
  | 'kycCasesPerUser'
  | 'accountLinksPerUser'
  | 'recipientLookupsPerUser'
  | 'unknownPresentCodesPerMerchant'
  | 'operatorSignInsPerUsername'
  | 'operatorSignInsPerAddress',
  RateLimiterMySQL
>;

export function createRateLimiters(pool: Pool, config: Config): RateLimiters {
  function createLimiter(
    keyPrefix: string,
    maxCount: number,
    windowMs: number
  ): RateLimiterMySQL {
    return new RateLimiterMySQL({
      storeClient: pool.pool,
      storeType: 'pool',
      dbName: getDatabaseName(config.DATABASE_URL),
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix,
      points: maxCount,
      duration: windowMs / SECOND_MS,
    });
  }

  return {
    codesPerRecipient: createLimiter('code', 10, DAY_MS),
    smsPerAddress: createLimiter(
      'sms',
      config.SMS_DAILY_LIMIT_PER_ADDRESS,
      DAY_MS
    ),
    mailPerUser: createLimiter('mail', 10, DAY_MS),
    kycCasesPerUser: createLimiter('kyc', 10, DAY_MS),
    accountLinksPerUser: createLimiter('link', 50, DAY_MS),
    recipientLookupsPerUser: createLimiter('lookup', 30, HOUR_MS),
    unknownPresentCodesPerMerchant: createLimiter('charge', 20, MINUTE_MS),
    operatorSignInsPerUsername: createLimiter('operator', 5, 15 * MINUTE_MS),
    operatorSignInsPerAddress: createLimiter('console', 30, 15 * MINUTE_MS),
  };
}

/**
 * Counts one use of `key`, and throws `RATE_LIMITED` above the limit.
 * It takes its own pool connection, so call it outside a database transaction.
 */
export async function consumeRateLimit(
  limiter: RateLimiterMySQL,
  key: string
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) {
      throw new ApiError(
        'RATE_LIMITED',
        `Rate limit "${limiter.keyPrefix}" allows ${limiter.points} requests in ${limiter.duration} s`,
        { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / SECOND_MS) }
      );
    }
    throw rejection;
  }
}

const findRateLimitRow = batchLookups<{
  key: string;
  points: number;
  expire: number;
}>('SELECT `key`, points, expire FROM rate_limits WHERE `key` IN (?)', 'key');

/** Reads the same count as `limiter.get`, with one query for concurrent calls. */
export async function getConsumedPoints(
  pool: Pool,
  limiter: RateLimiterMySQL,
  key: string
): Promise<number> {
  const row = await findRateLimitRow(pool, limiter.getKey(key));
  // The rate limiter reads the system time, not the injected clock.
  return row && row.expire > Date.now() ? row.points : 0;
}
