import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Dependencies } from '../dependencies.js';

/** Every instance runs every job, so a job must be safe to run concurrently. */
export interface Job {
  name: string;
  intervalMs: number;
  run(dependencies: Dependencies): Promise<void>;
}

export interface Scheduler {
  /** Resolves when the runs in progress have finished. */
  stop(): Promise<void>;
}

async function repeatJob(
  dependencies: Dependencies,
  job: Job,
  signal: AbortSignal
): Promise<void> {
  while (!signal.aborted) {
    await job.run(dependencies).catch((error: unknown) => {
      dependencies.logger.error({ error, jobName: job.name }, 'Job failed');
    });
    // The timer rejects only when the scheduler stops.
    await sleep(job.intervalMs, undefined, { signal }).catch(() => undefined);
  }
}

export function startScheduler(
  dependencies: Dependencies,
  jobs: Job[]
): Scheduler {
  const controller = new AbortController();
  setMaxListeners(jobs.length, controller.signal);
  const loops = jobs.map((job) =>
    repeatJob(dependencies, job, controller.signal)
  );
  return {
    async stop() {
      controller.abort();
      await Promise.all(loops);
    },
  };
}

/** Processes a batch concurrently. A failed item is logged and left for a later run. */
export async function processBatch<Item extends { id: string | number }>(
  { logger }: Dependencies,
  items: Item[],
  processItem: (item: Item) => Promise<unknown>
): Promise<void> {
  await Promise.all(
    items.map((item) =>
      processItem(item).catch((error: unknown) => {
        logger.warn({ error, itemId: item.id }, 'Job item failed');
      })
    )
  );
}
