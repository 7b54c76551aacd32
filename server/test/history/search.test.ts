import { beforeAll, describe, expect, it } from 'vitest';
import { createSlipPayload } from '../../dev/seed/taxSlips.js';
import {
  createMerchant,
  createUser,
  postPayment,
  postSubmission,
} from '../support/clients.js';
import { server, useTestServer } from '../support/testServer.js';
import {
  getTransaction,
  listHistory,
  sendTransfer,
} from '../support/transactions.js';

useTestServer();

async function payMerchant(user, storeName: string, amountYen: number) {
  const merchant = await createMerchant({ storeName });
  return (await postPayment(user, merchant, { amountYen })).body;
}

function putMemo(user, { id }, memo: string) {
  return user.api.put(`/transactions/${id}/memo`).send({ memo });
}

describe('GET /history with a query', () => {
  let user;
  let cafePayment;

  async function searchAmountsYen(query: string, filter = {}) {
    const transactions = await listHistory(user, { query, ...filter });
    return transactions.map(({ amountYen }) => amountYen).reverse();
  }

  beforeAll(async () => {
    user = await createUser();
    cafePayment = await payMerchant(user, 'Ｃａｆｅ パンダ 神田店', 120);
    await payMerchant(user, 'バンダ 100%ジュース', 300);
    await putMemo(user, await payMerchant(user, 'あおば書店', 500), 'ﾗﾝﾁの本');
    await sendTransfer(user, { amountYen: 700, message: 'ランチ代' });
    await postSubmission(user, '/tax-payments', {
      qrPayload: createSlipPayload({ amountYen: 32_000 }),
    });
    await payMerchant(await createUser(), 'Ｃａｆｅ パンダ 神田店', 900);
  });

  it.each([
    ['cafe', [120]],
    ['ぱんだ', [120]],
    ['ﾊﾟﾝﾀﾞ', [120]],
    ['バンダ', [300]],
    ['ハンダ', []],
    ['神田　CAFE', [120]],
    ['パンダ神田', [120]],
    ['パンダ 渋谷', []],
    ['%', [300]],
    ['_', []],
    ["'\\", []],
    ['さとうはなこ', [700]],
    ['Hanako', [700]],
    ['ハナコランチ', []],
    ['らんち', [500, 700]],
    ['軽自動車', [32_000]],
    ['vehicle tax', [32_000]],
    ['横浜', [32_000]],
    ['32000', [32_000]],
    ['￥３２，０００', [32_000]],
    ['32,000 円', [32_000]],
    ['3万2千円', [32_000]],
    ['320', []],
    ['ランチ 700円', [700]],
    [' ', [120, 300, 500, 700, 32_000]],
  ])('finds %j in the rows of %j yen', async (query, expectedAmountsYen) => {
    expect(await searchAmountsYen(query)).toEqual(expectedAmountsYen);
  });

  it.each(['$1$2$3', '$1 $2 $3', '$1－$2－$3', '$3'])(
    'finds a transaction number typed as %s',
    async (template) => {
      const query = cafePayment.transactionNumber.replace(
        /(\d{4})(\d{4})(\d{4})/,
        template
      );

      expect(await searchAmountsYen(query)).toContain(120);
    }
  );

  it('combines with a filter', async () => {
    expect(await searchAmountsYen('ランチ', { type: 'payment' })).toEqual([
      500,
    ]);
  });

  it('pages through the matches', async () => {
    const { body: firstPage } = await user.api
      .get('/history')
      .query({ query: 'ランチ', limit: 1 });

    expect(
      await searchAmountsYen('ランチ', { cursor: firstPage.nextCursor })
    ).toEqual([500]);
  });

  it('totals only the matches', async () => {
    const response = await user.api
      .get('/history/monthly-totals')
      .query({ query: 'ランチ', monthCount: 6 });

    expect(response.body.items).toMatchObject([{ spentYen: 1200 }]);
  });

  it('refuses a query of over 100 characters', async () => {
    await user.api
      .get('/history')
      .query({ query: 'あ'.repeat(101) })
      .expect(400);
  });
});

describe('PUT /transactions/{id}/memo', () => {
  async function createPaymentWithMemo() {
    const user = await createUser();
    const payment = await payMerchant(user, 'あおば書店', 500);
    await putMemo(user, payment, ' 忘年会\n5人 ').expect(200);
    return { user, payment };
  }

  it('stores the memo as one trimmed line', async () => {
    const { user, payment } = await createPaymentWithMemo();

    expect(await getTransaction(user, payment.id)).toEqual({
      ...payment,
      memo: '忘年会 5人',
    });
  });

  it('removes an emptied memo from the search', async () => {
    const { user, payment } = await createPaymentWithMemo();

    await putMemo(user, payment, '').expect(200, payment);

    expect(await listHistory(user, { query: '忘年会' })).toEqual([]);
  });

  it('accepts 100 characters that normalization expands', async () => {
    const { user, payment } = await createPaymentWithMemo();

    await putMemo(user, payment, '\uFDFA'.repeat(100)).expect(200);
  });

  it('refuses 101 characters', async () => {
    const { user, payment } = await createPaymentWithMemo();

    const response = await putMemo(user, payment, '𠮷'.repeat(101));

    expect(response.body).toMatchObject({
      code: 'TEXT_TOO_LONG',
      field: 'memo',
    });
  });

  it("refuses another user's transaction", async () => {
    const { payment } = await createPaymentWithMemo();

    await putMemo(await createUser(), payment, 'Mine').expect(404);
  });

  it('is erased when its user is deleted', async () => {
    const { user, payment } = await createPaymentWithMemo();

    await user.api.post('/me/deletion').send({ pin: user.pin }).expect(204);

    const [rows] = await server.dependencies.pool.query(
      'SELECT memo, LENGTH(search_memo) AS searchLength FROM transactions WHERE id = ?',
      [payment.id]
    );
    expect(rows).toEqual([{ memo: '', searchLength: 0 }]);
  });
});
