import { isTransaction, type HistoryEntry } from '../utils/transactions';
import { useRootNavigation } from './useRootNavigation';

/** The returned function opens a transaction's details, or an unanswered submission's result. */
export function useOpenEntry(): (entry: HistoryEntry) => void {
  const navigation = useRootNavigation();
  return (entry) =>
    isTransaction(entry)
      ? navigation.navigate('TransactionDetail', { transactionId: entry.id })
      : navigation.navigate('SubmissionResult', { submission: entry });
}
