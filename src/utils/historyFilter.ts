import type { HistoryFilter, Transaction } from '../types/api';
import type { StoredSubmission } from '../types/submission';
import { getJapanMonth } from './formatDates';
import { isTransaction, type HistoryEntry } from './transactions';

export function isFilterEmpty(filter: HistoryFilter): boolean {
  return Object.values(filter).every((value) => value === undefined);
}

function getFilterStatus(entry: HistoryEntry): Transaction['status'] {
  if (isTransaction(entry)) {
    return entry.status;
  }
  return entry.state === 'notSent' ? 'failed' : 'pending';
}

/** Only the server evaluates a search, so no entry matches one here. */
export function matchesFilter(
  entry: HistoryEntry,
  { type, status, accountId, month, query }: HistoryFilter
): boolean {
  const entryType = entry.type === 'incomingTransfer' ? 'transfer' : entry.type;
  return (
    !query &&
    (!type || type === entryType) &&
    (!status || status === getFilterStatus(entry)) &&
    (!accountId || accountId === entry.accountId) &&
    (!month || month === getJapanMonth(entry.createdAt))
  );
}

export function compareByNewest(
  left: HistoryEntry,
  right: HistoryEntry
): number {
  return Date.parse(right.createdAt) - Date.parse(left.createdAt);
}

/** Adds the submissions that have no server row with their idempotency key. */
export function mergeSubmissions(
  transactions: Transaction[],
  submissions: StoredSubmission[],
  filter: HistoryFilter
): HistoryEntry[] {
  const unansweredSubmissions = submissions.filter(
    (submission) =>
      matchesFilter(submission, filter) &&
      !transactions.some(
        ({ idempotencyKey }) => idempotencyKey === submission.idempotencyKey
      )
  );
  if (unansweredSubmissions.length === 0) {
    return transactions;
  }
  return [...unansweredSubmissions, ...transactions].sort(compareByNewest);
}
