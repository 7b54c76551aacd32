import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

const POLL_INTERVAL_MS = 100;
const MAX_WAITERS_PER_USER = 2;

type ListLatestEventIds = (
  userIds: string[]
) => Promise<{ userId: string; eventId: number }[]>;

interface Waiter {
  userId: string;
  afterEventId: number;
  resume(): void;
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
    private readonly listLatestEventIds: ListLatestEventIds,
    private readonly logger: Logger
  ) {}

  /**
   * Resolves when the user has an event after `afterEventId`, `signal` aborts or the watcher
   * closes. Above the user's limit, it ends their oldest wait, whose client is probably gone.
   */
  async waitForEvent(
    userId: string,
    afterEventId: number,
    signal: AbortSignal
  ): Promise<void> {
    if (this.isClosed || signal.aborted) {
      return;
    }
    const userWaiters = [...this.waiters].filter(
      (waiter) => waiter.userId === userId
    );
    if (userWaiters.length >= MAX_WAITERS_PER_USER) {
      userWaiters[0]?.resume();
    }
    await new Promise<void>((resolve) => {
      const waiter: Waiter = {
        userId,
        afterEventId,
        resume: () => {
          this.waiters.delete(waiter);
          resolve();
        },
      };
      this.waiters.add(waiter);
      signal.addEventListener('abort', waiter.resume, { once: true });
      if (!this.isPolling) {
        void this.pollUntilIdle();
      }
    });
  }

  close(): void {
    this.isClosed = true;
    this.waiters.forEach((waiter) => waiter.resume());
  }

  private async pollUntilIdle(): Promise<void> {
    this.isPolling = true;
    while (this.waiters.size > 0) {
      await sleep(POLL_INTERVAL_MS);
      await this.resumeWaitersWithEvents().catch((error: unknown) => {
        this.logger.error({ error }, 'Event poll failed');
      });
    }
    this.isPolling = false;
  }

  private async resumeWaitersWithEvents(): Promise<void> {
    const waiters = [...this.waiters];
    const rows = await this.listLatestEventIds(
      waiters.map((waiter) => waiter.userId)
    );
    const latestEventIds = new Map(
      rows.map((row) => [row.userId, row.eventId])
    );
    for (const waiter of waiters) {
      if ((latestEventIds.get(waiter.userId) ?? 0) > waiter.afterEventId) {
        waiter.resume();
      }
    }
  }
}
