import { beforeEach, describe, expect, it } from 'vitest';
import { getAuthorization } from '../../dev/sandbox/bankNetwork.js';
import { suspendUser } from '../../src/modules/userLifecycle/administrationService.js';
import {
  finishAccountLink,
  hasBankConsent,
  linkAccount,
  startAccountLink,
} from '../support/accountLinks.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import {
  createCardProof,
  createCardUser,
  DECLARATION,
  getCard,
  getProfile,
  OTHER_HOLDER,
} from '../support/identityCards.js';
import {
  APPLICANT,
  approveKycCase,
  postKycForm,
  rejectKycCase,
  listPendingPurposes,
} from '../support/kyc.js';
import { flushOutbox } from '../support/outbox.js';
import { WRONG_PIN } from '../support/signIn.js';
import { selectStoredRows } from '../support/storedRows.js';
import { server, useTestServer } from '../support/testServer.js';

useTestServer();

const NEW_ADDRESS = '東京都千代田区神田錦町２丁目４番１号';

let user;

async function postCardChange(cardOptions = {}, fields = {}) {
  const proof = await createCardProof(
    user.api,
    await getCard(cardOptions),
    'profileChange'
  );
  return user.api.post('/me/profile/card-verifications').send({
    ...proof,
    fullNameKana: 'ヤマダ タロウ',
    pin: user.pin,
    ...fields,
  });
}

function postPhotoChange(fields = {}) {
  return postKycForm(user.api, '/me/profile/cases', {
    pin: user.pin,
    ...fields,
  });
}

describe('a profile change', () => {
  beforeEach(async () => {
    user = await createUser();
  });

  it('of the address alone is immediate by card', async () => {
    const { body } = await postCardChange({ address: NEW_ADDRESS });

    expect(body.address).toBe(NEW_ADDRESS);
  });

  it.each([
    ['name by card', () => postCardChange({ fullName: '佐藤 太郎' })],
    [
      'kana by card',
      () => postCardChange({}, { fullNameKana: 'ヤマタ タロウ' }),
    ],
    ['name by photos', () => postPhotoChange()],
  ])('of the %s waits for an operator', async (_name, postChange) => {
    const { body } = await postChange();

    expect(body).toMatchObject({
      fullName: '山田 太郎',
      fullNameKana: 'ヤマダ タロウ',
      openCase: { status: 'pending' },
    });
  });

  it.each([
    ['card', () => postCardChange(OTHER_HOLDER)],
    ['photos', () => postPhotoChange(OTHER_HOLDER)],
  ])('by %s never changes the birth date', async (_name, postChange) => {
    const { body } = await postChange();

    expect(body.code).toBe('BIRTH_DATE_MISMATCH');
  });

  it.each([
    ['card', () => postCardChange({}, { pin: WRONG_PIN })],
    ['photos', () => postPhotoChange({ pin: WRONG_PIN })],
  ])('by %s takes the PIN', async (_name, postChange) => {
    const { body } = await postChange();

    expect(body.code).toBe('PIN_INCORRECT');
  });

  it('does not stop payments while it is pending', async () => {
    await postPhotoChange().expect(201);

    const { body } = await postPayment(user, await createMerchant());

    expect(body.status).toBe('completed');
  });

  it('is used for the next link once it is approved', async () => {
    await postPhotoChange().expect(201);
    await approveKycCase(user.userId);

    const link = await startAccountLink(user);

    expect(getAuthorization(server.sandbox, link.id).holderNameKana).toBe(
      APPLICANT.fullNameKana
    );
  });

  it('leaves the review queue when the user is suspended', async () => {
    await postPhotoChange().expect(201);

    await suspendUser(server.dependencies, user.userId);

    expect(await listPendingPurposes(user.userId)).toEqual([]);
  });

  it('retains the earlier version', async () => {
    await postCardChange({ address: NEW_ADDRESS });

    expect(
      await selectStoredRows(
        'SELECT address FROM kyc_cases WHERE user_id = ? ORDER BY id',
        user.userId
      )
    ).toEqual([{ address: APPLICANT.address }, { address: NEW_ADDRESS }]);
  });

  it('leaves the identity unchanged when it is rejected', async () => {
    await postPhotoChange().expect(201);

    await rejectKycCase(user.userId, '別人です。');

    expect(await getProfile(user)).toMatchObject({
      fullName: '山田 太郎',
      openCase: { rejectReason: '別人です。', applicant: APPLICANT },
    });
  });
});

