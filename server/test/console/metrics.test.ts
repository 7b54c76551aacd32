import { afterEach, describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/time.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { injectFault } from '../support/interruptions.js';
import { advanceClock, runServerJobs } from '../support/sandbox.js';
import { createHeldTransfer } from '../support/transactions.js';
import { createApplicant, createConsoleClient } from './support/clients.js';
import { useConsoleServer } from './support/consoleServer.js';

const PENDING_AGE_METRIC = 'jikapay_oldest_pending_transaction_age_seconds';

useConsoleServer();

async function getMetric(name: string) {
  const response = await createConsoleClient().get('/metrics').expect(200);
  return Number(new RegExp(`^${name} (.+)$`, 'm').exec(response.text)[1]);
}

async function createPendingPayment() {
  const user = await createUser();
  await injectFault(user, 'dropResponse');
  await postPayment(user, await createMerchant());
}

describe('GET /metrics', () => {
  afterEach(() => runServerJobs());

  it('reports the age of the oldest pending transaction', async () => {
    await createPendingPayment();
    advanceClock(HOUR_MS);
    await createPendingPayment();

    expect(await getMetric(PENDING_AGE_METRIC)).toBeCloseTo(3600, -2);
  });

  it('reports an age of 0 once every transaction has its result', async () => {
    await createPendingPayment();

    await runServerJobs();

    expect(await getMetric(PENDING_AGE_METRIC)).toBe(0);
  });

  it('counts held transactions apart from pending ones', async () => {
    await createHeldTransfer(await createUser());

    expect(await getMetric('jikapay_held_transactions')).toBe(1);
    expect(await getMetric('jikapay_pending_transactions')).toBe(0);
  });

  it('counts the identity cases that await a decision', async () => {
    await createApplicant();

    expect(await getMetric('jikapay_pending_kyc_cases')).toBe(1);
  });
});
