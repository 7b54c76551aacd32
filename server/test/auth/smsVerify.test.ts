import { beforeEach, describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/time.js';
import { createUser } from '../support/clients.js';
import { countResponses, runConcurrently } from '../support/concurrency.js';
import { advanceClock } from '../support/sandbox.js';
import {
  generatePhone,
  getWrongCode,
  postSmsCode,
  requestSmsCode,
} from '../support/signIn.js';
import { selectStoredRows } from '../support/storedRows.js';
import { useTestServer } from '../support/testServer.js';

useTestServer();

describe('POST /auth/sms/verify', () => {
  let phone;
  let code;

  function postWrongCode() {
    return postSmsCode(phone, getWrongCode(code));
  }

  async function lockCode() {
    await postWrongCode();
    await postWrongCode();
    await postWrongCode();
  }

  beforeEach(async () => {
    phone = generatePhone();
    code = await requestSmsCode(phone);
  });

  it('asks a new number to create a PIN', async () => {
    const response = await postSmsCode(phone, code);

    expect(response.body).toEqual({
      token: expect.any(String),
      nextStep: 'createPin',
    });
  });

  it('asks a known number to verify its PIN', async () => {
    await createUser({ phone });

    const response = await postSmsCode(phone, code);

    expect(response.body.nextStep).toBe('verifyPin');
  });

  it('resumes a sign-up that was abandoned before the PIN', async () => {
    await postSmsCode(phone, code);

    const response = await postSmsCode(phone, await requestSmsCode(phone));

    expect(response.body.nextStep).toBe('createPin');
  });

  it('accepts a code in full-width digits', async () => {
    const fullWidthCode = code.replace(
      /\d/g,
      (digit) => '０１２３４５６７８９'[digit]
    );

    const response = await postSmsCode(phone, fullWidthCode);

    expect(response.status).toBe(200);
  });

  it('counts the attempts down and locks the code at the third wrong one', async () => {
    const responses = [
      await postWrongCode(),
      await postWrongCode(),
      await postWrongCode(),
    ];

    expect(responses.map(({ body }) => body)).toMatchObject([
      { code: 'CODE_INCORRECT', remainingAttemptCount: 2 },
      { code: 'CODE_INCORRECT', remainingAttemptCount: 1 },
      { code: 'CODE_LOCKED' },
    ]);
  });

  it('accepts the correct code at the third attempt', async () => {
    await postWrongCode();
    await postWrongCode();

    const response = await postSmsCode(phone, code);

    expect(response.status).toBe(200);
  });

  it('refuses the correct code once it is locked', async () => {
    await lockCode();

    const response = await postSmsCode(phone, code);

    expect(response.body.code).toBe('CODE_LOCKED');
  });

  it('accepts a new code after a locked one', async () => {
    await lockCode();
    advanceClock(MINUTE_MS);

    const response = await postSmsCode(phone, await requestSmsCode(phone));

    expect(response.status).toBe(200);
  });

  it('counts every concurrent wrong attempt', async () => {
    const responses = await runConcurrently(10, postWrongCode);

    expect(countResponses(responses)).toEqual({
      CODE_INCORRECT: 2,
      CODE_LOCKED: 8,
    });
  });

  it('issues one token for concurrent uses of a code', async () => {
    const responses = await runConcurrently(6, () => postSmsCode(phone, code));

    expect(countResponses(responses)).toEqual({ 200: 1, CODE_EXPIRED: 5 });
  });

  it('accepts a code after 4 minutes', async () => {
    advanceClock(4 * MINUTE_MS);

    const response = await postSmsCode(phone, code);

    expect(response.status).toBe(200);
  });

  it('refuses a code after 5 minutes', async () => {
    advanceClock(5 * MINUTE_MS);

    const response = await postSmsCode(phone, code);

    expect(response.body.code).toBe('CODE_EXPIRED');
  });

  it('refuses a code that a newer one has replaced', async () => {
    advanceClock(MINUTE_MS);
    await requestSmsCode(phone);

    const response = await postSmsCode(phone, code);

    expect(response.body.code).toBe('CODE_INCORRECT');
  });

  it("refuses another number's code", async () => {
    const response = await postSmsCode(generatePhone(), code);

    expect(response.body.code).toBe('CODE_EXPIRED');
  });

  it('stores no code in plaintext', async () => {
    const rows = await selectStoredRows('SELECT * FROM verification_codes');

    expect(rows).not.toEqual([]);
    expect(rows.flatMap(Object.values)).not.toContain(code);
  });

  it('stores no token in plaintext', async () => {
    const { body } = await postSmsCode(phone, code).expect(200);

    const rows = await selectStoredRows('SELECT * FROM sessions');

    expect(JSON.stringify(rows)).not.toContain(body.token);
  });
});
