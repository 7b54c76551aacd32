import { expect, vi } from 'vitest';
import { HOUR_MS } from '../../src/time.js';
import {
  advanceClock,
  postSandbox,
  runSandboxJobs,
  runServerJobs,
} from './sandbox.js';
import { server } from './testServer.js';

const WAIT_TIMEOUT_MS = 15_000;

/** Applies to the next submission of the user's first account. A delay lasts an hour. */
export function injectFault(user, mode: string) {
  return postSandbox('/faults', {
    accountId: user.accountId,
    mode,
    delayMs: HOUR_MS,
  });
}

/** Lets the network execute its delayed instructions and send their webhooks. */
export async function endNetworkDelay() {
  advanceClock(HOUR_MS);
  await runSandboxJobs();
}

/** Sends `request`, and resolves once the network is processing it and has not answered. */
export async function startDelayedSubmission(user, request) {
  await injectFault(user, 'delay');
  const responsePromise = Promise.resolve(request);
  await vi.waitFor(
    () =>
      expect(server.sandbox.state.delayedInstructions.list()).not.toEqual([]),
    WAIT_TIMEOUT_MS
  );
  return { responsePromise };
}

/** Runs the jobs at a time when a submitted transaction is due for reconciliation. */
export async function runJobsAfterGatewayTimeout() {
  advanceClock(server.dependencies.config.GATEWAY_TIMEOUT_MS);
  await runServerJobs();
}

/** Makes every insert into `table` fail while `callback` runs. */
export async function runWithFailingInserts<Result>(
  table: string,
  callback: () => PromiseLike<Result>
) {
  const { pool } = server.dependencies;
  await pool.query(
    `CREATE TRIGGER fail_insert BEFORE INSERT ON ${table} FOR EACH ROW SIGNAL SQLSTATE '45000'`
  );
  try {
    return await callback();
  } finally {
    await pool.query('DROP TRIGGER fail_insert');
  }
}
