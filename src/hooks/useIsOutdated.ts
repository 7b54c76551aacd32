import type { UseQueryResult } from '@tanstack/react-query';
import { useIsOnline } from './useIsOnline';

export type QueryFreshness = Pick<
  UseQueryResult,
  'dataUpdatedAt' | 'isRefetchError'
>;

/** True if the query has data that it could not refresh. */
export function useIsOutdated(query: QueryFreshness): boolean {
  const isOnline = useIsOnline();
  return query.dataUpdatedAt > 0 && (!isOnline || query.isRefetchError);
}
