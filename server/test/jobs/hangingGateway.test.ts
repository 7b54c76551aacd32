import { once } from 'node:events';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { GatewayError } from '../../src/gateways/httpClient.js';
import { JOBS } from '../../src/jobs/index.js';
import { startScheduler } from '../../src/jobs/scheduler.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { injectFault } from '../support/interruptions.js';
import { approveKycCase } from '../support/kyc.js';
import { listMessages } from '../support/sandbox.js';
import { server, useTestServer } from '../support/testServer.js';
import { getTransaction, sendTransfer } from '../support/transactions.js';

useTestServer();

const WAIT_OPTIONS = { timeout: 15_000 };

/** Resolves once a job has called `methodName` of the bank gateway. The call hangs until the test ends. */
async function startJobsWithHangingBankCall(methodName) {
  const controller = new AbortController();
  const method = vi
    .spyOn(server.dependencies.gateways.bank, methodName)
    .mockImplementation(async () => {
      await once(controller.signal, 'abort');
      throw new GatewayError('No response');
    });
  const scheduler = startScheduler(server.dependencies, JOBS);
  onTestFinished(() => {
    method.mockRestore();
    controller.abort();
    return scheduler.stop();
  });
  await vi.waitFor(() => expect(method).toHaveBeenCalled(), WAIT_OPTIONS);
}

describe('while a call to the bank network hangs', () => {
  it('the reconciler settles a transfer', async () => {
    const user = await createUser();
    await injectFault(user, 'dropResponse');
    await postPayment(user, await createMerchant());
    await startJobsWithHangingBankCall('finalizeReference');

    await injectFault(user, 'dropResponse');
    const { body: transfer } = await sendTransfer(user);

    await expect
      .poll(() => getTransaction(user, transfer.id), WAIT_OPTIONS)
      .toMatchObject({ status: 'completed' });
  });

  it('the outbox sends an SMS notice', async () => {
    const accountHolder = await createUser();
    await accountHolder.api.delete(`/accounts/${accountHolder.accountId}`);
    await startJobsWithHangingBankCall('revokeAuthorization');

    const applicant = await createUser({ kycStatus: 'pending' });
    await approveKycCase(applicant.userId);

    await expect
      .poll(() => listMessages(applicant.phone), WAIT_OPTIONS)
      .toHaveLength(1);
  });
});
