import { beforeAll, describe, expect, it } from 'vitest';
import { createSlipPayload } from '../../dev/seed/taxSlips.js';
import { formatMerchantQrCode } from '../../src/modules/merchants/jpqr.js';
import { createMerchant, createUser } from '../support/clients.js';
import { useTestServer } from '../support/testServer.js';
import qrCodeCases from './qrCodeCases.json' with { type: 'json' };

useTestServer();

describe('GET /merchants/resolve', () => {
  let user;

  beforeAll(async () => {
    user = await createUser();
  });

  function resolveMerchant(qrPayload: string) {
    return user.api.get('/merchants/resolve').query({ qrPayload });
  }

  it.each(qrCodeCases.filter(({ expected }) => expected !== 'rejected'))(
    'resolves $title to the name in the merchant record',
    async ({ qrPayload, expected }) => {
      await createMerchant({
        merchantCode: expected.merchantCode,
        storeName: 'まるや青果',
      });

      const response = await resolveMerchant(qrPayload);

      expect(response.body).toEqual({
        ...expected,
        storeName: 'まるや青果',
        category: 'cafe',
      });
    }
  );

  it('ignores a trailing line break', async () => {
    const merchant = await createMerchant();

    const response = await resolveMerchant(`${merchant.qrPayload}\n`);

    expect(response.status).toBe(200);
  });

  it('refuses a closed store', async () => {
    const merchant = await createMerchant({ isClosed: true });

    const response = await resolveMerchant(merchant.qrPayload);

    expect(response.body.code).toBe('MERCHANT_CLOSED');
  });

  it.each([
    [
      'an unknown merchant',
      formatMerchantQrCode({ merchantCode: '9'.repeat(29) }),
      'MERCHANT_NOT_FOUND',
    ],
    ['a URL', 'https://example.com/?a=1&b=100%', 'UNSUPPORTED_CODE'],
    ['a tax slip', createSlipPayload(), 'UNSUPPORTED_CODE'],
  ])('refuses %s', async (_title, qrPayload, expectedCode) => {
    const response = await resolveMerchant(qrPayload);

    expect(response.body.code).toBe(expectedCode);
  });
});
