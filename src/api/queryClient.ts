import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type InfiniteData,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import type { KeyValueStore } from '../services/KeyValueStore';
import { STORAGE_KEYS } from '../stores/storageKeys';
import { RefusalError } from './errors';
import { parseQueryCache } from './storedQueries';

export const STALE_TIME_MS = 30_000;

/** Spread into the options of a query that must be readable offline. It needs a schema in `storedQueries.ts`. */
export const PERSISTED_QUERY = {
  gcTime: Infinity,
  meta: { isPersisted: true },
};

/** Spread into the options of a query that Home keeps current, so that a screen which reads it downloads nothing. */
export const SESSION_QUERY = {
  ...PERSISTED_QUERY,
  refetchOnMount: ({ state }: { state: { isInvalidated: boolean } }) =>
    state.isInvalidated,
};

/** Spread into the options of a query that reads a system setting: it runs offline, and again on resume. */
export const DEVICE_QUERY = { networkMode: 'always', staleTime: 0 } as const;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) =>
          failureCount < 1 && !(error instanceof RefusalError),
      },
      // By default an offline mutation waits, with the PIN in its variables, and is sent on reconnect.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function invalidateQueryKeys(
  queryClient: QueryClient,
  keys: QueryKey[]
): Promise<unknown> {
  return Promise.all(
    keys.map((queryKey) => queryClient.invalidateQueries({ queryKey }))
  );
}

export function keepFirstPage<Page, PageParam>(
  data: InfiniteData<Page, PageParam>
): InfiniteData<Page, PageParam> {
  return {
    pages: data.pages.slice(0, 1),
    pageParams: data.pageParams.slice(0, 1),
  };
}

export function createPersistOptions(
  queryClient: QueryClient,
  storage: KeyValueStore
): PersistQueryClientOptions {
  return {
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: STORAGE_KEYS.queryCache,
      deserialize: parseQueryCache,
    }),
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      // The default would drop the data of a query whose latest refetch failed.
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
      serializeData: (data) => ('pages' in data ? keepFirstPage(data) : data),
    },
  };
}
