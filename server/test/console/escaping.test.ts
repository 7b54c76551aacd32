import { beforeAll, describe, expect, it } from 'vitest';
import { createMerchant, createUser } from '../support/clients.js';
import { createHeldTransfer } from '../support/transactions.js';
import { getMainText } from './support/browser.js';
import { createApplicant, createSignedInOperator } from './support/clients.js';
import { page, useConsolePage } from './support/consolePage.js';
import { getMerchantPath } from './support/merchants.js';

const HTML_NAME = '"><img id="injected" src="x" onerror="alert(1)">';

useConsolePage();

describe('a name that is HTML', () => {
  let paths;

  beforeAll(async () => {
    const applicant = await createApplicant({ fullName: HTML_NAME });
    const user = await createUser({ fullName: HTML_NAME });
    const transfer = await createHeldTransfer(user);
    const merchant = await createMerchant({ storeName: HTML_NAME });
    const { client } = await createSignedInOperator();
    await client.get(`${applicant.casePath}/images/selfieImage`);
    paths = {
      kycQueue: '/kyc-cases',
      kycCase: applicant.casePath,
      heldTransactions: '/transactions/held',
      transaction: `/transactions/${transfer.id}`,
      userSearch: `/users?query=${transfer.transactionNumber}`,
      user: `/users/${user.userId}`,
      merchants: '/merchants',
      merchant: getMerchantPath(merchant),
      auditLog: `/audit-log?targetId=${applicant.caseId}`,
    };
  });

  it.each([
    'kycQueue',
    'kycCase',
    'heldTransactions',
    'transaction',
    'userSearch',
    'user',
    'merchants',
    'merchant',
    'auditLog',
  ])('is text on the %s page', async (viewName) => {
    await page.goto(paths[viewName]);

    expect(await getMainText(page)).toContain(HTML_NAME);
    expect(await page.locator('#injected').count()).toBe(0);
  });

  it('stays inside the value of a search field', async () => {
    await page.goto(`/merchants?query=${encodeURIComponent(HTML_NAME)}`);

    expect(await page.getByRole('searchbox').inputValue()).toBe(HTML_NAME);
  });
});
