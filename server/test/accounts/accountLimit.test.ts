import { describe, expect, it } from 'vitest';
import { MAINTENANCE_ACCOUNT_NUMBER } from '../../dev/sandbox/bankNetwork.js';
import { MINUTE_MS } from '../../src/time.js';
import {
  postAccountLink,
  revokeConsent,
  startAccountLink,
} from '../support/accountLinks.js';
import { createUser } from '../support/clients.js';
import { countResponses, runConcurrently } from '../support/concurrency.js';
import { advanceClock, runServerJobs } from '../support/sandbox.js';
import { useTestServer } from '../support/testServer.js';

useTestServer();

describe('the limit of 8 accounts', () => {
  it('refuses a ninth account', async () => {
    const user = await createUser({ accountCount: 8 });

    const response = await postAccountLink(user);

    expect(response.body.code).toBe('ACCOUNT_LIMIT_REACHED');
  });

  it('holds under concurrent requests', async () => {
    const user = await createUser({ accountCount: 5 });

    const responses = await runConcurrently(20, () => postAccountLink(user));

    expect(countResponses(responses)).toEqual({
      201: 3,
      ACCOUNT_LIMIT_REACHED: 17,
    });
  });

  it('frees a slot when an account is removed', async () => {
    const user = await createUser({ accountCount: 8 });
    await user.api.delete(`/accounts/${user.accountIds[7]}`);

    const response = await postAccountLink(user);

    expect(response.status).toBe(201);
  });

  it('frees a slot when an abandoned attempt expires', async () => {
    const user = await createUser({ accountCount: 7 });
    await startAccountLink(user);
    advanceClock(15 * MINUTE_MS);
    await runServerJobs();

    const response = await postAccountLink(user);

    expect(response.status).toBe(201);
  });

  it('does not count a suspended account', async () => {
    const user = await createUser({ accountCount: 8 });
    await revokeConsent(user.accountId);

    const response = await postAccountLink(user);

    expect(response.status).toBe(201);
  });

  it('refuses to relink a suspended account whose slot is taken', async () => {
    const user = await createUser({ accountCount: 8 });
    await revokeConsent(user.accountId);
    await startAccountLink(user);

    const response = await user.api.post(`/accounts/${user.accountId}/relink`);

    expect(response.body.code).toBe('ACCOUNT_LIMIT_REACHED');
  });

  it('lets the eighth account repeat its unfinished attempt', async () => {
    const user = await createUser({ accountCount: 7 });
    const link = await startAccountLink(user);

    const response = await user.api.post(`/accounts/${link.accountId}/relink`);

    expect(response.status).toBe(201);
  });
});

describe('the daily limit of link attempts', () => {
  it('refuses the attempts above 50', async () => {
    const user = await createUser({ accountCount: 0 });

    const responses = await runConcurrently(51, () =>
      postAccountLink(user, { accountNumber: MAINTENANCE_ACCOUNT_NUMBER })
    );

    expect(countResponses(responses)).toEqual({
      BANK_UNAVAILABLE: 50,
      RATE_LIMITED: 1,
    });
  });
});
