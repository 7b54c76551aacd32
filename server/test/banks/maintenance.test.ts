import { beforeEach, describe, expect, it } from 'vitest';
import { refreshMaintenanceWindows } from '../../src/jobs/maintenanceWindows.js';
import { DAY_MS, MINUTE_MS } from '../../src/time.js';
import { listAccounts } from '../support/accountLinks.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { advanceClock, postSandbox } from '../support/sandbox.js';
import { server, useTestServer } from '../support/testServer.js';

useTestServer();

let user;

beforeEach(async () => {
  advanceClock(DAY_MS);
  user = await createUser({ accountCount: 2 });
});

async function listAccountWindows() {
  return (await listAccounts(user)).map(({ maintenance }) => maintenance);
}

/** Applies to the bank of the user's first account, for 30 minutes by default. */
async function scheduleMaintenance(options = {}) {
  const [{ bankCode }] = await listAccounts(user);
  const { startsAt, endsAt } = await postSandbox('/maintenance-windows', {
    bankCode,
    ...options,
  });
  return { startsAt, endsAt };
}

describe('a maintenance window', () => {
  it("is listed before it starts, on its own bank's accounts only", async () => {
    const window = await scheduleMaintenance({ startsInMs: MINUTE_MS });

    expect(await listAccountWindows()).toEqual([window, undefined]);
  });

  it('is not listed after its end', async () => {
    await scheduleMaintenance();

    advanceClock(30 * MINUTE_MS);

    expect(await listAccountWindows()).toEqual([undefined, undefined]);
  });

  it('is not listed after the gateway withdraws it', async () => {
    await scheduleMaintenance();
    advanceClock(MINUTE_MS);

    await scheduleMaintenance({ durationMs: 0 });

    expect(await listAccountWindows()).toEqual([undefined, undefined]);
  });

  it('stays listed while the gateway is unreachable', async () => {
    const window = await scheduleMaintenance();
    await postSandbox('/settings', { unreachableNetworks: ['bank'] });

    await refreshMaintenanceWindows(server.dependencies);

    expect(await listAccountWindows()).toEqual([window, undefined]);
  });

  it('makes the sandbox bank refuse a payment', async () => {
    await scheduleMaintenance();

    const response = await postPayment(user, await createMerchant());

    expect(response.body.failureCode).toBe('BANK_UNAVAILABLE');
  });
});
