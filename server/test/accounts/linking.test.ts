import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  decideAuthorization,
  MAINTENANCE_ACCOUNT_NUMBER,
  PAYMENT_LIMIT_YEN,
} from '../../dev/sandbox/bankNetwork.js';
import {
  finishAccountLink,
  hasBankConsent,
  linkAccount,
  listAccounts,
  postAccountLink,
  startAccountLink,
} from '../support/accountLinks.js';
import { createUser } from '../support/clients.js';
import { flushOutbox, startOutage } from '../support/outbox.js';
import { selectStoredRows } from '../support/storedRows.js';
import { server, useTestServer } from '../support/testServer.js';

useTestServer();

let user;

beforeEach(async () => {
  user = await createUser({ accountCount: 0, fullNameKana: 'ヤマダ ショウゴ' });
});

afterEach(() => {
  vi.restoreAllMocks();
});

describe('POST /accounts/link', () => {
  it("returns the bank's authorization page", async () => {
    const response = await postAccountLink(user);

    expect(response.body).toMatchObject({
      status: 'pending',
      authorizationUrl: expect.stringContaining(server.sandbox.url),
    });
  });

  it('lists the account as linking until the bank decides', async () => {
    const link = await startAccountLink(user);

    await user.api.get(`/account-links/${link.id}`);

    expect(await listAccounts(user)).toMatchObject([
      { status: 'linking', isDefault: false },
    ]);
  });

  it('accepts a Japan Post Bank passbook', async () => {
    await user.api.post('/accounts/link').send({
      bankCode: '9900',
      accountType: 'ordinary',
      passbookCode: '10530',
      passbookNumber: '12345671',
    });

    expect(await listAccounts(user)).toMatchObject([
      {
        bankName: 'ゆうちょ銀行',
        branchCode: '058',
        accountNumberLast4: '4567',
      },
    ]);
  });

  it.each(['none', 'pending', 'rejected'])(
    'refuses a user whose identity status is %s',
    async (kycStatus) => {
      const response = await postAccountLink(await createUser({ kycStatus }));

      expect(response.body.code).toBe('KYC_NOT_APPROVED');
    }
  );

  it('refuses a duplicate, however its number is typed', async () => {
    await linkAccount(user, { accountNumber: '0012345' });

    const response = await postAccountLink(user, {
      accountNumber: '１２３４５',
    });

    expect(response.body.code).toBe('ACCOUNT_ALREADY_LINKED');
  });

  it('reuses the account of an unfinished attempt', async () => {
    const firstLink = await startAccountLink(user, {
      accountNumber: '1234567',
    });

    await linkAccount(user, { accountNumber: '1234567' });

    expect(await listAccounts(user)).toMatchObject([
      { id: firstLink.accountId, status: 'active' },
    ]);
  });

  it('revokes the consent of a replaced attempt', async () => {
    const firstLink = await startAccountLink(user, {
      accountNumber: '1234567',
    });
    decideAuthorization(server.sandbox, firstLink.id, 'approve');

    await startAccountLink(user, { accountNumber: '1234567' });
    await flushOutbox();

    expect(hasBankConsent(firstLink)).toBe(false);
  });

  it('reports a bank that is under maintenance', async () => {
    const response = await postAccountLink(user, {
      accountNumber: MAINTENANCE_ACCOUNT_NUMBER,
    });

    expect(response.body.code).toBe('BANK_UNAVAILABLE');
  });

  it('reserves no slot when the bank network is unreachable', async () => {
    startOutage('bank');

    await postAccountLink(user).expect(503);

    expect(await listAccounts(user)).toEqual([]);
  });
});

describe('GET /account-links/{id}', () => {
  /** The sandbox echoes the applicant, so another spelling of the holder needs a stubbed inquiry. */
  function stubConsent(fields) {
    vi.spyOn(
      server.dependencies.gateways.bank,
      'getAuthorization'
    ).mockResolvedValue({
      status: 'approved',
      bankToken: 'stubbed-bank-token',
      holderNameKana: 'ﾔﾏﾀﾞ ｼﾖｳｺﾞ',
      holderBirthDate: '1990-04-05',
      paymentLimitYen: PAYMENT_LIMIT_YEN,
      ...fields,
    });
  }

  it("activates the account after the bank's approval", async () => {
    const link = await linkAccount(user, { accountNumber: '1234567' });

    expect(link.status).toBe('linked');
    expect(await listAccounts(user)).toMatchObject([
      {
        status: 'active',
        bankName: 'みずほ銀行',
        branchName: '東京営業部',
        accountNumberLast4: '4567',
        paymentLimitYen: PAYMENT_LIMIT_YEN,
      },
    ]);
  });

  it('makes only the first account the default', async () => {
    await linkAccount(user);
    await linkAccount(user);

    expect(await listAccounts(user)).toMatchObject([
      { isDefault: true },
      { isDefault: false },
    ]);
  });

  it('publishes one event for concurrent inquiries', async () => {
    const link = await startAccountLink(user);

    await Promise.all([
      finishAccountLink(user, link),
      finishAccountLink(user, link),
    ]);

    const response = await user.api.get('/events');
    expect(response.body.items).toMatchObject([{ type: 'accountLinked' }]);
  });

  it.each([
    { decision: 'refuse', status: 'refused' },
    { decision: 'approveAsOtherHolder', status: 'holderMismatch' },
  ])(
    'lists no account after the result $status',
    async ({ decision, status }) => {
      const link = await finishAccountLink(
        user,
        await startAccountLink(user),
        decision
      );

      expect(link.status).toBe(status);
      expect(await listAccounts(user)).toEqual([]);
    }
  );

  it("revokes another holder's consent", async () => {
    const link = await finishAccountLink(
      user,
      await startAccountLink(user),
      'approveAsOtherHolder'
    );

    await flushOutbox();

    expect(hasBankConsent(link)).toBe(false);
  });

  it.each([
    [{ holderNameKana: 'ﾔﾏﾀﾞ ｼﾖｳｺﾞ' }, 'linked'],
    [{ holderNameKana: 'ﾔﾏﾀﾞｼﾖｳｺﾞ  ' }, 'linked'],
    [{ holderNameKana: 'ﾔﾏﾀﾞ ｼﾖｳｺ' }, 'holderMismatch'],
    [{ holderBirthDate: '1990-04-06' }, 'holderMismatch'],
  ])('gives the holder %j the result %s', async (holder, expectedStatus) => {
    stubConsent(holder);

    const link = await linkAccount(user);

    expect(link.status).toBe(expectedStatus);
  });

  it('stays pending while the bank network is unreachable', async () => {
    const pendingLink = await startAccountLink(user);
    startOutage('bank');

    const link = await finishAccountLink(user, pendingLink);

    expect(link.status).toBe('pending');
  });

  it('stores neither the account number nor the bank token in plaintext', async () => {
    stubConsent({ bankToken: 'plaintext-bank-token' });
    const link = await linkAccount(user, { accountNumber: '7654321' });

    const [row] = await selectStoredRows(
      "SELECT * FROM linked_accounts WHERE id = ? AND status = 'active'",
      link.accountId
    );

    expect(Object.values(row).join()).not.toMatch(
      /7654321|plaintext-bank-token/
    );
  });
});
