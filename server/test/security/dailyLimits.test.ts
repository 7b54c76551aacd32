import { beforeEach, describe, expect, it } from 'vitest';
import { approveHold } from '../../src/modules/transactions/holdService.js';
import {
  restoreUser,
  suspendUser,
} from '../../src/modules/userLifecycle/administrationService.js';
import { DAY_MS, getJapanDayStart, HOUR_MS } from '../../src/time.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { countResponses, runConcurrently } from '../support/concurrency.js';
import { listDeliveredTexts } from '../support/outbox.js';
import { advanceClock, postSandbox } from '../support/sandbox.js';
import { signIn, WRONG_PIN } from '../support/signIn.js';
import { server, useTestServer } from '../support/testServer.js';
import {
  createHeldTransfer,
  createPresentCode,
  listEventTypes,
  listHistory,
  postCharge,
  postRefund,
  sendTransfer,
} from '../support/transactions.js';

useTestServer();

let user;
let merchant;

function putLimits(fields) {
  return user.api.put('/me/limits').send(fields);
}

async function getLimits() {
  const response = await user.api.get('/me/limits').expect(200);
  return response.body;
}

function advanceToHourOfNextDay(japanHour: number) {
  const now = server.sandbox.clock.now();
  advanceClock(getJapanDayStart(now) - now + DAY_MS + japanHour * HOUR_MS);
}

beforeEach(async () => {
  advanceToHourOfNextDay(23);
  user = await createUser();
  merchant = await createMerchant();
});

it('has no limit by default', async () => {
  expect(await getLimits()).toMatchObject({
    dailyPaymentLimitYen: null,
    dailyTransferLimitYen: null,
  });
});

describe('a payment limit of 3,000 yen', () => {
  beforeEach(() => putLimits({ dailyPaymentLimitYen: 3000 }).expect(200));

  it('admits exactly the limit of many concurrent payments', async () => {
    const responses = await runConcurrently(10, () =>
      postPayment(user, merchant, { amountYen: 1000 })
    );

    expect(countResponses(responses)).toEqual({
      201: 3,
      DAILY_LIMIT_EXCEEDED: 7,
    });
  });

  it("fails a terminal's charge above it", async () => {
    const code = await createPresentCode(user);

    await postCharge(merchant, code, { amountYen: 3001 });

    expect(await listHistory(user)).toMatchObject([
      { status: 'failed', failureCode: 'DAILY_LIMIT_EXCEEDED' },
    ]);
  });

  it('does not apply to transfers', async () => {
    const response = await sendTransfer(user, { amountYen: 5000 });

    expect(response.body.status).toBe('completed');
  });

  it('starts again at midnight in Japan', async () => {
    await postPayment(user, merchant, { amountYen: 3000 }).expect(201);

    advanceToHourOfNextDay(0);

    await postPayment(user, merchant, { amountYen: 3000 }).expect(201);
  });

  it.each([
    { pin: undefined, code: 'CREDENTIAL_REQUIRED' },
    { pin: WRONG_PIN, code: 'PIN_INCORRECT' },
  ])('refuses a raise with $code', async ({ pin, code }) => {
    const response = await putLimits({ dailyPaymentLimitYen: 9000, pin });

    expect(response.body.code).toBe(code);
    expect((await getLimits()).scheduledChanges).toEqual([]);
  });

  describe.each([9000, null])('that is changed to %s', (limitYen) => {
    function putRaise() {
      return putLimits({
        dailyPaymentLimitYen: limitYen,
        pin: user.pin,
      }).expect(200);
    }

    beforeEach(putRaise);

    it('still applies after 23 hours', async () => {
      advanceClock(23 * HOUR_MS);

      await postPayment(user, merchant, { amountYen: 3001 }).expect(422);
    });

    it('changes 24 hours after the first of two equal requests', async () => {
      advanceClock(23 * HOUR_MS);
      await putRaise();

      advanceClock(HOUR_MS);

      await postPayment(user, merchant, { amountYen: 3001 }).expect(201);
    });

    it('announces the change in the app and by SMS', async () => {
      expect(await listEventTypes(user)).toEqual(['limitRaiseScheduled']);
      expect((await listDeliveredTexts(user.phone)).join()).toContain(
        '24時間後'
      );
    });

    it('cancels the change when support suspends the user', async () => {
      await suspendUser(server.dependencies, user.userId);
      await restoreUser(server.dependencies, user.userId);
      user = await signIn(user);

      expect((await getLimits()).scheduledChanges).toEqual([]);
    });

    it('cancels the change when it is lowered', async () => {
      await putLimits({ dailyPaymentLimitYen: 2000 }).expect(200);

      advanceClock(DAY_MS);

      expect((await getLimits()).dailyPaymentLimitYen).toBe(2000);
    });
  });
});

describe("today's use", () => {
  it.each([
    { status: 'pending', mode: 'dropResponse', usedYen: 1200 },
    { status: 'failed', mode: 'unavailable', usedYen: 0 },
  ])('is $usedYen after a $status payment', async ({ mode, usedYen }) => {
    await postSandbox('/faults', { accountId: user.accountId, mode });

    await postPayment(user, merchant);

    expect((await getLimits()).usedYen.payment).toBe(usedYen);
  });

  it('includes a refunded payment', async () => {
    const { body: payment } = await postPayment(user, merchant);

    await postRefund(merchant, payment).expect(201);

    expect((await getLimits()).usedYen.payment).toBe(1200);
  });
});

describe('a held transfer', () => {
  let hold;

  beforeEach(async () => {
    await putLimits({ dailyTransferLimitYen: 50_000 }).expect(200);
    hold = await createHeldTransfer(user);
  });

  it('uses up the limit', async () => {
    const response = await sendTransfer(user, { amountYen: 1 });

    expect(response.body.code).toBe('DAILY_LIMIT_EXCEEDED');
  });

  it('is not checked again when it is approved', async () => {
    await putLimits({ dailyTransferLimitYen: 1000 }).expect(200);

    const approved = await approveHold(server.dependencies, hold.id);

    expect(approved.status).toBe('completed');
  });

  it('does not count on the day of its approval', async () => {
    advanceToHourOfNextDay(1);

    await approveHold(server.dependencies, hold.id);

    expect((await getLimits()).usedYen.transfer).toBe(0);
  });
});
