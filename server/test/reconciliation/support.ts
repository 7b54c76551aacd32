import { postWebhook } from '../../dev/sandbox/webhooks.js';
import { DAY_MS } from '../../src/time.js';
import { advanceClock, runServerJobs } from '../support/sandbox.js';
import { selectStoredRows } from '../support/storedRows.js';
import { server } from '../support/testServer.js';

export async function finishDay() {
  advanceClock(2 * DAY_MS);
  await runServerJobs();
}

export function listDiscrepanciesOf({ id }) {
  return selectStoredRows(
    'SELECT id, kind, status FROM discrepancies WHERE reference = ?',
    id
  );
}

export function postOutcome(network: string, { id }, outcome: object) {
  return postWebhook(server.sandbox, network, {
    type: 'outcomeChanged',
    reference: id,
    outcome,
  });
}

export const ACCEPTED = { status: 'accepted', networkRef: '1' };
export const REFUSED = { status: 'refused', code: 'DECLINED' };
