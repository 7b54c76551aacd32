import { describe, expect, it } from 'vitest';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { endNetworkDelay, injectFault } from '../support/interruptions.js';
import { listLedgerEntries } from '../support/sandbox.js';
import { useTestServer } from '../support/testServer.js';
import { listEventTypes, listHistory } from '../support/transactions.js';

useTestServer({ GATEWAY_TIMEOUT_MS: '3000' });

describe('a payment that the network answers after the gateway timeout', () => {
  it('is pending until the late result completes it once', async () => {
    const user = await createUser();
    await injectFault(user, 'delay');
    const { body: payment } = await postPayment(user, await createMerchant());

    await endNetworkDelay();

    expect(payment.status).toBe('pending');
    expect(await listHistory(user)).toMatchObject([
      { id: payment.id, status: 'completed' },
    ]);
    expect(await listEventTypes(user)).toEqual(['transactionCompleted']);
    expect(await listLedgerEntries(user.accountId)).toHaveLength(1);
  });
});
