import { beforeEach, describe, expect, it } from 'vitest';
import { LABELS } from '../../src/console/labels.js';
import { OVERDUE_AGE_MS } from '../../src/console/transactions/service.js';
import { formatTransactionNumber } from '../../src/sites/formatters.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { injectFault } from '../support/interruptions.js';
import {
  advanceClock,
  listLedgerEntries,
  postSandbox,
} from '../support/sandbox.js';
import { createHeldTransfer, getTransaction } from '../support/transactions.js';
import { confirmAction, getMainText, submitForm } from './support/browser.js';
import { page, useConsolePage } from './support/consolePage.js';

useConsolePage();

let user;

beforeEach(async () => {
  user = await createUser();
});

function getRow({ transactionNumber }) {
  return page.getByRole('row', {
    name: formatTransactionNumber(transactionNumber),
  });
}

describe('a held transaction', () => {
  let transfer;

  beforeEach(async () => {
    transfer = await createHeldTransfer(user);
    await page.goto(`/transactions/${transfer.id}`);
  });

  it('is listed with the rule that fired', async () => {
    await page.goto('/transactions/held');

    expect(await getRow(transfer).innerText()).toContain('新しい送金先');
  });

  it('is debited once after approval', async () => {
    await confirmAction(page, '承認する');

    expect(await listLedgerEntries(user.accountId)).toEqual([
      {
        reference: transfer.id,
        direction: 'debit',
        amountYen: transfer.amountYen,
      },
    ]);
  });

  it('fails after it is declined', async () => {
    await confirmAction(page, '否認する');

    expect(await getTransaction(user, transfer.id)).toMatchObject({
      status: 'failed',
      failureCode: 'REVIEW_DECLINED',
    });
  });

  it('shows why an approval moved no money', async () => {
    await user.api.delete(`/accounts/${user.accountId}`);

    await confirmAction(page, '承認する');

    expect(await page.getByRole('alert').innerText()).toContain(
      '資金は動いていません'
    );
    expect(await getMainText(page)).toContain(
      LABELS.failureCode.ACCOUNT_NOT_ACTIVE
    );
  });
});

describe('the hold queue', () => {
  it('shows a new hold without a reload', async () => {
    await page.goto('/transactions/held');

    await createHeldTransfer(await createUser(), { amountYen: 54_321 });

    await expect
      .poll(() => getMainText(page), { timeout: 20_000 })
      .toContain('¥54,321');
  });
});

describe('a transaction whose result is unknown', () => {
  let payment;

  beforeEach(async () => {
    await injectFault(user, 'dropResponse');
    ({ body: payment } = await postPayment(user, await createMerchant()));
  });

  it('is not listed while it is recent', async () => {
    await page.goto('/transactions/overdue');

    expect(await getRow(payment).count()).toBe(0);
  });

  it('is listed once it is overdue', async () => {
    advanceClock(OVERDUE_AGE_MS);

    await page.goto('/transactions/overdue');

    expect(await getRow(payment).count()).toBe(1);
  });

  it("takes the network's result from an inquiry", async () => {
    await page.goto(`/transactions/${payment.id}`);

    await submitForm(page, '今すぐ照会');

    expect(await getTransaction(user, payment.id)).toMatchObject({
      status: 'completed',
    });
  });

  it('reports an inquiry that the network does not answer', async () => {
    await postSandbox('/settings', { unreachableNetworks: ['bank'] });
    await page.goto(`/transactions/${payment.id}`);

    await submitForm(page, '今すぐ照会');

    expect(await page.getByRole('alert').innerText()).toContain(
      '結果はまだ確定していません'
    );
  });
});
