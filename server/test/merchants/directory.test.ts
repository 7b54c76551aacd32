import { beforeAll, describe, expect, it } from 'vitest';
import { migrateDatabase } from '../../src/db/migrations.js';
import { NEW_MERCHANT_DURATION_MS } from '../../src/modules/merchants/routes.js';
import { createMerchant, createUser } from '../support/clients.js';
import { advanceClock } from '../support/sandbox.js';
import { server, useTestServer } from '../support/testServer.js';

useTestServer();

const CAFE = {
  storeName: 'Ｃａｆｅ こもれび 神田店',
  category: 'cafe',
  postalCode: '101-0047',
  address: '東京都千代田区内神田1-2-3',
};

const BAKERY = {
  storeName: '100% パン工房',
  category: 'grocery',
  postalCode: '231-0005',
  address: '神奈川県横浜市中区本町4-5',
};

describe('GET /merchants', () => {
  let user;

  beforeAll(async () => {
    await createMerchant(CAFE);
    await createMerchant({
      ...CAFE,
      storeName: '閉店したCafe',
      isClosed: true,
    });
    advanceClock(NEW_MERCHANT_DURATION_MS);
    await createMerchant(BAKERY);
    user = await createUser({ kycStatus: 'pending' });
  });

  async function getDirectoryPage(parameters = {}) {
    const response = await user.api
      .get('/merchants')
      .query(parameters)
      .expect(200);
    return response.body;
  }

  async function listStoreNames(parameters) {
    const { items } = await getDirectoryPage(parameters);
    return items.map(({ storeName }) => storeName);
  }

  it('lists the open stores, newest first, and marks the new ones', async () => {
    const { items } = await getDirectoryPage();

    expect(items).toMatchObject([
      { category: 'grocery', address: BAKERY.address, isNew: true },
      { category: 'cafe', address: CAFE.address, isNew: false },
    ]);
  });

  it.each([
    ['another case and width', 'CAFE'],
    ['half-width katakana', 'ｺﾓﾚﾋﾞ'],
    ['a name without its space', 'こもれび神田店'],
    ['invisible characters', '\u202Dこも\u200Bれび\u202C'],
    ['an area', '千代田区'],
    ['an area and a name', '東京　cafe'],
    ['another kind of dash', '１ー２ー３'],
    ['a postal code', '〒101-0047'],
  ])('finds a store by %s', async (_description, query) => {
    expect(await listStoreNames({ query })).toEqual([CAFE.storeName]);
  });

  it.each([
    ['a missing voiced mark', 'ハン'],
    ['a wildcard', '_'],
    ['a quote and a backslash', "'\\"],
    ["another store's area", '横浜 cafe'],
    ['text that normalization expands', '\uFDFA'.repeat(100)],
  ])('finds nothing for %s', async (_description, query) => {
    expect(await listStoreNames({ query })).toEqual([]);
  });

  it('matches a percent sign as a symbol', async () => {
    expect(await listStoreNames({ query: '%' })).toEqual([BAKERY.storeName]);
  });

  it('filters by category', async () => {
    expect(await listStoreNames({ category: 'cafe' })).toEqual([
      CAFE.storeName,
    ]);
  });

  it('continues after its cursor', async () => {
    const { nextCursor: cursor } = await getDirectoryPage({ limit: 1 });

    expect(await listStoreNames({ cursor })).toEqual([CAFE.storeName]);
  });

  it('finds stores whose search columns a migration has filled', async () => {
    const { pool, config } = server.dependencies;
    await pool.query('UPDATE merchants SET search_store_name = NULL');

    await migrateDatabase(config);

    expect(await listStoreNames({ query: 'ぱん' })).toEqual([BAKERY.storeName]);
  });
});
