import { CommonActions } from '@react-navigation/native';
import { useCallback } from 'react';
import type { RetryRoute } from '../types/navigation';
import { isTransaction, type HistoryEntry } from '../utils/transactions';
import { useRootNavigation } from './useRootNavigation';

/** The returned function replaces the whole flow with its result, so that Back cannot reach a filled form. */
export function useOpenResult(): (
  entry: HistoryEntry,
  retryRoute: RetryRoute
) => void {
  const navigation = useRootNavigation();
  return useCallback(
    (entry, retryRoute) => {
      const resultRoute = isTransaction(entry)
        ? {
            name: 'TransactionResult',
            params: { transactionId: entry.id, retryRoute },
          }
        : {
            name: 'SubmissionResult',
            params: { submission: entry, retryRoute },
          };
      navigation.dispatch((state) =>
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [...state.routes.slice(0, 1), resultRoute],
        })
      );
    },
    [navigation]
  );
}
