import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import type { Sandbox } from '../../dev/sandbox/context.js';
import { createTestUser } from '../../dev/seed/users.js';
import { decryptBankToken } from '../../src/modules/accounts/access.js';
import { getAccount } from '../../src/modules/accounts/repository.js';

/** Calls the sandbox's networks as the server does. */
export function createGatewayClient({ url, dependencies }: Sandbox) {
  return supertest
    .agent(url)
    .auth(dependencies.config.BANK_GATEWAY_API_KEY, { type: 'bearer' });
}

/** Returns an unsent debit of 1,200 yen from a new account. */
export async function createDebit(sandbox: Sandbox) {
  const { pool, config } = sandbox.dependencies;
  const [accountId] = (await createTestUser(sandbox)).accountIds;
  return {
    accountId,
    reference: randomUUID(),
    bankToken: decryptBankToken(config, await getAccount(pool, accountId)),
    merchantCode: '49000000000990001000001000001',
    amountYen: 1200,
  };
}

export function postDebit(sandbox: Sandbox, { accountId, ...request }) {
  return createGatewayClient(sandbox).post('/bank/debits').send(request);
}

export async function finalizeDebit(sandbox: Sandbox, { reference }) {
  const response = await createGatewayClient(sandbox)
    .post(`/bank/references/${reference}/finalize`)
    .expect(200);
  return response.body;
}
