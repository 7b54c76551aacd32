import { RateLimiterMySQL } from 'rate-limiter-flexible';
import { ApiError } from '../errors.js';
import { SECOND_MS } from '../time.js';
import { waitForDatabase } from './availability.js';
import type { Pool } from './Pool.js';
import { deleteInBatches } from './purge.js';
import type { Queryable } from './queries.js';

interface RateLimit {
  databaseName: string;
  keyPrefix: string;
  maxCount: number;
  windowMs: number;
}

/**
 * Counts uses of a key in windows of system time, not of the injected clock. Each
 * call takes its own pool connection, so make it outside a database transaction.
 */
export class RateLimiter {
  private readonly counters: RateLimiterMySQL;

  constructor(
    private readonly pool: Pool,
    private readonly limit: RateLimit
  ) {
    this.counters = new RateLimiterMySQL({
      storeClient: pool.driverPool.pool,
      storeType: 'pool',
      dbName: limit.databaseName,
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.keyPrefix,
      points: limit.maxCount,
      duration: limit.windowMs / SECOND_MS,
    });
  }

  /** Counts one use of `key`, even above the limit. */
  async recordUse(
    key: string
  ): Promise<{ isExceeded: boolean; retryAfterSeconds: number }> {
    const counter = await waitForDatabase(
      this.counters.penalty(key),
      this.pool.timeoutMs
    );
    return {
      isExceeded: counter.consumedPoints > this.limit.maxCount,
      retryAfterSeconds: Math.ceil(counter.msBeforeNext / SECOND_MS),
    };
  }

  /** Counts one use of `key`, and throws `RATE_LIMITED` above the limit. */
  async countUse(key: string): Promise<void> {
    const { keyPrefix, maxCount, windowMs } = this.limit;
    const { isExceeded, retryAfterSeconds } = await this.recordUse(key);
    if (isExceeded) {
      throw new ApiError(
        'RATE_LIMITED',
        `Rate limit "${keyPrefix}" allows ${maxCount} requests in ${windowMs / SECOND_MS} s`,
        { retryAfterSeconds }
      );
    }
  }

  async undoUse(key: string): Promise<void> {
    await waitForDatabase(this.counters.reward(key), this.pool.timeoutMs);
  }

  async resetCount(key: string): Promise<void> {
    await waitForDatabase(this.counters.delete(key), this.pool.timeoutMs);
  }

  async isExceeded(key: string): Promise<boolean> {
    const counter = await waitForDatabase(
      this.counters.get(key),
      this.pool.timeoutMs
    );
    return (counter?.consumedPoints ?? 0) > this.limit.maxCount;
  }
}

export function purgeRateLimits(database: Queryable): Promise<void> {
  return deleteInBatches(database, 'DELETE FROM rate_limits WHERE expire < ?', [
    Date.now(),
  ]);
}
