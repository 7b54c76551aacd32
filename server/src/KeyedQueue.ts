import pLimit, { type LimitFunction } from 'p-limit';
import { createUnavailableError } from './errors.js';

const MAX_WAITING_COUNT = 64;

export interface QueueLimits {
  concurrency: number;
  maxWaitMs: number;
}

/** Limits the concurrent tasks of each key. The others wait in order, and hold no resource. */
export class KeyedQueue {
  private readonly limiters = new Map<string, LimitFunction>();

  constructor(private readonly limits: QueueLimits) {}

  /** Throws `SERVICE_UNAVAILABLE` instead of running `task`, if too many tasks wait or it has waited too long. */
  async runTask<Result>(
    key: string,
    task: () => Promise<Result>
  ): Promise<Result> {
    const { concurrency, maxWaitMs } = this.limits;
    const limiter = this.limiters.get(key) ?? pLimit(concurrency);
    if (limiter.pendingCount >= MAX_WAITING_COUNT) {
      throw createUnavailableError(
        `${MAX_WAITING_COUNT} requests are already waiting`
      );
    }
    this.limiters.set(key, limiter);
    const deadlineMs = performance.now() + maxWaitMs;
    try {
      return await limiter(() => {
        if (performance.now() > deadlineMs) {
          throw createUnavailableError(
            `The request waited for over ${maxWaitMs} ms`
          );
        }
        return task();
      });
    } finally {
      if (limiter.activeCount === 0 && this.limiters.get(key) === limiter) {
        this.limiters.delete(key);
      }
    }
  }
}
