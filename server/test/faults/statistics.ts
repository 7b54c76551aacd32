import type { Snapshot, TransactionRow } from './snapshot.js';
import type { Workload } from './types.js';

export type Counts = Record<string, number>;

export type Statistics = Record<
  | TransactionRow['type']
  | 'submissions'
  | 'deliveries'
  | 'responses'
  | 'refusals'
  | 'holds'
  | 'faults',
  Counts
>;

function countValues(values: string[]): Counts {
  const counts: Counts = {};
  for (const value of values.toSorted()) {
    counts[value] = (counts[value] ?? 0) + 1;
  }
  return counts;
}

function countHolds({ transactions, events }: Snapshot): Counts {
  const failureCounts = countValues(
    transactions.flatMap(({ failureCode }) => failureCode ?? [])
  );
  return {
    approved: events.filter(({ type }) => type === 'holdApproved').length,
    cancelled: failureCounts.CANCELLED ?? 0,
    declined: failureCounts.REVIEW_DECLINED ?? 0,
    expired: failureCounts.REVIEW_EXPIRED ?? 0,
    undecided: transactions.filter(({ isUnderReview }) => isUnderReview).length,
  };
}

export function collectStatistics(
  { cluster, appliedFaults }: Workload,
  snapshot: Snapshot
): Statistics {
  const { submissions, transactions } = snapshot;

  function countStatuses(type: TransactionRow['type']): Counts {
    const rows = transactions.filter((row) => row.type === type);
    return countValues(
      rows.map(({ status, refundedYen }) =>
        status === 'completed' && refundedYen ? 'partlyRefunded' : status
      )
    );
  }

  return {
    submissions: countValues(submissions.map(({ flow }) => flow)),
    deliveries: countValues(submissions.map(({ delivery }) => delivery)),
    responses: countValues(
      submissions.map(({ hasLostResponse }) =>
        hasLostResponse ? 'lost' : 'received'
      )
    ),
    refusals: countValues(
      submissions.flatMap(({ refusalCode }) => refusalCode ?? [])
    ),
    payment: countStatuses('payment'),
    refund: countStatuses('refund'),
    transfer: countStatuses('transfer'),
    incomingTransfer: countStatuses('incomingTransfer'),
    taxPayment: countStatuses('taxPayment'),
    holds: countHolds(snapshot),
    faults: countValues([
      ...appliedFaults,
      ...cluster.databaseProxy.appliedFaults,
      ...cluster.sandbox.state.appliedFaults.list().map(({ mode }) => mode),
    ]),
  };
}
