import type { TFunction } from 'i18next';
import type { RootParamList } from '../../../types/navigation';
import { formatShortTaxTitle } from '../../../utils/formatTax';
import {
  getDisplayStatus,
  isTransaction,
  type HistoryEntry,
} from '../../../utils/transactions';
import { describeFailure, explainNotSent, explainStatus } from '../../common';

export function countPaidEntries(entries: HistoryEntry[]): number {
  return entries.filter((entry) => getDisplayStatus(entry) === 'completed')
    .length;
}

function explainEntry(t: TFunction, entry: HistoryEntry): string | undefined {
  if (isTransaction(entry)) {
    return entry.status === 'failed'
      ? t('tax.batch.refused', { reason: describeFailure(t, entry) })
      : explainStatus(t, entry);
  }
  return entry.state === 'notSent'
    ? explainNotSent(t, entry)
    : t('transactions.explanations.pending');
}

/** Says what happened to the first slip that is not paid. */
export function explainBatchStop(
  t: TFunction,
  { slips, entries, refusalMessage }: RootParamList['TaxBatchResult']
): string {
  const stopIndex = countPaidEntries(entries);
  const slip = slips[stopIndex];
  const entry = entries[stopIndex];
  if (!slip || !(entry || refusalMessage)) {
    return t('tax.batch.interrupted');
  }
  return t('tax.batch.stopped', {
    name: formatShortTaxTitle(t, slip),
    reason: entry
      ? explainEntry(t, entry)
      : t('tax.batch.refused', { reason: refusalMessage }),
  });
}
