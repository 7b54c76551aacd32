import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createSlipPayload } from '../../dev/seed/taxSlips.js';
import {
  createMerchant,
  createUser,
  postSubmission,
} from '../support/clients.js';
import {
  endNetworkDelay,
  injectFault,
  runJobsAfterGatewayTimeout,
  runWithFailingInserts,
  startDelayedSubmission,
} from '../support/interruptions.js';
import { listLedgerEntries } from '../support/sandbox.js';
import { server, useTestServer } from '../support/testServer.js';
import {
  finalizeSubmission,
  listEventTypes,
  listHistory,
  resolveRecipient,
} from '../support/transactions.js';

useTestServer();

const idempotencyKey = 'key-1';

const SUBMISSION_TYPES = [
  {
    title: 'a payment',
    path: '/payments',
    detailTable: 'payments',
    network: 'bank',
    gatewayMethod: 'submitDebit',
    createFields: async () => ({
      qrPayload: (await createMerchant()).qrPayload,
      amountYen: 1200,
    }),
  },
  {
    title: 'a transfer',
    path: '/transfers',
    detailTable: 'transfers',
    network: 'transfer',
    gatewayMethod: 'submitTransfer',
    createFields: async (user) => ({
      recipientId: (await resolveRecipient(user)).body.recipientId,
      amountYen: 1200,
    }),
  },
  {
    title: 'a tax payment',
    path: '/tax-payments',
    detailTable: 'tax_payments',
    network: 'tax',
    gatewayMethod: 'submitTaxPayment',
    createFields: async () => ({ qrPayload: createSlipPayload() }),
  },
];

const NOT_STORED = {
  result: 'SUBMISSION_NOT_RECEIVED',
  debitCount: 0,
  eventTypes: [],
};
const FAILED_UNSENT = {
  result: 'NOT_RECEIVED',
  debitCount: 0,
  eventTypes: ['transactionFailed'],
};
const COMPLETED_ONCE = {
  result: 'completed',
  debitCount: 1,
  eventTypes: ['transactionCompleted'],
};

/** Returns what the app learns by finalizing, with the effects on the ledger and the events. */
async function getFinalState(user) {
  const { body } = await finalizeSubmission(user, idempotencyKey);
  return {
    result: body.code ?? body.failureCode ?? body.status,
    debitCount: (await listLedgerEntries(user.accountId)).length,
    eventTypes: await listEventTypes(user),
  };
}

afterEach(() => vi.restoreAllMocks());

describe.each(SUBMISSION_TYPES)('$title', (submissionType) => {
  const { path, detailTable, network, gatewayMethod } = submissionType;
  let user;
  let fields;

  beforeEach(async () => {
    user = await createUser();
    fields = { idempotencyKey, ...(await submissionType.createFields(user)) };
  });

  it('leaves nothing when the database fails before the transaction is stored', async () => {
    await runWithFailingInserts(detailTable, () =>
      postSubmission(user, path, fields).expect(500)
    );

    await runJobsAfterGatewayTimeout();

    expect(await getFinalState(user)).toEqual(NOT_STORED);
    expect(await listHistory(user)).toEqual([]);
  });

  it('fails when the server crashes between the commit and the gateway call', async () => {
    vi.spyOn(
      server.dependencies.gateways[network],
      gatewayMethod
    ).mockRejectedValueOnce(new Error('Simulated crash'));
    await postSubmission(user, path, fields);

    await runJobsAfterGatewayTimeout();

    expect(await getFinalState(user)).toEqual(FAILED_UNSENT);
  });

  it.each(['dropRequest', 'dropResponse'])(
    'is returned as pending after the fault %s',
    async (faultMode) => {
      await injectFault(user, faultMode);

      const response = await postSubmission(user, path, fields);

      expect(response.status).toBe(201);
      expect(response.body).toMatchObject({
        status: 'pending',
        isUnderReview: false,
      });
    }
  );

  it('fails when its request to the network is lost', async () => {
    await injectFault(user, 'dropRequest');
    await postSubmission(user, path, fields);

    await runJobsAfterGatewayTimeout();

    expect(await getFinalState(user)).toEqual(FAILED_UNSENT);
  });

  it("completes when the network's response is lost", async () => {
    await injectFault(user, 'dropResponse');
    await postSubmission(user, path, fields);

    await runJobsAfterGatewayTimeout();

    expect(await getFinalState(user)).toEqual(COMPLETED_ONCE);
  });

  it('completes when the database fails while the outcome is applied', async () => {
    await runWithFailingInserts('events', () =>
      postSubmission(user, path, fields)
    );

    await runJobsAfterGatewayTimeout();

    expect(await getFinalState(user)).toEqual(COMPLETED_ONCE);
  });

  it('completes when the client disconnects during the gateway call', async () => {
    const request = postSubmission(user, path, fields);
    const { responsePromise } = await startDelayedSubmission(user, request);
    request.abort();
    await expect(responsePromise).rejects.toThrow();

    await endNetworkDelay();

    expect(await getFinalState(user)).toEqual(COMPLETED_ONCE);
  });
});
