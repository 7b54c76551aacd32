import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createMerchant, createUser } from '../support/clients.js';
import { server, useTestServer } from '../support/testServer.js';
import { createHeldTransfer } from '../support/transactions.js';

useTestServer();

describe('the sandbox page', () => {
  it("offers a merchant in the store terminal's list", async () => {
    const { merchantId } = await createMerchant();

    const response = await supertest(server.sandbox.url).get('/');

    expect(response.text).toContain(`<option value="${merchantId}">`);
  });

  it('offers a decision on a held transaction', async () => {
    const { id } = await createHeldTransfer(await createUser());

    const response = await supertest(server.sandbox.url).get('/live');

    expect(response.text).toContain(`name="transactionId" value="${id}"`);
  });
});
