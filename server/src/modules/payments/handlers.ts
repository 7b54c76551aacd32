import type { Connection } from '../../db/queries.js';
import { ApiError } from '../../errors.js';
import type {
  PaymentDetails,
  RefundDetails,
  Transaction,
} from '../../types/transaction.js';
import type { TransactionHandler } from '../../types/transactionHandler.js';
import { insertEvent } from '../events/repository.js';
import { findMerchantByCode } from '../merchants/repository.js';
import { consumePresentCode } from '../presentCodes/service.js';
import { getTransaction } from '../transactions/repository.js';
import { changeStatus } from '../transactions/status.js';
import { assertRefundFits } from './refundService.js';
import {
  getRefundTotals,
  insertPayment,
  insertRefund,
  updateRefundedYen,
} from './repository.js';
import { deleteSalesEntry, insertSalesEntry } from './salesRepository.js';

/** A payment or refund counts towards its merchant's sales only while its result is a success. */
function updateSales(
  connection: Connection,
  { id, status }: Transaction,
  paymentId: string
): Promise<void> {
  return status === 'completed'
    ? insertSalesEntry(connection, id, paymentId)
    : deleteSalesEntry(connection, id);
}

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

  async applyCorrection(connection, { id }) {
    const { refundCount } = await getRefundTotals(connection, id);
    if (refundCount > 0) {
      throw new ApiError('INVALID_REQUEST', `Payment ${id} has refunds`);
    }
  },

  handleResult(connection, payment) {
    return updateSales(connection, payment, payment.id);
  },
};

/** A refund holds its amount while its status is not `failed`, so a failure frees the amount by itself. */
export const refundHandler: TransactionHandler<RefundDetails> = {
  network: 'bank',

  async insertDetails(connection, refund) {
    await insertRefund(connection, refund);
    await assertRefundFits(connection, refund);
  },

  submitToNetwork({ bank }, { id, amountYen, details }) {
    return bank.submitRefund({
      reference: id,
      debitReference: details.paymentId,
      amountYen,
    });
  },

  applyCorrection: assertRefundFits,

  async handleResult(connection, refund) {
    const { paymentId } = refund.details;
    const totals = await getRefundTotals(connection, paymentId);
    await updateRefundedYen(connection, paymentId, totals.refundedYen);
    await updateSales(connection, refund, paymentId);
    const payment = await getTransaction(connection, paymentId);
    const isFullyRefunded = totals.refundedYen === totals.paidYen;
    await changeStatus(
      connection,
      payment,
      isFullyRefunded ? 'refunded' : 'refundReversed'
    );
  },
};
