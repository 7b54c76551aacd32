import { beforeEach, describe, expect, it } from 'vitest';
import { approveHold } from '../../src/modules/transactions/holdService.js';
import { DAY_MS } from '../../src/time.js';
import {
  createApiClient,
  createMerchant,
  createUser,
  postPayment,
} from '../support/clients.js';
import { countResponses, runConcurrently } from '../support/concurrency.js';
import { approveKycCase } from '../support/kyc.js';
import { advanceClock, listLedgerEntries } from '../support/sandbox.js';
import {
  generatePhone,
  getLatestCode,
  startSignIn,
  WRONG_PIN,
} from '../support/signIn.js';
import { server, useTestServer } from '../support/testServer.js';
import {
  createHeldTransfer,
  createPresentCode,
  postCharge,
} from '../support/transactions.js';
import { postResetCompletion, requestPinReset, resetPin } from './pinResets.js';

useTestServer({ TRUSTED_PROXY_COUNT: '1' });

let user;
let addressCount = 0;

function generateAddress() {
  return `2001:db8:${++addressCount}::1`;
}

function postFreeze(fields = {}, address = generateAddress()) {
  return createApiClient()
    .post('/auth/freezes')
    .set('X-Forwarded-For', address)
    .send({
      phone: user.phone,
      birthDate: '1990-04-05',
      pin: user.pin,
      ...fields,
    });
}

function changePin(pin: string, newPin: string) {
  return user.api.put('/me/pin').send({ pin, newPin }).expect(204);
}

beforeEach(async () => {
  user = await createUser();
});

describe('a freeze', () => {
  it('from the signed-in device signs it out', async () => {
    await user.api.post('/me/freeze').expect(204);

    const response = await user.api.get('/me').expect(401);

    expect(response.body.code).toBe('SESSION_FROZEN');
  });

  it('accepts details as people type them', async () => {
    await postFreeze({
      birthDate: '平成2年4月5日',
      pin: '１３５ ７９０',
    }).expect(204);

    await user.api.get('/me').expect(401);
  });

  it('cancels an open present code', async () => {
    const code = await createPresentCode(user);
    await postFreeze().expect(204);

    await postCharge(await createMerchant(), code);

    expect(await listLedgerEntries(user.accountId)).toEqual([]);
  });

  it('cancels a held transfer', async () => {
    const hold = await createHeldTransfer(user);

    await postFreeze().expect(204);

    expect(await approveHold(server.dependencies, hold.id)).toBeUndefined();
  });

  it('cancels a scheduled raise of a limit', async () => {
    await user.api.put('/me/limits').send({ dailyPaymentLimitYen: 1000 });
    await user.api
      .put('/me/limits')
      .send({ dailyPaymentLimitYen: null, pin: user.pin });

    await postFreeze().expect(204);
    advanceClock(DAY_MS);

    const { api } = await resetPin(user);
    expect((await api.get('/me/limits')).body.dailyPaymentLimitYen).toBe(1000);
  });

  it('refuses a sign-in with the SMS code and the correct PIN', async () => {
    await postFreeze().expect(204);

    const { api, isFrozen } = await startSignIn(user.phone);
    const response = await api.post('/auth/pin/verify').send({ pin: user.pin });

    expect([isFrozen, response.body.code]).toEqual([true, 'USER_FROZEN']);
  });

  it('is lifted by a later PIN reset', async () => {
    await postFreeze().expect(204);

    const owner = await resetPin(user);

    await postPayment(owner, await createMerchant(), { pin: owner.pin }).expect(
      201
    );
  });

  it('is not lifted by a reset that was approved before it', async () => {
    const api = await requestPinReset(user);
    await approveKycCase(user.userId);

    await postFreeze().expect(204);

    await postResetCompletion(api).expect(401);
  });

  it("that is repeated does not cancel the owner's reset", async () => {
    await postFreeze().expect(204);
    const api = await requestPinReset(user);

    await postFreeze().expect(204);

    await approveKycCase(user.userId);
    await postResetCompletion(api).expect(200);
  });
});

describe('the PIN from before a change', () => {
  beforeEach(() => changePin(user.pin, '500000'));

  it('freezes on the seventh day', async () => {
    advanceClock(6.9 * DAY_MS);

    await postFreeze().expect(204);
  });

  it('freezes after many further changes', async () => {
    for (let pin = 500_000; pin < 500_012; pin++) {
      await changePin(String(pin), String(pin + 1));
    }

    await postFreeze().expect(204);
  });

  it('is refused after seven days', async () => {
    advanceClock(7 * DAY_MS);

    await postFreeze().expect(403);
  });

  it('is refused after a reset', async () => {
    await resetPin(user);

    await postFreeze().expect(403);
  });
});

describe('the number from before a change', () => {
  beforeEach(async () => {
    const phone = generatePhone();
    await user.api.post('/me/phone-verifications').send({ phone }).expect(200);
    const code = await getLatestCode(phone);
    await user.api
      .put('/me/phone')
      .send({ phone, code, pin: user.pin })
      .expect(200);
  });

  it('freezes together with the former PIN', async () => {
    await changePin(user.pin, '500000');

    await postFreeze().expect(204);
  });

  it('freezes its former owner although a new user has the same details', async () => {
    await createUser({ phone: user.phone, kycStatus: 'pending' });

    await postFreeze().expect(204);

    await user.api.get('/me').expect(401);
  });

  it('is refused after seven days', async () => {
    advanceClock(7 * DAY_MS);

    await postFreeze().expect(403);
  });
});

describe('a mismatch', () => {
  function postWrongPins(attemptCount: number, address?: string) {
    return runConcurrently(attemptCount, () =>
      postFreeze({ pin: WRONG_PIN }, address)
    );
  }

  it.each([{ pin: WRONG_PIN }, { birthDate: '1990-04-06' }])(
    'in %o gets the refusal of an unknown number',
    async (fields) => {
      const unknown = await postFreeze({ phone: generatePhone() }).expect(403);

      await postFreeze(fields).expect(403, unknown.body);
    }
  );

  it('is limited to five for one number from one address', async () => {
    const responses = await postWrongPins(7, generateAddress());

    expect(countResponses(responses)).toEqual({
      FREEZE_DETAILS_MISMATCH: 5,
      RATE_LIMITED: 2,
    });
  });

  it('is limited to fifteen for one number', async () => {
    const responses = await postWrongPins(16);

    expect(countResponses(responses).RATE_LIMITED).toBe(1);
  });

  it('is limited to thirty from one address', async () => {
    const address = generateAddress();

    const responses = await runConcurrently(31, () =>
      postFreeze({ phone: generatePhone() }, address)
    );

    expect(countResponses(responses).RATE_LIMITED).toBe(1);
  });

  it("never locks the owner's PIN", async () => {
    await postWrongPins(15);

    await user.api.post('/me/pin/verify').send({ pin: user.pin }).expect(204);
  });

  it("from one address does not block the owner's freeze from another", async () => {
    await postWrongPins(20, generateAddress());

    await postFreeze().expect(204);
  });
});
