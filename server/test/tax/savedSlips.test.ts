import { beforeEach, describe, expect, it } from 'vitest';
import { TAX_ITEM_NUMBERS } from '../../dev/sandbox/taxNetwork.js';
import { createSlipPayload } from '../../dev/seed/taxSlips.js';
import { generateDigits } from '../../src/crypto.js';
import { MAX_SAVED_SLIP_COUNT } from '../../src/modules/tax/savedSlipService.js';
import { createUser, postSubmission } from '../support/clients.js';
import { runConcurrently } from '../support/concurrency.js';
import {
  injectFault,
  runJobsAfterGatewayTimeout,
} from '../support/interruptions.js';
import { postSandbox } from '../support/sandbox.js';
import { selectStoredRows } from '../support/storedRows.js';
import { useTestServer } from '../support/testServer.js';

useTestServer();

let user;
let paymentNumber;

beforeEach(async () => {
  user = await createUser();
  paymentNumber = generateDigits(14);
});

/** The slips of one test belong to one bill, unless `fields` says otherwise. */
function createSlip(fields = {}) {
  return { qrPayload: createSlipPayload({ paymentNumber, ...fields }) };
}

function saveSlip(fields = {}) {
  return user.api.post('/tax-slips').send(createSlip(fields));
}

function paySlip(payer, fields = {}) {
  return postSubmission(payer, '/tax-payments', createSlip(fields));
}

async function listSlips() {
  return (await user.api.get('/tax-slips').expect(200)).body.items;
}

async function listPeriods() {
  return (await listSlips()).map(({ period }) => period);
}

describe('POST /tax-slips', () => {
  it("returns the slip's fields as the list has them", async () => {
    const { body: slip } = await saveSlip().expect(201);

    expect(slip).toMatchObject({
      ...createSlip(),
      taxType: 'lightVehicle',
      municipalityName: '神奈川県 横浜市',
      amountYen: 10_800,
    });
    expect(await listSlips()).toEqual([slip]);
  });

  it('keeps one slip when it is saved several times at once', async () => {
    await runConcurrently(5, () => saveSlip().expect(201));

    expect(await listSlips()).toHaveLength(1);
  });

  it('replaces a slip with its reissue', async () => {
    const { body: original } = await saveSlip();

    await saveSlip({ confirmationNumber: '111111', dueDate: '2099-01-31' });

    expect(await listSlips()).toMatchObject([
      { id: original.id, dueDate: '2099-01-31' },
    ]);
  });

  it.each([
    ['TAX_TYPE_UNSUPPORTED', { taxItemNumber: TAX_ITEM_NUMBERS.unsupported }],
    ['TAX_SLIP_REFUSED', { lastAcceptedDate: '2025-06-30' }],
    ['TAX_SLIP_DAMAGED', { dueDate: '2099-02-30' }],
  ])('refuses a slip with %s', async (expectedCode, fields) => {
    const response = await saveSlip(fields);

    expect(response.body.code).toBe(expectedCode);
  });

  it('refuses a slip that overlaps a paid one', async () => {
    await paySlip(user, { period: '00' });

    const response = await saveSlip({ period: '01' });

    expect(response.body.code).toBe('TAX_SLIP_ALREADY_PAID');
  });

  it('refuses a slip above the limit', async () => {
    for (let index = 0; index < MAX_SAVED_SLIP_COUNT; index++) {
      await saveSlip({ period: String(index) }).expect(201);
    }

    const response = await saveSlip({ paymentNumber: '1' });

    expect(response.body.code).toBe('TAX_SLIP_LIMIT_REACHED');
    expect(await listSlips()).toHaveLength(MAX_SAVED_SLIP_COUNT);
  });
});

describe('GET /tax-slips', () => {
  it('orders the slips by due date', async () => {
    await saveSlip({ period: '01', dueDate: '2099-07-31' });
    await saveSlip({ period: '02', dueDate: '2099-05-31' });

    expect(await listPeriods()).toEqual(['02', '01']);
  });

  it("omits other users' slips", async () => {
    await (await createUser()).api.post('/tax-slips').send(createSlip());

    expect(await listSlips()).toEqual([]);
  });

  describe.each([
    ['by the user', (fields) => paySlip(user, fields)],
    ['by another user', async (fields) => paySlip(await createUser(), fields)],
    [
      'at a counter',
      (fields) => postSandbox('/counter-payments', createSlip(fields)),
    ],
  ])('after a payment %s', (_title, makePayment) => {
    it.each([
      ['01', ['02']],
      ['00', []],
    ])('of period %s lists %j', async (period, expectedPeriods) => {
      await runConcurrently(3, (index) => saveSlip({ period: String(index) }));

      await makePayment({ period });

      expect(await listPeriods()).toEqual(expectedPeriods);
    });
  });

  it('marks a slip while its payment is pending', async () => {
    await saveSlip();
    await injectFault(user, 'dropRequest');

    await paySlip(user);

    expect(await listSlips()).toMatchObject([{ isPaymentPending: true }]);
  });

  it('keeps a slip whose payment failed', async () => {
    await saveSlip();
    await injectFault(user, 'dropRequest');
    await paySlip(user);

    await runJobsAfterGatewayTimeout();

    expect(await listSlips()).toMatchObject([{ isPaymentPending: false }]);
  });

  it('lists the slips while the tax network is unreachable', async () => {
    await saveSlip();

    await postSandbox('/settings', { unreachableNetworks: ['tax'] });

    expect(await listSlips()).toHaveLength(1);
  });

  it('stops asking the tax network after 60 requests in an hour', async () => {
    await saveSlip();
    await runConcurrently(60, listSlips);

    await postSandbox('/counter-payments', createSlip());

    expect(await listSlips()).toHaveLength(1);
  });

  it('names the account of the latest completed tax payment', async () => {
    user = await createUser({ accountCount: 2 });
    await paySlip(user, { period: '01' });
    await paySlip({ ...user, accountId: user.accountIds[1] }, { period: '02' });
    await injectFault(user, 'unavailable');
    await paySlip(user, { period: '03' });

    const response = await user.api.get('/tax-slips');

    expect(response.body.lastUsedAccountId).toBe(user.accountIds[1]);
  });
});

describe('DELETE /tax-slips/{id}', () => {
  it('deletes the slip', async () => {
    const { body: slip } = await saveSlip();

    await user.api.delete(`/tax-slips/${slip.id}`).expect(204);

    expect(await listSlips()).toEqual([]);
  });

  it("refuses another user's slip", async () => {
    const { body: slip } = await saveSlip();

    await (await createUser()).api.delete(`/tax-slips/${slip.id}`).expect(404);

    expect(await listSlips()).toHaveLength(1);
  });
});

it('deletes the saved slips with their user', async () => {
  await saveSlip().expect(201);

  await user.api.post('/me/deletion').send({ pin: user.pin }).expect(204);

  expect(
    await selectStoredRows(
      'SELECT id FROM saved_tax_slips WHERE user_id = ?',
      user.userId
    )
  ).toEqual([]);
});
