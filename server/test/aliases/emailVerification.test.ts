import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createUser } from '../support/clients.js';
import { countResponses, runConcurrently } from '../support/concurrency.js';
import { getLatestCode, getWrongCode } from '../support/signIn.js';
import { useTestServer } from '../support/testServer.js';

useTestServer();

function generateEmail() {
  return `${randomUUID()}@example.com`;
}

function postEmailVerification({ api }, email: string) {
  return api.post('/aliases/email-verifications').send({ email });
}

async function requestEmailCode(user, email: string) {
  await postEmailVerification(user, email).expect(200);
  return getLatestCode(email);
}

function postEmailAlias({ api, accountId }, fields) {
  return api.post('/aliases').send({ kind: 'email', accountId, ...fields });
}

describe('an e-mail alias', () => {
  let user;
  let email;

  beforeEach(async () => {
    user = await createUser();
    email = generateEmail();
  });

  it('is registered with the code from the SMTP inbox', async () => {
    const code = await requestEmailCode(user, email);

    const response = await postEmailAlias(user, { email, code });

    expect(response.body.items).toMatchObject([
      { kind: 'email', value: email, verified: true },
    ]);
  });

  it('is stored in half-width lower case', async () => {
    await postEmailVerification(user, 'Ｔａｒｏ＠Example.com');
    const code = await getLatestCode('taro@example.com');

    const response = await postEmailAlias(user, {
      email: ' TARO@example.com ',
      code,
    });

    expect(response.body.items).toMatchObject([{ value: 'taro@example.com' }]);
  });

  it('is refused without a verification', async () => {
    const response = await postEmailAlias(user, { email });

    expect(response.body.code).toBe('CODE_EXPIRED');
  });

  it('is refused with a wrong code', async () => {
    const code = getWrongCode(await requestEmailCode(user, email));

    const response = await postEmailAlias(user, { email, code });

    expect(response.body).toMatchObject({
      code: 'CODE_INCORRECT',
      remainingAttemptCount: 2,
    });
  });

  it('is refused with the code of another address', async () => {
    const code = await requestEmailCode(user, generateEmail());

    const response = await postEmailAlias(user, { email, code });

    expect(response.body.code).toBe('CODE_EXPIRED');
  });

  it('is refused with a code that another user requested', async () => {
    const code = await requestEmailCode(await createUser(), email);

    const response = await postEmailAlias(user, { email, code });

    expect(response.body.code).toBe('CODE_EXPIRED');
  });

  it('is refused if another user has registered the address', async () => {
    const otherUser = await createUser();
    await postEmailAlias(otherUser, {
      email,
      code: await requestEmailCode(otherUser, email),
    });

    const response = await postEmailAlias(user, {
      email,
      code: await requestEmailCode(user, email),
    });

    expect(response.body.code).toBe('ALIAS_REGISTERED_ELSEWHERE');
  });

  it('keeps its code valid when the account is refused', async () => {
    const code = await requestEmailCode(user, email);
    await postEmailAlias(user, { email, code, accountId: 'unknown-id' }).expect(
      404
    );

    const response = await postEmailAlias(user, { email, code });

    expect(response.status).toBe(201);
  });

  it('has a cooldown between codes', async () => {
    await requestEmailCode(user, email);

    const response = await postEmailVerification(user, email);

    expect(response.body.code).toBe('CODE_COOLDOWN');
  });

  it('allows a user 10 verification mails a day', async () => {
    const responses = await runConcurrently(11, () =>
      postEmailVerification(user, generateEmail())
    );

    expect(countResponses(responses)).toEqual({ 200: 10, RATE_LIMITED: 1 });
  });
});
