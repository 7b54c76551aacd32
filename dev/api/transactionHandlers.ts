import type { HistoryFilter, Schemas, Transaction } from '../../src/types/api';
import { matchesFilter } from '../../src/utils/historyFilter';
import {
  createPayment,
  createPresentCode,
  createTaxPayment,
  createTransfer,
  getTimestamp,
} from './factories';
import type { RouteHandlers } from './routes';
import { createPage, getById, requireRecord, type FakeApiState } from './state';
import { getTaxSlip } from './taxSlipHandlers';

/** Lookups, money calls and History. */
export function createTransactionHandlers(state: FakeApiState): RouteHandlers {
  /** A repeated idempotency key is recorded again, so that a resend by the app is visible. */
  function recordSubmission(transaction: Transaction): Transaction {
    const createdAt = getTimestamp(state.clockOffsetMs);
    const record = { ...transaction, createdAt, ...state.submissionOutcome };
    state.transactions.unshift(record);
    return record;
  }

  function issuePresentCode(accountId: string): Schemas['PresentCode'] {
    const code = createPresentCode(accountId, state.clockOffsetMs);
    state.presentCodes.push(code);
    return code;
  }

  return {
    'GET /merchants': ({ query: { query = '', category } }) =>
      createPage(
        state.listedMerchants.filter(
          (merchant) =>
            merchant.storeName.includes(query) &&
            (!category || merchant.category === category)
        )
      ),
    'GET /merchants/resolve': () => state.merchant,
    'POST /payments': ({ body: { accountId, amountYen }, idempotencyKey }) =>
      recordSubmission(
        createPayment({
          ...state.merchant,
          accountId,
          amountYen,
          idempotencyKey,
        })
      ),

    'POST /present-codes': ({ body }) => issuePresentCode(body.accountId),
    'POST /present-codes/{id}/replace': ({ body }) =>
      issuePresentCode(body.accountId),
    'GET /present-codes/{id}': ({ path }) => {
      const payment = state.transactions.find(
        (transaction) =>
          transaction.type === 'payment' &&
          transaction.presentCodeId === path.id
      );
      if (payment) {
        return { status: 'used', payment };
      }
      return {
        status:
          state.presentCodes.at(-1)?.id === path.id ? 'active' : 'cancelled',
      };
    },
    'DELETE /present-codes/{id}': () => undefined,

    'GET /providers': () =>
      createPage([{ providerCode: 'sakura', providerName: 'Sakura Pay' }]),
    'GET /recipients/resolve': () => state.recipient,
    'POST /transfers': ({ body, idempotencyKey }) => {
      const { accountId, amountYen, message = '' } = body;
      const { destination, resolvedName } = state.recipient;
      return recordSubmission(
        createTransfer({
          destination,
          resolvedName,
          accountId,
          amountYen,
          message,
          idempotencyKey,
        })
      );
    },
    'GET /payees': () => createPage(state.payees),
    'DELETE /payees/{id}': ({ path }) => {
      state.payees = state.payees.filter(({ id }) => id !== path.id);
    },

    'POST /tax-payments': ({
      body: { accountId, qrPayload },
      idempotencyKey,
    }) =>
      recordSubmission(
        createTaxPayment({
          ...getTaxSlip(state, qrPayload),
          accountId,
          idempotencyKey,
        })
      ),

    'POST /submissions/{idempotencyKey}/finalize': ({ path }) =>
      requireRecord(
        state.transactions.find(
          ({ idempotencyKey }) => idempotencyKey === path.idempotencyKey
        ),
        'SUBMISSION_NOT_RECEIVED'
      ),
    'GET /transactions/{id}': ({ path }) =>
      getById(state.transactions, path.id),
    'POST /transactions/{id}/cancel': ({ path }) =>
      Object.assign(getById(state.transactions, path.id), {
        status: 'failed',
        failureCode: 'CANCELLED',
        isUnderReview: false,
      }),
    'PUT /transactions/{id}/memo': ({ path, body }) =>
      Object.assign(getById(state.transactions, path.id), {
        memo: body.memo || undefined,
      }),
    'GET /history': ({
      query: { cursor = '0', limit = '30', query = '', ...filter },
    }) => {
      const matches = state.transactions.filter(
        (transaction) =>
          matchesFilter(transaction, filter as HistoryFilter) &&
          JSON.stringify(transaction).includes(query)
      );
      const endIndex = Number(cursor) + Number(limit);
      return {
        items: matches.slice(Number(cursor), endIndex),
        nextCursor: endIndex < matches.length ? String(endIndex) : null,
      };
    },
    'GET /history/monthly-totals': () => createPage(state.monthlyTotals),
    'GET /history/account-totals': () => state.accountTotals,
    'GET /history/export': () =>
      new Response(
        Uint8Array.from(state.exportedCsv, (character) =>
          character.charCodeAt(0)
        )
      ),
  };
}
