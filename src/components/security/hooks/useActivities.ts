import { queryKeys } from '../../../api/queryKeys';
import { usePagedQuery, type PagedQuery } from '../../../hooks/usePagedQuery';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Schemas } from '../../../types/api';

export function useActivities(): PagedQuery<Schemas['Activity']> {
  const { api } = useRuntime();
  return usePagedQuery(queryKeys.activities, (cursor) =>
    api.GET('/me/activities', { params: { query: { cursor } } })
  );
}
