import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { authenticateMerchant } from '../../src/modules/merchants/service.js';
import { submitCharge } from '../../src/modules/terminal/chargeService.js';
import { MINUTE_MS } from '../../src/time.js';
import { createMerchant, createUser } from '../support/clients.js';
import { countResponses, runConcurrently } from '../support/concurrency.js';
import { server, useTestServer } from '../support/testServer.js';
import { createPresentCode, postCharge } from '../support/transactions.js';

useTestServer();

const UNKNOWN_CODE = { token: '12345678000000000000' };

let user;
let merchant;
let code;

beforeEach(async () => {
  user = await createUser();
  merchant = await createMerchant();
  code = await createPresentCode(user);
});

afterEach(() => vi.useRealTimers());

describe('unknown tokens', () => {
  function postUnknownTokens(requestCount: number) {
    return runConcurrently(requestCount, () =>
      postCharge(merchant, UNKNOWN_CODE)
    );
  }

  it('are rate limited after 20 in a minute', async () => {
    const responses = await postUnknownTokens(25);

    expect(countResponses(responses)).toEqual({
      PRESENT_CODE_INVALID: 20,
      RATE_LIMITED: 5,
    });
  });

  it("block the merchant's valid tokens too", async () => {
    await postUnknownTokens(21);

    const response = await postCharge(merchant, code);

    expect(response.status).toBe(429);
  });

  it('block a valid token whose request was authenticated before them', async () => {
    const { dependencies } = server;
    const caller = await authenticateMerchant(dependencies, merchant.apiKey);
    await postUnknownTokens(21);

    const chargePromise = submitCharge(
      dependencies,
      { type: 'merchant', merchantId: caller.id, idempotencyKey: 'key-1' },
      caller,
      {
        token: code.token,
        amountYen: 800,
      }
    );

    await expect(chargePromise).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  });

  it('block the merchant for one minute only', async () => {
    await postUnknownTokens(21);
    // The rate limiter reads the system time.
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + MINUTE_MS });

    const response = await postCharge(merchant, code);

    expect(response.status).toBe(201);
  });

  it('do not block another merchant', async () => {
    await postUnknownTokens(21);

    const response = await postCharge(await createMerchant(), code);

    expect(response.status).toBe(201);
  });
});
