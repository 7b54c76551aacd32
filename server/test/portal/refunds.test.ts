import { beforeEach, describe, expect, it } from 'vitest';
import { createUser, postPayment } from '../support/clients.js';
import { countResponses, runConcurrently } from '../support/concurrency.js';
import { injectFault } from '../support/interruptions.js';
import { listCreditsYen, postPartialRefund } from '../support/refunds.js';
import { useTestServer } from '../support/testServer.js';
import {
  createPortalMerchant,
  getPageText,
  postForm,
} from './support/clients.js';

useTestServer();

describe("the portal's refund form", () => {
  let merchant;
  let user;
  let payment;

  beforeEach(async () => {
    merchant = await createPortalMerchant();
    user = await createUser();
    ({ body: payment } = await postPayment(user, merchant));
  });

  function postRefundForm(amountYen, refundIndex = 0) {
    return postForm(merchant.owner, `/payments/${payment.id}/refund`, {
      amountYen,
      refundIndex,
    });
  }

  function getPaymentText() {
    return getPageText(merchant.owner, `/payments/${payment.id}`);
  }

  it('refunds the typed amount', async () => {
    await postRefundForm('２００円');

    expect(await listCreditsYen(user)).toEqual([200]);
    expect(await getPaymentText()).toContain('¥200を返金しました');
  });

  it('refunds once when it is posted again', async () => {
    await postRefundForm(200);

    await postRefundForm(200);

    expect(await listCreditsYen(user)).toEqual([200]);
  });

  it.each([200, 1200])(
    'refunds %i yen once for concurrent posts, and refuses none',
    async (amountYen) => {
      const responses = await runConcurrently(10, () =>
        postRefundForm(amountYen)
      );

      expect(countResponses(responses)).toEqual({ 303: 10 });
      expect(await listCreditsYen(user)).toEqual([amountYen]);
    }
  );

  it('refunds the same amount again from a newly opened form', async () => {
    await postRefundForm(200, 0);

    await postRefundForm(200, 1);

    expect(await listCreditsYen(user)).toEqual([200, 200]);
  });

  it('refunds nothing if a terminal has refunded since it was opened', async () => {
    await postPartialRefund(merchant, payment, 200);

    await postRefundForm(200, 0);

    expect(await listCreditsYen(user)).toEqual([200]);
  });

  it.each(['1201', '0', '-200', '2.5', ''])(
    'refuses the amount "%s" and names the maximum',
    async (typedAmount) => {
      const response = await postRefundForm(typedAmount);

      expect(response.text).toContain('¥1から¥1,200まで');
      expect(await listCreditsYen(user)).toEqual([]);
    }
  );

  it.each([
    ['unavailable', 'お金は動いていません'],
    ['dropResponse', 'やり直さずに'],
  ])('explains the result of the bank fault %s', async (mode, expectedText) => {
    await injectFault(user, mode);

    await postRefundForm(200);

    expect(await getPaymentText()).toContain(expectedText);
  });

  it('is not offered when nothing remains', async () => {
    await postRefundForm(1200);

    expect(await getPaymentText()).not.toContain('返金へ進む');
  });
});
