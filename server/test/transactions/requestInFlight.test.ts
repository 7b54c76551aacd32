import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createSlipPayload } from '../../dev/seed/taxSlips.js';
import { runInTransaction } from '../../src/db/transaction.js';
import {
  createMerchant,
  createUser,
  postPayment,
  postSubmission,
} from '../support/clients.js';
import { runConcurrently } from '../support/concurrency.js';
import {
  endNetworkDelay,
  startDelayedSubmission,
} from '../support/interruptions.js';
import {
  countLockWaits,
  WAIT_OPTIONS,
  waitUntilLockWait,
} from '../support/locks.js';
import { switchToNewDevice } from '../support/newDevice.js';
import { listLedgerEntries } from '../support/sandbox.js';
import { NEW_PIN, WRONG_PIN } from '../support/signIn.js';
import { server, useTestServer } from '../support/testServer.js';
import { finalizeSubmission } from '../support/transactions.js';

useTestServer();

const idempotencyKey = 'key-1';

let user;
let merchant;

beforeEach(async () => {
  user = await createUser();
  merchant = await createMerchant();
});

/** Posts a tax payment, and runs `callback` after its authentication and before its transaction is stored. */
function postInterleavedTaxPayment(callback) {
  const { tax } = server.dependencies.gateways;
  const inquireSlip = vi
    .spyOn(tax, 'inquireSlip')
    .mockImplementation(async (body) => {
      inquireSlip.mockRestore();
      await callback();
      return tax.inquireSlip(body);
    });
  return postSubmission(user, '/tax-payments', {
    idempotencyKey,
    qrPayload: createSlipPayload(),
    pin: user.pin,
  });
}

/** While `callback` runs, the foreign key check blocks any insert of a transaction for the user's account. */
function runWithAccountLock(callback) {
  return runInTransaction(server.dependencies.pool, async (connection) => {
    await connection.execute(
      'SELECT id FROM linked_accounts WHERE id = ? FOR UPDATE',
      [user.accountId]
    );
    return callback();
  });
}

describe('a request in flight', () => {
  it.each([
    [
      'its key is finalized',
      () => finalizeSubmission(user, idempotencyKey),
      'SUBMISSION_FINALIZED',
    ],
    [
      'its session is replaced',
      () => switchToNewDevice(user),
      'SESSION_REPLACED',
    ],
    [
      'its PIN is changed',
      () => user.api.put('/me/pin').send({ pin: user.pin, newPin: NEW_PIN }),
      'PIN_INCORRECT',
    ],
    [
      'its user is locked out',
      () =>
        runConcurrently(5, () =>
          postPayment(user, merchant, { pin: WRONG_PIN })
        ),
      'PIN_LOCKED',
    ],
    [
      'its account is removed',
      () => user.api.delete(`/accounts/${user.accountId}`),
      'ACCOUNT_NOT_ACTIVE',
    ],
  ])(
    'is refused if %s before it is stored',
    async (_title, performAction, expectedCode) => {
      const response = await postInterleavedTaxPayment(performAction);

      expect(response.body.code).toBe(expectedCode);
      expect(await listLedgerEntries(user.accountId)).toEqual([]);
    }
  );

  it('agrees with a finalize call that arrives during its database transaction', async () => {
    const responsePromises = await runWithAccountLock(async () => {
      const paymentPromise = Promise.resolve(
        postPayment(user, merchant, { idempotencyKey })
      );
      await waitUntilLockWait();
      let isFinalized = false;
      const finalizePromise = Promise.resolve(
        finalizeSubmission(user, idempotencyKey)
      ).finally(() => {
        isFinalized = true;
      });
      await vi.waitUntil(
        async () => isFinalized || (await countLockWaits()) > 1,
        WAIT_OPTIONS
      );
      return [paymentPromise, finalizePromise];
    });

    const [payment, finalization] = await Promise.all(responsePromises);

    expect(payment.ok).toBe(finalization.ok);
    expect(await listLedgerEntries(user.accountId)).toHaveLength(
      finalization.ok ? 1 : 0
    );
  });

  it('is finalized as pending during its gateway call, and still completes', async () => {
    const { responsePromise } = await startDelayedSubmission(
      user,
      postPayment(user, merchant, { idempotencyKey })
    );

    const response = await finalizeSubmission(user, idempotencyKey);
    await endNetworkDelay();

    expect(response.body.status).toBe('pending');
    expect((await responsePromise).body.status).toBe('completed');
  });
});
