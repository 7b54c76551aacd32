import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import {
  getMerchantPayment,
  searchMerchantPayments,
  SUFFIX_SEARCH_DAY_COUNT,
} from '../../modules/payments/merchantPaymentService.js';
import { getRefundableYen } from '../../modules/payments/refundService.js';
import { getText, toFieldErrors } from '../../sites/input.js';
import { renderPage } from '../../sites/rendering.js';
import { getJapanDayStart } from '../../time.js';
import { getPortalSession } from '../authentication.js';
import { getPeriodPath } from '../sales/periods.js';

export function addPaymentRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  router.get('/search', async (request, response) => {
    const { merchantId } = getPortalSession(request);
    const query = getText(request.query, 'query');
    const data = { query, suffixSearchDayCount: SUFFIX_SEARCH_DAY_COUNT };
    try {
      const payments = await searchMerchantPayments(
        dependencies,
        merchantId,
        query
      );
      renderPage(response, 'search', { ...data, payments, fieldErrors: {} });
    } catch (error) {
      const fieldErrors = toFieldErrors(error);
      renderPage(response.status(400), 'search', { ...data, fieldErrors });
    }
  });

  router.get('/payments/:id', async (request, response) => {
    const { merchantId } = getPortalSession(request);
    const payment = await getMerchantPayment(
      dependencies,
      merchantId,
      request.params.id
    );
    const paidAt = payment.completedAt ?? payment.createdAt;
    const isToday = paidAt >= getJapanDayStart(dependencies.clock.now());
    renderPage(response, 'payment', {
      payment,
      refundableYen: getRefundableYen(payment),
      backPath: isToday ? '/' : getPeriodPath('day', paidAt),
    });
  });
}
