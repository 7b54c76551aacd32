import type { Schemas, TransactionOfType } from '../../src/types/api';
import { areSlipsOverlapping } from '../../src/utils/taxSlips';
import { createSavedTaxSlip } from './factories';
import type { RouteHandlers } from './routes';
import { createPage, type FakeApiState } from './state';

/** Returns the saved slip that has `qrPayload`, or else `state.taxSlip`. */
export function getTaxSlip(
  state: FakeApiState,
  qrPayload: string | undefined
): Schemas['ResolvedTaxSlip'] {
  const { taxType, period, dueDate, amountYen } =
    state.savedTaxSlips.find((slip) => slip.qrPayload === qrPayload) ??
    state.taxSlip;
  return { ...state.taxSlip, taxType, period, dueDate, amountYen };
}

export function createTaxSlipHandlers(state: FakeApiState): RouteHandlers {
  function listPayments(
    status: Schemas['TransactionStatus']
  ): TransactionOfType<'taxPayment'>[] {
    return state.transactions
      .filter((transaction) => transaction.type === 'taxPayment')
      .filter((payment) => payment.status === status);
  }

  function hasPayment(
    slip: Schemas['TaxSlip'],
    status: Schemas['TransactionStatus']
  ): boolean {
    return listPayments(status).some((payment) =>
      areSlipsOverlapping(payment, slip)
    );
  }

  return {
    'GET /tax-slips/resolve': ({ query }) => getTaxSlip(state, query.qrPayload),
    'GET /tax-slips/search': () => createPage(state.taxSlipMatches),
    'GET /tax-slips': () => ({
      ...createPage(
        state.savedTaxSlips
          .filter((slip) => !hasPayment(slip, 'completed'))
          .map((slip) => ({
            ...slip,
            isPaymentPending: hasPayment(slip, 'pending'),
          }))
      ),
      lastUsedAccountId: listPayments('completed')[0]?.accountId ?? null,
    }),
    'POST /tax-slips': ({ body: { qrPayload } }) => {
      const slip = createSavedTaxSlip({ ...state.taxSlip, qrPayload });
      state.savedTaxSlips.push(slip);
      return slip;
    },
    'DELETE /tax-slips/{id}': ({ path }) => {
      state.savedTaxSlips = state.savedTaxSlips.filter(
        ({ id }) => id !== path.id
      );
    },
  };
}
