import { beforeEach, describe, expect, it } from 'vitest';
import { listPendingKycCases } from '../../src/modules/kyc/repository.js';
import { DAY_MS } from '../../src/time.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import {
  APPLICANT,
  approveKycCase,
  postKycForm,
  rejectKycCase,
} from '../support/kyc.js';
import { advanceClock, runServerJobs } from '../support/sandbox.js';
import {
  NEW_PIN,
  postWrongPins,
  signIn,
  startSignIn,
  WRONG_PIN,
} from '../support/signIn.js';
import { server, useTestServer } from '../support/testServer.js';

useTestServer();

let user;

beforeEach(async () => {
  user = await createUser();
});

function postResetCase({ api }) {
  return postKycForm(api, '/auth/pin-reset');
}

function postNewPin({ api }, pin = NEW_PIN) {
  return api.post('/auth/pin-reset/complete').send({ pin });
}

/** Returns the device that submitted the case. */
async function submitReset() {
  const device = await startSignIn(user.phone);
  await postResetCase(device).expect(201);
  return device;
}

async function submitApprovedReset() {
  const device = await submitReset();
  await approveKycCase(user.userId);
  return device;
}

async function resetPin() {
  const device = await submitApprovedReset();
  await postNewPin(device).expect(200);
  return device;
}

async function isInReviewQueue() {
  const pendingCases = await listPendingKycCases(server.dependencies.pool);
  return pendingCases.some(({ userId }) => userId === user.userId);
}

describe('POST /auth/pin-reset', () => {
  it('queues an identity case for review', async () => {
    const response = await postResetCase(await startSignIn(user.phone));

    expect(response.body).toEqual({
      method: 'identityCase',
      status: 'pending',
      rejectReason: null,
    });
    expect(await isInReviewQueue()).toBe(true);
  });

  it('refuses the signed-in token, which has no recent SMS check', async () => {
    const response = await postResetCase(user);

    expect(response.body.code).toBe('PIN_RESET_NOT_ALLOWED');
  });

  it('refuses a second case while one is pending', async () => {
    const response = await postResetCase(await submitReset());

    expect(response.body.code).toBe('KYC_ALREADY_SUBMITTED');
  });

  it('reports a rejection with its reason and the typed details', async () => {
    const device = await submitReset();
    await rejectKycCase(user.userId, '別人です。');

    const response = await device.api.get('/auth/pin-reset');

    expect(response.body).toMatchObject({
      status: 'rejected',
      rejectReason: '別人です。',
      applicant: APPLICANT,
    });
  });

  it('accepts a resubmission after a rejection', async () => {
    const device = await submitReset();
    await rejectKycCase(user.userId);

    const response = await postResetCase(device);

    expect(response.body.status).toBe('pending');
  });

  it('leaves the signed-in user approved after a rejection', async () => {
    await submitReset();
    await rejectKycCase(user.userId);

    const response = await user.api.get('/me');

    expect(response.body.kycStatus).toBe('approved');
  });

  it('is cancelled by a completed sign-in', async () => {
    await submitReset();

    await signIn(user);

    expect(await isInReviewQueue()).toBe(false);
  });

  it('is cancelled when the submitting device signs out', async () => {
    const device = await submitReset();

    await device.api.post('/auth/sign-out');

    expect(await isInReviewQueue()).toBe(false);
  });

  it('is cancelled when the submitting token expires', async () => {
    await submitReset();
    advanceClock(14 * DAY_MS);

    await runServerJobs();

    expect(await isInReviewQueue()).toBe(false);
  });

  it('stays open when the former device signs out', async () => {
    await submitReset();

    await user.api.post('/auth/sign-out').expect(204);

    expect(await isInReviewQueue()).toBe(true);
  });
});

describe('POST /auth/pin-reset/complete', () => {
  it('signs the device in with the new PIN', async () => {
    const { api } = await resetPin();

    const response = await api.post('/me/pin/verify').send({ pin: NEW_PIN });

    expect(response.status).toBe(204);
  });

  it('signs the former device out', async () => {
    await resetPin();

    const response = await user.api.get('/me');

    expect(response.body.code).toBe('SESSION_REPLACED');
  });

  it('succeeds after a review that took a week', async () => {
    const device = await submitReset();
    advanceClock(7 * DAY_MS);
    await runServerJobs();
    await approveKycCase(user.userId);

    const response = await postNewPin(device);

    expect(response.status).toBe(200);
  });

  it('refuses a case that is still pending', async () => {
    const response = await postNewPin(await submitReset());

    expect(response.body.code).toBe('PIN_RESET_NOT_ALLOWED');
  });

  it('refuses a device that did not submit the case', async () => {
    await submitApprovedReset();

    const response = await postNewPin(await startSignIn(user.phone));

    expect(response.body.code).toBe('PIN_RESET_NOT_ALLOWED');
  });

  it('refuses an approved case after another sign-in', async () => {
    const device = await submitApprovedReset();
    await signIn(user);

    const response = await postNewPin(device);

    expect(response.body.code).toBe('SESSION_REPLACED');
  });

  it('refuses a weak PIN', async () => {
    const response = await postNewPin(await submitApprovedReset(), '111111');

    expect(response.body.code).toBe('PIN_TOO_WEAK');
  });

  it('accepts a repeat after a lost response', async () => {
    const response = await postNewPin(await resetPin());

    expect(response.body.id).toBe(user.userId);
  });

  it('does not set a second PIN with the same approval', async () => {
    const response = await postNewPin(await resetPin(), WRONG_PIN);

    expect(response.body.code).toBe('PIN_INCORRECT');
  });

  it('ends the lockout of 15 wrong PINs', async () => {
    await postWrongPins(user.api, '/me/pin/verify', 15);
    const { api } = await resetPin();

    const response = await postPayment(
      { ...user, api },
      await createMerchant(),
      { pin: NEW_PIN }
    );

    expect(response.body.status).toBe('completed');
  });

  it('makes the sign-up device count as a new device', async () => {
    const { api } = await startSignIn(user.phone, { deviceId: user.deviceId });
    await postResetCase({ api });
    await approveKycCase(user.userId);
    await postNewPin({ api });

    const response = await postPayment(
      { ...user, api },
      await createMerchant(),
      { pin: NEW_PIN, amountYen: 30_000 }
    );

    expect(response.body.isUnderReview).toBe(true);
  });
});
