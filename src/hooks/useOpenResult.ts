import { useCallback } from 'react';
import type { RetryRoute } from '../types/navigation';
import { isTransaction, type HistoryEntry } from '../utils/transactions';
import { useReplaceFlow } from './useReplaceFlow';

/** The returned function replaces the whole flow with its result, so that Back cannot reach a filled form. */
export function useOpenResult(): (
  entry: HistoryEntry,
  retryRoute: RetryRoute
) => void {
  const replaceFlow = useReplaceFlow();
  return useCallback(
    (entry, retryRoute) =>
      isTransaction(entry)
        ? replaceFlow('TransactionResult', {
            transactionId: entry.id,
            retryRoute,
          })
        : replaceFlow('SubmissionResult', { submission: entry, retryRoute }),
    [replaceFlow]
  );
}
