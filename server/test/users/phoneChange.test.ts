import { beforeEach, describe, expect, it } from 'vitest';
import { releasePhone } from '../../src/modules/userLifecycle/administrationService.js';
import { DAY_MS, MINUTE_MS } from '../../src/time.js';
import { createUser } from '../support/clients.js';
import { postKycForm, listPendingPurposes } from '../support/kyc.js';
import { flushOutbox, listDeliveredTexts } from '../support/outbox.js';
import { createPhoneAlias, listAliases } from '../support/receiveAliases.js';
import { advanceClock } from '../support/sandbox.js';
import {
  generatePhone,
  getLatestCode,
  getWrongCode,
  requestSmsCode,
  signIn,
  startSignIn,
  WRONG_PIN,
} from '../support/signIn.js';
import { server, useTestServer } from '../support/testServer.js';

useTestServer();

let user;
let newPhone: string;

function postPhoneVerification() {
  return user.api.post('/me/phone-verifications').send({ phone: newPhone });
}

async function requestCode() {
  await postPhoneVerification().expect(200);
  return getLatestCode(newPhone);
}

function putPhone(code: string, pin = user.pin) {
  return user.api.put('/me/phone').send({ phone: newPhone, code, pin });
}

async function changePhone() {
  const { body } = await putPhone(await requestCode()).expect(200);
  return body;
}

beforeEach(async () => {
  user = await createUser();
  newPhone = generatePhone();
});

describe('a change of number', () => {
  it('moves the sign-in to the new number', async () => {
    await changePhone();

    const { api } = await signIn({ ...user, phone: newPhone });

    expect((await api.get('/me')).body.id).toBe(user.userId);
  });

  it('frees the old number', async () => {
    await changePhone();

    expect((await startSignIn(user.phone)).nextStep).toBe('createPin');
  });

  it('tells the old number', async () => {
    await changePhone();

    expect(await listDeliveredTexts(user.phone)).toContainEqual(
      expect.stringContaining('電話番号が変更')
    );
  });

  it('moves the phone alias', async () => {
    await createPhoneAlias(user);

    await changePhone();
    await flushOutbox();

    expect(await listAliases(user)).toMatchObject([
      { value: newPhone, accountId: user.accountId, verified: true },
    ]);
  });

  it('ends open sign-ins and resets', async () => {
    const { api } = await startSignIn(user.phone);
    await postKycForm(api, '/auth/pin-reset').expect(201);

    await changePhone();

    await api.get('/auth/pin-reset').expect(401);
    expect(await listPendingPurposes(user.userId)).toEqual([]);
  });

  it('replaces the empty record that a sign-in with the new number left', async () => {
    await startSignIn(newPhone);

    expect((await changePhone()).phone).toBe(newPhone);
  });

  it('gives a new number to a user whose number was released', async () => {
    await releasePhone(server.dependencies, user.userId);

    expect(await changePhone()).toMatchObject({
      phone: newPhone,
      phoneVerified: true,
    });
  });

  it('is possible once a new device is 24 hours old', async () => {
    user = await signIn(user);
    advanceClock(DAY_MS);

    expect((await changePhone()).phone).toBe(newPhone);
  });
});

describe('a change of number is refused', () => {
  it('with a wrong PIN', async () => {
    const { body } = await putPhone(await requestCode(), WRONG_PIN);

    expect(body.code).toBe('PIN_INCORRECT');
  });

  it('after three wrong codes', async () => {
    const code = await requestCode();
    for (let attemptIndex = 0; attemptIndex < 3; attemptIndex++) {
      await putPhone(getWrongCode(code));
    }

    const { body } = await putPhone(code);

    expect(body.code).toBe('CODE_LOCKED');
  });

  it('with a sign-in code of the new number', async () => {
    const { body } = await putPhone(await requestSmsCode(newPhone));

    expect(body.code).toBe('CODE_EXPIRED');
  });

  it('from a new device', async () => {
    const code = await requestCode();
    advanceClock(MINUTE_MS);
    user = await signIn(user);

    const { body } = await putPhone(code);

    expect(body.code).toBe('NEW_DEVICE_RESTRICTED');
  });

  it("for another user's number, but only after its code", async () => {
    newPhone = (await createUser()).phone;

    const { body } = await putPhone(await requestCode());

    expect(body.code).toBe('PHONE_IN_USE');
  });

  it('for the current number', async () => {
    newPhone = user.phone;

    const { body } = await postPhoneVerification();

    expect(body.code).toBe('PHONE_UNCHANGED');
  });
});
