import { beforeEach, describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/time.js';
import { createUser, postSubmission } from '../support/clients.js';
import { countResponses, runConcurrently } from '../support/concurrency.js';
import {
  advanceClock,
  listLedgerEntries,
  postSandbox,
  runServerJobs,
} from '../support/sandbox.js';
import { useTestServer } from '../support/testServer.js';
import { HANAKO_ALIAS, resolveRecipient } from '../support/transactions.js';

useTestServer();

const BANK_ACCOUNT = {
  method: 'account',
  bankCode: '0001',
  branchCode: '001',
  accountType: 'ordinary',
  accountNumber: '1234567',
};
const PROVIDER_ID = {
  method: 'providerId',
  providerCode: 'kotori',
  providerUserId: 'hanako',
};

let user;

beforeEach(async () => {
  user = await createUser();
});

describe('GET /recipients/resolve', () => {
  it.each([
    ['080-1111-0003', '+818011110003'],
    ['０８０ー１１１１−０００３', '+818011110003'],
    ['+81 80 1111 0003', '+818011110003'],
    ['(080) 1111 0003', '+818011110003'],
    [' Hanako@Example.COM ', 'hanako@example.com'],
    ['ｈａｎａｋｏ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'hanako@example.com'],
  ])('reads the alias "%s" as %s', async (aliasValue, expectedValue) => {
    const response = await resolveRecipient(user, {
      method: 'alias',
      aliasValue,
    });

    expect(response.body.destination.aliasValue).toBe(expectedValue);
  });

  it('reads a short, full-width account number', async () => {
    const response = await resolveRecipient(user, {
      ...BANK_ACCOUNT,
      accountNumber: '４５ ６７',
    });

    expect(response.body.destination).toMatchObject({
      bankName: 'みずほ銀行',
      accountNumber: '0004567',
    });
  });

  it.each([
    ['10530', '12345671', { branchCode: '058', accountNumber: '1234567' }],
    ['12340', '45671', { branchCode: '238', accountNumber: '0004567' }],
  ])(
    'converts the Japan Post passbook %s-%s',
    async (passbookCode, passbookNumber, expected) => {
      const response = await resolveRecipient(user, {
        method: 'account',
        bankCode: '9900',
        accountType: 'ordinary',
        passbookCode,
        passbookNumber,
      });

      expect(response.body.destination).toMatchObject(expected);
    }
  );

  it('reads a full-width payee ID', async () => {
    const response = await resolveRecipient(user, {
      ...PROVIDER_ID,
      providerUserId: 'ｈａｎａｋｏ ',
    });

    expect(response.body.destination).toEqual({
      ...PROVIDER_ID,
      providerName: 'ことりウォレット',
    });
  });

  it('returns a masked name as the network returned it', async () => {
    const response = await resolveRecipient(user, {
      ...PROVIDER_ID,
      providerUserId: 'mio2001',
    });

    expect(response.body.resolvedName).toBe('イトウ ミ＊');
  });

  it.each([
    [
      'ALIAS_NOT_REGISTERED',
      { method: 'alias', aliasValue: 'nobody@example.com' },
    ],
    ['INVALID_EMAIL', { method: 'alias', aliasValue: 'hanako@' }],
    ['INVALID_PHONE', { method: 'alias', aliasValue: '03-1234-5678' }],
    ['FIELD_REQUIRED', { method: 'alias' }],
    ['INVALID_ACCOUNT_NUMBER', { ...BANK_ACCOUNT, accountNumber: '12345678' }],
    ['RECIPIENT_NOT_FOUND', { ...BANK_ACCOUNT, accountNumber: '0000000' }],
    ['RECIPIENT_NOT_FOUND', { ...PROVIDER_ID, providerUserId: 'nobody' }],
    ['RECIPIENT_NOT_FOUND', { ...PROVIDER_ID, providerCode: 'unknown' }],
  ])('answers %s to %j', async (expectedCode, destination) => {
    const response = await resolveRecipient(user, destination);

    expect(response.body.code).toBe(expectedCode);
  });

  it('does not report an unreachable network as an unknown alias', async () => {
    await postSandbox('/settings', { unreachableNetworks: ['transfer'] });

    const response = await resolveRecipient(user);

    expect(response.body.code).toBe('GATEWAY_UNAVAILABLE');
  });

  it('discloses no name to a user whose identity is not approved', async () => {
    const response = await resolveRecipient(
      await createUser({ kycStatus: 'pending' })
    );

    expect(response.body.code).toBe('KYC_NOT_APPROVED');
  });

  it('allows 30 lookups an hour', async () => {
    const responses = await runConcurrently(35, () => resolveRecipient(user));

    expect(countResponses(responses)).toEqual({ 200: 30, RATE_LIMITED: 5 });
  });

  it('counts lookups that find nobody', async () => {
    await runConcurrently(30, () =>
      resolveRecipient(user, { ...PROVIDER_ID, providerUserId: 'nobody' })
    );

    const response = await resolveRecipient(user);

    expect(response.body.code).toBe('RATE_LIMITED');
  });
});

describe('a recipientId', () => {
  function postTransfer(sender, { recipientId }) {
    return postSubmission(sender, '/transfers', {
      recipientId,
      amountYen: 5000,
    });
  }

  it('is refused for another user', async () => {
    const { body: recipient } = await resolveRecipient(user);

    const response = await postTransfer(await createUser(), recipient);

    expect(response.body.code).toBe('RECIPIENT_EXPIRED');
  });

  it('expires after ten minutes', async () => {
    const { body: recipient } = await resolveRecipient(user);
    advanceClock(10 * MINUTE_MS);

    const response = await postTransfer(user, recipient);

    expect(response.body.code).toBe('RECIPIENT_EXPIRED');
  });

  it('keeps its destination after a later lookup', async () => {
    const { body: recipient } = await resolveRecipient(user);
    await resolveRecipient(user, BANK_ACCOUNT);

    const response = await postTransfer(user, recipient);

    expect(response.body.destination).toEqual(HANAKO_ALIAS);
  });

  it('pays the confirmed account after the alias has changed hands', async () => {
    const holder = await createUser();
    const destination = { method: 'alias', aliasValue: holder.phone };
    const { body: aliases } = await holder.api
      .post('/aliases')
      .send({ kind: 'phone', accountId: holder.accountId });
    const { body: recipient } = await resolveRecipient(user, destination);
    await holder.api.delete(`/aliases/${aliases.items[0].id}`).expect(200);
    await runServerJobs();
    await postSandbox('/external-aliases', {
      ...destination,
      name: 'ハヤシ レン',
    });

    await postTransfer(user, recipient);

    expect(await listLedgerEntries(holder.accountId)).toMatchObject([
      { direction: 'credit', amountYen: 5000 },
    ]);
  });
});

describe('GET /providers', () => {
  it("lists the transfer network's providers", async () => {
    const response = await user.api.get('/providers');

    expect(response.body.items).toContainEqual({
      providerCode: 'kotori',
      providerName: 'ことりウォレット',
    });
  });
});
