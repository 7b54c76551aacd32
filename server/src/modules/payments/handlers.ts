import { ApiError } from '../../errors.js';
import type { PaymentDetails, RefundDetails } from '../../types/transaction.js';
import type { TransactionHandler } from '../../types/transactionHandler.js';
import { insertEvent } from '../events/repository.js';
import { findMerchantByCode } from '../merchants/repository.js';
import { consumePresentCode } from '../presentCodes/service.js';
import { getTransaction } from '../transactions/repository.js';
import { changeStatus } from '../transactions/status.js';
import {
  clearRefundReservation,
  insertPayment,
  insertRefund,
} from './repository.js';

export const paymentHandler: TransactionHandler<PaymentDetails> = {
  network: 'bank',

  async insertDetails(connection, payment) {
    const { id, userId, details, createdAt } = payment;
    if (details.presentCodeId) {
      await consumePresentCode(connection, details.presentCodeId, createdAt);
      await insertEvent(connection, {
        userId,
        type: 'presentCodeCharged',
        transactionId: id,
        createdAt,
      });
    }
    await insertPayment(connection, payment);
  },

  async recheckPayee({ pool }, { details }) {
    const merchant = await findMerchantByCode(pool, details.merchantCode);
    return merchant?.status === 'active' ? undefined : 'MERCHANT_CLOSED';
  },

  submitToNetwork({ bank }, { id, amountYen, details }, getBankToken) {
    return bank.submitDebit({
      reference: id,
      bankToken: getBankToken(),
      merchantCode: details.merchantCode,
      amountYen,
    });
  },
};

export const refundHandler: TransactionHandler<RefundDetails> = {
  network: 'bank',

  async insertDetails(connection, refund) {
    if (!(await insertRefund(connection, refund))) {
      throw new ApiError(
        'PAYMENT_NOT_REFUNDABLE',
        `Payment ${refund.details.paymentId} already has a refund`
      );
    }
  },

  submitToNetwork({ bank }, { id, amountYen, details }) {
    return bank.submitRefund({
      reference: id,
      debitReference: details.paymentId,
      amountYen,
    });
  },

  async handleResult(connection, refund) {
    if (refund.status === 'completed') {
      const payment = await getTransaction(
        connection,
        refund.details.paymentId
      );
      await changeStatus(connection, payment, 'refunded');
    } else if (refund.status === 'failed') {
      await clearRefundReservation(connection, refund.id);
    }
  },
};
