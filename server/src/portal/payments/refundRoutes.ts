import type { Request, Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import type { MerchantPayment } from '../../modules/payments/merchantPaymentRepository.js';
import { getMerchantPayment } from '../../modules/payments/merchantPaymentService.js';
import {
  getRefundableYen,
  submitRefund,
} from '../../modules/payments/refundService.js';
import { redirectWithMessage, type TonedText } from '../../sites/flash.js';
import { formatYen } from '../../sites/formatters.js';
import { getText, toFieldErrors } from '../../sites/input.js';
import { renderPage } from '../../sites/rendering.js';
import { parseAmountYen } from '../../text/amount.js';
import type { Transaction } from '../../types/transaction.js';
import { getPortalSession, requireOwner } from '../authentication.js';

const REFUND_PATH = '/payments/:id/refund';

const REPEATED_MESSAGE: TonedText = {
  tone: 'warning',
  text: 'すでに返金を受け付けているため、重ねて返金はしていません。下の記録をご確認ください。',
};

const NOT_REFUNDABLE_MESSAGE: TonedText = {
  tone: 'warning',
  text: 'このお支払いに、返金できる金額はありません。',
};

function describeRefund({ status, amountYen }: Transaction): TonedText {
  const amount = formatYen(amountYen);
  switch (status) {
    case 'completed':
      return { tone: 'success', text: `${amount}を返金しました。` };
    case 'failed':
      return {
        tone: 'danger',
        text: `${amount}を返金できませんでした。お金は動いていません。時間をおいて、やり直してください。`,
      };
    default:
      return {
        tone: 'warning',
        text: `${amount}の返金は金融機関の応答待ちです。やり直さずに、結果をお待ちください。`,
      };
  }
}

/** The key names the payment's next refund, so that concurrent posts of the form refund once. */
async function submitNextRefund(
  dependencies: Dependencies,
  { id, merchantId, refunds }: MerchantPayment,
  amountYen: number
): Promise<TonedText> {
  const idempotencyKey = `portal:${id}:${refunds.length}`;
  try {
    const { transaction, isReplay } = await submitRefund(
      dependencies,
      { type: 'merchant', merchantId, idempotencyKey },
      id,
      amountYen
    );
    return isReplay ? REPEATED_MESSAGE : describeRefund(transaction);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'IDEMPOTENCY_KEY_REUSED') {
      return REPEATED_MESSAGE;
    }
    throw error;
  }
}

export function addRefundRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  function getPayment(
    request: Request<{ id: string }>
  ): Promise<MerchantPayment> {
    const { merchantId } = getPortalSession(request);
    return getMerchantPayment(dependencies, merchantId, request.params.id);
  }

  router.use(REFUND_PATH, requireOwner);

  router.get(REFUND_PATH, async (request, response) => {
    const payment = await getPayment(request);
    const refundableYen = getRefundableYen(payment);
    if (refundableYen === 0) {
      const path = `/payments/${payment.id}`;
      redirectWithMessage(response, path, NOT_REFUNDABLE_MESSAGE);
      return;
    }
    renderPage(response, 'refund', {
      payment,
      refundableYen,
      typedAmount: refundableYen,
      fieldErrors: {},
    });
  });

  router.post(REFUND_PATH, async (request, response) => {
    const payment = await getPayment(request);
    const path = `/payments/${payment.id}`;
    const typedAmount = getText(request.body, 'amountYen');
    // The form was posted before, or another refund has been made since it was opened.
    if (getText(request.body, 'refundIndex') !== `${payment.refunds.length}`) {
      redirectWithMessage(response, path, REPEATED_MESSAGE);
      return;
    }
    try {
      const amountYen = parseAmountYen(typedAmount, 'amountYen');
      const message = await submitNextRefund(dependencies, payment, amountYen);
      redirectWithMessage(response, path, message);
    } catch (error) {
      const fieldErrors = toFieldErrors(error);
      renderPage(response.status(400), 'refund', {
        payment,
        refundableYen: getRefundableYen(payment),
        typedAmount,
        fieldErrors,
      });
    }
  });
}
