import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { linkAccount, listAccounts } from '../support/accountLinks.js';
import {
  createMerchant,
  createUser,
  postPayment,
  postSubmission,
} from '../support/clients.js';
import { createPhoneAlias, postPhoneAlias } from '../support/receiveAliases.js';
import { postSandbox } from '../support/sandbox.js';
import { useTestServer } from '../support/testServer.js';
import {
  createHeldTransfer,
  createPresentCode,
  finalizeSubmission,
  resolveRecipient,
  sendTransfer,
} from '../support/transactions.js';

useTestServer();

/** Returns a user who has one record of each type. */
async function createOwner() {
  const user = await createUser();
  const { body: transfer } = await sendTransfer(user);
  const { body: payees } = await user.api.get('/payees');
  const { body: recipient } = await resolveRecipient(user).expect(200);
  return {
    ...user,
    transfer,
    recipient,
    payee: payees.items[0],
    heldTransfer: await createHeldTransfer(user),
    link: await linkAccount(user),
    alias: await createPhoneAlias(user),
    presentCode: await createPresentCode(user),
  };
}

describe("another user's records", () => {
  let newUser;
  let caller;
  let owner;
  let merchant;

  beforeAll(async () => {
    newUser = await createUser({ kycStatus: 'none' });
    caller = await createUser();
    owner = await createOwner();
    merchant = await createMerchant();
  });

  const REQUESTS = {
    'renaming the account': () =>
      caller.api
        .patch(`/accounts/${owner.accountId}`)
        .send({ nickname: '変更' }),
    'making the account the default': () =>
      caller.api
        .patch(`/accounts/${owner.accountId}`)
        .send({ isDefault: true }),
    'removing the account': () =>
      caller.api.delete(`/accounts/${owner.accountId}`),
    'relinking the account': () =>
      caller.api.post(`/accounts/${owner.accountId}/relink`),
    'reading the account link': () =>
      caller.api.get(`/account-links/${owner.link.id}`),
    'paying from the account': () =>
      postPayment(caller, merchant, { accountId: owner.accountId }),
    'sending from the account': () =>
      sendTransfer(caller, { accountId: owner.accountId }),
    'paying tax from the account': async () => {
      const { qrPayload } = await postSandbox('/tax-slips', {});
      return postSubmission(caller, '/tax-payments', {
        qrPayload,
        accountId: owner.accountId,
      });
    },
    'issuing a present code for the account': () =>
      postSubmission(caller, '/present-codes', { accountId: owner.accountId }),
    'moving a present code to the account': async () => {
      const { id } = await createPresentCode(caller);
      return caller.api
        .post(`/present-codes/${id}/replace`)
        .send({ accountId: owner.accountId });
    },
    'registering an alias for the account': () =>
      postPhoneAlias(caller, owner.accountId),
    'moving an alias to the account': async () => {
      const { id } = await createPhoneAlias(caller);
      return caller.api
        .patch(`/aliases/${id}`)
        .send({ accountId: owner.accountId });
    },
    'changing the alias': () =>
      caller.api
        .patch(`/aliases/${owner.alias.id}`)
        .send({ accountId: caller.accountId }),
    'deleting the alias': () => caller.api.delete(`/aliases/${owner.alias.id}`),
    'replacing the present code': () =>
      caller.api
        .post(`/present-codes/${owner.presentCode.id}/replace`)
        .send({ accountId: caller.accountId }),
    'cancelling the present code': () =>
      caller.api.delete(`/present-codes/${owner.presentCode.id}`),
    'deleting the payee': () => caller.api.delete(`/payees/${owner.payee.id}`),
    'reading the transaction': () =>
      caller.api.get(`/transactions/${owner.transfer.id}`),
    'cancelling the held transaction': () =>
      caller.api.post(`/transactions/${owner.heldTransfer.id}/cancel`),
  };

  it.each(Object.entries(REQUESTS))(
    'are reported as missing when %s',
    async (_action, sendRequest) => {
      const response = await sendRequest();

      expect(response.body.code).toBe('NOT_FOUND');
    }
  );

  it.each([
    '/accounts',
    '/aliases',
    '/events',
    '/history',
    '/history/monthly-totals',
    '/payees',
  ])('are absent from %s', async (path) => {
    const response = await newUser.api.get(path);

    expect(response.body.items).toEqual([]);
  });

  it.each(['/history', '/history/monthly-totals'])(
    "are absent from %s filtered by the owner's account",
    async (path) => {
      const response = await newUser.api
        .get(path)
        .query({ accountId: owner.accountId });

      expect(response.body.items).toEqual([]);
    }
  );

  it('are absent from /kyc', async () => {
    const response = await newUser.api.get('/kyc');

    expect(response.body.code).toBe('NOT_FOUND');
  });

  it("do not let a transfer use the owner's confirmed recipient", async () => {
    const { recipientId } = owner.recipient;

    const response = await postSubmission(caller, '/transfers', {
      recipientId,
      amountYen: 100,
    });

    expect(response.body.code).toBe('RECIPIENT_EXPIRED');
  });

  it('are not reordered', async () => {
    const accounts = await listAccounts(owner);

    await caller.api
      .put('/accounts/order')
      .send({ accountIds: accounts.map(({ id }) => id).reverse() })
      .expect(200);

    expect(await listAccounts(owner)).toEqual(accounts);
  });

  it("are not found by the owner's idempotency key", async () => {
    const response = await finalizeSubmission(
      caller,
      owner.transfer.idempotencyKey
    );

    expect(response.body.code).toBe('SUBMISSION_NOT_RECEIVED');
  });

  it("are not replayed for the owner's idempotency key", async () => {
    const idempotencyKey = randomUUID();
    await postPayment(owner, merchant, { idempotencyKey }).expect(201);

    const response = await postPayment(caller, merchant, {
      idempotencyKey,
      accountId: owner.accountId,
    });

    expect(response.body.code).toBe('NOT_FOUND');
  });

  it("do not authorize a payment with the owner's biometric secret", async () => {
    const response = await postPayment(caller, merchant, {
      biometricSecret: owner.biometricSecret,
    });

    expect(response.body.code).toBe('BIOMETRIC_SECRET_INVALID');
  });
});
