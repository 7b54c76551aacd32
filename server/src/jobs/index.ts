import { reconcileStatements } from '../modules/reconciliation/statementService.js';
import { MINUTE_MS, SECOND_MS } from '../time.js';
import { refreshPendingLinks } from './accountLinks.js';
import { expireHolds } from './holdExpiry.js';
import { refreshMaintenanceWindows } from './maintenanceWindows.js';
import { runOutboxTasks } from './outbox.js';
import { purgeExpiredRows } from './purge.js';
import { reconcileDueTransactions } from './reconciler.js';
import { eraseExpiredUsers } from './retention.js';
import type { Job } from './scheduler.js';

const NETWORKS = ['bank', 'transfer', 'tax'] as const;

// Each gateway has its own jobs, so that one that hangs delays only its own batches.
const RECONCILER_JOBS = NETWORKS.map((network): Job => ({
  name: `reconciler:${network}`,
  intervalMs: SECOND_MS,
  run: (dependencies) => reconcileDueTransactions(dependencies, network),
}));

const STATEMENT_JOBS = NETWORKS.map((network): Job => ({
  name: `statements:${network}`,
  intervalMs: MINUTE_MS,
  run: (dependencies) => reconcileStatements(dependencies, network),
}));

export const OUTBOX_JOBS = (['bank', 'transfer', 'sms'] as const).map(
  (gateway): Job => ({
    name: `outbox:${gateway}`,
    intervalMs: SECOND_MS,
    run: (dependencies) => runOutboxTasks(dependencies, gateway),
  })
);

export const JOBS: Job[] = [
  ...RECONCILER_JOBS,
  ...STATEMENT_JOBS,
  { name: 'holdExpiry', intervalMs: SECOND_MS, run: expireHolds },
  { name: 'accountLinks', intervalMs: SECOND_MS, run: refreshPendingLinks },
  {
    name: 'maintenanceWindows',
    intervalMs: MINUTE_MS,
    run: refreshMaintenanceWindows,
  },
  ...OUTBOX_JOBS,
  { name: 'purge', intervalMs: MINUTE_MS, run: purgeExpiredRows },
  { name: 'retention', intervalMs: MINUTE_MS, run: eraseExpiredUsers },
];
