import { z } from 'zod';
import { generateDigits } from '../../src/crypto.js';
import { formatMerchantQrCode } from '../../src/modules/merchants/jpqr.js';
import {
  closeMerchant,
  findMerchantByCode,
} from '../../src/modules/merchants/repository.js';
import {
  createMerchant,
  issueApiKey,
} from '../../src/modules/merchants/service.js';
import type { Sandbox } from '../sandbox/context.js';
import type { TestMerchant } from '../sandbox/state.js';

export const testMerchantSchema = z
  .object({
    merchantCode: z.string(),
    storeName: z.string(),
    isClosed: z.boolean(),
    /** Fixes the amount in `qrPayload`. */
    amountYen: z.int().positive(),
  })
  .partial();

export const SAMPLE_MERCHANTS = {
  cafe: {
    merchantCode: '49000000000110001000001000001',
    storeName: '喫茶こもれび 神田店',
  },
  grocery: {
    merchantCode: '49000000000120001000001000001',
    storeName: 'まるや青果',
  },
  bookstore: {
    merchantCode: '49000000000130001000001000001',
    storeName: 'あおば書店',
  },
  closed: {
    merchantCode: '49000000000140001000001000001',
    storeName: 'ひだまり食堂',
    isClosed: true,
  },
};

/** If the merchant code exists, that merchant gets a new API key. */
export async function createTestMerchant(
  { dependencies, state }: Sandbox,
  {
    merchantCode = `4${generateDigits(14)}${generateDigits(14)}`,
    storeName = SAMPLE_MERCHANTS.cafe.storeName,
    isClosed,
    amountYen,
  }: z.infer<typeof testMerchantSchema> = {}
): Promise<TestMerchant> {
  const merchant =
    (await findMerchantByCode(dependencies.pool, merchantCode)) ??
    (await createMerchant(dependencies, {
      merchantCode,
      name: storeName,
      storeName,
    }));
  if (isClosed) {
    await closeMerchant(dependencies.pool, merchant.id);
  }
  const testMerchant = {
    merchantId: merchant.id,
    storeName: merchant.storeName,
    qrPayload: formatMerchantQrCode({
      merchantCode: merchant.merchantCode,
      amountYen,
    }),
    apiKey: await issueApiKey(dependencies, merchant.id),
  };
  state.merchants.set(merchant.id, testMerchant);
  return testMerchant;
}
