import type { TaxPaymentDetails } from '../../types/transaction.js';
import type { TransactionHandler } from '../transactions/handler.js';
import { getSlipKey, parseSlipCode } from './elqr.js';
import {
  findSlipPaymentStatus,
  insertTaxPayment,
  releaseSlipReservation,
} from './repository.js';
import { createSlipTakenError } from './service.js';

export const taxPaymentHandler: TransactionHandler<TaxPaymentDetails> = {
  network: 'tax',

  async insertDetails(connection, transaction) {
    const slipKey = getSlipKey(parseSlipCode(transaction.details.qrPayload));
    // Two users hold different user locks, so the unique index decides between them.
    if (!(await insertTaxPayment(connection, { transaction, slipKey }))) {
      throw createSlipTakenError(
        await findSlipPaymentStatus(connection, slipKey)
      );
    }
  },

  submitToNetwork({ tax }, { id, details }, getBankToken) {
    return tax.submitTaxPayment({
      reference: id,
      bankToken: getBankToken(),
      qrPayload: details.qrPayload,
    });
  },

  async handleResult(connection, { id, status }) {
    if (status === 'failed') {
      await releaseSlipReservation(connection, id);
    }
  },
};
