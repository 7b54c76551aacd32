import type { TaxPaymentDetails } from '../../types/transaction.js';
import type { TransactionHandler } from '../../types/transactionHandler.js';
import { getSlipKey, parseSlipCode } from './elqr.js';
import {
  clearSlipReservation,
  findSlipPaymentStatus,
  insertTaxPayment,
} from './repository.js';
import { createSlipTakenError } from './service.js';

export const taxPaymentHandler: TransactionHandler<TaxPaymentDetails> = {
  network: 'tax',

  async insertDetails(connection, transaction) {
    const slipKey = getSlipKey(parseSlipCode(transaction.details.qrPayload));
    // Two users hold different user locks, so the unique index decides between them.
    if (!(await insertTaxPayment(connection, transaction, slipKey))) {
      throw createSlipTakenError(
        await findSlipPaymentStatus(connection, slipKey)
      );
    }
  },

  async recheckPayee({ gateways }, { details: { qrPayload } }) {
    const { status } = await gateways.tax.inquireSlip({ qrPayload });
    if (status === 'payable') {
      return undefined;
    }
    return status === 'paid' ? 'TAX_SLIP_ALREADY_PAID' : 'TAX_SLIP_REFUSED';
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
      await clearSlipReservation(connection, id);
    }
  },
};
