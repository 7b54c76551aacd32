import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import {
  createApiClient,
  createMerchant,
  createUser,
  postPayment,
} from '../support/clients.js';
import {
  listLedgerEntries,
  listMessages,
  postSandbox,
} from '../support/sandbox.js';
import { server, useTestServer } from '../support/testServer.js';
import { createGatewayClient } from './gatewayClient.js';

useTestServer();

describe('POST /sandbox/users', () => {
  it('creates a user who can pay with the returned PIN', async () => {
    const merchant = await createMerchant();

    const { token, pin, accountIds } = await postSandbox('/users', {});

    const user = { api: createApiClient(token), accountId: accountIds[0] };
    const response = await postPayment(user, merchant, { pin });
    expect(response.body.status).toBe('completed');
  });

  it.each(['none', 'pending', 'approved', 'rejected'])(
    'creates a user whose kycStatus is %s',
    async (kycStatus) => {
      const { token } = await postSandbox('/users', { kycStatus });

      const response = await createApiClient(token).get('/me');
      expect(response.body.kycStatus).toBe(kycStatus);
    }
  );

  it.each([0, 8])('links %i accounts', async (accountCount) => {
    const { token } = await postSandbox('/users', { accountCount });

    const response = await createApiClient(token).get('/accounts');
    expect(response.body.items).toHaveLength(accountCount);
  });
});

describe('POST /sandbox/merchants', () => {
  it('returns a code that resolves to the store', async () => {
    const user = await createUser();
    const store = {
      merchantCode: '49000000000990001000001000001',
      storeName: '見本商店',
    };

    const { qrPayload } = await postSandbox('/merchants', store);

    const response = await user.api
      .get('/merchants/resolve')
      .query({ qrPayload });
    expect(response.body).toMatchObject(store);
  });

  it('returns a key that the merchant API accepts', async () => {
    const { apiKey } = await postSandbox('/merchants', {});

    const response = await createApiClient(apiKey).get('/merchant/payments');
    expect(response.status).toBe(200);
  });
});

describe('GET /sandbox/messages', () => {
  it("lists one recipient's messages, newest first", async () => {
    const gateway = createGatewayClient(server.sandbox);
    const older = { recipient: '+818011112222', text: 'older' };
    const unrelated = { recipient: '+818033334444', text: 'unrelated' };
    const newer = { recipient: '+818011112222', text: 'newer' };
    for (const message of [older, unrelated, newer]) {
      await gateway.post('/sms/messages').send(message).expect(204);
    }

    expect(await listMessages('+818011112222')).toEqual([newer, older]);
  });
});

describe('GET /sandbox/ledger', () => {
  it('omits the entries of other accounts', async () => {
    const user = await createUser({ accountCount: 2 });
    await postPayment(user, await createMerchant()).expect(201);

    expect(await listLedgerEntries(user.accountIds[1])).toEqual([]);
  });

  it('answers 404 for an unknown account', async () => {
    const response = await supertest(server.sandbox.url)
      .get('/sandbox/ledger')
      .query({ accountId: 'unknown' });

    expect(response.status).toBe(404);
  });
});
