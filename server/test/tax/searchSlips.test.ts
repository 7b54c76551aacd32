import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createUser } from '../support/clients.js';
import { countResponses, runConcurrently } from '../support/concurrency.js';
import { postSandbox } from '../support/sandbox.js';
import { useTestServer } from '../support/testServer.js';

useTestServer();

const EL_NUMBER = {
  institutionCode: '14100',
  paymentNumber: '00000000123456789012',
  confirmationNumber: '024680',
  taxItemNumber: '903',
};

describe('GET /tax-slips/search', () => {
  let user;
  let qrPayload;

  beforeAll(async () => {
    ({ qrPayload } = await postSandbox('/tax-slips', EL_NUMBER));
  });

  beforeEach(async () => {
    user = await createUser();
  });

  function searchSlips(parts = {}) {
    return user.api.get('/tax-slips/search').query({ ...EL_NUMBER, ...parts });
  }

  it.each([
    {},
    { paymentNumber: '123456789012', confirmationNumber: '24680' },
    { paymentNumber: ' 1234 5678-9012 ' },
    { paymentNumber: '１２３４ー５６７８−９０１２', taxItemNumber: '９０３' },
    { institutionCode: '\u202d14100\u202c' },
  ])('finds the slip with the parts %j', async (parts) => {
    const response = await searchSlips(parts);

    expect(response.body.items).toMatchObject([
      { qrPayload, amountYen: 10_800 },
    ]);
  });

  it('returns every slip that has the number, by due date', async () => {
    const bill = { ...EL_NUMBER, paymentNumber: '55' };
    for (const dueDate of ['2099-07-31', '2099-05-31']) {
      await postSandbox('/tax-slips', { ...bill, dueDate });
    }

    const response = await searchSlips(bill);

    expect(response.body.items).toMatchObject([
      { dueDate: '2099-05-31' },
      { dueDate: '2099-07-31' },
    ]);
  });

  it('finds nothing with a wrong confirmation number', async () => {
    const response = await searchSlips({ confirmationNumber: '024681' });

    expect(response.body.code).toBe('TAX_SLIP_NOT_FOUND');
  });

  it.each([
    ['institutionCode', '1410'],
    ['paymentNumber', '1'.repeat(21)],
    ['paymentNumber', '-'],
    ['confirmationNumber', '2468O'],
    ['taxItemNumber', '9031'],
  ])('refuses the %s %j and names the field', async (field, text) => {
    const response = await searchSlips({ [field]: text });

    expect(response.body).toMatchObject({ code: 'INVALID_EL_NUMBER', field });
  });

  it('allows 20 searches in an hour', async () => {
    const responses = await runConcurrently(21, (index) =>
      searchSlips({ confirmationNumber: String(index) })
    );

    expect(countResponses(responses)).toEqual({
      TAX_SLIP_NOT_FOUND: 20,
      RATE_LIMITED: 1,
    });
  });

  it('needs an approved identity', async () => {
    user = await createUser({ kycStatus: 'none' });

    const response = await searchSlips();

    expect(response.body.code).toBe('KYC_NOT_APPROVED');
  });
});
