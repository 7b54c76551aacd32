import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/time.js';
import { hasBankConsent, linkAccount } from '../support/accountLinks.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import {
  injectFault,
  runJobsAfterGatewayTimeout,
} from '../support/interruptions.js';
import {
  endOutage,
  flushOutbox,
  retryOutbox,
  startOutage,
} from '../support/outbox.js';
import {
  createPhoneAlias,
  findNetworkAliasLinkId,
} from '../support/receiveAliases.js';
import {
  advanceClock,
  listLedgerEntries,
  postSandbox,
  runSandboxJobs,
} from '../support/sandbox.js';
import { signUp, WRONG_PIN } from '../support/signIn.js';
import { selectStoredRows } from '../support/storedRows.js';
import { useTestServer } from '../support/testServer.js';
import {
  createHeldTransfer,
  createPresentCode,
  postCharge,
  postRefund,
  sendTransfer,
} from '../support/transactions.js';

useTestServer();

let user;
let merchant;

beforeEach(async () => {
  user = await createUser();
  merchant = await createMerchant();
});

function postDeletion(pin = user.pin) {
  return user.api.post('/me/deletion').send({ pin });
}

function deleteUser() {
  return postDeletion().expect(204);
}

/** Lists the user's rows of `table`, oldest first, with their retention period since the deletion. */
function listRetainedRows(table: string) {
  return selectStoredRows(
    `SELECT record.status, ROUND(DATEDIFF(retain_until, deleted_at) / 365.25, 2) AS retentionYearCount
     FROM ${table} AS record JOIN users ON users.id = record.user_id
     WHERE users.id = ? ORDER BY record.id`,
    user.userId
  );
}

describe('POST /me/deletion', () => {
  async function createPendingPayment() {
    await injectFault(user, 'dropResponse');
    await postPayment(user, merchant).expect(201);
  }

  it('refuses a wrong PIN', async () => {
    const response = await postDeletion(WRONG_PIN);

    expect(response.body.code).toBe('PIN_INCORRECT');
  });

  it('refuses while a payment is pending', async () => {
    await createPendingPayment();

    const response = await postDeletion();

    expect(response.body.code).toBe('PENDING_TRANSACTIONS_EXIST');
  });

  it('refuses while a transfer is under review', async () => {
    await createHeldTransfer(user);

    const response = await postDeletion();

    expect(response.body.code).toBe('PENDING_TRANSACTIONS_EXIST');
  });

  it('succeeds once the pending payment is reconciled', async () => {
    await createPendingPayment();
    await runJobsAfterGatewayTimeout();

    const response = await postDeletion();

    expect(response.status).toBe(204);
  });

  it('revokes the token', async () => {
    await deleteUser();

    const response = await user.api.get('/me');

    expect(response.body.code).toBe('UNAUTHENTICATED');
  });

  it('cancels the present code', async () => {
    const presentCode = await createPresentCode(user);
    await deleteUser();

    const response = await postCharge(merchant, presentCode);

    expect(response.body.code).toBe('PRESENT_CODE_EXPIRED');
  });

  it('removes the aliases from the transfer network', async () => {
    await createPhoneAlias(user);

    await deleteUser();
    await flushOutbox();

    expect(findNetworkAliasLinkId(user.phone)).toBeUndefined();
  });

  it('deletes the saved payees', async () => {
    await sendTransfer(user);

    await deleteUser();

    const payees = await selectStoredRows(
      'SELECT id FROM payees WHERE user_id = ?',
      user.userId
    );
    expect(payees).toEqual([]);
  });

  it('retries the consent revocation until the bank confirms it', async () => {
    const link = await linkAccount(user);
    startOutage('bank');
    await deleteUser();
    await flushOutbox();
    advanceClock(30 * DAY_MS);
    await flushOutbox();
    endOutage();

    await retryOutbox();

    expect(hasBankConsent(link)).toBe(false);
  });
});

describe("a deleted user's records", () => {
  it('keep the identity case for seven years', async () => {
    await deleteUser();

    expect(await listRetainedRows('kyc_cases')).toEqual([
      { status: 'approved', retentionYearCount: 7 },
    ]);
  });

  it('keep the transactions for seven years', async () => {
    await postPayment(user, merchant);

    await deleteUser();

    expect(await listRetainedRows('transactions')).toEqual([
      { status: 'completed', retentionYearCount: 7 },
    ]);
  });

  it('record a later refund', async () => {
    const { body: payment } = await postPayment(user, merchant);
    await deleteUser();

    await postRefund(merchant, payment);

    expect(await listRetainedRows('transactions')).toEqual([
      { status: 'refunded', retentionYearCount: 7 },
      { status: 'completed', retentionYearCount: 7 },
    ]);
  });

  it('let a refund reach the bank account after the consent is revoked', async () => {
    const { body: payment } = await postPayment(user, merchant);
    await deleteUser();
    await flushOutbox();

    await postRefund(merchant, payment);

    expect(await listLedgerEntries(user.accountId)).toMatchObject([
      { direction: 'debit', amountYen: 1200 },
      { direction: 'credit', amountYen: 1200 },
    ]);
  });

  it('record a later return', async () => {
    const { body: transfer } = await sendTransfer(user);
    await deleteUser();

    await postSandbox('/returns', { reference: transfer.id });
    await runSandboxJobs();

    expect(await listRetainedRows('transactions')).toMatchObject([
      { status: 'returned' },
    ]);
  });

  it.each(['/accounts', '/aliases', '/events', '/history', '/payees'])(
    'are absent from %s when the number signs up again',
    async (path) => {
      await createPhoneAlias(user);
      await sendTransfer(user);
      await deleteUser();
      const newUser = await signUp(user.phone);

      const response = await newUser.api.get(path);

      expect(response.body.items).toEqual([]);
    }
  );

  it('do not approve the identity when the number signs up again', async () => {
    await deleteUser();
    const newUser = await signUp(user.phone);

    const response = await newUser.api.get('/me');

    expect(response.body.kycStatus).toBe('none');
  });
});
