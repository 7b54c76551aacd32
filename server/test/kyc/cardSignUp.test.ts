import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { decryptData } from '../../src/crypto.js';
import { MINUTE_MS, toJapanTime } from '../../src/time.js';
import { createUser } from '../support/clients.js';
import {
  createCardProof,
  DECLARATION,
  getCard,
  getProfile,
  OTHER_HOLDER,
  postSignUpCard,
  postSignUpProof,
} from '../support/identityCards.js';
import { postKycForm } from '../support/kyc.js';
import { endOutage, startOutage } from '../support/outbox.js';
import { advanceClock } from '../support/sandbox.js';
import { selectStoredRows } from '../support/storedRows.js';
import { server, useTestServer } from '../support/testServer.js';

useTestServer();

let user;
let card;

beforeEach(async () => {
  user = await createUser({ kycStatus: 'none' });
  card = await getCard();
});

describe('a sign-up by card', () => {
  it('is approved at once', async () => {
    const { body } = await postSignUpCard(user, card);

    expect(body).toMatchObject({ status: 'approved', method: 'card' });
  });

  it("registers the certificate's details and the typed kana", async () => {
    await postSignUpCard(user, await getCard(OTHER_HOLDER), {
      fullNameKana: 'すずき　はなこ',
    });

    expect(await getProfile(user)).toEqual({
      ...OTHER_HOLDER,
      fullNameKana: 'スズキ ハナコ',
      postalCode: '',
      address: '神奈川県横浜市中区本町1-2-3',
      declaration: DECLARATION,
    });
  });

  it('keeps the evidence encrypted', async () => {
    const proof = await createCardProof(user.api, card);

    const { body } = await postSignUpProof(user, proof);

    const [{ evidence }] = await selectStoredRows(
      'SELECT encrypted_evidence AS evidence FROM card_evidence WHERE case_id = ?',
      body.id
    );
    const json = decryptData(server.dependencies.config, evidence);
    expect(JSON.parse(json.toString())).toMatchObject(proof);
  });

  it('replaces photos that are waiting for a review', async () => {
    await postKycForm(user.api, '/kyc').expect(201);

    const { body } = await postSignUpCard(user, card);

    expect(body.status).toBe('approved');
  });

  it('goes to an operator for a foreign PEP, even after a different second answer', async () => {
    await postSignUpCard(user, card, {
      declaration: { ...DECLARATION, isForeignPep: true },
    });

    const { body } = await postSignUpCard(user, card);

    expect(body.status).toBe('pending');
  });

  it('can be repeated with the same proof after the verifier was unavailable', async () => {
    const proof = await createCardProof(user.api, card);
    startOutage('card');
    const { body: refusal } = await postSignUpProof(user, proof);
    endOutage();

    const { body: kycCase } = await postSignUpProof(user, proof);

    expect(refusal.code).toBe('GATEWAY_UNAVAILABLE');
    expect(kycCase.status).toBe('approved');
  });

  it('cannot replace an approved identity', async () => {
    await postSignUpCard(user, card);

    const { body } = await postSignUpCard(user, await getCard(OTHER_HOLDER));

    expect(body.code).toBe('KYC_ALREADY_SUBMITTED');
  });
});

describe('a challenge', () => {
  it('is accepted once', async () => {
    const proof = await createCardProof(user.api, card);
    await postSignUpProof(user, proof).expect(201);

    const { body } = await postSignUpProof(user, proof);

    expect(body.code).toBe('CARD_CHALLENGE_INVALID');
  });

  it('is refused from another user', async () => {
    const proof = await createCardProof(user.api, card);

    const { body } = await postSignUpProof(
      await createUser({ kycStatus: 'none' }),
      proof
    );

    expect(body.code).toBe('CARD_CHALLENGE_INVALID');
  });

  it('is refused for another purpose', async () => {
    const proof = await createCardProof(user.api, card, 'profileChange');

    const { body } = await postSignUpProof(user, proof);

    expect(body.code).toBe('CARD_CHALLENGE_INVALID');
  });

  it('expires after 5 minutes', async () => {
    const proof = await createCardProof(user.api, card);
    advanceClock(5 * MINUTE_MS);

    const { body } = await postSignUpProof(user, proof);

    expect(body.code).toBe('CARD_CHALLENGE_INVALID');
  });

  it("is not answered by another challenge's signature", async () => {
    const { signature } = await createCardProof(user.api, card);

    const { body } = await postSignUpCard(user, card, { signature });

    expect(body.code).toBe('CARD_INVALID');
  });
});

describe('a certificate', () => {
  it.each([
    ['CARD_EXPIRED', { isExpired: true }],
    ['CARD_REVOKED', { isRevoked: true }],
    ['CARD_BIRTH_DATE_UNKNOWN', { birthDate: '1990-00-00' }],
    [
      'UNDER_MINIMUM_AGE',
      { birthDate: `${new Date().getFullYear() - 13}-01-01` },
    ],
  ])('is refused with %s', async (expectedCode, options) => {
    const { body } = await postSignUpCard(user, await getCard(options));

    expect(body.code).toBe(expectedCode);
  });

  it('is refused if its name was altered', async () => {
    const der = Buffer.from(card.certificate, 'base64');
    der.write('川', der.indexOf('山'));

    const { body } = await postSignUpCard(user, card, {
      certificate: der.toString('base64'),
    });

    expect(body.code).toBe('CARD_INVALID');
  });

  it("is refused with another card's signature", async () => {
    const { certificate } = await getCard(OTHER_HOLDER);

    const { body } = await postSignUpCard(user, card, { certificate });

    expect(body.code).toBe('CARD_INVALID');
  });

  it('is refused if it is not DER', async () => {
    const { body } = await postSignUpCard(user, card, { certificate: 'AAAA' });

    expect(body.code).toBe('CARD_INVALID');
  });
});

describe('the offered methods', () => {
  function overrideConfig(overrides) {
    const { config } = server.dependencies;
    const originalValues = Object.keys(overrides).map((name) => [
      name,
      config[name],
    ]);
    Object.assign(config, overrides);
    onTestFinished(() => {
      Object.assign(config, Object.fromEntries(originalValues));
    });
  }

  function formatJapanDate(dayOffset: number) {
    return toJapanTime(server.sandbox.clock.now())
      .add(dayOffset, 'day')
      .format('YYYY-MM-DD');
  }

  it('include no card without a configured root', async () => {
    overrideConfig({ CARD_ROOT_CERTIFICATES: [] });

    const { body } = await user.api.get('/auth/kyc-methods');

    expect(body.items).toEqual(['photos']);
  });

  it('include photos until the day before their end date', async () => {
    overrideConfig({ PHOTO_KYC_END_DATE: formatJapanDate(1) });

    const { body } = await user.api.get('/auth/kyc-methods');

    expect(body.items).toEqual(['card', 'photos']);
  });

  it('refuse photos from their end date', async () => {
    overrideConfig({ PHOTO_KYC_END_DATE: formatJapanDate(0) });

    const { body } = await postKycForm(user.api, '/kyc');

    expect(body.code).toBe('KYC_METHOD_UNAVAILABLE');
  });
});
