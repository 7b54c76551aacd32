import { beforeEach, describe, expect, it } from 'vitest';
import { PAYMENT_LIMIT_YEN } from '../../dev/sandbox/bankNetwork.js';
import { createSlipPayload } from '../../dev/seed/taxSlips.js';
import { MINUTE_MS } from '../../src/time.js';
import {
  createMerchant,
  createUser,
  postPayment,
  postSubmission,
} from '../support/clients.js';
import { countResponses, runConcurrently } from '../support/concurrency.js';
import { injectFault } from '../support/interruptions.js';
import { advanceClock } from '../support/sandbox.js';
import { WRONG_PIN } from '../support/signIn.js';
import { useTestServer } from '../support/testServer.js';
import { listHistory } from '../support/transactions.js';

useTestServer();

describe('the credential check of a money call', () => {
  let user;
  let merchant;

  beforeEach(async () => {
    user = await createUser();
    merchant = await createMerchant();
  });

  function postWrongPins(requestCount: number) {
    return runConcurrently(requestCount, () =>
      postPayment(user, merchant, { pin: WRONG_PIN })
    );
  }

  it('refuses a wrong PIN with the remaining attempts, and stores no transaction', async () => {
    const response = await postPayment(user, merchant, { pin: WRONG_PIN });

    expect(response.body).toMatchObject({
      code: 'PIN_INCORRECT',
      remainingAttemptCount: 4,
    });
    expect(await listHistory(user)).toEqual([]);
  });

  it('refuses a wrong biometric secret', async () => {
    const response = await postPayment(user, merchant, {
      biometricSecret: 'wrong',
    });

    expect(response.body.code).toBe('BIOMETRIC_SECRET_INVALID');
  });

  it('refuses a request without a credential', async () => {
    const response = await postPayment(user, merchant, {
      biometricSecret: undefined,
    });

    expect(response.body.code).toBe('CREDENTIAL_REQUIRED');
  });

  it('answers four of 50 concurrent wrong PINs as wrong, and the rest as locked', async () => {
    const responses = await postWrongPins(50);

    expect(countResponses(responses)).toEqual({
      PIN_INCORRECT: 4,
      PIN_LOCKED: 46,
    });
  });

  it.each(['pin', 'biometricSecret'])(
    'refuses the correct %s during the lockout',
    async (field) => {
      await postWrongPins(5);
      advanceClock(29 * MINUTE_MS);

      const response = await postPayment(user, merchant, {
        [field]: user[field],
      });

      expect(response.body.code).toBe('PIN_LOCKED');
    }
  );

  it('ends the lockout after 30 minutes', async () => {
    await postWrongPins(5);
    advanceClock(30 * MINUTE_MS);

    const response = await postPayment(user, merchant, { pin: user.pin });

    expect(response.body.status).toBe('completed');
  });

  it('resets the count after a correct PIN', async () => {
    await postWrongPins(4);
    await postPayment(user, merchant, { pin: user.pin });

    const response = await postPayment(user, merchant, { pin: WRONG_PIN });

    expect(response.body.remainingAttemptCount).toBe(4);
  });

  it('resets the count after a correct PIN whose request is refused', async () => {
    await postWrongPins(4);
    await postPayment(user, merchant, {
      pin: user.pin,
      amountYen: PAYMENT_LIMIT_YEN + 1,
    }).expect(422);

    const response = await postPayment(user, merchant, { pin: WRONG_PIN });

    expect(response.body.remainingAttemptCount).toBe(4);
  });

  it('stores no transaction when a request that resets the count is refused', async () => {
    const qrPayload = createSlipPayload();
    const otherUser = await createUser();
    await injectFault(otherUser, 'dropRequest');
    await postSubmission(otherUser, '/tax-payments', { qrPayload });
    await postWrongPins(1);

    await postSubmission(user, '/tax-payments', {
      qrPayload,
      pin: user.pin,
    }).expect(409);

    expect(await listHistory(user)).toEqual([]);
  });
});
