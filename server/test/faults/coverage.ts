import { GATEWAY_FAULT_MODES } from './faults.js';
import { groupBy } from './groupBy.js';
import type { CheckResult } from './invariants/index.js';
import type { Snapshot } from './snapshot.js';
import type { Statistics } from './statistics.js';

/** The share of each flow's submissions that must reach the ledger. */
const MIN_EXECUTED_FRACTION = 0.25;
const MAX_HELD_FRACTION = 0.25;

const REQUIRED_COUNTS: [keyof Statistics, string[]][] = [
  ['deliveries', ['concurrentDuplicate', 'replay', 'earlyFinalize']],
  ['responses', ['lost']],
  ['refusals', ['SUBMISSION_NOT_RECEIVED']],
  ['payment', ['failed', 'partlyRefunded', 'refunded']],
  ['transfer', ['failed', 'returned']],
  ['incomingTransfer', ['completed']],
  ['taxPayment', ['completed']],
  ['holds', ['approved', 'cancelled', 'declined']],
  ['faults', ['serverKill', 'connectionReset', 'dropCommitResponse']],
  ['faults', GATEWAY_FAULT_MODES],
];

function* findCoverageGaps(
  { submissions, transactions }: Snapshot,
  statistics: Statistics
): Iterable<string> {
  for (const [group, names] of REQUIRED_COUNTS) {
    for (const name of names) {
      if (!statistics[group][name]) {
        yield `The count of ${group}.${name} is 0`;
      }
    }
  }

  const executedKeys = new Set(
    transactions
      .filter(({ status }) => status !== 'pending' && status !== 'failed')
      .map(({ idempotencyKey }) => idempotencyKey)
  );
  for (const [flow, group] of groupBy(submissions, ({ flow }) => flow)) {
    const executedCount = group.filter(({ idempotencyKey }) =>
      executedKeys.has(idempotencyKey)
    ).length;
    if (executedCount < MIN_EXECUTED_FRACTION * group.length) {
      yield `Only ${executedCount} of ${group.length} ${flow} submissions moved money`;
    }
  }

  const heldCount = Object.values(statistics.holds).reduce(
    (sum, count) => sum + count
  );
  if (heldCount > MAX_HELD_FRACTION * submissions.length) {
    yield `${heldCount} of ${submissions.length} submissions were held`;
  }
}

/** The invariants hold trivially for a run that moves no money or meets no fault. */
export function checkCoverage(
  snapshot: Snapshot,
  statistics: Statistics
): CheckResult {
  return {
    title: 'The workload exercised every flow and fault',
    violations: [...findCoverageGaps(snapshot, statistics)],
  };
}
