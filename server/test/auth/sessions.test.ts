import { beforeEach, describe, expect, it } from 'vitest';
import { SMS_TEXTS } from '../../src/modules/sms/texts.js';
import { DAY_MS, HOUR_MS } from '../../src/time.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { listDeliveredTexts } from '../support/outbox.js';
import { advanceClock } from '../support/sandbox.js';
import { signIn, startSignIn } from '../support/signIn.js';
import { useTestServer } from '../support/testServer.js';
import { createPresentCode, postCharge } from '../support/transactions.js';

useTestServer();

let user;

beforeEach(async () => {
  user = await createUser();
});

function postSignInPin({ api }) {
  return api.post('/auth/pin/verify').send({ pin: user.pin });
}

describe('signing in on a second device', () => {
  it('opens the existing user after the PIN', async () => {
    const secondDevice = await signIn(user);

    const response = await secondDevice.api.get('/me');

    expect(response.body).toMatchObject({
      id: user.userId,
      kycStatus: 'approved',
    });
  });

  it('keeps the first device signed in until the PIN is verified', async () => {
    await startSignIn(user.phone);

    const response = await user.api.get('/me');

    expect(response.status).toBe(200);
  });

  it("revokes the first device's token and names the reason", async () => {
    await signIn(user);

    const response = await user.api.get('/me');

    expect(response.status).toBe(401);
    expect(response.body.code).toBe('SESSION_REPLACED');
  });

  it('revokes other unfinished sign-ins', async () => {
    const unfinishedSignIn = await startSignIn(user.phone);
    await signIn(user);

    const response = await postSignInPin(unfinishedSignIn);

    expect(response.body.code).toBe('SESSION_REPLACED');
  });

  it('revokes the biometric secret', async () => {
    const secondDevice = await signIn(user);

    const response = await postPayment(secondDevice, await createMerchant());

    expect(response.body.code).toBe('BIOMETRIC_SECRET_INVALID');
  });

  it("cancels the first device's present code", async () => {
    const presentCode = await createPresentCode(user);
    await signIn(user);

    const response = await postCharge(await createMerchant(), presentCode);

    expect(response.body.code).toBe('PRESENT_CODE_EXPIRED');
  });

  it('sends an SMS notice', async () => {
    await signIn(user);

    expect(await listDeliveredTexts(user.phone)).toContain(
      SMS_TEXTS.newSignIn.ja
    );
  });

  it('starts after the latest event', async () => {
    await postPayment(user, await createMerchant()).expect(201);
    const secondDevice = await signIn(user);

    const response = await secondDevice.api.get('/events');

    expect(response.body.items).toEqual([]);
  });

  it('accepts a repeat of the PIN step after a lost response', async () => {
    const secondDevice = await signIn(user);

    const response = await postSignInPin(secondDevice);

    expect(response.body.id).toBe(user.userId);
  });

  it('leaves one device signed in after concurrent sign-ins', async () => {
    const devices = [
      await startSignIn(user.phone),
      await startSignIn(user.phone),
    ];

    await Promise.all(devices.map(postSignInPin));

    const responses = await Promise.all(
      devices.map(({ api }) => api.get('/me'))
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });
});

describe('token expiry', () => {
  it('expires a token that is unused for 90 days', async () => {
    advanceClock(90 * DAY_MS);

    const response = await user.api.get('/me');

    expect(response.status).toBe(401);
    expect(response.body.code).toBe('SESSION_EXPIRED');
  });

  it('restarts the 90 days at each use', async () => {
    advanceClock(89 * DAY_MS);
    await user.api.get('/me');
    advanceClock(89 * DAY_MS);

    const response = await user.api.get('/me');

    expect(response.status).toBe(200);
  });

  it('expires an unfinished sign-in after an hour', async () => {
    const unfinishedSignIn = await startSignIn(user.phone);
    advanceClock(HOUR_MS);

    const response = await postSignInPin(unfinishedSignIn);

    expect(response.body.code).toBe('SESSION_EXPIRED');
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes the token', async () => {
    await user.api.post('/auth/sign-out');

    const response = await user.api.get('/me');

    expect(response.body.code).toBe('UNAUTHENTICATED');
  });

  it('does not let the PIN reactivate the token', async () => {
    await user.api.post('/auth/sign-out');

    const response = await postSignInPin(user);

    expect(response.body.code).toBe('UNAUTHENTICATED');
  });

  it('does not affect the signed-in device when an unfinished sign-in calls it', async () => {
    const unfinishedSignIn = await startSignIn(user.phone);
    await unfinishedSignIn.api.post('/auth/sign-out').expect(204);

    const response = await user.api.get('/me');

    expect(response.body).toMatchObject({
      id: user.userId,
      biometricEnabled: true,
    });
  });

  it('does not interrupt a sign-in on another device', async () => {
    const unfinishedSignIn = await startSignIn(user.phone);
    await user.api.post('/auth/sign-out').expect(204);

    const response = await postSignInPin(unfinishedSignIn);

    expect(response.status).toBe(200);
  });
});
