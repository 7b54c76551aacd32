import { MINUTE_MS, SECOND_MS } from '../time.js';
import { refreshPendingLinks } from './accountLinks.js';
import { expireHolds } from './holdExpiry.js';
import { runOutboxTasks } from './outbox.js';
import { purgeExpiredRows } from './purge.js';
import { reconcileDueTransactions } from './reconciler.js';
import type { Job } from './scheduler.js';

export const JOBS: Job[] = [
  { name: 'reconciler', intervalMs: SECOND_MS, run: reconcileDueTransactions },
  { name: 'holdExpiry', intervalMs: SECOND_MS, run: expireHolds },
  { name: 'accountLinks', intervalMs: SECOND_MS, run: refreshPendingLinks },
  { name: 'outbox', intervalMs: SECOND_MS, run: runOutboxTasks },
  { name: 'purge', intervalMs: MINUTE_MS, run: purgeExpiredRows },
];
