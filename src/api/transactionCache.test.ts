import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import { createPayment } from '../../dev/api/factories';
import type { HistoryFilter, Schemas, Transaction } from '../types/api';
import { queryKeys } from './queryKeys';
import { cacheTransaction, listHistoryItems } from './transactionCache';

let queryClient: QueryClient;

function setHistory(
  items: Transaction[],
  nextCursor: string | null = null,
  filter: HistoryFilter = {}
): void {
  queryClient.setQueryData(queryKeys.history(filter), {
    pages: [{ items, nextCursor }],
    pageParams: [undefined],
  });
}

function getHistory(filter: HistoryFilter = {}): Transaction[] {
  return listHistoryItems(queryClient.getQueryData(queryKeys.history(filter)));
}

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = new QueryClient();
});

describe.each([
  [{ status: 'pending', isUnderReview: true }, { status: 'pending' }],
  [{ status: 'pending' }, { status: 'completed' }],
  [{ status: 'pending' }, { status: 'failed' }],
] as const)('%j and %j', (earlierFields, laterFields) => {
  const earlierState = createPayment({ id: 'payment', ...earlierFields });
  const laterState = createPayment({ id: 'payment', ...laterFields });

  test.each([
    ['in order', [earlierState, laterState]],
    ['out of order', [laterState, earlierState]],
  ])('leave one row in the later state if they arrive %s', (_order, states) => {
    setHistory([]);

    states.forEach((state) => cacheTransaction(queryClient, state));

    expect(getHistory()).toEqual([laterState]);
  });

  test('yield the later state if only History has it', () => {
    setHistory([laterState]);

    expect(cacheTransaction(queryClient, earlierState)).toEqual(laterState);
  });
});

test.each([
  [{ status: 'completed' }, { status: 'refunded' }],
  [{ status: 'completed' }, { status: 'failed' }],
  [{ status: 'failed' }, { status: 'completed' }],
  [{ status: 'refunded' }, { status: 'completed' }],
  [{ refundedYen: 500 }, { refundedYen: 200 }],
] as const)('replaces the result %j with %j', (earlierFields, laterFields) => {
  const laterState = createPayment({ id: 'payment', ...laterFields });
  setHistory([createPayment({ id: 'payment', ...earlierFields })]);

  cacheTransaction(queryClient, laterState);

  expect(getHistory()).toEqual([laterState]);
});

test('inserts a transaction by its creation time', () => {
  const newest = createPayment({ createdAt: '2026-05-03T00:00:00Z' });
  const middle = createPayment({ createdAt: '2026-05-02T00:00:00Z' });
  const oldest = createPayment({ createdAt: '2026-05-01T00:00:00Z' });
  setHistory([newest, oldest]);

  cacheTransaction(queryClient, middle);

  expect(getHistory()).toEqual([newest, middle, oldest]);
});

test('does not insert a transaction that belongs on a later page', () => {
  setHistory([createPayment()], 'cursor');

  cacheTransaction(
    queryClient,
    createPayment({ createdAt: '2020-01-01T00:00:00Z' })
  );

  expect(getHistory()).toHaveLength(1);
});

test('inserts a transaction into a list whose filter it matches', () => {
  const payment = createPayment();
  setHistory([], null, { type: 'payment' });

  cacheTransaction(queryClient, payment);

  expect(getHistory({ type: 'payment' })).toEqual([payment]);
});

test('keeps the refetch of a list that was waiting for one', async () => {
  setHistory([]);
  await queryClient.invalidateQueries();

  cacheTransaction(queryClient, createPayment());

  expect(queryClient.getQueryState(queryKeys.history({}))).toMatchObject({
    isInvalidated: true,
  });
});

test('does not insert a transaction into a list whose filter excludes it', () => {
  setHistory([], null, { type: 'transfer' });

  cacheTransaction(queryClient, createPayment());

  expect(getHistory({ type: 'transfer' })).toEqual([]);
});

test('keeps a result that arrives while a long list loads its next page', async () => {
  const payment = createPayment({ status: 'pending' });
  setHistory([payment], 'cursor');
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: queryKeys.history({}),
    queryFn: async (): Promise<Schemas['TransactionPage']> => ({
      items: [],
      nextCursor: null,
    }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 'static',
  });
  observer.subscribe(() => undefined);
  const pageRequest = observer.fetchNextPage();

  cacheTransaction(queryClient, { ...payment, status: 'completed' });
  await pageRequest;

  expect(getHistory()).toMatchObject([{ status: 'completed' }]);
});
