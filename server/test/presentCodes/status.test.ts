import { beforeEach, describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/time.js';
import { createMerchant, createUser } from '../support/clients.js';
import { advanceClock } from '../support/sandbox.js';
import { useTestServer } from '../support/testServer.js';
import { createPresentCode, postCharge } from '../support/transactions.js';

useTestServer();

let user;
let code;

beforeEach(async () => {
  user = await createUser();
  code = await createPresentCode(user);
});

async function getStatus() {
  return (await user.api.get(`/present-codes/${code.id}`).expect(200)).body;
}

describe('the status of a present code', () => {
  it('starts as active', async () => {
    expect(await getStatus()).toEqual({ status: 'active' });
  });

  it('holds the payment after a charge', async () => {
    const { body: charge } = await postCharge(await createMerchant(), code);

    expect(await getStatus()).toMatchObject({
      status: 'used',
      payment: { id: charge.id, status: 'completed', presentCodeId: code.id },
    });
  });

  it('is expired after five minutes', async () => {
    advanceClock(5 * MINUTE_MS);

    expect(await getStatus()).toEqual({ status: 'expired' });
  });

  it('is cancelled by a newer code', async () => {
    await createPresentCode(user);

    expect(await getStatus()).toEqual({ status: 'cancelled' });
  });

  it('is hidden from another user', async () => {
    const { api } = await createUser();

    const response = await api.get(`/present-codes/${code.id}`);

    expect(response.body.code).toBe('NOT_FOUND');
  });
});
