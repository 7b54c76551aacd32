import type { Settings } from '../../dev/sandbox/state.js';
import { OUTBOX_JOBS } from '../../src/jobs/index.js';
import { MINUTE_MS } from '../../src/time.js';
import { advanceClock, listMessages } from './sandbox.js';
import { selectStoredRows } from './storedRows.js';
import { server } from './testServer.js';

/** Longer than the gateway timeout plus the maximum backoff. */
const RETRY_DELAY_MS = 6 * MINUTE_MS;

export function startOutage(...networks: Settings['unreachableNetworks']) {
  server.sandbox.state.updateSettings({ unreachableNetworks: networks });
}

export function endOutage() {
  server.sandbox.state.updateSettings({ unreachableNetworks: [] });
}

async function hasDueTasks() {
  const rows = await selectStoredRows(
    'SELECT id FROM outbox_tasks WHERE run_at <= ? LIMIT 1',
    server.sandbox.clock.now()
  );
  return rows.length > 0;
}

/** Attempts every due task once, however many batches that takes. */
export async function flushOutbox() {
  while (await hasDueTasks()) {
    for (const job of OUTBOX_JOBS) {
      await job.run(server.dependencies);
    }
  }
}

export function retryOutbox() {
  advanceClock(RETRY_DELAY_MS);
  return flushOutbox();
}

/** Sends the queued notices, and returns the texts that `phone` has received, newest first. */
export async function listDeliveredTexts(phone: string): Promise<string[]> {
  await flushOutbox();
  const messages = await listMessages(phone);
  return messages.map(({ text }) => text);
}
