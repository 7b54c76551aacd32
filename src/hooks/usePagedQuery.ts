import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { readData } from '../api/client';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PageRequester<Item> = (
  cursor: string | undefined
) => Promise<{ data?: Page<Item>; response: Response }>;

/** `data` holds the items of every loaded page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function listItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** Shows the cached pages at once, and refetches them on every mount. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  requestPage: PageRequester<Item>
): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readData(requestPage(pageParam)),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: listItems<Item>,
    staleTime: 0,
  });
}
