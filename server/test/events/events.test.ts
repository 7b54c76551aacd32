import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { failHold } from '../../src/modules/transactions/holdService.js';
import { suspendUser } from '../../src/modules/userLifecycle/administrationService.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { runConcurrently } from '../support/concurrency.js';
import { injectFault } from '../support/interruptions.js';
import { switchToNewDevice } from '../support/newDevice.js';
import { server, useTestServer } from '../support/testServer.js';
import {
  createHeldTransfer,
  createPresentCode,
  listEventTypes,
  postCharge,
  sendTransfer,
} from '../support/transactions.js';

useTestServer();

let user;
let merchant;

beforeEach(async () => {
  user = await createUser();
  merchant = await createMerchant();
});

async function getEventPage(query = {}) {
  const response = await user.api.get('/events').query(query).expect(200);
  return response.body;
}

describe('GET /events', () => {
  it('lists events oldest first, each with its transaction', async () => {
    const { body: payment } = await postPayment(user, merchant);
    await injectFault(user, 'unavailable');
    const { body: transfer } = await sendTransfer(user);

    expect((await getEventPage()).items).toMatchObject([
      { type: 'transactionCompleted', transaction: payment },
      { type: 'transactionFailed', transaction: transfer },
    ]);
  });

  it("omits another user's events", async () => {
    await postPayment(await createUser(), merchant);

    expect(await listEventTypes(user)).toEqual([]);
  });

  it('repeats events until they are acknowledged', async () => {
    await postPayment(user, merchant);
    await getEventPage();

    expect(await listEventTypes(user)).toEqual(['transactionCompleted']);
  });

  it('remembers an acknowledgement for a request without a cursor', async () => {
    await postPayment(user, merchant);
    const { nextCursor } = await getEventPage();

    await getEventPage({ cursor: nextCursor });

    expect(await listEventTypes(user)).toEqual([]);
  });

  it('does not rewind to an older cursor', async () => {
    await postPayment(user, merchant);
    const { nextCursor } = await getEventPage();
    await getEventPage({ cursor: nextCursor });

    expect(await getEventPage({ cursor: '0' })).toEqual({
      items: [],
      nextCursor,
    });
  });

  it("loses no event to a cursor beyond the user's latest event", async () => {
    await postPayment(user, merchant);
    await getEventPage({ cursor: '999999999' });

    await postPayment(user, merchant);

    expect(await listEventTypes(user)).toHaveLength(2);
  });

  it('starts a new sign-in at the latest event', async () => {
    await postPayment(user, merchant);
    user = await switchToNewDevice(user);

    const { body: payment } = await postPayment(user, merchant);

    expect((await getEventPage()).items).toMatchObject([
      { transaction: { id: payment.id } },
    ]);
  });

  it('delivers each event of concurrent payments once', async () => {
    const paymentsPromise = runConcurrently(10, () =>
      postPayment(user, merchant)
    );
    const deliveredIds = [];
    let cursor;

    for (
      let pollCount = 0;
      pollCount < 20 && deliveredIds.length < 10;
      pollCount++
    ) {
      const page = await getEventPage({ cursor, waitSeconds: 1 });
      deliveredIds.push(...page.items.map((event) => event.transaction.id));
      cursor = page.nextCursor;
    }

    const paymentIds = (await paymentsPromise).map(({ body }) => body.id);
    expect(deliveredIds.toSorted()).toEqual(paymentIds.toSorted());
  });
});

// The timeout is below `waitSeconds`, so that a poll that is never woken fails its test.
describe('a long poll', { timeout: 20_000 }, () => {
  afterEach(() => vi.restoreAllMocks());

  /** Resolves once the server is waiting for an event. */
  async function startLongPoll() {
    const waitForEvent = vi.spyOn(
      server.dependencies.eventWatcher,
      'waitForEvent'
    );
    const responsePromise = Promise.resolve(
      user.api.get('/events').query({ waitSeconds: 25 })
    );
    await vi.waitFor(() => expect(waitForEvent).toHaveBeenCalled(), 10_000);
    return { responsePromise };
  }

  it('returns an empty page after waitSeconds', async () => {
    const startMs = performance.now();

    const page = await getEventPage({ waitSeconds: 1 });

    expect(page.items).toEqual([]);
    expect(performance.now() - startMs).toBeGreaterThan(900);
  });

  it('returns when a present code is charged', async () => {
    const code = await createPresentCode(user);
    const { responsePromise } = await startLongPoll();

    await postCharge(merchant, code);

    expect((await responsePromise).body.items[0].type).toBe(
      'presentCodeCharged'
    );
  });

  it('returns an event that another instance stored', async () => {
    const transfer = await createHeldTransfer(user);
    const { responsePromise } = await startLongPoll();

    await failHold(server.sandbox.dependencies, transfer.id, 'REVIEW_DECLINED');

    expect((await responsePromise).body.items).toMatchObject([
      { type: 'transactionFailed' },
    ]);
  });

  it.each([
    ['SESSION_REPLACED', () => switchToNewDevice(user)],
    ['USER_SUSPENDED', () => suspendUser(server.dependencies, user.userId)],
  ])(
    'ends with %s when its token is revoked',
    async (expectedCode, revokeToken) => {
      const { responsePromise } = await startLongPoll();

      await revokeToken();

      expect((await responsePromise).body.code).toBe(expectedCode);
    }
  );
});

describe('PUT /me/device-token', () => {
  it("keeps the user's latest token", async () => {
    await user.api
      .put('/me/device-token')
      .send({ pushToken: 'first', platform: 'ios' });

    await user.api
      .put('/me/device-token')
      .send({ pushToken: 'second', platform: 'android' });

    const [rows] = await server.dependencies.pool.execute(
      'SELECT push_token AS pushToken, platform FROM device_tokens WHERE user_id = ?',
      [user.userId]
    );
    expect(rows).toEqual([{ pushToken: 'second', platform: 'android' }]);
  });
});
