import assert from 'node:assert/strict';
import { injectNetworkOutage, injectServerKill } from './faults.js';
import type { Options } from './options.js';
import { Random } from './Random.js';
import { injectFailover } from './replication/failover.js';
import { runRequestPayments } from './scenarios/paymentRequests.js';
import { runCharge, runScanPayment } from './scenarios/payments.js';
import { runTaxPayment } from './scenarios/tax.js';
import {
  runExternalTransfer,
  runInternalTransfer,
} from './scenarios/transfers.js';
import type { TaskContext, Workload } from './types.js';
import { waitUntil } from './waitUntil.js';

const CLIENT_COUNT = 24;
const PROGRESS_TIMEOUT_MS = 600_000;

/** Each scenario makes at least one submission. */
const SCENARIOS = [
  runScanPayment,
  runCharge,
  runInternalTransfer,
  runExternalTransfer,
  runRequestPayments,
  runTaxPayment,
];

/** Faults follow the submission count, so that requests are in flight on a machine of any speed. */
async function injectRoundFaults(
  context: TaskContext,
  roundNumber: number,
  endCount: number
): Promise<void> {
  const { submissions, cluster, replicationGroup } = context;
  const startCount = submissions.length;

  async function waitForProgress(fraction: number): Promise<void> {
    const count = Math.min(
      startCount + fraction * (endCount - startCount),
      endCount
    );
    assert(
      await waitUntil(() => submissions.length >= count, PROGRESS_TIMEOUT_MS),
      `The workload stalled at ${submissions.length} submissions`
    );
  }

  await waitForProgress(0.2);
  await injectNetworkOutage(context);
  await waitForProgress(0.5);
  cluster.databaseProxy.resetConnections();
  if (replicationGroup) {
    await waitForProgress(0.6);
    await injectFailover(
      context,
      replicationGroup,
      roundNumber % 2 === 1 ? 'primaryKill' : 'primaryDemotion'
    );
  }
  await waitForProgress(0.8);
  await injectServerKill(context);
}

/** Runs one round for each kill. Every round starts with both instances running. */
export async function runWorkload(
  workload: Workload,
  { seed, submissionCount, killCount }: Options
): Promise<void> {
  let scenarioIndex = 0;

  async function runClient(endCount: number): Promise<void> {
    while (workload.submissions.length < endCount) {
      const random = new Random(`${seed}:scenario:${scenarioIndex++}`);
      const runScenario = random.pickItem(SCENARIOS);
      await runScenario({ ...workload, random });
    }
  }

  for (let roundNumber = 1; roundNumber <= killCount; roundNumber++) {
    const endCount = (submissionCount * roundNumber) / killCount;
    const random = new Random(`${seed}:round:${roundNumber}`);
    await Promise.all([
      injectRoundFaults({ ...workload, random }, roundNumber, endCount),
      ...Array.from({ length: CLIENT_COUNT }, () => runClient(endCount)),
    ]);
  }
}
