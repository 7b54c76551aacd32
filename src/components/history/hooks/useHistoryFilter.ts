import { useMemo, useState } from 'react';
import { useAccounts } from '../../../hooks/useAccounts';
import { useSearchQuery } from '../../../hooks/useSearchQuery';
import type { HistoryFilter } from '../../../types/api';

/** Combines the chosen filters with the search. The filter of an account ends when the account is removed. */
export function useHistoryFilter(
  searchText = ''
): [HistoryFilter, (filter: HistoryFilter) => void] {
  const [selection, setSelection] = useState<HistoryFilter>({});
  const query = useSearchQuery(searchText) || undefined;
  const accountId = useAccounts().data?.find(
    ({ id }) => id === selection.accountId
  )?.id;
  const filter = useMemo(
    () => ({ ...selection, accountId, query }),
    [selection, accountId, query]
  );
  return [filter, setSelection];
}
