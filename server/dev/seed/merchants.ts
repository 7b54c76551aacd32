import assert from 'node:assert/strict';
import { z } from 'zod';
import { generateDigits, generateId } from '../../src/crypto.js';
import { formatMerchantQrCode } from '../../src/modules/merchants/jpqr.js';
import { upsertMember } from '../../src/modules/merchants/memberRepository.js';
import { inviteMember } from '../../src/modules/merchants/memberService.js';
import {
  closeMerchant,
  findMerchantByCode,
} from '../../src/modules/merchants/repository.js';
import {
  createMerchant,
  issueApiKey,
} from '../../src/modules/merchants/service.js';
import { addMilliseconds, DAY_MS } from '../../src/time.js';
import type { Merchant } from '../../src/types/merchant.js';
import type { Sandbox } from '../sandbox/context.js';
import type { TestMerchant } from '../sandbox/state.js';

export const testMerchantSchema = z
  .object({
    merchantCode: z.string(),
    storeName: z.string(),
    category: z.string(),
    postalCode: z.string(),
    address: z.string(),
    addedDaysAgo: z.int().nonnegative(),
    isClosed: z.boolean(),
    /** Is invited to the portal. */
    ownerEmail: z.string(),
    /** Fixes the amount in `qrPayload`. */
    amountYen: z.int().positive(),
  })
  .partial();

type TestMerchantOptions = z.infer<typeof testMerchantSchema>;

/** The names and street numbers are invented. */
export const SAMPLE_MERCHANTS = {
  cafe: {
    merchantCode: '49000000000110001000001000001',
    storeName: '喫茶こもれび 神田店',
    category: 'cafe',
    postalCode: '1010047',
    address: '東京都千代田区内神田2-4-6',
    addedDaysAgo: 95,
  },
  grocery: {
    merchantCode: '49000000000120001000001000001',
    storeName: 'まるや青果',
    category: 'grocery',
    postalCode: '1100001',
    address: '東京都台東区谷中3-9-1',
    addedDaysAgo: 120,
  },
  bookstore: {
    merchantCode: '49000000000130001000001000001',
    storeName: 'あおば書店',
    category: 'books',
    postalCode: '1010051',
    address: '東京都千代田区神田神保町1-5-3',
    addedDaysAgo: 150,
  },
  closed: {
    merchantCode: '49000000000140001000001000001',
    storeName: 'ひだまり食堂',
    category: 'restaurant',
    postalCode: '1660002',
    address: '東京都杉並区高円寺北2-7-4',
    addedDaysAgo: 400,
    isClosed: true,
  },
  restaurant: {
    merchantCode: '49000000000150001000001000001',
    storeName: '炭火焼 とり松',
    category: 'restaurant',
    postalCode: '1050004',
    address: '東京都港区新橋3-8-2',
    addedDaysAgo: 200,
  },
  convenience: {
    merchantCode: '49000000000160001000001000001',
    storeName: 'ミナトマート 桜木町店',
    category: 'convenience',
    postalCode: '2310062',
    address: '神奈川県横浜市中区桜木町1-3',
    addedDaysAgo: 240,
  },
  drugstore: {
    merchantCode: '49000000000170001000001000001',
    storeName: 'みどり薬局 栄店',
    category: 'drugstore',
    postalCode: '4600008',
    address: '愛知県名古屋市中区栄3-6-9',
    addedDaysAgo: 300,
  },
  salon: {
    merchantCode: '49000000000180001000001000001',
    storeName: 'Hair Salon ルリ',
    category: 'beauty',
    postalCode: '1500001',
    address: '東京都渋谷区神宮前4-2-8',
    addedDaysAgo: 12,
  },
  bathhouse: {
    merchantCode: '49000000000190001000001000001',
    storeName: '銭湯 つるの湯',
    category: 'leisure',
    postalCode: '5300015',
    address: '大阪府大阪市北区中崎西1-7-5',
    addedDaysAgo: 3,
  },
};

export const SEEDED_OWNER_EMAIL = 'owner@komorebi.example';

async function findOrCreateMerchant(
  { dependencies, clock }: Sandbox,
  {
    merchantCode = `4${generateDigits(14)}${generateDigits(14)}`,
    storeName = SAMPLE_MERCHANTS.cafe.storeName,
    category = SAMPLE_MERCHANTS.cafe.category,
    postalCode = SAMPLE_MERCHANTS.cafe.postalCode,
    address = SAMPLE_MERCHANTS.cafe.address,
    addedDaysAgo = 0,
  }: TestMerchantOptions
): Promise<Merchant> {
  const createdAt = addMilliseconds(clock.now(), -addedDaysAgo * DAY_MS);
  return (
    (await findMerchantByCode(dependencies.pool, merchantCode)) ??
    createMerchant(
      { ...dependencies, clock: { now: () => createdAt } },
      {
        merchantCode,
        name: storeName,
        storeName,
        category,
        postalCode,
        address,
      }
    )
  );
}

/** If the merchant code exists, that merchant gets a new API key. */
export async function createTestMerchant(
  sandbox: Sandbox,
  options: TestMerchantOptions = {}
): Promise<TestMerchant> {
  const { dependencies, state } = sandbox;
  const { isClosed, ownerEmail, amountYen } = options;
  const merchant = await findOrCreateMerchant(sandbox, options);
  if (isClosed) {
    await closeMerchant(dependencies.pool, merchant.id);
  }
  if (ownerEmail) {
    await inviteMember(dependencies, {
      merchantId: merchant.id,
      email: ownerEmail,
      role: 'owner',
    });
  }
  const apiKey = await issueApiKey(dependencies, merchant);
  assert(apiKey, `A concurrent call issued a key to merchant ${merchant.id}`);
  const testMerchant = {
    merchantId: merchant.id,
    storeName: merchant.storeName,
    qrPayload: formatMerchantQrCode({ ...merchant, amountYen }),
    apiKey,
  };
  state.merchants.set(merchant.id, testMerchant);
  return testMerchant;
}

/** Lets `SEEDED_OWNER_EMAIL` sign in to the café's portal. It sends no invitation. */
export async function seedPortalOwner(sandbox: Sandbox): Promise<void> {
  const merchant = await findOrCreateMerchant(sandbox, SAMPLE_MERCHANTS.cafe);
  await upsertMember(sandbox.dependencies.pool, {
    id: generateId(),
    merchantId: merchant.id,
    email: SEEDED_OWNER_EMAIL,
    role: 'owner',
    createdAt: sandbox.clock.now(),
  });
}
