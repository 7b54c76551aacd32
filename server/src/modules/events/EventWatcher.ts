import { setTimeout as sleep } from 'node:timers/promises';
import type { Pool } from 'mysql2/promise';
import type { Logger } from 'pino';
import { listLatestEventIds } from './repository.js';

const POLL_INTERVAL_MS = 100;

interface Waiter {
  userId: string;
  afterEventId: number;
  release(): void;
}

/**
 * Watches the events table for all of this process's long polls with one query
 * per interval, so that an event reaches its user through any instance.
 */
export class EventWatcher {
  private readonly waiters = new Set<Waiter>();
  private isPolling = false;
  private isClosed = false;

  constructor(
    private readonly pool: Pool,
    private readonly logger: Logger
  ) {}

  /** Resolves when the user has an event after `afterEventId`, `signal` aborts or the watcher closes. */
  async waitForEvent(
    userId: string,
    afterEventId: number,
    signal: AbortSignal
  ): Promise<void> {
    if (this.isClosed || signal.aborted) {
      return;
    }
    await new Promise<void>((resolve) => {
      const waiter: Waiter = {
        userId,
        afterEventId,
        release: () => {
          this.waiters.delete(waiter);
          resolve();
        },
      };
      this.waiters.add(waiter);
      signal.addEventListener('abort', waiter.release, { once: true });
      if (!this.isPolling) {
        void this.pollUntilIdle();
      }
    });
  }

  close(): void {
    this.isClosed = true;
    this.waiters.forEach((waiter) => waiter.release());
  }

  private async pollUntilIdle(): Promise<void> {
    this.isPolling = true;
    while (this.waiters.size > 0) {
      await sleep(POLL_INTERVAL_MS);
      await this.releaseWaitersWithEvents().catch((error: unknown) => {
        this.logger.error({ error }, 'Event poll failed');
      });
    }
    this.isPolling = false;
  }

  private async releaseWaitersWithEvents(): Promise<void> {
    const waiters = [...this.waiters];
    const rows = await listLatestEventIds(
      this.pool,
      waiters.map((waiter) => waiter.userId)
    );
    const latestEventIds = new Map(
      rows.map((row) => [row.userId, row.eventId])
    );
    for (const waiter of waiters) {
      if ((latestEventIds.get(waiter.userId) ?? 0) > waiter.afterEventId) {
        waiter.release();
      }
    }
  }
}
