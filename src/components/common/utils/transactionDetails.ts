import type { TFunction } from 'i18next';
import type { Schemas, Transaction } from '../../../types/api';
import type { StoredSubmission } from '../../../types/submission';
import {
  formatDestination,
  formatShortAccount,
} from '../../../utils/formatAccounts';
import {
  formatCalendarDate,
  formatRelativeTime,
  formatTimestamp,
} from '../../../utils/formatDates';
import { formatYen, groupDigits } from '../../../utils/formatNumbers';
import { formatFiscalPeriod } from '../../../utils/formatTax';
import {
  getDisplayStatus,
  getRefundedYen,
  type HistoryEntry,
} from '../../../utils/transactions';
import type { Detail } from '../../ui';

const LATE_COMPLETION_MS = 60_000;

export function getAccountDetail(t: TFunction, entry: HistoryEntry): Detail {
  return {
    label: t('transactions.account'),
    value: formatShortAccount(entry),
  };
}

/** A transaction is dated by its creation, in every list and on every screen. */
export function getTimeDetail(
  t: TFunction,
  { createdAt }: Transaction
): Detail {
  return {
    label: t('transactions.time'),
    value: formatTimestamp(createdAt),
  };
}

/** Lists when money moved later than the transaction's own time. */
export function listSettlementDetails(
  t: TFunction,
  transaction: Transaction
): Detail[] {
  const { createdAt, completedAt, returnedAt } = transaction;
  const details: Detail[] = [];
  if (
    completedAt &&
    Date.parse(completedAt) - Date.parse(createdAt) > LATE_COMPLETION_MS
  ) {
    details.push({
      label: t('transactions.completionTime'),
      value: formatTimestamp(completedAt),
    });
  }
  if (returnedAt) {
    details.push({
      label: t('transactions.returnTime'),
      value: formatTimestamp(returnedAt),
    });
  }
  const refunds = transaction.type === 'payment' ? transaction.refunds : [];
  for (const refund of refunds) {
    details.push({
      label: t('transactions.refund', { amount: formatYen(refund.amountYen) }),
      value: formatTimestamp(refund.completedAt),
    });
  }
  return details;
}

export function getNumberDetail(
  t: TFunction,
  { transactionNumber }: Transaction
): Detail {
  return {
    label: t('transactions.number'),
    value: groupDigits(transactionNumber),
  };
}

export function listSlipDetails(
  t: TFunction,
  slip: Schemas['TaxSlip']
): Detail[] {
  return [
    { label: t('tax.municipality'), value: slip.municipalityName },
    { label: t('tax.fiscalPeriod'), value: formatFiscalPeriod(t, slip) },
    { label: t('tax.dueDate'), value: formatCalendarDate(t, slip.dueDate) },
    { label: t('tax.paymentNumber'), value: groupDigits(slip.paymentNumber) },
  ];
}

/** Lists the details that only this type of transaction has. */
export function listTypeDetails(
  t: TFunction,
  transaction: Transaction
): Detail[] {
  switch (transaction.type) {
    case 'payment':
      return [
        {
          label: t('transactions.mode'),
          value: t(`transactions.modes.${transaction.mode}`),
        },
      ];
    case 'transfer':
      return [
        {
          label: t('transfers.destination'),
          value: formatDestination(t, transaction.destination),
        },
        { label: t('transfers.message'), value: transaction.message },
      ];
    case 'incomingTransfer':
      return [{ label: t('transfers.message'), value: transaction.message }];
    case 'taxPayment':
      return [
        { label: t('tax.receiptNumber'), value: transaction.receiptNo },
        ...listSlipDetails(t, transaction),
      ];
  }
}

export function explainNotSent(
  t: TFunction,
  { isGatewayOutage }: StoredSubmission
): string {
  return isGatewayOutage
    ? t('results.outageReason')
    : t('results.notSentReason');
}

export function describeFailure(
  t: TFunction,
  { type, failureCode, failureMessage }: Transaction
): string {
  return type === 'taxPayment' && failureMessage
    ? failureMessage
    : t(`failures.${failureCode ?? 'DECLINED'}`);
}

function explainPartialRefund(
  t: TFunction,
  transaction: Transaction
): string | undefined {
  const refundedYen = getRefundedYen(transaction);
  return refundedYen === 0
    ? undefined
    : t('transactions.explanations.partlyRefunded', {
        refundedAmount: formatYen(refundedYen),
        netAmount: formatYen(transaction.amountYen - refundedYen),
      });
}

/** Says whether money moved and what happens next, unless the transaction simply completed. */
export function explainStatus(
  t: TFunction,
  transaction: Transaction
): string | undefined {
  const status = getDisplayStatus(transaction);
  switch (status) {
    case 'failed':
    case 'cancelled':
      return t('submission.refused', {
        reason: describeFailure(t, transaction),
      });
    case 'underReview':
      return t('transactions.explanations.underReview', {
        deadline: formatRelativeTime(
          t,
          transaction.reviewExpiresAt ?? transaction.createdAt
        ),
      });
    case 'pending':
    case 'refunded':
    case 'returned':
      return t(`transactions.explanations.${status}`);
    default:
      return explainPartialRefund(t, transaction);
  }
}
