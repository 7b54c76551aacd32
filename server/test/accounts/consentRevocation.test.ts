import { beforeEach, describe, expect, it } from 'vitest';
import { postWebhook } from '../../dev/sandbox/webhooks.js';
import {
  linkAccount,
  listAccounts,
  relinkAccount,
  revokeConsent,
} from '../support/accountLinks.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { flushOutbox } from '../support/outbox.js';
import { server, useTestServer } from '../support/testServer.js';

useTestServer();

describe('an account whose consent the bank has revoked', () => {
  let user;
  let revokedLink;
  let accountId;

  function repeatRevocationWebhook() {
    return postWebhook(server.sandbox, 'bank', {
      type: 'consentRevoked',
      authorizationReference: revokedLink.id,
    });
  }

  beforeEach(async () => {
    user = await createUser({ accountCount: 0 });
    revokedLink = await linkAccount(user);
    accountId = revokedLink.accountId;
    await revokeConsent(accountId);
  });

  it('is listed as suspended', async () => {
    expect(await listAccounts(user)).toMatchObject([{ status: 'suspended' }]);
  });

  it('cannot pay', async () => {
    const response = await postPayment(user, await createMerchant(), {
      accountId,
    });

    expect(response.body.code).toBe('ACCOUNT_NOT_ACTIVE');
  });

  it('is published once, although the webhook is repeated', async () => {
    await repeatRevocationWebhook();

    const response = await user.api.get('/events');

    expect(response.body.items).toMatchObject([
      { type: 'accountLinked' },
      { type: 'accountSuspended' },
    ]);
  });

  it('pays again after a relink', async () => {
    await relinkAccount(user, accountId);
    await flushOutbox();

    const response = await postPayment(user, await createMerchant(), {
      accountId,
    });

    expect(response.body.status).toBe('completed');
  });

  it('keeps its nickname and default flag through a relink', async () => {
    await user.api.patch(`/accounts/${accountId}`).send({ nickname: '家賃' });

    await relinkAccount(user, accountId);

    expect(await listAccounts(user)).toMatchObject([
      { id: accountId, nickname: '家賃', isDefault: true },
    ]);
  });

  it('stays suspended when the bank refuses the relink', async () => {
    await relinkAccount(user, accountId, 'refuse');

    expect(await listAccounts(user)).toMatchObject([{ status: 'suspended' }]);
  });

  it('stays active when the webhook is repeated after a relink', async () => {
    await relinkAccount(user, accountId);

    await repeatRevocationWebhook();

    expect(await listAccounts(user)).toMatchObject([{ status: 'active' }]);
  });

  it('cannot be relinked twice', async () => {
    await relinkAccount(user, accountId);

    const response = await user.api.post(`/accounts/${accountId}/relink`);

    expect(response.body.code).toBe('ACCOUNT_ALREADY_LINKED');
  });
});
