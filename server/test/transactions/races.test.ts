import { beforeEach, describe, expect, it } from 'vitest';
import { postWebhook } from '../../dev/sandbox/webhooks.js';
import { createSlipPayload } from '../../dev/seed/taxSlips.js';
import { approveHold } from '../../src/modules/transactions/holdService.js';
import {
  createMerchant,
  createUser,
  postPayment,
  postSubmission,
} from '../support/clients.js';
import {
  countBy,
  countResponses,
  runConcurrently,
} from '../support/concurrency.js';
import {
  endNetworkDelay,
  injectFault,
  runJobsAfterGatewayTimeout,
  startDelayedSubmission,
} from '../support/interruptions.js';
import { listLedgerEntries, postSandbox } from '../support/sandbox.js';
import { server, useTestServer } from '../support/testServer.js';
import {
  createHeldTransfer,
  createPresentCode,
  listEventTypes,
  postCharge,
} from '../support/transactions.js';

useTestServer();

const idempotencyKey = 'key-1';

describe('concurrent requests', () => {
  let user;
  let merchant;

  beforeEach(async () => {
    user = await createUser();
    merchant = await createMerchant();
  });

  async function listDebitedIds() {
    const entries = await listLedgerEntries(user.accountId);
    return entries.map((entry) => entry.reference);
  }

  it('make one payment of 50 requests with one key', async () => {
    const responses = await runConcurrently(50, () =>
      postPayment(user, merchant, { idempotencyKey })
    );

    const returnedIds = new Set(responses.map(({ body }) => body.id));
    expect(countResponses(responses)).toEqual({ 201: 1, 200: 49 });
    expect(await listDebitedIds()).toEqual([...returnedIds]);
  });

  it('replay a tax payment with one key rather than report its slip as paid', async () => {
    const qrPayload = createSlipPayload();

    const responses = await runConcurrently(50, () =>
      postSubmission(user, '/tax-payments', { idempotencyKey, qrPayload })
    );

    expect(countResponses(responses)).toEqual({ 201: 1, 200: 49 });
  });

  it('replay a charge with one key rather than report its code as used', async () => {
    const code = await createPresentCode(user);

    const responses = await runConcurrently(50, () =>
      postCharge(merchant, code, { idempotencyKey })
    );

    expect(countResponses(responses)).toEqual({ 201: 1, 200: 49 });
  });

  it('cannot pass the velocity limit together', async () => {
    const responses = await runConcurrently(25, () =>
      postPayment(user, merchant)
    );

    expect(countBy(responses, ({ body }) => body.status)).toEqual({
      completed: 10,
      pending: 10,
      failed: 5,
    });
    expect(await listDebitedIds()).toHaveLength(10);
  });

  it('are served while another gateway call of the user is in flight', async () => {
    const { responsePromise } = await startDelayedSubmission(
      user,
      postPayment(user, merchant)
    );

    const response = await postPayment(user, merchant);
    await endNetworkDelay();

    expect(response.body.status).toBe('completed');
    expect((await responsePromise).body.status).toBe('completed');
  });

  it('produce one event when webhooks race the reconciler', async () => {
    await injectFault(user, 'dropResponse');
    const { body: payment } = await postPayment(user, merchant);
    const outcome = await server.dependencies.gateways.bank.finalizeReference(
      payment.id
    );

    await Promise.all([
      runConcurrently(3, runJobsAfterGatewayTimeout),
      runConcurrently(5, () =>
        postWebhook(server.sandbox, 'bank', {
          type: 'outcomeChanged',
          reference: payment.id,
          outcome,
        })
      ),
    ]);

    expect(await listEventTypes(user)).toEqual(['transactionCompleted']);
  });

  it('let exactly one of cancel and approval decide a hold', async () => {
    const approvedIds = [];

    for (let roundIndex = 0; roundIndex < 10; roundIndex++) {
      const { id } = await createHeldTransfer(user);
      const [cancellation, approval] = await Promise.all([
        user.api.post(`/transactions/${id}/cancel`),
        postSandbox('/hold-decisions', {
          transactionId: id,
          decision: 'approve',
        }),
      ]);
      expect(cancellation.ok).toBe(!approval.isDecided);
      if (approval.isDecided) {
        approvedIds.push(id);
      }
    }

    expect(await listDebitedIds()).toEqual(approvedIds);
  });

  it('submit a hold once when it is approved ten times', async () => {
    const { id } = await createHeldTransfer(user);

    const results = await runConcurrently(10, () =>
      approveHold(server.dependencies, id)
    );

    expect(results.filter(Boolean)).toHaveLength(1);
    expect(await listEventTypes(user)).toEqual([
      'holdApproved',
      'transactionCompleted',
    ]);
  });
});
