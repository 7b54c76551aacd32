import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { hasBankConsent, linkAccount } from '../support/accountLinks.js';
import { createUser } from '../support/clients.js';
import {
  DECLARATION,
  getCard,
  postSignUpCard,
} from '../support/identityCards.js';
import { flushOutbox } from '../support/outbox.js';
import { generatePhone, signIn, signUp } from '../support/signIn.js';
import {
  createApplicant,
  createSignedInOperator,
  getLatestAuditEntry,
  postForm,
} from './support/clients.js';
import { useConsoleServer } from './support/consoleServer.js';

useConsoleServer();

let operator;

beforeAll(async () => {
  operator = await createSignedInOperator();
});

it("shows a foreign PEP's declaration on their case", async () => {
  const user = await createUser({ kycStatus: 'none' });
  const declaration = {
    ...DECLARATION,
    nationality: 'VN',
    isPermanentResident: true,
    isForeignPep: true,
  };
  const { body: kycCase } = await postSignUpCard(user, await getCard(), {
    declaration,
  });

  const { text } = await operator.client.get(`/kyc-cases/${kycCase.id}`);

  expect(text).toContain('外国PEPsに該当すると申告');
  expect(text).toContain('ベトナム');
});

describe('an erased image', () => {
  let casePath: string;

  beforeEach(async () => {
    ({ casePath } = await createApplicant());
    await postForm(operator.client, `${casePath}/images/idBackImage/erase`);
  });

  it('is no longer served', async () => {
    const { status } = await operator.client.get(
      `${casePath}/images/idBackImage`
    );

    expect(status).toBe(404);
  });

  it('is marked on the case', async () => {
    const { text } = await operator.client.get(casePath);

    expect(text).toContain('書類の裏面は消去済みです');
  });

  it('is in the audit log', async () => {
    expect(await getLatestAuditEntry(operator)).toMatchObject({
      action: 'eraseKycImage',
      detail: 'idBackImage',
      outcome: 'applied',
    });
  });
});

describe('a user whose number was released', () => {
  const identityCheck = '窓口で運転免許証を確認';
  let user;

  function postAction(action: string, fields = {}) {
    return postForm(operator.client, `/users/${user.userId}/${action}`, fields);
  }

  beforeEach(async () => {
    user = await createUser({ accountCount: 0 });
    await postAction('release-phone');
  });

  it('signs in with the number that an operator assigns', async () => {
    await user.api.post('/auth/sign-out');
    const phone = generatePhone();

    await postAction('move-phone', { phone, identityCheck });

    const { api } = await signIn({ ...user, phone });
    expect((await api.get('/me')).body.id).toBe(user.userId);
  });

  it('is moved to a number that they first tried to sign in with', async () => {
    await user.api.post('/auth/sign-out');
    const { phone } = await signUp();

    await postAction('move-phone', { phone, identityCheck });

    const { api } = await signIn({ ...user, phone });
    expect((await api.get('/me')).body.id).toBe(user.userId);
  });

  it('is not moved without a record of the identity check', async () => {
    await user.api.post('/auth/sign-out');

    const { status } = await postAction('move-phone', {
      phone: generatePhone(),
    });

    expect(status).toBe(400);
  });

  it("is not moved to another user's number", async () => {
    await user.api.post('/auth/sign-out');
    const { phone } = await createUser();

    const { text } = await postAction('move-phone', { phone, identityCheck });

    expect(text).toContain('別の利用者が使用しています');
  });

  it('loses their bank consents when an operator closes the record', async () => {
    const link = await linkAccount(user);
    await user.api.post('/auth/sign-out');

    await postAction('close');
    await flushOutbox();

    expect(hasBankConsent(link)).toBe(false);
  });

  it.each(['move-phone', 'close'])(
    'is unchanged by %s while signed in',
    async (action) => {
      await postAction(action, { phone: generatePhone(), identityCheck });

      expect((await user.api.get('/me')).body.phone).toBe(user.phone);
    }
  );
});
