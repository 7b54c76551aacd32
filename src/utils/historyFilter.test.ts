import {
  createIncomingTransfer,
  createPayment,
  createStoredSubmission,
} from '../../dev/api/factories';
import { matchesFilter, mergeSubmissions } from './historyFilter';

const SUBMISSION = createStoredSubmission({
  state: 'unknown',
  createdAt: '2026-05-02T00:00:00Z',
});

test('replaces a submission with the transaction of its idempotency key', () => {
  const payment = createPayment({ idempotencyKey: 'key' });

  expect(mergeSubmissions([payment], [SUBMISSION], {})).toEqual([payment]);
});

test('sorts an unanswered submission among the transactions', () => {
  const newerPayment = createPayment({ createdAt: '2026-05-03T00:00:00Z' });
  const olderPayment = createPayment({ createdAt: '2026-05-01T00:00:00Z' });

  const entries = mergeSubmissions(
    [newerPayment, olderPayment],
    [SUBMISSION],
    {}
  );

  expect(entries).toEqual([newerPayment, SUBMISSION, olderPayment]);
});

test.each([
  { type: 'transfer' },
  { status: 'completed' },
  { accountId: 'second' },
  { month: '2026-04' },
] as const)('leaves a submission out of the filter %j', (filter) => {
  expect(mergeSubmissions([], [SUBMISSION], filter)).toEqual([]);
});

test('counts a submission that was not sent as failed', () => {
  expect(
    matchesFilter({ ...SUBMISSION, state: 'notSent' }, { status: 'failed' })
  ).toBe(true);
});

test('counts a received transfer as a transfer', () => {
  expect(matchesFilter(createIncomingTransfer(), { type: 'transfer' })).toBe(
    true
  );
});
