import { request as httpRequest } from 'node:http';
import {
  afterEach,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
} from 'vitest';
import { createSlipPayload } from '../../dev/seed/taxSlips.js';
import { MAX_REQUESTS_PER_TOKEN } from '../../src/concurrencyLimits.js';
import { MAX_REQUEST_AGE_MS } from '../../src/http/abortSignal.js';
import { hashCredential } from '../../src/modules/auth/credentialService.js';
import { authenticateSession } from '../../src/modules/auth/sessionService.js';
import {
  createMerchant,
  createUser,
  postPayment,
  postSubmission,
} from '../support/clients.js';
import {
  countBy,
  countResponses,
  runConcurrently,
} from '../support/concurrency.js';
import { postKycForm } from '../support/kyc.js';
import {
  runWithLockedUser,
  WAIT_OPTIONS,
  waitUntilLockWait,
} from '../support/locks.js';
import { listLedgerEntries } from '../support/sandbox.js';
import { server, useTestServer } from '../support/testServer.js';
import { listHistory } from '../support/transactions.js';

useTestServer();

const idempotencyKey = 'key-1';

let user;
let merchant;

beforeEach(async () => {
  user = await createUser();
  merchant = await createMerchant();
});

afterEach(() => vi.restoreAllMocks());

/** Makes every slip inquiry wait until `resumeInquiries` is called. */
function suspendInquiries() {
  let resumeInquiries;
  const inquiry = new Promise((resolve) => {
    resumeInquiries = () =>
      resolve({
        status: 'payable',
        taxType: 'lightVehicle',
        includesCityPlanningTax: false,
      });
  });
  const inquireSlip = vi
    .spyOn(server.dependencies.gateways.tax, 'inquireSlip')
    .mockReturnValue(inquiry);
  return { inquireSlip, resumeInquiries };
}

describe('a user whose row stays locked', () => {
  it('waits for the lock on one connection', async () => {
    const { lockWaitCount, responses } = await runWithLockedUser(
      user,
      async () => {
        const responses = runConcurrently(30, () =>
          postPayment(user, merchant)
        );
        return { lockWaitCount: await waitUntilLockWait(), responses };
      }
    );
    await responses;

    expect(lockWaitCount).toBe(1);
  });

  it("does not delay another user's payment", async () => {
    const otherUser = await createUser();

    const { response, responses } = await runWithLockedUser(user, async () => {
      const responses = runConcurrently(30, () => postPayment(user, merchant));
      await waitUntilLockWait();
      return {
        response: await postPayment(otherUser, merchant, {
          pin: otherUser.pin,
        }),
        responses,
      };
    });
    await responses;

    expect(response.body.status).toBe('completed');
  });

  it('gets a 503 when the lock wait times out', async () => {
    const response = await runWithLockedUser(user, () =>
      postPayment(user, merchant)
    );

    expect(response.status).toBe(503);
  });

  it('is unlocked by MySQL when the holder of the lock stalls', async () => {
    const stalledTransaction = runWithLockedUser(user, () =>
      vi.waitUntil(async () => (await postPayment(user, merchant)).ok, 30_000)
    );

    await expect(stalledTransaction).rejects.toMatchObject({
      name: 'DatabaseUnavailableError',
    });
    expect(await listLedgerEntries(user.accountId)).toHaveLength(1);
  });
});

describe('a burst from one user', () => {
  it('is refused with 503 only beyond 64 waiting requests', async () => {
    const { resumeInquiries } = suspendInquiries();
    const servedCount = MAX_REQUESTS_PER_TOKEN + 64;
    const requests = Array.from({ length: servedCount + 1 }, async () =>
      user.api
        .get('/tax-slips/resolve')
        .query({ qrPayload: createSlipPayload() })
    );

    await Promise.race(requests);
    resumeInquiries();

    expect(countResponses(await Promise.all(requests))).toEqual({
      200: servedCount,
      SERVICE_UNAVAILABLE: 1,
    });
  });

  it("does not queue its PIN hashes ahead of another user's", async () => {
    const session = await authenticateSession(server.dependencies, user.token);
    const userIds = [...Array(16).fill(user.userId), 'other-user'];
    const completionOrder = [];

    await Promise.all(
      userIds.map(async (userId) => {
        await hashCredential(
          server.dependencies,
          { ...session, userId },
          { pin: user.pin }
        );
        completionOrder.push(userId);
      })
    );

    expect(completionOrder.slice(0, 8)).toContain('other-user');
  });

  it('keeps only two long polls waiting', async () => {
    const statuses = [];
    const polls = runConcurrently(20, async () => {
      statuses.push((await user.api.get('/events?waitSeconds=25')).status);
    });

    await vi.waitUntil(() => statuses.length === 18, WAIT_OPTIONS);
    await user.api.post('/auth/sign-out');
    await polls;

    expect(countBy(statuses, String)).toEqual({ 200: 18, 401: 2 });
  });

  it('uploads one identity case at a time', async () => {
    const stalledUpload = httpRequest(`${server.api.url}/kyc`, {
      method: 'POST',
      headers: {
        'Authorization': `Bearer ${user.token}`,
        'Content-Type': 'multipart/form-data; boundary=boundary',
      },
    }).on('error', () => undefined);
    stalledUpload.flushHeaders();
    await user.api.get('/me');
    const completionOrder = [];
    const secondUpload = postKycForm(user.api, '/kyc').then(() =>
      completionOrder.push('same user')
    );

    const otherUser = await createUser({ kycStatus: 'none' });
    await postKycForm(otherUser.api, '/kyc').then(() =>
      completionOrder.push('other user')
    );
    stalledUpload.destroy();
    await secondUpload;

    expect(completionOrder).toEqual(['other user', 'same user']);
  });
});

describe('a money call that waits before its admission', () => {
  /** Resolves when the request is waiting for the slip inquiry. */
  async function startTaxPayment() {
    const { inquireSlip, resumeInquiries } = suspendInquiries();
    const request = postSubmission(user, '/tax-payments', {
      idempotencyKey,
      qrPayload: createSlipPayload(),
    });
    const response = request.catch(() => undefined);
    await vi.waitUntil(() => inquireSlip.mock.calls.length > 0, WAIT_OPTIONS);
    return { request, response, resumeInquiries };
  }

  it('is not admitted after its client has disconnected', async () => {
    const runTask = vi.spyOn(server.dependencies.userQueue, 'runTask');
    const { request, resumeInquiries } = await startTaxPayment();
    request.abort();
    await user.api.get('/me');

    resumeInquiries();
    await vi.waitUntil(
      () => runTask.mock.settledResults[0]?.type === 'fulfilled',
      WAIT_OPTIONS
    );

    expect(await listHistory(user)).toEqual([]);
  });

  it('is refused with 503 when it is too old', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    const { response, resumeInquiries } = await startTaxPayment();
    vi.advanceTimersByTime(MAX_REQUEST_AGE_MS);

    resumeInquiries();

    expect((await response).status).toBe(503);
    expect(await listHistory(user)).toEqual([]);
  });
});
