import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { approveHold } from '../../src/modules/transactions/holdService.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../src/time.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { runConcurrently } from '../support/concurrency.js';
import {
  endNetworkDelay,
  injectFault,
  runJobsAfterGatewayTimeout,
  startDelayedSubmission,
} from '../support/interruptions.js';
import {
  advanceClock,
  postSandbox,
  runServerJobs,
} from '../support/sandbox.js';
import { server, useTestServer } from '../support/testServer.js';
import {
  createHeldTransfer,
  getTransaction,
  listHistory,
  sendTransfer,
} from '../support/transactions.js';

useTestServer();

describe('the reconciler', () => {
  let user;
  let merchant;
  let finalizeReference;

  beforeEach(async () => {
    user = await createUser();
    merchant = await createMerchant();
    finalizeReference = vi.spyOn(
      server.dependencies.gateways.bank,
      'finalizeReference'
    );
  });

  afterEach(() => {
    vi.useRealTimers();
    vi.restoreAllMocks();
  });

  async function createPendingPayment(faultMode = 'dropResponse') {
    await injectFault(user, faultMode);
    const response = await postPayment(user, merchant);
    return response.body;
  }

  function getAttemptCount(payment) {
    return finalizeReference.mock.calls.filter(
      ([reference]) => reference === payment.id
    ).length;
  }

  it('asks at once about an outcome that became unknown', async () => {
    const payment = await createPendingPayment();

    await runServerJobs();

    expect((await getTransaction(user, payment.id)).status).toBe('completed');
  });

  it('never resubmits', async () => {
    const submitDebit = vi.spyOn(
      server.dependencies.gateways.bank,
      'submitDebit'
    );
    await createPendingPayment('dropRequest');

    await runJobsAfterGatewayTimeout();
    await runJobsAfterGatewayTimeout();

    expect(submitDebit).toHaveBeenCalledTimes(1);
  });

  it('does not ask about a submission within its gateway timeout', async () => {
    const { responsePromise } = await startDelayedSubmission(
      user,
      postPayment(user, merchant)
    );

    await runServerJobs();
    await endNetworkDelay();

    expect(getAttemptCount((await responsePromise).body)).toBe(0);
  });

  it('does not ask about a transaction that has its result', async () => {
    const { body: payment } = await postPayment(user, merchant);

    await runJobsAfterGatewayTimeout();

    expect(getAttemptCount(payment)).toBe(0);
  });

  it('does not finalize the reference of a held transaction', async () => {
    const transfer = await createHeldTransfer(user);

    await runJobsAfterGatewayTimeout();

    expect(await approveHold(server.dependencies, transfer.id)).toMatchObject({
      status: 'completed',
    });
  });

  it('leaves a transaction pending while the network is processing it', async () => {
    const { responsePromise } = await startDelayedSubmission(
      user,
      postPayment(user, merchant)
    );

    await runJobsAfterGatewayTimeout();
    const [payment] = await listHistory(user);
    await endNetworkDelay();
    await responsePromise;

    expect(getAttemptCount(payment)).toBe(1);
    expect(payment.status).toBe('pending');
  });

  it('doubles the delay between attempts', async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    const payment = await createPendingPayment();
    await postSandbox('/settings', { unreachableNetworks: ['bank'] });
    const attemptSeconds = [];

    for (let second = 0; second <= 30; second += 2) {
      await runServerJobs();
      if (getAttemptCount(payment) > attemptSeconds.length) {
        attemptSeconds.push(second);
      }
      advanceClock(2 * SECOND_MS);
    }

    expect(attemptSeconds).toEqual([0, 4, 12, 28]);
  });

  it('caps the delay at five minutes', async () => {
    const payment = await createPendingPayment();
    await postSandbox('/settings', { unreachableNetworks: ['bank'] });

    for (let runCount = 0; runCount < 12; runCount++) {
      advanceClock(5 * MINUTE_MS);
      await runServerJobs();
    }

    expect(getAttemptCount(payment)).toBe(12);
  });

  it('never fails a transaction for its age', async () => {
    const payment = await createPendingPayment();
    await postSandbox('/settings', { unreachableNetworks: ['bank'] });
    advanceClock(60 * DAY_MS);

    await runServerJobs();

    expect((await getTransaction(user, payment.id)).status).toBe('pending');
  });

  it('applies the result when the network is reachable again', async () => {
    const payment = await createPendingPayment();
    await postSandbox('/settings', { unreachableNetworks: ['bank'] });
    await runServerJobs();
    await postSandbox('/settings', { unreachableNetworks: [] });

    await runJobsAfterGatewayTimeout();

    expect((await getTransaction(user, payment.id)).status).toBe('completed');
  });

  it('reconciles one network while another is unreachable', async () => {
    await createPendingPayment();
    await injectFault(user, 'dropResponse');
    const { body: transfer } = await sendTransfer(user);
    await postSandbox('/settings', { unreachableNetworks: ['bank'] });

    await runServerJobs();

    expect((await getTransaction(user, transfer.id)).status).toBe('completed');
  });

  it('gives a due row to one of several concurrent runs', async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    const payment = await createPendingPayment();
    await postSandbox('/settings', { unreachableNetworks: ['bank'] });

    await runConcurrently(5, runServerJobs);

    expect(getAttemptCount(payment)).toBe(1);
  });
});