describe("a card user's link", () => {
  async function linkWithoutMatching() {
    return finishAccountLink(
      user,
      await startAccountLink(user),
      'approveWithoutMatching'
    );
  }

  beforeEach(async () => {
    user = await createCardUser();
  });

  it("completes when the bank matches the certificate's name and address", async () => {
    const link = await linkAccount(user);

    expect(link.status).toBe('linked');
    expect(getAuthorization(server.sandbox, link.id)).toMatchObject({
      applicantName: '山田 太郎',
      applicantAddress: APPLICANT.address,
    });
  });

  it('is revoked if the bank cannot match them', async () => {
    const link = await linkWithoutMatching();
    await flushOutbox();

    expect(link.status).toBe('kanaUnconfirmed');
    expect(hasBankConsent(link)).toBe(false);
  });

  it('needs no match once an operator has confirmed the kana', async () => {
    await linkWithoutMatching();
    await approveKycCase(user.userId);

    expect((await linkWithoutMatching()).status).toBe('linked');
  });

  it('still needs a match after an operator has rejected the kana', async () => {
    await linkWithoutMatching();
    await rejectKycCase(user.userId);

    expect((await linkWithoutMatching()).status).toBe('kanaUnconfirmed');
  });
});

describe('a user without a declaration', () => {
  function putDeclaration(fields = {}) {
    return user.api.put('/me/declaration').send({ ...DECLARATION, ...fields });
  }

  async function isDeclarationDue() {
    const { body } = await user.api.get('/me');
    return body.isDeclarationDue;
  }

  beforeEach(async () => {
    user = await createUser({ hasDeclaration: false });
  });

  it('is asked for one, and can still pay', async () => {
    const { body } = await postPayment(user, await createMerchant());

    expect(body.status).toBe('completed');
    expect(await isDeclarationDue()).toBe(true);
  });

  it('is not asked again after answering', async () => {
    await putDeclaration().expect(200);

    expect(await isDeclarationDue()).toBe(false);
  });

  it("has the terms' version and time recorded with the answer", async () => {
    await putDeclaration().expect(200);

    expect(
      await selectStoredRows(
        'SELECT terms_version AS version, declared_at AS acceptedAt FROM declarations WHERE user_id = ?',
        user.userId
      )
    ).toEqual([{ version: '1', acceptedAt: expect.any(Date) }]);
  });

  it.each([undefined, '2020-01-01', '20990231'])(
    'is refused as a foreign national with the residence period %s',
    async (residenceExpiryDate) => {
      const { body } = await putDeclaration({
        nationality: 'VN',
        residenceExpiryDate,
      });

      expect(body.code).toBe('INVALID_RESIDENCE_PERIOD');
    }
  );

  it.each([
    [{ residenceExpiryDate: '２０９９年３月３１日' }, '2099-03-31'],
    [{ isPermanentResident: true }, undefined],
  ])(
    'is accepted as a foreign national with %j',
    async (fields, expectedDate) => {
      const { body } = await putDeclaration({
        nationality: 'VN',
        ...fields,
      }).expect(200);

      expect(body.residenceExpiryDate).toBe(expectedDate);
    }
  );

  it('goes to an operator as a foreign PEP', async () => {
    await putDeclaration({ isForeignPep: true }).expect(200);

    expect(await listPendingPurposes(user.userId)).toEqual(['pepReview']);
  });
});
