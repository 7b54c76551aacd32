import { beforeEach, describe, expect, it } from 'vitest';
import {
  finishAccountLink,
  hasBankConsent,
  linkAccount,
  listAccounts,
  relinkAccount,
  revokeConsent,
  startAccountLink,
} from '../support/accountLinks.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { flushOutbox } from '../support/outbox.js';
import { useTestServer } from '../support/testServer.js';

useTestServer();

let user;
let defaultId;
let secondId;
let thirdId;

beforeEach(async () => {
  user = await createUser({ accountCount: 3 });
  [defaultId, secondId, thirdId] = user.accountIds;
});

function getIds(accounts) {
  return accounts.map(({ id }) => id);
}

async function listDefaultIds() {
  const accounts = await listAccounts(user);
  return getIds(accounts.filter(({ isDefault }) => isDefault));
}

function patchAccount(accountId: string, fields) {
  return user.api.patch(`/accounts/${accountId}`).send(fields);
}

function deleteAccount(accountId: string) {
  return user.api.delete(`/accounts/${accountId}`);
}

describe('PATCH /accounts/{id}', () => {
  it.each([
    [' 旅行用 ', '旅行用'],
    ['𠮷'.repeat(20), '𠮷'.repeat(20)],
    ['', ''],
  ])('stores the nickname %j', async (nickname, expectedNickname) => {
    const response = await patchAccount(secondId, { nickname });

    expect(response.body.items[1].nickname).toBe(expectedNickname);
  });

  it('refuses a nickname of 21 characters', async () => {
    const response = await patchAccount(secondId, {
      nickname: 'あ'.repeat(21),
    });

    expect(response.body).toMatchObject({
      code: 'TEXT_TOO_LONG',
      field: 'nickname',
    });
  });

  it('moves the default flag', async () => {
    await patchAccount(secondId, { isDefault: true });

    expect(await listDefaultIds()).toEqual([secondId]);
  });

  it('keeps the flag when the default account is made the default again', async () => {
    await patchAccount(defaultId, { isDefault: true }).expect(200);

    expect(await listDefaultIds()).toEqual([defaultId]);
  });

  it('leaves one default after concurrent changes', async () => {
    await Promise.all(
      user.accountIds.map((id) =>
        patchAccount(id, { isDefault: true }).expect(200)
      )
    );

    expect(await listDefaultIds()).toHaveLength(1);
  });

  it('refuses to make a suspended account the default', async () => {
    await revokeConsent(secondId);

    const response = await patchAccount(secondId, { isDefault: true });

    expect(response.body.code).toBe('ACCOUNT_NOT_ACTIVE');
  });
});

describe('PUT /accounts/order', () => {
  async function reorderAccounts(accountIds: string[]) {
    const response = await user.api.put('/accounts/order').send({ accountIds });
    return getIds(response.body.items);
  }

  it('applies the given order', async () => {
    const orderedIds = await reorderAccounts([thirdId, secondId, defaultId]);

    expect(orderedIds).toEqual([thirdId, secondId, defaultId]);
  });

  it('appends unlisted accounts in their current order', async () => {
    const orderedIds = await reorderAccounts([thirdId]);

    expect(orderedIds).toEqual([thirdId, defaultId, secondId]);
  });

  it('ignores repeated and unknown ids', async () => {
    const orderedIds = await reorderAccounts([
      'unknown-id',
      secondId,
      thirdId,
      secondId,
    ]);

    expect(orderedIds).toEqual([secondId, thirdId, defaultId]);
  });

  it('puts a later account last', async () => {
    await reorderAccounts([thirdId, secondId, defaultId]);

    const { accountId } = await linkAccount(user);

    expect(getIds(await listAccounts(user))).toEqual([
      thirdId,
      secondId,
      defaultId,
      accountId,
    ]);
  });
});

describe('DELETE /accounts/{id}', () => {
  it('removes the account from the list', async () => {
    const response = await deleteAccount(secondId);

    expect(getIds(response.body.items)).toEqual([defaultId, thirdId]);
  });

  it('accepts a repeat after a lost response', async () => {
    await deleteAccount(secondId);

    const response = await deleteAccount(secondId);

    expect(response.status).toBe(200);
  });

  it('refuses the default account while another one is active', async () => {
    const response = await deleteAccount(defaultId);

    expect(response.body.code).toBe('DEFAULT_ACCOUNT_NOT_REMOVABLE');
  });

  it('removes the default account when it is the last', async () => {
    await deleteAccount(secondId);
    await deleteAccount(thirdId);

    const response = await deleteAccount(defaultId);

    expect(response.body.items).toEqual([]);
  });

  it('passes the default flag to the next account that becomes active', async () => {
    await revokeConsent(secondId);
    await deleteAccount(thirdId);
    await deleteAccount(defaultId);

    await relinkAccount(user, secondId);

    expect(await listDefaultIds()).toEqual([secondId]);
  });

  it("revokes the bank's consent", async () => {
    const link = await linkAccount(user);

    await deleteAccount(link.accountId);
    await flushOutbox();

    expect(hasBankConsent(link)).toBe(false);
  });

  it('ignores an approval that arrives after the removal', async () => {
    const link = await startAccountLink(user);
    await deleteAccount(link.accountId);

    await finishAccountLink(user, link);

    expect(getIds(await listAccounts(user))).toEqual(user.accountIds);
  });

  it('blocks payments from the account', async () => {
    await deleteAccount(secondId);

    const response = await postPayment(user, await createMerchant(), {
      accountId: secondId,
    });

    expect(response.body.code).toBe('ACCOUNT_NOT_ACTIVE');
  });

  it("keeps the account's payments in History", async () => {
    const { body: payment } = await postPayment(user, await createMerchant(), {
      accountId: secondId,
    });

    await deleteAccount(secondId).expect(200);

    const response = await user.api.get('/history');
    expect(response.body.items).toEqual([payment]);
  });
});
