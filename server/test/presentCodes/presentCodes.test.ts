import { beforeEach, describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/time.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { runConcurrently } from '../support/concurrency.js';
import { injectFault } from '../support/interruptions.js';
import { switchToNewDevice } from '../support/newDevice.js';
import { advanceClock, listLedgerEntries } from '../support/sandbox.js';
import { WRONG_PIN } from '../support/signIn.js';
import { useTestServer } from '../support/testServer.js';
import {
  createPresentCode,
  listHistory,
  postCharge,
} from '../support/transactions.js';

useTestServer();

let user;
let merchant;
let code;

beforeEach(async () => {
  user = await createUser({ accountCount: 2 });
  merchant = await createMerchant();
  code = await createPresentCode(user);
});

function replaceCode({ id }, accountId = user.accountId) {
  return user.api.post(`/present-codes/${id}/replace`).send({ accountId });
}

function cancelCode({ id }) {
  return user.api.delete(`/present-codes/${id}`).expect(204);
}

/** Charges `presentCode`, and returns the error code or the payment's status. */
async function attemptCharge(presentCode) {
  const { body } = await postCharge(merchant, presentCode);
  return body.code ?? body.status;
}

describe('a present code', () => {
  it('is the provider code and 12 more digits', () => {
    expect(code.token).toMatch(/^12345678\d{12}$/);
  });

  it('expires five minutes after its issue', () => {
    expect(Date.parse(code.expiresAt) - Date.parse(code.issuedAt)).toBe(
      5 * MINUTE_MS
    );
  });

  it.each([
    ['CREDENTIAL_REQUIRED', {}],
    ['PIN_INCORRECT', { pin: WRONG_PIN }],
  ])(
    'is refused with %s for the credential %j',
    async (expectedCode, credential) => {
      const response = await user.api
        .post('/present-codes')
        .send({ accountId: user.accountId, ...credential });

      expect(response.body.code).toBe(expectedCode);
    }
  );

  it('can be charged shortly before its expiry', async () => {
    advanceClock(4.5 * MINUTE_MS);

    expect(await attemptCharge(code)).toBe('completed');
  });

  it('cannot be charged after its expiry', async () => {
    advanceClock(5 * MINUTE_MS);

    expect(await attemptCharge(code)).toBe('PRESENT_CODE_EXPIRED');
    expect(await listHistory(user)).toEqual([]);
  });

  it('cannot be charged twice', async () => {
    await postCharge(merchant, code);

    expect(await attemptCharge(code)).toBe('PRESENT_CODE_USED');
  });

  it('is used by a charge that failed', async () => {
    await injectFault(user, 'unavailable');
    await postCharge(merchant, code);

    expect(await attemptCharge(code)).toBe('PRESENT_CODE_USED');
  });

  it.each([
    ['a newer code', () => createPresentCode(user)],
    ['its deletion', () => cancelCode(code)],
    ['a sign-out', () => user.api.post('/auth/sign-out').expect(204)],
    ['a sign-in on another device', () => switchToNewDevice(user)],
  ])('is cancelled by %s', async (_title, performAction) => {
    await performAction();

    expect(await attemptCharge(code)).toBe('PRESENT_CODE_EXPIRED');
  });

  it("is not cancelled by the late deletion of an earlier screen's code", async () => {
    const newerCode = await createPresentCode(user);

    await cancelCode(code);

    expect(await attemptCharge(newerCode)).toBe('completed');
  });
});

describe('POST /present-codes/{id}/replace', () => {
  it('replaces an expired code without a credential', async () => {
    advanceClock(14 * MINUTE_MS);

    const { body: replacement } = await replaceCode(code);

    expect(await attemptCharge(replacement)).toBe('completed');
  });

  it('cancels the replaced code', async () => {
    await replaceCode(code);

    expect(await attemptCharge(code)).toBe('PRESENT_CODE_EXPIRED');
  });

  it('changes the account', async () => {
    const { body: replacement } = await replaceCode(code, user.accountIds[1]);

    await postCharge(merchant, replacement);

    expect(await listLedgerEntries(user.accountIds[1])).toHaveLength(1);
  });

  it('refuses an account that is not active', async () => {
    await user.api.delete(`/accounts/${user.accountIds[1]}`).expect(200);

    const response = await replaceCode(code, user.accountIds[1]);

    expect(response.body.code).toBe('ACCOUNT_NOT_ACTIVE');
  });

  it('asks for the credential 15 minutes after the check, despite replacements', async () => {
    advanceClock(10 * MINUTE_MS);
    const { body: replacement } = await replaceCode(code);
    advanceClock(5 * MINUTE_MS);

    const response = await replaceCode(replacement);

    expect(response.body.code).toBe('CREDENTIAL_REQUIRED');
  });

  it('leaves one chargeable code when it is repeated', async () => {
    const { body: firstReplacement } = await replaceCode(code);

    const { body: secondReplacement } = await replaceCode(code);

    expect(await attemptCharge(firstReplacement)).toBe('PRESENT_CODE_EXPIRED');
    expect(await attemptCharge(secondReplacement)).toBe('completed');
  });

  it('is refused after a replacement has been charged', async () => {
    const { body: replacement } = await replaceCode(code);
    await postCharge(merchant, replacement);

    const response = await replaceCode(code);

    expect(response.body.code).toBe('PRESENT_CODE_USED');
  });

  it('is refused after the code was cancelled', async () => {
    await cancelCode(code);

    const response = await replaceCode(code);

    expect(response.body.code).toBe('CREDENTIAL_REQUIRED');
  });

  it('is refused during a PIN lockout', async () => {
    await runConcurrently(5, () =>
      postPayment(user, merchant, { pin: WRONG_PIN })
    );

    const response = await replaceCode(code);

    expect(response.body.code).toBe('PIN_LOCKED');
  });

  it("returns a code that the replaced code's id can cancel", async () => {
    const { body: replacement } = await replaceCode(code);

    await cancelCode(code);

    expect(await attemptCharge(replacement)).toBe('PRESENT_CODE_EXPIRED');
  });

  it('succeeds exactly when a concurrent charge does not', async () => {
    for (let roundCount = 0; roundCount < 10; roundCount++) {
      const contestedCode = await createPresentCode(user);

      const [charge, replacement] = await Promise.all([
        postCharge(merchant, contestedCode),
        replaceCode(contestedCode),
      ]);

      expect(replacement.ok).toBe(!charge.ok);
    }
  });
});
