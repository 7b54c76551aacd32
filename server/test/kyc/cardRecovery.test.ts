import { beforeEach, describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/time.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import {
  createCardProof,
  getCard,
  OTHER_HOLDER,
} from '../support/identityCards.js';
import { approveKycCase, listPendingPurposes } from '../support/kyc.js';
import { switchToNewDevice } from '../support/newDevice.js';
import { advanceClock } from '../support/sandbox.js';
import { NEW_PIN, signIn, startSignIn } from '../support/signIn.js';
import { useTestServer } from '../support/testServer.js';

useTestServer();

const MOVED_HOLDER = { address: '東京都千代田区神田錦町２丁目４番１号' };

describe('a PIN reset by card', () => {
  let api;

  async function postCard(options = {}) {
    const proof = await createCardProof(
      api,
      await getCard(options),
      'pinReset'
    );
    return api.post('/auth/pin-reset/card-verifications').send(proof);
  }

  function postNewPin() {
    return api.post('/auth/pin-reset/complete').send({ pin: NEW_PIN });
  }

  beforeEach(async () => {
    const user = await createUser();
    ({ api } = await startSignIn(user.phone));
  });

  it('needs no operator, and sets no new-device limits', async () => {
    await postCard({ address: '神奈川県横浜市中区本町１丁目２番３号' });

    const { body: user } = await postNewPin().expect(200);

    expect(user.newDeviceUntil).toBeUndefined();
  });

  it("is refused with someone else's card", async () => {
    await postCard(OTHER_HOLDER);

    const { body } = await postNewPin();

    expect(body.code).toBe('PIN_RESET_NOT_ALLOWED');
  });

  it.each([
    { fullName: '山田 次郎' },
    { birthDate: '1990-04-06' },
    MOVED_HOLDER,
  ])('goes to an operator if the card has %j', async (options) => {
    const { body } = await postCard(options);

    expect(body.status).toBe('pending');
  });

  it('is not available to the signed-in device', async () => {
    ({ api } = await createUser());

    const { body } = await postCard();

    expect(body.code).toBe('PIN_RESET_NOT_ALLOWED');
  });
});

describe('a new device', () => {
  let user;

  async function postCard(options = {}) {
    const proof = await createCardProof(
      user.api,
      await getCard(options),
      'deviceVerification'
    );
    return user.api.post('/me/device-verification').send(proof).expect(201);
  }

  async function isLargePaymentHeld() {
    const { body } = await postPayment(user, await createMerchant(), {
      amountYen: 30_000,
    });
    return body.isUnderReview;
  }

  beforeEach(async () => {
    user = await switchToNewDevice(await createUser());
  });

  it("has no limits after reading the user's card", async () => {
    await postCard();

    expect(await isLargePaymentHeld()).toBe(false);
  });

  it("keeps its limits after reading someone else's card", async () => {
    await postCard(OTHER_HOLDER);

    expect(await isLargePaymentHeld()).toBe(true);
  });

  it('has no limits once an operator approves a card that differs', async () => {
    await postCard(MOVED_HOLDER);

    await approveKycCase(user.userId);

    expect(await isLargePaymentHeld()).toBe(false);
  });

  it('leaves the review queue when another sign-in replaces it', async () => {
    await postCard(OTHER_HOLDER);
    advanceClock(MINUTE_MS);

    await signIn(user);

    expect(await listPendingPurposes(user.userId)).toEqual([]);
  });

  it('cannot use one challenge in concurrent requests', async () => {
    const proof = await createCardProof(
      user.api,
      await getCard(),
      'deviceVerification'
    );

    const responses = await Promise.all(
      [proof, proof].map((body) =>
        user.api.post('/me/device-verification').send(body)
      )
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 400]);
  });
});
