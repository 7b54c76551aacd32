import { isDeepStrictEqual } from 'node:util';
import { groupBy } from '../groupBy.js';
import type { Snapshot, TransactionRow } from '../snapshot.js';
import type { Status, Submission } from '../types.js';

/** The final statuses that agree with each status that a client can be told. */
const REACHABLE_STATUSES: Record<Status, Status[]> = {
  pending: ['pending', 'completed', 'failed', 'refunded', 'returned'],
  completed: ['completed', 'refunded', 'returned'],
  failed: ['failed'],
  refunded: ['refunded'],
  returned: ['returned'],
};

/** Adds to each submission the rows that have its idempotency key. */
function joinSubmissions({
  submissions,
  transactions,
}: Snapshot): (Submission & { rows: TransactionRow[] })[] {
  const rowsByKey = groupBy(transactions, (row) => row.idempotencyKey);
  return submissions.map((submission) => ({
    ...submission,
    rows: rowsByKey.get(submission.idempotencyKey) ?? [],
  }));
}

export function* checkIdempotency(snapshot: Snapshot): Iterable<string> {
  for (const { idempotencyKey, flow, rows } of joinSubmissions(snapshot)) {
    if (rows.length > 1) {
      const statuses = rows.map(({ status }) => status);
      yield `Key ${idempotencyKey} (${flow}) has ${rows.length} transactions: [${statuses}]`;
    }
  }
}

export function* checkRefusals(snapshot: Snapshot): Iterable<string> {
  for (const submission of joinSubmissions(snapshot)) {
    const { idempotencyKey, flow, refusalCode, rows } = submission;
    if (refusalCode && rows.length > 0) {
      yield `Key ${idempotencyKey} (${flow}) was answered with ${refusalCode} and has a transaction`;
    }
  }
}

export function* checkIntents({
  submissions,
  transactions,
}: Snapshot): Iterable<string> {
  const intents = new Map<string | null, Submission>(
    submissions.map((submission) => [submission.idempotencyKey, submission])
  );
  for (const row of transactions) {
    const intent = intents.get(row.idempotencyKey);
    const isRequested =
      intent?.user.accountId === row.accountId &&
      (intent.amountYen ?? row.amountYen) === row.amountYen;
    if (!isRequested && row.type !== 'incomingTransfer') {
      yield `No submission matches ${row.type} ${row.id} of ${row.amountYen} yen`;
    }
  }
}

export function* checkReportedResults(snapshot: Snapshot): Iterable<string> {
  for (const submission of joinSubmissions(snapshot)) {
    const { idempotencyKey, flow, results, rows } = submission;
    for (const { id, status } of results) {
      const describedRows = rows.filter((row) => row.id === id);
      const storedStatuses = describedRows.map((row) => row.status);
      const isConsistent = storedStatuses.some((storedStatus) =>
        REACHABLE_STATUSES[status].includes(storedStatus)
      );
      if (!isConsistent) {
        yield `Key ${idempotencyKey} (${flow}) was reported as ${status} and is stored as [${storedStatuses}]`;
      }
    }
  }
}

export function* checkSingleUseCodes(snapshot: Snapshot): Iterable<string> {
  const submissionsByCode = groupBy(
    joinSubmissions(snapshot).filter(({ singleUseCode }) => singleUseCode),
    ({ singleUseCode }) => singleUseCode
  );
  for (const submissions of submissionsByCode.values()) {
    const transactionIds = submissions
      .flatMap(({ rows }) => rows)
      .filter(({ status }) => status !== 'failed')
      .map(({ id }) => id);
    if (transactionIds.length > 1) {
      yield `Transactions [${transactionIds}] pay overlapping slips or the same present code`;
    }
  }
}

export function* checkRequestShares(snapshot: Snapshot): Iterable<string> {
  const shareStatuses = new Map(
    snapshot.shares.map(({ transactionId, isPaid }) => [
      transactionId,
      isPaid ? 'completed' : 'pending',
    ])
  );
  const submissionsByRequest = groupBy(
    joinSubmissions(snapshot).filter(({ paymentRequest }) => paymentRequest),
    ({ paymentRequest }) => paymentRequest
  );
  for (const [request, submissions] of submissionsByRequest) {
    const transfers = submissions.flatMap(({ rows }) => rows);
    const takenCount = transfers.filter(
      ({ status }) => status !== 'failed'
    ).length;
    if (takenCount > Number(request?.shareCount)) {
      yield `Request ${request?.id} has ${takenCount} payments for ${request?.shareCount} shares`;
    }
    for (const { id, status } of transfers) {
      if ((shareStatuses.get(id) ?? 'failed') !== status) {
        yield `The share of transfer ${id} does not match its status "${status}"`;
      }
    }
  }
}

export function* checkIncomingTransfers(snapshot: Snapshot): Iterable<string> {
  const incomingTransfers = groupBy(
    snapshot.transactions.filter(({ type }) => type === 'incomingTransfer'),
    ({ networkRef }) => networkRef
  );
  for (const { recipient, rows } of joinSubmissions(snapshot)) {
    for (const { id, status, networkRef } of rows) {
      const incomingRows = incomingTransfers.get(networkRef) ?? [];
      const accountIds = incomingRows.map(({ accountId }) => accountId);
      const expectedIds =
        recipient && status === 'completed' ? [recipient.accountId] : [];
      if (!isDeepStrictEqual(accountIds, expectedIds)) {
        yield `Transfer ${id} is recorded for the accounts [${accountIds}], expected [${expectedIds}]`;
      }
    }
  }
}
