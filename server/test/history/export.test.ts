import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createSlipPayload } from '../../dev/seed/taxSlips.js';
import { listMovements } from '../../src/modules/history/movementRepository.js';
import { approveHold } from '../../src/modules/transactions/holdService.js';
import {
  createMerchant,
  createUser,
  postPayment,
  postSubmission,
} from '../support/clients.js';
import { injectFault } from '../support/interruptions.js';
import { createPhoneAlias } from '../support/receiveAliases.js';
import {
  listLedgerEntries,
  postSandbox,
  runSandboxJobs,
} from '../support/sandbox.js';
import { server, useTestServer } from '../support/testServer.js';
import {
  createHeldTransfer,
  postRefund,
  sendTransfer,
} from '../support/transactions.js';

useTestServer();

const WHOLE_PERIOD = { from: '2026-01-01', to: '2099-12-31' };

let user;
let merchant;

// The clock is frozen, so movements share a time unless a test moves it.
beforeEach(async () => {
  vi.useFakeTimers({
    toFake: ['Date'],
    now: new Date('2026-12-31T23:59:59.999+09:00'),
  });
  user = await createUser({ accountCount: 2, language: 'en' });
  merchant = await createMerchant({ storeName: 'あおば書店' });
});

afterEach(() => vi.useRealTimers());

function requestExport(query = {}) {
  return user.api.get('/history/export').query({ ...WHOLE_PERIOD, ...query });
}

/** No cell in these tests needs quotes. */
async function listExportedRows(query = {}) {
  const { text } = await requestExport(query).expect(200);
  const [columns, ...rows] = text
    .trim()
    .split('\r\n')
    .map((line) => line.split(','));
  return rows.map((cells) =>
    Object.fromEntries(columns.map((column, index) => [column, cells[index]]))
  );
}

function passMidnight() {
  vi.setSystemTime('2027-01-01T00:00:00+09:00');
}

async function returnTransfer({ id }) {
  await postSandbox('/returns', { reference: id });
  await runSandboxJobs();
}

async function moveMoneyInEveryWay() {
  const [, secondAccountId] = user.accountIds;
  const { body: payment } = await postPayment(user, merchant, {
    amountYen: 650,
  });
  await postRefund(merchant, payment).send({ amountYen: 200 });
  await postRefund(merchant, payment);
  await postPayment(user, merchant, { accountId: secondAccountId });
  await sendTransfer(user, { amountYen: 3000 });
  await returnTransfer((await sendTransfer(user)).body);
  await postSubmission(user, '/tax-payments', {
    qrPayload: createSlipPayload(),
  });
  await createPhoneAlias(user, secondAccountId);
  await sendTransfer(await createUser(), {
    destination: { method: 'alias', aliasValue: user.phone },
  });
  await runSandboxJobs();
}

it("equals each account's ledger", async () => {
  await createHeldTransfer(user, {
    destination: { method: 'alias', aliasValue: 'ken@example.com' },
  }).then(({ id }) => user.api.post(`/transactions/${id}/cancel`));
  await injectFault(user, 'unavailable');
  await postPayment(user, merchant);
  await moveMoneyInEveryWay();

  for (const accountId of user.accountIds) {
    const exported = (await listExportedRows({ accountId })).map(
      (row) => Number(row['Paid in (JPY)']) - Number(row['Paid out (JPY)'])
    );

    const expected = (await listLedgerEntries(accountId)).map(
      ({ direction, amountYen }) =>
        direction === 'credit' ? amountYen : -amountYen
    );
    expect(exported.toSorted()).toEqual(expected.toSorted());
  }
  expect(await listExportedRows()).toHaveLength(9);
});

it('describes a payment', async () => {
  const { body: payment } = await postPayment(user, merchant);
  await user.api.put(`/transactions/${payment.id}/memo`).send({ memo: '=1+1' });

  expect(await listExportedRows()).toEqual([
    {
      'Date': '2026/12/31',
      'Time': '23:59:59',
      'Type': 'Payment',
      'Name': 'あおば書店',
      'Paid out (JPY)': '1200',
      'Paid in (JPY)': '',
      'Account': `${payment.bankName} ***${payment.accountNumberLast4}`,
      'Transaction no.': payment.transactionNumber.match(/\d{4}/g).join('-'),
      'Details': '',
      'Memo': "'=1+1",
    },
  ]);
});

it("is in the user's language", async () => {
  await user.api.patch('/me').send({ language: 'ja' });
  await postPayment(user, merchant);

  expect(await listExportedRows()).toMatchObject([{ 種類: 'お支払い' }]);
});

it('dates a refund by its own day', async () => {
  const { body: payment } = await postPayment(user, merchant);
  passMidnight();
  await postRefund(merchant, payment);

  expect(await listExportedRows({ from: '2027-01-01' })).toMatchObject([
    {
      'Date': '2027/01/01',
      'Type': 'Refund',
      'Name': 'あおば書店',
      'Paid in (JPY)': '1200',
    },
  ]);
});

it.each([
  [{ to: '2026-12-31' }, 'Transfer'],
  [{ from: '2027-01-01' }, 'Returned transfer'],
])(
  'has one row in %j for a transfer that was returned the next day',
  async (period, expectedType) => {
    const { body: transfer } = await sendTransfer(user);
    passMidnight();
    await returnTransfer(transfer);

    expect(await listExportedRows(period)).toMatchObject([
      { Type: expectedType },
    ]);
  }
);

it('dates a held transfer by the day that it was sent', async () => {
  const transfer = await createHeldTransfer(user);
  passMidnight();
  await approveHold(server.dependencies, transfer.id);

  expect(await listExportedRows()).toMatchObject([{ Date: '2027/01/01' }]);
});

it("has no row of another user's account", async () => {
  const otherUser = await createUser();
  await postPayment(otherUser, merchant);

  expect(await listExportedRows({ accountId: otherUser.accountId })).toEqual(
    []
  );
});

it('continues a batch between a transfer and its return at the same time', async () => {
  await returnTransfer((await sendTransfer(user)).body);
  const { pool } = server.dependencies;
  const query = {
    userId: user.userId,
    accountId: undefined,
    end: new Date('2099-01-01'),
    rowCount: 1,
  };
  const [debit] = await listMovements(pool, {
    ...query,
    after: { movedAt: new Date(0), id: '', sequence: 0 },
  });

  const nextBatch = await listMovements(pool, {
    ...query,
    after: debit,
    rowCount: 2,
  });

  expect([debit, ...nextBatch]).toMatchObject([
    { type: 'transfer' },
    { type: 'return' },
  ]);
});

it('accepts the last day of the calendar', async () => {
  await postPayment(user, merchant);

  expect(await listExportedRows({ to: '9999-12-31' })).toHaveLength(1);
});

it.each([{ from: '2026-02-30' }, { to: '2025-12-31' }, { to: 'today' }])(
  'refuses the period %j',
  async (period) => {
    const response = await requestExport(period);

    expect(response.body.code).toBe('INVALID_REQUEST');
  }
);
