import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { MAX_REQUESTS_PER_TOKEN } from '../../src/concurrencyLimits.js';
import { listMembers } from '../../src/modules/merchants/memberRepository.js';
import { MAX_MEMBER_COUNT } from '../../src/modules/merchants/memberService.js';
import { getPeriodName } from '../../src/portal/sales/periods.js';
import { getCsrfToken } from '../console/support/clients.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { runConcurrently } from '../support/concurrency.js';
import { listLedgerEntries } from '../support/sandbox.js';
import { server, useTestServer } from '../support/testServer.js';
import {
  createPortalMerchant,
  createSignedInStaff,
  generateEmail,
  getPageText,
  isSignedIn,
  postForm,
} from './support/clients.js';

useTestServer();

let merchant;
let user;
let payment;

beforeEach(async () => {
  merchant = await createPortalMerchant();
  user = await createUser();
  ({ body: payment } = await postPayment(user, merchant));
});

async function getMemberId({ merchantId }, expectedRole: string) {
  const members = await listMembers(server.dependencies.pool, merchantId);
  return members.find(({ role }) => role === expectedRole).id;
}

/** Joins every page and file that can show `payment`. */
async function getSalesContent(client) {
  const date = getPeriodName('day', new Date(payment.completedAt));
  const paths = [
    '/',
    '/live',
    '/months',
    `/days/${date}`,
    `/days/${date}/sales.csv`,
    `/payments/${payment.id}`,
    `/payments/${payment.id}/refund`,
    `/search?query=${payment.transactionNumber}`,
    `/search?query=${payment.transactionNumber.slice(-4)}`,
  ];
  const responses = await Promise.all(paths.map((path) => client.get(path)));
  return responses.map(({ text }) => text).join('');
}

function postRefundForm(client) {
  return postForm(client, `/payments/${payment.id}/refund`, {
    amountYen: 200,
    refundIndex: 0,
  });
}

describe('staff', () => {
  let staff;

  beforeEach(async () => {
    staff = await createSignedInStaff(merchant);
  });

  it('see payments', async () => {
    expect(await getPageText(staff, '/')).toContain('¥1,200');
  });

  it('cannot refund', async () => {
    const response = await postRefundForm(staff);

    expect(response.status).toBe(403);
    expect(await listLedgerEntries(user.accountId)).toHaveLength(1);
  });

  it('cannot add staff', async () => {
    const response = await postForm(staff, '/staff', {
      email: generateEmail(),
    });

    expect(response.status).toBe(403);
  });

  it("do not see the other members' addresses", async () => {
    expect(await getPageText(staff, '/settings')).not.toContain(
      merchant.ownerEmail
    );
  });

  it('are signed out when the owner removes them', async () => {
    const staffId = await getMemberId(merchant, 'staff');

    await postForm(merchant.owner, `/staff/${staffId}/remove`);

    expect(await isSignedIn(staff)).toBe(false);
  });

  it("cannot be removed by another store's owner", async () => {
    const { owner: otherOwner } = await createPortalMerchant();
    const staffId = await getMemberId(merchant, 'staff');

    await postForm(otherOwner, `/staff/${staffId}/remove`);

    expect(await isSignedIn(staff)).toBe(true);
  });
});

describe('an owner', () => {
  it('sees nothing that identifies the payer', async () => {
    const content = await getSalesContent(merchant.owner);

    const payerValues = [
      user.userId,
      user.accountId,
      user.phone.slice(-8),
      payment.bankName,
      payment.idempotencyKey,
    ];
    expect(content).toContain('¥1,200');
    expect(payerValues.filter((value) => content.includes(value))).toEqual([]);
  });

  it("sees nothing of another store's payment", async () => {
    const { owner: otherOwner } = await createPortalMerchant();

    expect(await getSalesContent(otherOwner)).not.toMatch(/¥1,200|,1200/);
  });

  it("cannot refund another store's payment", async () => {
    const { owner: otherOwner } = await createPortalMerchant();

    const response = await postRefundForm(otherOwner);

    expect(response.status).toBe(404);
  });

  it('stays the owner after adding their own address as staff', async () => {
    await postForm(merchant.owner, '/staff', { email: merchant.ownerEmail });

    const response = await merchant.owner.get(`/payments/${payment.id}/refund`);

    expect(response.status).toBe(200);
  });

  it('cannot be removed in the portal', async () => {
    const ownerId = await getMemberId(merchant, 'owner');

    await postForm(merchant.owner, `/staff/${ownerId}/remove`);

    expect(await isSignedIn(merchant.owner)).toBe(true);
  });

  it('cannot add staff beyond the member limit', async () => {
    function addStaff() {
      return postForm(merchant.owner, '/staff', { email: generateEmail() });
    }
    await runConcurrently(MAX_MEMBER_COUNT - 1, addStaff);

    await addStaff();

    expect(
      await listMembers(server.dependencies.pool, merchant.merchantId)
    ).toHaveLength(MAX_MEMBER_COUNT);
  });
});

describe("a burst of one member's requests", () => {
  it('holds only a few database connections', async () => {
    const { pool } = server.dependencies;
    const executeStatement = pool.execute.bind(pool);
    const runningCounts = [];
    let runningCount = 0;
    const spy = vi.spyOn(pool, 'execute').mockImplementation((sql, values) => {
      runningCounts.push(++runningCount);
      return executeStatement(sql, values).finally(() => runningCount--);
    });
    onTestFinished(() => spy.mockRestore());

    await runConcurrently(30, () => merchant.owner.get('/months').expect(200));

    expect(Math.max(...runningCounts)).toBeLessThanOrEqual(
      MAX_REQUESTS_PER_TOKEN
    );
  });
});

describe('an owner of two stores', () => {
  let memberId;

  beforeEach(async () => {
    const secondMerchant = await createMerchant({
      ownerEmail: merchant.ownerEmail,
      storeName: 'ベーカリー麦',
    });
    memberId = await getMemberId(secondMerchant, 'owner');
  });

  it('switches to the other store', async () => {
    await postForm(merchant.owner, '/merchants', { memberId });

    expect(await getPageText(merchant.owner, '/')).toContain('ベーカリー麦');
  });

  it('cannot post a form that was opened before the switch', async () => {
    const csrfToken = await getCsrfToken(merchant.owner);
    await postForm(merchant.owner, '/merchants', { memberId });

    const response = await postForm(merchant.owner, '/staff', {
      csrfToken,
      email: generateEmail(),
    });

    expect(response.status).toBe(403);
  });

  it("does not let another store's owner switch to their store", async () => {
    const { owner: otherOwner } = await createPortalMerchant();

    const response = await postForm(otherOwner, '/merchants', { memberId });

    expect(response.status).toBe(404);
  });
});
