import { setTimeout as sleep } from 'node:timers/promises';
import type { Fault } from '../../dev/sandbox/state.js';
import { GATEWAY_TIMEOUT_MS } from './cluster.js';
import type { TaskContext, User } from './types.js';

export const GATEWAY_FAULT_MODES: Fault['mode'][] = [
  'delay',
  'dropRequest',
  'dropResponse',
  'unavailable',
];

const GATEWAY_FAULT_PROBABILITY = 0.2;
const COMMIT_FAULT_PROBABILITY = 0.04;
const OUTAGE_DURATION_MS = 200;

export function injectSubmissionFaults(
  { cluster, random }: TaskContext,
  { accountKey }: User
): void {
  if (random.nextBoolean(GATEWAY_FAULT_PROBABILITY)) {
    cluster.sandbox.state.faults.set(accountKey, {
      mode: random.pickItem(GATEWAY_FAULT_MODES),
      delayMs: random.nextInteger(0, 2 * GATEWAY_TIMEOUT_MS),
    });
  }
  if (random.nextBoolean(COMMIT_FAULT_PROBABILITY)) {
    cluster.databaseProxy.dropNextCommitResponse();
  }
}

/** One network answers every call with 503, the reconciler's calls included. */
export async function injectNetworkOutage({
  cluster,
  random,
  appliedFaults,
}: TaskContext): Promise<void> {
  const { state } = cluster.sandbox;
  appliedFaults.push('networkOutage');
  state.updateSettings({
    unreachableNetworks: [random.pickItem(['bank', 'transfer', 'tax'])],
  });
  await sleep(OUTAGE_DURATION_MS);
  state.updateSettings({ unreachableNetworks: [] });
}

/** Resolves when the replacement process is listening. */
export function injectServerKill({
  cluster,
  random,
  appliedFaults,
}: TaskContext): Promise<void> {
  appliedFaults.push('serverKill');
  return random.pickItem(cluster.servers).killAndRestart();
}
