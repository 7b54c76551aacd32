import { once } from 'node:events';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database.js';
import { createCluster, type Cluster } from './cluster.js';
import { checkCoverage } from './coverage.js';
import { createFixtures } from './fixtures.js';
import { checkInvariants } from './invariants/index.js';
import { parseOptions, type Options } from './options.js';
import { ReplicationGroup } from './replication/ReplicationGroup.js';
import { printCheckResult, printStatistics } from './report.js';
import { takeSnapshot } from './snapshot.js';
import { collectStatistics } from './statistics.js';
import type { Workload } from './types.js';
import { runWorkload } from './workload.js';

/** Returns true if every check passed. */
async function runTest(
  cluster: Cluster,
  options: Options,
  replicationGroup?: ReplicationGroup
): Promise<boolean> {
  await Promise.all(cluster.servers.map((server) => server.start()));
  const workload: Workload = {
    ...(await createFixtures(cluster.sandbox, options.submissionCount)),
    cluster,
    replicationGroup,
    submissions: [],
    appliedFaults: [],
  };
  await runWorkload(workload, options);

  const snapshot = await takeSnapshot(workload);
  const statistics = collectStatistics(workload, snapshot);
  const results = [
    ...checkInvariants(snapshot),
    checkCoverage(snapshot, statistics),
  ];
  printStatistics(statistics);
  results.forEach(printCheckResult);
  return results.every(({ violations }) => violations.length === 0);
}

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  signal.throwIfAborted();
  await once(signal, 'abort');
  throw signal.reason;
}

/** Removes the processes and the database, also after a signal or a server crash. */
async function runTestWithCleanup(options: Options): Promise<boolean> {
  const controller = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => controller.abort(new Error(`Received ${signal}`)));
  }

  const replicationGroup = options.hasFailovers
    ? new ReplicationGroup()
    : undefined;
  let databaseUrl: string | undefined;
  let cluster: Cluster | undefined;
  try {
    if (replicationGroup) {
      process.env.DATABASE_URL = await replicationGroup.start();
    }
    databaseUrl = await createTemporaryDatabase();
    cluster = await createCluster(databaseUrl, (error) =>
      controller.abort(error)
    );
    return await Promise.race([
      runTest(cluster, options, replicationGroup),
      rejectOnAbort(controller.signal),
    ]);
  } finally {
    await cluster?.stop().catch(console.error);
    if (replicationGroup) {
      await replicationGroup.stop();
    } else if (databaseUrl) {
      await dropDatabase(databaseUrl);
    }
  }
}

const options = parseOptions();
console.log(
  `Seed ${options.seed}, ${options.submissionCount} submissions, ${options.killCount} kills`
);
const hasPassed = await runTestWithCleanup(options);
console.log(
  `${hasPassed ? 'Passed' : 'Failed'} in ${Math.round(process.uptime())} s`
);
process.exitCode = hasPassed ? 0 : 1;
