import assert from 'node:assert/strict';
import type { Workload } from '../types.js';
import { waitUntil } from '../waitUntil.js';
import type { ReplicationGroup } from './ReplicationGroup.js';

const RESUMPTION_TIMEOUT_MS = 60_000;

/** Resolves when a submission that starts after this call has completed. */
async function waitForCompletedSubmission({
  submissions,
}: Workload): Promise<void> {
  const startIndex = submissions.length;
  const hasCompleted = await waitUntil(
    () =>
      submissions
        .slice(startIndex)
        .some(({ results }) => results.at(-1)?.status === 'completed'),
    RESUMPTION_TIMEOUT_MS
  );
  assert(
    hasCompleted,
    `No submission completed in ${RESUMPTION_TIMEOUT_MS} ms after a failover`
  );
}

/** Kills or demotes the primary, prints how long payments stopped, and resolves when all members are online. */
export async function injectFailover(
  workload: Workload,
  group: ReplicationGroup,
  fault: 'primaryKill' | 'primaryDemotion'
): Promise<void> {
  const primary = await group.getMember('PRIMARY');
  const secondary = await group.getMember('SECONDARY');
  workload.appliedFaults.push(fault);

  const startMs = performance.now();
  await (fault === 'primaryKill'
    ? primary.kill()
    : secondary.promoteToPrimary());
  await waitForCompletedSubmission(workload);
  console.log(
    `${fault}: payments resumed after ${Math.round(performance.now() - startMs)} ms`
  );

  if (fault === 'primaryKill') {
    await primary.start();
    await primary.joinGroup();
  }
}
