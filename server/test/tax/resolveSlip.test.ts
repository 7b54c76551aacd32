import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  EXPIRED_SLIP_MESSAGE,
  TAX_ITEM_NUMBERS,
} from '../../dev/sandbox/taxNetwork.js';
import { createSlipPayload } from '../../dev/seed/taxSlips.js';
import { formatMerchantQrCode } from '../../src/modules/merchants/jpqr.js';
import { createUser, postSubmission } from '../support/clients.js';
import { injectFault } from '../support/interruptions.js';
import { postSandbox } from '../support/sandbox.js';
import { useTestServer } from '../support/testServer.js';

useTestServer();

describe('GET /tax-slips/resolve', () => {
  let user;

  beforeEach(async () => {
    user = await createUser();
  });

  afterEach(() => vi.useRealTimers());

  function resolveSlip(qrPayload: string) {
    return user.api.get('/tax-slips/resolve').query({ qrPayload });
  }

  it("returns the slip's fields", async () => {
    const slip = {
      paymentNumber: '00000202600000123456',
      fiscalYear: 2098,
      period: '03',
      dueDate: '2099-05-31',
      amountYen: 10_800,
    };

    const response = await resolveSlip(createSlipPayload(slip));

    expect(response.body).toEqual({
      ...slip,
      taxType: 'lightVehicle',
      includesCityPlanningTax: false,
      municipalityCode: '141003',
      municipalityName: '神奈川県 横浜市',
      isPastDue: false,
    });
  });

  it.each(['fixedProperty', 'cityPlanning', 'automobile', 'lightVehicle'])(
    'recognizes the tax type %s',
    async (taxType) => {
      const response = await resolveSlip(
        createSlipPayload({ taxItemNumber: TAX_ITEM_NUMBERS[taxType] })
      );

      expect(response.body).toMatchObject({
        taxType,
        includesCityPlanningTax: false,
      });
    }
  );

  it('recognizes a combined property and city planning slip', async () => {
    const response = await resolveSlip(
      createSlipPayload({
        taxItemNumber: TAX_ITEM_NUMBERS.fixedPropertyWithCityPlanning,
      })
    );

    expect(response.body).toMatchObject({
      taxType: 'fixedProperty',
      includesCityPlanningTax: true,
    });
  });

  it.each([
    [
      'TAX_TYPE_UNSUPPORTED',
      createSlipPayload({ taxItemNumber: TAX_ITEM_NUMBERS.unsupported }),
    ],
    ['TAX_SLIP_DAMAGED', createSlipPayload().slice(0, -1)],
    [
      'UNSUPPORTED_CODE',
      formatMerchantQrCode({ merchantCode: '9'.repeat(29) }),
    ],
  ])('refuses a code with %s', async (expectedCode, qrPayload) => {
    const response = await resolveSlip(qrPayload);

    expect(response.body.code).toBe(expectedCode);
  });

  it.each([
    ['2025-06-02T23:59:59+09:00', false],
    ['2025-06-03T00:00:00+09:00', true],
  ])(
    'at %s reports isPastDue as %s for a slip due on 2 June',
    async (now, isPastDue) => {
      vi.useFakeTimers({ toFake: ['Date'], now: new Date(now) });

      const response = await resolveSlip(
        createSlipPayload({ dueDate: '2025-06-02' })
      );

      expect(response.body.isPastDue).toBe(isPastDue);
    }
  );

  it("returns the network's message for a slip that it no longer accepts", async () => {
    const response = await resolveSlip(
      createSlipPayload({
        dueDate: '2025-06-02',
        lastAcceptedDate: '2025-06-30',
      })
    );

    expect(response.body).toMatchObject({
      code: 'TAX_SLIP_REFUSED',
      networkMessage: EXPIRED_SLIP_MESSAGE,
    });
  });

  it.each([
    [
      'by this user',
      (qrPayload) => postSubmission(user, '/tax-payments', { qrPayload }),
    ],
    [
      'by another user',
      async (qrPayload) =>
        postSubmission(await createUser(), '/tax-payments', { qrPayload }),
    ],
    [
      'at a counter',
      (qrPayload) => postSandbox('/counter-payments', { qrPayload }),
    ],
  ])('refuses a slip that was paid %s', async (_title, paySlip) => {
    const qrPayload = createSlipPayload();
    await paySlip(qrPayload);

    const response = await resolveSlip(qrPayload);

    expect(response.body.code).toBe('TAX_SLIP_ALREADY_PAID');
  });

  it('refuses a slip whose payment is pending', async () => {
    const qrPayload = createSlipPayload();
    await injectFault(user, 'dropRequest');
    await postSubmission(user, '/tax-payments', { qrPayload });

    const response = await resolveSlip(qrPayload);

    expect(response.body.code).toBe('TAX_SLIP_IN_PROGRESS');
  });
});
