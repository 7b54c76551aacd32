import { queryKeys } from '../../../api/queryKeys';
import { usePagedQuery, type PagedQuery } from '../../../hooks/usePagedQuery';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Schemas } from '../../../types/api';

export function useMerchants(
  query: string,
  category: Schemas['MerchantCategory'] | undefined
): PagedQuery<Schemas['ListedMerchant']> {
  const { api } = useRuntime();
  return usePagedQuery(queryKeys.merchants(query, category), (cursor) =>
    api.GET('/merchants', { params: { query: { query, category, cursor } } })
  );
}
