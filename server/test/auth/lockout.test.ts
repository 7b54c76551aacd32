import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/time.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { countResponses, runConcurrently } from '../support/concurrency.js';
import { advanceClock } from '../support/sandbox.js';
import {
  PIN_LOCK_DURATION_MS,
  postWrongPins,
  signIn,
  startSignIn,
  WRONG_PIN,
} from '../support/signIn.js';
import { server, useTestServer } from '../support/testServer.js';

useTestServer();

const SESSION_PATH = '/me/pin/verify';
const SIGN_IN_PATH = '/auth/pin/verify';

let user;

beforeEach(async () => {
  user = await createUser();
});

describe('the PIN counter of the signed-in device', () => {
  function postCorrectPin() {
    return user.api.post(SESSION_PATH).send({ pin: user.pin });
  }

  it('states the remaining attempts', async () => {
    const response = await postWrongPins(user.api, SESSION_PATH, 4);

    expect(response.body).toMatchObject({
      code: 'PIN_INCORRECT',
      remainingAttemptCount: 1,
    });
  });

  it('locks for 30 minutes at the fifth wrong PIN', async () => {
    const response = await postWrongPins(user.api, SESSION_PATH, 5);

    expect(response.body).toMatchObject({
      code: 'PIN_LOCKED',
      retryAfterSeconds: 1800,
    });
  });

  it("reports the end of the lock in the user's record", async () => {
    await postWrongPins(user.api, SESSION_PATH, 5);

    const { pinLock } = (await user.api.get('/me')).body;

    const remainingMs =
      Date.parse(pinLock.endsAt) - server.sandbox.clock.now().getTime();
    expect(Math.round(remainingMs / MINUTE_MS)).toBe(30);
  });

  it('reports a lock without an end when a reset is required', async () => {
    await postWrongPins(user.api, SESSION_PATH, 15);

    const { pinLock } = (await user.api.get('/me')).body;

    expect(pinLock).toEqual({ endsAt: null });
  });

  it('refuses the correct PIN during the lock', async () => {
    await postWrongPins(user.api, SESSION_PATH, 5);
    advanceClock(PIN_LOCK_DURATION_MS - MINUTE_MS);

    const response = await postCorrectPin();

    expect(response.body.code).toBe('PIN_LOCKED');
  });

  it('refuses a biometric payment during the lock', async () => {
    await postWrongPins(user.api, SESSION_PATH, 5);

    const response = await postPayment(user, await createMerchant());

    expect(response.body.code).toBe('PIN_LOCKED');
  });

  it('accepts the correct PIN after the lock', async () => {
    await postWrongPins(user.api, SESSION_PATH, 5);
    advanceClock(PIN_LOCK_DURATION_MS);

    const response = await postCorrectPin();

    expect(response.status).toBe(204);
  });

  it('is reset by the correct PIN', async () => {
    await postWrongPins(user.api, SESSION_PATH, 4);
    await postCorrectPin();

    const response = await postWrongPins(user.api, SESSION_PATH, 1);

    expect(response.body.remainingAttemptCount).toBe(4);
  });

  it('is reset by the correct PIN of a request that is then refused', async () => {
    await postWrongPins(user.api, SESSION_PATH, 4);
    await user.api
      .post('/present-codes')
      .send({ accountId: 'unknown-id', pin: user.pin })
      .expect(404);

    const response = await postWrongPins(user.api, SESSION_PATH, 1);

    expect(response.body.remainingAttemptCount).toBe(4);
  });

  it('is not reset by a biometric payment', async () => {
    await postWrongPins(user.api, SESSION_PATH, 4);
    await postPayment(user, await createMerchant()).expect(201);

    const response = await postWrongPins(user.api, SESSION_PATH, 1);

    expect(response.body.code).toBe('PIN_LOCKED');
  });

  it('is not reset by a new sign-in', async () => {
    await postWrongPins(user.api, SESSION_PATH, 5);
    const { api } = await signIn(user);

    const response = await api.post(SESSION_PATH).send({ pin: user.pin });

    expect(response.body.code).toBe('PIN_LOCKED');
  });

  it('counts every concurrent wrong PIN', async () => {
    const responses = await runConcurrently(20, () =>
      user.api.post(SESSION_PATH).send({ pin: WRONG_PIN })
    );

    expect(countResponses(responses)).toEqual({
      PIN_INCORRECT: 4,
      PIN_LOCKED: 16,
    });
  });

  it('requires a PIN reset after 15 consecutive wrong PINs', async () => {
    await postWrongPins(user.api, SESSION_PATH, 15);
    advanceClock(DAY_MS);

    const response = await postCorrectPin();

    expect(response.body.code).toBe('PIN_RESET_REQUIRED');
  });
});

describe('the PIN counter of sign-in attempts', () => {
  async function failSignIn(attemptCount: number) {
    const { api } = await startSignIn(user.phone);
    return postWrongPins(api, SIGN_IN_PATH, attemptCount);
  }

  async function postCorrectPin() {
    const { api } = await startSignIn(user.phone);
    return api.post(SIGN_IN_PATH).send({ pin: user.pin });
  }

  it('is shared by all tokens of the user', async () => {
    await failSignIn(3);

    const response = await failSignIn(2);

    expect(response.body.code).toBe('PIN_LOCKED');
  });

  it('refuses the correct PIN during the lock', async () => {
    await failSignIn(5);

    const response = await postCorrectPin();

    expect(response.body.code).toBe('PIN_LOCKED');
  });

  it('accepts the correct PIN after the lock', async () => {
    await failSignIn(5);
    advanceClock(PIN_LOCK_DURATION_MS);

    const response = await postCorrectPin();

    expect(response.status).toBe(200);
  });

  it('does not lock the signed-in device', async () => {
    await failSignIn(5);

    const response = await postPayment(user, await createMerchant(), {
      pin: user.pin,
    });

    expect(response.body.status).toBe('completed');
  });

  it('is not reset by the correct PIN on the signed-in device', async () => {
    await failSignIn(4);
    await user.api.post(SESSION_PATH).send({ pin: user.pin }).expect(204);

    const response = await failSignIn(1);

    expect(response.body.code).toBe('PIN_LOCKED');
  });

  it('requires a PIN reset after 15 consecutive wrong PINs', async () => {
    for (let lockCount = 0; lockCount < 3; lockCount++) {
      await failSignIn(5);
      advanceClock(PIN_LOCK_DURATION_MS);
    }

    const response = await postCorrectPin();

    expect(response.body.code).toBe('PIN_RESET_REQUIRED');
  });
});
