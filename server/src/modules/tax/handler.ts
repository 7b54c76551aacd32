import type { Connection } from '../../db/queries.js';
import type {
  TaxPaymentDetails,
  Transaction,
} from '../../types/transaction.js';
import type { TransactionHandler } from '../../types/transactionHandler.js';
import { getBillKey, parseSlipCode } from './elqr.js';
import {
  insertTaxPayment,
  lockBill,
  updateSlipReservation,
} from './repository.js';
import { assertSlipUnreserved } from './service.js';

/** Reserves the slip of a stored payment that has no reservation, or throws if an overlapping slip is reserved. */
async function reserveSlip(
  connection: Connection,
  { id, details, createdAt }: Transaction<TaxPaymentDetails>
): Promise<void> {
  const slip = parseSlipCode(details.qrPayload);
  // Two users hold different user locks, so the bill's lock decides between them.
  await lockBill(connection, getBillKey(slip), createdAt);
  await assertSlipUnreserved(connection, slip);
  await updateSlipReservation(connection, id, getBillKey(slip));
}

export const taxPaymentHandler: TransactionHandler<TaxPaymentDetails> = {
  network: 'tax',

  async insertDetails(connection, transaction) {
    await insertTaxPayment(connection, transaction);
    await reserveSlip(connection, transaction);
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

  async applyCorrection(connection, transaction) {
    if (transaction.status === 'completed') {
      await reserveSlip(connection, transaction);
    }
  },

  async handleResult(connection, { id, status }) {
    if (status === 'failed') {
      await updateSlipReservation(connection, id, null);
    }
  },
};
