import { beforeEach, describe, expect, it } from 'vitest';
import { approveHold } from '../../src/modules/transactions/holdService.js';
import { createMerchant, createUser } from '../support/clients.js';
import { injectFault } from '../support/interruptions.js';
import { switchToNewDevice } from '../support/newDevice.js';
import { server, useTestServer } from '../support/testServer.js';
import { createPresentCode, postCharge } from '../support/transactions.js';

useTestServer();

const idempotencyKey = 'key-1';

let user;
let merchant;
let code;

beforeEach(async () => {
  user = await createUser();
  merchant = await createMerchant();
  code = await createPresentCode(user);
});

describe('POST /merchant/submissions/{idempotencyKey}/finalize', () => {
  function finalizeCharge(caller = merchant) {
    return caller.api.post(`/merchant/submissions/${idempotencyKey}/finalize`);
  }

  it("returns the key's payment", async () => {
    const { body: payment } = await postCharge(merchant, code, {
      idempotencyKey,
    });

    expect((await finalizeCharge()).body).toEqual(payment);
  });

  it("does not find another merchant's key", async () => {
    await postCharge(merchant, code, { idempotencyKey });

    const response = await finalizeCharge(await createMerchant());

    expect(response.body.code).toBe('SUBMISSION_NOT_RECEIVED');
  });

  it('refuses the late charge, and leaves the code for a new key', async () => {
    await finalizeCharge();

    const lateResponse = await postCharge(merchant, code, { idempotencyKey });
    const newResponse = await postCharge(merchant, code);

    expect(lateResponse.body.code).toBe('SUBMISSION_FINALIZED');
    expect(newResponse.body.status).toBe('completed');
  });

  it('leaves a submitted charge pending', async () => {
    await injectFault(user, 'dropResponse');
    await postCharge(merchant, code, { idempotencyKey });

    expect((await finalizeCharge()).body.status).toBe('pending');
  });

  it('cancels a held charge, so that it cannot be approved', async () => {
    const newDeviceCode = await createPresentCode(
      await switchToNewDevice(user)
    );
    const { body: payment } = await postCharge(merchant, newDeviceCode, {
      idempotencyKey,
      amountYen: 30_000,
    });

    const response = await finalizeCharge();

    expect([payment.status, response.body.status]).toEqual([
      'pending',
      'failed',
    ]);
    expect(await approveHold(server.dependencies, payment.id)).toBeUndefined();
  });
});
