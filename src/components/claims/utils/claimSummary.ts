import type { TFunction } from 'i18next';
import type { Schemas } from '../../../types/api';
import { formatTimestamp } from '../../../utils/formatDates';
import { formatYen, groupDigits } from '../../../utils/formatNumbers';
import {
  formatEntryTitle,
  getDisplayStatus,
} from '../../../utils/transactions';
import {
  getAccountDetail,
  getNumberDetail,
  getTimeDetail,
  listTypeDetails,
} from '../../common';
import type { Detail } from '../../ui';

export function listClaimDetails(
  t: TFunction,
  claim: Schemas['Claim']
): Detail[] {
  return [
    { label: t('claims.number'), value: groupDigits(claim.claimNumber) },
    { label: t('claims.reportedAt'), value: formatTimestamp(claim.createdAt) },
    { label: t('claims.reason'), value: t(`claims.reasons.${claim.reason}`) },
  ];
}

/** Plain text, so that it can be pasted into a bank's form or an e-mail. */
export function formatClaimSummary(
  t: TFunction,
  claim: Schemas['Claim']
): string {
  const { transaction } = claim;
  const claimDetails = [
    ...listClaimDetails(t, claim),
    { label: t('claims.yourComment'), value: claim.comment },
  ];
  const transactionDetails = [
    getNumberDetail(t, transaction),
    getTimeDetail(t, transaction),
    {
      label: t(`transactions.counterparties.${transaction.type}`),
      value: formatEntryTitle(t, transaction),
    },
    {
      label: t('transactions.amount'),
      value: formatYen(transaction.amountYen),
    },
    {
      label: t('transactions.status'),
      value: t(`transactions.statuses.${getDisplayStatus(transaction)}`),
    },
    getAccountDetail(t, transaction),
    ...listTypeDetails(t, transaction),
  ];
  const answerDetails = claim.answers.map(({ text, createdAt }) => ({
    label: `${t('claims.answers')} (${formatTimestamp(createdAt)})`,
    value: text,
  }));
  const paragraphs = [claimDetails, transactionDetails, answerDetails].map(
    (details) =>
      details
        .filter(({ value }) => value)
        .map(({ label, value }) => `${label}: ${value}`)
        .join('\n')
  );
  return [t('claims.summaryTitle'), ...paragraphs].join('\n\n').trimEnd();
}
