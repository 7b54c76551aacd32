import { queryKeys } from '../api/queryKeys';
import type { Schemas } from '../types/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useRuntime } from './useRuntime';

/** The user's claims, or those about one transaction, newest first. */
export function useClaims(
  transactionId?: string
): PagedQuery<Schemas['Claim']> {
  const { api } = useRuntime();
  return usePagedQuery(queryKeys.claimList(transactionId), (cursor) =>
    api.GET('/claims', { params: { query: { transactionId, cursor } } })
  );
}
